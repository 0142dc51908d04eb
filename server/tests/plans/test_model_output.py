import pytest

from roost.providers.language_model import InvalidModelOutputError
from tests.support.language_model import (
    FULL_BODY_OUTPUTS,
    create_exercise_output,
    create_session_output,
)
from tests.support.plans import (
    create_model_sessions,
    create_races,
    create_template_sessions,
    create_weeks,
    describe_block,
    get_date,
    get_main_exercise_ids,
    get_workout_offsets,
)

FULL_BODY_IDS = ["push_up", "glute_bridge", "superman", "plank", "towel_wring"]
WALK_OUTPUT = create_exercise_output("brisk_walk", sets=1, seconds=600)


def convert_strength_day(*exercise_outputs, **overrides):
    """Return Monday's session, which the template makes a full-body workout."""
    return create_model_sessions(create_session_output(*exercise_outputs), **overrides)[0]


def convert_cardio_day(*exercise_outputs, **overrides):
    """Return Thursday's session, which the template makes a cardio workout."""
    outputs = [create_session_output(), create_session_output(*exercise_outputs, date=get_date(3))]
    return create_model_sessions(*outputs, workoutWeekdays=[1, 4], **overrides)[3]


def find_exercise(session, exercise_id):
    return next(exercise for exercise in session.exercises if exercise.exercise_id == exercise_id)


@pytest.mark.parametrize(
    "output",
    [
        pytest.param(create_exercise_output("tyre_flip"), id="unknown id"),
        pytest.param(create_exercise_output("barbell_row"), id="missing equipment"),
        pytest.param(create_exercise_output("squat_jump"), id="too difficult"),
        pytest.param(create_exercise_output("calf_raise"), id="loads an injury"),
        pytest.param(create_exercise_output("cat_cow"), id="another kind"),
        pytest.param(create_exercise_output("push_up"), id="repeated"),
        pytest.param(create_exercise_output("wall_sit"), id="reps for a timed exercise"),
        pytest.param(create_exercise_output("dead_bug", sets=0), id="no sets"),
        pytest.param(create_exercise_output("dead_bug", reps=-5), id="negative reps"),
    ],
)
def test_unusable_exercise_is_dropped(output):
    session = convert_strength_day(output, *FULL_BODY_OUTPUTS, injuredAreas=["ankle"])

    assert get_main_exercise_ids(session) == FULL_BODY_IDS


@pytest.mark.parametrize(
    ("overrides", "reps", "expected_reps"),
    [
        ({"weeks": create_weeks("base")}, 3, 8),
        ({"weeks": create_weeks("base")}, 20, 12),
        ({"weeks": create_weeks("build")}, 1, 4),
        ({"weeks": create_weeks("build")}, 10, 6),
        ({"weeks": create_weeks("build"), "isMinor": True}, 5, 8),
        ({"weeks": create_weeks("build"), "skill": "novice"}, 5, 8),
    ],
)
def test_lift_is_held_to_the_riders_rep_range(overrides, reps, expected_reps):
    lift = create_exercise_output("goblet_squat", reps=reps)

    session = convert_strength_day(lift, *FULL_BODY_OUTPUTS, equipment=["dumbbell"], **overrides)

    assert find_exercise(session, "goblet_squat").reps == expected_reps


def test_excessive_dosage_is_capped():
    output = create_exercise_output(sets=40, reps=900, restSec=9000)

    exercise = find_exercise(convert_strength_day(output, *FULL_BODY_OUTPUTS[1:]), "push_up")

    assert (exercise.sets, exercise.reps, exercise.rest_sec) == (4, 12, 120)


def test_burpees_are_refused_for_a_novice():
    output = create_exercise_output("burpee", sets=12, seconds=180, restSec=0)

    with pytest.raises(InvalidModelOutputError, match="2027-06-17 has no exercise"):
        convert_cardio_day(output, skill="novice")


def test_novices_intervals_are_short_and_have_rest():
    output = create_exercise_output("high_knees", sets=12, seconds=180, restSec=0)

    exercise = find_exercise(convert_cardio_day(WALK_OUTPUT, output, skill="novice"), "high_knees")

    assert (exercise.sets, exercise.seconds, exercise.rest_sec) == (6, 25, 45)


def test_steady_cardio_is_held_to_the_templates_duration():
    output = create_exercise_output("steady_run", sets=3, seconds=5400)

    session = convert_cardio_day(output, WALK_OUTPUT, weeks=create_weeks("base"))

    assert describe_block(session) == [("steady_run", 1, 38 * 60)]


def test_sets_are_removed_down_to_the_templates_duration():
    outputs = [output | {"sets": 4, "restSec": 120} for output in FULL_BODY_OUTPUTS]

    session = convert_strength_day(*outputs, weeks=create_weeks("base"))

    assert [sets for _, sets, _ in describe_block(session)] == [2, 2, 2, 2, 2]


def test_missing_categories_come_from_the_template():
    session = convert_strength_day(*FULL_BODY_OUTPUTS[:3])

    assert get_main_exercise_ids(session)[3:] == ["side_plank", "towel_wring"]


@pytest.mark.parametrize("block", ["warm_up", "cool_down"])
def test_drills_come_from_the_template(block):
    expected_drills = describe_block(create_template_sessions()[0], block)

    assert describe_block(convert_strength_day(), block) == expected_drills


def test_lifts_are_removed_two_days_before_a_race():
    session = convert_cardio_day(
        *FULL_BODY_OUTPUTS, WALK_OUTPUT, rides=create_races(5, priority="tertiary")
    )

    assert get_main_exercise_ids(session) == ["brisk_walk"]


def test_full_body_of_one_stretch_is_invalid():
    with pytest.raises(InvalidModelOutputError, match="too few exercises"):
        convert_strength_day(create_exercise_output("cat_cow"), workoutWeekdays=[1])


def test_one_short_session_is_replaced_by_the_templates():
    session = convert_cardio_day(create_exercise_output("high_knees", sets=1, seconds=20))

    assert session == create_template_sessions(workoutWeekdays=[1, 4])[3]


def test_session_with_only_unknown_ids_is_invalid():
    with pytest.raises(InvalidModelOutputError, match="2027-06-17 has no exercise"):
        convert_cardio_day(create_exercise_output("tyre_flip"))


def test_output_with_under_half_of_the_workouts_is_invalid():
    with pytest.raises(InvalidModelOutputError, match="2027-06-16, 2027-06-18 are missing"):
        convert_strength_day(trainDaysPerWeek=3)


def test_sessions_on_other_dates_are_ignored():
    session_outputs = [create_session_output(date=get_date(offset)) for offset in range(7)]

    sessions = create_model_sessions(*session_outputs, trainDaysPerWeek=3)

    assert get_workout_offsets(sessions) == [0, 2, 4]
