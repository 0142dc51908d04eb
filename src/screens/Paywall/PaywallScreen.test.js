import {screen} from '@testing-library/react-native';
import {createFakeEntitlement} from '../../../dev/fakeReceipts';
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
