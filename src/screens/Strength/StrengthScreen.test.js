import {screen} from '@testing-library/react-native';
import {chooseOption, fillField, openTab, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {
  buildDeadliftRecords,
  buildLiftRecords,
  buildSession,
  DEADLIFTS,
  PLANK,
} from '../../../test/trainingRecords';

async function openStrength(options) {
  const records = [...buildDeadliftRecords(-8, 105), ...buildDeadliftRecords(-1, 110)];
  await renderApp({records, ...options});
  await openTab('Train');
  await pressButton(/^Strength/);
}

it('shows the estimated maximum, the best set and the next suggestion', async () => {
  await openStrength();
  expect(await screen.findByLabelText('Estimated max 128 kg')).toBeOnTheScreen();
  expect(screen.getByText('110 kg × 5 yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Your best set. Next time: 115 kg × 5.')).toBeOnTheScreen();
});

it('lists another lift with its change over the period', async () => {
  const records = [
    ...buildDeadliftRecords(-1, 110),
    ...buildLiftRecords(-20, PLANK, [{seconds: 50}]),
    ...buildLiftRecords(-3, PLANK, [{seconds: 75}]),
  ];
  await openStrength({records});
  expect(await screen.findByText('+25 s')).toBeOnTheScreen();
});

it('shows a rider under 18 the top weight instead of an estimated maximum', async () => {
  await openStrength({profile: {age: 16}});
  expect(await screen.findByLabelText('Top weight 110 kg')).toBeOnTheScreen();
});

it('shows a lift from years ago under All', async () => {
  await openStrength({records: buildDeadliftRecords(-800, 90)});
  await chooseOption('All');
  expect(await screen.findByLabelText('Estimated max 105 kg')).toBeOnTheScreen();
});

it('says that the next workout is the lighter one that holds the load', async () => {
  const session = buildSession(2, {exercises: [DEADLIFTS], isLighter: true});
  await openStrength({records: [...buildDeadliftRecords(-1, 110), session]});
  await pressButton(/Your best set/);
  expect(
    await screen.findByText(/^Your next workout with this lift is a lighter/),
  ).toBeOnTheScreen();
});

describe('a lift with sets left in the workout in progress', () => {
  const records = [
    ...buildDeadliftRecords(-8, 105),
    ...buildLiftRecords(0, DEADLIFTS, [{loadKg: 110, reps: 5}], {status: 'started'}),
  ];

  it('is listed as in progress', async () => {
    await openStrength({records});
    await pressButton(/Your best set/);
    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('is not a miss in the next suggestion', async () => {
    const missedRecords = buildLiftRecords(-4, DEADLIFTS, [{loadKg: 110, reps: 4}]);
    await openStrength({records: [...records, ...missedRecords]});
    expect(await screen.findByText(/Next time: 110.kg × 5/)).toBeOnTheScreen();
  });
});

it('follows a corrected set in the next suggestion', async () => {
  await openStrength();
  await pressButton(/Your best set/);
  await pressButton(/^110 kg × 5, 5/);
  await pressButton(/^Correct set 2/);
  await fillField('Reps', '3');
  await pressButton('Save set');
  await pressButton('Back');
  expect(await screen.findByText('Next time: 110 kg × 5')).toBeOnTheScreen();
});
