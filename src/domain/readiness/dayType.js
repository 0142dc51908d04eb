import {addDays, toLocalDate} from '../dates';
import {listActivities} from '../load/activityLoad';
import {getRideHeat} from '../rides/heat';
import {isRace} from '../rides/rides';
import {hasRideEnded, isAwaitingResult} from '../rides/rideSchedule';
import {listInjuredAreas} from '../season/injuries';
import {isRaceRecoveryDay} from '../training/raceRecovery';
import {getTrainingDay, listCountedRides} from '../training/trainingDays';
import {getTaperPct} from '../training/workoutLimits';

/**
 * Returns what the rest of the day at `now` holds: 'race_extreme_heat', 'race_heat', 'race',
 * 'extreme_heat', 'heat', 'race_eve', 'after_race', 'trained', 'rest_day', 'injury', 'taper', 'deload',
 * 'unlogged_ride' or 'open'.
 */
export function getDayType({snapshot, now, isDeload = false}) {
  const today = toLocalDate(now);
  const {session, workout, rides} = getTrainingDay(snapshot, today);
  const recentRides = listCountedRides(snapshot, addDays(today, -1), today);
  const pendingRides = recentRides.filter(ride => !hasRideEnded(ride, now));
  const heats = pendingRides.flatMap(ride => getRideHeat(ride) ?? []);
  const isHeatExtreme = heats.some(heat => heat.level === 'extreme');
  const isHeatDangerous = heats.some(heat => heat.isDangerous);
  const hasPendingRace = pendingRides.some(isRace);
  const hasPendingWorkout = Boolean(workout) && !['done', 'skipped'].includes(workout.status);
  const isFree = pendingRides.length === 0 && !hasPendingWorkout;
  const hasTrained = rides.length > 0 || listActivities(snapshot, today, today).length > 0;
  const tomorrow = addDays(today, 1);
  const isRaceTomorrow = listCountedRides(snapshot, tomorrow, tomorrow).some(isRace);
  // The plan can be missing or older than the race, and a training race has no taper.
  const isRaceNear = isRaceTomorrow || getTaperPct(snapshot, today) > 0;

  const [dayType] = [
    ['race_extreme_heat', hasPendingRace && isHeatExtreme],
    ['race_heat', hasPendingRace && isHeatDangerous],
    ['race', hasPendingRace],
    ['extreme_heat', isHeatExtreme],
    ['heat', isHeatDangerous],
    ['race_eve', isFree && isRaceTomorrow],
    [
      'after_race',
      isRaceRecoveryDay(snapshot, today) || session?.restRecommendation === 'race_recovery',
    ],
    ['trained', isFree && hasTrained],
    ['rest_day', isFree && (session?.kind === 'rest' || workout?.status === 'skipped')],
    ['injury', listInjuredAreas(snapshot, today).length > 0],
    ['taper', session?.taper || isRaceNear],
    ['deload', isDeload],
    ['unlogged_ride', recentRides.some(ride => isAwaitingResult(ride, now))],
    ['open', true],
  ].find(([, isMatch]) => isMatch);
  return dayType;
}
