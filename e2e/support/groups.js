import {sendMessages, setDisplayName} from '../../dev/sampleGroup';
import {fillField, openApp, openTab, pressButton} from './app';
import {createRider} from './riders';

/** Creates "Mud Hounds" with an owner called Sam and a member called Jo. */
export async function createTwoRiderGroup({memberRecords} = {}) {
  const [owner, member] = await Promise.all([createRider(), createRider({records: memberRecords})]);
  await Promise.all([setDisplayName(owner, 'Sam'), setDisplayName(member, 'Jo')]);
  const group = await owner.api.post('/groups', {body: {name: 'Mud Hounds'}});
  await member.api.post('/memberships', {body: {code: group.code}});
  return {owner, member, group};
}

/** Adds a ride at `dateTime` that the member is going on, and returns the owner's actions too. */
export async function createGroupWithRide(dateTime) {
  const {owner, member, group} = await createTwoRiderGroup();
  const body = {dateTime, meetPoint: 'Old mill car park', plannedMin: 120, intensity: 3};
  const ride = await owner.api.post(`/groups/${group.id}/rides`, {body});
  const ridePath = `/groups/${group.id}/rides/${ride.id}`;
  await member.api.put(`${ridePath}/answer`, {body: {attendance: 'going'}});
  return {
    member,
    moveRide: fields => owner.api.put(ridePath, {body: {...body, ...fields}}),
    cancelRide: () => owner.api.delete(ridePath),
    removeMember: () => owner.api.delete(`/groups/${group.id}/members/${member.session.userId}`),
  };
}

/** The list is inverted, so its elements are in newest-first order. */
export function getChatMessages(page) {
  return page.getByRole('log').getByRole('button');
}

export function seedMessages(rider, group, texts) {
  return sendMessages(process.env.API_URL, rider, group, texts);
}

export async function openGroup(page) {
  await openTab(page, 'Groups');
  await pressButton(page, /^Mud Hounds/);
}

export async function openAppAtGroup(page, rider) {
  await openApp(page, {rider});
  await openGroup(page);
}

export async function sendChatMessage(page, text) {
  await fillField(page, 'Message the crew', text);
  await pressButton(page, 'Send');
}
