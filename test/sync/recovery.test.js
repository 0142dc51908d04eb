import {createDrink, deleteDrink, updateDrink} from './drinkChanges';
import {createFakeSyncServer} from './fakeSyncServer';
import {failOffline, installFakeTimers, startPhone, startSyncedPhone} from './testPhone';

let server;
let phone;

beforeEach(async () => {
  installFakeTimers();
  server = createFakeSyncServer({pageSize: 2});
  phone = await startPhone(jest.fn(server.handleRequest));
  await phone.saveAndSync(
    {operation: 'create', collection: 'profiles', id: 'me', fields: {weightKg: 80}},
    createDrink('a', {date: '2027-05-20'}),
    createDrink('b', {loggedAt: '2027-06-15T08:00:00Z'}),
  );
});

const startNewPhone = () => startSyncedPhone(server.handleRequest);

describe('after the server is restored from a backup', () => {
  async function loseChanges(...changes) {
    const backup = server.createBackup();
    await phone.saveAndSync(...changes);
    jest.advanceTimersByTime(60_000);
    server.restoreBackup(backup);
  }

  test('a lost record is uploaded again', async () => {
    await loseChanges(createDrink('c'));
    await phone.requestSync();
    expect((await startNewPhone()).listDrinkIds()).toEqual(['a', 'b', 'c']);
  });

  test('a lost edit is uploaded again', async () => {
    await loseChanges(updateDrink('b', {volumeMl: 500, loggedAt: null}));
    await phone.requestSync();
    const drink = (await startNewPhone()).getDrink('b');
    expect(drink).toEqual({id: 'b', date: '2027-06-15', volumeMl: 500});
  });

  test('a lost deletion is uploaded again', async () => {
    await loseChanges(deleteDrink('a'));
    await phone.restartApp();
    await phone.requestSync();
    expect((await startNewPhone()).listDrinkIds()).toEqual(['b']);
  });

  test('an unsent edit applies on top of a lost record', async () => {
    await loseChanges(createDrink('c'));
    await phone.saveAndSync(updateDrink('c', {volumeMl: 500}));
    expect((await startNewPhone()).getDrink('c').volumeMl).toBe(500);
  });

  test('a phone that was behind the backup overwrites nothing', async () => {
    await (await startNewPhone()).saveAndSync(updateDrink('a', {volumeMl: 500}), deleteDrink('b'));
    server.restoreBackup(server.createBackup());
    await phone.requestSync();
    expect(phone.listDrinks()).toEqual([{id: 'a', date: '2027-05-20', volumeMl: 500}]);
  });

  test('an edit made after the restore wins over a lost one', async () => {
    await loseChanges(updateDrink('a', {volumeMl: 400}), updateDrink('a', {volumeMl: 500}));
    await (await startNewPhone()).saveAndSync(updateDrink('a', {volumeMl: 750}));
    await phone.requestSync();
    expect(phone.getDrink('a').volumeMl).toBe(750);
  });

  test.each([1, 2, 3])('a restart after %i requests loses nothing', async requestCount => {
    await loseChanges(createDrink('c'));
    for (let index = 0; index < requestCount; index += 1) {
      phone.sendRequest.mockImplementationOnce(server.handleRequest);
    }
    phone.sendRequest.mockImplementationOnce(failOffline);
    await phone.saveAndSync(updateDrink('c', {volumeMl: 500}));
    await phone.restartApp();
    await phone.requestSync();
    expect((await startNewPhone()).getDrink('c').volumeMl).toBe(500);
  });
});

describe('with a corrupt stored value', () => {
  async function restartWithCorruptValue(key) {
    phone.storedValues.set(key, phone.storedValues.get(key).slice(0, 30));
    await phone.restartApp();
  }

  test('the other months stay readable', async () => {
    await restartWithCorruptValue('shard:2027-05:0');
    expect(phone.listDrinkIds()).toEqual(['b']);
    expect(phone.getState().hasCompletedFirstPull).toBe(true);
  });

  test('a lost profile counts as an incomplete first pull', async () => {
    await restartWithCorruptValue('shard:undated:0');
    expect(phone.getState().hasCompletedFirstPull).toBe(false);
  });

  test.each(['shard:2027-05:0', 'shard:undated:0', 'checkpoint'])(
    '%s is restored from the server',
    async key => {
      phone = await startNewPhone();
      const expectedValues = new Map(phone.storedValues);
      await restartWithCorruptValue(key);
      await phone.requestSync();
      expect(phone.storedValues).toEqual(expectedValues);
    },
  );
});
