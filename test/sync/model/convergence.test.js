import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import {installFakeTimers} from '../testPhone';
import {
  createSequenceArbitrary,
  PHONE_ACTIONS,
  RIDE,
  SERVER_ACTIONS,
  TEXT_FIELDS,
  UNIQUE_TEXT,
} from './actions';
import {runSimulation} from './simulation';

const {SYNC_SEQUENCE_COUNT = 100, SYNC_SEED = 1, SYNC_SERVER_URL} = process.env;
const RUN_PARAMETERS = {
  numRuns: Number(SYNC_SEQUENCE_COUNT),
  seed: Number(SYNC_SEED),
  // Shrinking a sequence takes thousands of runs, which is too slow over HTTP.
  endOnFailure: Boolean(SYNC_SERVER_URL),
};
const PHONE_COUNT = 3;

jest.setTimeout(Math.max(60_000, RUN_PARAMETERS.numRuns * 10_000));
beforeEach(installFakeTimers);

const toChange = ({operation, collection, id, fields}) => ({operation, collection, id, fields});
const listTexts = (fields = {}) => TEXT_FIELDS.map(name => fields[name]).filter(Boolean);

function expectForAllSequences({actions, finalActions = [], olderPhoneIndex}, expectOutcome) {
  const property = fc.asyncProperty(
    createSequenceArbitrary(actions, PHONE_COUNT),
    async sequence => {
      const options = {phoneCount: PHONE_COUNT, olderPhoneIndex};
      const outcome = await runSimulation([...sequence, ...finalActions], options);
      outcome.phones.forEach(phone => {
        expect(phone.getState().pendingCount).toBe(0);
        expect(phone.listRides()).toEqual(outcome.phones[0].listRides());
      });
      expectOutcome(outcome);
    },
  );
  return fc.assert(property, RUN_PARAMETERS);
}

/** The texts that the phone showed when `change` overwrote or deleted them. */
function listKnowinglyReplacedTexts({operation, fields, visibleFields}) {
  return TEXT_FIELDS.filter(name => operation === 'delete' || name in fields).map(
    name => visibleFields?.[name],
  );
}

/** A conflict exists only in its response, so it is gone if both that and the database are lost. */
function listUnrecoverableTexts({results}) {
  return results
    .filter(result => !isEqual(result, results.at(-1)))
    .flatMap(result => listTexts(result.conflict?.replacedFields));
}

/** Lists `{id, name, text}` for each typed text that is gone without the rider's knowledge. */
function listSilentlyLostValues({phones, savedChanges, arrivals}) {
  const accountedTexts = new Set([
    ...phones[0].listRides().flatMap(listTexts),
    ...phones
      .flatMap(phone => phone.getState().rejections)
      .flatMap(({fields}) => listTexts(fields)),
    ...savedChanges.flatMap(listKnowinglyReplacedTexts),
    ...arrivals.flatMap(listUnrecoverableTexts),
  ]);
  const typedValues = savedChanges
    .filter(change => !change.isAutomatic)
    .flatMap(({phoneIndex, id, fields}) =>
      TEXT_FIELDS.filter(name => name in fields).map(name => [
        `${phoneIndex}/${id}/${name}`,
        {id, name, text: fields[name]},
      ]),
    );
  // Of the values typed into one field on one phone, the Map keeps the last.
  return [...new Map(typedValues).values()].filter(({text}) => text && !accountedTexts.has(text));
}

test('each stored save reaches the server once and in order', async () => {
  const actions = {...PHONE_ACTIONS, corruptConfirmedValue: [1, fc.nat(9)]};
  await expectForAllSequences({actions}, ({phones, savedChanges, arrivals}) => {
    phones.forEach((_phone, phoneIndex) => {
      const isOwn = change => change.phoneIndex === phoneIndex && change.operation !== 'restore';
      expect(arrivals.filter(isOwn).map(toChange)).toEqual(
        savedChanges.filter(isOwn).map(toChange),
      );
    });
  });
});

test('the latest edit of a field wins, in whatever order the phones sync', async () => {
  const fields = {...RIDE, notes: UNIQUE_TEXT};
  const changes = [{operation: 'create', collection: 'rides', id: 'a', fields}];
  const actions = {saveChanges: [1, fc.constant(changes)], completeSync: [1]};
  await expectForAllSequences({actions}, ({phones, savedChanges}) => {
    expect(phones[0].listRides()[0]?.notes).toBe(savedChanges.at(-1)?.fields.notes);
  });
});

test('no typed value is lost silently to concurrent edits, deletions or restores', async () => {
  const actions = {...PHONE_ACTIONS, ...SERVER_ACTIONS};
  await expectForAllSequences({actions, finalActions: [{type: 'rotateEpoch'}]}, outcome => {
    expect(listSilentlyLostValues(outcome)).toEqual([]);
  });
});

test('with a first-release phone, only the typed values that it overwrites are lost', async () => {
  const olderPhoneIndex = 0;
  await expectForAllSequences({actions: PHONE_ACTIONS, olderPhoneIndex}, outcome => {
    const isOverwritten = ({id, name}) =>
      outcome.savedChanges
        .filter(change => change.phoneIndex === olderPhoneIndex && change.id === id)
        .some(change => change.operation === 'delete' || name in change.fields);
    expect(listSilentlyLostValues(outcome).filter(value => !isOverwritten(value))).toEqual([]);
  });
});
