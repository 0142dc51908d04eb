import {getProfile, PROFILE_ID} from '../../domain/profile';
import {buildCreateChange, buildUpdateChanges} from '../../domain/records/recordChanges';
import {getUnits} from '../../domain/units';
import {useRecordMutation} from './useRecordMutation';
import {useRecords} from './useRecords';
import {useServices} from './useServices';

/** Returns the rider's profile, which exists on every screen after Onboarding. */
export function useRiderProfile() {
  return useRecords(getProfile);
}

/** Returns the rider's display units; see src/domain/units.js. */
export function useUnits() {
  const {config} = useServices();
  return getUnits(useRiderProfile()?.unitSystem ?? config.defaultUnitSystem);
}

/** A mutation that takes the profile fields to set. */
export function useSaveProfile() {
  return useRecordMutation((fields, snapshot) => {
    const profile = getProfile(snapshot);
    return profile
      ? buildUpdateChanges('profiles', profile, fields)
      : [buildCreateChange('profiles', PROFILE_ID, fields)];
  });
}
