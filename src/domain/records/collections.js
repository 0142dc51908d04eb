/**
 * Every collection of personal records.
 *
 * - `dateField`: the field that holds a record's day, as a date or a local date-time.
 * - `derivedDayCount`: a change recalculates the stored scores and targets of the record's day and
 *   of this many following days.
 * - `affectsProfile`: a change recalculates the profile, and today's scores and targets.
 * - `isDerived`: the app calculates the records, so a lost value is never shown to the rider.
 * - `isDeferred`: no record is read from storage before the first screen appears.
 */
const COLLECTIONS = {
  activityLinks: {dateField: 'date', isDeferred: true},
  checkIns: {dateField: 'date', derivedDayCount: 14},
  drinks: {dateField: 'date', derivedDayCount: 7},
  eventResults: {},
  events: {},
  foodEntries: {dateField: 'date', derivedDayCount: 7},
  plans: {dateField: 'weekStart', isDerived: true},
  profiles: {affectsProfile: true},
  rides: {dateField: 'dateTime', derivedDayCount: 1},
  savedFoods: {dateField: 'date'},
  scores: {dateField: 'date', isDerived: true},
  sessions: {dateField: 'date'},
  targets: {dateField: 'date', isDerived: true},
  weightEntries: {dateField: 'date', affectsProfile: true},
  workoutSets: {dateField: 'date'},
  workouts: {dateField: 'date'},
};

// A collection of a newer release is kept, synced and exported, but no screen reads it.
const UNKNOWN_COLLECTION = {dateField: 'date', isDeferred: true};

export function getCollection(name) {
  return COLLECTIONS[name] ?? UNKNOWN_COLLECTION;
}

/** Returns the calendar day that a record belongs to, or null if the record is undated. */
export function getRecordDate(collection, fields) {
  return fields[getCollection(collection).dateField]?.slice(0, 10) ?? null;
}
