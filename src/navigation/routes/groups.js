export const GROUP_ROUTES = [];
