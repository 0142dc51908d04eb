"""Movement patterns: interchangeable exercises, best choice first.

Each maps an exercise id to the reps or seconds of one set for an intermediate rider, and holds
at least one exercise that a novice can do without equipment.
"""

from collections.abc import Mapping

Movement = Mapping[str, int]

# Prescribed only to a rider who has no other choice in the movement.
REGRESSION_IDS = frozenset({"brisk_walk", "knee_push_up", "single_leg_stand"})

LIGHT_SQUAT: Movement = {
    "goblet_squat": 10,
    "step_up": 10,
    "lateral_lunge": 8,
    "seat_to_pegs": 15,
    "reverse_lunge": 10,
}
SQUAT: Movement = {"barbell_back_squat": 6, "goblet_squat": 10, "bodyweight_squat": 15}
LIGHT_HINGE: Movement = {
    "romanian_deadlift": 10,
    "kettlebell_swing": 12,
    "single_leg_deadlift": 8,
    "glute_bridge": 15,
}
HINGE: Movement = {"barbell_deadlift": 5, **LIGHT_HINGE}
JUMP: Movement = {"squat_jump": 6, "kettlebell_swing": 12, "skater_hop": 6, "seat_to_pegs": 12}
LUNGE: Movement = {
    "bulgarian_split_squat": 8,
    "step_up": 10,
    "reverse_lunge": 10,
    "lateral_lunge": 8,
}
PULL: Movement = {
    "pull_up": 5,
    "barbell_row": 8,
    "dumbbell_row": 10,
    "band_row": 15,
    "prone_pull_down": 12,
    "superman": 12,
}
UPPER_BACK: Movement = {
    "barbell_row": 8,
    "attack_position_row": 10,
    "band_pull_apart": 15,
    "bent_over_y_raise": 12,
}
PUSH: Movement = {"push_up": 12, "dumbbell_floor_press": 10, "knee_push_up": 10}
SHOULDERS: Movement = {
    "overhead_press": 10,
    "pike_push_up": 8,
    "bench_dip": 10,
    "plank_shoulder_tap": 8,
    "plank": 40,
}
GRIP_HOLD: Movement = {"farmer_carry": 40, "dead_hang": 30, "fingertip_hold": 20, "towel_wring": 30}
FOREARMS: Movement = {"reverse_wrist_curl": 15, "finger_flick": 30, "wrist_curl": 15}
FRONT_CORE: Movement = {"hanging_knee_raise": 8, "hollow_hold": 25, "dead_bug": 8, "plank": 40}
SIDE_CORE: Movement = {
    "suitcase_carry": 30,
    "pallof_press": 10,
    "side_plank": 30,
    "russian_twist": 10,
    "bird_dog": 8,
}
BALANCE: Movement = {"single_leg_reach": 8, "skater_hop": 6, "single_leg_stand": 30}
STANCE_HOLD: Movement = {"attack_position_hold": 45, "wall_sit": 45, "corner_leg_hold": 20}
STANCE_DRILL: Movement = {"brake_and_drive": 12, "seat_to_pegs": 15}
CALVES: Movement = {"calf_raise": 15}

WHOLE_BODY_SPRINT: Movement = {"burpee": 30, "jumping_jack": 30}
FLOOR_SPRINT: Movement = {"mountain_climber": 30, "seat_to_pegs": 15}
LEG_SPRINT: Movement = {"high_knees": 30}

# Equal strain takes longer on a bike than on a rower.
STEADY_CARDIO: Movement = {
    "steady_row": 30 * 60,
    "steady_bike": 50 * 60,
    "steady_run": 35 * 60,
    "brisk_walk": 45 * 60,
}
