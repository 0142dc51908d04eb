import {t} from 'i18next';
import {summarizeRides} from '../../domain/rides/rides';
import {formatNumber, joinDetails} from '../../i18n/format';

/** Formats as "June · 3 rides · 131 km", without the totals that are zero. */
export function describeMonth(monthName, rides, {distance}) {
  const {rideCount, distanceKm} = summarizeRides(rides);
  return joinDetails(
    monthName,
    rideCount > 0 && t('rides:list.rideCount', {count: rideCount}),
    distanceKm > 0 && `${formatNumber(distance.toDisplay(distanceKm))} ${distance.symbol}`,
  );
}
