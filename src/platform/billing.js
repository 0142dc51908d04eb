import {CodedError} from '../domain/CodedError';

/**
 * @typedef {{state: 'trial' | 'active' | 'expired', expiresAt: ?string, receipt?: string}} Entitlement
 * @typedef {{planId: 'trial', trialDays: number}
 *   | {planId: 'monthly' | 'yearly', price: number, formattedPrice: string}} Offer
 * @typedef {object} Billing
 * @property {() => Promise<Offer[]>} getOffers
 * @property {(planId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 */

const TRIAL_OFFER = {planId: 'trial', trialDays: 7};

function createUnavailableError() {
  return new CodedError({
    code: 'purchases_unavailable',
    message: 'services.billing has no store implementation',
  });
}

/**
 * Billing without a store: it offers the trial, whose end the server sets.
 * @type {Billing}
 */
export const billing = {
  getOffers: async () => [TRIAL_OFFER],
  async purchase(planId) {
    if (planId !== TRIAL_OFFER.planId) {
      throw createUnavailableError();
    }
    return {state: 'trial', expiresAt: null};
  },
  restore: () => Promise.reject(createUnavailableError()),
  getEntitlement: async () => ({state: 'expired', expiresAt: null}),
};
