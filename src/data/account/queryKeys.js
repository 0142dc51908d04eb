/** The key of every query. Invalidating a key also invalidates the keys that start with it. */
export const QUERY_KEYS = {
  cameraPermission: ['cameraPermission'],
  crashReport: ['crashReport'],
  declinedOfferKey: ['declinedOfferKey'],
  entitlement: ['entitlement'],
  foodSearch: query => ['foodSearch', query],
  isSetupOfferSkipped: ['isSetupOfferSkipped'],
  isTrialOfferClosed: ['isTrialOfferClosed'],
  modelConsent: ['modelConsent'],
  offers: ['offers'],
  pendingReceipt: ['pendingReceipt'],
  reminderSettings: ['reminderSettings'],
  timerAlertPermission: ['timerAlertPermission'],
  tracks: recordings => ['tracks', recordings],
  workoutClock: ['workoutClock'],

  connection: provider => ['connections', provider],
  lastImport: provider => ['connections', provider, 'lastImport'],

  allGroupData: ['groups'],
  blockedRiders: ['groups', 'blocks'],
  chats: ['groups', 'chats'],
  displayName: ['groups', 'displayName'],
  groupNames: ['groups', 'names'],
  groups: ['groups', 'list'],
  groupSchedules: ['groups', 'schedules'],
  messages: groupId => ['groups', 'messages', groupId],
  rideNotices: ['groups', 'rideNotices'],
};

/**
 * By the first part of a persisted query's key: the oldest release whose stored data this one can
 * read. Raise it when the app starts to need a new field. Unlisted keys hold the phone's own
 * state, which cannot be fetched again, and are always kept.
 */
export const OLDEST_READABLE_VERSIONS = {
  connections: '0.1.0',
  entitlement: '0.1.0',
  groups: '0.1.0',
  isTrialOfferClosed: '0.1.0',
  modelConsent: '0.1.0',
  pendingReceipt: '0.1.0',
};
