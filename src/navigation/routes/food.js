export const FOOD_ROUTES = [];
