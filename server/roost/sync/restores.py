"""Merges a phone's copy of a record into a database that was restored from a backup.

Either side can hold the later value of each field, so the result does not depend on which phone
syncs first.
"""

from roost.sync.edits import Edit
from roost.sync.merge import FieldMerge, MergeResult, has_typed_value, keep_valid_fields
from roost.sync.schemas import SyncedRecord


def merge_copy(record: SyncedRecord, copy: SyncedRecord) -> MergeResult:
    if not (record.is_deleted or copy.is_deleted):
        return _merge_live_records(record, copy)
    if not copy.is_deleted:
        return MergeResult() if _is_deleted_by(copy, record) else keep_valid_fields(copy)
    if _is_deleted_by(record, copy):
        return MergeResult(copy.model_copy(update={"fields": {}, "field_edits": {}}))
    return MergeResult()


def _has_replaced(edit: Edit | None, other_edit: Edit | None, has_higher_version: bool) -> bool:
    """Between two values without edit times, only the versions of their records give an order."""
    return edit.has_replaced(other_edit) if edit else other_edit is None and has_higher_version


def _is_deleted_by(record: SyncedRecord, tombstone: SyncedRecord) -> bool:
    """A deletion stands if it replaced the record's creation and each of its typed values."""
    typed_edits = [
        record.get_field_edit(name) for name in record.fields if has_typed_value(record, name)
    ]
    return all(
        _has_replaced(tombstone.edit, edit, tombstone.version > record.version)
        for edit in [record.edit, *typed_edits]
    )


def _is_field_unwritten(record: SyncedRecord, field_name: str) -> bool:
    return field_name not in record.fields and field_name not in record.field_edits


def _merge_live_records(record: SyncedRecord, copy: SyncedRecord) -> MergeResult:
    merge = FieldMerge(record)
    for name in record.fields | copy.fields | copy.field_edits:
        value, edit = copy.fields.get(name), copy.get_field_edit(name)
        stored_edit = record.get_field_edit(name)
        if (value, edit) == (record.fields.get(name), stored_edit):
            continue
        if _has_replaced(stored_edit, edit, record.version >= copy.version):
            continue
        if edit is None or edit.has_replaced(stored_edit) or _is_field_unwritten(record, name):
            merge.accept_value(name, value, edit)
        elif not _is_field_unwritten(copy, name):
            merge.resolve_concurrent_value(name, value, edit)
    return merge.get_result()
