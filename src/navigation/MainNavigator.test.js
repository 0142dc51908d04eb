import {act, screen} from '@testing-library/react-native';
import {simulateForeground} from '../../dev/fakeLifecycle';
import {createErrorResponse} from '../../test/fakeApi';
import {chooseOption, fillField, openTab, pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

async function expireMonthlySubscription() {
  jest.useFakeTimers({now: Date.now() + 40 * 86_400_000, advanceTimers: true});
  await act(async () => simulateForeground());
}

async function subscribeMonthly() {
  await chooseOption(/Monthly/);
  await pressButton('Subscribe monthly');
}

test('a rider on trial who subscribes returns to Settings', async () => {
  await renderApp({entitlement: 'trial'});
  await pressButton('Settings');
  await pressButton('See plans');
  await subscribeMonthly();

  expect(await screen.findByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

test('a purchase closes the Paywall that a 402 response opened', async () => {
  await renderApp({
    routes: {'GET /ai/consent': () => createErrorResponse(402, 'entitlement_required')},
  });
  await openTab('Train');
  await pressButton('Generate plan');
  await subscribeMonthly();

  expect(await screen.findByRole('tab', {name: 'Train'})).toBeSelected();
});

test('a lapsed rider who subscribes reaches the form that was locked', async () => {
  await renderApp({entitlement: 'expired'});
  await pressButton(/No ride planned/);
  await subscribeMonthly();

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('an open form keeps its text when the entitlement expires', async () => {
  await renderApp({entitlement: null});
  await subscribeMonthly();
  await pressButton(/No ride planned/);
  await fillField('Name', 'Quarry loop');
  await expireMonthlySubscription();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quarry loop');
});
