import {countDaysBetween, MINUTE_MS} from '../dates';
import {groupItems} from '../groupItems';
import {getRideDate, isRideCounted} from './rides';

const FORECAST_DAY_COUNT = 7;

/** Orders by the local start time, as displayed, which keeps each day and month contiguous. */
export function sortRidesByStart(rides) {
  return [...rides].sort(
    (first, second) =>
      Number(first.dateTime > second.dateTime) - Number(first.dateTime < second.dateTime),
  );
}

export function hasRideStarted(ride, now) {
  return Date.parse(ride.dateTime) <= now.getTime();
}

function isPlannedEndReached(ride, now) {
  return Date.parse(ride.dateTime) + ride.plannedMin * MINUTE_MS <= now.getTime();
}

export function hasRideEnded(ride, now) {
  return ride.status === 'completed' || isPlannedEndReached(ride, now);
}

/** Returns whether `ride` is near enough to `today` for a weather forecast. */
export function isInForecastRange(ride, today) {
  return countDaysBetween(today, getRideDate(ride)) <= FORECAST_DAY_COUNT;
}

export function isAwaitingResult(ride, now) {
  return ride.status === 'planned' && isRideCounted(ride) && hasRideEnded(ride, now);
}

/** Returns the first planned ride that has not ended and that the rider has not declined. */
export function findNextRide(rides, now) {
  const candidates = rides.filter(
    ride =>
      ride.status === 'planned' && ride.attendance !== 'not_going' && !hasRideEnded(ride, now),
  );
  return sortRidesByStart(candidates)[0];
}

/** Splits `rides` into the next one, the other upcoming ones (ascending) and the past (descending). */
export function partitionRides(rides, now) {
  const sortedRides = sortRidesByStart(rides);
  const nextRide = findNextRide(rides, now);
  return {
    nextRide,
    upcomingRides: sortedRides.filter(ride => ride !== nextRide && !hasRideEnded(ride, now)),
    pastRides: sortedRides.filter(ride => hasRideEnded(ride, now)).reverse(),
  };
}

/** Groups sorted `rides` as `[{period, rides}]`. `unit` is 'year' (YYYY) or 'month' (YYYY-MM). */
export function groupRidesByPeriod(rides, unit) {
  const groups = groupItems(rides, ride => ride.dateTime.slice(0, unit === 'year' ? 4 : 7));
  return [...groups].map(([period, periodRides]) => ({period, rides: periodRides}));
}
