import fc from 'fast-check';
import {
  calculatePercentile,
  createPercentileSeries,
  filterRacesByClass,
  listRaceClasses,
  listRaces,
  summarizeRaces,
} from './races';

const buildFinish = (position, fieldSize) => ({
  type: 'race',
  raceOutcome: 'finished',
  position,
  fieldSize,
});
const DNF_RACE = {type: 'race', raceOutcome: 'dnf', fieldSize: 40};

test.each([
  [7, 48, 87],
  [1, 48, 100],
  [48, 48, 0],
  [1, 1, 100],
])('position %i of %i is percentile %i', (position, fieldSize, expected) => {
  expect(calculatePercentile({position, fieldSize})).toBe(expected);
});

test('every valid result has a percentile from 0 to 100', () => {
  const resultArbitrary = fc
    .integer({min: 1, max: 10_000})
    .chain(fieldSize =>
      fc.integer({min: 1, max: fieldSize}).map(position => ({position, fieldSize})),
    );

  fc.assert(
    fc.property(resultArbitrary, result => {
      expect(calculatePercentile(result)).toBeGreaterThanOrEqual(0);
      expect(calculatePercentile(result)).toBeLessThanOrEqual(100);
    }),
    {seed: 20270620, numRuns: 1000},
  );
});

test('the race list has completed races only, latest first', () => {
  const rides = [
    {id: 'first', type: 'race', status: 'completed', dateTime: '2027-05-02T10:00:00+02:00'},
    {id: 'training', type: 'training', status: 'completed', dateTime: '2027-05-03T10:00:00+02:00'},
    {id: 'second', type: 'race', status: 'completed', dateTime: '2027-06-06T10:00:00+02:00'},
    {id: 'planned', type: 'race', status: 'planned', dateTime: '2027-06-20T10:00:00+02:00'},
  ];

  expect(listRaces(rides).map(race => race.id)).toEqual(['second', 'first']);
});

describe('classes', () => {
  const RACES = [{raceClass: 'Silver'}, {}, {raceClass: 'Bronze'}, {raceClass: 'silver'}];

  test('names that differ in case are listed once', () => {
    expect(listRaceClasses(RACES)).toEqual(['Silver', 'Bronze']);
  });

  test('the filter ignores case', () => {
    expect(filterRacesByClass(RACES, 'Silver')).toEqual([
      {raceClass: 'Silver'},
      {raceClass: 'silver'},
    ]);
  });
});

describe('season figures', () => {
  test('a DNF counts as a race and in no average', () => {
    expect(summarizeRaces([DNF_RACE, buildFinish(7, 48), buildFinish(2, 5)])).toEqual({
      raceCount: 3,
      finishRatePct: expect.closeTo(66.67),
      podiumCount: 1,
      bestPosition: 2,
      lastPercentile: 87,
      meanPercentile: 81,
    });
  });

  test('without a finish there is no best position or percentile', () => {
    expect(summarizeRaces([DNF_RACE])).toMatchObject({
      bestPosition: null,
      lastPercentile: null,
      meanPercentile: null,
    });
  });
});

describe('the percentile series', () => {
  test('has one point per finish, oldest first', () => {
    const points = createPercentileSeries([buildFinish(7, 48), DNF_RACE, buildFinish(2, 5)]);

    expect(points).toMatchObject([
      {x: 0, y: 75},
      {x: 1, y: 87},
    ]);
  });

  test('distributes 200 races over 30 points', () => {
    const points = createPercentileSeries(Array(200).fill(buildFinish(7, 48)));

    expect(points).toHaveLength(30);
    expect(points.flatMap(point => point.races)).toHaveLength(200);
  });

  test('averages the races of a point', () => {
    const races = Array(30)
      .fill([buildFinish(1, 5), buildFinish(3, 5)])
      .flat();

    expect(createPercentileSeries(races)[0].y).toBe(75);
  });
});
