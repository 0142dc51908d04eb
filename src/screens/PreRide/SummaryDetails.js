import Flame from 'lucide-react-native/icons/flame';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {getRiddenIntensity} from '../../domain/connections/heartRateIntensity';
import {getRideResult} from '../../domain/rides/rides';
import {formatDuration, formatQuantity, joinDetails} from '../../i18n/format';
import {formatConditions} from './conditionsText';

function describeCramps({didCramp, crampAreas = [], crampOnsetMin}, t) {
  if (!didCramp) {
    return {color: 'positive', title: t('summary.noCramps')};
  }
  const areas = crampAreas.map(area =>
    t([`fuel:cramps.areas.${area}`, 'fuel:cramps.areas.unknown']),
  );
  return {
    color: 'danger',
    title: crampOnsetMin
      ? t('fuel:cramps.summary', {onset: formatDuration(crampOnsetMin)})
      : t('summary.cramped'),
    subtitle: joinDetails(...areas) || t('summary.crampAdvice'),
  };
}

export function SummaryDetails({ride}) {
  const {t} = useTranslation('rides');
  const units = useUnits();
  const intensity = getRiddenIntensity(ride, useRiderProfile().age);

  const {avgHr} = getRideResult(ride);
  const conditions = formatConditions(ride, units);
  const rows = [
    ride.didCramp != null && {icon: Zap, ...describeCramps(ride, t)},
    ride.armPump != null && {
      icon: Hand,
      color: ride.armPump > 0 ? 'warning' : 'positive',
      title: t([`fuel:armPump.summary.${ride.armPump}`, 'fuel:armPump.title']),
    },
    {
      icon: Flame,
      color: 'ride',
      title: t(`intensities.${intensity}`),
      subtitle: joinDetails(
        t('summary.intensity', {intensity}),
        ride.effort && t('summary.effort', {effort: ride.effort}),
      ),
    },
    avgHr != null && {
      icon: HeartPulse,
      color: 'danger',
      title: formatQuantity(avgHr, units.bpm),
      subtitle: t('summary.heartRate'),
    },
    conditions && {
      icon: Thermometer,
      color: 'hydration',
      title: conditions,
      subtitle: t('summary.conditions'),
    },
  ].filter(Boolean);

  return (
    <CardList>
      {rows.map(row => (
        <ListRow key={row.title} accessible {...row} />
      ))}
    </CardList>
  );
}
