import {screen} from '@testing-library/react-native';
import {chooseOption, pressButton} from '../../../test/interactions';
import {buildCheckIn} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {getOffsetDate} from '../../../test/trainingRecords';

/** `nightHours` lists the typed sleep from today backwards. */
async function openBodyView(nightHours) {
  const records = nightHours.map((sleepHours, index) =>
    buildCheckIn(getOffsetDate(-index), 'morning', {sleepHours}),
  );
  await renderApp({records});
  await pressButton(/^Performance Score/);
  await chooseOption('Body');
}

test('sleep from check-ins is compared with its usual range', async () => {
  await openBodyView([...Array(7).fill(6), ...Array(10).fill(7.5)]);
  expect(screen.getByText('h · usual 7–8')).toBeOnTheScreen();
  expect(screen.getByText('Below usual')).toBeOnTheScreen();
});

test('a first reading is shown with what the usual range needs', async () => {
  await openBodyView([7.5]);
  expect(screen.getByText('Today: 7.5 h')).toBeOnTheScreen();
  expect(screen.getByText(/^Your usual range appears once 10 readings/)).toBeOnTheScreen();
});

test('a rider without a watch is told how to take a resting pulse', async () => {
  await openBodyView([]);
  expect(screen.getByText(/^No watch needed/)).toBeOnTheScreen();
});
