import {addDays, countDaysBetween, getWeekStart} from '../../src/domain/dates';
import {createSnapshot} from '../../src/domain/records/recordSnapshot';
import {createRandomSource} from '../history/createHistory';
import {createFoodHistory} from '../history/food';
import {createDerivedHistory, createReadinessHistory} from '../history/readiness';
import {createProfileRecord} from '../history/sampleProfile';
import {simulateTraining} from './simulateTraining';

const PAST_WEEK_COUNT = 13;
const RANDOM_SEED = 20270615;

function listRecords(snapshot) {
  return snapshot
    .listCollections()
    .flatMap(collection =>
      snapshot.listAll(collection).map(({id, ...fields}) => ({collection, id, fields})),
    );
}

/**
 * Resolves to the records of `sampleRider` from 13 weeks before this week's Monday up to `today`.
 * Unlike createHistory, it keeps each ride on its weekday and has the server at `api` plan each week.
 */
export async function createSampleRecords({sampleRider, today, api}) {
  const {profile, weeklyWeightChangeKg, createCalendar} = sampleRider;
  const startDate = addDays(getWeekStart(today), -7 * PAST_WEEK_COUNT);
  const random = createRandomSource(RANDOM_SEED);
  const options = {today, dayCount: countDaysBetween(startDate, today) + 1, random};
  const profileRecord = createProfileRecord(profile);
  const calendarRecords = createCalendar({
    today,
    random,
    pastWeekCount: PAST_WEEK_COUNT,
    getDate: (weekOffset, weekday) => addDays(getWeekStart(today), 7 * weekOffset + weekday - 1),
  });
  const snapshot = createSnapshot([
    profileRecord,
    ...calendarRecords,
    ...createFoodHistory({...options, rideRecords: calendarRecords, profile: profileRecord.fields}),
    ...createReadinessHistory({
      ...options,
      getTrendKg: daysAgo => profile.weightKg - (weeklyWeightChangeKg * daysAgo) / 7,
    }),
  ]);
  const records = listRecords(await simulateTraining({snapshot, api, startDate, today, random}));
  return [...records, ...createDerivedHistory({records, today})];
}
