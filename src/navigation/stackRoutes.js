import {CONNECTION_ROUTES} from './routes/connections';
import {FOOD_ROUTES} from './routes/food';
import {GROUP_ROUTES} from './routes/groups';
import {RIDE_ROUTES} from './routes/rides';
import {SETTINGS_ROUTES} from './routes/settings';
import {TODAY_ROUTES} from './routes/today';
import {TRAINING_ROUTES} from './routes/training';

/**
 * The screens pushed over the tabs, each `{name, component, isForm?, isPaid?}`. A form slides up.
 * A paid route shows the Paywall to a lapsed rider.
 */
export const STACK_ROUTES = [
  ...TODAY_ROUTES,
  ...TRAINING_ROUTES,
  ...RIDE_ROUTES,
  ...FOOD_ROUTES,
  ...GROUP_ROUTES,
  ...SETTINGS_ROUTES,
  ...CONNECTION_ROUTES,
];
