import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {fireEvent, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {devSettings} from '../../../dev/devSettings';
import {fakeLinks} from '../../../dev/fakeLinks';
import {createFakeEntitlement} from '../../../dev/fakeReceipts';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {expectSyncedRecord} from '../../../test/syncedRecords';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function toggleModelConsent(isGranted) {
  const saveConsent = jest.fn(({body}) => body);
  await openSettings({
    routes: {'GET /ai/consent': () => ({isGranted}), 'PUT /ai/consent': saveConsent},
  });
  const consentSwitch = await screen.findByRole('switch', {name: 'Use AI', checked: isGranted});
  // The handler stays pending while the consent sheet is open, so it is not awaited.
  fireEvent(consentSwitch, 'valueChange', !isGranted);
  return saveConsent;
}

test('an edited profile is saved', async () => {
  const {api} = await openSettings();
  await pressButton('Edit profile');
  await fillField('Weight', '93,5');
  await chooseOption('Motocross');
  await pressButton('Save');

  await expectSyncedRecord(api, 'profiles', {weightKg: 93.5, discipline: 'motocross'});
});

test('imperial units change the displayed weight', async () => {
  await openSettings();
  await chooseOption('Imperial');

  expect(await screen.findByLabelText('Weight 176.4 lb')).toBeVisible();
});

test('a pack size is saved', async () => {
  const {api} = await openSettings();
  await pressButton(/^Your pack/);
  await fillField('Pack size', '2,500');
  await pressButton(/^Save/);

  await expectSyncedRecord(api, 'profiles', {packSizeMl: 2500});
});

test('Restore unlocks a subscription that the store knows', async () => {
  await openSettings({entitlement: 'expired'});
  devSettings.setState({storeEntitlement: createFakeEntitlement('active')});
  await pressButton(/^Restore purchase/);

  expect(await screen.findByText('Subscribed')).toBeVisible();
});

test('Manage or cancel opens the store', async () => {
  const openUrl = jest.fn(async () => {});
  await openSettings({services: {links: {...fakeLinks, openUrl}}});
  await fireEventAsync.press(screen.getByRole('link', {name: /^Manage or cancel/}));

  expect(openUrl).toHaveBeenCalledWith('https://store.example/subscriptions');
});

test('switching AI off withdraws consent', async () => {
  const saveConsent = await toggleModelConsent(true);

  await waitFor(() =>
    expect(saveConsent.mock.lastCall?.[0].body).toEqual({isGranted: false, disclosureVersion: 2}),
  );
});

test('switching AI on shows what is sent before it grants consent', async () => {
  const saveConsent = await toggleModelConsent(false);

  expect(await screen.findByText('Sent for a plan')).toBeVisible();
  expect(saveConsent).not.toHaveBeenCalled();
});

test('a blocked rider can be unblocked without a group', async () => {
  const blocks = [{userId: 'jo', displayName: 'Jo'}];
  await openSettings({
    routes: {'GET /blocks': () => blocks, 'DELETE /blocks/jo': () => blocks.pop()},
  });
  await pressButton('Unblock Jo');

  await waitFor(() => expect(screen.queryAllByText('Jo')).toHaveLength(0));
});

test('a rejection without a collection is listed and can be dismissed', async () => {
  await createAsyncStorage('roost-corrupt').setItem('outbox:1', '{');
  await openSettings({settings: {session: {userId: 'corrupt', token: 'test-token'}}});
  await pressButton('Review');
  await pressButton('Dismiss A recent change');

  expect(await screen.findByRole('heading', {name: 'Up to date'})).toBeVisible();
});

test('sign-out warns of a value that the server refused', async () => {
  const rejection = {
    mutationId: 'mutation-1',
    collection: 'weightEntries',
    id: '2027-01-04',
    fields: {date: '2027-01-04', kg: 81},
    error: {code: 'account_storage_full'},
  };
  await createAsyncStorage('roost-full').setItem(
    'rejection:mutation-1',
    JSON.stringify({formatVersion: 1, data: rejection}),
  );
  await openSettings({settings: {session: {userId: 'full', token: 'test-token'}}});
  await pressButton('Sign out');

  expect(await screen.findByText('You have unsent changes')).toBeOnTheScreen();
});
