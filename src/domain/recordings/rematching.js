import {addDays, listDates, toLocalDate} from '../dates';
import {chainChanges} from '../records/recordChanges';
import {getRideDate} from '../rides/rides';
import {buildLinkMigrationChanges} from './linkMigration';
import {buildMatchChanges} from './matchChanges';
import {IMPORT_DAY_COUNT} from './recordings';

const SCHEDULE_FIELDS = ['dateTime', 'plannedMin', 'status', 'attendance'];

/** Lists both versions of each record of `collection` that differs between two `snapshots`. */
function listChangedRecords(snapshots, collection) {
  const [first, second] = snapshots.map(snapshot => new Set(snapshot.listAll(collection)));
  return [...first, ...second].filter(record => first.has(record) !== second.has(record));
}

function listCandidates({snapshot, previousSnapshot, fetchedRecordings, now}) {
  if (!previousSnapshot) {
    const today = toLocalDate(now);
    return {dates: listDates(addDays(today, -IMPORT_DAY_COUNT), today)};
  }
  const snapshots = [previousSnapshot, snapshot];
  const rides = listChangedRecords(snapshots, 'rides');
  const recordings = listChangedRecords(snapshots, 'recordings');
  const isRescheduled = ({id}) => {
    const [previous, current] = snapshots.map(version => version.getRecord('rides', id));
    return SCHEDULE_FIELDS.some(name => previous?.[name] !== current?.[name]);
  };
  const isAdded = ({id}) => !previousSnapshot.getRecord('recordings', id);
  return {
    dates: [...rides.map(getRideDate), ...recordings.map(({date}) => date)],
    // The last import may list a recording that the server has just removed, which must not return.
    fetchedRecordings:
      rides.some(isRescheduled) || recordings.some(isAdded) ? fetchedRecordings : [],
  };
}

/** Matches again wherever rides or recordings changed since `previousSnapshot`, else recently. */
export function buildRematchChanges(options) {
  return chainChanges(options.snapshot, [
    buildLinkMigrationChanges,
    snapshot => buildMatchChanges({snapshot, now: options.now, ...listCandidates(options)}),
  ]);
}
