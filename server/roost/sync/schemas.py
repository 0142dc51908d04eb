from typing import Any, Literal

from pydantic import Field, SkipValidation

from roost.core.errors import ErrorBody
from roost.core.schemas import MAX_SAFE_INTEGER, CamelCaseModel, Schema, is_none
from roost.sync.records.base import Identifier
from roost.sync.records.collections import RECORD_SCHEMAS

MAX_MUTATION_COUNT = 500


class MutationHeader(Schema):
    mutation_id: Identifier


class Mutation(MutationHeader):
    collection: str = Field(json_schema_extra={"enum": list(RECORD_SCHEMAS)})
    id: Identifier
    operation: Literal["create", "update", "delete"]
    fields: dict[str, Any] | None = Field(
        default=None, description="The changed fields. A null value clears its field."
    )


class SyncRequest(Schema):
    cursor: int = Field(ge=0, le=MAX_SAFE_INTEGER)
    epoch: Identifier | None = None
    # Each is validated when it is applied, so that a malformed one is rejected alone.
    mutations: list[SkipValidation[Mutation]] = Field(default=[], max_length=MAX_MUTATION_COUNT)


class MutationResult(CamelCaseModel):
    mutation_id: str | None = Field(description="Null if the mutation had no valid mutationId.")
    status: Literal["applied", "rejected"]
    error: ErrorBody | None = Field(default=None, exclude_if=is_none)


class SyncedRecord(CamelCaseModel):
    collection: str
    id: str
    version: int
    is_deleted: bool
    fields: dict[str, Any]


class SyncResponse(CamelCaseModel):
    mutation_results: list[MutationResult]
    records: list[SyncedRecord]
    cursor: int
    epoch: str
    has_more: bool
