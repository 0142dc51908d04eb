import {expect, test} from '@playwright/test';
import {
  chooseOption,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  signInByName,
  switchStandIns,
} from './support/app';
import {completeOnboarding, signInAsNewRider} from './support/onboarding';
import {createRider} from './support/riders';

const getTodayTab = page => page.getByRole('tab', {name: 'Today'});

test('acceptance check 1: a fresh install leads through Onboarding to no rides, food or plan', async ({
  page,
}) => {
  await openApp(page);
  await signInAsNewRider(page);
  await expect(getVisibleText(page, 'What do you ride?')).toBeVisible();
  await completeOnboarding(page);
  await pressButton(page, 'Start free trial');

  await openTab(page, 'Ride');
  await expect(page.getByRole('heading', {name: 'No ride planned'})).toBeVisible();
  await expect(getVisibleText(page, /^No rides yet/)).toBeVisible();
  await openTab(page, 'Food');
  await expect(getVisibleText(page, '0 eaten of 2,492 kcal')).toBeVisible();
  await openTab(page, 'Train');
  await expect(page.getByRole('button', {name: 'Generate plan', exact: true})).toBeVisible();
});

test('a refused purchase can be retried and leads to Today', async ({page}) => {
  await openApp(page, {settings: {billingMode: 'failing'}});
  await signInAsNewRider(page);
  await completeOnboarding(page);
  await chooseOption(page, /^Monthly/);
  await pressButton(page, 'Subscribe monthly');
  await getVisibleText(page, /You were not charged/).waitFor();
  await switchStandIns(page, {billingMode: 'normal'});
  await pressButton(page, 'Subscribe monthly');

  await expect(getTodayTab(page)).toBeVisible();
});

test('a closed trial offer stays closed after a restart', async ({page}) => {
  await openApp(page);
  await signInAsNewRider(page);
  await completeOnboarding(page);
  await pressButton(page, 'Close');
  await openTab(page, 'Food');
  await getVisibleText(page, /eaten of/).waitFor();
  await page.reload();

  await expect(getTodayTab(page)).toBeVisible();
});

test('a purchase that missed the server is activated at the next start', async ({page}) => {
  await openApp(page, {rider: await createRider({entitlement: 'expired'})});
  await pressButton(page, 'See plans');
  await page.route('**/entitlement', route => route.abort());
  await pressButton(page, 'Subscribe yearly');
  await page.getByRole('button', {name: 'Finish activating'}).waitFor();
  await page.unrouteAll();
  await page.reload();
  await getTodayTab(page).waitFor();

  await expect(page.getByRole('button', {name: 'See plans'})).toHaveCount(0);
});

test.describe('in the United States', () => {
  test.use({locale: 'en-US'});

  test('times use the 12-hour clock', async ({page}) => {
    await openApp(page, {rider: await createRider()});
    await pressButton(page, 'Settings');

    await expect(getVisibleText(page, '7:00 AM and 8:00 PM')).toBeVisible();
  });
});

test('a returning rider on a new phone skips Onboarding', async ({page}) => {
  const rider = await createRider();
  await openApp(page);
  await signInByName(page, rider.name);

  await expect(getTodayTab(page)).toBeVisible();
});

test('a failed first pull offers Retry, which restores the account', async ({page}) => {
  const rider = await createRider();
  await page.route('**/entitlement', route => route.abort());
  await page.route('**/sync', route => route.abort());
  await openApp(page);
  await signInByName(page, rider.name);
  await getVisibleText(page, 'Could not get your records').waitFor();
  await page.unrouteAll();
  await pressButton(page, 'Retry');

  await expect(getTodayTab(page)).toBeVisible();
});

test('an unreachable server leaves the rider signed in after a restart', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  await page.route(`${process.env.API_URL}/**`, route => route.abort());
  await switchStandIns(page, {});
  await getVisibleText(page, 'Offline — try again when connected').waitFor();
  await page.reload();

  await expect(getTodayTab(page)).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({page}) => {
  const rider = await createRider();
  await openApp(page, {rider});
  await rider.api.delete('/auth/session');
  await switchStandIns(page, {});

  await expect(getVisibleText(page, /You were signed out/)).toBeVisible();
});

for (const {title, goalRace} of [
  {title: 'Hard enduro rider', goalRace: 'Carpathian Rally'},
  {title: 'Motocross racer', goalRace: 'State Championship'},
]) {
  test(`the sample ${title.toLowerCase()} opens with a season`, async ({page}) => {
    await openApp(page);
    await pressButton(page, 'Continue with Apple');
    await pressButton(page, new RegExp(`^${title}`));
    await page.getByRole('tab', {name: 'Train'}).click();

    await expect(getVisibleText(page, goalRace).first()).toBeVisible();
  });
}
