import pytest

from tests.support.sync import DRINK, RIDE, create_mutation, get_statuses, post_sync

DATE = "2027-06-15"
MACROS = {"proteinG": 4, "carbsG": 31, "fatG": 7}
VALID_FIELDS = {
    "profiles": {
        "discipline": "hard_enduro",
        "skill": "expert",
        "weightKg": 105.68702221,
        "heightCm": 180,
        "age": 30,
        "sex": "male",
        "goal": "maintain",
        "sweatRateLph": 1,
        "trainDaysPerWeek": 4,
        "morningTime": "07:00",
        "eveningTime": "20:00",
        "equipment": ["band"],
    },
    "checkIns": {"date": DATE, "slot": "morning", "source": "manual", "sleepHours": 7.5},
    "drinks": DRINK | {"loggedAt": "2027-06-15T07:30:00.000Z"},
    "scores": {"date": DATE, "slot": "evening", "total": 44, "band": "back_off"},
    "targets": {"date": DATE, "kcal": 2492, "goalKcal": -400} | MACROS,
    "weightEntries": {"date": DATE, "kg": 80},
    "foodEntries": {
        "date": DATE,
        "meal": "snack",
        "name": "Müsli bar 🍫",
        "kcal": 205,
        "kcalPer100g": 410,
        "source": "manual",
        **MACROS,
    },
    "savedFoods": {
        "date": DATE,
        "name": "Oat bar",
        "source": "barcode",
        "barcode": "05012345678900",
        "kcalPer100g": 410,
        "proteinPer100g": 8,
        "carbsPer100g": 62,
        "fatPer100g": 14,
        "portions": [{"label": "1 bar", "grams": 50}],
        "isFavorite": True,
    },
    "recipes": {
        "name": "Porridge",
        "servingCount": 2,
        "editDate": DATE,
        "ingredients": [
            {
                "name": "Oats",
                "source": "search",
                "grams": 160,
                "kcalPer100g": 379,
                "proteinPer100g": 13,
                "carbsPer100g": 68,
                "fatPer100g": 6.5,
                "portions": [],
            }
        ],
    },
    "fuelProducts": {"kind": "gel", "name": "Cola gel", "carbsG": 22.5, "sodiumMg": 40},
    "rides": RIDE | {"stravaActivity": {"externalId": "17", "startTime": "2027-06-15T07:31:00Z"}},
    "recordings": {
        "date": DATE,
        "provider": "file",
        "externalId": "17",
        "startTime": "2027-06-15T07:31:00Z",
        "endTime": "2027-06-15T09:31:00Z",
    },
    "tracks": {"heartRates": [150, None], "motos": [{"startSec": 60, "lapTimesSec": [112.4]}]},
    "events": {"format": "motos", "name": "Sandhill MX", "priority": "secondary"},
    "eventResults": {"eventId": "event", "raceClass": "250 B", "position": 4, "fieldSize": 22},
    "plans": {"createdAt": "2027-06-15T07:30:00Z", "weekStart": DATE, "status": "active"},
    "sessions": {
        "date": DATE,
        "planId": "plan",
        "kind": "strength",
        "taper": False,
        "status": "planned",
        "exercises": [{"exerciseId": "squat", "sets": 3, "reps": 10, "restSec": 60}],
    },
    "workouts": {
        "date": DATE,
        "kind": "strength",
        "status": "started",
        "exercises": [{"key": "squat", "exerciseId": "squat", "sets": 3, "reps": 5, "restSec": 60}],
    },
    "workoutSets": {
        "date": DATE,
        "workoutId": "workout",
        "exerciseKey": "squat",
        "exerciseId": "squat",
        "number": 1,
        "loadKg": 102.05828325,
        "reps": 5,
    },
}


def create_mutations(operation):
    return [create_mutation(operation, name, "id", fields) for name, fields in VALID_FIELDS.items()]


@pytest.mark.parametrize("collection", VALID_FIELDS)
async def test_record_reads_back_as_sent(rider, collection):
    mutation = create_mutation("create", collection, "id", VALID_FIELDS[collection])

    response = await post_sync(rider, mutation)

    assert response["mutationResults"] == [
        {"mutationId": mutation["mutationId"], "status": "applied"}
    ]
    assert response["records"][0]["fields"] == VALID_FIELDS[collection]


@pytest.mark.parametrize(
    ("collection", "field", "value"),
    [
        ("profiles", "weightKg", 34.9),
        ("profiles", "weightKg", 200.1),
        ("profiles", "weightKg", "80"),
        ("profiles", "age", 30.5),
        ("profiles", "morningTime", "24:00"),
        ("profiles", "discipline", None),
        ("checkIns", "sleepHours", 16.5),
        ("checkIns", "soreness", True),
        ("checkIns", "sleep_quality", 3),
        ("drinks", "date", "2027-02-30"),
        ("foodEntries", "grams", 3001),
        ("fuelProducts", "sodiumMg", 2001),
        ("profiles", "sweatSodiumMgPerL", 199),
        ("profiles", "longRideCarbsGPerHour", 91),
        ("rides", "armPump", 4),
        ("rides", "distanceKm", -1),
        ("rides", "dateTime", "2027-06-15T09:30:00"),
        ("rides", "unknownField", 1),
    ],
)
async def test_rejection_names_the_invalid_field(rider, collection, field, value):
    fields = VALID_FIELDS[collection] | {field: value}

    response = await post_sync(rider, create_mutation("create", collection, "id", fields))

    error = response["mutationResults"][0]["error"]
    assert error["code"] == "validation_failed"
    assert [item["field"] for item in error["details"]["fields"]] == [field]


async def test_ride_accepts_an_external_id(rider):
    mutation = create_mutation("create", "rides", "ride", RIDE | {"externalId": "17"})

    assert get_statuses(await post_sync(rider, mutation)) == ["applied"]


@pytest.mark.parametrize(("field_id", "expected_fields"), [("drink", [DRINK]), ("other", [])])
async def test_fields_may_repeat_only_the_records_own_id(rider, field_id, expected_fields):
    mutation = create_mutation("create", "drinks", "drink", DRINK | {"id": field_id})

    response = await post_sync(rider, mutation)

    assert [record["fields"] for record in response["records"]] == expected_fields


async def test_position_is_checked_against_the_stored_field_size(rider):
    await post_sync(rider, create_mutation("create", "rides", "race", RIDE | {"fieldSize": 10}))

    response = await post_sync(rider, create_mutation("update", "rides", "race", {"position": 12}))

    assert get_statuses(response) == ["rejected"]


@pytest.mark.parametrize("operation", ["create", "update", "delete"])
async def test_rider_cannot_change_another_riders_records(rider, create_rider, operation):
    original_records = (await post_sync(rider, *create_mutations("create")))["records"]

    await post_sync(await create_rider(), *create_mutations(operation))

    assert (await post_sync(rider))["records"] == original_records


async def test_rider_cannot_read_another_riders_records(rider, create_rider):
    await post_sync(rider, *create_mutations("create"))

    response = await post_sync(await create_rider(), *create_mutations("update"))

    assert response["records"] == []


async def test_mutation_ids_are_scoped_to_their_rider(rider, create_rider):
    mutation = create_mutation("create", "drinks", "id", DRINK)
    await post_sync(rider, mutation)

    response = await post_sync(await create_rider(), mutation)

    assert [record["fields"] for record in response["records"]] == [DRINK]
