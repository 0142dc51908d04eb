import {addDays} from '../dates';
import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {isIllOnDate} from './illness';
import {isCheckInAnswered, isInputRecorded} from './scoreInputs';
import {getSlotId, SLOTS} from './slots';
import {evaluateSlot} from './slotScores';
import {listWaterCheckIns} from './water';

export const SLEEP_STEP_HOURS = 0.25;

const DEFAULT_SLEEP_HOURS = 7.5;
/** A day has one value of each, stored in its morning record whichever check-in edits it. */
const DAY_FIELDS = ['sleepHours', 'suggestedSleepHours', 'sleepQuality', 'restingHr', 'isIll'];

const getInputValue = input => (isInputRecorded(input) ? input.value : null);
const getCheckIn = (snapshot, date, slot) => snapshot.getRecord('checkIns', getSlotId(date, slot));

/** Returns the initial `values` of the check-in form and the score `inputs` that they come from. */
export function createCheckInDraft({snapshot, date, slot, today}) {
  const {inputs, values} = evaluateSlot({snapshot, date, slot, today});
  const usualSleepHours = inputs.sleepHours.value ?? DEFAULT_SLEEP_HOURS;
  return {
    date,
    slot,
    inputs,
    isToday: date === today,
    isEdit: isCheckInAnswered(getCheckIn(snapshot, date, slot)),
    latestWeightKg: values.weightKg,
    values: {
      sleepHours:
        getInputValue(inputs.sleepHours) ??
        Math.round(usualSleepHours / SLEEP_STEP_HOURS) * SLEEP_STEP_HOURS,
      sleepQuality: getInputValue(inputs.sleepQuality),
      soreness: getInputValue(inputs.soreness),
      waterMl: getInputValue(inputs.waterMl),
      restingHr: getInputValue(inputs.restingHr),
      weightKg: snapshot.getRecord('weightEntries', date)?.kg ?? null,
      isIll: isIllOnDate(snapshot, date),
    },
  };
}

function buildWeightChanges(snapshot, date, kg) {
  if (kg === undefined) {
    return [];
  }
  return kg === null
    ? [buildDeleteChange('weightEntries', date)]
    : [buildCreateChange('weightEntries', date, {date, kg})];
}

/** Clears the values in other records that `fields` supersede. */
function buildSupersededChanges(snapshot, {date, slot}, fields) {
  const buildClearChanges = (checkIn, names) => {
    const entries = names.filter(name => name in fields).map(name => [name, null]);
    return checkIn ? buildUpdateChanges('checkIns', checkIn, Object.fromEntries(entries)) : [];
  };
  const waterDate = slot === 'evening' ? date : addDays(date, -1);
  const otherWaterCheckIn = listWaterCheckIns(snapshot, waterDate).find(
    checkIn => checkIn.slot !== slot,
  );
  return [
    ...buildClearChanges(otherWaterCheckIn, ['waterMl']),
    // Format 1 stores the night in the evening record when the morning check-in was skipped.
    ...buildClearChanges(getCheckIn(snapshot, date, 'evening'), DAY_FIELDS),
  ];
}

/**
 * Returns the changes that save `editedValues` at the Date `now`. An unedited value from Health or
 * from drinks is not copied, so it keeps following its source. An unedited sleep suggestion is
 * stored in a field of its own, which Health overrides.
 */
export function buildCheckInChanges({snapshot, draft, editedValues, now}) {
  const {date} = draft;
  const {weightKg, ...fields} = editedValues;
  if (!('sleepHours' in fields) && !isInputRecorded(draft.inputs.sleepHours)) {
    fields.suggestedSleepHours = draft.values.sleepHours;
  }
  if ('waterMl' in fields) {
    fields.waterTypedAt = now.toISOString();
  }
  const getOwnerSlot = name => (DAY_FIELDS.includes(name) ? 'morning' : draft.slot);
  const buildSlotChanges = slot => {
    const entries = Object.entries(fields).filter(([name]) => getOwnerSlot(name) === slot);
    const slotFields = {date, slot, source: 'manual', ...Object.fromEntries(entries)};
    return entries.length > 0
      ? [buildCreateChange('checkIns', getSlotId(date, slot), slotFields)]
      : [];
  };
  return [
    ...buildSupersededChanges(snapshot, draft, fields),
    ...SLOTS.flatMap(buildSlotChanges),
    ...buildWeightChanges(snapshot, date, weightKg),
  ];
}
