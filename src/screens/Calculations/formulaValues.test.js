import {t} from 'i18next';
import {initializeI18n} from '../../i18n';
import formulas from '../../i18n/en/formulas.json';
import {getFormulaValues} from './formulaValues';

initializeI18n();

const translateTopic = name =>
  t(`formulas:${name}`, {...getFormulaValues(name), returnObjects: true});

test.each(Object.keys(formulas))('every placeholder of the topic %s has a value', name => {
  expect(JSON.stringify(translateTopic(name))).not.toMatch(/\{\{|NaN/);
});

test('states the fluid cap in both unit systems', () => {
  expect(translateTopic('hydration').terms[0].text).toMatch(/1,400\sml \(47\sfl\soz\) an hour/);
});

test('every amount per kilogram or litre also has an imperial unit', () => {
  const texts = JSON.stringify(formulas).match(/[^"]*each (kg|litre)[^"]*/g);

  expect(texts.filter(text => !/\b(lb|oz)\b/.test(text))).toEqual([]);
});
