/** Converts the `{collection, id, fields}` of a record builder to the change that creates it. */
export const buildCreation = record => ({operation: 'create', ...record});

export const buildUpdate = (collection, id, fields) => ({
  operation: 'update',
  collection,
  id,
  fields,
});
