import {getUnits} from '../../domain/units';
import {initializeI18n} from '../../i18n';
import {describeLostValues} from './unsavedChangeText';

const RICE = {name: 'Rice', grams: 200, portions: []};
const BEEF = {name: 'Beef', grams: 500, portions: []};

beforeAll(initializeI18n);

function describeField(collection, name, lostValue, currentValue) {
  const change = {collection, fields: {[name]: lostValue}, record: {[name]: currentValue}};
  const [{lostText, currentText}] = describeLostValues(change, getUnits('imperial'));
  return [lostText, currentText].map(text => text.replaceAll('\u00a0', ' '));
}

test('two versions of a recipe show the ingredients that differ', () => {
  expect(
    describeField('recipes', 'ingredients', [{...RICE, grams: 400}, BEEF], [RICE, BEEF]),
  ).toEqual(['400 g Rice\n1 unchanged', '200 g Rice\n1 unchanged']);
});

test('a deleted recipe shows every ingredient', () => {
  expect(describeField('recipes', 'ingredients', [RICE, BEEF])[0]).toBe('200 g Rice\n500 g Beef');
});

test('a weight goal tells its weight from its rate', () => {
  const goal = {goal: 'lose', kg: 90.718, weeklyRateKg: 0.567};
  expect(describeField('profiles', 'weightGoal', goal)[0]).toBe('Lose, 200 lb, 1.25 lb a week');
});
