import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';
import {isCheckInAnswered, isInputRecorded} from './scoreInputs';
import {getSlotId} from './slots';
import {evaluateSlot} from './slotScores';
import {sumDrinksMl} from './water';

export const SLEEP_STEP_HOURS = 0.25;

const DEFAULT_SLEEP_HOURS = 7.5;

const getRecordedValue = input => (isInputRecorded(input) ? input.value : null);

/** Returns the initial `values` of the check-in form and the score `inputs` that they come from. */
export function createCheckInDraft({snapshot, date, slot, today}) {
  const {inputs} = evaluateSlot({snapshot, date, slot, today});
  const usualSleepHours = inputs.sleepHours.value ?? DEFAULT_SLEEP_HOURS;
  const isAnswered = name =>
    isCheckInAnswered(snapshot.getRecord('checkIns', getSlotId(date, name)));
  return {
    date,
    slot,
    inputs,
    isToday: date === today,
    isEdit: isAnswered(slot),
    hasNightFields: slot === 'morning' || !isAnswered('morning'),
    values: {
      sleepHours:
        getRecordedValue(inputs.sleepHours) ??
        Math.round(usualSleepHours / SLEEP_STEP_HOURS) * SLEEP_STEP_HOURS,
      sleepQuality: getRecordedValue(inputs.sleepQuality),
      soreness: getRecordedValue(inputs.soreness),
      waterMl: getRecordedValue(inputs.waterMl),
      restingHr: getRecordedValue(inputs.restingHr),
    },
  };
}

/**
 * Returns the changes that save `editedValues`. An unedited value from Health or from drinks is not
 * copied, so it keeps following its source. An unedited sleep suggestion is saved as confirmed.
 */
export function buildCheckInChanges({draft, editedValues}, snapshot) {
  const {date, slot} = draft;
  const fields = {source: 'manual', ...editedValues};
  if (draft.hasNightFields && !isInputRecorded(draft.inputs.sleepHours)) {
    fields.sleepHours ??= draft.values.sleepHours;
  }
  if (slot === 'evening' && 'waterMl' in editedValues) {
    fields.loggedWaterMl = sumDrinksMl(snapshot, date);
  }
  const id = getSlotId(date, slot);
  const checkIn = snapshot.getRecord('checkIns', id);
  return checkIn
    ? buildUpdateChanges('checkIns', checkIn, fields)
    : [buildCreateChange('checkIns', id, {date, slot, ...fields})];
}
