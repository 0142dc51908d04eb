import {useTranslation} from 'react-i18next';
import {HeroStats} from '../../components/HeroStats';
import {formatElapsedTime} from '../../components/rides/rideText';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatOptionalValue, formatQuantity, MISSING_VALUE_TEXT} from '../../i18n/format';

export function PlanInputStats({ride}) {
  const {t} = useTranslation('rides');
  const {hours, temperature, percent} = useUnits();
  const stats = [
    {label: t('stats.time'), unit: hours.symbol, value: formatElapsedTime(ride.plannedMin)},
    {label: t('fields.intensity'), value: t('stats.outOfFive', {value: ride.intensity})},
    {
      label: t('stats.temperature'),
      unit: temperature.symbol,
      value: formatOptionalValue(ride.tempC, temperature),
    },
    {
      label: t('fields.humidityPct'),
      value:
        ride.humidityPct == null ? MISSING_VALUE_TEXT : formatQuantity(ride.humidityPct, percent),
    },
  ];
  return <HeroStats stats={stats} isSmall />;
}
