import {fireEventAsync, screen} from '@testing-library/react-native';
import {chooseOption, pressButton} from '../../../test/interactions';
import {buildRideWithLoad} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';

async function openLoadView(records) {
  await renderApp({records});
  await pressButton(/^7-day load/);
}

const openLoadViewWithUsualWeek = () =>
  openLoadView([buildRideWithLoad(-20, 3600), buildRideWithLoad(-1, 2520)]);

function selectPreviousBar() {
  const event = {nativeEvent: {actionName: 'decrement'}};
  return fireEventAsync(screen.getByRole('adjustable'), 'accessibilityAction', event);
}

beforeEach(() => jest.useFakeTimers({now: new Date('2027-06-15T07:00'), advanceTimers: true}));

test('the last seven days are compared with the usual week', async () => {
  await openLoadViewWithUsualWeek();
  expect(screen.getByLabelText('Last 7 days 2,520')).toBeOnTheScreen();
  expect(screen.getByLabelText('Usual week 1,800')).toBeOnTheScreen();
  expect(screen.getByText('+40%')).toBeOnTheScreen();
});

test('each ride shows how its load is calculated', async () => {
  await openLoadViewWithUsualWeek();
  expect(screen.getByText('Mon · 7 h × effort 6')).toBeOnTheScreen();
});

test('selecting a bar shows the load of that day', async () => {
  await openLoadViewWithUsualWeek();
  await selectPreviousBar();
  await selectPreviousBar();
  expect(screen.getByLabelText('Mon 14 Jun 2,520')).toBeOnTheScreen();
});

test('a bar of the year covers seven days', async () => {
  await openLoadViewWithUsualWeek();
  await chooseOption('Year');
  await selectPreviousBar();
  expect(screen.getByLabelText('9–15 June 2,520')).toBeOnTheScreen();
});

test('a new rider is told when the usual week appears', async () => {
  await openLoadView([buildRideWithLoad(-1, 600)]);
  expect(screen.getByText(/In 19 days, Roost starts comparing/)).toBeOnTheScreen();
});
