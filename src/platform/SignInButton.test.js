import {fireEvent, render, screen} from '@testing-library/react-native';
import {initializeI18n} from '../i18n';
import {SignInButton} from './SignInButton';

initializeI18n();

test('reports a press', () => {
  const onPress = jest.fn();
  render(<SignInButton label="Continue" onPress={onPress} />);

  fireEvent.press(screen.getByLabelText('Continue'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is disabled while signing in', () => {
  render(<SignInButton label="Continue" isLoading />);

  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});
