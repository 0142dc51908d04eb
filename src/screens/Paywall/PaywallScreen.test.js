import {screen} from '@testing-library/react-native';
import {fakeBilling} from '../../../dev/fakeBilling';
import {createFakeEntitlement} from '../../../dev/fakeReceipts';
import {createErrorResponse} from '../../../test/fakeApi';
import {chooseOption, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {billing} from '../../platform/billing';

const renderPaywall = options => renderApp({entitlement: null, ...options});

test('starting the trial leads to Today', async () => {
  await renderPaywall();
  await pressButton('Start free trial');

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

test.each([
  ['failing', 'The store did not complete that. You were not charged.'],
  ['pending', /waiting for approval/],
])('a %s purchase stays on the Paywall and says so', async (billingMode, message) => {
  await renderPaywall({settings: {billingMode}});
  await chooseOption(/Monthly/);
  await pressButton('Subscribe monthly');

  expect(await screen.findByText(message)).toBeVisible();
});

test('the selected plan shows its renewal terms', async () => {
  await renderPaywall();
  await chooseOption(/Yearly/);

  expect(screen.getByText(/^\$59\.99 a year, charged now\. Renews every year/)).toBeVisible();
});

test('Restore without a subscription says that none was found', async () => {
  await renderPaywall();
  await pressButton('Restore');

  expect(await screen.findByText(/No active subscription was found/)).toBeVisible();
});

test('Restore with a subscription leads to Today', async () => {
  await renderPaywall({
    services: {billing: {...billing, restore: async () => createFakeEntitlement('active')}},
  });
  await pressButton('Restore');

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

test('the production billing reports that purchases are unavailable', async () => {
  await renderPaywall({services: {billing}});

  expect(await screen.findByText(/cannot be bought in this version/)).toBeVisible();
});

test('only Restore asks to move the subscription of another account', async () => {
  const putEntitlement = jest.fn(() => createErrorResponse(403, 'receipt_invalid'));
  await renderPaywall({
    settings: {storeEntitlement: createFakeEntitlement('active')},
    routes: {'PUT /entitlement': putEntitlement},
  });
  await pressButton('Restore');
  await screen.findByText(/could not be confirmed/);

  expect(putEntitlement.mock.calls.map(([{body}]) => body.isRestore)).toEqual([undefined, true]);
});

describe('a purchase whose receipt did not reach the server', () => {
  let purchase;
  let putEntitlement;

  beforeEach(async () => {
    purchase = jest.fn(fakeBilling.purchase);
    putEntitlement = jest.fn(({body}) => body).mockRejectedValueOnce(new Error('No response'));
    await renderPaywall({
      services: {billing: {...fakeBilling, purchase, getEntitlement: billing.getEntitlement}},
      routes: {'PUT /entitlement': putEntitlement},
    });
    await chooseOption(/Monthly/);
    await pressButton('Subscribe monthly');
    await screen.findByText('Your payment went through');
  });

  test('is activated without a second charge', async () => {
    await pressButton('Finish activating');

    expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('is not offered again when the Paywall reopens', async () => {
    await pressButton('Close');
    await pressButton(/^Add 250/);

    expect(await screen.findByText('Your payment went through')).toBeVisible();
  });

  test.each([
    ['receipt_invalid', /could not be confirmed/],
    ['restore_required', /Tap Restore to move it here/],
  ])('shows the plans and Restore after %s', async (code, expectedText) => {
    putEntitlement.mockReturnValue(createErrorResponse(403, code));
    await pressButton('Finish activating');

    expect(await screen.findByRole('button', {name: 'Restore'})).toBeVisible();
    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
