import {getWeekEnd, getWeekStart} from '../dates';
import {getProfile} from '../profile';
import {isRace} from '../rides/rides';
import {listTrainingDays} from '../training/trainingDays';
import {findRaceConflict, getTaperPct} from '../training/workoutLimits';

/**
 * Whether races rule out strength on each of the rider's workout weekdays in the week of `today`.
 * A tapered week does not count, since it is meant to be light.
 */
export function isStrengthBlockedByRaces(snapshot, today) {
  const {weekdayKinds} = getProfile(snapshot);
  const days = listTrainingDays(snapshot, getWeekStart(today), getWeekEnd(today));
  const workoutDays = days.filter((_, index) => weekdayKinds?.[index] === 'workout');
  const isBlocked = ({date, rides}) =>
    getTaperPct(snapshot, date) === 0 &&
    (rides.some(isRace) || findRaceConflict({snapshot, workout: {kind: 'strength'}, date}));
  return (
    workoutDays.length > 0 &&
    workoutDays.every(isBlocked) &&
    !days.some(day => day.workout?.kind === 'strength')
  );
}
