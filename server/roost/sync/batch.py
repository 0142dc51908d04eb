"""Applies the mutations of one request in memory."""

from dataclasses import dataclass

from pydantic import ValidationError

from roost.core.errors import AppError, ErrorBody, NotFoundError, ValidationFailedError
from roost.sync import clock, storage_size
from roost.sync.account_state import AccountState
from roost.sync.changes import merge_change
from roost.sync.merge import MergeResult
from roost.sync.records.collections import RECORD_SCHEMAS
from roost.sync.restores import merge_copy
from roost.sync.schemas import Conflict, Mutation, MutationHeader, MutationResult, SyncedRecord
from roost.sync.storage_size import AccountStorageFullError, count_record_bytes

RecordKey = tuple[str, str]


@dataclass(frozen=True)
class Outcome:
    """An `error` without a `conflict` is a rejection of the whole mutation."""

    error: ErrorBody | None = None
    conflict: Conflict | None = None

    def to_result(self, mutation_id: str | None) -> MutationResult:
        return MutationResult(
            mutation_id=mutation_id,
            status="rejected" if self.error and not self.conflict else "applied",
            error=self.error,
            conflict=self.conflict,
        )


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


class MutationBatch:
    """Applies mutations in order, and collects the records and outcomes to store."""

    def __init__(
        self, state: AccountState, records: list[SyncedRecord], outcomes: dict[str, Outcome]
    ) -> None:
        self.initial_state = state
        self.last_version = state.last_version
        self.stored_byte_count = state.stored_byte_count
        self.changed_records: dict[RecordKey, SyncedRecord] = {}
        self.new_outcomes: dict[str, Outcome] = {}
        self._records = {(record.collection, record.id): record for record in records}
        self._outcomes = dict(outcomes)
        self._arrival_time_ms = clock.get_time_ms()

    def process_mutation(self, mutation: Mutation | MalformedMutation) -> MutationResult:
        if isinstance(mutation, MalformedMutation):
            return Outcome(mutation.error).to_result(mutation.mutation_id)
        mutation_id = mutation.mutation_id
        if mutation_id not in self._outcomes:
            outcome = self._apply_mutation(mutation)
            self._outcomes[mutation_id] = self.new_outcomes[mutation_id] = outcome
        return self._outcomes[mutation_id].to_result(mutation_id)

    def store_record(self, record: SyncedRecord) -> None:
        """Give `record` the next version, in place of the stored record with its key."""
        key = (record.collection, record.id)
        previous_record = self._records.get(key)
        added_byte_count = count_record_bytes(record)
        if previous_record:
            added_byte_count -= count_record_bytes(previous_record)
        stored_byte_count = self.stored_byte_count + added_byte_count
        if added_byte_count > 0 and stored_byte_count > storage_size.MAX_ACCOUNT_BYTES:
            raise AccountStorageFullError(
                f"{record.collection} id={record.id} would raise the account's records to "
                f"{stored_byte_count} bytes, above {storage_size.MAX_ACCOUNT_BYTES}"
            )
        self.stored_byte_count = stored_byte_count
        self.last_version += 1
        record.version = self.last_version
        self._records[key] = self.changed_records[key] = record

    def _apply_mutation(self, mutation: Mutation) -> Outcome:
        try:
            result = self._merge_mutation(mutation)
            if result.record:
                self.store_record(result.record)
        except AppError as rejection:
            return Outcome(rejection.to_body())
        return Outcome(result.error.to_body() if result.error else None, result.conflict or None)

    def _merge_mutation(self, mutation: Mutation) -> MergeResult:
        collection, record_id = mutation.collection, mutation.id
        if collection not in RECORD_SCHEMAS:
            raise ValidationFailedError(f"collection must be one of {', '.join(RECORD_SCHEMAS)}")
        record = self._records.get((collection, record_id))
        if record is None and mutation.operation == "update":
            raise NotFoundError(f"{collection} has no record with id={record_id}")
        # An id that was never stored merges like a record that was deleted at version 0.
        record = record or SyncedRecord(
            collection=collection, id=record_id, version=0, is_deleted=True, fields={}
        )
        if mutation.restored_state:
            copy = record.model_copy(
                update=dict(mutation.restored_state, fields=mutation.fields or {})
            )
            return merge_copy(record, copy)
        return merge_change(record, mutation, self._arrival_time_ms)
