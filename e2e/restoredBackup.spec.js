import {randomUUID} from 'node:crypto';
import {expect, test as baseTest} from '@playwright/test';
import {signInTestRider} from '../dev/testRiders';
import {buildDrink} from '../test/readinessRecords';
import {createApiProcess} from './support/apiProcess';
import {getVisibleText, openApp, pressButton, signInByName, switchStandIns} from './support/app';
import {createRider, fetchServerRecords, TODAY} from './support/riders';
import {countStoredEntries} from './support/settings';

const test = baseTest.extend({
  serverEnv: [{}, {option: true}],

  /** The address of a server whose database simulates a backup: it lacks the test's records. */
  async restoredUrl({serverEnv}, provide, testInfo) {
    const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///roost_dev');
    databaseUrl.pathname += '_e2e_restored';
    const env = {...serverEnv, DATABASE_URL: databaseUrl.href};
    const apiProcess = await createApiProcess(testInfo, env);
    await apiProcess.start();
    await provide(apiProcess.url);
    await apiProcess.kill();
  },
});

// The first server creates the database, so two must not start at once.
test.describe.configure({mode: 'default'});

/** Gives the phone a synced and an unsent drink, then restarts it against `restoredUrl`. */
async function openAppAfterRestore(page, restoredUrl, name) {
  const rider = await createRider({name, records: [buildDrink(TODAY, 250)]});
  await Promise.all([openApp(page, {rider}), page.waitForResponse('**/auth/owner')]);
  await switchStandIns(page, {isOffline: true});
  await pressButton(page, 'Add 500 ml of water');
  await getVisibleText(page, /^750 \//).waitFor();
  await page.route('**/config.json', route => route.fulfill({json: {apiUrl: restoredUrl}}));
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await switchStandIns(page, {isOffline: false});
  return rider;
}

async function expectUploadUnderNewId(page, restoredUrl, rider) {
  await signInByName(page, rider.name);

  const restoredRider = await signInTestRider(restoredUrl, rider.name);
  expect(restoredRider.session.userId).not.toBe(rider.session.userId);
  await expect
    .poll(() => fetchServerRecords(restoredRider, 'drinks'))
    .toMatchObject([{volumeMl: 250}, {volumeMl: 500}]);
}

test('a backup from before a deletion and sign-up gets the new account’s records', async ({
  page,
  restoredUrl,
}) => {
  const name = `e2e-${randomUUID()}`;
  await signInTestRider(restoredUrl, name);
  const deletedRider = await signInTestRider(process.env.API_URL, name);
  await deletedRider.api.delete('/account');

  const rider = await openAppAfterRestore(page, restoredUrl, name);

  await expectUploadUnderNewId(page, restoredUrl, rider);
});

test.describe('with a new SESSION_SECRET', () => {
  test.use({serverEnv: {SESSION_SECRET: 'another-development-only-session-secret'}});

  test('the same identity uploads its records', async ({page, restoredUrl}) => {
    const rider = await openAppAfterRestore(page, restoredUrl);

    await expectUploadUnderNewId(page, restoredUrl, rider);
  });

  test('another identity gets none of them', async ({page, restoredUrl}) => {
    await openAppAfterRestore(page, restoredUrl);
    const otherRider = await signInTestRider(restoredUrl, `e2e-${randomUUID()}`);

    await signInByName(page, otherRider.name);

    await expect(page.getByText('What do you ride?')).toBeVisible();
    expect(await fetchServerRecords(otherRider, 'drinks')).toEqual([]);
  });

  test('a deletion on another phone erases them', async ({page, restoredUrl}) => {
    const rider = await openAppAfterRestore(page, restoredUrl);
    const otherPhone = await signInTestRider(restoredUrl, rider.name);
    await otherPhone.api.delete('/account');

    await signInByName(page, rider.name);

    await expect(page.getByText('What do you ride?')).toBeVisible();
    expect(await countStoredEntries(page, rider)).toBe(0);
  });
});
