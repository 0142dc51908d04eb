import {buildRide} from '../../../test/rideRecords';
import {createRiderSnapshot, LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {buildPlan, buildSession, getOffsetDate} from '../../../test/trainingRecords';
import {buildResizeChanges, buildResizeRequest} from './longRideResize';

const today = getOffsetDate(0);
const LONG_RIDE_DATE = getOffsetDate(7);
const TWO_HOUR_RIDE = buildRide(0, {status: 'completed', plannedMin: 120});

function createPlanSnapshot(longestRecentRideMin, records = []) {
  const plan = buildPlan(2, {longestRecentRideMin});
  const session = buildSession(7, {...LONG_RIDE_DAY, planId: plan.id});
  return createRiderSnapshot([plan, session, ...records]);
}

function applyResponse({snapshot, request = buildResizeRequest(snapshot, today), fields}) {
  const rideSession = {...LONG_RIDE_DAY.rideSession, ...fields};
  const response = {sessions: [{date: LONG_RIDE_DATE, kind: 'ride', rideSession}]};
  return snapshot.applyChanges(buildResizeChanges({snapshot, request, response, today}));
}

const getDurationMin = snapshot =>
  snapshot.getRecord('sessions', LONG_RIDE_DATE).rideSession.durationMin;

test('a longer ride requests the template of the next long ride', () => {
  expect(buildResizeRequest(createPlanSnapshot(90, [TWO_HOUR_RIDE]), today)).toMatchObject({
    source: 'template',
    startDate: LONG_RIDE_DATE,
    endDate: LONG_RIDE_DATE,
    longestRecentRideMin: 120,
  });
});

test('deleting the only ride requests a first long ride', () => {
  expect(buildResizeRequest(createPlanSnapshot(120), today).longestRecentRideMin).toBeNull();
});

test('a difference of under five minutes requests nothing', () => {
  expect(buildResizeRequest(createPlanSnapshot(116, [TWO_HOUR_RIDE]), today)).toBeNull();
});

test('a long ride that has been ridden is not resized', () => {
  const ride = buildRide(7, {status: 'completed', plannedMin: 200});
  expect(buildResizeRequest(createPlanSnapshot(90, [ride]), LONG_RIDE_DATE)).toBeNull();
});

test('the response resizes the long ride once', () => {
  const snapshot = applyResponse({
    snapshot: createPlanSnapshot(90, [TWO_HOUR_RIDE]),
    fields: {durationMin: 132},
  });
  expect(getDurationMin(snapshot)).toBe(132);
  expect(buildResizeRequest(snapshot, today)).toBeNull();
});

test('a short first ride does not shorten the planned long ride', () => {
  const snapshot = createPlanSnapshot(0, [buildRide(0, {status: 'completed', plannedMin: 50})]);
  expect(getDurationMin(applyResponse({snapshot, fields: {durationMin: 55}}))).toBe(130);
});

test('a response with another focus leaves the session and is not requested again', () => {
  const snapshot = applyResponse({
    snapshot: createPlanSnapshot(90, [TWO_HOUR_RIDE]),
    fields: {focus: 'shakedown', durationMin: 30},
  });
  expect(getDurationMin(snapshot)).toBe(130);
  expect(buildResizeRequest(snapshot, today)).toBeNull();
});

test('a response is discarded if its ride was deleted during the request', () => {
  const request = buildResizeRequest(createPlanSnapshot(90, [TWO_HOUR_RIDE]), today);
  const fields = {durationMin: 132};
  expect(getDurationMin(applyResponse({snapshot: createPlanSnapshot(90), request, fields}))).toBe(
    130,
  );
});
