// Builders for the bodies that the group routes and events carry.
import {toOffsetDateTime} from '../src/domain/dates';

export function buildMember(userId, fields) {
  return {
    userId,
    displayName: userId,
    band: null,
    lastWorkoutDate: null,
    updatedAt: null,
    ...fields,
  };
}

export function buildGroupRide(fields) {
  return {
    id: 'ride-1',
    groupId: 'group-1',
    dateTime: '2099-06-26T09:00:00+02:00',
    meetPoint: 'Old mill car park',
    plannedMin: 120,
    intensity: 3,
    answers: [],
    ...fields,
  };
}

export function buildGroup(fields) {
  return {
    id: 'group-1',
    name: 'Mud Hounds',
    ownerId: 'Jo',
    code: null,
    members: [buildMember('Jo')],
    rides: [],
    ridesSince: '2020-01-01T00:00:00Z',
    ...fields,
  };
}

export function buildMessage(id, fields) {
  return {
    id,
    groupId: 'group-1',
    userId: 'Jo',
    displayName: 'Jo',
    clientId: `client-${id}`,
    text: `Message ${id}`,
    createdAt: '2026-06-15T08:00:00',
    ...fields,
  };
}

/** Builds a move of buildGroupRide's ride to the next day, in the phone's zone. */
export function buildRideChange(fields) {
  return {
    kind: 'moved',
    dateTime: toOffsetDateTime('2099-06-27T10:00'),
    meetPoint: 'Old mill car park',
    previousDateTime: toOffsetDateTime('2099-06-26T09:00'),
    previousMeetPoint: 'Old mill car park',
    ...fields,
  };
}
