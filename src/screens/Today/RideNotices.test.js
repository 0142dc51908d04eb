import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildRideChange} from '../../../test/groupResponses';
import {pressButton, setIsOffline} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

function renderNotice(fields, routes) {
  const notice = {
    id: 'notice-1',
    rideId: 'ride-1',
    groupName: 'Mud Hounds',
    ...buildRideChange(fields),
  };
  return renderApp({routes: {'GET /ride-notices': () => [notice], ...routes}});
}

test('a moved ride shows its new and its previous time', async () => {
  await renderNotice();

  expect(await screen.findByText('Mud Hounds ride moved')).toBeOnTheScreen();
  expect(screen.getByText('27 June 2099 · 10:00')).toBeOnTheScreen();
  expect(screen.getByText('Was 26 June 2099 · 09:00')).toBeOnTheScreen();
});

test('a cancelled ride shows its meeting point', async () => {
  await renderNotice({kind: 'cancelled'});

  expect(await screen.findByText('Mud Hounds ride cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Old mill car park')).toBeOnTheScreen();
});

test('screen readers announce a notice', async () => {
  await renderNotice({groupName: 'Quarry Crew'});

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Quarry Crew ride moved',
    ),
  );
});

test('a notice dismissed offline is hidden at once and deleted on reconnection', async () => {
  const deleteNotice = jest.fn(() => ({}));
  await renderNotice({}, {'DELETE /ride-notices/notice-1': deleteNotice});
  await screen.findByText('Mud Hounds ride moved');
  await setIsOffline(true);

  await pressButton('Dismiss: Mud Hounds ride moved');
  expect(screen.queryByText('Mud Hounds ride moved')).not.toBeOnTheScreen();

  await setIsOffline(false);
  await waitFor(() => expect(deleteNotice).toHaveBeenCalled());
});
