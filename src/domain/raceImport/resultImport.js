import {v5 as createNameUuid} from 'uuid';
import {toOffsetDateTime} from '../dates';
import {joinEvents, listEventDates, listStandaloneRides} from '../events/events';
import {createOverallRace, normalizeRaceName} from '../events/raceHistory';
import {groupItems} from '../groupItems';
import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';
import {getRaceOutcome, normalizeClassName} from '../rides/races';
import {getRideDate, isRace} from '../rides/rides';

const RIDE_ID_NAMESPACE = '6f1c1c0e-3a57-4b0c-9a0e-5d2f8c7b41a9';
// A results file has no schedule, which every ride needs.
const START_TIME = '10:00';
const IMPORTED_RIDE_FIELDS = {type: 'race', plannedMin: 120, intensity: 4, isImportedResult: true};

/** Groups every stored race and event class by each of its dates. */
function indexStoredRaces(snapshot) {
  const rides = snapshot.listAll('rides').filter(isRace);
  const events = joinEvents({
    eventRecords: snapshot.listAll('events'),
    rides,
    resultRecords: snapshot.listAll('eventResults'),
  });
  const entries = [
    ...listStandaloneRides(rides, events).map(race => ({date: getRideDate(race), race})),
    ...events.flatMap(event =>
      event.results.flatMap(result => {
        const race = createOverallRace(event, result);
        return listEventDates(event).map(date => ({date, race}));
      }),
    ),
  ];
  return groupItems(entries, entry => entry.date);
}

const areEqualOrMissing = (first, second) => !first || !second || first === second;

/** On one date and in one class, the same name or the same result is the same race. */
function isSameRace(race, row) {
  const hasSameResult =
    row.position !== null && race.position === row.position && race.fieldSize === row.fieldSize;
  return (
    areEqualOrMissing(normalizeClassName(race.raceClass), normalizeClassName(row.raceClass)) &&
    (hasSameResult || areEqualOrMissing(normalizeRaceName(race.name), normalizeRaceName(row.name)))
  );
}

/**
 * Sorts the `rows` of parseResultRows into `{newRows, knownRows, invalidRows}`. A new row has the
 * `rideId` to create, or the `storedRace` without a result that it completes.
 */
export function classifyResultRows(snapshot, rows) {
  const storedRacesByDate = indexStoredRaces(snapshot);
  const rowNumbersByKey = new Map();
  const matchedRaces = new Set();
  const classifiedRows = {newRows: [], knownRows: [], invalidRows: []};

  rows.forEach(row => {
    const key = [row.date, normalizeRaceName(row.name), normalizeClassName(row.raceClass)].join();
    const firstRowNumber = rowNumbersByKey.get(key);
    const problem = row.problem ?? (firstRowNumber && {reason: 'repeated_race', firstRowNumber});
    if (problem) {
      classifiedRows.invalidRows.push({...row, problem});
      return;
    }
    rowNumbersByKey.set(key, row.rowNumber);
    // The id follows from the row, so a race is known after an edit, and two phones create one.
    const rideId = createNameUuid(key, RIDE_ID_NAMESPACE);
    const importedRide = snapshot.getRecord('rides', rideId);
    const storedRace =
      importedRide ??
      storedRacesByDate
        .get(row.date)
        ?.find(({race}) => !matchedRaces.has(race) && isSameRace(race, row))?.race;
    matchedRaces.add(storedRace);
    if (importedRide || (storedRace && getRaceOutcome(storedRace))) {
      classifiedRows.knownRows.push(row);
    } else {
      classifiedRows.newRows.push({...row, rideId, storedRace});
    }
  });
  return classifiedRows;
}

function buildRowChanges(row) {
  const {rideId, storedRace, date, raceOutcome, position} = row;
  const result = {raceOutcome, position, fieldSize: row.fieldSize ?? storedRace?.fieldSize};
  if (storedRace?.parts) {
    const {id, eventId, raceClass} = storedRace;
    return [buildCreateChange('eventResults', id, {...result, eventId, raceClass})];
  }
  const fields = {
    ...result,
    name: storedRace?.name ?? row.name,
    raceClass: storedRace?.raceClass ?? row.raceClass,
    status: 'completed',
  };
  if (storedRace) {
    return buildUpdateChanges('rides', storedRace, fields);
  }
  const dateTime = toOffsetDateTime(`${date}T${START_TIME}`);
  return [buildCreateChange('rides', rideId, {...IMPORTED_RIDE_FIELDS, ...fields, dateTime})];
}

export function buildResultImportChanges(snapshot, rows) {
  return classifyResultRows(snapshot, rows).newRows.flatMap(buildRowChanges);
}
