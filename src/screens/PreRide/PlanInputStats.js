import {useTranslation} from 'react-i18next';
import {formatElapsedTime, formatOptionalValue} from '../../components/rides/rideText';
import {Stat, StatRow} from '../../components/Stat';
import {useUnits} from '../../data/hooks/useRiderProfile';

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
      label: t('stats.humidity'),
      unit: percent.symbol,
      value: formatOptionalValue(inputs.humidityPct, percent),
    },
  ];
  return (
    <StatRow>
      {stats.map(stat => (
        <Stat key={stat.label} variant="numeralSmall" {...stat} />
      ))}
    </StatRow>
  );
}
