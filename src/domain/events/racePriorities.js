// A `calendarRace` is a race ride or a whole event: `{collection, id, type, format, name, priority,
// dateTime}`, where `dateTime` is the start of its next planned ride.
import {addDays, getWeekStart} from '../dates';
import {groupItems} from '../groupItems';
import {buildUpdateChanges} from '../records/recordChanges';
import {getRideDate, isRace} from '../rides/rides';
import {sortRidesByStart} from '../rides/rideSchedule';

const CALENDAR_DAY_COUNT = 365;

/** Returns the record that holds the name and priority of a race ride: its event, or itself. */
function getPriorityOwner(snapshot, ride) {
  const event = ride.eventId && snapshot.getRecord('events', ride.eventId);
  return event ? {collection: 'events', record: event} : {collection: 'rides', record: ride};
}

/** Returns 'primary', 'secondary', 'tertiary', or undefined for an unmarked race. */
export function getRacePriority(snapshot, ride) {
  return getPriorityOwner(snapshot, ride).record.priority;
}

/** Lists the planned races of the year from `today`, nearest first. */
export function listCalendarRaces(snapshot, today) {
  const rides = snapshot
    .listBetween('rides', today, addDays(today, CALENDAR_DAY_COUNT))
    .filter(ride => isRace(ride) && ride.status === 'planned');
  const races = sortRidesByStart(rides).map(ride => {
    const {collection, record} = getPriorityOwner(snapshot, ride);
    const {id, format, name, priority} = record;
    return {collection, id, type: ride.type, format, name, priority, dateTime: ride.dateTime};
  });
  return [...groupItems(races, race => race.id).values()].map(([firstRace]) => firstRace);
}

export function findGoalRace(calendarRaces) {
  return calendarRaces.find(race => race.priority === 'primary');
}

/** Whether three weeks in a row each taper for a race, at least one of them by default. */
export function needsPriorityChoice(calendarRaces) {
  const racesByWeek = groupItems(
    calendarRaces.filter(race => race.priority !== 'tertiary'),
    race => getWeekStart(getRideDate(race)),
  );
  return [...racesByWeek.keys()].some(weekStart => {
    const weeks = [0, 7, 14].map(dayOffset => racesByWeek.get(addDays(weekStart, dayOffset)));
    return weeks.every(Boolean) && weeks.flat().some(race => !race.priority);
  });
}

export function buildPriorityChanges({snapshot, calendarRaces, priority}) {
  return calendarRaces.flatMap(({collection, id}) => {
    const record = snapshot.getRecord(collection, id);
    return record ? buildUpdateChanges(collection, record, {priority}) : [];
  });
}
