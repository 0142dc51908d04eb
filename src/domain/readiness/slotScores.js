// An evaluation is `{date, slot, inputs, values, score}`: the inputs with their sources, the plain
// values passed to calculateScore, and the Score fields, which are null when there is no data.
import {addDays, toLocalDate} from '../dates';
import {getProfile} from '../profile';
import {calculateScore} from './score';
import {createInputGatherer, listSlotCheckIns, MEAN_DAY_COUNT} from './scoreInputs';
import {getCurrentSlot, getSlotId} from './slots';

const CHECK_IN_INPUTS = ['sleepHours', 'sleepQuality', 'soreness', 'restingHr'];

/** Returns `evaluate(date, slot)` for dates from `startDate` to `endDate`. */
export function createScoreEvaluator({snapshot, startDate, endDate, today}) {
  const gatherInputs = createInputGatherer({snapshot, startDate, endDate, today});

  return function evaluateScore(date, slot) {
    const {inputs, references} = gatherInputs(date, slot);
    const entries = Object.entries(inputs);
    const values = {
      ...references,
      ...Object.fromEntries(entries.map(([name, input]) => [name, input.value])),
    };
    const hasCheckInData = CHECK_IN_INPUTS.some(name => values[name] !== null);
    const fields = hasCheckInData ? calculateScore(values) : null;
    const usesMean = entries.some(([, input]) => input.source === 'mean');
    const score = fields && {date, slot, ...fields, isPartial: fields.isPartial || usesMean};
    return {date, slot, inputs, values, score};
  };
}

export function evaluateSlot({snapshot, date, slot, today}) {
  return createScoreEvaluator({snapshot, startDate: date, endDate: date, today})(date, slot);
}

/** Returns the Score fields for the slot that contains `now`, or null when there is no data. */
export function getCurrentScore({snapshot, now}) {
  const today = toLocalDate(now);
  const slot = getCurrentSlot(getProfile(snapshot), now);
  return evaluateSlot({snapshot, date: today, slot, today}).score;
}

/**
 * Returns the recovery sub-score of the latest check-in in the last seven days, or null. An evening
 * score without its own check-in is skipped: its mean soreness would hide a sore morning.
 */
export function getLatestRecoveryScore({snapshot, today}) {
  for (let dayOffset = 0; dayOffset <= MEAN_DAY_COUNT; dayOffset += 1) {
    const date = addDays(today, -dayOffset);
    const slot = listSlotCheckIns(snapshot, date, 'evening').at(-1)?.slot ?? 'morning';
    const recovery = snapshot.getRecord('scores', getSlotId(date, slot))?.recovery;
    if (recovery != null) {
      return recovery;
    }
  }
  return null;
}
