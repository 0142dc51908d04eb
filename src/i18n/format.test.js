import {getUnits} from '../domain/units';
import {formatDuration, formatQuantity} from './format';
import {initializeI18n} from '.';

initializeI18n();

test.each([
  ['metric', '2,080\u00A0ml'],
  ['imperial', '70\u00A0fl\u00A0oz'],
])('a %s quantity has no line break opportunity', (system, expectedText) => {
  expect(formatQuantity(2080, getUnits(system).volume)).toBe(expectedText);
});

test('a duration has only non-breaking spaces', () => {
  expect(formatDuration(450)).toBe('7\u00A0h\u00A030\u00A0min');
});
