import {CodedError} from '../CodedError';

/** Returns `record`, the result of a lookup of `id`. Throws `not_found` if it is missing. */
export function requireRecord(record, collection, id) {
  if (!record) {
    throw new CodedError({code: 'not_found', message: `${collection} has no record with id ${id}`});
  }
  return record;
}
