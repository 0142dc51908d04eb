import {TODAY} from './testPhone';

export const createDrink = (id, fields) => ({
  operation: 'create',
  collection: 'drinks',
  id,
  fields: {date: TODAY, volumeMl: 250, ...fields},
});
export const updateDrink = (id, fields) => ({
  operation: 'update',
  collection: 'drinks',
  id,
  fields,
});
export const deleteDrink = id => ({operation: 'delete', collection: 'drinks', id});

export const createDrinks = (count, fields) =>
  Array.from({length: count}, (_, index) => createDrink(`drink-${index}`, fields));
