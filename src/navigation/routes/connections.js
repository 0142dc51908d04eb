export const CONNECTION_ROUTES = [];
