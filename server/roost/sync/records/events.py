from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from roost.sync.records.base import Identifier, RecordSchema

RacePriority = Literal["primary", "secondary", "tertiary"]
EventPartKind = Literal["practice", "moto", "stage"]
RideName = Annotated[str, Field(max_length=100)]


class RaceResult(RecordSchema):
    """The result fields of a race ride, and of one class at an event."""

    race_class: str | None = Field(default=None, max_length=60)
    race_outcome: Literal["finished", "dnf", "dns"] | None = None
    position: int | None = Field(default=None, ge=1, le=10_000)
    field_size: int | None = Field(default=None, ge=1, le=10_000)

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if self.position and self.field_size and self.position > self.field_size:
            raise ValueError("position must not exceed fieldSize")
        return self


class Event(RecordSchema):
    """Groups the race rides whose `eventId` names it. Its dates and classes follow from them."""

    format: Literal["motos", "stages"]
    name: RideName | None = None
    priority: RacePriority | None = None


class EventResult(RaceResult):
    """The overall of one class. Without `raceOutcome`, its position is a provisional standing."""

    event_id: Identifier
