import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {Card, CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getRideResult, isNonStarter} from '../../domain/rides/rides';
import {formatQuantity, joinDetails} from '../../i18n/format';
import {RecordingList} from './RecordingList';
import {SummaryHero} from './SummaryHero';
import {SweatTestCard} from './SweatTestCard';

export function RideSummary({ride}) {
  const {t} = useTranslation('rides');
  const hasStarted = !isNonStarter(ride);
  return (
    <>
      <SummaryHero ride={ride} />
      {hasStarted ? <RecordingList ride={ride} /> : null}
      {ride.notes ? (
        <Card>
          <Text variant="overline" color="secondaryText">
            {t('fields.notes')}
          </Text>
          <Text selectable>{ride.notes}</Text>
        </Card>
      ) : null}
      {hasStarted ? <SummaryDetails ride={ride} /> : null}
      {hasStarted && ride.tempC != null ? <SweatTestCard ride={ride} /> : null}
    </>
  );
}

function SummaryDetails({ride}) {
  const {t} = useTranslation('rides');
  const units = useUnits();

  const {avgHr} = getRideResult(ride);
  const conditions = joinDetails(
    ride.tempC != null && formatQuantity(ride.tempC, units.temperature),
    ride.humidityPct != null && t('summary.humidity', {humidityPct: ride.humidityPct}),
  );
  const rows = [
    {
      icon: Flame,
      color: 'ride',
      title: t(`intensities.${ride.intensity}`),
      subtitle: t('summary.intensity', {intensity: ride.intensity}),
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
    ride.didCramp != null && {
      icon: Zap,
      color: ride.didCramp ? 'danger' : 'positive',
      title: t(ride.didCramp ? 'summary.cramped' : 'summary.noCramps'),
      subtitle: ride.didCramp ? t('summary.crampAdvice') : null,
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
