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
