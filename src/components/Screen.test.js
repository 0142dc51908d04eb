import {act, screen} from '@testing-library/react-native';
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

  test('the error of a failed request replaces the offline banner', async () => {
    await openTab('Train');
    await pressButton('Generate plan');
    await screen.findByRole('button', {name: 'Retry'});

    expect(screen.getAllByText(OFFLINE_MESSAGE)).toHaveLength(1);
  });
});
