// Few ids and months, so that phones often change the same record and move it between shards.
import fc from 'fast-check';

const DATES = ['2024-02-29', '2027-05-31', '2027-06-15', '2028-01-01'];
const PROFILE = {
  discipline: 'enduro',
  skill: 'intermediate',
  weightKg: 80,
  heightCm: 180,
  sex: 'male',
  goal: 'maintain',
  sweatRateLph: 1,
  trainDaysPerWeek: 3,
  morningTime: '07:00',
  eveningTime: '20:00',
};

const dateArbitrary = fc.constantFrom(...DATES);
const INVALID_VOLUME_ML = -1;
const drinkFields = {
  date: dateArbitrary,
  volumeMl: fc.option(fc.integer({min: 100, max: 999}), {nil: INVALID_VOLUME_ML, freq: 8}),
  loggedAt: fc.constantFrom(null, '2027-06-15T08:00:00+02:00'),
};

const toConstants = values =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, fc.constant(value)]));

function createChangeArbitrary(collection, id, fixedFields, randomFields) {
  const toChange = operation => fields => ({operation, collection, id, fields: {...fields}});
  return fc.oneof(
    fc.record({...toConstants(fixedFields), ...randomFields}).map(toChange('create')),
    fc.record(randomFields, {requiredKeys: []}).map(toChange('update')),
    fc.constant({}).map(toChange('delete')),
  );
}

const changeArbitrary = fc.oneof(
  ...['a', 'b', 'c'].map(id => createChangeArbitrary('drinks', id, {}, drinkFields)),
  createChangeArbitrary(
    'weightEntries',
    DATES[0],
    {date: DATES[0]},
    {kg: fc.integer({min: 60, max: 99})},
  ),
  createChangeArbitrary('profiles', 'me', PROFILE, {age: fc.integer({min: 20, max: 60})}),
);

/** Each method of a simulated phone, with its relative frequency and its argument. */
export const PHONE_ACTIONS = {
  saveChanges: [8, fc.array(changeArbitrary, {minLength: 1, maxLength: 3})],
  startSync: [3],
  deliverRequest: [3],
  deliverResponse: [8],
  dropConnection: [2],
  deliverAbandonedRequest: [1],
  restartApp: [2],
  setClock: [1, fc.constantFrom('1970-01-01', '2027-06-15', '2099-12-31')],
  scheduleWriteFault: [
    3,
    fc.record({
      kind: fc.constantFrom('diskFull', 'crashBeforeWrite', 'crashAfterWrite'),
      skipCount: fc.nat(2),
    }),
  ],
};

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
