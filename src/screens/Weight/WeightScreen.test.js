import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {buildMeal, buildWeightEntry} from '../../../test/readinessRecords';
import {renderFoodTab, TODAY, YESTERDAY} from '../../../test/renderFoodTab';
import {listDates} from '../../domain/dates';

async function logWeight(text) {
  await pressButton(/^Weight/);
  await pressButton('Log weight');
  await fillField('Weight', text);
  await pressButton('Save');
}

test('a new weight changes the target of today', async () => {
  await renderFoodTab();
  await logWeight('85');
  await pressButton('Back');
  expect(await screen.findByLabelText('2,562 kcal left')).toBeOnTheScreen();
});

test('a weight in pounds reads back as typed', async () => {
  await renderFoodTab({profile: {unitSystem: 'imperial'}});
  await logWeight('233');
  expect(await screen.findByRole('button', {name: /^233 lb/})).toBeOnTheScreen();
});

test('a weight outside its bounds gets a field error', async () => {
  await renderFoodTab();
  await logWeight('34');
  expect(await screen.findByText('Enter 35 to 200 kg.')).toBeOnTheScreen();
});

test('deleting the latest weight makes the previous one current', async () => {
  await renderFoodTab({records: [buildWeightEntry(YESTERDAY, 78), buildWeightEntry(TODAY, 80)]});
  await pressButton(/^Weight/);
  await pressButton(/^80 kg/);
  await pressButton('Delete');
  await pressButton('Back');
  expect(await screen.findByLabelText('Weight, 78 kg')).toBeOnTheScreen();
});

// Four weeks of 2,200 kcal a day while losing 0.5 kg a week, down to 80 kg.
const LOSING_RECORDS = listDates('2027-05-18', YESTERDAY).flatMap((date, index) => [
  buildMeal(date, 2200),
  buildWeightEntry(date, 80 + (27 - index) / 14),
]);

async function saveGoal(textByLabel) {
  const result = await renderFoodTab({profile: {goal: 'lose'}, records: LOSING_RECORDS});
  await pressButton(/^Weight/);
  await pressButton('Weight goal');
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
  await pressButton('Save');
  return result;
}

test('a goal weight is saved with the day on which it was chosen', async () => {
  const {waitForRecords} = await saveGoal({'Goal weight': '75'});
  const weightGoal = {goal: 'lose', kg: 75, date: TODAY};
  expect(await waitForRecords('profiles', {weightGoal})).toHaveLength(1);
});

test('a goal and a rate are explained under the target', async () => {
  await saveGoal({'Goal weight': '75', 'Pace per week': '0,5'});
  await screen.findByLabelText('Goal 75 kg');
  await pressButton('Back');
  await pressButton('Why this target?');
  expect(screen.getByText(/lose 0.5 kg a week.*reach 75 kg in late August/)).toBeOnTheScreen();
});

test('a goal below a BMI of 18.5 gets a field error', async () => {
  await saveGoal({'Goal weight': '59'});
  expect(await screen.findByText(/Enter 60 kg or more/)).toBeOnTheScreen();
});

test('an accepted expenditure becomes the target', async () => {
  await renderFoodTab({records: LOSING_RECORDS});
  await pressButton(/^Weight/);
  await pressButton('Use this for my target');
  await pressButton('Back');
  expect(await screen.findByLabelText('2,750 kcal left')).toBeOnTheScreen();
});

test('an adjustment names the weeks that caused it after the weight has fallen', async () => {
  const records = Object.entries({'2027-05-03': 83, '2027-05-16': 84, [TODAY]: 80}).map(
    ([date, kg]) => buildWeightEntry(date, kg),
  );
  await renderFoodTab({profile: {goal: 'lose'}, records});
  await pressButton('Why this target?');
  expect(
    screen.getByText('Your weight rose 1 kg in the two weeks before 17 May'),
  ).toBeOnTheScreen();
});

test('a single weigh-in has no chart periods to choose from', async () => {
  await renderFoodTab({records: [buildWeightEntry(TODAY, 80)]});
  await pressButton(/^Weight/);
  await screen.findByText(/^Weigh in a few mornings/);
  expect(screen.queryByRole('radio', {name: '3 months'})).toBeNull();
});

test('a reached goal weight ends the deficit, and the target says why', async () => {
  const profile = {goal: 'lose', weightGoal: {goal: 'lose', kg: 80.5}};
  await renderFoodTab({profile, records: LOSING_RECORDS});
  await pressButton('Why this target?');
  expect(screen.getByText(/now that you have reached your goal/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories 2,492')).toBeOnTheScreen();
});

test('a rider who logs no food is not asked for days of food', async () => {
  await renderFoodTab({records: [buildWeightEntry(YESTERDAY, 80)]});
  await pressButton(/^Weight/);
  await screen.findByRole('button', {name: 'Log weight'});
  expect(screen.queryByText('What you really burn')).toBeNull();
});
