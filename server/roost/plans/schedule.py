"""Which days of a plan hold a workout, a suggested ride or nothing."""

import math
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Collection
from datetime import date
from itertools import combinations, pairwise

from roost.plans.catalog import EXERCISE_CATALOG
from roost.plans.dates import DAYS_PER_WEEK, ONE_DAY, list_dates, list_week_dates
from roost.plans.recovery import is_recovery_day
from roost.plans.rest_limits import count_consecutive_days, find_exceeded_limit
from roost.plans.schemas import KeptWorkout, PlanRequest, WorkoutSummary
from roost.plans.taper import get_volume_reduction_pct, is_strength_allowed
from roost.sync.records.training import RestReason, SessionFocus

# A ride on these days shares a seven-day window with a day of the plan.
NEARBY_DAY_OFFSETS = range(1 - DAYS_PER_WEEK, 2 * DAYS_PER_WEEK - 1)


class Schedule:
    """The days of one plan, and the rides and recorded workouts that it cannot change."""

    def __init__(self, request: PlanRequest) -> None:
        self._request = request
        self.nearby_rides = [
            ride
            for ride in request.rides
            if (ride.date - request.start_date).days in NEARBY_DAY_OFFSETS
        ]
        self.ride_dates = {ride.date for ride in self.nearby_rides}
        races = [ride for ride in request.rides if ride.type == "race"]
        self.race_dates = sorted({race.date for race in races})

        self.plan_dates = self._list_plan_dates()
        self.recovery_dates = {day for day in self.plan_dates if is_recovery_day(day, races)}
        self.taper_pcts = {day: get_volume_reduction_pct(day, races) for day in self.plan_dates}

        self.recorded_dates_by_focus: dict[SessionFocus | None, set[date]] = defaultdict(set)
        self.recorded_kinds = {
            day.date: day.kind for day in (*request.previous_days, *request.kept_days)
        }
        self._fixed_training_dates = self.ride_dates | {
            day for day, kind in self.recorded_kinds.items() if kind != "rest"
        }
        for recent_workout in request.recent_workouts:
            self._record_workout(recent_workout)
        kept_dates = {day.date for day in request.kept_days}
        self.session_dates = [day for day in self.plan_dates if day not in kept_dates]
        for workout in sorted(request.kept_workouts, key=lambda item: item.date):
            if self._allows_kept_workout(workout):
                self._record_workout(workout)
                self.session_dates.remove(workout.date)

        training_dates = self._choose_training_dates()
        self.suggested_ride_dates = {day for day in training_dates if self._is_ride_weekday(day)}
        self.workout_dates = [day for day in training_dates if not self._is_ride_weekday(day)]

    def count_days_to_race(self, day: date) -> int | None:
        """Return the distance to the next race: 0 on a race day, None when no race follows."""
        index = bisect_left(self.race_dates, day)
        return (self.race_dates[index] - day).days if index < len(self.race_dates) else None

    def is_ride_expected(self, day: date) -> bool:
        """Return whether `day` has a ride, or is a ride weekday outside the plan."""
        is_usual_ride = day not in self.plan_dates and self._is_ride_weekday(day)
        return is_usual_ride or day in self.ride_dates or day in self.suggested_ride_dates

    def find_rest_reason(self, day: date) -> RestReason | None:
        """Return why a day without training has none, if the rider would expect some."""
        if "head" in self._request.injured_areas:
            return "head_injury"
        if day in self.workout_dates:
            # Only an injury leaves a workout date without exercises.
            return "injury"
        chosen_weekdays = [*(self._request.workout_weekdays or []), *self._request.ride_weekdays]
        if day.isoweekday() not in chosen_weekdays:
            return None
        return self._find_broken_rule(day, {*self.workout_dates, *self.suggested_ride_dates})

    def _list_plan_dates(self) -> list[date]:
        start_date, end_date = self._request.start_date, self._request.end_date
        if end_date:
            return list_dates(start_date, (end_date - start_date).days + 1)
        dates = list_dates(start_date, DAYS_PER_WEEK + 1)
        return dates if dates[-1] in self.race_dates else dates[:-1]

    def _is_ride_weekday(self, day: date) -> bool:
        return day.isoweekday() in self._request.ride_weekdays

    def _find_broken_rule(self, day: date, added_dates: Collection[date] = ()) -> RestReason | None:
        """Return the rule against a new session on `day`, given new sessions on `added_dates`."""
        if day in self.recovery_dates:
            return "race_recovery"
        if self._is_ride_weekday(day) and self.count_days_to_race(day) == 1:
            return "race_preparation"
        return find_exceeded_limit(day, self._fixed_training_dates.union(added_dates))

    def _allows_kept_workout(self, workout: KeptWorkout) -> bool:
        day = workout.date
        injured_areas = self._request.injured_areas
        return (
            day in self.session_dates
            and day not in self.ride_dates | self.recovery_dates
            and find_exceeded_limit(day, self._fixed_training_dates) is None
            and (workout.volume_reduction_pct or 0) == self.taper_pcts[day]
            and (workout.kind != "strength" or is_strength_allowed(self.count_days_to_race(day)))
            and "head" not in injured_areas
            and all(
                EXERCISE_CATALOG[exercise_id].is_safe_with(injured_areas)
                for exercise_id in EXERCISE_CATALOG.keys() & workout.exercise_ids
            )
        )

    def _record_workout(self, workout: WorkoutSummary) -> None:
        self.recorded_dates_by_focus[workout.focus].add(workout.date)
        self.recorded_kinds[workout.date] = workout.kind
        self._fixed_training_dates.add(workout.date)

    def _choose_training_dates(self) -> tuple[date, ...]:
        """Return as many training dates as the rules allow, spaced as evenly as possible."""
        open_dates = [day for day in self.session_dates if self._is_open_date(day)]
        for date_count in range(len(open_dates), 0, -1):
            candidates = [
                dates
                for dates in combinations(open_dates, date_count)
                if self._fits_available_days(dates)
                and not any(self._find_broken_rule(day, dates) for day in dates)
            ]
            if candidates:
                return min(candidates, key=self._calculate_cost)
        return ()

    def _is_open_date(self, day: date) -> bool:
        weekdays = self._request.workout_weekdays
        return (
            "head" not in self._request.injured_areas
            and day not in self._fixed_training_dates
            and (weekdays is None or day.isoweekday() in weekdays or self._is_ride_weekday(day))
        )

    def _fits_available_days(self, dates: Collection[date]) -> bool:
        """Return whether trainDaysPerWeek holds in any seven plan days and each workout's week."""
        if self._request.workout_weekdays is not None:
            return True
        limit = self._request.train_days_per_week
        training_dates = self._fixed_training_dates.union(dates)
        plan_weeks = (self.plan_dates[:DAYS_PER_WEEK], self.plan_dates[-DAYS_PER_WEEK:])
        return all(
            len(training_dates.intersection(week_dates)) <= limit
            for day in dates
            for week_dates in (*plan_weeks, list_week_dates(day))
            if day in week_dates and not self._is_ride_weekday(day)
        )

    def _calculate_cost(self, dates: Collection[date]) -> tuple[float, ...]:
        """Return the criteria in order of importance. Lower is better."""
        days_to_race = {
            day: self.count_days_to_race(day) for day in dates if not self._is_ride_weekday(day)
        }
        has_full_strength_date = any(
            is_strength_allowed(day_count) and not self.taper_pcts[day]
            for day, day_count in days_to_race.items()
        )
        # The next plan usually opens with a workout.
        training_dates = {*self._fixed_training_dates, *dates, self.plan_dates[-1] + ONE_DAY}
        gaps = [(later - earlier).days for earlier, later in pairwise(sorted(training_dates))]
        return (
            not has_full_strength_date,
            # Riding is the most specific training, so a workout yields first.
            len(days_to_race),
            # The day before a race goes to travel and bike preparation.
            [*days_to_race.values()].count(1),
            max(count_consecutive_days(day, training_dates) for day in dates),
            math.fsum(1 / gap for gap in gaps),
            # A light session two days before a race beats a hard one three days before it.
            [*days_to_race.values()].count(3),
        )
