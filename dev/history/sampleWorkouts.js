import {getCatalogEntry} from '../../src/domain/training/exercises';

export const SAMPLE_EQUIPMENT = ['barbell', 'bench', 'dumbbell', 'pull_up_bar'];

/** Each row is `[exerciseId, sets, reps or seconds, restSec]`. */
function createBlock(block, rows) {
  return rows.map(([exerciseId, sets, setLength, restSec]) => ({
    exerciseId,
    block,
    sets,
    [getCatalogEntry(exerciseId).measure]: setLength,
    restSec,
  }));
}

function createWorkout(kind, focus, mainRows) {
  const exercises = [
    ...createBlock('warm_up', [
      ['jumping_jack', 1, 60, 10],
      ['leg_swing', 1, 10, 10],
    ]),
    ...createBlock('main', mainRows),
    ...createBlock('cool_down', [
      ['hip_flexor_stretch', 1, 40, 10],
      ['forearm_stretch', 1, 40, 10],
    ]),
  ];
  return {kind, focus, exercises};
}

export const STRENGTH_WORKOUTS = [
  createWorkout('strength', 'legs_and_grip', [
    ['barbell_deadlift', 4, 5, 120],
    ['goblet_squat', 3, 8, 90],
    ['attack_position_hold', 3, 45, 60],
    ['farmer_carry', 3, 45, 60],
  ]),
  createWorkout('strength', 'full_body', [
    ['barbell_deadlift', 4, 5, 120],
    ['barbell_bench_press', 3, 8, 90],
    ['pull_up', 3, 6, 90],
    ['side_plank', 2, 30, 45],
  ]),
];

export const CARDIO_WORKOUTS = [
  createWorkout('cardio', 'steady_endurance', [['steady_run', 1, 2100, 60]]),
  createWorkout('cardio', 'intervals', [
    ['steady_run', 1, 600, 60],
    ['high_knees', 5, 30, 45],
    ['mountain_climber', 5, 30, 45],
  ]),
];

export const RACE_OPENERS = createWorkout('cardio', 'race_openers', [
  ['steady_run', 1, 1500, 60],
  ['high_knees', 5, 25, 45],
]);
