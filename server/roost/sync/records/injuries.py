from roost.sync.records.base import DateText, RecordSchema
from roost.sync.records.season_types import InjuredArea


class Injury(RecordSchema):
    """Applies from `start_date` to the day before `end_date`, or until the rider ends it."""

    area: InjuredArea
    start_date: DateText
    end_date: DateText | None = None
