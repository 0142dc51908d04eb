"""The rules hold for the template and for arbitrary model output."""

from datetime import date
from typing import NamedTuple, get_args

from hypothesis import given
from hypothesis import strategies as st

from roost.plans.catalog import EXERCISE_CATALOG
from roost.plans.taper import reduce_volume
from roost.plans.workout import create_exercise
from roost.providers.language_model import InvalidModelOutputError
from roost.sync.records.events import RacePriority
from roost.sync.records.profile import Discipline, Equipment, Skill
from roost.sync.records.training import ExerciseBlock, Session, SessionFocus, SessionKind
from tests.support.language_model import create_exercise_output
from tests.support.plans import (
    START_DATE,
    create_model_sessions,
    create_races,
    create_recorded_days,
    create_rides,
    create_template_sessions,
    get_date,
)


def sample_literal(literal_type):
    return st.sampled_from(get_args(literal_type))


amounts = st.integers(1, 12) | st.integers()
exercise_outputs = st.fixed_dictionaries(
    {
        "exerciseId": st.sampled_from([*EXERCISE_CATALOG, "tyre_flip", ""]),
        "block": sample_literal(ExerciseBlock),
        "sets": amounts,
        "reps": amounts | st.none(),
        "seconds": amounts | st.none(),
        "restSec": amounts,
    }
)
# One usable exercise keeps most outputs valid, so that they reach the rules.
USABLE_EXERCISE = create_exercise_output(exerciseId="high_knees", seconds=30)
session_outputs = st.fixed_dictionaries(
    {
        "date": st.integers(-1, 8).map(get_date),
        "kind": sample_literal(SessionKind),
        "focus": sample_literal(SessionFocus) | st.none(),
        "exercises": st.lists(exercise_outputs, max_size=2).map(
            lambda items: [*items, USABLE_EXERCISE]
        ),
    }
)
race_fields = st.fixed_dictionaries(
    {
        "priority": sample_literal(RacePriority) | st.none(),
        "plannedMin": st.sampled_from([None, 15, 239, 240, 480]),
    }
)
event_days = st.builds(
    lambda first_day, day_count: range(first_day, first_day + day_count),
    st.integers(-10, 14),
    st.just(1) | st.integers(1, 7),
)


class Case(NamedTuple):
    """A generated plan. Days are offsets from its start."""

    train_days: int
    equipment: set
    race_fields_by_day: dict
    rides: set
    recorded_days: set
    sessions: dict

    @property
    def races(self):
        return set(self.race_fields_by_day)

    @property
    def workouts(self):
        return {
            day for day, session in self.sessions.items() if session.kind not in ("rest", "ride")
        }

    @property
    def training_days(self):
        return self.workouts | self.rides | self.races | self.recorded_days

    def list_windows_with_a_workout(self, day_count):
        windows = [set(range(start, start + day_count)) for start in range(-7, 8)]
        return [window for window in windows if window & self.workouts]


@st.composite
def generate_cases(draw):
    train_days = draw(st.integers(2, 6))
    equipment = draw(st.sets(sample_literal(Equipment)))
    events = draw(st.lists(st.tuples(event_days, race_fields), max_size=3))
    races = {day: fields for days, fields in events for day in days}
    rides = draw(st.sets(st.integers(-3, 10), max_size=4))
    recorded_days = draw(st.sets(st.integers(-3, 0)))
    body = {
        "discipline": draw(sample_literal(Discipline)),
        "skill": draw(sample_literal(Skill)),
        "trainDaysPerWeek": train_days,
        "equipment": sorted(equipment),
        "rides": create_rides(*rides) + [create_races(day, **races[day])[0] for day in races],
        "previousDays": create_recorded_days(*recorded_days - {0}),
        "keptDays": create_recorded_days(*recorded_days & {0}),
    }
    outputs = draw(st.just([]) | st.lists(session_outputs, min_size=8, max_size=20))
    try:
        sessions = create_model_sessions(*outputs, **body)
    except InvalidModelOutputError:
        sessions = create_template_sessions(**body)
    sessions_by_day = {(date.fromisoformat(item.date) - START_DATE).days: item for item in sessions}
    return Case(train_days, equipment, races, rides, recorded_days, sessions_by_day)


