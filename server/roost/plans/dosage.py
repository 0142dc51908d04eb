"""Sets, set length and rest by skill, discipline and phase, for the template and the model."""

from dataclasses import dataclass
from datetime import date
from typing import Literal

from roost.plans.catalog import CatalogExercise
from roost.plans.schemas import PlanRequest, PlanWeek
from roost.plans.workout import create_exercise
from roost.sync.records.profile import Discipline, Skill
from roost.sync.records.training import Exercise

Role = Literal["steady_cardio", "primary", "interval", "accessory", "stretch"]

REP_STEPS = (3, 4, 5, 6, 8, 10, 12, 15, 20, 25)
SECOND_STEPS = (15, 20, 25, 30, 40, 45, 60, 75, 90)
MODERATE_REP_RANGE = (8, 12)
HEAVY_REP_RANGE = (4, 6)
MIN_HEAVY_REST_SEC = 120
MAX_BODYWEIGHT_REST_SEC = 60
STEADY_CARDIO_REST_SEC = 60
STEADY_CARDIO_SECOND_RANGE = (5 * 60, 75 * 60)
STRETCH_SETS = 2
STRETCH_REST_SEC = 10
PEAK_SETS: dict[Role, int] = {"primary": 3, "accessory": 2}
PEAK_STEADY_CARDIO_FACTOR = 0.7


@dataclass(frozen=True, kw_only=True)
class SkillDosage:
    # The sets of a phase's first step, and the most that any step reaches.
    primary_sets: tuple[int, int]
    accessory_sets: tuple[int, int]
    interval_sets: tuple[int, int]
    set_length_factor: float
    steady_cardio_minutes: int
    # Added to the discipline's rest between intervals.
    extra_interval_rest_sec: int = 0
    # The step at which volume levels off.
    last_step: int


@dataclass(frozen=True)
class DisciplineDosage:
    set_length_factor: float
    primary_rest_sec: int
    accessory_rest_sec: int
    interval_rest_sec: int


