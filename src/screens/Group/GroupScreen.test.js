import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../test/fakeApi';
import {buildGroupRide, buildMessage} from '../../../test/groupResponses';
import {fillField, openTab, pressButton} from '../../../test/interactions';
import {renderAppWithGroup} from '../../../test/renderGroups';

async function openGroup(options) {
  const app = await renderAppWithGroup(options);
  await openTab(/^Groups/);
  await pressButton(/Mud Hounds/);
  return app;
}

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

test('the owner shares the code through the share sheet', async () => {
  const shareText = jest.fn();
  await openGroup({isOwner: true, services: {share: {shareText}}});
  await pressButton('Invite riders');

  await pressButton('Share code');

  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(
      'Join Mud Hounds on Roost. Open Groups, tap Join and enter the code ACD347',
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
  response.resolve({});

  expect(await screen.findByText('Old mill car park')).toBeOnTheScreen();
});
