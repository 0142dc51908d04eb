export const STRAVA_CONNECTION = {status: 'connected', isAvailable: true, hasPrivateAccess: true};

/** Returns the `routes` of a connected rider, with `listActivities` as the handler of the list. */
export const createStravaRoutes = listActivities => ({
  'GET /strava/connection': () => STRAVA_CONNECTION,
  'GET /strava/activities': listActivities,
});
