from datetime import date, timedelta

ONE_DAY = timedelta(days=1)
DAYS_PER_WEEK = 7


def list_dates(first_day: date, day_count: int) -> list[date]:
    return [first_day + offset * ONE_DAY for offset in range(day_count)]


def list_week_dates(day: date) -> list[date]:
    """Return Monday to Sunday of the week that contains `day`."""
    return list_dates(day - day.weekday() * ONE_DAY, DAYS_PER_WEEK)
