// The rule of server/roost/plans/recovery.py, for a day whose plan is missing or older than the race.
import {addDays, countDaysBetween} from '../dates';
import {groupItems} from '../groupItems';
import {getRideDate, getRideDurationMin, isRace} from '../rides/rides';
import {sumValues} from '../statistics';
import {listCountedRides} from './trainingDays';

const MAX_REST_DAY_COUNT = 5;
const LONG_RACE_DAY = {durationMin: 240, restDayCount: 2};

function countRestDays(daysAgo, racesByDaysAgo) {
  let consecutiveDayCount = 1;
  while (racesByDaysAgo.has(daysAgo + consecutiveDayCount)) {
    consecutiveDayCount += 1;
  }
  const durationMin = sumValues(racesByDaysAgo.get(daysAgo).map(getRideDurationMin));
  return Math.max(
    Math.min(consecutiveDayCount, MAX_REST_DAY_COUNT),
    durationMin >= LONG_RACE_DAY.durationMin ? LONG_RACE_DAY.restDayCount : 1,
  );
}

/** Whether `date` is a race day or one of the rest days that follow one. */
export function isRaceRecoveryDay(snapshot, date) {
  const racesByDaysAgo = groupItems(
    listCountedRides(snapshot, addDays(date, -2 * MAX_REST_DAY_COUNT), date).filter(isRace),
    race => countDaysBetween(getRideDate(race), date),
  );
  return [...racesByDaysAgo.keys()].some(
    daysAgo => daysAgo <= countRestDays(daysAgo, racesByDaysAgo),
  );
}
