import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../test/fakeApi';
import {buildGroupRide, buildMessage, buildRideChange} from '../../../test/groupResponses';
import {fillField, pressButton, setIsOffline} from '../../../test/interactions';
import {openGroup} from '../../../test/renderGroups';

function createDeferredResponse() {
  const response = {};
  response.promise = new Promise(resolve => {
    response.resolve = resolve;
  });
  return response;
}

test('status:update changes a member’s chip', async () => {
  const {socket} = await openGroup();
  const updatedAt = new Date().toISOString();

  socket.receiveEvent('status:update', {
    groupId: 'group-1',
    userId: 'Jo',
    band: 'steady',
    updatedAt,
  });

  expect(await screen.findByRole('listitem', {name: /^Jo, Steady/})).toBeOnTheScreen();
});

test('a member is not offered Schedule ride', async () => {
  await openGroup();
  await screen.findByText('Group rides');

  expect(screen.queryByText('Schedule ride')).not.toBeOnTheScreen();
});

test('the owner shares the link and the code through the share sheet', async () => {
  const shareText = jest.fn();
  await openGroup({isOwner: true, services: {share: {shareText}}});
  await pressButton('Invite riders');

  await pressButton('Share invitation');

  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(
      'Join Mud Hounds on Roost: http://localhost:8000/join/ACD347\nOr open Groups, tap Join and enter the code ACD347',
    ),
  );
});

test('the recent messages stay readable when the history cannot be fetched', async () => {
  await openGroup({
    chat: {messages: [buildMessage(1)]},
    routes: {'GET /groups/group-1/messages': () => createErrorResponse(503, 'service_unavailable')},
  });

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a message that arrives during a fetch survives the older response', async () => {
  const response = createDeferredResponse();
  const {socket} = await openGroup({
    routes: {'GET /groups/group-1/messages': () => response.promise},
  });

  socket.receiveEvent('chat:message', buildMessage(2));
  response.resolve({messages: [buildMessage(1)], hasMore: false});

  await screen.findByText('Message 1');
  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('a message over 2,000 characters gets an error', async () => {
  await openGroup();

  await fillField('Message the crew', 'x'.repeat(2001));

  expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
});

test('a draft survives leaving the chat', async () => {
  await openGroup();
  await fillField('Message the crew', 'Half a thought');

  await pressButton('Back');
  await pressButton(/Mud Hounds/);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a failed message can be sent again', async () => {
  const {socket} = await openGroup({acknowledgeEvent: () => ({error: {code: 'internal_error'}})});
  await fillField('Message the crew', 'See you at 9');
  await pressButton('Send');
  await screen.findByText('Not sent. Tap the message to retry.');

  await pressButton('See you at 9');
  await pressButton('Send again');

  await waitFor(() => expect(socket.sentEvents).toHaveLength(2));
});

test('a ride that is saved after its form was closed leaves the chat open', async () => {
  const group = {rides: []};
  const response = createDeferredResponse();
  const saveRide = jest.fn(() => response.promise);
  await openGroup({isOwner: true, group, routes: {'POST /groups/group-1/rides': saveRide}});
  await pressButton('Schedule ride');
  await fillField('Meeting point', 'Old mill car park');
  // The handler stays pending until the response, so it is not awaited.
  fireEvent.press(screen.getByRole('button', {name: 'Send to the crew'}));
  await waitFor(() => expect(saveRide).toHaveBeenCalled());
  await pressButton('Close');

  group.rides.push(buildGroupRide());
  response.resolve(buildGroupRide(saveRide.mock.lastCall[0].body));

  expect(await screen.findByText('Old mill car park')).toBeOnTheScreen();
});

test('messages read offline are marked as read on reconnection', async () => {
  const saveReadMarker = jest.fn(() => ({}));
  const {socket} = await openGroup({routes: {'PUT /groups/group-1/read-marker': saveReadMarker}});
  await pressButton('Back');
  await act(async () => [1, 2, 3].map(id => socket.receiveEvent('chat:message', buildMessage(id))));
  await setIsOffline(true);
  await pressButton(/Mud Hounds/);
  await screen.findByText('Message 3');
  await pressButton('Back');

  await setIsOffline(false);

  await waitFor(() => expect(saveReadMarker.mock.lastCall?.[0].body).toEqual({messageId: 3}));
});

test('a message that is deleted while sending is deleted on the server', async () => {
  const acknowledgement = createDeferredResponse();
  const {socket} = await openGroup({acknowledgeEvent: () => acknowledgement.promise});
  await fillField('Message the crew', 'Wrong group');
  await pressButton('Send');
  await pressButton('Wrong group');
  await pressButton('Delete message');
  await pressButton('Delete');

  await act(async () => acknowledgement.resolve({data: {}}));

  await waitFor(() =>
    expect(socket.sentEvents.map(({event}) => event)).toEqual(['chat:send', 'chat:delete']),
  );
});

test('the owner deletes another rider’s message', async () => {
  await openGroup({
    isOwner: true,
    chat: {messages: [buildMessage(1)]},
    routes: {'DELETE /groups/group-1/messages/1': () => ({})},
  });
  await pressButton('Message 1');

  await pressButton('Delete message');
  await pressButton('Delete');

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
});

test('a member is not offered to delete another rider’s message', async () => {
  await openGroup({chat: {messages: [buildMessage(1)]}});

  await pressButton('Message 1');

  await screen.findByText('Report message');
  expect(screen.queryByText('Delete message')).not.toBeOnTheScreen();
});

test.each([
  ['scheduled', 'Jo scheduled a ride'],
  ['moved', 'Jo moved a ride'],
  ['cancelled', 'Jo cancelled a ride'],
  ['from_a_newer_release', 'Jo changed a ride'],
])('the chat shows a ride change of the kind %s', async (kind, expectedText) => {
  await openGroup({chat: {messages: [buildMessage(1, {rideChange: buildRideChange({kind})})]}});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
