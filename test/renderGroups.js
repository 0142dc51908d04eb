import {randomUUID} from 'node:crypto';
import {createFakeSocket} from './fakeSocket';
import {buildGroup, buildMember} from './groupResponses';
import {openTab, pressButton} from './interactions';
import {renderApp} from './renderApp';

/**
 * Renders the app for a member of Mud Hounds. `group` and `chat` override the server's bodies, and a
 * change to the returned `groupBody` shows in the next response.
 */
export async function renderAppWithGroup({
  group,
  chat,
  isOwner,
  acknowledgeEvent,
  userId = randomUUID(),
  ...options
} = {}) {
  const socket = createFakeSocket(acknowledgeEvent);
  const groupBody = buildGroup({...group, ...(isOwner && {ownerId: userId, code: 'ACD347'})});
  groupBody.members.push(buildMember(userId, {displayName: 'Sam'}));
  const chatBody = {groupId: 'group-1', messages: [], hasMore: false, unreadCount: 0, ...chat};

  const {api} = await renderApp({
    ...options,
    settings: {session: {userId, token: 'test-token'}},
    services: {createSocket: () => socket, ...options.services},
    routes: {
      'GET /groups': () => [groupBody],
      'GET /chats': () => [chatBody],
      'GET /groups/group-1/messages': () => chatBody,
      ...options.routes,
    },
  });
  return {api, socket, groupBody};
}

export async function openGroup(options) {
  const app = await renderAppWithGroup(options);
  await openTab(/^Groups/);
  await pressButton(/Mud Hounds/);
  return app;
}
