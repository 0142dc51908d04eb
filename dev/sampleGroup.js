import {v4 as createUuid} from 'uuid';
import {addDays, getWeekStart, toLocalDate, toOffsetDateTime} from '../src/domain/dates';
import {createSocket} from '../src/platform/socket';
import {setEntitlement, signInTestRider} from './testRiders';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;

const CREW = [
  {displayName: 'Mika', band: 'steady', workoutDayOffset: 0, attendance: 'going'},
  {displayName: 'Jo', band: 'back_off', workoutDayOffset: -3, attendance: 'not_going'},
  {displayName: 'Dani', band: 'push', workoutDayOffset: -1, attendance: 'going'},
  {displayName: 'Robin', band: null, workoutDayOffset: -9, attendance: 'going'},
];

/** `rideDayOffset` counts from this week's Monday. */
const MUD_HOUNDS = {
  name: 'Mud Hounds',
  rideDayOffset: 12,
  rideTime: '09:00',
  meetPoint: 'Old mill car park',
  conversation: [
    ['Sam', 'Saturday is on. Two hours, steady pace, nobody gets left behind.'],
    ['Jo', 'Sitting this one out. My wrist still remembers that log.'],
    ['Mika', 'River crossing is washed out.'],
    ['Mika', 'North trail instead?'],
    ['Dani', 'Works for me. I’ll bring the tow strap.'],
  ],
};

/** Emits `event` once per payload from a socket of its own, as another phone of `rider` would. */
async function emitSocketEvents(apiUrl, rider, event, payloads) {
  const socket = createSocket(apiUrl, () => ({token: rider.session.token})).connect();
  try {
    for (const payload of payloads) {
      const {error} = await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(event, payload);
      if (error) {
        throw new Error(`The server refused ${event}: ${error.message}`);
      }
    }
  } finally {
    socket.disconnect();
  }
}

export function sendMessages(apiUrl, rider, group, texts) {
  const payloads = texts.map(text => ({groupId: group.id, clientId: createUuid(), text}));
  return emitSocketEvents(apiUrl, rider, 'chat:send', payloads);
}

export function setDisplayName({api}, displayName) {
  return api.put('/account/display-name', {body: {displayName}});
}

/** Gives the entitled `owner` a group with statuses, a chat and a ride. Returns `{group, riders}`. */
export async function createSampleGroup(apiUrl, owner, details = MUD_HOUNDS) {
  const {name, rideDayOffset, rideTime, meetPoint, conversation} = details;
  const today = toLocalDate(Date.now());
  await setDisplayName(owner, 'Sam');
  const group = await owner.api.post('/groups', {body: {name}});
  const ride = await owner.api.post(`/groups/${group.id}/rides`, {
    body: {
      dateTime: toOffsetDateTime(`${addDays(getWeekStart(today), rideDayOffset)}T${rideTime}`),
      meetPoint,
      plannedMin: 120,
      intensity: 3,
    },
  });

  const riders = {Sam: owner};
  for (const {displayName, band, workoutDayOffset, attendance} of CREW) {
    const rider = await signInTestRider(apiUrl, `${owner.name}-${displayName.toLowerCase()}`);
    await setEntitlement(rider, 'active');
    await setDisplayName(rider, displayName);
    await rider.api.post('/memberships', {body: {code: group.code}});
    await rider.api.put(`/groups/${group.id}/rides/${ride.id}/answer`, {body: {attendance}});
    const status = {band, lastWorkoutDate: addDays(today, workoutDayOffset)};
    await emitSocketEvents(apiUrl, rider, 'status:update', [status]);
    riders[displayName] = rider;
  }
  for (const [displayName, text] of conversation) {
    await sendMessages(apiUrl, riders[displayName], group, [text]);
  }
  return {group, riders};
}
