// Scores and targets are a function of the synced records, so two phones with the same records
// derive the same values and neither has anything left to write.
import {addDays, getEarlierDate, listDates, toLocalDate} from '../dates';
import {getTargetFields} from '../food/dayTargets';
import {buildEntryTotalChanges} from '../food/foodChanges';
import {getProfile} from '../profile';
import {listSlotCheckIns} from '../readiness/scoreInputs';
import {getCurrentSlot, getSlotId, SLOTS} from '../readiness/slots';
import {createScoreEvaluator} from '../readiness/slotScores';
import {getCollection, getRecordDate} from '../records/collections';
import {FORMULA_VERSION, hasNewerFormula} from '../records/formulaVersion';
import {buildDeleteChange, chainChanges, markAutomatic} from '../records/recordChanges';
import {getChangedFields} from '../records/recordFields';
import {buildProfileChanges} from './profileChanges';

const REFRESH_DAY_COUNT = 14;

/** Returns the change that makes the stored record equal `fields`, or deletes it for null. */
function buildStoredRecordChanges(snapshot, collection, id, fields) {
  const record = snapshot.getRecord(collection, id);
  if (hasNewerFormula(record)) {
    return [];
  }
  if (!fields) {
    return record ? [buildDeleteChange(collection, id)] : [];
  }
  if (Object.keys(getChangedFields(record, fields)).length === 0) {
    return [];
  }
  const operation = record ? 'update' : 'create';
  return [{operation, collection, id, fields: {...fields, formulaVersion: FORMULA_VERSION}}];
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
export function buildRangeChanges({snapshot, startDate, endDate, today, currentSlot}) {
  // The morning score of `startDate` uses the target of the day before.
  const dates = listDates(addDays(startDate, -1), endDate);
  const targetChanges = dates
    .filter(date => isTargetRequired(snapshot, date))
    .flatMap(date =>
      buildStoredRecordChanges(snapshot, 'targets', date, getTargetFields({snapshot, date, today})),
    );
  // An evaluator reads two weeks of records, which a range without a check-in does not need.
  let evaluate;
  function getScore(date, slot) {
    evaluate ??= createScoreEvaluator({
      snapshot: snapshot.applyChanges(targetChanges),
      startDate,
      endDate,
      today,
    });
    return evaluate(date, slot).score;
  }

  function buildScoreChanges(date, slot) {
    const id = getSlotId(date, slot);
    const isStored = snapshot.getRecord('scores', id) !== undefined;
    const checkIns = listSlotCheckIns(snapshot, date, slot);
    const hasSlotStarted =
      date < today || currentSlot === 'evening' || isStored || checkIns.at(-1)?.slot === slot;
    const score = hasSlotStarted && checkIns.length > 0 ? getScore(date, slot) : null;
    return buildStoredRecordChanges(snapshot, 'scores', id, score);
  }

  const scoreChanges = dates
    .slice(1)
    .flatMap(date => SLOTS.flatMap(slot => buildScoreChanges(date, slot)));
  const totalChanges = snapshot
    .listBetween('foodEntries', startDate, endDate)
    .flatMap(buildEntryTotalChanges);
  return [...targetChanges, ...scoreChanges, ...totalChanges].map(markAutomatic);
}

/** Lists the date ranges affected by `records`: one record before and after a change, if it exists. */
function listAffectedRanges(collection, records, today) {
  const {affectsProfile, affectsPreviousDay, derivedDayCount} = getCollection(collection);
  if (affectsProfile) {
    return [{startDate: today, endDate: today}];
  }
  if (derivedDayCount === undefined) {
    return [];
  }
  // A future record affects today, because a race can raise the target of an earlier day.
  return records
    .filter(record => record && getRecordDate(collection, record))
    .map(record => {
      const date = getRecordDate(collection, record);
      const startDate = affectsPreviousDay ? addDays(date, -1) : date;
      return {
        startDate: getEarlierDate(startDate, today),
        endDate: getEarlierDate(addDays(date, derivedDayCount), today),
      };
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

function buildChangesForRanges({previousSnapshot, snapshot, ranges, now}) {
  const profile = getProfile(snapshot);
  if (!profile || ranges.length === 0) {
    return [];
  }
  const today = toLocalDate(now);
  const currentSlot = getCurrentSlot(profile, now);
  return chainChanges(snapshot, [
    () => buildProfileChanges({previousSnapshot, snapshot, today}),
    ...mergeRanges(ranges).map(
      range => current => buildRangeChanges({snapshot: current, ...range, today, currentSlot}),
    ),
  ]);
}

/**
 * Returns the score, target, profile and weight entry changes that `changes` cause. `snapshot` is
 * the state before `changes`.
 */
export function buildDerivedChanges({snapshot: previousSnapshot, changes, now}) {
  const snapshot = previousSnapshot.applyChanges(changes);
  const today = toLocalDate(now);
  const ranges = changes.flatMap(({collection, id}) => {
    const records = [previousSnapshot, snapshot].map(version => version.getRecord(collection, id));
    return listAffectedRanges(collection, records, today);
  });
  return buildChangesForRanges({previousSnapshot, snapshot, ranges, now});
}

/**
 * Returns the changes that update the last 14 days after an event other than a local save: records
 * pulled from another phone, a new slot or a new day. It also updates the days of any age that
 * `mergedChanges` affect, which this phone derived without the pulled records.
 */
export function buildRefreshChanges({snapshot, mergedChanges = [], now}) {
  const today = toLocalDate(now);
  const ranges = [
    {startDate: addDays(today, -REFRESH_DAY_COUNT), endDate: today},
    ...mergedChanges.flatMap(({collection, id, baseFields}) =>
      listAffectedRanges(collection, [baseFields, snapshot.getRecord(collection, id)], today),
    ),
  ];
  return buildChangesForRanges({previousSnapshot: snapshot, snapshot, ranges, now});
}

/**
 * Whether buildStartDateChanges and buildRefreshChanges together derive all that `change` causes.
 * `snapshot` is the state before it.
 */
export function isCoveredByRefresh({snapshot, change, today}) {
  const {operation, collection, id, fields = {}} = change;
  const previousFields = operation === 'create' ? {} : (snapshot.getRecord(collection, id) ?? {});
  const isRecent = date => date === null || date > addDays(today, -REFRESH_DAY_COUNT);
  // A refresh would replace an edited weight by the latest weight entry.
  const isWeightEdit = collection === 'profiles' && 'weightKg' in fields;
  return (
    !isWeightEdit &&
    [previousFields, fields].every(values => isRecent(getRecordDate(collection, values)))
  );
}
