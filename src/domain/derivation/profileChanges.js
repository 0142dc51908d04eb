import {getProfile, PROFILE_ID} from '../profile';
import {buildCreateChange} from '../records/recordChanges';

const updateProfile = fields => ({
  operation: 'update',
  collection: 'profiles',
  id: PROFILE_ID,
  fields,
});

function buildWeightChanges({previousSnapshot, snapshot, today}) {
  const {weightKg} = getProfile(snapshot);
  const latestEntry = snapshot.listAll('weightEntries').at(-1);
  if (weightKg === latestEntry?.kg) {
    return [];
  }
  if (weightKg === getProfile(previousSnapshot)?.weightKg) {
    return latestEntry ? [updateProfile({weightKg: latestEntry.kg})] : [];
  }
  // After a change of time zone the latest entry can be dated tomorrow, and would undo the edit.
  const date = latestEntry?.date > today ? latestEntry.date : today;
  return [buildCreateChange('weightEntries', date, {date, kg: weightKg})];
}

/**
 * Returns the changes that keep the profile's weight equal to the latest weight entry, and that
 * reset the weight-trend adjustment when the goal differs between the two snapshots.
 */
export function buildProfileChanges({previousSnapshot, snapshot, today}) {
  const {goal, goalStartDate} = getProfile(snapshot);
  const previousGoal = getProfile(previousSnapshot)?.goal ?? goal;
  const isResetNeeded = goal !== previousGoal && goalStartDate !== today;
  return [
    ...buildWeightChanges({previousSnapshot, snapshot, today}),
    ...(isResetNeeded ? [updateProfile({goalStartDate: today})] : []),
  ];
}
