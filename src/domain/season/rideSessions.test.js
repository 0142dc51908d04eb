import {
  buildRideOn,
  buildSessionOn,
  createRiderSnapshot,
  LONG_RIDE_DAY,
} from '../../../test/seasonRecords';
import {toOffsetDateTime} from '../dates';
import {getRideTime} from '../rides/rides';
import {getTrainingDay} from '../training/trainingDays';
import {buildSessionRideChanges} from './rideSessions';

const date = '2027-03-13';

function planRide(snapshot, localTime = '2027-03-10T08:00') {
  const now = new Date(toOffsetDateTime(localTime));
  const {rideSession} = LONG_RIDE_DAY;
  return snapshot.applyChanges(
    buildSessionRideChanges({snapshot, date, rideSession, name: 'Long ride', now}),
  );
}

it('plans the session in the conditions of the last ride', () => {
  const snapshot = planRide(createRiderSnapshot([buildRideOn('2027-03-09')]));
  expect(snapshot.listOnDate('rides', date)).toMatchObject([
    {
      name: 'Long ride',
      status: 'planned',
      plannedMin: 130,
      intensity: 2,
      tempC: 30,
      humidityPct: 50,
    },
  ]);
});

it('starts at the time of the last ride on that weekday', () => {
  const ride = buildRideOn('2027-03-06', {dateTime: toOffsetDateTime('2027-03-06T08:30')});
  expect(
    planRide(createRiderSnapshot([ride]))
      .listOnDate('rides', date)
      .map(getRideTime),
  ).toEqual(['08:30']);
});

it.each([
  ['14:05', '14:15'],
  ['23:50', '23:59'],
])('planned at %s on its day, starts at %s', (time, expectedTime) => {
  const snapshot = planRide(createRiderSnapshot([]), `${date}T${time}`);
  expect(snapshot.listOnDate('rides', date).map(getRideTime)).toEqual([expectedTime]);
});

it('plans one ride on a double tap', () => {
  expect(planRide(planRide(createRiderSnapshot([]))).listAll('rides')).toHaveLength(1);
});

it.each(['planned', 'cancelled'])('suggests nothing on a day with a %s ride', status => {
  const snapshot = createRiderSnapshot([
    buildSessionOn(date, LONG_RIDE_DAY),
    buildRideOn(date, {status}),
  ]);
  expect(getTrainingDay(snapshot, date).rideSession).toBeUndefined();
});
