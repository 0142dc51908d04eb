import {test} from '@playwright/test';
import {addDays, listDates, toLocalDate} from '../../src/domain/dates';
import {buildMeal, buildWeightEntry} from '../../test/readinessRecords';
import {chooseOption, fillField, pressButton, switchStandIns} from '../support/app';
import {getSheet, openFoodTab, quickAddCalories, submitSheet} from '../support/food';
import {captureScreen} from './captureScreen';

const closeSheet = page => pressButton(getSheet(page), 'Close');

async function discardSheet(page) {
  await closeSheet(page);
  await pressButton(page, 'Discard');
}

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, name);
}

test('diary', async ({page}) => {
  await openFoodTab(page, {historyDayCount: 45});
  await captureScreen(page, 'food-today');
  await pressButton(page, 'Why this target?');
  await captureScreen(page, 'food-target');
  await closeSheet(page);
  await page.getByRole('group', {name: 'Breakfast'}).getByRole('button').last().click();
  await captureScreen(page, 'food-entry');
  await pressButton(page, 'Delete');
  await page.getByRole('group', {name: 'Snacks'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-copy-and-undo');
  await pressButton(page, 'Choose a day');
  await captureScreen(page, 'food-days');
  await chooseOption(page, /^Yesterday/);
  await quickAddCalories(page, '600');
  await page.getByText('Added Quick calories').waitFor();
  await page.clock.fastForward(6000);
  await page.getByRole('img', {name: /kcal over/}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-past-day-over');
  await pressButton(page, /^Weight/);
  await page.getByRole('slider').click({position: {x: 150, y: 60}});
  await captureScreen(page, 'food-weight');
  await pressButton(page, 'Log weight');
  await captureScreen(page, 'food-weight-sheet');
  await closeSheet(page);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 520);
  await captureScreen(page, 'food-weight-history');
});

test('search', async ({page}) => {
  await openFoodTab(page, {historyDayCount: 14});
  await pressButton(page, 'Search food');
  await pressButton(page, 'Add Banana');
  await captureScreen(page, 'food-add-recent');
  await fillField(page, 'Search food', 'banana');
  await captureWithText(page, 'All foods', 'food-add-results');
  await pressButton(page, /^Banana 1 medium/);
  await captureScreen(page, 'food-add-amount');
  await closeSheet(page);
  await fillField(page, 'Search food', 'beef chuck under blade');
  await page
    .getByRole('button', {name: /^Beef, chuck/})
    .first()
    .click();
  await fillField(page, 'Amount', '8o');
  await submitSheet(page);
  await captureScreen(page, 'food-add-long-name-error');
  await discardSheet(page);
  await page.route('**/food/search?q=lentils', () => {});
  await fillField(page, 'Search food', '');
  await fillField(page, 'Search food', 'lentils');
  await captureScreen(page, 'food-add-loading');
  await switchStandIns(page, {isOffline: true});
  await fillField(page, 'Search food', 'cooked');
  await captureWithText(page, 'back online', 'food-add-offline');
  await chooseOption(page, 'Photo');
  await captureScreen(page, 'food-photo-offline');
});

test('first use', async ({page}) => {
  await openFoodTab(page, {profile: {unitSystem: 'imperial'}});
  await captureScreen(page, 'food-empty');
  await pressButton(page, /^Weight/);
  await captureScreen(page, 'food-weight-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Quick add');
  await captureScreen(page, 'food-quick-add');
  await closeSheet(page);
  await switchStandIns(page, {cameraPermission: 'denied'});
  await captureScreen(page, 'food-camera-denied');
  await pressButton(page, 'Add to breakfast');
  await captureScreen(page, 'food-add-empty-denied');
  await switchStandIns(page, {cameraPermission: 'granted'});
  await fillField(page, 'Search food', 'zzqqxx');
  await captureWithText(page, 'No food by that name', 'food-add-no-match');
  await page.route('**/food/search?q=rice', route => route.fulfill({status: 503}));
  await fillField(page, 'Search food', 'rice');
  await captureWithText(page, 'Retry', 'food-add-server-error');
  await pressButton(page, /Change meal/);
  await captureScreen(page, 'food-add-meal');
});

test('scan', async ({page}) => {
  await openFoodTab(page);
  await pressButton(page, 'Scan');
  await captureScreen(page, 'food-scan');
  await pressButton(page, 'Known product');
  await pressButton(page, 'Increase Amount');
  await page.getByRole('switch', {name: 'Favourite'}).click();
  await captureScreen(page, 'food-scan-product');
  await discardSheet(page);
  await pressButton(page, 'Unknown');
  await captureWithText(page, 'Serving size', 'food-scan-unknown');
  await fillField(page, 'Calories', '1674');
  await fillField(page, 'Protein', '120');
  await submitSheet(page);
  await captureScreen(page, 'food-manual-errors');
  await discardSheet(page);
  await pressButton(page, 'Type the code');
  await fillField(page, 'Barcode', '5012345678901');
  await pressButton(page, 'Look up');
  await captureScreen(page, 'food-scan-typed');
});

test('estimate', async ({page}) => {
  await openFoodTab(page, {time: '12:30'});
  await pressButton(page, 'Photo estimate');
  await captureScreen(page, 'food-photo');
  await pressButton(page, 'Take photo');
  await captureWithText(page, 'Allow', 'food-consent');
  await pressButton(page, 'Allow');
  await captureWithText(page, 'Check your meal', 'food-estimate');
  await closeSheet(page);
  await captureScreen(page, 'food-discard');
  await pressButton(page, 'Discard');
  await switchStandIns(page, {modelMode: 'no_food'});
  await pressButton(page, 'Choose from library');
  await captureWithText(page, 'No food found', 'food-photo-no-food');
  await switchStandIns(page, {modelMode: 'slow'});
  await pressButton(page, 'Take photo');
  await captureWithText(page, 'Estimating', 'food-photo-pending');
  await chooseOption(page, 'Describe');
  await captureScreen(page, 'food-describe');
});

test('lapsed rider', async ({page}) => {
  await openFoodTab(page, {historyDayCount: 3, entitlement: 'expired'});
  await captureScreen(page, 'food-lapsed');
});

test('recipes', async ({page}) => {
  await openFoodTab(page, {historyDayCount: 14});
  await pressButton(page, 'More for Breakfast');
  await captureScreen(page, 'food-meal-actions');
  await pressButton(page, /^Copy breakfast/);
  await captureScreen(page, 'food-copy-meal');
  await closeSheet(page);
  await pressButton(page, /^My foods/);
  await captureScreen(page, 'food-my-recipes');
  await pressButton(page, /^Bolognese/);
  await captureScreen(page, 'food-recipe');
  await pressButton(page, 'Add ingredient');
  await fillField(page, 'Search food', 'milk');
  await captureWithText(page, 'All foods', 'food-recipe-search');
  await pressButton(page, /^Milk, whole 1/);
  await chooseOption(page, 'fl oz');
  await fillField(page, 'Amount', '8 1/2');
  await captureScreen(page, 'food-recipe-amount');
  await pressButton(page, 'Add to recipe');
  await pressButton(page, 'Save');
  await chooseOption(page, 'Foods');
  await captureScreen(page, 'food-my-foods');
  await pressButton(page, /^Banana/);
  await captureScreen(page, 'food-my-food-edit');
});

test('first recipe', async ({page}) => {
  await openFoodTab(page);
  await pressButton(page, 'Search food');
  await fillField(page, 'Search food', '5012345678900');
  await captureScreen(page, 'food-add-barcode');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'My foods');
  await captureScreen(page, 'food-my-recipes-empty');
  await pressButton(page, 'New recipe');
  await pressButton(page, 'Save');
  await captureScreen(page, 'food-recipe-errors');
});

test('weight goal', async ({page}) => {
  const today = toLocalDate(Date.now());
  const records = listDates(addDays(today, -29), today).flatMap((date, index) => [
    buildMeal(date, 1950),
    buildWeightEntry(date, Math.round(1006 - 0.8 * index + 4 * Math.sin(index * 2.3)) / 10),
  ]);
  const weightGoal = {goal: 'lose', kg: 92, weeklyRateKg: 0.6};
  await openFoodTab(page, {profile: {goal: 'lose', weightGoal}, records});
  await pressButton(page, /^Weight/);
  await pressButton(page, 'Weight goal');
  await captureScreen(page, 'food-weight-goal-sheet');
  await closeSheet(page);
  await captureScreen(page, 'food-weight-goal');
  await pressButton(page, 'Use this for my target');
  await pressButton(page, 'Back');
  await pressButton(page, 'Why this target?');
  await captureScreen(page, 'food-target-measured');
});
