"""Merges a create, update or delete by comparing its `baseFields` with the stored record."""

from roost.sync.edits import Edit, is_typed
from roost.sync.merge import (
    FieldMerge,
    MergeResult,
    create_tombstone,
    has_typed_value,
    keep_valid_fields,
)
from roost.sync.schemas import Conflict, Fields, Mutation, SyncedRecord
from roost.sync.validation import merge_fields

FORMULA_VERSION_FIELD = "formulaVersion"
# Ten years. A greater age comes from a clock that was corrected after the change.
MAX_AGE_MS = 3650 * 86_400_000


def merge_change(record: SyncedRecord, mutation: Mutation, arrival_time_ms: int) -> MergeResult:
    if mutation.is_automatic and mutation.base_fields not in (None, record.fields):
        return MergeResult()
    if _has_older_formula(record, mutation):
        return MergeResult()

    edited_at = arrival_time_ms - min(max(0, mutation.age_ms), MAX_AGE_MS)
    edit = Edit(edited_at=edited_at, is_automatic=mutation.is_automatic)
    if mutation.operation == "delete":
        return _delete_record(record, mutation, edit)
    merge = _change_deleted_record if record.is_deleted else _change_live_record
    result = merge(record, mutation, edit)
    # A client that sends no `baseFields` reads no `conflict`, and would miss a partial loss.
    if result.error and mutation.base_fields is None:
        raise result.error
    return result


def _has_older_formula(record: SyncedRecord, mutation: Mutation) -> bool:
    version = (mutation.fields or mutation.base_fields or {}).get(FORMULA_VERSION_FIELD, 1)
    return isinstance(version, int) and version < record.fields.get(FORMULA_VERSION_FIELD, version)


def _get_changed_fields(mutation: Mutation) -> Fields:
    base_fields = mutation.base_fields
    return {
        name: value
        for name, value in (mutation.fields or {}).items()
        if (name, value) != ("id", mutation.id)
        and (base_fields is None or value != base_fields.get(name))
    }


def _is_stored_value_unseen(record: SyncedRecord, mutation: Mutation, field_name: str) -> bool:
    if mutation.base_fields is None:
        return False
    return record.fields.get(field_name) != mutation.base_fields.get(field_name)


def _delete_record(record: SyncedRecord, mutation: Mutation, edit: Edit) -> MergeResult:
    if record.is_deleted and record.version > 0:
        return MergeResult()
    replaced_fields = {
        name: value
        for name, value in record.fields.items()
        if has_typed_value(record, name) and _is_stored_value_unseen(record, mutation, name)
    }
    return MergeResult(create_tombstone(record, edit), Conflict(replaced_fields=replaced_fields))


def _change_deleted_record(tombstone: SyncedRecord, mutation: Mutation, edit: Edit) -> MergeResult:
    changed_fields = _get_changed_fields(mutation)
    is_creation = mutation.operation == "create" and not mutation.base_fields
    is_undeletion = bool(mutation.base_fields) and not is_typed(tombstone.edit)
    if not (is_creation or is_undeletion):
        return MergeResult(conflict=Conflict(lost_field_names=sorted(changed_fields)))
    state = {
        "is_deleted": False,
        "fields": merge_fields(mutation.base_fields or {}, changed_fields),
        "edit": edit.add_replaced_edits([tombstone.edit]),
    }
    return keep_valid_fields(tombstone.model_copy(update=state))


def _change_live_record(record: SyncedRecord, mutation: Mutation, edit: Edit) -> MergeResult:
    merge = FieldMerge(record)
    # Without `baseFields`, the age alone orders the edits.
    is_ordered_by_age = mutation.base_fields is None and mutation.age_ms > 0
    # A value that the rider confirmed without changing it still outranks an automatic change.
    confirmed_fields = {
        name: value
        for name, value in (mutation.fields or {}).items()
        if _is_stored_value_unseen(record, mutation, name)
        and not is_typed(record.get_field_edit(name))
    }
    for name, value in (confirmed_fields | _get_changed_fields(mutation)).items():
        if is_ordered_by_age or _is_stored_value_unseen(record, mutation, name):
            merge.resolve_concurrent_value(name, value, edit)
        else:
            merge.accept_value(name, value, edit)
    return merge.get_result()
