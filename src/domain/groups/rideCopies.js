// A copy is the rider's record of a group ride. It is scheduled while the group controls its time,
// and the rider's own once it has a result or the rider missed the ride.
import {MINUTE_MS} from '../dates';
import {groupItems} from '../groupItems';
import {buildCreateChange, buildDeleteChange, buildUpdateChanges} from '../records/recordChanges';
import {isScheduledByGroup} from '../rides/rides';
import {hasRideEnded} from '../rides/rideSchedule';
import {pickSchedule} from './groupRideResults';
import {getAttendance} from './groupRides';

function listCopies(snapshot, groupRideId) {
  return snapshot.listAll('rides').filter(ride => ride.groupRideId === groupRideId);
}

function findOverlappingCopy(copies, groupRide) {
  return copies.find(copy => {
    const offsetMin = (Date.parse(groupRide.dateTime) - Date.parse(copy.dateTime)) / MINUTE_MS;
    return offsetMin < copy.plannedMin && -offsetMin < groupRide.plannedMin;
  });
}

/** Skips a result from before a move. Removing that result leaves two scheduled copies. */
function selectCurrentCopy(copies, groupRide) {
  const scheduledCopies = copies.filter(isScheduledByGroup);
  const ownCopies = copies.filter(copy => !isScheduledByGroup(copy));
  return findOverlappingCopy([...ownCopies, ...scheduledCopies], groupRide) ?? scheduledCopies[0];
}

/** Returns the copy that represents `groupRide` at its current time, if there is one. */
export function findCurrentCopy(snapshot, groupRide) {
  return selectCurrentCopy(listCopies(snapshot, groupRide.id), groupRide);
}

export function findScheduledCopy(snapshot, groupRideId) {
  return listCopies(snapshot, groupRideId).find(isScheduledByGroup);
}

/** Two phones with the same records choose the same id. */
function getUnusedCopyId(groupRide, copies, copyNumber = 1) {
  const id = copyNumber === 1 ? `group:${groupRide.id}` : `group:${groupRide.id}:${copyNumber}`;
  const isUsed = copies.some(copy => copy.id === id);
  return isUsed ? getUnusedCopyId(groupRide, copies, copyNumber + 1) : id;
}

function getCopyFields({group, groupRide, userId, isEntitled}) {
  const {dateTime, plannedMin, meetPoint} = groupRide;
  return isEntitled
    ? {name: group.name, ...pickSchedule(groupRide), attendance: getAttendance(groupRide, userId)}
    : {name: group.name, dateTime, plannedMin, ...(meetPoint && {meetPoint})};
}

function buildListedRideChanges({copies, group, groupRide, userId, isEntitled, now}) {
  const fields = getCopyFields({group, groupRide, userId, isEntitled});
  const currentCopy = selectCurrentCopy(copies, groupRide);

  if (currentCopy) {
    return copies
      .filter(isScheduledByGroup)
      .flatMap(copy =>
        copy === currentCopy
          ? buildUpdateChanges('rides', copy, fields)
          : [buildDeleteChange('rides', copy.id)],
      );
  }
  // Creating a finished ride would restore one whose result the rider deleted.
  if (!isEntitled || hasRideEnded(groupRide, now)) {
    return [];
  }
  const origin = {type: 'group', status: 'planned', groupId: group.id, groupRideId: groupRide.id};
  return [buildCreateChange('rides', getUnusedCopyId(groupRide, copies), {...origin, ...fields})];
}

function isCopyObsolete(copy, groups) {
  const group = groups.find(({id}) => id === copy.groupId);
  if (!group) {
    return true;
  }
  if (group.rides.some(({id}) => id === copy.groupRideId)) {
    return false;
  }
  // An old ride is unlisted without being cancelled. One that the rider went on awaits its result.
  const isTooOldToBeListed = Date.parse(copy.dateTime) < Date.parse(group.ridesSince);
  return !(isTooOldToBeListed && copy.attendance === 'going');
}

/**
 * Returns the changes that make the rider's copies match `groups`, the response of GET /groups. For
 * a lapsed rider it is that of GET /group-schedules, and no copy is added.
 */
export function buildGroupRideChanges({snapshot, groups, userId, isEntitled, now}) {
  const allCopies = snapshot.listAll('rides').filter(ride => ride.groupRideId);
  const copiesByRideId = groupItems(allCopies, copy => copy.groupRideId);
  const deletions = allCopies
    .filter(copy => isScheduledByGroup(copy) && isCopyObsolete(copy, groups))
    .map(copy => buildDeleteChange('rides', copy.id));
  const listedRideChanges = groups.flatMap(group =>
    group.rides.flatMap(groupRide => {
      const copies = copiesByRideId.get(groupRide.id) ?? [];
      return buildListedRideChanges({copies, group, groupRide, userId, isEntitled, now});
    }),
  );
  return [...deletions, ...listedRideChanges];
}

export function buildAnswerChanges(snapshot, groupRideId, attendance) {
  const copy = findScheduledCopy(snapshot, groupRideId);
  return copy ? buildUpdateChanges('rides', copy, {attendance}) : [];
}

/** Makes `copy` the rider's own cancelled ride, which they can restore or delete. */
export function buildMissedRideChanges(copy) {
  return buildUpdateChanges('rides', copy, {status: 'cancelled'});
}
