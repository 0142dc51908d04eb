import {getCatalogEntry} from '../../src/domain/training/exercises';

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
    ['bodyweight_squat', 4, 15, 90],
    ['reverse_lunge', 3, 10, 60],
    ['attack_position_hold', 3, 45, 60],
    ['towel_wring', 3, 40, 45],
  ]),
  createWorkout('strength', 'full_body', [
    ['lateral_lunge', 3, 10, 90],
    ['push_up', 3, 12, 60],
    ['prone_pull_down', 3, 12, 60],
    ['seat_to_pegs', 3, 15, 60],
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
