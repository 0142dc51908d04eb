import {preventQuantityBreaks} from './format';

test.each([
  ['Pack 70 fl oz today', 'Pack 70\u00A0fl\u00A0oz today'],
  ['2,000 of 2,800 ml', '2,000 of 2,800\u00A0ml'],
  ['7 h 30 min sleep', '7\u00A0h 30\u00A0min sleep'],
  ['3 groups in 30 °C', '3 groups in 30\u00A0°C'],
])('preventQuantityBreaks binds only numbers and units in "%s"', (text, expectedText) => {
  expect(preventQuantityBreaks(text)).toBe(expectedText);
});
