/** The key of every query. Invalidating a key also invalidates the keys that start with it. */
export const QUERY_KEYS = {
  cameraPermission: ['cameraPermission'],
  crashReport: ['crashReport'],
  entitlement: ['entitlement'],
  foodSearch: query => ['foodSearch', query],
  isTrialOfferClosed: ['isTrialOfferClosed'],
  modelConsent: ['modelConsent'],
  offers: ['offers'],
  pendingReceipt: ['pendingReceipt'],
  reminderSettings: ['reminderSettings'],
  timerAlertPermission: ['timerAlertPermission'],
  workoutClock: ['workoutClock'],

  allConnections: ['connections'],
  connection: provider => ['connections', provider],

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
