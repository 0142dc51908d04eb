import {
  buildMotoDay,
  buildOverall,
  buildRally,
  createFinishFields,
} from '../../../test/eventRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {findEvent} from './events';
import {getRaceDay} from './raceDay';

const getRaceDayAt = (records, time) =>
  getRaceDay(findEvent(createSnapshot(records), records[0].id), new Date(time));

test.each([
  ['2027-05-01T12:00', {phase: 'upcoming', daysToStart: 3, date: '2027-05-04'}],
  ['2027-05-05T16:59', {phase: 'ongoing', dayNumber: 2, date: '2027-05-05'}],
  ['2027-05-05T17:00', {phase: 'ongoing', dayNumber: 2, date: '2027-05-06'}],
  ['2027-05-05T23:59', {phase: 'ongoing', dayNumber: 2}],
  ['2027-05-06T00:00', {phase: 'ongoing', dayNumber: 3, dayCount: 5, date: '2027-05-06'}],
  ['2027-05-08T13:00', {phase: 'ended', overallToLog: {raceClass: 'Bronze'}}],
])('a rally from 4 May at %s', (time, expectedState) => {
  expect(getRaceDayAt(buildRally('2027-05-04T07:00'), time)).toMatchObject(expectedState);
});

describe('the moto to log', () => {
  const findMotoId = (time, partFields) =>
    getRaceDayAt(buildMotoDay('2027-07-11T08:30', {partFields}), time).partToLog?.id;

  test('is none on the day before', () => {
    expect(findMotoId('2027-07-10T12:00')).toBeUndefined();
  });

  test('is the first one when the day runs late', () => {
    expect(findMotoId('2027-07-11T12:00')).toBe('sandhill:1');
  });

  test('follows the last logged one', () => {
    expect(findMotoId('2027-07-11T12:00', {2: createFinishFields(6)})).toBe('sandhill:3');
  });
});

test('the heat is that of the day’s hottest remaining moto', () => {
  const partFields = {4: {tempC: 35}};
  const motoDay = buildMotoDay('2027-07-11T08:30', {tempC: 22, humidityPct: 65, partFields});
  expect(getRaceDayAt(motoDay, '2027-07-11T07:00')).toMatchObject({
    hottestPart: {id: 'sandhill:4'},
    isHeatDangerous: true,
  });
});

test('isHeatDangerous is false once the overall is saved', () => {
  const records = [
    ...buildMotoDay('2027-07-11T08:30', {tempC: 35, humidityPct: 65, classes: [{name: '250 B'}]}),
    buildOverall('sandhill', '250 B', {raceOutcome: 'finished', position: 5}),
  ];
  expect(getRaceDayAt(records, '2027-07-11T14:00').isHeatDangerous).toBe(false);
});
