"""Movement patterns: interchangeable exercises, best choice first.

Each holds at least one exercise that a novice can do without equipment.
"""

Movement = tuple[str, ...]

# Prescribed only to a rider who has no other choice in the movement.
REGRESSION_IDS = frozenset({"brisk_walk", "knee_push_up", "single_leg_stand"})

LIGHT_SQUAT: Movement = (
    "goblet_squat",
    "step_up",
    "lateral_lunge",
    "reverse_lunge",
)
SQUAT: Movement = ("barbell_back_squat", "goblet_squat", "step_up", "bodyweight_squat")
LIGHT_HINGE: Movement = (
    "romanian_deadlift",
    "kettlebell_swing",
    "single_leg_deadlift",
    "glute_bridge",
)
HINGE: Movement = ("barbell_deadlift", "sandbag_lift", *LIGHT_HINGE)
JUMP: Movement = ("squat_jump", "kettlebell_swing", "skater_hop", "seat_to_pegs")
LUNGE: Movement = ("bulgarian_split_squat", "step_up", "reverse_lunge", "lateral_lunge")
PULL: Movement = (
    "pull_up",
    "barbell_row",
    "dumbbell_row",
    "inverted_row",
    "band_row",
    "prone_pull_down",
    "superman",
)
UPPER_BACK: Movement = (
    "barbell_row",
    "attack_position_row",
    "band_pull_apart",
    "bent_over_y_raise",
)
PUSH: Movement = ("barbell_bench_press", "push_up", "dumbbell_floor_press", "knee_push_up")
SHOULDERS: Movement = ("overhead_press", "pike_push_up", "bench_dip", "plank_shoulder_tap", "plank")
GRIP_HOLD: Movement = ("farmer_carry", "dead_hang", "fingertip_hold", "towel_wring")
FOREARMS: Movement = ("reverse_wrist_curl", "wrist_curl", "finger_flick", "towel_wring")
FRONT_CORE: Movement = ("hanging_knee_raise", "hollow_hold", "dead_bug", "plank")
SIDE_CORE: Movement = ("suitcase_carry", "pallof_press", "side_plank", "russian_twist", "bird_dog")
BALANCE: Movement = ("single_leg_reach", "skater_hop", "single_leg_stand")
STANCE_HOLD: Movement = ("attack_position_hold", "wall_sit", "corner_leg_hold")
STANCE_DRILL: Movement = ("brake_and_drive", "seat_to_pegs")
CALVES: Movement = ("calf_raise",)

WHOLE_BODY_SPRINT: Movement = ("burpee", "jumping_jack", "skater_hop", "bodyweight_squat")
FLOOR_SPRINT: Movement = ("mountain_climber", "seat_to_pegs")
LEG_SPRINT: Movement = ("high_knees",)

STEADY_CARDIO: Movement = ("steady_bike", "steady_row", "steady_run", "brisk_walk")

# In this order, these replace the strength movements that an injury rules out.
SUBSTITUTES = (PUSH, PULL, LIGHT_HINGE, FOREARMS, FRONT_CORE, STANCE_HOLD, BALANCE, CALVES)
