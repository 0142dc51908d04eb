import {billing} from './billing';

test('offers only the trial', async () => {
  expect(await billing.getOffers()).toEqual([{planId: 'trial', trialDays: 7}]);
});

test('leaves the end of the trial to the server', async () => {
  expect(await billing.purchase('trial')).toEqual({state: 'trial', expiresAt: null});
});

test.each(['monthly', 'yearly'])('refuses the %s plan', async planId => {
  await expect(billing.purchase(planId)).rejects.toMatchObject({code: 'purchases_unavailable'});
});

test('refuses to restore purchases', async () => {
  await expect(billing.restore()).rejects.toMatchObject({code: 'purchases_unavailable'});
});
