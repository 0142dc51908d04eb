import {expect, test} from '@playwright/test';
import {
  chooseOption,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  switchStandIns,
} from './support/app';
import {openFoodTab, quickAddCalories, submitSheet} from './support/food';
import {fetchServerRecords} from './support/riders';
import {getScoreRing} from './support/today';

const OFFLINE_MESSAGE = 'Offline — try again when connected';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

/** Types without a tap, so the field must have the focus and select its previous text by itself. */
async function typeInFocusedField(page, name, text) {
  const field = page.getByRole('textbox', {name, exact: true});
  await expect(field).toBeFocused();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty('selectionEnd', (await field.inputValue()).length);
  await page.keyboard.type(text);
}

/** Runs `actions`, each one tap or one typed field, and checks their number. */
async function performActions(expectedCount, actions) {
  expect(actions).toHaveLength(expectedCount);
  for (const action of actions) {
    await action();
  }
}

function expectSyncedEntries(rider, expectedEntries) {
  const fetchEntries = async () =>
    (await fetchServerRecords(rider, 'foodEntries'))
      .filter(entry => entry.loggedAt)
      .sort((first, second) => first.loggedAt.localeCompare(second.loggedAt));
  return expect.poll(fetchEntries).toMatchObject(expectedEntries);
}

test('acceptance check 2: an optimal check-in after a day on target scores 100, Push', async ({
  page,
}) => {
  const rider = await openFoodTab(page, {time: '07:00'});
  await pressButton(page, 'Choose a day');
  await chooseOption(page, /^Yesterday/);
  await expect(page.getByRole('img', {name: '2,492 kcal left'})).toBeVisible();
  await quickAddCalories(page, '2492');

  await openTab(page, 'Today');
  await pressButton(page, 'Check in');
  await fillField(page, 'Sleep', '8');
  await chooseOption(page, /^Sleep quality 5/);
  await chooseOption(page, /^Soreness 1/);
  await fillField(page, 'Water', '2800');
  await pressButton(page, 'Get my score');

  await expect(getScoreRing(page)).toHaveAccessibleName('Performance Score 100 of 100, Push');
  await expect
    .poll(() => fetchServerRecords(rider, 'scores'))
    .toMatchObject([{total: 100, nutrition: 100, band: 'push', isPartial: false}]);
});

test('acceptance check 6: 50 g of a scanned product is scaled from its values per 100 g', async ({
  page,
}) => {
  const rider = await openFoodTab(page);
  await pressButton(page, 'Scan');
  await pressButton(page, 'Known product');
  await expect(page.getByText('410 kcal per 100 g')).toBeVisible();
  await chooseOption(page, '100 g');
  await fillField(page, 'Amount', '50');
  await submitSheet(page);

  await expect(getButton(page, 'Oat bar, 1 bar, 50 g, 205 kcal')).toBeVisible();
  await expectSyncedEntries(rider, [
    {
      grams: 50,
      kcal: 205,
      proteinG: 4,
      carbsG: 31,
      fatG: 7,
      source: 'barcode',
      barcode: '05012345678900',
    },
  ]);
});

test('acceptance check 7: Photo estimate in airplane mode shows the offline message', async ({
  page,
  context,
}) => {
  const rider = await openFoodTab(page);
  await context.setOffline(true);
  await pressButton(page, 'Photo estimate');

  await expect(getVisibleText(page, 'Photo estimates need a signal')).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();

  // The outbox is ordered, so an entry saved while offline would arrive before this one.
  await context.setOffline(false);
  await pressButton(page, 'Close');
  await quickAddCalories(page, '1');
  await expectSyncedEntries(rider, [{kcal: 1}]);
});

