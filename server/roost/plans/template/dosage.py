"""Sets, set length and rest by the rider's skill and discipline."""

from dataclasses import dataclass

from roost.plans.catalog import CatalogExercise
from roost.sync.records.profile import Discipline, Skill

REP_STEPS = (3, 4, 5, 6, 8, 10, 12, 15, 20, 25)
SECOND_STEPS = (15, 20, 25, 30, 40, 45, 60, 75, 90, *range(5 * 60, 95 * 60, 5 * 60))


@dataclass(frozen=True)
class SkillDosage:
    primary_sets: int
    accessory_sets: int
    interval_sets: int
    set_length_factor: float


@dataclass(frozen=True)
class DisciplineDosage:
    set_length_factor: float
    primary_rest_sec: int
    accessory_rest_sec: int
    interval_rest_sec: int


SKILL_DOSAGES: dict[Skill, SkillDosage] = {
    "novice": SkillDosage(primary_sets=2, accessory_sets=2, interval_sets=3, set_length_factor=0.8),
    "intermediate": SkillDosage(
        primary_sets=3, accessory_sets=2, interval_sets=4, set_length_factor=1.0
    ),
    "expert": SkillDosage(primary_sets=4, accessory_sets=3, interval_sets=5, set_length_factor=1.2),
    "pro": SkillDosage(primary_sets=4, accessory_sets=3, interval_sets=6, set_length_factor=1.4),
}

DISCIPLINE_DOSAGES: dict[Discipline, DisciplineDosage] = {
    # Motos are short and near maximal: short, hard sets with full recovery.
    "motocross": DisciplineDosage(
        set_length_factor=0.85, primary_rest_sec=120, accessory_rest_sec=60, interval_rest_sec=20
    ),
    # Lifting and pushing the bike between pauses: heavy sets and repeated all-out efforts.
    "hard_enduro": DisciplineDosage(
        set_length_factor=1.0, primary_rest_sec=90, accessory_rest_sec=60, interval_rest_sec=45
    ),
    # Timed tests spread over a long day.
    "enduro": DisciplineDosage(
        set_length_factor=1.1, primary_rest_sec=90, accessory_rest_sec=45, interval_rest_sec=30
    ),
    # Two to three hours without a stop: long sets with short rests.
    "cross_country": DisciplineDosage(
        set_length_factor=1.25, primary_rest_sec=75, accessory_rest_sec=30, interval_rest_sec=30
    ),
}


def round_set_length(exercise: CatalogExercise, set_length: float) -> int:
    """Round reps or seconds to the nearest customary value."""
    steps = REP_STEPS if exercise.measure == "reps" else SECOND_STEPS
    return min(steps, key=lambda step: abs(step - set_length))
