import NetInfo from '@react-native-community/netinfo';
import {act, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

test('a save syncs and clears the banner although NetInfo missed the reconnection', async () => {
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  const {api} = await renderApp();
  const fetch = jest.spyOn(api, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await act(async () => emitNetworkState({isConnected: false}));
  await screen.findByText(/^Offline/);
  fetch.mockRestore();

  await pressButton('Add 500 ml of water');

  await waitFor(async () => expect(await api.listRecords('drinks')).toHaveLength(1));
  await waitFor(() => expect(screen.queryAllByText(/^Offline/)).toHaveLength(0));
});
