import {waitFor} from '@testing-library/react-native';

/** Waits until the only synced record of `collection` has `expectedFields`, and returns it. */
export function expectSyncedRecord(api, collection, expectedFields) {
  return waitFor(async () => {
    const records = await api.listRecords(collection);
    expect(records).toMatchObject([expectedFields]);
    return records[0];
  });
}

/** Resolves to the synced records of `collection` once one of them has `expectedFields`. */
export function waitForRecords(api, collection, expectedFields = {}) {
  return waitFor(async () => {
    const records = await api.listRecords(collection);
    expect(records).toContainEqual(expect.objectContaining(expectedFields));
    return records;
  });
}
