import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {isScheduledByGroup} from '../rides/rides';
import {hasRideEnded} from '../rides/rideSchedule';

/** Returns the record id of the rider's own copy of a group ride. */
export function getRideCopyId(groupRideId) {
  return `group:${groupRideId}`;
}

/** Returns 'going', 'not_going' or null. */
export function getAttendance(groupRide, userId) {
  return groupRide.answers.find(answer => answer.userId === userId)?.attendance ?? null;
}

export function listGoingMembers(group, groupRide) {
  return group.members.filter(member => getAttendance(groupRide, member.userId) === 'going');
}

export function listUpcomingGroupRides(group, now) {
  return group.rides.filter(groupRide => !hasRideEnded(groupRide, now));
}

function buildCopyChanges({snapshot, group, groupRide, userId, now}) {
  const {dateTime, meetPoint, plannedMin, intensity} = groupRide;
  const attendance = getAttendance(groupRide, userId);
  const fields = {name: group.name, dateTime, meetPoint, plannedMin, intensity, attendance};
  const copyId = getRideCopyId(groupRide.id);
  const copy = snapshot.getRecord('rides', copyId);

  if (copy) {
    return isScheduledByGroup(copy) ? buildUpdateChanges('rides', copy, fields) : [];
  }
  // Creating a finished ride would restore one whose result the rider deleted.
  if (hasRideEnded(groupRide, now)) {
    return [];
  }
  const origin = {type: 'group', status: 'planned', groupId: group.id, groupRideId: groupRide.id};
  return [buildCreateChange('rides', copyId, {...origin, ...fields})];
}

function isCopyObsolete(copy, groups) {
  const group = groups.find(({id}) => id === copy.groupId);
  if (!group?.rides) {
    return !group;
  }
  if (group.rides.some(({id}) => id === copy.groupRideId)) {
    return false;
  }
  // An old ride is unlisted without being cancelled. One that the rider went on awaits its result.
  const isTooOldToBeListed = Date.parse(copy.dateTime) < Date.parse(group.ridesSince);
  return !(isTooOldToBeListed && copy.attendance === 'going');
}

/**
 * Returns the changes that make the rider's copies match `groups`, the server's complete list. The
 * groups of a lapsed rider have no `rides`, so only the copies from other groups are removed.
 */
export function buildGroupRideChanges({snapshot, groups, userId, now}) {
  const deletions = snapshot
    .listAll('rides')
    .filter(ride => isScheduledByGroup(ride) && isCopyObsolete(ride, groups))
    .map(ride => buildDeleteChange('rides', ride.id));
  const upserts = groups.flatMap(group =>
    (group.rides ?? []).flatMap(groupRide =>
      buildCopyChanges({snapshot, group, groupRide, userId, now}),
    ),
  );
  return [...deletions, ...upserts];
}