test('acceptance check 11: a denied camera replaces Scan with Open Settings', async ({page}) => {
  await openFoodTab(page);
  await expect(getButton(page, 'Scan')).toBeVisible();

  await switchStandIns(page, {cameraPermission: 'denied'});

  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getButton(page, /^(Scan|Photo estimate)$/)).toHaveCount(0);
  await pressButton(page, 'Search food');
  await expect(page.getByRole('radio')).toHaveText(['Search', 'Describe']);
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('two searched foods with custom amounts take 9 actions', async ({page}) => {
  const rider = await openFoodTab(page, {time: '08:00'});
  await performActions(9, [
    () => pressButton(page, 'Search food'),
    () => typeInFocusedField(page, 'Search food', 'banana'),
    () => pressButton(page, /^Banana 1 medium/),
    () => typeInFocusedField(page, 'Amount', '150'),
    () => submitSheet(page),
    () => typeInFocusedField(page, 'Search food', 'oats'),
    () => pressButton(page, /^Oats, dry/),
    () => typeInFocusedField(page, 'Amount', '65'),
    () => submitSheet(page),
  ]);
  await expectSyncedEntries(rider, [
    {name: 'Banana', grams: 150, kcal: 134, meal: 'breakfast'},
    {name: 'Oats, dry', grams: 65, kcal: 246, meal: 'breakfast'},
  ]);
});

test('two recent foods take 3 actions', async ({page}) => {
  const rider = await openFoodTab(page, {time: '12:30', historyDayCount: 14});
  await performActions(3, [
    () => pressButton(page, 'Search food'),
    () => pressButton(page, 'Add Chicken breast, cooked'),
    () => pressButton(page, 'Add White rice, cooked'),
  ]);
  await expectSyncedEntries(rider, [
    {name: 'Chicken breast, cooked', meal: 'lunch'},
    {name: 'White rice, cooked', meal: 'lunch'},
  ]);
});

test('a barcode with a custom amount takes 3 actions', async ({page}) => {
  const rider = await openFoodTab(page);
  // The stand-in's button is the product coming into view, which needs no tap on a phone.
  const productInView = pressButton(page, 'Known product');
  await performActions(3, [
    () => pressButton(page, 'Scan'),
    () => typeInFocusedField(page, 'Amount', '35'),
    () => submitSheet(page),
  ]);
  await productInView;
  await expectSyncedEntries(rider, [{name: 'Oat bar', grams: 35, kcal: 144}]);
});

test('quick-add calories take 3 actions', async ({page}) => {
  const rider = await openFoodTab(page, {time: '19:00'});
  await performActions(3, [
    () => pressButton(page, 'Quick add'),
    () => typeInFocusedField(page, 'Calories', '1,200'),
    () => submitSheet(page),
  ]);
  await expectSyncedEntries(rider, [{kcal: 1200, meal: 'dinner', source: 'manual'}]);
});

test('an unknown barcode entered once resolves offline after a restart', async ({page}) => {
  const rider = await openFoodTab(page);
  await pressButton(page, 'Scan');
  await pressButton(page, 'Unknown');
  await fillField(page, 'Name', 'Farm flapjack');
  await fillField(page, 'Serving size', '80');
  await fillField(page, 'Calories', '360');
  await submitSheet(page);
  await expect
    .poll(() => fetchServerRecords(rider, 'savedFoods'))
    .toMatchObject([{barcode: '04006381333931', kcalPer100g: 450}]);

  await switchStandIns(page, {isOffline: true});
  await page.reload();
  await openTab(page, 'Food');
  await pressButton(page, 'Scan');
  await pressButton(page, 'Unknown');

  await expect(page.getByRole('heading', {name: 'Farm flapjack'})).toBeVisible();
});

test('a photo estimate is saved as the rider edited it', async ({page}) => {
  const rider = await openFoodTab(page);
  await pressButton(page, 'Photo estimate');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Allow');
  await pressButton(page, /^Remove .*chicken/i);
  await fillField(page, /^Amount of .*rice/i, '100');
  await submitSheet(page);

  await expectSyncedEntries(rider, [
    {name: expect.stringMatching(/rice/i), grams: 100, kcal: 130, source: 'ai'},
    {name: expect.stringMatching(/broccoli/i), source: 'ai'},
  ]);
});

test('a described meal is estimated from its text', async ({page}) => {
  const rider = await openFoodTab(page);
  await pressButton(page, 'Add to lunch');
  await chooseOption(page, 'Describe');
  await fillField(page, 'What did you eat?', '150 g rice');
  await pressButton(page, 'Estimate');
  await pressButton(page, 'Allow');
  await submitSheet(page);

  await expectSyncedEntries(rider, [{grams: 150, kcal: 195, meal: 'lunch', source: 'ai'}]);
});

test('a meal saved as a recipe is logged again in 2 actions', async ({page}) => {
  const rider = await openFoodTab(page, {time: '19:00', historyDayCount: 2});
  await pressButton(page, 'More for Lunch');
  await pressButton(page, /^Save as a recipe/);
  await fillField(page, 'Recipe name', 'Usual lunch');
  await pressButton(page, 'Save');
  await performActions(2, [
    () => pressButton(page, 'Search food'),
    () => pressButton(page, 'Add Usual lunch'),
  ]);

  await expectSyncedEntries(rider, [
    {name: 'Usual lunch', portionLabel: '1 serving', meal: 'dinner'},
  ]);
  expect(await fetchServerRecords(rider, 'recipes')).toContainEqual(
    expect.objectContaining({name: 'Usual lunch'}),
  );
});

test('a drink typed in millilitres counts as water', async ({page}) => {
  const rider = await openFoodTab(page);
  await pressButton(page, 'Search food');
  await fillField(page, 'Search food', 'cola (12 oz)');
  await pressButton(page, /^Cola 1 can/);
  await chooseOption(page, 'ml');
  await fillField(page, 'Amount', '450');
  await submitSheet(page);
  await expectSyncedEntries(rider, [{name: 'Cola', amountUnit: 'ml'}]);

  await pressButton(page, 'Done');
  await openTab(page, 'Today');
  await expect(getVisibleText(page, /^450\b/).first()).toBeVisible();
});
