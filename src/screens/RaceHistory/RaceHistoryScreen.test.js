import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {chooseOption, pressButton} from '../../../test/interactions';
import {buildRaceResult} from '../../../test/rideRecords';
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

  expect(await screen.findByText('2 races in 2024 · best 7th · average 68%')).toBeVisible();
});

test('the class filter applies to the figures and the table', async () => {
  await renderRaceHistory(SEASON);
  await chooseOption('Bronze');

  expect(await screen.findByLabelText('Best finish 29th')).toBeVisible();
  expect(screen.queryByText('Pine Hollow Enduro')).toBeNull();
});

test('sharing sends the latest season as text', async () => {
  const shareText = jest.fn();
  const earlierRace = buildRaceResult(-3, {dateTime: '2023-09-03T10:00:00+02:00'});
  await renderRaceHistory([...SEASON, earlierRace], {services: {share: {shareText}}});
  await pressButton('Share latest season');
  // TanStack Query publishes the mutation's state in a zero-delay timer.
  await act(() => new Promise(resolve => setTimeout(resolve)));

  expect(shareText).toHaveBeenCalledWith(
    [
      '2 races in 2024 · best 7th · average 68%',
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
