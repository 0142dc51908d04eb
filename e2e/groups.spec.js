import {expect} from '@playwright/test';
import {addDays} from '../src/domain/dates';
import {buildCheckIn, OPTIMAL_READINGS} from '../test/readinessRecords';
import {createApiProcess} from './support/apiProcess';
import {
  chooseOption,
  fillField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  switchStandIns,
} from './support/app';
import {
  createTwoRiderGroup,
  getChatMessages,
  openAppAtGroup,
  openGroup,
  seedMessages,
  sendChatMessage,
} from './support/groups';
import {createRider, fetchServerRecords, TODAY} from './support/riders';
import {test as baseTest} from './support/twoPhones';

const test = baseTest.extend({
  /** Points `page` at a server of its own. */
  async apiProcess({page}, provide, testInfo) {
    const apiProcess = await createApiProcess(testInfo);
    await page.route('**/config.json', route => route.fulfill({json: {apiUrl: apiProcess.url}}));
    await apiProcess.start();
    await provide(apiProcess);
    await apiProcess.kill();
  },
});

const MEET_POINT_TEXT = 'Meet at Old mill car park';
const CHECK_IN = buildCheckIn(TODAY, 'morning', OPTIMAL_READINGS);

async function openScheduledRide(page, dateTime = `${addDays(TODAY, 2)}T09:00:00Z`) {
  const {owner, member, group} = await createTwoRiderGroup({memberRecords: [CHECK_IN]});
  const body = {dateTime, meetPoint: 'Old mill car park', plannedMin: 120, intensity: 3};
  await owner.api.post(`/groups/${group.id}/rides`, {body});
  await openApp(page, {rider: member});
  await openTab(page, 'Ride');
  await getVisibleText(page, MEET_POINT_TEXT).waitFor();
  return {owner, member};
}

test('acceptance check 10: a scheduled group ride appears on another member’s Ride tab', async ({
  page,
  otherPage,
}) => {
  await openApp(page, {rider: await createRider()});
  await openTab(page, 'Groups');
  await pressButton(page, 'Create a group');
  await fillField(page, 'Group name', 'Mud Hounds');
  await fillField(page, 'Your name', 'Sam');
  await pressButton(page, 'Create group');
  await pressButton(page, 'Invite riders');
  const code = await page.getByRole('img', {name: 'Group code'}).textContent();
  await pressButton(page, 'Close');

  await openApp(otherPage, {rider: await createRider()});
  await openTab(otherPage, 'Groups');
  await pressButton(otherPage, 'Join');
  await fillField(otherPage, 'Group code', ` ${code.toLowerCase()} `);
  await fillField(otherPage, 'Your name', 'Jo');
  await pressButton(otherPage, 'Join group');
  await pressButton(otherPage, 'Back');
  await openTab(otherPage, 'Ride');

  await pressButton(page, 'Schedule ride');
  await fillField(page, 'Meeting point', 'Old mill car park');
  await pressButton(page, 'Send to the crew');

  await expect(getVisibleText(otherPage, MEET_POINT_TEXT)).toBeVisible();
});

test('a group ride stays readable after an offline restart', async ({page}) => {
  await openScheduledRide(page);
  await switchStandIns(page, {isOffline: true});

  await page.reload();
  await openTab(page, 'Ride');

  await expect(getVisibleText(page, MEET_POINT_TEXT)).toBeVisible();
});

test('answering Going adds the ride to the day’s calorie target', async ({page}) => {
  const {member} = await openScheduledRide(page, `${TODAY}T23:59:00-12:00`);

  await chooseOption(page, 'Going');

  await expect
    .poll(() => fetchServerRecords(member, 'targets'))
    .toContainEqual(expect.objectContaining({date: TODAY, rideKcal: 960}));
});

test('a cancelled ride leaves the member’s Ride tab', async ({page, otherPage}) => {
  const {owner} = await openScheduledRide(page);
  await openAppAtGroup(otherPage, owner);
  await pressButton(otherPage, /Old mill car park.*going/);
  await pressButton(otherPage, 'Edit group ride');

  await pressButton(otherPage, 'Cancel this ride');
  await pressButton(otherPage, 'Cancel ride');

  await expect(getVisibleText(page, MEET_POINT_TEXT)).toBeHidden();
});

test('leaving a group removes its rides', async ({page}) => {
  const {member} = await openScheduledRide(page);
  await openGroup(page);
  await pressButton(page, 'Group details');

  await pressButton(page, 'Leave group');
  await pressButton(page, 'Leave');

  await getVisibleText(page, 'Ride with your crew').waitFor();
  await expect.poll(() => fetchServerRecords(member, 'rides')).toEqual([]);
});

