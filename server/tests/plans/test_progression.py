import pytest

from tests.support.plans import (
    calculate_main_volume,
    create_races,
    create_template_sessions,
    create_weeks,
    describe_block,
    get_focuses,
)

GYM = {"skill": "expert", "equipment": ["barbell", "dumbbell", "bench", "pull_up_bar"]}


def describe_lifts(phase, step=0, **overrides):
    weeks = create_weeks(phase, step)
    session = create_template_sessions(**GYM | overrides, workoutWeekdays=[1], weeks=weeks)[0]
    return [(sets, reps) for _, sets, reps in describe_block(session)[:3]]


def find_session(focus, weeks, **overrides):
    sessions = create_template_sessions(discipline="hard_enduro", weeks=weeks, **overrides)
    return next(session for session in sessions if session.focus == focus)


@pytest.mark.parametrize(
    ("phase", "expected_focuses"),
    [
        ("base", {"full_body", "steady_endurance", "legs_and_grip"}),
        ("build", {"full_body", "intervals", "legs_and_grip"}),
        ("peak", {"full_body", "race_simulation", "hips_and_forearms"}),
    ],
)
def test_phase_decides_the_sessions(phase, expected_focuses):
    sessions = create_template_sessions(
        discipline="hard_enduro", trainDaysPerWeek=3, weeks=create_weeks(phase)
    )

    assert set(get_focuses(sessions)) == expected_focuses


@pytest.mark.parametrize(
    ("phase", "step", "expected_lifts"),
    [
        ("base", 0, [(3, 8), (3, 8), (3, 8)]),
        ("base", 2, [(4, 8), (4, 8), (3, 8)]),
        ("build", 0, [(3, 5), (3, 6), (3, 6)]),
        ("build", 3, [(4, 5), (4, 6), (4, 6)]),
        ("peak", 1, [(3, 5), (3, 6), (3, 6)]),
    ],
)
def test_phase_and_step_decide_the_lifts(phase, step, expected_lifts):
    assert describe_lifts(phase, step) == expected_lifts


def test_minor_stays_at_eight_reps_in_build():
    assert [reps for _, reps in describe_lifts("build", isMinor=True)] == [8, 8, 8]


def test_novice_does_not_start_build_from_the_first_weeks_sets():
    assert [sets for sets, _ in describe_lifts("build", skill="novice")] == [3, 3, 3]


@pytest.mark.parametrize(
    ("skill", "expected_minutes"), [("novice", [30, 33, 45, 45]), ("pro", [45, 48, 60, 63])]
)
def test_aerobic_time_grows_to_the_skills_ceiling(skill, expected_minutes):
    sessions = [
        find_session("steady_endurance", create_weeks("base", step), skill=skill)
        for step in (0, 1, 5, 30)
    ]

    assert [calculate_main_volume(session) / 60 for session in sessions] == expected_minutes


def test_intervals_grow_through_build():
    sessions = [find_session("intervals", create_weeks("build", step)) for step in (0, 1, 5, 30)]

    set_counts = [sum(sets for _, sets, _ in describe_block(item)[1:]) for item in sessions]
    assert set_counts == [12, 13, 17, 17]


def test_deload_shortens_44_minutes_to_29():
    session = find_session("steady_endurance", create_weeks("base", 3, is_deload=True))

    assert calculate_main_volume(session) / 60 == 29


def test_deload_is_not_marked_as_a_taper():
    session = find_session("full_body", create_weeks("base", 3, is_deload=True))

    assert (session.is_deload, session.taper, session.volume_reduction_pct) == (True, False, 0)


def test_each_day_follows_its_own_week():
    weeks = create_weeks("build", 2) + create_weeks("build", 3, is_deload=True, day_offset=7)

    sessions = create_template_sessions(startDate="2027-06-18", weeks=weeks)

    assert [session.is_deload for session in sessions] == [None] * 3 + [True] * 4


def test_body_weight_reps_do_not_fall_from_base_to_build():
    session = create_template_sessions(discipline="motocross", weeks=create_weeks("build"))[0]

    assert ("dead_bug", 2, 8) in describe_block(session)


@pytest.mark.parametrize("start_date", ["2027-06-14", "2027-06-21"])
def test_lift_does_not_alternate_with_a_body_weight_exercise(start_date):
    session = create_template_sessions(
        discipline="motocross", equipment=["dumbbell"], startDate=start_date
    )[0]

    assert ("romanian_deadlift", 2, 8) in describe_block(session)


def test_openers_do_not_grow_with_the_step():
    rides = create_races(2, priority="tertiary")

    first_session, later_session = (
        find_session("race_openers", create_weeks("build", step), workoutWeekdays=[1], rides=rides)
        for step in (0, 5)
    )

    assert later_session == first_session
