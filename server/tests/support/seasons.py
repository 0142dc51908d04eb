"""Plans a season week by week, for a rider who completes every session."""

from typing import NamedTuple, get_args

from hypothesis import strategies as st

from roost.sync.records.profile import Discipline, Equipment, Skill
from tests.support.plans import (
    create_template_sessions,
    create_weeks,
    get_date,
    get_main_exercise_ids,
)


def sample_literal(literal_type):
    return st.sampled_from(get_args(literal_type))


def create_weekday_fields(kinds):
    """Convert Monday to Sunday, each "W" (workout), "R" (ride) or "-" (off), to request fields."""
    return {
        field: [weekday for weekday, kind in enumerate(kinds, start=1) if kind == field_kind]
        for field, field_kind in (("workoutWeekdays", "W"), ("rideWeekdays", "R"))
    }


weekday_choices = st.text("WR-", min_size=7, max_size=7).map(create_weekday_fields)
riders = st.fixed_dictionaries(
    {
        "discipline": sample_literal(Discipline),
        "skill": sample_literal(Skill),
        "trainDaysPerWeek": st.integers(2, 6),
        "equipment": st.lists(sample_literal(Equipment), unique=True),
        "isMinor": st.booleans(),
        "longestRecentRideMin": st.none() | st.integers(5, 1440),
        "goalRace": st.none()
        | st.fixed_dictionaries(
            {"longestDayMin": st.integers(5, 1440), "motoMin": st.integers(5, 60)}
        ),
    }
)


class SeasonWeek(NamedTuple):
    phase: str
    step: int
    is_deload: bool
    sessions: list


def get_phase(weeks_to_race):
    if weeks_to_race >= 11:
        return "base"
    if weeks_to_race >= 3:
        return "build"
    return "peak" if weeks_to_race else "race"


def describe_history(sessions):
    """Return the request fields that follow from `sessions`, one for each past day."""
    recent_sessions = sessions[-28:]
    return {
        "previousDays": [{"date": item.date, "kind": item.kind} for item in sessions[-6:]],
        "recentWorkouts": [
            {
                "date": item.date,
                "kind": item.kind,
                "focus": item.focus,
                "exerciseIds": get_main_exercise_ids(item),
            }
            for item in recent_sessions
            if item.exercises
        ],
        "longestRecentRideMin": max(
            (item.ride_session.duration_min for item in recent_sessions if item.ride_session),
            default=None,
        ),
    }


def plan_season(week_count=16, **rider):
    """Return the weeks from START_DATE on. The last one is race week."""
    weeks = []
    for week_index in range(week_count):
        weeks_to_race = week_count - 1 - week_index
        phase = get_phase(weeks_to_race)
        is_deload = week_index > 0 and weeks_to_race % 4 == 3
        step = sum(week.phase == phase and not week.is_deload for week in weeks)
        past_sessions = [session for week in weeks for session in week.sessions]
        sessions = create_template_sessions(
            **rider | (describe_history(past_sessions) if weeks else {}),
            startDate=get_date(7 * week_index),
            weeks=create_weeks(phase, step, is_deload=is_deload, day_offset=7 * week_index),
        )
        weeks.append(SeasonWeek(phase, step, is_deload, sessions))
    return weeks
