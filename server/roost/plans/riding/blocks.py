"""The timed blocks of each ride session, by discipline."""

from roost.plans.riding.durations import calculate_long_ride_min, calculate_moto_min
from roost.plans.schemas import PlanRequest, PlanWeek
from roost.sync.records.profile import Discipline, Skill
from roost.sync.records.ride_sessions import RideBlock, RideDrill, RideFocus


def create_block(
    drill: RideDrill, duration_min: int, *, intensity: int, repeat_count: int = 1, rest_min: int = 0
) -> RideBlock:
    return RideBlock.model_validate(
        {
            "drill": drill,
            "repeatCount": repeat_count,
            "durationMin": duration_min,
            "restMin": rest_min,
            "intensity": intensity,
        }
    )


WARM_UP = create_block("warm_up", 10, intensity=2)
COOL_DOWN = create_block("cool_down", 5, intensity=1)
SHAKEDOWN_BLOCKS = [
    create_block("bike_check", 10, intensity=1),
    create_block("race_pace", 1, intensity=4, repeat_count=2, rest_min=3),
]
TECHNIQUE_DRILLS: dict[Discipline, tuple[RideDrill, ...]] = {
    "hard_enduro": ("slow_balance", "obstacles", "braking"),
    "enduro": ("corners", "braking", "obstacles"),
    "cross_country": ("standing", "corners", "starts"),
    "motocross": ("starts", "corners", "braking"),
}
TECHNIQUE_REPEAT_COUNT = 3
# One repeat of the discipline's hardest effort.
SPRINT_BLOCKS: dict[Discipline, RideBlock] = {
    "hard_enduro": create_block("hill_climbs", 3, intensity=5, rest_min=4),
    "enduro": create_block("special_test", 5, intensity=5, rest_min=5),
    "cross_country": create_block("race_pace", 8, intensity=4, rest_min=4),
    "motocross": create_block("sprint_laps", 4, intensity=5, rest_min=6),
}
FIRST_SPRINT_COUNTS: dict[Skill, int] = {"novice": 3, "intermediate": 4, "expert": 5, "pro": 6}
STEPS_PER_ADDED_SPRINT = 2
MAX_ADDED_SPRINT_COUNT = 2
# A novice who rides flat out practises mistakes.
MAX_NOVICE_INTENSITY = 4
MOTO_REST_MIN = 15
EASY_RIDE_MIN = 45
MIN_STEADY_MIN = 10
RACE_PACE_RIDE_SHARE = 0.75
BUILD_EFFORT_MIN = 10
PEAK_EFFORT_MIN = 20
MAX_EFFORT_COUNT = 3


def calculate_total_min(blocks: list[RideBlock]) -> int:
    return sum(
        block.repeat_count * (block.duration_min + block.rest_min) - block.rest_min
        for block in blocks
    )


def create_blocks(
    focus: RideFocus, request: PlanRequest, week: PlanWeek, share: float
) -> list[RideBlock]:
    """Return the blocks of a session that has `share` of its usual work."""
    match focus:
        case "long_ride" | "race_pace":
            main_blocks = _create_endurance_blocks(request, week, share)
        case "motos":
            main_blocks = [_create_motos(request, week, share)]
        case "sprints":
            main_blocks = [_create_sprints(request, week, share)]
        case "technique":
            main_blocks = [
                _repeat_block(
                    create_block(drill, 5, intensity=2, rest_min=2), TECHNIQUE_REPEAT_COUNT * share
                )
                for drill in TECHNIQUE_DRILLS[request.discipline]
            ]
        case "easy_ride":
            main_blocks = [create_block("steady", round(EASY_RIDE_MIN * share), intensity=2)]
        case "shakedown":
            main_blocks = SHAKEDOWN_BLOCKS
    return [WARM_UP, *main_blocks, COOL_DOWN]


def _repeat_block(block: RideBlock, exact_count: float) -> RideBlock:
    repeat_count = max(1, round(exact_count))
    rest_min = block.rest_min if repeat_count > 1 else 0
    return block.model_copy(update={"repeat_count": repeat_count, "rest_min": rest_min})


def _create_endurance_blocks(request: PlanRequest, week: PlanWeek, share: float) -> list[RideBlock]:
    """Return steady riding, which from `build` on surrounds one race-pace effort an hour."""
    if week.is_peaking:
        share *= RACE_PACE_RIDE_SHARE
    total_min = round(calculate_long_ride_min(request) * share)
    steady_min = max(MIN_STEADY_MIN, total_min - calculate_total_min([WARM_UP, COOL_DOWN]))
    if week.phase == "base" or week.is_deload:
        return [create_block("steady", steady_min, intensity=3)]
    effort_min = min(PEAK_EFFORT_MIN if week.is_peaking else BUILD_EFFORT_MIN, steady_min // 2)
    effort = create_block("race_pace", effort_min, intensity=4, rest_min=5)
    efforts = _repeat_block(effort, min(total_min // 60, MAX_EFFORT_COUNT))
    steady_min -= calculate_total_min([efforts])
    return [
        create_block("steady", steady_min // 2, intensity=3),
        efforts,
        create_block("steady", steady_min - steady_min // 2, intensity=3),
    ]


def _create_motos(request: PlanRequest, week: PlanWeek, share: float) -> RideBlock:
    moto_min = calculate_moto_min(request, week)
    moto_count = 2 if week.is_peaking or request.skill == "novice" else 3
    intensity = 3 if week.phase == "base" else 4
    moto = create_block("moto", moto_min, intensity=intensity, rest_min=MOTO_REST_MIN)
    return _repeat_block(moto, moto_count * share)


def _create_sprints(request: PlanRequest, week: PlanWeek, share: float) -> RideBlock:
    sprint = SPRINT_BLOCKS[request.discipline]
    if request.skill == "novice":
        sprint = sprint.model_copy(update={"intensity": MAX_NOVICE_INTENSITY})
    step = 0 if week.is_peaking else week.progression_index
    added_count = min(step // STEPS_PER_ADDED_SPRINT, MAX_ADDED_SPRINT_COUNT)
    return _repeat_block(sprint, (FIRST_SPRINT_COUNTS[request.skill] + added_count) * share)
