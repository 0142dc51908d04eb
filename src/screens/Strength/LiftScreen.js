import {FlashList} from '@shopify/flash-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen, SCREEN_PADDING} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Column} from '../../components/Stack';
import {
  formatSet,
  formatSuggestedSet,
  getSuggestionReason,
} from '../../components/strength/strengthText';
import {Text} from '../../components/Text';
import {getExerciseName} from '../../components/training/trainingText';
import {
  useLiftOutlook,
  useLiftTrends,
  useUnfinishedWorkout,
} from '../../data/hooks/training/useStrength';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatDate} from '../../i18n/format';
import {SPACING} from '../../theme';
import {AttemptRow} from './AttemptRow';
import {LiftHero} from './LiftHero';
import {formatSetDay} from './liftText';
import {PERIOD_DAY_COUNTS, PeriodControl} from './PeriodControl';

/** One lift's history, with its next suggestion and its records. */
export function LiftScreen({navigation, route}) {
  const {t} = useTranslation('strength');
  const {exerciseId} = route.params;
  const [period, setPeriod] = useState(route.params.period);
  const [trend] = useLiftTrends(PERIOD_DAY_COUNTS[period], exerciseId);
  const unfinishedWorkout = useUnfinishedWorkout(exerciseId);
  const attempts = [...(trend?.attempts ?? [])].reverse();

  const renderAttempt = ({item: attempt, index}) => (
    <Column gap="sm" style={styles.attempt}>
      {attempt.date.slice(0, 7) === attempts[index - 1]?.date.slice(0, 7) ? null : (
        <Text role="heading" variant="heading" style={styles.month}>
          {formatDate(attempt.date, 'monthYear')}
        </Text>
      )}
      <AttemptRow
        attempt={attempt}
        isUnfinished={attempt.workoutId === unfinishedWorkout?.id}
        onPress={() => navigation.navigate('Workout', {workoutId: attempt.workoutId})}
      />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={getExerciseName(exerciseId)} onBack={navigation.goBack} />}>
      <FlashList
        data={attempts}
        keyExtractor={attempt => attempt.sets[0].id}
        renderItem={renderAttempt}
        ListHeaderComponent={
          <Column gap="md">
            {trend ? <LiftOverview key={period} trend={trend} /> : null}
            <PeriodControl period={period} onChange={setPeriod} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState icon={Dumbbell} title={t(`empty.${period}`)} message={t('empty.message')} />
        }
        contentContainerStyle={SCREEN_PADDING}
      />
    </Screen>
  );
}

function LiftOverview({trend}) {
  const {t} = useTranslation('strength');
  const units = useUnits();
  const today = useToday();
  const {records, suggestion} = useLiftOutlook(trend);
  return (
    <Column gap="md">
      <LiftHero trend={trend} />
      <CardList>
        <ListRow
          icon={TrendingUp}
          title={t('record.next', {set: formatSuggestedSet(suggestion, units)})}
          subtitle={
            suggestion.reason === 'held' ? t('record.nextHeld') : getSuggestionReason(suggestion)
          }
        />
        {records.map(({type, set}) => (
          <ListRow
            key={type}
            icon={Trophy}
            color="warning"
            title={t('record.title', {
              set: formatSet(set, units),
              day: formatSetDay(set.date, today),
            })}
            subtitle={t(`record.${type}`)}
          />
        ))}
      </CardList>
    </Column>
  );
}

const styles = StyleSheet.create({
  attempt: {paddingTop: SPACING.sm},
  month: {paddingTop: SPACING.md},
});
