import {v4 as createUuid} from 'uuid';
import {DAY_MS} from '../src/domain/dates';

const DEFAULT_DAY_COUNTS = {trial: 7, active: 365, expired: -1};

/** Returns an entitlement with a receipt that the dev server's fake verifier confirms. */
export function createFakeEntitlement(state, dayCount = DEFAULT_DAY_COUNTS[state]) {
  const expiresAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  return {
    state,
    expiresAt,
    receipt: JSON.stringify({transactionId: createUuid(), state, expiresAt}),
  };
}
