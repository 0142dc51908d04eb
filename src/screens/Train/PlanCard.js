import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HeroCard} from '../../components/HeroCard';
import {getRideTitle} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {DurationBars} from '../../components/training/DurationBars';
import {WORKOUT_COLORS} from '../../components/training/workoutAppearance';
import {useCalendarRaces} from '../../data/hooks/events/useEventRecords';
import {countDaysBetween} from '../../domain/dates';
import {findGoalRace} from '../../domain/events/racePriorities';
import {getRideDate} from '../../domain/rides/rides';
import {getDayDurationMin, isRace, summarizeDays} from '../../domain/training/trainingDays';
import {formatDate, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';

// Rides last hours and would flatten the workouts on a common scale, so bars stop at this length.
const FULL_BAR_MIN = 60;

function getBarColor({rides, workout}) {
  if (rides.length > 0) {
    return 'ride';
  }
  return workout && workout.status !== 'skipped' ? WORKOUT_COLORS[workout.kind] : 'raisedSurface';
}

function createDayBar(day, today) {
  const hasRace = day.rides.some(isRace);
  return {
    key: day.date,
    ratio: hasRace ? 1 : 0.75 * Math.min(1, getDayDurationMin(day) / FULL_BAR_MIN),
    color: getBarColor(day),
    icon: hasRace ? Flag : undefined,
    caption: formatDate(day.date, 'weekdayShort').slice(0, 2),
    isCurrent: day.date === today,
  };
}

function getOverlineKey(daysToRace, isGoal) {
  if (daysToRace === undefined) {
    return 'plan.thisWeek';
  }
  if (daysToRace === 0) {
    return 'plan.raceDay';
  }
  if (isGoal) {
    return 'events:countdown.goal';
  }
  return daysToRace <= 7 ? 'plan.raceWeek' : 'plan.nextRace';
}

/** The countdown to the goal race or else the next one, or the week's progress, over daily bars. */
export function PlanCard({plan, days, today}) {
  const {t} = useTranslation('training');
  const races = useCalendarRaces();
  const goalRace = findGoalRace(races);
  const race = goalRace ?? races[0];
  const daysToRace = race && countDaysBetween(today, getRideDate(race));
  const earlierRaceText =
    race !== races[0] &&
    t('events:countdown.nextRace', {count: countDaysBetween(today, getRideDate(races[0]))});
  const {workoutCount, doneCount} = summarizeDays(days);
  const progressText =
    workoutCount > 0 ? t('doneCount', {doneCount, count: workoutCount}) : t('plan.ridingWeek');
  const isTemplate = plan.source === 'template' && workoutCount > 0;

  return (
    <HeroCard style={styles.card}>
      <Row align="flex-start" gap="md">
        <Column isFlexible style={styles.heading}>
          <Text variant="overline" color="secondaryText">
            {joinDetails(
              t(getOverlineKey(daysToRace, Boolean(goalRace))),
              isTemplate && t('plan.template'),
            )}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {race ? getRideTitle(race) : progressText}
          </Text>
          {race ? (
            <Text variant="caption" color="secondaryText">
              {[progressText, earlierRaceText].filter(Boolean).join('\n')}
            </Text>
          ) : null}
        </Column>
        {daysToRace > 0 ? (
          <Column accessible align="flex-end">
            <Text variant="numeral">{daysToRace}</Text>
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
              {t('plan.daysToGo', {count: daysToRace})}
            </Text>
          </Column>
        ) : null}
      </Row>
      <DurationBars aria-hidden bars={days.map(day => createDayBar(day, today))} height={36} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingBottom: SPACING.md},
  heading: {gap: 2},
});
