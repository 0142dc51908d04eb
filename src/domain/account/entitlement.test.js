import {isEntitlementValid} from './entitlement';

const expiresAt = '2027-06-15T12:00:00Z';

test.each([
  ['trial', '2027-06-15T11:59:00Z', true],
  ['trial', '2027-06-15T12:00:00Z', false],
  ['active', '2027-06-18T11:59:00Z', true],
  ['active', '2027-06-18T12:00:00Z', false],
  ['expired', '2027-06-01T00:00:00Z', false],
])('a stored %s entitlement ending 15 June at noon is valid at %s: %s', (state, now, expected) => {
  expect(isEntitlementValid({state, expiresAt}, Date.parse(now))).toBe(expected);
});
