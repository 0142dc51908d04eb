import {createRecordStore} from '../../src/data/records/createRecordStore';
import {saveWithDerivedRecords} from '../../src/data/records/saveRecords';
import {createDrink, createDrinks, updateDrink} from './drinkChanges';
import {createFakeStorage} from './fakeStorage';
import {createFakeSyncServer} from './fakeSyncServer';
import {failOffline, failWrite, installFakeTimers, startPhone, TODAY} from './testPhone';

beforeEach(installFakeTimers);

const listStoredSizes = phone =>
  [...phone.storedValues.values()].map(text => Buffer.byteLength(text));
const sumStoredBytes = phone => listStoredSizes(phone).reduce((sum, size) => sum + size, 0);

async function startPhoneWithChanges(...changes) {
  const phone = await startPhone(createFakeSyncServer().handleRequest);
  await phone.saveAndSync(...changes);
  return phone;
}

describe('saving', () => {
  test('an unsent save survives a restart', async () => {
    const phone = await startPhone();
    await phone.saveAndSync(createDrink('a'));
    await phone.restartApp();
    expect(phone.listDrinks()).toEqual([{id: 'a', date: '2027-06-15', volumeMl: 250}]);
  });

  test('unsent saves keep their order across a restart', async () => {
    const phone = await startPhone();
    for (let volumeMl = 1; volumeMl <= 12; volumeMl += 1) {
      await phone.saveAndSync(createDrink('a', {volumeMl}));
    }
    await phone.restartApp();
    expect(phone.getDrink('a').volumeMl).toBe(12);
  });

  test('each of two concurrent saves sees the result of the one before', async () => {
    const phone = await startPhoneWithChanges(createDrink('a', {volumeMl: 100}));
    const addVolume = snapshot => [
      updateDrink('a', {volumeMl: snapshot.getRecord('drinks', 'a').volumeMl + 100}),
    ];
    await Promise.all([phone.records.save(addVolume), phone.records.save(addVolume)]);
    expect(phone.getDrink('a').volumeMl).toBe(300);
  });

  test('a save after a long history and a long outbox rewrites nothing', async () => {
    const phone = await startPhoneWithChanges(...createDrinks(1000));
    phone.sendRequest = failOffline;
    await phone.saveAndSync(...createDrinks(1000));
    phone.storedValues.clear();
    await phone.saveAndSync(createDrink('a'));
    expect(sumStoredBytes(phone)).toBeLessThan(250);
  });

  test('an outbox of more keys than one read allows is loaded', async () => {
    const phone = await startPhone();
    await Promise.all(createDrinks(1100).map(change => phone.records.save(() => [change])));
    await phone.restartApp();
    expect(phone.getState().pendingCount).toBe(1100);
  });

  test('a month of 3 MB is stored in values under 750 kB', async () => {
    const phone = await startPhoneWithChanges(...createDrinks(500, {name: '水'.repeat(2000)}));
    await phone.restartApp();
    expect(phone.getState().pendingCount).toBe(0);
    expect(phone.listDrinks()).toHaveLength(500);
    expect(Math.max(...listStoredSizes(phone))).toBeLessThan(750_000);
  });

  test('a change too large to send is refused', async () => {
    const phone = await startPhone();
    const saving = phone.saveAndSync(createDrink('a', {name: 'x'.repeat(300_000)}));
    await expect(saving).rejects.toMatchObject({code: 'payload_too_large'});
  });

  test('a save on full storage fails and changes nothing', async () => {
    const phone = await startPhone();
    phone.interceptWrite = failWrite;
    const saving = phone.saveAndSync(createDrink('a'), createDrink('b'));
    await expect(saving).rejects.toMatchObject({code: 'storage_failed'});
    expect(phone.listDrinks()).toEqual([]);
  });

  test('a failed save does not affect the next one', async () => {
    const phone = await startPhone();
    phone.interceptWrite = jest.fn(phone.interceptWrite).mockImplementationOnce(failWrite);
    await phone.saveAndSync(createDrink('a')).catch(() => {});
    await phone.saveAndSync(createDrink('b'));
    expect(phone.listDrinkIds()).toEqual(['b']);
  });
});

