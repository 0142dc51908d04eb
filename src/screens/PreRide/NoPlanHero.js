import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Thermometer from 'lucide-react-native/icons/thermometer';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {MeetPoint} from '../../components/rides/MeetPoint';
import {formatRideStart} from '../../components/rides/rideText';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useNow, useToday} from '../../data/hooks/useClock';
import {hasRideEnded} from '../../domain/rides/rideSchedule';
import {PlanInputStats} from './PlanInputStats';

/** Shows a ride's schedule and why it has no hydration plan. */
export function NoPlanHero({ride, isLocked}) {
  const today = useToday();
  return (
    <HeroCard>
      <Column>
        <Text variant="label">{formatRideStart(ride, today)}</Text>
        <MeetPoint ride={ride} selectable />
      </Column>
      <PlanInputStats ride={ride} />
      <NoPlanReason ride={ride} isLocked={isLocked} />
    </HeroCard>
  );
}

function NoPlanReason({ride, isLocked}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const now = useNow();

  if (ride.status === 'cancelled') {
    return (
      <EmptyState icon={CalendarX} title={t('list.cancelled')} message={t('risk.cancelled')} />
    );
  }
  if (hasRideEnded(ride, now)) {
    return <EmptyState icon={Flag} title={t('list.resultPrompt')} message={t('risk.ended')} />;
  }
  if (isLocked) {
    return (
      <EmptyState icon={Lock} title={t('risk.lockedTitle')} message={t('risk.locked')}>
        <Button
          variant="inverse"
          label={t('risk.unlock')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Thermometer}
      title={t('risk.needsConditionsTitle')}
      message={t('risk.needsConditions')}>
      <Button
        variant="inverse"
        label={t('risk.addConditions')}
        onPress={() => navigation.navigate('EditRide', {rideId: ride.id})}
      />
    </EmptyState>
  );
}
