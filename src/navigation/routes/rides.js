export const RIDE_ROUTES = [];
