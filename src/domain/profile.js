export const PROFILE_ID = 'me';

/** Returns the rider's profile, or undefined before Onboarding. */
export function getProfile(snapshot) {
  return snapshot.getRecord('profiles', PROFILE_ID);
}
