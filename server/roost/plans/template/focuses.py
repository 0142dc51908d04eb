"""The sessions of a week, by discipline and phase."""

from collections.abc import Collection

from roost.plans.workout import KIND_BY_FOCUS
from roost.sync.records.profile import Discipline
from roost.sync.records.season_types import Phase
from roost.sync.records.training import SessionFocus

# In order of importance: a week with three workouts takes the first three.
BUILD_FOCUSES: dict[Discipline, tuple[SessionFocus, ...]] = {
    "hard_enduro": (
        "full_body",
        "intervals",
        "legs_and_grip",
        "steady_endurance",
        "balance_and_core",
    ),
    "enduro": (
        "full_body",
        "race_simulation",
        "legs_and_grip",
        "steady_endurance",
        "hips_and_forearms",
    ),
    "cross_country": (
        "full_body",
        "race_simulation",
        "steady_endurance",
        "legs_and_grip",
        "back_and_shoulders",
    ),
    "motocross": (
        "power",
        "intervals",
        "upper_body_and_core",
        "steady_endurance",
        "hips_and_forearms",
    ),
}
# In this order, these replace a session of their kind that is ruled out or already taken.
SUBSTITUTE_FOCUSES: tuple[SessionFocus, ...] = (
    "full_body",
    "legs_and_grip",
    "upper_body_and_core",
    "balance_and_core",
    "steady_endurance",
    "hips_and_forearms",
    "back_and_shoulders",
)


def list_focuses(
    discipline: Discipline,
    phase: Phase,
    possible_focuses: Collection[SessionFocus],
    *,
    has_ride: bool,
) -> list[SessionFocus]:
    """Return the week's sessions in order of importance."""
    focuses: list[SessionFocus] = []
    for focus in _list_phase_focuses(discipline, phase, has_ride=has_ride):
        kinds = (KIND_BY_FOCUS[focus], "mobility")
        focuses += [
            option
            for option in (focus, *SUBSTITUTE_FOCUSES)
            if KIND_BY_FOCUS[option] in kinds
            and option in possible_focuses
            and option not in focuses
        ][:1]
    return focuses


def _list_phase_focuses(
    discipline: Discipline, phase: Phase, *, has_ride: bool
) -> list[SessionFocus]:
    strength, conditioning, *others = BUILD_FOCUSES[discipline]
    if phase == "base":
        others[others.index("steady_endurance")] = conditioning
        return [strength, "steady_endurance", *others]
    if has_ride:
        # A ride is the week's long aerobic session.
        others.sort(key=lambda focus: focus == "steady_endurance")
    if phase == "build":
        return [strength, conditioning, *others]
    # One session a week maintains strength, so mobility replaces the others.
    return [
        strength,
        "race_simulation",
        *("hips_and_forearms" if KIND_BY_FOCUS[item] == "strength" else item for item in others),
    ]
