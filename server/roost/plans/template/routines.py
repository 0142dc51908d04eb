"""The warm-up, main movements and cool-down of each session focus."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from roost.plans.template import movements
from roost.plans.template.movements import Movement
from roost.sync.records.training import SessionFocus

# Exercises that every rider performs in order, with the reps or seconds of one set.
Drills = Mapping[str, int]

LOWER_BODY_WARM_UP: Drills = {
    "jumping_jack": 75,
    "leg_swing": 10,
    "cat_cow": 10,
    "bodyweight_squat": 10,
}
UPPER_BODY_WARM_UP: Drills = {
    "jumping_jack": 75,
    "arm_circle": 50,
    "cat_cow": 10,
    "knee_push_up": 5,
}
CARDIO_WARM_UP: Drills = {"brisk_walk": 300, "leg_swing": 10, "arm_circle": 50}
LOWER_BODY_COOL_DOWN: Drills = {"hip_flexor_stretch": 50, "hamstring_stretch": 50}
UPPER_BODY_COOL_DOWN: Drills = {"forearm_stretch": 50, "childs_pose": 75}
WHOLE_BODY_COOL_DOWN: Drills = {"hip_flexor_stretch": 50, "forearm_stretch": 50}
# In this order, these replace the drills that an injury or the main block rules out.
SUBSTITUTE_WARM_UP: Drills = {"brisk_walk": 240, "leg_swing": 10, "arm_circle": 50, "cat_cow": 10}
SUBSTITUTE_COOL_DOWN: Drills = {**LOWER_BODY_COOL_DOWN, **UPPER_BODY_COOL_DOWN}


@dataclass(frozen=True, kw_only=True)
class Routine:
    warm_up: Drills
    # The main block, in this order.
    steady_cardio_factor: float = 0
    primary: tuple[Movement, ...] = ()
    intervals: tuple[Movement, ...] = ()
    accessories: tuple[Movement, ...] = ()
    stretches: Drills = field(default_factory=dict)
    cool_down: Drills
    is_progressive: bool = True


# Grip work comes last, because tired hands would limit every lift after it.
ROUTINES: dict[SessionFocus, Routine] = {
    "full_body": Routine(
        warm_up=LOWER_BODY_WARM_UP,
        primary=(movements.HINGE, movements.PUSH, movements.PULL),
        accessories=(movements.LIGHT_SQUAT, movements.SIDE_CORE, movements.FOREARMS),
        cool_down=WHOLE_BODY_COOL_DOWN,
    ),
    "legs_and_grip": Routine(
        warm_up=LOWER_BODY_WARM_UP,
        primary=(movements.SQUAT, movements.LUNGE),
        accessories=(
            movements.UPPER_BACK,
            movements.STANCE_HOLD,
            movements.FRONT_CORE,
            movements.GRIP_HOLD,
        ),
        cool_down=WHOLE_BODY_COOL_DOWN,
    ),
    "upper_body_and_core": Routine(
        warm_up=UPPER_BODY_WARM_UP,
        primary=(movements.PULL, movements.PUSH),
        accessories=(
            movements.UPPER_BACK,
            movements.SHOULDERS,
            movements.SIDE_CORE,
            movements.GRIP_HOLD,
        ),
        cool_down=UPPER_BODY_COOL_DOWN,
    ),
    "power": Routine(
        warm_up=LOWER_BODY_WARM_UP,
        primary=(movements.JUMP, movements.SQUAT, movements.PULL),
        accessories=(
            movements.LIGHT_HINGE,
            movements.PUSH,
            movements.FRONT_CORE,
            movements.FOREARMS,
        ),
        cool_down=LOWER_BODY_COOL_DOWN,
    ),
    "balance_and_core": Routine(
        warm_up=LOWER_BODY_WARM_UP,
        accessories=(
            movements.BALANCE,
            movements.STANCE_DRILL,
            movements.SIDE_CORE,
            movements.CALVES,
            movements.SHOULDERS,
            movements.FRONT_CORE,
        ),
        cool_down=LOWER_BODY_COOL_DOWN,
    ),
    "steady_endurance": Routine(
        warm_up=CARDIO_WARM_UP, steady_cardio_factor=1, cool_down=LOWER_BODY_COOL_DOWN
    ),
    "intervals": Routine(
        warm_up=CARDIO_WARM_UP,
        steady_cardio_factor=0.3,
        intervals=(movements.WHOLE_BODY_SPRINT, movements.LEG_SPRINT, movements.FLOOR_SPRINT),
        cool_down=LOWER_BODY_COOL_DOWN,
    ),
    # Riding positions are held last, when the rider is as tired as late in a race.
    "race_simulation": Routine(
        warm_up=CARDIO_WARM_UP,
        steady_cardio_factor=0.4,
        intervals=(movements.WHOLE_BODY_SPRINT,),
        accessories=(movements.STANCE_DRILL, movements.STANCE_HOLD),
        cool_down=WHOLE_BODY_COOL_DOWN,
    ),
    "race_openers": Routine(
        warm_up=CARDIO_WARM_UP,
        steady_cardio_factor=0.6,
        intervals=(movements.LEG_SPRINT,),
        cool_down=WHOLE_BODY_COOL_DOWN,
        is_progressive=False,
    ),
    "hips_and_forearms": Routine(
        warm_up={"brisk_walk": 300, "cat_cow": 10},
        stretches={"leg_swing": 10, **WHOLE_BODY_COOL_DOWN, "hamstring_stretch": 50},
        cool_down={"childs_pose": 75},
    ),
    "back_and_shoulders": Routine(
        warm_up={"brisk_walk": 300, "arm_circle": 50},
        stretches={
            "cat_cow": 10,
            "thoracic_rotation": 8,
            "bird_dog": 8,
            "forearm_stretch": 50,
            "hamstring_stretch": 50,
        },
        cool_down={"childs_pose": 75},
    ),
}
