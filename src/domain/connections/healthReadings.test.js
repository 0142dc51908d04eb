import {buildCheckIn} from '../../../test/readinessRecords';
import {findReading} from '../readiness/scoreInputs';
import {createSnapshot} from '../records/recordSnapshot';
import {buildReadingChanges, calculateReadings} from './healthReadings';

const today = '2027-06-15';

const toIsoTime = dayAndTime => new Date(`2027-06-${dayAndTime}`).toISOString();
const buildSample = (dayAndTime, value) => ({time: toIsoTime(dayAndTime), value});
const getReadings = samples =>
  calculateReadings({sleep: [], restingHr: [], hrv: [], ...samples}, today);

describe('sleep', () => {
  test.each([
    ['an interval inside another counts once', ['14T23:00-15T07:00', '15T01:00-15T02:00'], 8],
    ['two devices give their union', ['14T23:00-15T03:40', '14T23:00-15T06:05'], 7.08],
    ['time awake is excluded', ['14T23:00-15T02:00', '15T02:30-15T07:00'], 7.5],
    ['sleep before midnight joins its night', ['14T21:00-14T23:30', '15T02:00-15T06:00'], 6.5],
    ['an afternoon nap is excluded', ['14T23:00-15T06:00', '15T14:00-15T15:00'], 7],
    ['sleep after a night shift counts', ['15T08:00-15T12:30', '15T12:45-15T15:15'], 7],
    ['a night worker sleeps in the afternoon', ['15T13:00-15T20:30'], 7.5],
    ['daytime sleep that ends late stays on its day', ['15T14:00-15T21:30'], 7.5],
    ['three hours count at any time', ['14T23:00-15T03:00', '15T14:00-15T17:00'], 7],
    ['the total is limited to 16 hours', ['14T16:00-15T11:00'], 16],
  ])('%s', (_, intervals, expectedHours) => {
    const sleep = intervals.map(interval => {
      const [startTime, endTime] = interval.split('-').map(toIsoTime);
      return {startTime, endTime};
    });
    expect(getReadings({sleep}).sleep).toEqual({[today]: expectedHours});
  });
});

test('heart rate variability is the mean of each local day', () => {
  const hrv = [
    buildSample('14T23:50', 40),
    buildSample('15T00:10', 60),
    buildSample('15T04:00', 71),
  ];
  expect(getReadings({hrv}).hrv).toEqual({'2027-06-14': 40, [today]: 66});
});

test('an impossible resting heart rate is ignored', () => {
  const restingHr = [buildSample('15T05:00', 0), buildSample('15T06:00', 52)];
  expect(getReadings({restingHr}).restingHr).toEqual({[today]: 52});
});

describe('storing readings', () => {
  function storeSleep(date, storedFields) {
    const id = `${date}:morning`;
    const fields = {date, slot: 'morning', source: 'manual', ...storedFields};
    const snapshot = createSnapshot(storedFields ? [{collection: 'checkIns', id, fields}] : []);
    const readings = {sleep: {[date]: 7.5}, restingHr: {}, hrv: {}};
    const changes = buildReadingChanges({snapshot, readings, today});
    return {changes, checkIns: snapshot.applyChanges(changes).listAll('checkIns')};
  }

  test('creates a check-in only for a day with data', () => {
    expect(storeSleep(today).checkIns).toEqual([
      {
        id: '2027-06-15:morning',
        date: today,
        slot: 'morning',
        source: 'health',
        healthSleepHours: 7.5,
      },
    ]);
  });

  test('a typed value overrides the imported one', () => {
    const {checkIns} = storeSleep(today, {sleepHours: 6});
    expect(findReading(checkIns, 'sleepHours')).toEqual({value: 6, source: 'manual'});
  });

  test('an unchanged value writes nothing', () => {
    expect(storeSleep(today, {healthSleepHours: 7.5}).changes).toEqual([]);
  });

  test.each([
    ['2027-06-14', 7.5],
    ['2027-06-13', 4],
  ])('only the last two days follow a correction: %s has %d hours', (date, expectedHours) => {
    const [checkIn] = storeSleep(date, {healthSleepHours: 4}).checkIns;
    expect(checkIn.healthSleepHours).toBe(expectedHours);
  });
});

describe('the HRV method', () => {
  function storeHrv(storedHrvMs) {
    const date = '2027-06-10';
    const snapshot = createSnapshot([buildCheckIn(date, 'morning', {healthHrvMs: storedHrvMs})]);
    const readings = {sleep: {}, restingHr: {}, hrv: {[date]: 60}};
    const changes = buildReadingChanges({snapshot, readings, hrvMethod: 'rmssd', today});
    return snapshot.applyChanges(changes).listAll('checkIns')[0];
  }

  test('is stored with a new reading', () => {
    expect(storeHrv(null)).toMatchObject({healthHrvMs: 60, healthHrvMethod: 'rmssd'});
  });

  test('is added to the same reading stored without one', () => {
    expect(storeHrv(60).healthHrvMethod).toBe('rmssd');
  });

  test('is not added to a reading from another source', () => {
    expect(storeHrv(45)).not.toHaveProperty('healthHrvMethod');
  });
});
