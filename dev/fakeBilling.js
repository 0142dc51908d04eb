import {CodedError} from '../src/domain/CodedError';
import {devSettings} from './devSettings';
import {createFakeEntitlement} from './fakeReceipts';

const SLOW_DELAY_MS = 4000;
const NO_ENTITLEMENT = {state: 'expired', expiresAt: null};
const PLAN_DAY_COUNTS = {monthly: 30, yearly: 365};
const OFFERS = [
  {planId: 'trial', trialDays: 7},
  {planId: 'yearly', price: 59.99, formattedPrice: '$59.99'},
  {planId: 'monthly', price: 9.99, formattedPrice: '$9.99'},
];
const ERROR_CODES = {failing: 'billing_failed', pending: 'purchase_pending'};

async function simulateLatency() {
  if (devSettings.getState().billingMode === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
  }
}

async function simulateTransaction() {
  await simulateLatency();
  const {billingMode} = devSettings.getState();
  if (billingMode in ERROR_CODES) {
    throw new CodedError({
      code: ERROR_CODES[billingMode],
      message: `billingMode is ${billingMode}`,
    });
  }
}

const getEntitlement = async () => devSettings.getState().storeEntitlement ?? NO_ENTITLEMENT;

/** @type {import('../src/platform/billing').Billing} */
export const fakeBilling = {
  getEntitlement,

  async getOffers() {
    await simulateLatency();
    return OFFERS;
  },

  async purchase(planId) {
    await simulateTransaction();
    const storeEntitlement =
      planId === 'trial'
        ? {state: 'trial', expiresAt: createFakeEntitlement('trial').expiresAt}
        : createFakeEntitlement('active', PLAN_DAY_COUNTS[planId]);
    devSettings.setState({storeEntitlement});
    return storeEntitlement;
  },

  async restore() {
    await simulateTransaction();
    return getEntitlement();
  },
};
