import {t} from 'i18next';
import {formatQuantity, joinDetails} from '../../i18n/format';

/** Formats as "30 °C · 50% humidity", without the parts that the ride lacks. */
export function formatConditions({tempC, humidityPct}, units) {
  return joinDetails(
    tempC != null && formatQuantity(tempC, units.temperature),
    humidityPct != null && t('rides:summary.humidity', {humidityPct}),
  );
}
