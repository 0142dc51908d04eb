/**
 * Every collection of personal records.
 *
 * - `dateField`: the field that holds a record's day, as a date or a local date-time.
 * - `parentField`: the field that holds the id of the record that this one is part of.
 * - `derivedDayCount`: a change recalculates the stored scores and targets of the record's day and
 *   of this many following days. With `affectsPreviousDay`, those of the day before as well.
 * - `affectsProfile`: a change recalculates the profile, and today's scores and targets.
 * - `isDerived`: the app calculates the records, so a lost value is never shown to the rider.
 * - `internalFields`: the same, for single fields that the app writes beside the rider's.
 * - `importedFields`: a provider's values, which must not outlive their record.
 * - `isDeferred`: no record is read from storage before the first screen appears.
 * - `isOnDemand`: the records are in no snapshot, and stay on disk until `readRecords` asks.
 */
const COLLECTIONS = {
  activityLinks: {dateField: 'date', isDeferred: true},
  checkIns: {
    dateField: 'date',
    derivedDayCount: 14,
    affectsPreviousDay: true,
    internalFields: ['source', 'loggedWaterMl', 'suggestedSleepHours', 'waterTypedAt'],
  },
  drinks: {dateField: 'date', derivedDayCount: 7, internalFields: ['loggedAt']},
  eventResults: {isDeferred: true},
  events: {},
  foodEntries: {
    dateField: 'date',
    derivedDayCount: 7,
    internalFields: [
      'loggedAt',
      'portionLabel',
      'source',
      'amountUnit',
      'gramsPerMl',
      'waterMlPer100g',
    ],
  },
  fuelProducts: {},
  injuries: {},
  plans: {dateField: 'weekStart', isDerived: true},
  profiles: {
    affectsProfile: true,
    internalFields: [
      'weightKg',
      'typedWeightKg',
      'bodyStartDate',
      'goalStartDate',
      'energyStartDate',
    ],
  },
  recipes: {internalFields: ['editDate']},
  recordings: {dateField: 'date', isDerived: true},
  rides: {
    dateField: 'dateTime',
    derivedDayCount: 1,
    importedFields: ['stravaActivity'],
    internalFields: [
      'pack',
      'stravaActivity',
      'fileActivity',
      'healthActivity',
      'recordingIds',
      'rejectedRecordingIds',
      'isCompletedByRecording',
    ],
  },
  savedFoods: {
    dateField: 'date',
    internalFields: ['date', 'lastGrams', 'amountUnit', 'portions', 'dataset', 'source'],
  },
  scores: {dateField: 'date', isDerived: true},
  sessions: {
    dateField: 'date',
    internalFields: ['isEdited', 'movedAt', 'moveOriginId', 'restReason', 'restRecommendation'],
  },
  targets: {dateField: 'date', isDerived: true},
  tracks: {isDerived: true, isOnDemand: true},
  weightEntries: {dateField: 'date', affectsProfile: true},
  workoutSets: {dateField: 'date', parentField: 'workoutId'},
  workouts: {dateField: 'date', internalFields: ['startedAt']},
};

// A collection of a newer release is kept, synced and exported, but no screen reads it.
const UNKNOWN_COLLECTION = {dateField: 'date', isDeferred: true};

export function getCollection(name) {
  return COLLECTIONS[name] ?? UNKNOWN_COLLECTION;
}

/** Takes a record, a change or a mutation. */
export function isOnDemand({collection}) {
  return Boolean(getCollection(collection).isOnDemand);
}

/** Returns the calendar day that a record belongs to, or null if the record is undated. */
export function getRecordDate(collection, fields) {
  return fields[getCollection(collection).dateField]?.slice(0, 10) ?? null;
}
