// Few ids and months, so that phones often change the same record and move it between shards.
import fc from 'fast-check';

/** The placeholder for a unique text, so that each typed value can be traced. */
export const UNIQUE_TEXT = 'unique';
export const TEXT_FIELDS = ['name', 'notes'];
export const RIDE = {
  dateTime: '2027-06-15T09:00:00Z',
  type: 'race',
  plannedMin: 120,
  intensity: 3,
  status: 'planned',
};

const DATES = ['2024-02-29', '2027-05-31', '2027-06-15', '2028-01-01'];

const textArbitrary = fc.option(fc.constant(UNIQUE_TEXT));
const fieldsArbitrary = fc.record(
  {
    dateTime: fc.constantFrom(...DATES.map(date => `${date}T09:00:00Z`)),
    name: textArbitrary,
    notes: textArbitrary,
    position: fc.constantFrom(null, 5, 25),
    fieldSize: fc.constantFrom(null, 20, 30),
  },
  {requiredKeys: []},
);

const changeArbitrary = fc
  .record({
    operation: fc.constantFrom('create', 'create', 'update', 'update', 'update', 'delete'),
    id: fc.constantFrom('a', 'b'),
    fields: fieldsArbitrary,
    isAutomatic: fc.constantFrom(false, false, false, true),
  })
  .map(({fields, ...change}) => ({
    ...change,
    collection: 'rides',
    fields: {create: {...RIDE, ...fields}, update: {...fields}, delete: {}}[change.operation],
  }));

/** Each method of a simulated phone, with its relative frequency and its argument. */
export const PHONE_ACTIONS = {
  saveChanges: [10, fc.array(changeArbitrary, {minLength: 1, maxLength: 3})],
  startSync: [3],
  completeSync: [4],
  deliverRequest: [3],
  deliverResponse: [8],
  dropConnection: [2],
  deliverAbandonedRequest: [1],
  restartApp: [2],
  setClockError: [1, fc.constantFrom(-20_000, -1, 0, 1, 26_000)],
  scheduleWriteFault: [
    3,
    fc.record({
      kind: fc.constantFrom('diskFull', 'crashBeforeWrite', 'crashAfterWrite'),
      skipCount: fc.nat(2),
    }),
  ],
};

export const SERVER_ACTIONS = {createBackup: [2], restoreBackup: [2], rotateEpoch: [1]};

/** Generates sequences of `{type, phoneIndex, argument}` from a table like PHONE_ACTIONS. */
export function createSequenceArbitrary(actions, phoneCount) {
  const weightedArbitraries = Object.entries(actions).map(
    ([type, [weight, argument = fc.constant(null)]]) => ({
      weight,
      arbitrary: fc.record({type: fc.constant(type), phoneIndex: fc.nat(phoneCount - 1), argument}),
    }),
  );
  return fc.array(fc.oneof(...weightedArbitraries), {maxLength: 80, size: 'max'});
}
