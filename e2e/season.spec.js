import {expect} from '@playwright/test';
import {getVisibleText, pressButton, switchStandIns} from './support/app';
import {createRider, fetchServerRecords} from './support/riders';
import {advanceToDay, getSeasonDate, openTrainOnDay, toggleInjury} from './support/season';
import {test} from './support/twoPhones';

const fetchValues = async (rider, collection, field) =>
  (await fetchServerRecords(rider, collection)).map(record => record[field]).sort();

test('two phones continue a plan once on Monday, and keep both of their injuries', async ({
  page,
  otherPage,
}) => {
  const rider = await createRider();
  await openTrainOnDay(page, rider, 3);
  await pressButton(page, /^My week/);
  await pressButton(page, 'Save and build my plan');
  await pressButton(page, 'Continue without AI');
  await expect.poll(() => fetchServerRecords(rider, 'sessions')).toHaveLength(7);
  await openTrainOnDay(otherPage, rider, 3);

  await Promise.all([advanceToDay(page, 7), advanceToDay(otherPage, 7)]);
  for (const [phonePage, area] of [
    [page, 'Knee'],
    [otherPage, 'Wrist'],
  ]) {
    await expect(phonePage.getByRole('listitem').nth(5)).toContainText('Long ride');
    await switchStandIns(phonePage, {isOffline: true});
    await pressButton(phonePage, /^Injuries/);
    await toggleInjury(phonePage, area);
  }
  await switchStandIns(page, {isOffline: false});
  await expect.poll(() => fetchValues(rider, 'injuries', 'area')).toEqual(['knee']);
  await switchStandIns(otherPage, {isOffline: false});

  await expect(getVisibleText(otherPage, 'Training around your wrist and knee')).toBeVisible();
  expect(await fetchValues(rider, 'plans', 'weekStart')).toEqual([3, 10].map(getSeasonDate));
  expect(await fetchValues(rider, 'plans', 'source')).toEqual(['template', 'template']);
  expect(await fetchServerRecords(rider, 'sessions')).toHaveLength(11);
});

test('Regenerate keeps a finished and a lightened workout, and repeats neither', async ({page}) => {
  const weekdayKinds = ['workout', 'off', 'workout', 'off', 'workout', 'off', 'off'];
  const rider = await createRider({profile: {weekdayKinds}});
  await openTrainOnDay(page, rider, 7);
  await pressButton(page, 'Generate plan');
  await pressButton(page, 'Continue without AI');
  await pressButton(page, /^Full body/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await pressButton(page, /^Legs and grip/);
  await page.getByRole('switch', {name: 'Lighter version'}).click();
  await pressButton(page, 'Back');

  await pressButton(page, 'Regenerate plan');
  await expect.poll(() => fetchServerRecords(rider, 'plans')).toHaveLength(2);
  await expect(page.getByRole('listitem').filter({hasText: 'Full body'})).toHaveCount(1);
  await expect(page.getByRole('button', {name: /^Legs and grip/})).toContainText('Lighter');
});
