import {getRideResult, hasRideConditions, isRideCounted, summarizeRides} from './rides';

test('each measurement is typed, else from Strava, else from Health', () => {
  const ride = {
    distanceKm: 0,
    stravaActivity: {distanceKm: 38, elevationM: 1120},
    healthActivity: {elevationM: 1000, avgHr: 150},
  };

  expect(getRideResult(ride)).toEqual({
    distanceKm: 0,
    elevationM: 1120,
    durationMin: null,
    avgHr: 150,
  });
});

test.each([
  [{tempC: 0, humidityPct: 0}, true],
  [{tempC: 30}, false],
  [{humidityPct: 50}, false],
])('%j has conditions: %s', (ride, expected) => {
  expect(hasRideConditions(ride)).toBe(expected);
});

test.each([
  [{status: 'planned'}, true],
  [{status: 'cancelled'}, false],
  [{status: 'planned', groupRideId: 'a'}, false],
  [{status: 'planned', groupRideId: 'a', attendance: 'going'}, true],
  [{status: 'completed', type: 'race', raceOutcome: 'dnf'}, true],
  [{status: 'completed', type: 'race', raceOutcome: 'dns'}, false],
])('%j counts in targets and plans: %s', (ride, expected) => {
  expect(isRideCounted(ride)).toBe(expected);
});

test('totals include only rides that took place', () => {
  const rides = [
    {status: 'completed', distanceKm: 30},
    {status: 'completed', stravaActivity: {distanceKm: 12}},
    {status: 'completed', type: 'race', raceOutcome: 'dns'},
    {status: 'planned'},
  ];

  expect(summarizeRides(rides)).toEqual({rideCount: 2, distanceKm: 42});
});
