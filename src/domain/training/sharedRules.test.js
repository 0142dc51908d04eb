// server/tests/plans/test_shared_rules.py runs the same cases against the server's rules.
import cases from '../../../server/tests/plans/shared_rule_cases.json';
import {createRiderSnapshot} from '../../../test/seasonRecords';
import {buildRace, buildSession, getOffsetDate} from '../../../test/trainingRecords';
import {getCatalogEntry, hasEquipmentFor, isExerciseSafe} from './exercises';
import {isRaceRecoveryDay} from './raceRecovery';
import {findRaceConflict, findWorkoutConflict, getTaperPct} from './workoutLimits';
import {estimateDurationMin} from './workouts';

const date = getOffsetDate(0);
const workout = {date, kind: 'strength'};

test.each(cases.taper)('taper: %j', ({priority, daysToRace, reductionPct}) => {
  const snapshot = createRiderSnapshot([buildRace(daysToRace, {priority})]);

  expect(getTaperPct(snapshot, date)).toBe(reductionPct);
});

test.each(cases.strengthBeforeRace)('strength before a race: %j', ({daysToRace, isAllowed}) => {
  const snapshot = createRiderSnapshot([buildRace(daysToRace, {priority: 'tertiary'})]);

  expect(findRaceConflict({snapshot, workout, date})).toBe(isAllowed ? null : 'race_eve');
});

test.each(cases.raceRecovery)('rest after races: %j', ({raceOffsets, plannedMin, isRestDay}) => {
  const races = raceOffsets.map((dayOffset, index) => ({
    ...buildRace(dayOffset, {plannedMin}),
    id: `race-${index}`,
  }));

  expect(isRaceRecoveryDay(createRiderSnapshot(races), date)).toBe(isRestDay);
});

test.each(cases.trainingDayLimits)(
  'training-day limits: %j',
  ({trainingOffsets, exceededLimit}) => {
    const snapshot = createRiderSnapshot(trainingOffsets.map(dayOffset => buildSession(dayOffset)));

    expect(findWorkoutConflict({snapshot, workout, date})).toBe(exceededLimit);
  },
);

test.each(cases.duration)('workout duration: %j', ({exercise, durationMin}) => {
  expect(estimateDurationMin([exercise])).toBe(durationMin);
});

test.each(cases.equipment)('required equipment: %j', ({exerciseId, equipment, isPossible}) => {
  expect(hasEquipmentFor(getCatalogEntry(exerciseId), equipment)).toBe(isPossible);
});

test.each(cases.injuries)('injured areas: %j', ({exerciseId, injuredAreas, isSafe}) => {
  expect(isExerciseSafe(exerciseId, injuredAreas)).toBe(isSafe);
});
