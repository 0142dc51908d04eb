import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {formatRideEffort} from '../../components/groups/groupText';
import {HeroCard} from '../../components/HeroCard';
import {formatRideStart} from '../../components/rides/rideText';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {useToday} from '../../data/hooks/useClock';
import {listMembersByAttendance} from '../../domain/groups/groupRides';
import {joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';
import {useRideAnswer} from '../hooks/useRideAnswer';

const ANSWER_APPEARANCES = {going: {icon: Check}, not_going: {variant: 'secondary'}};

export function NextGroupRideHero({group, rides, onOpen}) {
  const {t} = useTranslation('groups');
  const toast = useToast();
  const today = useToday();
  const [ride, ...laterRides] = rides;
  const {answerRide, pendingAttendance} = useRideAnswer(group.id, ride.id);

  const laterText = laterRides.length > 0 ? t('rides.later', {count: laterRides.length}) : null;
  const goingMembers = listMembersByAttendance(group, ride, 'going');
  const goingText = t('rides.goingCount', {count: goingMembers.length});

  return (
    <HeroCard style={styles.card}>
      <Touchable style={styles.summary} onPress={onOpen}>
        <Text variant="overline" color="secondaryText">
          {joinDetails(formatRideStart(ride, today), laterText)}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {ride.meetPoint}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails(formatRideEffort(ride), goingText)}
        </Text>
      </Touchable>
      {ride.attendance ? (
        <Button
          isCompact
          label={t(`rides.${ride.attendance}`)}
          {...ANSWER_APPEARANCES[ride.attendance]}
          onPress={onOpen}
        />
      ) : (
        <Button
          isCompact
          variant="inverse"
          label={t('rides.join')}
          isLoading={pendingAttendance !== null}
          onPress={() => answerRide('going', {onError: toast.showError})}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  summary: {flex: 1, minWidth: 140, gap: 2},
});
