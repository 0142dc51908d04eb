"""Which days of a plan may hold a workout."""

import math
from bisect import bisect_left
from collections.abc import Collection
from datetime import date, timedelta
from itertools import combinations, pairwise

from roost.plans.recovery import is_recovery_day
from roost.plans.schemas import PlanRequest

ONE_DAY = timedelta(days=1)
DAYS_PER_WEEK = 7
MAX_CONSECUTIVE_TRAINING_DAYS = 3
# A sixth training day would leave one rest day, fewer than one per three training days.
MAX_TRAINING_DAYS_PER_WEEK = 5
# A ride on these days shares a seven-day window with a day of the plan.
NEARBY_DAY_OFFSETS = range(1 - DAYS_PER_WEEK, 2 * DAYS_PER_WEEK - 1)


class Schedule:
    """The days of one plan, and the rides and recorded sessions that it cannot change."""

    def __init__(self, request: PlanRequest) -> None:
        self.nearby_rides = [
            ride
            for ride in request.rides
            if (ride.date - request.start_date).days in NEARBY_DAY_OFFSETS
        ]
        self.ride_dates = {ride.date for ride in self.nearby_rides}
        self.races = [ride for ride in request.rides if ride.type == "race"]
        self.race_dates = sorted(race.date for race in self.races)

        plan_dates = [request.start_date + offset * ONE_DAY for offset in range(DAYS_PER_WEEK)]
        self._next_week_start = plan_dates[-1] + ONE_DAY
        if self._next_week_start in self.race_dates:
            plan_dates.append(self._next_week_start)
        kept_dates = {day.date for day in request.kept_days}
        self.session_dates = [day for day in plan_dates if day not in kept_dates]
        self.recovery_dates = {day for day in plan_dates if is_recovery_day(day, self.races)}

        self.recorded_kinds = {
            day.date: day.kind for day in (*request.previous_days, *request.kept_days)
        }
        self._fixed_training_dates = self.ride_dates | {
            day for day, kind in self.recorded_kinds.items() if kind != "rest"
        }
        training_day_limit = min(request.train_days_per_week, MAX_TRAINING_DAYS_PER_WEEK)
        fixed_day_count = len(self._fixed_training_dates.intersection(plan_dates))
        self._workout_limit = max(0, training_day_limit - fixed_day_count)
        self.workout_dates = self._choose_workout_dates()

    def count_days_to_race(self, day: date) -> int | None:
        """Return the distance to the next race: 0 on a race day, None when no race follows."""
        index = bisect_left(self.race_dates, day)
        return (self.race_dates[index] - day).days if index < len(self.race_dates) else None

    def allows_workouts(self, workout_dates: Collection[date]) -> bool:
        """Return whether workouts on all of `workout_dates` satisfy every rest rule."""
        training_dates = self._fixed_training_dates.union(workout_dates)
        return len(workout_dates) <= self._workout_limit and all(
            day in self.session_dates
            and day not in self.ride_dates
            and day not in self.recovery_dates
            and _count_consecutive_days(day, training_dates) <= MAX_CONSECUTIVE_TRAINING_DAYS
            and _count_peak_weekly_days(day, training_dates) <= MAX_TRAINING_DAYS_PER_WEEK
            for day in workout_dates
        )

    def _choose_workout_dates(self) -> list[date]:
        """Return as many workout dates as the rules allow, spaced as evenly as possible."""
        for workout_count in range(self._workout_limit, 0, -1):
            candidates = [
                workout_dates
                for workout_dates in combinations(self.session_dates, workout_count)
                if self.allows_workouts(workout_dates)
            ]
            if candidates:
                return list(min(candidates, key=self._calculate_spacing_cost))
        return []

    def _calculate_spacing_cost(self, workout_dates: Collection[date]) -> tuple[float, ...]:
        """Return the criteria in order of importance. Lower is better."""
        days_to_race = [self.count_days_to_race(day) for day in workout_dates]
        # The next plan usually opens with a workout.
        training_dates = {*self._fixed_training_dates, *workout_dates, self._next_week_start}
        gaps = [(later - earlier).days for earlier, later in pairwise(sorted(training_dates))]
        return (
            # The day before a race goes to travel and bike preparation.
            days_to_race.count(1),
            max(_count_consecutive_days(day, training_dates) for day in workout_dates),
            math.fsum(1 / gap for gap in gaps),
            # A light session two days before a race beats a hard one three days before it.
            days_to_race.count(3),
        )


def _count_consecutive_days(day: date, training_dates: Collection[date]) -> int:
    first_day = last_day = day
    while first_day - ONE_DAY in training_dates:
        first_day -= ONE_DAY
    while last_day + ONE_DAY in training_dates:
        last_day += ONE_DAY
    return (last_day - first_day).days + 1


def _count_peak_weekly_days(day: date, training_dates: Collection[date]) -> int:
    """Return the most training days in any seven-day window that contains `day`."""
    offsets = {(training_date - day).days for training_date in training_dates}
    return max(
        len(offsets.intersection(range(start, start + DAYS_PER_WEEK)))
        for start in range(1 - DAYS_PER_WEEK, 1)
    )
