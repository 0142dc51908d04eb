"""The merge rules, applied in memory to the mutations of one request."""

from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from roost.core.errors import AppError, ErrorBody, NotFoundError, ValidationFailedError
from roost.sync.records.collections import RECORD_SCHEMAS
from roost.sync.schemas import Mutation, MutationHeader, MutationResult, SyncedRecord

RecordKey = tuple[str, str]
# The outcome of each mutation id: its error, or None if it was applied.
Outcomes = dict[str, ErrorBody | None]


@dataclass(frozen=True)
class MalformedMutation:
    mutation_id: str | None
    error: ErrorBody


def parse_mutation(payload: object) -> Mutation | MalformedMutation:
    mutation_id = None
    try:
        mutation_id = MutationHeader.model_validate(payload).mutation_id
        return Mutation.model_validate(payload)
    except ValidationError as error:
        body = ValidationFailedError.from_pydantic_errors(error.errors()).to_body()
        return MalformedMutation(mutation_id, body)


def _merge_fields(mutation: Mutation, stored_fields: dict[str, Any]) -> dict[str, Any]:
    merged_fields = stored_fields | (mutation.fields or {})
    fields = {name: value for name, value in merged_fields.items() if value is not None}
    if fields.get("id") == mutation.id:
        del fields["id"]
    try:
        RECORD_SCHEMAS[mutation.collection].model_validate(fields)
    except ValidationError as error:
        raise ValidationFailedError.from_pydantic_errors(error.errors()) from error
    return fields


class MutationBatch:
    """Applies mutations in order, and collects the records and outcomes to store."""

    def __init__(self, version: int, records: list[SyncedRecord], outcomes: Outcomes) -> None:
        self.version = version
        self.changed_records: dict[RecordKey, SyncedRecord] = {}
        self.new_outcomes: Outcomes = {}
        self._records = {(record.collection, record.id): record for record in records}
        self._outcomes = dict(outcomes)

    def process_mutation(self, mutation: Mutation | MalformedMutation) -> MutationResult:
        if isinstance(mutation, MalformedMutation):
            return MutationResult(
                mutation_id=mutation.mutation_id, status="rejected", error=mutation.error
            )
        mutation_id = mutation.mutation_id
        if mutation_id not in self._outcomes:
            try:
                self._apply_mutation(mutation)
                outcome = None
            except AppError as rejection:
                outcome = rejection.to_body()
            self._outcomes[mutation_id] = self.new_outcomes[mutation_id] = outcome
        error = self._outcomes[mutation_id]
        return MutationResult(
            mutation_id=mutation_id, status="rejected" if error else "applied", error=error
        )

    def _apply_mutation(self, mutation: Mutation) -> None:
        if mutation.collection not in RECORD_SCHEMAS:
            raise ValidationFailedError(f"collection must be one of {', '.join(RECORD_SCHEMAS)}")
        key = (mutation.collection, mutation.id)
        record = self._records.get(key)
        if record is None and mutation.operation == "update":
            raise NotFoundError(f"{mutation.collection} has no record with id={mutation.id}")
        if record is not None and record.is_deleted and mutation.operation != "create":
            return

        is_deleted = mutation.operation == "delete"
        fields = {} if is_deleted else _merge_fields(mutation, record.fields if record else {})
        self.version += 1
        self._records[key] = self.changed_records[key] = SyncedRecord(
            collection=mutation.collection,
            id=mutation.id,
            version=self.version,
            is_deleted=is_deleted,
            fields=fields,
        )
