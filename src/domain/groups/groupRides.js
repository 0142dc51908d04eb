import {hasRideEnded} from '../rides/rideSchedule';

/** Returns 'going', 'not_going' or null. */
export function getAttendance(groupRide, userId) {
  return groupRide.answers.find(answer => answer.userId === userId)?.attendance ?? null;
}

/** `attendance` is a value of getAttendance. */
export function listMembersByAttendance(group, groupRide, attendance) {
  return group.members.filter(member => getAttendance(groupRide, member.userId) === attendance);
}

export function listUpcomingGroupRides(group, now) {
  return group.rides.filter(groupRide => !hasRideEnded(groupRide, now));
}