test('a removed member loses the open chat at once', async ({page, otherPage}) => {
  const {owner, member} = await createTwoRiderGroup();
  await openAppAtGroup(otherPage, member);
  await openAppAtGroup(page, owner);
  await pressButton(page, 'Group details');

  await pressButton(page, 'Remove Jo');
  await pressButton(page, 'Remove');

  await expect(getVisibleText(otherPage, 'You’re no longer in this group')).toBeVisible();
});

test('a member’s band reaches the open group of another', async ({page, otherPage}) => {
  const {owner, member} = await createTwoRiderGroup({memberRecords: [CHECK_IN]});
  await openAppAtGroup(page, owner);

  await openApp(otherPage, {rider: member});

  await expect(page.getByRole('listitem').filter({hasText: 'Jo'})).toContainText('Push');
});

test('a message typed offline arrives once after an app restart and a server restart', async ({
  page,
  apiProcess,
}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  await openAppAtGroup(page, member);
  await switchStandIns(page, {isOffline: true});
  await sendChatMessage(page, 'See you at 9');
  await getVisibleText(page, 'Sends when you’re back online').waitFor();

  await apiProcess.kill();
  await page.reload();
  await openGroup(page);
  await getVisibleText(page, 'Sends when you’re back online').waitFor();
  await switchStandIns(page, {isOffline: false});
  await apiProcess.start();

  await expect(getVisibleText(page, /^Send(s when|ing)/)).toBeHidden();
  await expect(getChatMessages(page)).toHaveText(['See you at 9']);
  const {messages} = await owner.api.get(`/groups/${group.id}/messages`);
  expect(messages.map(message => message.text)).toEqual(['See you at 9']);
});

test('messages missed while offline arrive on reconnection', async ({page}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  await openAppAtGroup(page, member);
  await switchStandIns(page, {isOffline: true});
  await seedMessages(owner, group, ['First', 'Second']);

  await switchStandIns(page, {isOffline: false});

  await expect(getChatMessages(page)).toHaveText(['Second', 'First']);
});

test('reading a chat clears its unread count on the server', async ({page}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  await openApp(page, {rider: member});
  await seedMessages(owner, group, ['First', 'Second']);
  await page.getByRole('tab', {name: 'Groups 2 unread'}).waitFor();

  await openGroup(page);

  await expect.poll(() => member.api.get('/chats')).toMatchObject([{unreadCount: 0}]);
});

test('messages read offline stay read after a restart and reconnection', async ({page}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  await seedMessages(owner, group, ['First', 'Second', 'Third']);
  await openApp(page, {rider: member});
  await page.getByRole('tab', {name: 'Groups 3 unread'}).waitFor();
  await switchStandIns(page, {isOffline: true});
  await openGroup(page);
  await pressButton(page, 'Back');
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await seedMessages(owner, group, ['Fourth']);

  await switchStandIns(page, {isOffline: false});

  await expect.poll(() => member.api.get('/chats')).toMatchObject([{unreadCount: 1}]);
  await expect(page.getByRole('tab', {name: 'Groups 1 unread'})).toBeVisible();
});

test('a message deleted before its acknowledgement is deleted for the crew', async ({page}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  const fetchMessages = async () => (await owner.api.get(`/groups/${group.id}/messages`)).messages;
  // After a message is sent, that connection delivers nothing more to the phone.
  await page.routeWebSocket(/socket\.io/, phoneSocket => {
    const serverSocket = phoneSocket.connectToServer();
    phoneSocket.onMessage(frame => {
      if (frame.includes('chat:send')) {
        serverSocket.onMessage(() => {});
      }
      serverSocket.send(frame);
    });
  });
  await openAppAtGroup(page, member);
  await sendChatMessage(page, 'Wrong group');
  await expect.poll(fetchMessages).toHaveLength(1);

  await pressButton(page, 'Wrong group');
  await pressButton(page, 'Delete message');
  await pressButton(page, 'Delete');

  await expect.poll(fetchMessages, {timeout: 30_000}).toEqual([]);
});

test('a deleted message disappears from another phone', async ({page, otherPage}) => {
  const {owner, member} = await createTwoRiderGroup();
  await openAppAtGroup(otherPage, member);
  await openAppAtGroup(page, owner);
  await sendChatMessage(page, 'Wrong group');
  await getVisibleText(otherPage, 'Wrong group').waitFor();

  await pressButton(page, 'Wrong group');
  await pressButton(page, 'Delete message');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(otherPage, 'No messages yet')).toBeVisible();
});

test('a long chat pages back to its first message with few rows mounted', async ({page}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  const texts = Array.from(
    {length: 160},
    (_, index) => `Message ${index + 1}${' braap'.repeat((index % 3) * 8)}`,
  );
  await seedMessages(owner, group, texts);
  await openAppAtGroup(page, member);
  await expect(getVisibleText(page, 'Message 160')).toBeInViewport();
  await getVisibleText(page, 'Message 160').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getVisibleText(page, 'Message 1')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [100]});

  await expect.poll(() => getChatMessages(page).count()).toBeLessThan(60);
});
