import {addDays} from '../dates';
import {getSeasonWeek} from './seasonWeek';

describe('with a goal race on Saturday 26 June', () => {
  const getWeek = (date, firstPlanDate = '2027-01-04') =>
    getSeasonWeek({date, primaryRaceDate: '2027-06-26', firstPlanDate});

  it.each([
    [0, 'race', false],
    [1, 'peak', false],
    [2, 'peak', false],
    [3, 'build', true],
    [4, 'build', false],
    [7, 'build', true],
    [10, 'build', false],
    [11, 'base', true],
    [12, 'base', false],
    [15, 'base', true],
  ])('week %i is %s, with isDeload %s', (weeksToRace, phase, isDeload) => {
    expect(getWeek(addDays('2027-06-21', -7 * weeksToRace))).toEqual({phase, isDeload});
  });

  it('starts a week on Monday', () => {
    expect(['2027-06-20', '2027-06-21', '2027-06-27'].map(date => getWeek(date).phase)).toEqual([
      'peak',
      'race',
      'race',
    ]);
  });

  it.each(['2027-06-02', null])('makes no deload of the first week, from %s', firstPlanDate => {
    expect(getWeek('2027-06-03', firstPlanDate)).toEqual({phase: 'build', isDeload: false});
  });
});

it.each([
  ['2027-03-03', 'base', false],
  ['2027-03-15', 'base', false],
  ['2027-03-22', 'base', true],
  ['2027-03-29', 'build', false],
  ['2027-04-19', 'build', true],
  ['2027-04-26', 'base', false],
])('without a goal race, %s is %s, with isDeload %s', (date, phase, isDeload) => {
  expect(getSeasonWeek({date, primaryRaceDate: null, firstPlanDate: '2027-03-03'})).toEqual({
    phase,
    isDeload,
  });
});
