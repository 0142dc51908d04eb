import isEqual from 'fast-deep-equal';
import {addDays} from '../dates';
import {getProfile} from '../profile';
import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';

/** Each start date of the profile, and the fields that have been unchanged since that day. */
const FIELDS_BY_START_DATE = {
  bodyStartDate: ['weightKg', 'heightCm', 'age', 'sex'],
  goalStartDate: ['goal'],
  energyStartDate: ['weightGoal', 'acceptedExpenditure'],
};

// Another time zone can date a record tomorrow. A later date comes from a wrong clock.
const getLastValidDate = today => addDays(today, 1);

function getStartDates({previousProfile, profile, today}) {
  const lastValidDate = getLastValidDate(today);
  const isChanged = name => previousProfile && !isEqual(previousProfile[name], profile[name]);
  return Object.fromEntries(
    Object.entries(FIELDS_BY_START_DATE)
      .filter(([dateName, names]) => names.some(isChanged) || profile[dateName] > lastValidDate)
      .map(([dateName]) => [dateName, today]),
  );
}

/** Returns the part of buildProfileChanges that reads no weight entry. */
export function buildStartDateChanges({previousSnapshot, snapshot, today}) {
  const [previousProfile, profile] = [previousSnapshot, snapshot].map(getProfile);
  return profile
    ? buildUpdateChanges('profiles', profile, getStartDates({previousProfile, profile, today}))
    : [];
}

/**
 * Returns the changes that keep the profile's weight equal to the latest weight entry, and its
 * start dates current. `previousSnapshot` determines which of the two weights the rider edited.
 */
export function buildProfileChanges({previousSnapshot, snapshot, today}) {
  const [previousProfile, profile] = [previousSnapshot, snapshot].map(getProfile);
  const lastValidDate = getLastValidDate(today);
  const latestEntry = snapshot
    .listAll('weightEntries')
    .findLast(entry => entry.date <= lastValidDate);
  const isWeightEdited = profile.weightKg !== previousProfile?.weightKg;
  // A weigh-in replaces the entry of its day, so deleting it can leave no entry at all.
  const typedWeightKg = isWeightEdited
    ? profile.weightKg
    : (profile.typedWeightKg ?? profile.weightKg);
  const weightKg = isWeightEdited || !latestEntry ? typedWeightKg : latestEntry.kg;

  const date = latestEntry?.date > today ? latestEntry.date : today;
  const isEntryRequired = isWeightEdited && weightKg !== latestEntry?.kg;
  const startDates = getStartDates({previousProfile, profile: {...profile, weightKg}, today});
  return [
    ...(isEntryRequired ? [buildCreateChange('weightEntries', date, {date, kg: weightKg})] : []),
    ...buildUpdateChanges('profiles', profile, {
      weightKg,
      typedWeightKg: typedWeightKg === weightKg ? null : typedWeightKg,
      ...startDates,
    }),
  ];
}