@given(generate_cases())
def test_every_open_day_has_a_session(case):
    day_count = 8 if 7 in case.races else 7

    assert list(case.sessions) == [day for day in range(day_count) if day not in case.recorded_days]


@given(generate_cases())
def test_ride_sessions_are_exactly_the_ride_days(case):
    for day, session in case.sessions.items():
        assert (session.kind == "ride") == (day in case.rides | case.races)


@given(generate_cases())
def test_no_workout_is_part_of_four_consecutive_training_days(case):
    for window in case.list_windows_with_a_workout(4):
        assert len(window & case.training_days) <= 3


@given(generate_cases())
def test_any_seven_days_with_a_workout_have_two_rest_days(case):
    for window in case.list_windows_with_a_workout(7):
        assert len(window & case.training_days) <= 5


@given(generate_cases())
def test_no_workout_exceeds_the_available_days(case):
    training_day_count = len(case.training_days & {0, *case.sessions})

    assert not case.workouts or training_day_count <= case.train_days


@given(generate_cases())
def test_no_workout_follows_a_race(case):
    assert not case.workouts & {race + 1 for race in case.races}


@given(generate_cases())
def test_no_workout_is_two_days_after_a_four_hour_race(case):
    for race, fields in case.race_fields_by_day.items():
        if fields["plannedMin"] in (240, 480):
            assert race + 2 not in case.workouts


@given(generate_cases(), st.integers(2, 5))
def test_consecutive_race_days_are_followed_by_as_many_rest_days(case, day_count):
    for race in case.races:
        if case.races.issuperset(range(race - day_count + 1, race)):
            assert case.workouts.isdisjoint(range(race + 1, race + day_count + 1))


@given(generate_cases())
def test_taper_is_the_deepest_that_any_race_asks_for(case):
    full_taper = {1: 60, 2: 60, 3: 60, 4: 40, 5: 40, 6: 40, 7: 40}
    tapers = {None: full_taper, "primary": full_taper, "secondary": {1: 40, 2: 40, 3: 40}}
    for day, session in case.sessions.items():
        reductions = [
            tapers.get(fields["priority"], {}).get(race - day, 0)
            for race, fields in case.race_fields_by_day.items()
        ]
        expected_pct = 0 if day in case.races else max(reductions, default=0)
        assert (session.volume_reduction_pct, session.taper) == (expected_pct, expected_pct > 0)


@given(generate_cases())
def test_last_two_days_before_a_race_have_no_strength_work(case):
    for day, session in case.sessions.items():
        if case.races & {day + 1, day + 2}:
            categories = {EXERCISE_CATALOG[item.exercise_id].category for item in session.exercises}
            assert session.kind != "strength"
            assert categories <= {"cardio", "mobility"}


@given(generate_cases())
def test_exercises_need_only_the_riders_equipment(case):
    for session in case.sessions.values():
        for exercise in session.exercises:
            assert EXERCISE_CATALOG[exercise.exercise_id].equipment in {"none", *case.equipment}


@given(generate_cases())
def test_every_session_is_a_valid_record(case):
    for session in case.sessions.values():
        fields = session.model_dump(mode="json") | {"planId": "plan", "status": "planned"}
        assert Session.model_validate(fields).model_dump(exclude_unset=True) == fields


@given(st.integers(1, 6), st.integers(1, 30), st.sampled_from([40, 60]))
def test_tapered_volume_is_exact_to_the_nearest_rep(sets, reps, reduction_pct):
    exercise = create_exercise("push_up", "main", sets=sets, set_length=reps, rest_sec=60)

    reduced_exercise = reduce_volume(exercise, reduction_pct)

    exact_reps = sets * reps * (100 - reduction_pct) / 100 / reduced_exercise.sets
    assert abs(reduced_exercise.reps - max(1, exact_reps)) <= 0.5
