import {DAY_MS} from '../dates';

const OFFLINE_GRACE_MS = 3 * DAY_MS;

/**
 * Whether paid features are unlocked. The server reports `expired` once `expiresAt` has passed, so
 * an `active` entitlement past that time means the phone has not reached it to learn of a renewal.
 */
export function isEntitlementValid(entitlement, now) {
  if (!entitlement || entitlement.state === 'expired') {
    return false;
  }
  const graceMs = entitlement.state === 'active' ? OFFLINE_GRACE_MS : 0;
  return now < Date.parse(entitlement.expiresAt) + graceMs;
}
