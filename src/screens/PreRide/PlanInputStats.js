import {useTranslation} from 'react-i18next';
import {HeroStats} from '../../components/HeroStats';
import {formatElapsedTime} from '../../components/rides/rideText';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatOptionalValue, formatQuantity, MISSING_VALUE_TEXT} from '../../i18n/format';

/** `inputs` is a ride or its hydration plan. */
export function PlanInputStats({inputs}) {
  const {t} = useTranslation('rides');
  const {hours, temperature, percent} = useUnits();
  const stats = [
    {label: t('stats.time'), unit: hours.symbol, value: formatElapsedTime(inputs.plannedMin)},
    {label: t('fields.intensity'), value: t('stats.outOfFive', {value: inputs.intensity})},
    {
      label: t('stats.temperature'),
      unit: temperature.symbol,
      value: formatOptionalValue(inputs.tempC, temperature),
    },
    {
      label: t('fields.humidityPct'),
      value:
        inputs.humidityPct == null
          ? MISSING_VALUE_TEXT
          : formatQuantity(inputs.humidityPct, percent),
    },
  ];
  return <HeroStats stats={stats} isSmall />;
}
