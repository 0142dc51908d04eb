"""When a value was written, and which earlier values its writer had seen."""

from collections.abc import Iterable
from typing import Annotated, Self

from pydantic import Field

from roost.core.schemas import MAX_SAFE_INTEGER, CamelCaseModel, is_empty

MAX_REPLACED_TIME_COUNT = 20

TimeMs = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class Edit(CamelCaseModel):
    edited_at: TimeMs = Field(description="Unix time in ms: the mutation's arrival minus its age.")
    is_automatic: bool = Field(default=False, exclude_if=is_empty)
    replaced_times: list[TimeMs] = Field(
        default=[],
        max_length=MAX_REPLACED_TIME_COUNT,
        exclude_if=is_empty,
        description="`editedAt` of the latest edits that this one replaced, oldest first.",
    )

    def add_replaced_edits(self, edits: Iterable["Edit | None"]) -> Self:
        """Return a copy that has replaced `edits` and everything that they replaced."""
        times = set(self.replaced_times)
        for edit in filter(None, edits):
            times.update(edit.replaced_times, [edit.edited_at])
        # `edited_at` also identifies an edit, so it must differ from the times that it replaces.
        edited_at = self.edited_at
        while edited_at in times:
            edited_at += 1
        replaced_times = sorted(times)[-MAX_REPLACED_TIME_COUNT:]
        return self.model_copy(update={"edited_at": edited_at, "replaced_times": replaced_times})

    def has_replaced(self, other: "Edit | None") -> bool:
        """A missing edit counts as the oldest, and so does one before a full `replaced_times`."""
        if other is None or other.edited_at in self.replaced_times:
            return True
        is_full = len(self.replaced_times) == MAX_REPLACED_TIME_COUNT
        return is_full and other.edited_at < self.replaced_times[0]

    def has_precedence(self, other: "Edit | None") -> bool:
        """Between concurrent edits, a typed one wins over an automatic one, then the later one."""
        if other is None:
            return True
        if self.is_automatic != other.is_automatic:
            return other.is_automatic
        return self.edited_at >= other.edited_at


def is_typed(edit: Edit | None) -> bool:
    return edit is None or not edit.is_automatic
