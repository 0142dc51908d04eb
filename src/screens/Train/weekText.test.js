import {buildGoalRaceOn, buildRideOn, createRiderSnapshot} from '../../../test/seasonRecords';
import {listTrainingDays} from '../../domain/training/trainingDays';
import {initializeI18n} from '../../i18n';
import {describeWeek} from './weekText';

const MONDAY = '2027-03-01';

beforeAll(() => initializeI18n());

test.each([
  ['step_up', 60, '2 h planned · 1 h more than last week'],
  ['step_up', 180, '2 h planned'],
  ['deload', 180, '2 h planned · 1 h less than last week'],
  ['deload', 60, '2 h planned'],
  ['race', 60, '2 h planned'],
])('a %s week after one of %d minutes reads "%s"', (change, previousPlannedMin, expectedText) => {
  const snapshot = createRiderSnapshot([buildRideOn('2027-03-06', {plannedMin: 120})]);
  const {volume} = describeWeek({
    overview: {phase: 'build', change, previousPlannedMin},
    days: listTrainingDays(snapshot, MONDAY, '2027-03-07'),
    today: MONDAY,
  });
  expect(volume.replaceAll('\u00A0', ' ')).toBe(expectedText);
});

test.each([
  ['2027-03-05', 'Race week'],
  ['2027-03-06', 'Recover first'],
])('with the goal race on 5 March, the title on %s is "%s"', (today, expectedTitle) => {
  const snapshot = createRiderSnapshot([buildGoalRaceOn('2027-03-05')]);
  const overview = {phase: 'race', change: 'race', previousPlannedMin: null};
  const days = listTrainingDays(snapshot, MONDAY, '2027-03-07');
  expect(describeWeek({overview, days, today}).title).toBe(expectedTitle);
});
