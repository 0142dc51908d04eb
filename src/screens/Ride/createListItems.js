import {toLocalDate} from '../../domain/dates';
import {
  groupRidesByPeriod,
  isAwaitingResult,
  partitionRides,
} from '../../domain/rides/rideSchedule';

/** Rows show only the day, so every month except a leading current one gets a heading. */
function createSectionItems(type, sectionRides, currentMonth) {
  return groupRidesByPeriod(sectionRides, 'month').flatMap(({period, rides}, index) => [
    ...(index === 0 && period === currentMonth
      ? []
      : [{type: 'month', id: `${type}:${period}`, month: period, rides}]),
    ...rides.map(ride => ({type, id: ride.id, ride})),
  ]);
}

/** Returns the Ride tab as a flat list of `{type, id, ...}` for RideListItem. */
export function createListItems({rides, now, isHistoryLoaded}) {
  const {nextRide, upcomingRides, pastRides} = partitionRides(rides, now);
  const currentMonth = toLocalDate(now).slice(0, 7);
  const latestRide = pastRides.find(
    ride => ride.status === 'completed' || isAwaitingResult(ride, now),
  );
  return [
    {type: 'hero', id: 'hero', ride: nextRide},
    ...(latestRide?.status === 'planned' ? [{type: 'prompt', id: 'prompt', ride: latestRide}] : []),
    ...createSectionItems('upcoming', upcomingRides, currentMonth),
    {type: 'pastHeading', id: 'pastHeading', isEmpty: isHistoryLoaded && pastRides.length === 0},
    ...createSectionItems('past', pastRides, currentMonth),
  ];
}
