// server/tests/strava/test_disconnection.py runs the same cases against the server.
import removalCases from '../../../server/tests/strava/removal_cases.json';
import {buildCreateChange} from '../records/recordChanges';
import {createSnapshot} from '../records/recordSnapshot';
import {buildStravaRemovalChanges} from './providerChanges';

const COLLECTIONS = ['rides', 'recordings', 'tracks', 'activityLinks'];

function getFieldNamesByRecord(snapshot) {
  const entries = COLLECTIONS.flatMap(collection =>
    snapshot
      .listAll(collection)
      .map(({id, ...fields}) => [`${collection}/${id}`, Object.keys(fields).sort()]),
  );
  return Object.fromEntries(entries);
}

test.each(removalCases)('at a disconnection, $description', ({records, remainingFieldNames}) => {
  const snapshot = createSnapshot().applyChanges(
    records.map(({collection, id, fields}) => buildCreateChange(collection, id, fields)),
  );
  const remainingSnapshot = snapshot.applyChanges(buildStravaRemovalChanges(snapshot));
  expect(getFieldNamesByRecord(remainingSnapshot)).toEqual(remainingFieldNames);
});
