// Creates the ride fields of an event's parts. eventChanges.js adds `eventId` and `status`.
import fieldBounds from '../fieldBounds.json';
import {addLocalMinutes, countLocalMinutesBetween, MINUTES_PER_DAY} from '../rides/localTime';
import {isEventCancelled, listClassParts} from './events';

const INTENSITY_BY_PART_KIND = {practice: 3, moto: 5, stage: 4};
const ADDED_MOTO_DELAY_MIN = 30;

export const DEFAULT_EVENT_SETUP = {
  classes: [{name: ''}],
  hasPractice: true,
  motoCount: 2,
  motoMin: 15,
  startIntervalMin: 60,
  dayCount: 3,
  stageMin: 360,
};

export const EVENT_SETUP_BOUNDS = {
  motoCount: {min: 1, max: 4, isInteger: true},
  motoMin: {min: 5, max: 120, isInteger: true},
  startIntervalMin: {min: 15, max: 360, isInteger: true},
  dayCount: {min: 2, max: 15, isInteger: true},
  stageMin: fieldBounds.Ride.plannedMin,
};

const listNumbers = length => Array.from({length}, (_, index) => index + 1);

/** Every class rides its first moto before any class rides its second. */
function createMotoSequence({classes, hasPractice, motoCount}) {
  const motos = listNumbers(motoCount).flatMap(partNumber =>
    classes.map(({name}) => ({partKind: 'moto', partNumber, raceClass: name})),
  );
  return hasPractice ? [{partKind: 'practice'}, ...motos] : motos;
}

function createStageSequence({classes, dayCount}) {
  const raceClass = classes[0].name;
  return listNumbers(dayCount).map(partNumber => ({partKind: 'stage', partNumber, raceClass}));
}

/** `setup` has the fields of DEFAULT_EVENT_SETUP, a `format` and the first part's `dateTime`. */
export function createEventParts(setup) {
  const isMotoDay = setup.format === 'motos';
  const sequence = isMotoDay ? createMotoSequence(setup) : createStageSequence(setup);
  const intervalMin = isMotoDay ? setup.startIntervalMin : MINUTES_PER_DAY;
  return sequence.map((part, index) => ({
    ...part,
    dateTime: addLocalMinutes(setup.dateTime, index * intervalMin),
    plannedMin: isMotoDay ? setup.motoMin : setup.stageMin,
    intensity: INTENSITY_BY_PART_KIND[part.partKind],
  }));
}

function copyPart({name, partKind, partNumber, raceClass, plannedMin, intensity, serviceStopsMin}) {
  return {name, partKind, partNumber, raceClass, plannedMin, intensity, serviceStopsMin};
}

/** Copies the schedule of `parts`, without results or conditions, to start at `dateTime`. */
export function copyParts(parts, dateTime) {
  const offsetMin = countLocalMinutesBetween(parts[0].dateTime, dateTime);
  return parts.map(part => ({
    ...copyPart(part),
    dateTime: addLocalMinutes(part.dateTime, offsetMin),
  }));
}

const getAddedMotoStart = ({dateTime, plannedMin}) =>
  addLocalMinutes(dateTime, plannedMin + ADDED_MOTO_DELAY_MIN);

function getNextPartNumber(event, raceClass) {
  return Math.max(0, ...listClassParts(event, raceClass).map(part => part.partNumber ?? 0)) + 1;
}

export function canAddPart(event, raceClass) {
  return (
    !isEventCancelled(event) &&
    getNextPartNumber(event, raceClass) <= fieldBounds.Ride.partNumber.max
  );
}

/** Returns one more moto or day for `raceClass`, after the event's last part. */
export function createNextPart(event, raceClass) {
  const lastPart = event.parts.at(-1);
  const partKind = event.format === 'motos' ? 'moto' : 'stage';
  return {
    partKind,
    partNumber: getNextPartNumber(event, raceClass),
    raceClass,
    dateTime:
      partKind === 'moto'
        ? getAddedMotoStart(lastPart)
        : addLocalMinutes(lastPart.dateTime, MINUTES_PER_DAY),
    plannedMin: lastPart.plannedMin,
    intensity: INTENSITY_BY_PART_KIND[partKind],
  };
}

/** Returns the motos of a class that joins `parts`: one after each round of motos. */
export function createClassMotos(parts, raceClass) {
  const motos = parts.filter(part => part.partKind === 'moto');
  const lastMotoByNumber = new Map(motos.map(moto => [moto.partNumber, moto]));
  return [...lastMotoByNumber.values()].map(moto => ({
    ...copyPart(moto),
    name: null,
    raceClass,
    dateTime: getAddedMotoStart(moto),
  }));
}
