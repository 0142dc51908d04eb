import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {simulateForeground} from '../../../dev/fakeLifecycle';
import {fakeNativeServices} from '../../../dev/fakeServices';
import {buildFoodEntry, buildLoggedFood} from '../../../test/foodRecords';
import {
  chooseOption,
  doubleTapButton,
  fillField,
  pickDateTime,
  pressButton,
} from '../../../test/interactions';
import {buildMeal} from '../../../test/readinessRecords';
import {renderFoodTab, TODAY, YESTERDAY} from '../../../test/renderFoodTab';

const records = [buildFoodEntry({date: TODAY})];

const pickDate = (label, date) => pickDateTime(label, new Date(`${date}T12:00`));

test('intake above the target reads as calories over', async () => {
  await renderFoodTab({records: [buildMeal(TODAY, 2600)]});
  expect(await screen.findByLabelText('108 kcal over')).toBeOnTheScreen();
});

test('the target is itemised', async () => {
  await renderFoodTab({profile: {goal: 'lose'}});
  await pressButton('Why this target?');
  ['1,780', '+712', '−400'].forEach(term => expect(screen.getByText(term)).toBeOnTheScreen());
  expect(screen.getByLabelText('Calories 2,092')).toBeOnTheScreen();
});

test('a new amount rescales the entry', async () => {
  await renderFoodTab({records});
  await pressButton(/^Oat bar/);
  await fillField('Amount', '37,5');
  await pressButton('Save');
  expect(await screen.findByLabelText('Oat bar, 37.5 g, 154 kcal')).toBeOnTheScreen();
});

test('the calories of a quick-add entry can be edited', async () => {
  await renderFoodTab({records: [buildMeal(TODAY, 500)]});
  await pressButton('Dinner, 500 kcal');
  await fillField('Calories', '650');
  await pressButton('Save');
  expect(await screen.findByLabelText('Dinner, 650 kcal')).toBeOnTheScreen();
});

test('an entry moves to another meal and day', async () => {
  const {waitForRecords} = await renderFoodTab({records});
  await pressButton(/^Oat bar/);
  await chooseOption('Lunch');
  await pickDate('Day', YESTERDAY);
  await pressButton('Save');
  expect(await waitForRecords('foodEntries', {meal: 'lunch'})).toMatchObject([
    {date: YESTERDAY, kcal: 205},
  ]);
});

test('Undo restores a deleted entry', async () => {
  await renderFoodTab({records});
  await pressButton(/^Oat bar/);
  await pressButton('Delete');
  await screen.findByLabelText('2,492 kcal left');
  await pressButton('Undo');
  expect(await screen.findByLabelText('2,287 kcal left')).toBeOnTheScreen();
});

test('an empty meal can be copied from yesterday', async () => {
  const {waitForRecords} = await renderFoodTab({records: [buildFoodEntry({date: YESTERDAY})]});
  await pressButton(/^Copy from yesterday/);
  expect(await waitForRecords('foodEntries', {date: TODAY})).toMatchObject([
    {date: YESTERDAY},
    {date: TODAY, meal: 'snack', name: 'Oat bar', kcal: 205},
  ]);
});

test('a double tap on Add logs quick calories once', async () => {
  await renderFoodTab();
  await pressButton('Quick add');
  await fillField('Calories', '500');
  await doubleTapButton('Add to snacks');
  await screen.findByText('Added Quick calories');
  expect(screen.getByLabelText('1,992 kcal left')).toBeOnTheScreen();
});

test('a day of an earlier year can be opened', async () => {
  await renderFoodTab({records: [buildFoodEntry({date: '2024-02-29'})]});
  await pressButton('Choose a day');
  await pickDate('Go to date', '2024-02-29');
  await pressButton('Close');
  expect(await screen.findByLabelText('Oat bar, 1 bar, 50 g, 205 kcal')).toBeOnTheScreen();
  expect(screen.getByText('29 Feb 2024')).toBeOnTheScreen();
});

test('Open Settings opens the settings of the system', async () => {
  const links = {...fakeNativeServices.links, openSettings: jest.fn()};
  await renderFoodTab({settings: {cameraPermission: 'denied'}, services: {links}});
  await pressButton('Open Settings');
  expect(links.openSettings).toHaveBeenCalledTimes(1);
});

test.each([/^Oat bar/, 'Quick add', 'Search food', /^Copy from/])(
  'a lapsed rider reaches the Paywall from %s',
  async name => {
    await renderFoodTab({records: [...records, buildMeal(YESTERDAY, 500)], entitlement: 'expired'});
    await pressButton(name);
    expect(await screen.findByRole('button', {name: /^Restore/})).toBeOnTheScreen();
  },
);

test("a label's serving size leaves the typed amount unchanged", async () => {
  await renderFoodTab({records});
  await pressButton(/^Oat bar/);
  await fillField('Amount', '100');
  await pressButton('Edit food');
  await fillField('Serving size', '30');
  await fillField('Calories', '113');
  await pressButton('Done');
  await pressButton('Save');
  expect(await screen.findByLabelText('Oat bar, 100 g, 377 kcal')).toBeOnTheScreen();
});

test.each([
  ['Servings', '1 1/2', 'Oat bar, 1.5 × bar, 75 g, 308 kcal'],
  ['oz', '½', 'Oat bar, 0.5 oz, 58 kcal'],
])(
  'an amount in %s typed as %s reads back in that unit',
  async (unitLabel, text, expectedLabel) => {
    await renderFoodTab({records: buildLoggedFood({date: TODAY})});
    await pressButton(/^Oat bar/);
    await chooseOption(unitLabel);
    await fillField('Amount', text);
    await pressButton('Save');
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('a meal is copied to any day and meal', async () => {
  const {waitForRecords} = await renderFoodTab({records});
  await pressButton('More for Snacks');
  await pressButton(/^Copy snacks/);
  await pickDate('Copy to', '2027-06-10');
  await chooseOption('Lunch');
  await pressButton('Copy');
  expect(await waitForRecords('foodEntries', {date: '2027-06-10', meal: 'lunch'})).toHaveLength(2);
});

test('a copied day keeps its meals', async () => {
  const {waitForRecords} = await renderFoodTab({records: [...records, buildMeal(TODAY, 500)]});
  await pressButton(/^Copy this day/);
  await doubleTapButton('Copy');
  const entries = await waitForRecords('foodEntries', {date: YESTERDAY});
  const copies = entries.filter(entry => entry.date === YESTERDAY);
  expect(copies.map(entry => entry.meal).sort()).toEqual(['dinner', 'snack']);
});

test('a quick add that was open at midnight names the day that it went to', async () => {
  await renderFoodTab();
  await pressButton('Quick add');
  await fillField('Calories', '500');
  jest.setSystemTime(new Date('2027-06-16T00:05'));
  await act(async () => simulateForeground());
  await fireEventAsync.press(screen.getAllByLabelText('Add to snacks').at(-1));
  expect(await screen.findByText('Added Quick calories to Tue 15 Jun')).toBeOnTheScreen();
});
