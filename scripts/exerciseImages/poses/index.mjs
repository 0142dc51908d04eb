import {BALANCE_ILLUSTRATIONS} from './balance.mjs';
import {CARDIO_ILLUSTRATIONS} from './cardio.mjs';
import {CORE_ILLUSTRATIONS} from './core.mjs';
import {GRIP_ILLUSTRATIONS} from './grip.mjs';
import {LEG_ILLUSTRATIONS} from './legs.mjs';
import {MOBILITY_ILLUSTRATIONS} from './mobility.mjs';
import {PULL_ILLUSTRATIONS} from './pull.mjs';
import {PUSH_ILLUSTRATIONS} from './push.mjs';
import {RIDER_ILLUSTRATIONS} from './rider.mjs';
import {WEIGHTED_LEG_ILLUSTRATIONS} from './weightedLegs.mjs';

/** The illustration of each exercise, by catalog id. */
export const ILLUSTRATIONS = {
  ...LEG_ILLUSTRATIONS,
  ...WEIGHTED_LEG_ILLUSTRATIONS,
  ...PULL_ILLUSTRATIONS,
  ...PUSH_ILLUSTRATIONS,
  ...GRIP_ILLUSTRATIONS,
  ...CORE_ILLUSTRATIONS,
  ...BALANCE_ILLUSTRATIONS,
  ...CARDIO_ILLUSTRATIONS,
  ...MOBILITY_ILLUSTRATIONS,
  ...RIDER_ILLUSTRATIONS,
};
