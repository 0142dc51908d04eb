import {t} from 'i18next';
import {
  getRideDurationMin,
  isRideCompletedAndCounted,
  summarizeRides,
} from '../../domain/rides/rides';
import {sumValues} from '../../domain/statistics';
import {formatDuration, formatQuantity, joinDetails} from '../../i18n/format';

/** Formats as "June · 3 rides · 131 km", without the totals that are zero. */
export function describeMonth(monthName, rides, {distance}) {
  const {rideCount, distanceKm} = summarizeRides(rides);
  return joinDetails(
    monthName,
    rideCount > 0 && t('rides:list.rideCount', {count: rideCount}),
    distanceKm > 0 && formatQuantity(distanceKm, {...distance, decimals: 0}),
  );
}

/** Formats the time of those `rides` that took place in whole hours, or returns null for none. */
export function describeRidingTime(rides) {
  const riddenRides = rides.filter(isRideCompletedAndCounted);
  const hourCount = Math.round(sumValues(riddenRides.map(getRideDurationMin)) / 60);
  return hourCount > 0 ? formatDuration(hourCount * 60) : null;
}
