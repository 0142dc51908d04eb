import {expect, test} from '@playwright/test';
import {signInTestRider} from '../dev/testRiders';
import {getVisibleText, openApp, pressButton, signInByName, switchStandIns} from './support/app';
import {createRider, fetchServerRecords} from './support/riders';
import {corruptSyncedDrinks, countStoredEntries, openAppAtSettings} from './support/settings';

async function addDrink(page) {
  await pressButton(page, 'Add 500 ml of water');
  await getVisibleText(page, '500 / 2,800 ml').waitFor();
}

/** Leaves the app at Sign-in after a 401, with an unsent drink of the returned rider. */
async function revokeSessionWithUnsentDrink(page) {
  const rider = await createRider();
  await openApp(page, {rider});
  await switchStandIns(page, {isOffline: true});
  await addDrink(page);
  await rider.api.delete('/auth/session');
  await switchStandIns(page, {isOffline: false});
  await getVisibleText(page, /You were signed out/).waitFor();
  return rider;
}

async function openStoredAccount(page, options) {
  const rider = await createRider({historyDayCount: 7, ...options});
  await openAppAtSettings(page, {rider});
  expect(await countStoredEntries(page, rider)).toBeGreaterThan(0);
  return rider;
}

async function expectErasedAccount(page, rider) {
  await page.getByRole('button', {name: 'Continue with Apple'}).waitFor();
  await expect.poll(() => countStoredEntries(page, rider)).toBe(0);
}

async function signOut(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out of this phone');
}

async function deleteAccount(page) {
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');
}

test('a 401 keeps unsent changes for the same account', async ({page}) => {
  const {name} = await revokeSessionWithUnsentDrink(page);
  await signInByName(page, name);

  const rider = await signInTestRider(process.env.API_URL, name);
  await expect.poll(() => fetchServerRecords(rider, 'drinks')).toMatchObject([{volumeMl: 500}]);
});

test('a second account neither sees nor uploads the unsent changes of the first', async ({
  page,
}) => {
  await revokeSessionWithUnsentDrink(page);
  const secondRider = await createRider();
  await signInByName(page, secondRider.name);

  await expect(getVisibleText(page, '0 / 2,800 ml')).toBeVisible();
  expect(await fetchServerRecords(secondRider, 'drinks')).toEqual([]);
});

test('sign-out erases the stored records', async ({page}) => {
  const rider = await openStoredAccount(page);
  await signOut(page);

  await expectErasedAccount(page, rider);
});

test('sign-out erases the stored records when its own request gets a 401', async ({page}) => {
  const rider = await openStoredAccount(page);
  await page.route('**/auth/session', async route => {
    await rider.api.delete('/auth/session');
    await route.continue();
  });
  const response = page.waitForResponse('**/auth/session');
  await signOut(page);

  expect((await response).status()).toBe(401);
  await expectErasedAccount(page, rider);
});

test('sign-out revokes the token on the server', async ({page}) => {
  const rider = await openStoredAccount(page);
  await signOut(page);

  await expect
    .poll(() => rider.api.get('/entitlement').catch(error => error.code))
    .toBe('unauthorized');
});

test('sign-out warns of unsent changes and works offline', async ({page}) => {
  const rider = await createRider();
  await openApp(page, {rider});
  await switchStandIns(page, {isOffline: true});
  await addDrink(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(getVisibleText(page, 'You have unsent changes')).toBeVisible();
  await pressButton(page, 'Erase them and sign out');

  await expectErasedAccount(page, rider);
});

test('a token signed out offline is revoked after a restart and reconnection', async ({page}) => {
  const rider = await openStoredAccount(page);
  await switchStandIns(page, {isOffline: true});
  await signOut(page);
  await expectErasedAccount(page, rider);
  await page.reload();
  await page.getByText('Continue with Apple').waitFor();

  await switchStandIns(page, {isOffline: false});

  await expect
    .poll(() => rider.api.get('/entitlement').catch(error => error.code))
    .toBe('unauthorized');
});

test('a lapsed rider deletes the account on the server and the phone', async ({page}) => {
  const rider = await openStoredAccount(page, {entitlement: 'expired'});
  await deleteAccount(page);

  await expectErasedAccount(page, rider);
  await expect(getVisibleText(page, 'This account was deleted.')).toBeVisible();
  await expect(rider.api.get('/entitlement')).rejects.toMatchObject({code: 'account_deleted'});
});

test('deletion on another phone erases the stored records', async ({page}) => {
  const rider = await openStoredAccount(page);
  await rider.api.delete('/account');
  await switchStandIns(page, {});

  await expectErasedAccount(page, rider);
});

test('a deletion that cannot reach the server says so and erases nothing', async ({page}) => {
  const rider = await openStoredAccount(page);
  await page.route('**/account', route => route.abort());
  await deleteAccount(page);

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(/^Offline/);
  expect(await countStoredEntries(page, rider)).toBeGreaterThan(0);
});

test('a change that the server rejects is listed in Settings', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  await corruptSyncedDrinks(page);
  await pressButton(page, 'Add 500 ml of water');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Review');

  await expect(getVisibleText(page, /^Drink · /)).toBeVisible();
});

test('Sync now can be pressed while the server is unreachable', async ({page}) => {
  await openAppAtSettings(page, {rider: await createRider()});
  await page.route('**/sync', route => route.abort());
  await pressButton(page, /^Sync/);
  await pressButton(page, 'Sync now');
  await getVisibleText(page, /^Offline/).waitFor();

  await expect(page.getByRole('button', {name: 'Sync now'})).toBeEnabled();
});
