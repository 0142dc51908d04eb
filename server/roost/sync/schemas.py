from typing import Annotated, Any, Literal, Self

from pydantic import Field, SkipValidation, TypeAdapter, model_validator

from roost.core.errors import ErrorBody
from roost.core.schemas import MAX_SAFE_INTEGER, CamelCaseModel, Schema, is_empty, is_none
from roost.sync.edits import Edit
from roost.sync.records.base import Identifier
from roost.sync.records.collections import RECORD_SCHEMAS

MAX_MUTATION_COUNT = 500
MAX_FIELD_COUNT = 200
MAX_PAGE_BYTES = 512_000

FieldName = Annotated[str, Field(pattern=r"^[A-Za-z0-9_]{1,64}$")]
Fields = dict[str, Any]


class RecordState(CamelCaseModel):
    """What the server knows about a record besides its fields."""

    version: int = Field(ge=0, le=MAX_SAFE_INTEGER)
    is_deleted: bool
    edit: Edit | None = Field(
        default=None,
        exclude_if=is_none,
        description="The creation or deletion. Absent on a record stored without edit times.",
    )
    field_edits: dict[FieldName, Edit] = Field(
        default={},
        max_length=MAX_FIELD_COUNT,
        exclude_if=is_empty,
        description="The latest edit of each field that has changed since `edit`.",
    )

    def get_field_edit(self, field_name: str) -> Edit | None:
        return self.field_edits.get(field_name, self.edit)


class SyncedRecord(RecordState):
    collection: str
    id: str
    fields: Fields


RECORD_LIST_ADAPTER = TypeAdapter(list[SyncedRecord])


class MutationHeader(Schema):
    mutation_id: Identifier


class Mutation(MutationHeader):
    collection: str = Field(json_schema_extra={"enum": list(RECORD_SCHEMAS)})
    id: Identifier
    operation: Literal["create", "update", "delete", "restore"]
    fields: dict[FieldName, Any] | None = Field(
        default=None,
        max_length=MAX_FIELD_COUNT,
        description="The changed fields. A null value clears its field.",
    )
    base_fields: dict[FieldName, Any] | None = Field(
        default=None,
        max_length=MAX_FIELD_COUNT,
        description="The record as the client had it before the change. Empty if it had none.",
    )
    age_ms: int = Field(
        default=0, description="The time since the change was made. A negative value counts as 0."
    )
    is_automatic: bool = Field(
        default=False, description="The client made the change by itself, without the rider."
    )
    restored_state: RecordState | None = Field(
        default=None, description="For `restore`: the state that the server returned with `fields`."
    )

    @model_validator(mode="after")
    def validate_restored_state(self) -> Self:
        if (self.operation == "restore") != (self.restored_state is not None):
            raise ValueError("restoredState must be given if and only if operation is restore")
        return self


class SyncRequest(Schema):
    cursor: int = Field(ge=0, le=MAX_SAFE_INTEGER)
    epoch: Identifier | None = None
    last_mutation_id: Identifier | None = Field(
        default=None, description="The latest mutation of this client that `epoch` has applied."
    )
    max_page_bytes: int = Field(default=MAX_PAGE_BYTES, ge=32_000, le=MAX_PAGE_BYTES)
    # Each is validated when it is applied, so that a malformed one is rejected alone.
    mutations: list[SkipValidation[Mutation]] = Field(default=[], max_length=MAX_MUTATION_COUNT)


class Conflict(CamelCaseModel):
    """The typed values that a merge could not keep."""

    lost_field_names: list[str] = Field(default=[], description="Fields of the mutation.")
    replaced_fields: Fields = Field(
        default={}, description="Stored values that the client had not seen."
    )

    def __bool__(self) -> bool:
        return bool(self.lost_field_names or self.replaced_fields)


class MutationResult(CamelCaseModel):
    mutation_id: str | None = Field(description="Null if the mutation had no valid mutationId.")
    status: Literal["applied", "rejected"]
    error: ErrorBody | None = Field(
        default=None,
        exclude_if=is_none,
        description="Why the mutation was rejected, or why some of its fields were lost.",
    )
    conflict: Conflict | None = Field(default=None, exclude_if=is_none)


class SyncResponse(CamelCaseModel):
    mutation_results: list[MutationResult]
    records: list[SyncedRecord]
    cursor: int
    epoch: str
    has_more: bool
