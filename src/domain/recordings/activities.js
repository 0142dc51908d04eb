// An activity is one stretch of riding, with every copy of its recording: `{id, recordings, startMs,
// endMs, startTime, endTime, ...measurements}`. Activities are computed, never stored.
import {sumValues} from '../statistics';
import {getValidMeasurements, MEASUREMENT_DECIMALS} from './recordings';

/** Of two copies, the values of the earlier provider count. A file has the device's own totals. */
const PROVIDERS = ['file', 'strava', 'health'];
const MIN_OVERLAP_RATIO = 0.5;
// Barometric and GPS altitude differ far more than two GPS distances do.
const TOLERANCES = {
  distanceKm: {ratio: 0.2, absolute: 1},
  elevationM: {ratio: 0.4, absolute: 100},
};

export const compareIds = (first, second) =>
  Number(first.id > second.id) - Number(first.id < second.id);
const compareStarts = (first, second) =>
  first.startMs - second.startMs || compareIds(first, second);

/** Whether more than half of the time of `activity` is shared with `other`. */
function isMostlyInside(activity, other) {
  const overlapMs =
    Math.min(activity.endMs, other.endMs) - Math.max(activity.startMs, other.startMs);
  return overlapMs > (activity.endMs - activity.startMs) * MIN_OVERLAP_RATIO;
}

/** Whether either activity lies mostly inside the other. */
export function isOverlapping(first, second) {
  return (
    first.startMs < second.endMs &&
    second.startMs < first.endMs &&
    (isMostlyInside(first, second) || isMostlyInside(second, first))
  );
}

/** A value of 0 comes from a device without the sensor, so it contradicts nothing. */
function isWithinTolerance(first, second, {ratio, absolute}) {
  const tolerance = Math.max(absolute, ratio * Math.max(first, second));
  return !first || !second || Math.abs(first - second) <= tolerance;
}

function isCopy(first, second) {
  return (
    isMostlyInside(first, second) &&
    isMostlyInside(second, first) &&
    Object.entries(TOLERANCES).every(([name, tolerance]) =>
      isWithinTolerance(first[name], second[name], tolerance),
    )
  );
}

function createActivity(copies) {
  const recordings = [...copies].sort(
    (first, second) =>
      PROVIDERS.indexOf(first.provider) - PROVIDERS.indexOf(second.provider) ||
      compareIds(first, second),
  );
  const [{id, startTime, endTime}] = recordings;
  const activity = {id, recordings, startTime, endTime};
  Object.keys(MEASUREMENT_DECIMALS).forEach(name => {
    activity[name] = (recordings.find(recording => recording[name]) ?? recordings[0])[name] ?? null;
  });
  return {...activity, startMs: Date.parse(startTime), endMs: Date.parse(endTime)};
}

/** Groups the copies among `recordings` into activities, oldest first. */
export function groupActivities(recordings) {
  const groups = [];
  let openGroups = [];
  recordings
    .map(recording => createActivity([recording]))
    .sort(compareStarts)
    .forEach(activity => {
      openGroups = openGroups.filter(([first]) => first.endMs > activity.startMs);
      const group = openGroups.find(([first]) => isCopy(first, activity));
      if (group) {
        group.push(activity);
      } else {
        groups.push([activity]);
        openGroups.push(groups.at(-1));
      }
    });
  return groups.map(group =>
    group.length === 1 ? group[0] : createActivity(group.flatMap(activity => activity.recordings)),
  );
}

/** Of `activities` that overlap, keeps the longest, so that no time counts twice. Oldest first. */
export function selectDistinctActivities(activities) {
  const distinctActivities = [];
  [...activities]
    .sort(
      (first, second) =>
        second.distanceKm - first.distanceKm ||
        second.durationMin - first.durationMin ||
        compareIds(first, second),
    )
    .forEach(activity => {
      if (!distinctActivities.some(other => isOverlapping(activity, other))) {
        distinctActivities.push(activity);
      }
    });
  return distinctActivities.sort(compareStarts);
}

/** Returns the start, end and measurements of a ride made of `recordings`, or null for none. */
export function sumRecordings(recordings) {
  const activities = selectDistinctActivities(groupActivities(recordings));
  if (activities.length === 0) {
    return null;
  }
  const sumField = name =>
    activities.some(activity => activity[name] !== null)
      ? sumValues(activities.map(activity => activity[name]))
      : null;
  const getHeartRateWeight = ({avgHr, durationMin}) => (avgHr ? durationMin || 1 : 0);
  const weightedHr = sumValues(activities.map(item => item.avgHr * getHeartRateWeight(item)));
  return {
    startTime: activities[0].startTime,
    endTime: activities.at(-1).endTime,
    ...getValidMeasurements({
      distanceKm: sumField('distanceKm'),
      elevationM: sumField('elevationM'),
      durationMin: sumField('durationMin'),
      avgHr: weightedHr / sumValues(activities.map(getHeartRateWeight)),
    }),
  };
}

export function listRecordings(activities) {
  return activities.flatMap(activity => activity.recordings);
}
