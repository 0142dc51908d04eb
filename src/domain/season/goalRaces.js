import {MAX_DATE} from '../dates';
import {getRacePriority} from '../events/racePriorities';
import {groupItems} from '../groupItems';
import {getRideDate, isRace, isRideCounted} from '../rides/rides';
import {sumValues} from '../statistics';

/** Lists the rides of primary races from `startDate` on, by date. */
export function listGoalRides(snapshot, startDate) {
  return snapshot
    .listBetween('rides', startDate, MAX_DATE)
    .filter(ride => isRace(ride) && isRideCounted(ride))
    .filter(race => getRacePriority(snapshot, race) === 'primary');
}

/** Returns `{longestDayMin, longestPartMin}` of the next goal race, or null if there is none. */
export function getGoalRaceDurations(snapshot, today) {
  const rides = listGoalRides(snapshot, today);
  const [parts] = groupItems(rides, ride => ride.eventId ?? ride.id).values();
  if (!parts) {
    return null;
  }
  const listDurationsMin = dayParts => dayParts.map(part => part.plannedMin);
  const days = [...groupItems(parts, getRideDate).values()];
  return {
    longestDayMin: Math.max(...days.map(dayParts => sumValues(listDurationsMin(dayParts)))),
    longestPartMin: Math.max(...listDurationsMin(parts)),
  };
}
