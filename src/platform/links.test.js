import {Linking} from 'react-native';
import {links} from './links';

test('the launch URL reaches only the first subscriber', async () => {
  Linking.getInitialURL.mockResolvedValue('roost://connections?state=abc');
  const laterListener = jest.fn();

  const launchUrl = new Promise(resolve => links.subscribe(resolve));
  links.subscribe(laterListener);

  expect(await launchUrl).toBe('roost://connections?state=abc');
  expect(laterListener).not.toHaveBeenCalled();
});
