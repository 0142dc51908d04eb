"""The rules hold for the template and for arbitrary model output."""

from datetime import date
from typing import NamedTuple

from hypothesis import given
from hypothesis import strategies as st

from roost.plans.catalog import EXERCISE_CATALOG
from roost.providers.language_model import InvalidModelOutputError
from roost.sync.records.events import RacePriority
from roost.sync.records.season_types import LoadedArea, Phase
from roost.sync.records.training import Session
from tests.support.language_model import (
    FULL_BODY_OUTPUTS,
    create_exercise_output,
    create_session_output,
)
from tests.support.plans import (
    START_DATE,
    create_model_sessions,
    create_races,
    create_recorded_days,
    create_rides,
    create_template_sessions,
    create_weeks,
    get_date,
)
from tests.support.seasons import riders, sample_literal, weekday_choices

amounts = st.integers(1, 12) | st.integers()
exercise_outputs = st.fixed_dictionaries(
    {
        "exerciseId": st.sampled_from([*EXERCISE_CATALOG, "tyre_flip", ""]),
        "sets": amounts,
        "reps": amounts | st.none(),
        "seconds": amounts | st.none(),
        "restSec": amounts,
    }
)
# Usable exercises of every kind keep most outputs valid, so that they reach the rules.
USABLE_OUTPUTS = [
    *FULL_BODY_OUTPUTS[:3],
    create_exercise_output("brisk_walk", seconds=9000),
    create_exercise_output("leg_swing"),
    create_exercise_output("cat_cow"),
]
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

    body: dict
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
    def added_days(self):
        """The workouts and the suggested rides."""
        days = {day for day, session in self.sessions.items() if session.kind != "rest"}
        return days - self.rides - self.races

    @property
    def exercises(self):
        return [
            EXERCISE_CATALOG[exercise.exercise_id]
            for session in self.sessions.values()
            for exercise in session.exercises
        ]

    def get_chosen_days(self, field):
        return {weekday - 1 for weekday in self.body.get(field, [])}

    @property
    def training_days(self):
        return self.added_days | self.rides | self.races | self.recorded_days

    def list_windows_with_an_added_day(self, day_count):
        windows = [set(range(start, start + day_count)) for start in range(-7, 8)]
        return [window for window in windows if window & self.added_days]


@st.composite
def generate_cases(draw):
    events = draw(st.lists(st.tuples(event_days, race_fields), max_size=3))
    races = {day: fields for days, fields in events for day in days}
    rides = draw(st.sets(st.integers(-3, 10), max_size=4))
    recorded_days = draw(st.sets(st.integers(-6, 0)))
    body = {
        **draw(riders),
        **draw(st.just({}) | weekday_choices),
        "weeks": create_weeks(
            draw(sample_literal(Phase)), draw(st.integers(0, 9)), is_deload=draw(st.booleans())
        ),
        "injuredAreas": draw(st.just([]) | st.lists(sample_literal(LoadedArea), max_size=3)),
        "rides": create_rides(*rides) + [create_races(day, **races[day])[0] for day in races],
        "previousDays": create_recorded_days(*recorded_days - {0}),
        "keptDays": create_recorded_days(*recorded_days & {0}),
    }
    exercises = draw(st.just([]) | st.lists(exercise_outputs, min_size=1, max_size=6))
    outputs = [
        create_session_output(*exercises, *USABLE_OUTPUTS, date=get_date(day))
        for day in range(-1, 9)
        if exercises
    ]
    try:
        sessions = create_model_sessions(*outputs, **body)
    except InvalidModelOutputError:
        sessions = create_template_sessions(**body)
    sessions_by_day = {(date.fromisoformat(item.date) - START_DATE).days: item for item in sessions}
    return Case(body, races, rides, recorded_days, sessions_by_day)


@given(generate_cases())
def test_every_open_day_has_a_session(case):
    day_count = 8 if 7 in case.races else 7

    assert list(case.sessions) == [day for day in range(day_count) if day not in case.recorded_days]


@given(generate_cases())
def test_every_planned_ride_is_a_ride_day(case):
    for day in (case.rides | case.races).intersection(case.sessions):
        assert case.sessions[day].kind == "ride"


@given(generate_cases())
def test_rides_are_suggested_only_on_ride_weekdays(case):
    assert case.added_days - case.workouts <= case.get_chosen_days("rideWeekdays")


@given(generate_cases())
def test_no_added_day_is_part_of_four_consecutive_training_days(case):
    for window in case.list_windows_with_an_added_day(4):
        assert len(window & case.training_days) <= 3


@given(generate_cases())
def test_any_seven_days_with_an_added_day_have_two_rest_days(case):
    for window in case.list_windows_with_an_added_day(7):
        assert len(window & case.training_days) <= 5


@given(generate_cases())
def test_no_workout_exceeds_the_available_days(case):
    if "workoutWeekdays" in case.body:
        assert case.workouts <= case.get_chosen_days("workoutWeekdays")
    elif case.workouts:
        assert len(case.training_days & set(range(7))) <= case.body["trainDaysPerWeek"]


@given(generate_cases())
def test_chosen_day_that_stays_free_has_a_reason(case):
    chosen_days = case.get_chosen_days("workoutWeekdays") | case.get_chosen_days("rideWeekdays")
    for day in chosen_days.intersection(case.sessions):
        assert (case.sessions[day].kind == "rest") == (case.sessions[day].rest_reason is not None)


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
    assert {entry.equipment for entry in case.exercises} <= {"none", *case.body["equipment"]}


@given(generate_cases())
def test_no_exercise_loads_an_injured_area(case):
    loaded_areas = {area for entry in case.exercises for area in entry.loaded_areas}

    assert loaded_areas.isdisjoint(case.body["injuredAreas"])


@given(generate_cases())
def test_every_session_is_a_valid_record(case):
    for session in case.sessions.values():
        fields = session.model_dump(mode="json") | {"planId": "plan", "status": "planned"}
        assert Session.model_validate(fields).model_dump(exclude_unset=True) == fields
