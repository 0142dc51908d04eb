import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {buildMotoDay, buildOverall, createFinishFields} from '../../../test/eventRecords';
import {chooseOption, pressButton} from '../../../test/interactions';
import {buildRaceResult, buildRide} from '../../../test/rideRecords';
import {renderRideTab} from '../../../test/rideScreens';

const SEASON = [
  buildRaceResult(-1, {dateTime: '2024-06-06T10:00:00+02:00'}),
  buildRaceResult(-2, {
    dateTime: '2024-03-21T10:00:00+01:00',
    name: 'Clay Pit Classic',
    raceClass: 'Bronze',
    position: 29,
    fieldSize: 56,
  }),
];

async function renderRaceHistory(records, options) {
  await renderRideTab(records, options);
  await pressButton('Race history');
}

test('without races, it leads to a form with the race type selected', async () => {
  await renderRaceHistory([]);
  await pressButton('Log a past race');

  expect(await screen.findByRole('radio', {name: 'Race'})).toBeChecked();
});

test('a DNF alone is listed without a chart', async () => {
  await renderRaceHistory([buildRaceResult(-1, {raceOutcome: 'dnf', position: null})]);

  expect(
    await screen.findByText('The chart starts with your first finishing position.'),
  ).toBeVisible();
  expect(await screen.findByText('DNF')).toBeVisible();
});

test('a season shows its figures', async () => {
  await renderRaceHistory(SEASON);

  expect(await screen.findByText('2 races · best 7th · average 68%')).toBeVisible();
});

test('the class filter applies to the figures and the table', async () => {
  await renderRaceHistory(SEASON);
  await chooseOption('Bronze');

  expect(await screen.findByLabelText('Best finish 29th')).toBeVisible();
  expect(screen.queryByText('Pine Hollow Enduro')).toBeNull();
});

test('an event is one row per class, with its motos and last year’s result', async () => {
  await renderRaceHistory([
    ...buildMotoDay('2024-07-14T08:30', {
      partFields: [undefined, 3, 6, 5, 7].map(createFinishFields),
    }),
    buildOverall('sandhill', '250 B', {raceOutcome: 'finished', position: 4, fieldSize: 22}),
    buildRaceResult(-1, {
      dateTime: '2023-07-16T10:00:00+02:00',
      name: 'Sandhill MX',
      raceClass: '250 B',
    }),
  ]);

  expect(await screen.findByText('14 Jul · 250 B Motos 3–5 Last year 7th of 48')).toBeVisible();
});

test('a past race without a result is listed as needing one', async () => {
  await renderRaceHistory([buildRide(-2, {type: 'race'})]);

  expect(await screen.findByText('Needs result')).toBeVisible();
  expect(screen.getByLabelText('Races 0')).toBeVisible();
});

async function shareSeason(year) {
  await pressButton(`Share the ${year} season`);
  // TanStack Query publishes the mutation's state in a zero-delay timer.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

test('sharing follows the class filter', async () => {
  const shareText = jest.fn();
  await renderRaceHistory(SEASON, {services: {share: {shareText}}});
  await chooseOption('Bronze');
  await shareSeason(2024);

  expect(shareText).toHaveBeenCalledWith(
    '2024 · 1 race · best 29th · average 49%\n\n21 Mar · Clay Pit Classic · Bronze · 29th of 56',
  );
});

test('sharing sends the chosen season as text', async () => {
  const shareText = jest.fn();
  const laterRace = buildRaceResult(-3, {dateTime: '2025-09-07T10:00:00+02:00'});
  await renderRaceHistory([...SEASON, laterRace], {services: {share: {shareText}}});
  await shareSeason(2024);

  expect(shareText).toHaveBeenCalledWith(
    [
      '2024 · 2 races · best 7th · average 68%',
      '',
      '6 Jun · Pine Hollow Enduro · Silver · 7th of 48',
      '21 Mar · Clay Pit Classic · Bronze · 29th of 56',
    ].join('\n'),
  );
});

test('a screen reader steps through the races of the chart', async () => {
  await renderRaceHistory(SEASON);
  const chart = await screen.findByLabelText('Finishing percentile over time');
  await fireEventAsync(chart, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

  expect(chart).toHaveAccessibilityValue({text: '29th of 56 · Clay Pit Classic'});
});
