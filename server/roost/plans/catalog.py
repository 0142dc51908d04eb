from collections.abc import Collection
from importlib.resources import files
from typing import Literal

from pydantic import TypeAdapter

from roost.core.schemas import CamelCaseModel
from roost.sync.records.profile import Equipment, Skill
from roost.sync.records.season_types import InjuredArea, LoadedArea

LIFT_CATEGORIES = ("legs", "pull", "push")
# Any four weeks train all of these.
COVERED_CATEGORIES = (*LIFT_CATEGORIES, "core", "grip")
MAX_DIFFICULTY = 3
MAX_DIFFICULTY_BY_SKILL: dict[Skill, int] = {"novice": 1, "intermediate": 2, "expert": 3, "pro": 3}


class CatalogExercise(CamelCaseModel):
    id: str
    category: str
    equipment: Equipment | Literal["none"]
    measure: Literal["reps", "seconds"]
    is_per_side: bool
    difficulty: int
    set_length: int
    seconds_per_rep: int = 0
    extra_equipment: Equipment | Literal["none"] = "none"
    weight_count: int = 0
    is_steady_cardio: bool = False
    trained_areas: list[str]
    loaded_areas: list[LoadedArea]

    def is_possible_with(self, equipment: Collection[Equipment]) -> bool:
        return {self.equipment, self.extra_equipment} <= {"none", *equipment}

    def is_suitable_for(self, skill: Skill) -> bool:
        # The load of equipment is adjustable, so one more difficulty level is allowed.
        allowance = 0 if self.equipment == "none" else 1
        return self.difficulty <= MAX_DIFFICULTY_BY_SKILL[skill] + allowance

    def is_safe_with(self, injured_areas: Collection[InjuredArea]) -> bool:
        return {"head", *self.loaded_areas}.isdisjoint(injured_areas)

    @property
    def is_strength_work(self) -> bool:
        return self.category not in ("cardio", "mobility")

    @property
    def is_lift(self) -> bool:
        """Whether it can be hard enough for few reps: it takes a load or is like a pull-up."""
        is_hard = self.equipment != "none" and self.difficulty == MAX_DIFFICULTY
        return self.measure == "reps" and (self.weight_count > 0 or is_hard)


def _load_catalog() -> dict[str, CatalogExercise]:
    catalog_json = files("roost.plans").joinpath("exercise_catalog.json").read_bytes()
    exercises = TypeAdapter(list[CatalogExercise]).validate_json(catalog_json)
    return {exercise.id: exercise for exercise in exercises}


EXERCISE_CATALOG = _load_catalog()


def filter_catalog(
    skill: Skill, equipment: Collection[Equipment], injured_areas: Collection[InjuredArea]
) -> dict[str, CatalogExercise]:
    """Return, by id, the only exercises that a plan for this rider may hold."""
    return {
        entry.id: entry
        for entry in EXERCISE_CATALOG.values()
        if entry.is_possible_with(equipment)
        and entry.is_suitable_for(skill)
        and entry.is_safe_with(injured_areas)
    }
