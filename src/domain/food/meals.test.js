import {getDefaultMeal} from './meals';

test.each([
  ['00:30', 'snack'],
  ['04:00', 'breakfast'],
  ['10:30', 'snack'],
  ['11:30', 'lunch'],
  ['14:30', 'snack'],
  ['17:30', 'dinner'],
  ['21:30', 'snack'],
])('the default meal at %s is %s', (time, expectedMeal) => {
  expect(getDefaultMeal(new Date(`2027-06-15T${time}`))).toBe(expectedMeal);
});
