import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {devSettings} from '../../dev/devSettings';
import {openTab, pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const OFFLINE_MESSAGE = 'Offline — try again when connected';

describe('while offline', () => {
  beforeEach(async () => {
    await renderApp();
    await act(async () => devSettings.setState({isOffline: true}));
  });

  test('a tab says that saving still works', () => {
    expect(screen.getByText('What you log is saved on this phone.')).toBeOnTheScreen();
  });

  test('a form that saves locally has no offline banner', async () => {
    await pressButton(/No ride planned/);

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  test('the error of a failed request does not repeat the offline banner', async () => {
    await openTab('Train');
    await pressButton('Generate plan');
    await screen.findByRole('button', {name: 'Retry'});

    expect(screen.getAllByText(OFFLINE_MESSAGE)).toHaveLength(1);
    expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
  });

  test('screen readers announce the error of a failed request', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await openTab('Train');
    await pressButton('Generate plan');
    await screen.findByRole('button', {name: 'Retry'});

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(OFFLINE_MESSAGE);
  });
});

describe('the native screen', () => {
  const getTopScreen = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  test.each([
    ['light', 'active', 'dark'],
    ['dark', null, 'light'],
  ])('of a %s page has a contrasting status bar', async (_scheme, entitlement, expectedStyle) => {
    await renderApp({entitlement});

    expect(getTopScreen().props.statusBarStyle).toBe(expectedStyle);
  });

  test('swipes back from its edge only', async () => {
    await renderApp();
    await pressButton(/No ride planned/);

    expect(getTopScreen().props.fullScreenSwipeEnabled).toBe(false);
  });
});
