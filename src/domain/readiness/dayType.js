import {addDays, countDaysBetween, toLocalDate} from '../dates';
import {getRacePriority} from '../events/racePriorities';
import {listActivities} from '../load/activityLoad';
import {getRideHeat} from '../rides/heat';
import {getRideDate} from '../rides/rides';
import {hasRideEnded, isAwaitingResult} from '../rides/rideSchedule';
import {getTrainingDay, isRace, listCountedRides} from '../training/trainingDays';
import {isRaceRecoveryDay} from './raceRecovery';

const TAPER_DAY_COUNT = 7;
// A training race has no taper, but the day before it is no day to go hard either.
const TAPER_DAY_COUNTS_BY_PRIORITY = {secondary: 3, tertiary: 1};

/** Reads the races and not the plan, which can be missing or older than the race. */
function isRaceNear(snapshot, today) {
  const getTaperDayCount = race =>
    TAPER_DAY_COUNTS_BY_PRIORITY[getRacePriority(snapshot, race)] ?? TAPER_DAY_COUNT;
  return listCountedRides(snapshot, addDays(today, 1), addDays(today, TAPER_DAY_COUNT))
    .filter(isRace)
    .some(race => countDaysBetween(today, getRideDate(race)) <= getTaperDayCount(race));
}

/**
 * Returns what the rest of the day at `now` holds: 'race_extreme_heat', 'race_heat', 'race',
 * 'extreme_heat', 'heat', 'after_race', 'trained', 'rest_day', 'taper', 'deload',
 * 'unlogged_ride' or 'open'.
 */
export function getDayType({snapshot, now, isDeload = false}) {
  const today = toLocalDate(now);
  const {session, workout, rides} = getTrainingDay(snapshot, today);
  const pendingRides = rides.filter(ride => !hasRideEnded(ride, now));
  const heats = pendingRides.flatMap(ride => getRideHeat(ride) ?? []);
  const isHeatExtreme = heats.some(heat => heat.level === 'extreme');
  const isHeatDangerous = heats.some(heat => heat.isDangerous);
  const hasPendingRace = pendingRides.some(isRace);
  const hasPendingWorkout = Boolean(workout) && !['done', 'skipped'].includes(workout.status);
  const isFree = pendingRides.length === 0 && !hasPendingWorkout;
  const hasTrained = rides.length > 0 || listActivities(snapshot, today, today).length > 0;
  const recentRides = listCountedRides(snapshot, addDays(today, -1), today);

  const [dayType] = [
    ['race_extreme_heat', hasPendingRace && isHeatExtreme],
    ['race_heat', hasPendingRace && isHeatDangerous],
    ['race', hasPendingRace],
    ['extreme_heat', isHeatExtreme],
    ['heat', isHeatDangerous],
    [
      'after_race',
      isRaceRecoveryDay(snapshot, today) || session?.restRecommendation === 'race_recovery',
    ],
    ['trained', isFree && hasTrained],
    ['rest_day', isFree && (session?.kind === 'rest' || workout?.status === 'skipped')],
    ['taper', session?.taper || isRaceNear(snapshot, today)],
    ['deload', isDeload],
    ['unlogged_ride', recentRides.some(ride => isAwaitingResult(ride, now))],
    ['open', true],
  ].find(([, isMatch]) => isMatch);
  return dayType;
}
