from roost.sync.records.base import RecordSchema
from roost.sync.records.events import Event, EventResult
from roost.sync.records.food import FoodEntry, Recipe, SavedFood, Targets, WeightEntry
from roost.sync.records.fuel import FuelProduct
from roost.sync.records.imports import ActivityLink, Recording, Track
from roost.sync.records.injuries import Injury
from roost.sync.records.profile import Profile
from roost.sync.records.readiness import CheckIn, Drink, Score
from roost.sync.records.rides import Ride
from roost.sync.records.training import Plan, Session
from roost.sync.records.workouts import PerformedWorkout, WorkoutSet

RECORD_SCHEMAS: dict[str, type[RecordSchema]] = {
    "profiles": Profile,
    "checkIns": CheckIn,
    "drinks": Drink,
    "scores": Score,
    "targets": Targets,
    "weightEntries": WeightEntry,
    "foodEntries": FoodEntry,
    "savedFoods": SavedFood,
    "recipes": Recipe,
    "fuelProducts": FuelProduct,
    "rides": Ride,
    "events": Event,
    "eventResults": EventResult,
    "recordings": Recording,
    "tracks": Track,
    "activityLinks": ActivityLink,
    "plans": Plan,
    "sessions": Session,
    "workouts": PerformedWorkout,
    "workoutSets": WorkoutSet,
    "injuries": Injury,
}
