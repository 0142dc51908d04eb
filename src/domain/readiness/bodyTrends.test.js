import {buildCheckIn} from '../../../test/readinessRecords';
import {addDays} from '../dates';
import {createSnapshot} from '../records/recordSnapshot';
import {getBodyTrend, listBodyDays} from './bodyTrends';

const today = '2027-06-15';
// The geometric mean is 59.2 ms, and half a standard deviation below it is 54.1 ms.
const USUAL_HRV_VALUES = [50, 70, 50, 70, 50, 70, 50, 70, 50, 70];

/** Builds one check-in per value, going back from `dayOffset` days before today. */
const buildSeries = (dayOffset, values, getFields) =>
  values.map((value, index) =>
    buildCheckIn(addDays(today, -dayOffset - index), 'morning', getFields(value)),
  );

function getHrvTrend({recentValues, usualValues = USUAL_HRV_VALUES, recentMethod = 'sdnn'}) {
  const snapshot = createSnapshot([
    ...buildSeries(0, recentValues, healthHrvMs => ({healthHrvMs, healthHrvMethod: recentMethod})),
    ...buildSeries(7, usualValues, healthHrvMs => ({healthHrvMs, healthHrvMethod: 'sdnn'})),
  ]);
  return getBodyTrend({snapshot, metric: 'hrvMs', today});
}

describe('HRV', () => {
  test.each([
    [[54, 54, 54], 'below'],
    [[55, 55, 55], 'usual'],
    [[65, 65, 65], 'above'],
    [[30, 60, 80], 'below'],
  ])('%j is %s', (recentValues, expectedStatus) => {
    expect(getHrvTrend({recentValues}).status).toBe(expectedStatus);
  });

  test('needs three recent readings', () => {
    expect(getHrvTrend({recentValues: [30, 30]}).status).toBeNull();
  });

  test('needs ten baseline readings', () => {
    const usualValues = USUAL_HRV_VALUES.slice(1);
    expect(getHrvTrend({recentValues: [30, 30, 30], usualValues}).status).toBeNull();
  });

  test('RMSSD is not compared with an SDNN baseline', () => {
    const trend = getHrvTrend({recentValues: [30, 30, 30], recentMethod: 'rmssd'});
    expect(trend).toMatchObject({usualRange: null, status: null});
  });

  test('constant readings are usual', () => {
    const trend = getHrvTrend({recentValues: [61, 61, 61], usualValues: Array(28).fill(61)});
    expect(trend.status).toBe('usual');
  });
});

test('typed sleep is compared with its usual range', () => {
  const snapshot = createSnapshot([
    ...buildSeries(0, [6, 6.5, 7], sleepHours => ({sleepHours})),
    ...buildSeries(7, Array(10).fill(7.5), sleepHours => ({sleepHours})),
  ]);
  expect(getBodyTrend({snapshot, metric: 'sleepHours', today})).toEqual({
    recentMean: 6.5,
    usualRange: {min: 7, max: 8},
    status: 'below',
  });
});

test('each day has its reading and the mean of the seven days up to it', () => {
  const snapshot = createSnapshot([
    buildCheckIn('2027-06-08', 'morning', {restingHr: 50}),
    buildCheckIn('2027-06-14', 'morning', {healthRestingHr: 56}),
  ]);
  expect(listBodyDays({snapshot, metric: 'restingHr', today, dayCount: 3})).toEqual([
    {date: '2027-06-13', value: null, mean: 50},
    {date: '2027-06-14', value: 56, mean: 53},
    {date: '2027-06-15', value: null, mean: 56},
  ]);
});

test('the mean in a chart of a year covers four weeks', () => {
  const snapshot = createSnapshot([
    buildCheckIn('2027-05-18', 'morning', {restingHr: 90}),
    buildCheckIn('2027-05-19', 'morning', {restingHr: 50}),
    buildCheckIn(today, 'morning', {restingHr: 56}),
  ]);
  expect(listBodyDays({snapshot, metric: 'restingHr', today, dayCount: 365}).at(-1).mean).toBe(53);
});
