// An `entry` of the Ride tab is a ride outside an event, or a whole event.
import {toLocalDate} from '../../domain/dates';
import {hasEventEnded, isEventCancelled, listStandaloneRides} from '../../domain/events/events';
import {getRaceDay} from '../../domain/events/raceDay';
import {groupItems} from '../../domain/groupItems';
import {
  groupRidesByPeriod,
  isAwaitingResult,
  partitionRides,
  sortRidesByStart,
} from '../../domain/rides/rideSchedule';

const isEvent = entry => Boolean(entry.parts);

/** Rows show only the day, so every month except a leading current one gets a heading. */
function createSectionItems(type, entries, {currentMonth, ridesByMonth}) {
  return groupRidesByPeriod(entries, 'month').flatMap(({period, rides: monthEntries}, index) => [
    ...(index === 0 && period === currentMonth
      ? []
      : [{type: 'month', id: `${type}:${period}`, month: period, rides: ridesByMonth.get(period)}]),
    ...monthEntries.map(entry =>
      isEvent(entry)
        ? {type: 'event', id: entry.id, event: entry, isPast: type === 'past'}
        : {type, id: entry.id, ride: entry},
    ),
  ]);
}

/** Asks for the result of the latest entry that took place, if it has none. */
function createPromptItems(pastEntries, now) {
  const entry = pastEntries.find(candidate =>
    isEvent(candidate)
      ? !isEventCancelled(candidate)
      : candidate.status === 'completed' || isAwaitingResult(candidate, now),
  );
  const needsResult =
    entry && (isEvent(entry) ? getRaceDay(entry, now).overallToLog : entry.status === 'planned');
  return needsResult ? [{type: 'prompt', id: 'prompt', ride: entry, today: toLocalDate(now)}] : [];
}

/** Returns the Ride tab as a flat list of `{type, id, ...}` for RideListItem. */
export function createListItems({rides, events, offerCount, now, isHistoryLoaded}) {
  const {nextRide, upcomingRides, pastRides} = partitionRides(rides, now);
  const nextEvent = events.find(event => event.id === nextRide?.eventId);
  const upcomingEntries = sortRidesByStart([
    ...listStandaloneRides(upcomingRides, events),
    ...events.filter(event => event !== nextEvent && !hasEventEnded(event, now)),
  ]);
  const pastEntries = sortRidesByStart([
    ...listStandaloneRides(pastRides, events),
    ...events.filter(event => event !== nextEvent && hasEventEnded(event, now)),
  ]).reverse();
  const months = {
    currentMonth: toLocalDate(now).slice(0, 7),
    ridesByMonth: groupItems(rides, ride => ride.dateTime.slice(0, 7)),
  };
  return [
    {type: 'hero', id: 'hero', ride: nextRide, event: nextEvent},
    ...(offerCount > 0 ? [{type: 'offers', id: 'offers', count: offerCount}] : []),
    ...createPromptItems(pastEntries, now),
    ...createSectionItems('upcoming', upcomingEntries, months),
    {type: 'pastHeading', id: 'pastHeading', isEmpty: isHistoryLoaded && pastEntries.length === 0},
    ...createSectionItems('past', pastEntries, months),
  ];
}
