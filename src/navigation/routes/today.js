export const TODAY_ROUTES = [];
