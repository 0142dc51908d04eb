import {screen, waitFor} from '@testing-library/react-native';
import {fakeLinks} from '../../../dev/fakeLinks';
import {createErrorResponse} from '../../../test/fakeApi';
import {fillField, pressButton, setIsOffline} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {openGroup} from '../../../test/renderGroups';
import {expectSyncedRecord} from '../../../test/syncedRecords';

const refuseVersion = async () => createErrorResponse(426, 'update_required');

/** Reconnects to a server that refuses the app's version, and later accepts it. */
async function reconnectThroughUpdateScreen(api) {
  const fetch = jest.spyOn(api, 'fetch').mockImplementation(refuseVersion);
  await setIsOffline(false);
  await screen.findByText('Your unsent changes are safe');
  fetch.mockRestore();
  await pressButton('Check again');
}

test('an app below the minimum version leads to the store', async () => {
  const openUrl = jest.fn(async () => {});
  await renderApp({services: {fetch: refuseVersion, links: {...fakeLinks, openUrl}}});

  await pressButton('Update Roost');

  expect(openUrl).toHaveBeenCalledWith('https://store.example/roost');
});

test('an unsent change is kept until the server accepts the app', async () => {
  const {api} = await renderApp();
  await setIsOffline(true);
  await pressButton('Add 500 ml of water');

  await reconnectThroughUpdateScreen(api);

  await expectSyncedRecord(api, 'drinks', {volumeMl: 500});
});

test('a queued message is kept until the server accepts the app', async () => {
  const {api, socket} = await openGroup();
  await setIsOffline(true);
  await fillField('Message the crew', 'North trail?');
  await pressButton('Send');
  jest
    .spyOn(socket, 'connect')
    .mockImplementationOnce(() =>
      socket.receiveEvent('connect_error', {data: {code: 'update_required'}}),
    );

  await reconnectThroughUpdateScreen(api);

  await waitFor(() =>
    expect(socket.sentEvents.map(({payload}) => payload.text)).toContain('North trail?'),
  );
});