describe('loading', () => {
  const history = [
    createDrink('old', {date: '2025-01-10'}),
    createDrink('recent', {date: '2027-05-02'}),
    createDrink('future', {date: '2028-01-01'}),
  ];

  test('recent and future months load first', async () => {
    const phone = await startPhoneWithChanges(...history);
    await phone.restartApp();
    expect(phone.listDrinkIds()).toEqual(['recent', 'future']);
    expect(phone.getState().isFullyLoaded).toBe(false);
  });

  test('older months follow', async () => {
    const phone = await startPhoneWithChanges(...history);
    await phone.restartApp();
    await phone.records.waitUntilFullyLoaded();
    expect(phone.listDrinkIds()).toEqual(['old', 'recent', 'future']);
    expect(phone.getState().isFullyLoaded).toBe(true);
  });

  test('a save right after start does not wait for the old months', async () => {
    const oldDrinks = ['01', '02', '03'].map(month =>
      createDrink(month, {date: `2025-${month}-10`}),
    );
    const phone = await startPhoneWithChanges(...oldDrinks);
    await phone.restartApp();
    await saveWithDerivedRecords(phone.records, () => [createDrink('new')], new Date(TODAY));
    expect(phone.getState()).toMatchObject({pendingCount: 1, isFullyLoaded: false});
  });

  test('a record that another release stored in another month keeps an edit', async () => {
    const phone = await startPhoneWithChanges(createDrink('a'));
    phone.storedValues.set('shard:2025-01:0', phone.storedValues.get('shard:2027-06:0'));
    phone.storedValues.delete('shard:2027-06:0');
    await phone.restartApp();
    await phone.saveAndSync(updateDrink('a', {volumeMl: 500}));
    await phone.restartApp();
    await phone.records.waitUntilFullyLoaded();
    expect(phone.getDrink('a').volumeMl).toBe(500);
    expect(phone.storedValues.has('shard:2025-01:0')).toBe(false);
  });

  test('of two stored copies of a record, the higher version counts', async () => {
    const phone = await startPhoneWithChanges(createDrink('a'));
    const staleShard = phone.storedValues.get('shard:2027-06:0');
    await phone.saveAndSync(updateDrink('a', {volumeMl: 500}));
    phone.storedValues.set('shard:2025-01:0', staleShard);
    await phone.restartApp();
    await phone.records.waitUntilFullyLoaded();
    expect(phone.getDrink('a').volumeMl).toBe(500);
  });

  test('a save right after start sees a record in an old month', async () => {
    const phone = await startPhoneWithChanges(...history);
    await phone.restartApp();
    await phone.records.save(snapshot => [
      createDrink('old', {volumeMl: (snapshot.getRecord('drinks', 'old')?.volumeMl ?? 0) + 50}),
    ]);
    expect(phone.getDrink('old').volumeMl).toBe(300);
  });

  test('an unsent edit applies to a record in an old month', async () => {
    const phone = await startPhoneWithChanges(...history);
    phone.sendRequest = failOffline;
    await phone.saveAndSync(updateDrink('old', {volumeMl: 500}));
    await phone.restartApp();
    await phone.records.waitUntilFullyLoaded();
    expect(phone.getDrink('old')).toEqual({id: 'old', date: '2025-01-10', volumeMl: 500});
  });

  test('a record whose date changes leaves its previous month', async () => {
    const phone = await startPhoneWithChanges(createDrink('a', {date: '2025-01-10'}));
    await phone.saveAndSync(updateDrink('a', {date: TODAY}));
    await phone.restartApp();
    await phone.records.waitUntilFullyLoaded();
    expect(phone.listDrinks()).toEqual([{id: 'a', date: '2027-06-15', volumeMl: 250}]);
  });

  test('loading older months resumes after a failed read', async () => {
    const {storedValues} = await startPhoneWithChanges(...history);
    const storage = createFakeStorage({values: storedValues});
    const {getMany} = storage;
    storage.getMany = keys =>
      keys.includes('shard:2025-01:0') ? Promise.reject(new Error('I/O error')) : getMany(keys);
    const records = createRecordStore({storage});
    await records.load(TODAY);
    await expect(records.waitUntilFullyLoaded()).rejects.toMatchObject({code: 'storage_failed'});
    storage.getMany = getMany;
    await records.waitUntilFullyLoaded();
    expect(records.state.getState().snapshot.listAll('drinks')).toHaveLength(3);
  });

  test('data in a newer format is refused', async () => {
    const phone = await startPhone();
    phone.storedValues.set('outbox:0', '{"formatVersion":2,"data":[]}');
    await expect(phone.restartApp()).rejects.toMatchObject({code: 'storage_failed'});
  });

  test('a corrupt unsent save is reported as a rejection', async () => {
    const phone = await startPhone();
    await phone.saveAndSync(createDrink('a'));
    await phone.saveAndSync(createDrink('b'));
    phone.storedValues.set('outbox:0', '{"form');
    await phone.restartApp();
    expect(phone.getState().rejections).toMatchObject([{error: {code: 'storage_failed'}}]);
    expect(phone.listDrinkIds()).toEqual(['b']);
  });
});

describe('closing', () => {
  test('a save queued before close is stored', async () => {
    const phone = await startPhone();
    phone.records.save(() => [createDrink('a')]);
    await phone.records.close();
    await phone.restartApp();
    expect(phone.listDrinkIds()).toEqual(['a']);
  });

  test('a save after close is refused', async () => {
    const phone = await startPhone();
    await phone.records.close();
    const saving = phone.saveAndSync(createDrink('a'));
    await expect(saving).rejects.toMatchObject({code: 'storage_failed'});
  });

  test('erase also removes a save that was still queued', async () => {
    const phone = await startPhoneWithChanges(createDrink('a'));
    await Promise.all([phone.records.save(() => [createDrink('b')]), phone.records.erase()]);
    expect(phone.storedValues.size).toBe(0);
  });
});
