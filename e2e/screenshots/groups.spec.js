import {test} from '@playwright/test';
import {createSampleGroup, setDisplayName} from '../../dev/sampleGroup';
import {setEntitlement} from '../../dev/testRiders';
import {addDays, toOffsetDateTime} from '../../src/domain/dates';
import {
  fillField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  switchStandIns,
} from '../support/app';
import {
  createGroupWithRide,
  createTwoRiderGroup,
  openAppAtGroup,
  openGroup,
  seedMessages,
  sendChatMessage,
} from '../support/groups';
import {createRider, TODAY} from '../support/riders';
import {captureScreen} from './captureScreen';

async function captureWhenVisible(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `groups-${name}`);
}

async function openSampleGroups(page) {
  const rider = await createRider({historyDayCount: 14});
  await createSampleGroup(process.env.API_URL, rider);
  await rider.api.post('/groups', {body: {name: 'Track Tuesdays'}});
  await openApp(page, {rider});
  await openTab(page, 'Groups');
}

test('first group', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  await openTab(page, 'Groups');
  await captureWhenVisible(page, 'Ride with your crew', 'empty');
  await pressButton(page, 'Join');
  await fillField(page, 'Group code', '000 000');
  await fillField(page, 'Your name', 'Sam');
  await pressButton(page, 'Join group');
  await captureWhenVisible(page, /^No group has that code/, 'join-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Create a group');
  await fillField(page, 'Group name', 'Mud Hounds');
  await captureScreen(page, 'groups-create');
  await pressButton(page, 'Create group');
  await captureWhenVisible(page, 'It’s just you so far', 'group-new');
  await pressButton(page, 'Invite your crew');
  await fillField(page, 'Or invite by email', `rider${Date.now()}@example.com`);
  await pressButton(page, 'Send email');
  await captureWhenVisible(page, /^Invitation on its way/, 'invite');
});

test('crew and chat', async ({page}) => {
  await openSampleGroups(page);
  await captureWhenVisible(page, /^Dani: /, 'list');
  await openGroup(page);
  await captureWhenVisible(page, 'I’m in', 'group-unanswered');
  await pressButton(page, 'I’m in');
  await captureWhenVisible(page, 'Going', 'group');
  await switchStandIns(page, {isOffline: true});
  await sendChatMessage(page, 'North trail it is. See you at 9.');
  await captureWhenVisible(page, 'Sends when you’re back online', 'chat-offline');
  await switchStandIns(page, {isOffline: false});
  await pressButton(page, 'Show crew and rides');
  await captureScreen(page, 'groups-group-expanded');
  await pressButton(page, 'North trail instead?');
  await captureWhenVisible(page, 'Block rider', 'message-actions');
});

test('rides and details', async ({page}) => {
  await openSampleGroups(page);
  await openGroup(page);
  await pressButton(page, 'Schedule ride');
  await pressButton(page, 'Send to the crew');
  await captureWhenVisible(page, 'Fill this in.', 'ride-form');
  await fillField(page, 'Meeting point', 'Quarry gate');
  await pressButton(page, 'Send to the crew');
  await getVisibleText(page, /\+1 more$/).waitFor();
  await pressButton(page, 'I’m in');
  await pressButton(page, 'Going');
  await captureWhenVisible(page, 'Your pre-ride plan', 'rides');
  await page.getByRole('button', {name: 'Edit group ride'}).first().click();
  await captureWhenVisible(page, 'Save changes', 'ride-edit');
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Your pre-ride plan'}).first().click();
  await captureWhenVisible(page, 'Are you going?', 'pre-ride');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Group details');
  await captureWhenVisible(page, 'Crew', 'details');
  for (const [buttonName, name] of [
    ['Remove Mika', 'remove-member'],
    ['Rename group', 'rename'],
    ['Delete group', 'delete'],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, `groups-${name}`);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'Leave group');
  await captureWhenVisible(page, 'Leave Mud Hounds?', 'leave');
  await page.reload();
  await openTab(page, 'Ride');
  await captureScreen(page, 'groups-ride-tab');
});

test('moved and cancelled ride', async ({page}) => {
  const {member, moveRide, cancelRide} = await createGroupWithRide(
    toOffsetDateTime(`${addDays(TODAY, 2)}T09:00`),
  );
  await openApp(page, {rider: member});
  await moveRide({dateTime: `${addDays(TODAY, 3)}T10:30:00+05:45`, meetPoint: 'Quarry gate'});
  await captureWhenVisible(page, 'Mud Hounds ride moved', 'today-moved');
  await pressButton(page, /^Dismiss/);
  await openGroup(page);
  await captureWhenVisible(page, 'Sam scheduled a ride', 'chat-moved');
  await cancelRide();
  await captureWhenVisible(page, 'Sam cancelled a ride', 'chat-cancelled');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await captureWhenVisible(page, 'Mud Hounds ride cancelled', 'today-cancelled');
});

test('invitation link', async ({page}) => {
  const {group} = await createTwoRiderGroup();
  await page.goto(`${process.env.API_URL}/join/${group.code}`);
  await captureScreen(page, 'groups-join-page');
  const deepLink = await page.getByRole('link', {name: 'Open in Roost'}).getAttribute('href');
  await openApp(page, {rider: await createRider()});
  await page.evaluate(url => globalThis.standIns.simulateDeepLink(url), deepLink);
  await captureWhenVisible(page, 'Join a group', 'join-link');
});

test('long content, a block and removal', async ({page}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  const name = 'Mud Hounds of the Upper Valley Hard Enduro Society';
  await owner.api.patch(`/groups/${group.id}`, {body: {name}});
  await setDisplayName(owner, 'Maximiliane Featherstonehaugh-Lindqvist');
  await seedMessages(owner, group, ['Bring spare levers. '.repeat(9), `Br${'a'.repeat(70)}p`]);
  await openApp(page, {rider: member});
  await openTab(page, 'Groups');
  await captureWhenVisible(page, /^Maximiliane/, 'list-long');
  await openGroup(page);
  await captureWhenVisible(page, /^Braaa/, 'group-long');
  await pressButton(page, 'Group rides');
  await captureWhenVisible(page, 'No rides planned', 'rides-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Braaa/);
  await pressButton(page, 'Block rider');
  await pressButton(page, 'Block');
  await pressButton(page, 'Group details');
  await getVisibleText(page, 'Unblock').waitFor();
  await page.getByRole('status').waitFor({state: 'hidden'});
  await getVisibleText(page, 'Leave group').scrollIntoViewIfNeeded();
  await captureScreen(page, 'groups-details-member');
  await owner.api.delete(`/groups/${group.id}/members/${member.session.userId}`);
  await captureWhenVisible(page, 'Back to Groups', 'removed');
});

test('refused message and locked tab', async ({page}) => {
  const {member} = await createTwoRiderGroup();
  await openAppAtGroup(page, member);
  await page.route('**/entitlement', route => route.abort());
  await setEntitlement(member, 'expired');
  await sendChatMessage(page, 'Anyone riding tonight?');
  await captureWhenVisible(page, /^Not sent/, 'chat-failed');
  await page.unroute('**/entitlement');
  await page.reload();
  await openTab(page, 'Groups');
  await captureWhenVisible(page, 'Leave', 'locked');
});

test('loading and server error', async ({page}) => {
  const pendingRoutes = [];
  await page.route('**/groups', route => pendingRoutes.push(route));
  await openApp(page, {rider: await createRider()});
  await openTab(page, 'Groups');
  await captureScreen(page, 'groups-loading');
  await pendingRoutes.at(-1).fulfill({status: 503});
  await captureWhenVisible(page, 'Retry', 'error');
});
