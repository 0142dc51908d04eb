import {act, screen, waitFor, within} from '@testing-library/react-native';
import {simulateForeground} from '../../../dev/fakeLifecycle';
import {simulateDeepLink} from '../../../dev/fakeLinks';
import {createErrorResponse} from '../../../test/fakeApi';
import {buildGroup, buildGroupRide, buildMessage} from '../../../test/groupResponses';
import {fillField, openTab, pressButton} from '../../../test/interactions';
import {buildCheckIn, OPTIMAL_READINGS} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {renderAppWithGroup} from '../../../test/renderGroups';
import {toLocalDate} from '../../domain/dates';

async function joinGroup() {
  await openTab('Groups');
  await pressButton('Join with a code');
  await fillField('Group code', 'acd 347');
  await fillField('Your name', 'Sam');
  await pressButton('Join group');
}

test.each([
  ['unknown_code', 'No group has that code. Check it with the group’s owner.'],
  ['validation_failed', 'A code has 6 letters and numbers.'],
  ['group_full', 'That group is full. It has 100 riders.'],
])('joining explains %s', async (code, expectedText) => {
  await renderApp({
    routes: {
      'POST /memberships': () => createErrorResponse(400, code),
    },
  });

  await joinGroup();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the tab shows the number of unread messages', async () => {
  await renderAppWithGroup({chat: {messages: [buildMessage(1)], unreadCount: 100}});

  const tab = screen.getByRole('tab', {name: /^Groups/});

  expect(await within(tab).findByText('99+')).toBeOnTheScreen();
});

test('a check-in is shared as its band alone', async () => {
  const records = [buildCheckIn(toLocalDate(Date.now()), 'morning', OPTIMAL_READINGS)];

  const {socket} = await renderAppWithGroup({records});

  await waitFor(() =>
    expect(socket.sentEvents).toContainEqual({
      event: 'status:update',
      payload: {band: 'push', lastWorkoutDate: null},
    }),
  );
});

test('a refused status is sent again after the next sync', async () => {
  const {socket} = await renderAppWithGroup({
    records: [buildCheckIn(toLocalDate(Date.now()), 'morning', OPTIMAL_READINGS)],
    acknowledgeEvent: () => ({error: {code: 'service_unavailable'}}),
  });
  await waitFor(() => expect(socket.sentEvents).not.toHaveLength(0));
  socket.sentEvents.length = 0;

  await act(async () => simulateForeground());

  await waitFor(() => expect(socket.sentEvents[0]?.event).toBe('status:update'));
});

test('a group ride asks for conditions on the Ride tab', async () => {
  await renderAppWithGroup({group: {rides: [buildGroupRide()]}});

  await openTab('Ride');

  expect(await screen.findByRole('button', {name: 'Add conditions'})).toBeOnTheScreen();
});

test('a lapsed rider can leave a group by name', async () => {
  const groups = [{id: 'group-1', name: 'Mud Hounds'}];
  await renderApp({
    entitlement: 'expired',
    routes: {'GET /memberships': () => groups, 'DELETE /memberships/group-1': () => groups.pop()},
  });
  await openTab('Groups');
  await pressButton('Leave Mud Hounds');

  await pressButton('Leave group');

  await waitFor(() => expect(screen.queryByText('Mud Hounds')).not.toBeOnTheScreen());
});

test('joining with a wrong code does not change the rider’s name', async () => {
  const saveDisplayName = jest.fn(() => ({}));
  await renderApp({
    routes: {
      'PUT /account/display-name': saveDisplayName,
      'POST /memberships': () => createErrorResponse(404, 'unknown_code'),
    },
  });

  await joinGroup();

  await screen.findByText(/^No group has that code/);
  expect(saveDisplayName).not.toHaveBeenCalled();
});

test('an invitation’s link opens Join with its code from any screen', async () => {
  await renderApp();
  await pressButton('Settings');

  await act(async () => simulateDeepLink('roost://join?code=ACD347'));

  expect(await screen.findByLabelText('Group code')).toHaveDisplayValue('ACD347');
});

test('Join is empty again after the sheet of a link was closed', async () => {
  await renderApp();
  await act(async () => simulateDeepLink('roost://join?code=ACD347'));

  await pressButton('Close');
  await pressButton('Join with a code');

  expect(await screen.findByLabelText('Group code')).toHaveDisplayValue('');
});

test('only the retry of a creation repeats its idempotency key', async () => {
  const keys = [];
  const createGroup = ({headers}) => {
    keys.push(headers.get('Idempotency-Key'));
    return keys.length === 1 ? createErrorResponse(503, 'service_unavailable') : buildGroup();
  };
  const submitForm = async () => {
    await pressButton('New group');
    await fillField('Group name', 'Mud Hounds');
    await fillField('Your name', 'Sam');
    await pressButton('Create group');
  };
  await renderAppWithGroup({routes: {'POST /groups': createGroup}});
  await openTab('Groups');

  await submitForm();
  await pressButton('Create group');
  await pressButton('Back');
  await submitForm();

  expect(keys.map(key => key === keys[0])).toEqual([true, true, false]);
});
