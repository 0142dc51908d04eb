import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {TrainingDayRows} from '../../components/training/TrainingDayRows';
import {addDays} from '../../domain/dates';
import {summarizeDays} from '../../domain/training/trainingDays';
import {formatDateRange, formatDuration, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';

export function WeekSection({days, today}) {
  const {t} = useTranslation('training');
  const {workoutCount, doneCount, rideCount, durationMin} = summarizeDays(days);
  const endDate = addDays(days[0].date, 6);
  const year = endDate.slice(0, 4);

  return (
    <Column gap="sm" style={styles.section}>
      <Column>
        <Text role="heading" variant="heading">
          {joinDetails(formatDateRange(days[0].date, endDate), year < today.slice(0, 4) && year)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails(
            workoutCount && t('doneCount', {doneCount, count: workoutCount}),
            rideCount && t('rideCount', {count: rideCount}),
            durationMin && formatDuration(durationMin),
          )}
        </Text>
      </Column>
      <Column role="list" gap="sm">
        {days
          .filter(day => day.workouts.length + day.rides.length > 0)
          .map(day => (
            <TrainingDayRows key={day.date} day={day} today={today} />
          ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: SPACING.xl},
});
