export const PROFILE_ID = 'me';
export const ADULT_AGE = 18;

/** Returns the rider's profile, or undefined before Onboarding. */
export function getProfile(snapshot) {
  return snapshot.getRecord('profiles', PROFILE_ID);
}

export function isAdult({age}) {
  return age >= ADULT_AGE;
}
