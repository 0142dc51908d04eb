import {sortByName} from './foodNames';

test('sortByName ignores case and accents', () => {
  const foods = ['Fig', 'Éclair', 'apple', 'Banana'].map(name => ({name}));

  expect(sortByName(foods).map(({name}) => name)).toEqual(['apple', 'Banana', 'Éclair', 'Fig']);
});
