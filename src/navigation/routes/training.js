export const TRAINING_ROUTES = [];
