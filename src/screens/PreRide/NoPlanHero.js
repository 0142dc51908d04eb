import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {MeetPoint} from '../../components/rides/MeetPoint';
import {formatRideStart} from '../../components/rides/rideText';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useNow, useToday} from '../../data/hooks/useClock';
import {hasRideEnded} from '../../domain/rides/rideSchedule';
import {formatDuration, joinDetails} from '../../i18n/format';

function getReasonKeys({ride, isLocked, now}) {
  if (ride.status === 'cancelled') {
    return {titleKey: 'list.cancelled', messageKey: 'risk.cancelled'};
  }
  if (hasRideEnded(ride, now)) {
    return {titleKey: 'list.resultPrompt', messageKey: 'risk.ended'};
  }
  return isLocked
    ? {titleKey: 'risk.lockedTitle', messageKey: 'risk.locked'}
    : {titleKey: 'risk.needsConditionsTitle', messageKey: 'risk.needsConditions'};
}

/** Shows a ride's schedule and why it has no hydration plan. */
export function NoPlanHero({ride, isLocked}) {
  const {t} = useTranslation('rides');
  const today = useToday();
  const {titleKey, messageKey} = getReasonKeys({ride, isLocked, now: useNow()});
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="overline" color="secondaryText">
          {joinDetails(formatRideStart(ride, today), formatDuration(ride.plannedMin))}
        </Text>
        <MeetPoint ride={ride} selectable />
      </Column>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t(titleKey)}
        </Text>
        <Text color="secondaryText">{t(messageKey)}</Text>
      </Column>
    </HeroCard>
  );
}
