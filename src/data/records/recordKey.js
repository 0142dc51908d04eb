/** Identifies the record that a server record, a change or a mutation refers to. */
export function getRecordKey({collection, id}) {
  return `${collection}/${id}`;
}
