import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

test('a drink saved on full storage shows an error and is not counted', async () => {
  await renderApp({settings: {session: {userId: 'full', token: 'test-token'}}});
  await screen.findByText('0 / 2,800 ml');
  jest
    .spyOn(createAsyncStorage('roost-full'), 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Add 500 ml of water');

  expect(await screen.findByText(/^Your phone could not store that/)).toBeOnTheScreen();
  expect(screen.getByText('0 / 2,800 ml')).toBeOnTheScreen();
});
