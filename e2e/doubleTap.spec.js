import {expect, test} from '@playwright/test';
import {buildPlan, buildSession} from '../test/trainingRecords';
import {fillField, getVisibleText, openApp, openTab, pressButton} from './support/app';
import {getSheet, openFoodTab, quickAddCalories} from './support/food';
import {createRider} from './support/riders';

/** Uses the mouse, because a locator's click waits until the double-tap interval has passed. */
async function doubleTapButton(page, name) {
  await page.getByRole('button', {name, exact: true}).hover();
  for (const delayMs of [150, 500]) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(delayMs);
  }
}

test('a double tap opens a sheet and does not close it', async ({page}) => {
  await openFoodTab(page);
  await doubleTapButton(page, 'Choose a day');
  await expect(getSheet(page)).toBeVisible();
});

test('a double tap on Add keeps the food', async ({page}) => {
  await openFoodTab(page);
  await pressButton(page, 'Add to dinner');
  await pressButton(page, 'Quick add');
  await fillField(page, 'Calories', '500');
  await doubleTapButton(page, 'Add to dinner');
  await expect(getVisibleText(page, 'Dinner · 500 kcal')).toBeVisible();
});

test('a double tap on Undo removes one addition', async ({page}) => {
  await openFoodTab(page);
  await pressButton(page, 'Add to dinner');
  await quickAddCalories(page, '500');
  await quickAddCalories(page, '200');
  await doubleTapButton(page, 'Undo');
  await expect(getVisibleText(page, 'Dinner · 500 kcal')).toBeVisible();
});

test('a double tap on Skip leaves the workout skipped', async ({page}) => {
  const records = [buildPlan(0), buildSession(0, {focus: 'full_body'})];
  await openApp(page, {rider: await createRider({records})});
  await openTab(page, 'Train');
  await pressButton(page, /^Full body/);
  await doubleTapButton(page, 'Skip');
  await expect(page.getByRole('button', {name: 'Skip', exact: true})).toHaveCount(0);
});

test('a double tap on a water button logs two drinks', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  await doubleTapButton(page, /^Add 250/);
  await expect(page.getByText(/^500 (of|\/)/)).toBeVisible();
});

test('a double tap does not reach an input that its first tap revealed', async ({page}) => {
  await openFoodTab(page);
  await pressButton(page, 'Add to dinner');
  const searchField = page.getByRole('textbox');
  const {x, y} = await searchField.boundingBox();
  await pressButton(page, /^Add to dinner/);
  await getSheet(page).waitFor();
  await page.mouse.dblclick(x + 10, y + 10, {delay: 50});
  await expect(getSheet(page)).toHaveCount(0);
  await expect(searchField).not.toBeFocused();
});