SKILL_DOSAGES: dict[Skill, SkillDosage] = {
    "novice": SkillDosage(
        primary_sets=(2, 3),
        accessory_sets=(2, 3),
        interval_sets=(2, 6),
        set_length_factor=0.8,
        steady_cardio_minutes=30,
        extra_interval_rest_sec=15,
        last_step=5,
    ),
    "intermediate": SkillDosage(
        primary_sets=(3, 4),
        accessory_sets=(2, 3),
        interval_sets=(3, 7),
        set_length_factor=1.0,
        steady_cardio_minutes=35,
        last_step=5,
    ),
    "expert": SkillDosage(
        primary_sets=(3, 4),
        accessory_sets=(3, 4),
        interval_sets=(4, 8),
        set_length_factor=1.2,
        steady_cardio_minutes=40,
        last_step=6,
    ),
    "pro": SkillDosage(
        primary_sets=(4, 5),
        accessory_sets=(3, 4),
        interval_sets=(5, 8),
        set_length_factor=1.4,
        steady_cardio_minutes=45,
        last_step=6,
    ),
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


def clamp_to_range(value: int, bounds: tuple[int, int]) -> int:
    return min(max(value, bounds[0]), bounds[1])


@dataclass(frozen=True)
class Dosage:
    """What one rider is prescribed at the first step of a phase, and the bounds of any step."""

    discipline: Discipline
    skill: Skill
    week: PlanWeek
    is_minor: bool = False

    @property
    def primary_rep_range(self) -> tuple[int, int]:
        is_heavy = self.week.phase != "base" and self._can_lift_heavy
        return HEAVY_REP_RANGE if is_heavy else MODERATE_REP_RANGE

    def prescribe_exercise(self, entry: CatalogExercise, role: Role) -> Exercise:
        return create_exercise(
            entry.id,
            "main",
            sets=self.get_set_range(role)[0],
            set_length=clamp_to_range(
                self._scale_set_length(entry), self.get_length_range(entry, role)
            ),
            rest_sec=self.get_rest_sec(entry, role),
        )

    def prescribe_steady_cardio(self, entry: CatalogExercise, share: float) -> Exercise:
        """Return `share` of a full steady session."""
        minutes = (
            SKILL_DOSAGES[self.skill].steady_cardio_minutes
            * DISCIPLINE_DOSAGES[self.discipline].set_length_factor
            * (PEAK_STEADY_CARDIO_FACTOR if self.week.is_peaking else 1)
        )
        seconds = clamp_to_range(round(minutes * share) * 60, STEADY_CARDIO_SECOND_RANGE)
        return create_exercise(
            entry.id, "main", sets=1, set_length=seconds, rest_sec=STEADY_CARDIO_REST_SEC
        )

    def get_set_range(self, role: Role) -> tuple[int, int]:
        """Return the sets of the first step and the most sets of any step."""
        skill = SKILL_DOSAGES[self.skill]
        first_sets, max_sets = {
            "steady_cardio": (1, 1),
            "primary": skill.primary_sets,
            "interval": skill.interval_sets,
            "accessory": skill.accessory_sets,
            "stretch": (STRETCH_SETS, STRETCH_SETS),
        }[role]
        if not self.week.is_peaking:
            return first_sets, max_sets
        peak_sets = PEAK_SETS.get(role, first_sets)
        return peak_sets, peak_sets

    def get_length_range(self, entry: CatalogExercise, role: Role) -> tuple[int, int]:
        """Return the fewest and the most reps or seconds of one set."""
        if entry.is_steady_cardio:
            return STEADY_CARDIO_SECOND_RANGE
        if role == "stretch":
            return entry.set_length // 2, entry.set_length * 3 // 2
        if self.is_heavy(entry, role):
            return HEAVY_REP_RANGE
        if self._is_rep_range_fixed(entry):
            return MODERATE_REP_RANGE
        usual_length = self._scale_set_length(entry)
        return usual_length // 2, usual_length

    def get_rest_sec(self, entry: CatalogExercise, role: Role) -> int:
        discipline = DISCIPLINE_DOSAGES[self.discipline]
        extra_interval_rest_sec = SKILL_DOSAGES[self.skill].extra_interval_rest_sec
        rest_sec = {
            "steady_cardio": STEADY_CARDIO_REST_SEC,
            "primary": discipline.primary_rest_sec,
            "interval": discipline.interval_rest_sec + extra_interval_rest_sec,
            "accessory": discipline.accessory_rest_sec,
            "stretch": STRETCH_REST_SEC,
        }[role]
        if self.is_heavy(entry, role):
            return max(rest_sec, MIN_HEAVY_REST_SEC)
        return min(rest_sec, MAX_BODYWEIGHT_REST_SEC) if entry.equipment == "none" else rest_sec

    @property
    def _can_lift_heavy(self) -> bool:
        return self.skill != "novice" and not self.is_minor

    def is_heavy(self, entry: CatalogExercise, role: Role) -> bool:
        return entry.is_lift and role == "primary" and self.primary_rep_range == HEAVY_REP_RANGE

    def _is_rep_range_fixed(self, entry: CatalogExercise) -> bool:
        is_moderate = self.primary_rep_range == MODERATE_REP_RANGE
        return entry.is_lift or (entry.measure == "reps" and is_moderate)

    def _scale_set_length(self, entry: CatalogExercise) -> int:
        """Return the catalog's set length for this rider, at the nearest customary value."""
        set_length = entry.set_length * DISCIPLINE_DOSAGES[self.discipline].set_length_factor
        # With free weights a stronger rider adds load, not reps.
        if not entry.weight_count:
            set_length *= SKILL_DOSAGES[self.skill].set_length_factor
        if entry.measure == "reps" and not entry.is_lift:
            # With no load to add, fewer reps than in `base` would only be easier.
            set_length = max(set_length, min(entry.set_length, MODERATE_REP_RANGE[0]))
        steps = REP_STEPS if entry.measure == "reps" else SECOND_STEPS
        return min(steps, key=lambda step: abs(step - set_length))


def get_dosage(request: PlanRequest, day: date) -> Dosage:
    week = request.get_week(day)
    return Dosage(request.discipline, request.skill, week, is_minor=bool(request.is_minor))
