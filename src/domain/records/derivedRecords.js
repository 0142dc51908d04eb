// Scores and targets are a function of the synced records, so two phones with the same records
// derive the same values and neither has anything left to write.
import {addDays, listDates, toLocalDate} from '../dates';
import {getTargetFields} from '../food/dayTargets';
import {getProfile} from '../profile';
import {BASELINE_DAY_COUNT, listSlotCheckIns, MEAN_DAY_COUNT} from '../readiness/scoreInputs';
import {getCurrentSlot, getSlotId, SLOTS} from '../readiness/slots';
import {createScoreEvaluator} from '../readiness/slotScores';
import {createProfileChanges} from './profileChanges';
import {getRecordDate} from './recordFields';

const REFRESH_DAY_COUNT = 14;

/** For each input collection, the number of following days whose scores can depend on a record. */
const DEPENDENT_DAY_COUNTS = {
  checkIns: BASELINE_DAY_COUNT,
  drinks: MEAN_DAY_COUNT,
  foodEntries: MEAN_DAY_COUNT,
  rides: 1,
};

function createUpsertChanges(snapshot, collection, id, fields) {
  const stored = snapshot.getRecord(collection, id);
  if (stored && Object.keys(fields).every(name => fields[name] === (stored[name] ?? null))) {
    return [];
  }
  // All fields are sent, so the server never merges the results of two phones into one record.
  return [{operation: stored ? 'update' : 'create', collection, id, fields}];
}

/** A target is stored once a record depends on it, so opening the app alone writes nothing. */
function isTargetRequired(snapshot, date) {
  return (
    ['targets', 'checkIns', 'foodEntries', 'weightEntries'].some(
      collection => snapshot.listOnDate(collection, date).length > 0,
    ) || listSlotCheckIns(snapshot, addDays(date, 1), 'morning').length > 0
  );
}

/**
 * Returns the changes that make the stored targets and scores from `startDate` to `endDate` match
 * the inputs in `snapshot`. A score is stored when its slot has started and its day has a check-in.
 */
export function createRangeChanges({snapshot, startDate, endDate, today, currentSlot}) {
  // The morning score of `startDate` uses the target of the day before.
  const dates = listDates(addDays(startDate, -1), endDate);
  const targetChanges = dates
    .filter(date => isTargetRequired(snapshot, date))
    .flatMap(date =>
      createUpsertChanges(snapshot, 'targets', date, getTargetFields({snapshot, date, today})),
    );
  const evaluate = createScoreEvaluator({
    snapshot: snapshot.applyChanges(targetChanges),
    startDate,
    endDate,
    today,
  });

  function createScoreChanges(date, slot) {
    const id = getSlotId(date, slot);
    const isStored = snapshot.getRecord('scores', id) !== undefined;
    const checkIns = listSlotCheckIns(snapshot, date, slot);
    const hasSlotStarted =
      date < today || currentSlot === 'evening' || isStored || checkIns.at(-1)?.slot === slot;
    const score = hasSlotStarted && checkIns.length > 0 ? evaluate(date, slot).score : null;
    if (score) {
      return createUpsertChanges(snapshot, 'scores', id, score);
    }
    return isStored ? [{operation: 'delete', collection: 'scores', id}] : [];
  }

  const scoreChanges = dates
    .slice(1)
    .flatMap(date => SLOTS.flatMap(slot => createScoreChanges(date, slot)));
  return [...targetChanges, ...scoreChanges];
}

/** Lists the date ranges that `change` affects, before and after it is applied. */
function listAffectedRanges({collection, id}, snapshots, today) {
  if (collection === 'profiles' || collection === 'weightEntries') {
    return [{startDate: today, endDate: today}];
  }
  if (!(collection in DEPENDENT_DAY_COUNTS)) {
    return [];
  }
  return snapshots
    .map(snapshot => snapshot.getRecord(collection, id))
    .filter(record => record && getRecordDate(record) <= today)
    .map(record => {
      const startDate = getRecordDate(record);
      const lastDate = addDays(startDate, DEPENDENT_DAY_COUNTS[collection]);
      return {startDate, endDate: lastDate < today ? lastDate : today};
    });
}

function mergeRanges(ranges) {
  const mergedRanges = [];
  [...ranges]
    .sort((first, second) => (first.startDate < second.startDate ? -1 : 1))
    .forEach(range => {
      const lastRange = mergedRanges.at(-1);
      if (!lastRange || range.startDate > lastRange.endDate) {
        mergedRanges.push({...range});
      } else if (range.endDate > lastRange.endDate) {
        lastRange.endDate = range.endDate;
      }
    });
  return mergedRanges;
}

function createChangesForRanges({previousSnapshot, snapshot, ranges, now}) {
  const profile = getProfile(snapshot);
  if (!profile || ranges.length === 0) {
    return [];
  }
  const today = toLocalDate(now);
  const currentSlot = getCurrentSlot(profile, now);
  const derivedChanges = createProfileChanges({previousSnapshot, snapshot, today});
  let currentSnapshot = snapshot.applyChanges(derivedChanges);
  mergeRanges(ranges).forEach(range => {
    const changes = createRangeChanges({snapshot: currentSnapshot, ...range, today, currentSlot});
    currentSnapshot = currentSnapshot.applyChanges(changes);
    derivedChanges.push(...changes);
  });
  return derivedChanges;
}

/**
 * Returns the score, target, profile and weight entry changes that `changes` cause. `snapshot` is
 * the state before `changes`.
 */
export function createDerivedChanges({snapshot: previousSnapshot, changes, now}) {
  const snapshot = previousSnapshot.applyChanges(changes);
  const today = toLocalDate(now);
  const ranges = changes.flatMap(change =>
    listAffectedRanges(change, [previousSnapshot, snapshot], today),
  );
  return createChangesForRanges({previousSnapshot, snapshot, ranges, now});
}

/**
 * Returns the changes that update the last 14 days after an event other than a local save: records
 * pulled from another phone, a new slot or a new day.
 */
export function createRefreshChanges({snapshot, now}) {
  const today = toLocalDate(now);
  const ranges = [{startDate: addDays(today, -REFRESH_DAY_COUNT), endDate: today}];
  return createChangesForRanges({previousSnapshot: snapshot, snapshot, ranges, now});
}
