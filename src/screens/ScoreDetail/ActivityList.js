import {useNavigation} from '@react-navigation/native';
import ActivityIcon from 'lucide-react-native/icons/activity';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {LOAD_COLORS} from '../../components/readiness/LoadBars';
import {RIDE_TYPE_ICONS} from '../../components/rides/rideAppearance';
import {getRideTitle} from '../../components/rides/rideText';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {WORKOUT_ICONS} from '../../components/training/workoutAppearance';
import {formatDate, formatDuration, formatNumber, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';

/** The rides and workouts behind the selected load, latest first. */
export function ActivityList({selection: {index, label, activities}, onReset}) {
  const {t} = useTranslation('today');
  return (
    <CardList>
      <Row isSpread isWrapping>
        <Text role="heading" variant="rowTitle">
          {label}
        </Text>
        {index === null ? null : (
          <Button
            variant="link"
            label={t('load.lastWeek')}
            style={styles.reset}
            onPress={onReset}
          />
        )}
      </Row>
      {[...activities].reverse().map(activity => (
        <ActivityRow key={(activity.ride ?? activity.workout).id} activity={activity} />
      ))}
      {activities.length === 0 ? <Text color="secondaryText">{t('load.noActivities')}</Text> : null}
    </CardList>
  );
}

function ActivityRow({activity: {ride, workout, date, durationMin, effort, isEffortRated, load}}) {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const formula = t('load.formula', {
    duration: formatDuration(durationMin),
    effort,
    context: isEffortRated ? '' : 'estimated',
  });
  return (
    <ListRow
      accessible
      icon={(ride ? RIDE_TYPE_ICONS[ride.type] : WORKOUT_ICONS[workout.kind]) ?? ActivityIcon}
      color={ride ? LOAD_COLORS.ride : LOAD_COLORS.workout}
      title={ride ? getRideTitle(ride) : getWorkoutTitle(workout)}
      subtitle={joinDetails(formatDate(date, 'weekdayShort'), formula)}
      accessory={
        <Text variant="rowTitle" maxFontSizeMultiplier={1.4}>
          {formatNumber(load)}
        </Text>
      }
      onPress={ride ? () => navigation.navigate('PreRide', {rideId: ride.id}) : null}
    />
  );
}

const styles = StyleSheet.create({
  reset: {marginVertical: -SPACING.md},
});
