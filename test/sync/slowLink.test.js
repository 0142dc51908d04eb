import {createDrinks} from './drinkChanges';
import {createFakeSyncServer} from './fakeSyncServer';
import {failOffline, installFakeTimers, startPhone} from './testPhone';

beforeEach(installFakeTimers);

const listRequests = phone => phone.sendRequest.mock.calls.map(([body]) => body);

test('each failed request halves the size of the next page, down to 32 kB', async () => {
  const phone = await startPhone(jest.fn(failOffline));
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
    await phone.requestSync();
  }
  expect(listRequests(phone).map(({maxPageBytes}) => maxPageBytes)).toEqual([
    512_000, 256_000, 128_000, 64_000, 32_000, 32_000,
  ]);
});

test('a large save is uploaded in requests of about 100 kB', async () => {
  const phone = await startPhone(jest.fn(createFakeSyncServer().handleRequest));
  await phone.saveAndSync(...createDrinks(200, {name: 'x'.repeat(2000)}));
  const requestLengths = listRequests(phone).map(body => JSON.stringify(body).length);
  expect(Math.max(...requestLengths)).toBeLessThan(101_000);
  expect(phone.getState().pendingCount).toBe(0);
});

test('a large save is uploaded over a link on which requests above 30 kB time out', async () => {
  const server = createFakeSyncServer();
  const phone = await startPhone(body =>
    JSON.stringify(body).length > 30_000 ? failOffline() : server.handleRequest(body),
  );
  await phone.saveAndSync(...createDrinks(100, {name: 'x'.repeat(2000)}));

  for (let retryIndex = 0; retryIndex < 5; retryIndex += 1) {
    await phone.requestSync();
  }

  expect(phone.getState().pendingCount).toBe(0);
});

test('the pull after a restore continues where a failure interrupted it', async () => {
  const server = createFakeSyncServer({pageSize: 2});
  const phone = await startPhone(server.handleRequest);
  await phone.saveAndSync(...createDrinks(6));
  server.rotateEpoch();
  phone.sendRequest = body => (body.cursor === 4 ? failOffline() : server.handleRequest(body));
  await phone.requestSync();

  phone.sendRequest = jest.fn(server.handleRequest);
  await phone.requestSync();

  expect(listRequests(phone).map(({cursor}) => cursor)).toEqual([4]);
});
