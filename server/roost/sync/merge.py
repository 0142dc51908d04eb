"""The result of merging a mutation into a record, and the ways to write one."""

from dataclasses import dataclass, field

from roost.core.errors import AppError
from roost.sync.edits import Edit, is_typed
from roost.sync.schemas import Conflict, Fields, SyncedRecord
from roost.sync.validation import find_invalid_fields, merge_fields, omit_fields


@dataclass
class MergeResult:
    """`record` is None if the stored record stays. `error` explains fields that were invalid."""

    record: SyncedRecord | None = None
    conflict: Conflict = field(default_factory=Conflict)
    error: AppError | None = None


def has_typed_value(record: SyncedRecord, field_name: str) -> bool:
    return field_name in record.fields and is_typed(record.get_field_edit(field_name))


def create_tombstone(record: SyncedRecord, edit: Edit) -> SyncedRecord:
    deletion = edit.add_replaced_edits([record.edit, *record.field_edits.values()])
    return record.model_copy(
        update={"is_deleted": True, "fields": {}, "edit": deletion, "field_edits": {}}
    )


def write_fields(record: SyncedRecord, fields: Fields, edits: dict[str, Edit]) -> SyncedRecord:
    """Return `record` with `fields`. A field without an entry in `edits` keeps its edit time."""
    field_edits = record.field_edits | {
        name: edits[name].add_replaced_edits([record.get_field_edit(name)])
        for name in fields.keys() & edits.keys()
    }
    return record.model_copy(
        update={"fields": merge_fields(record.fields, fields), "field_edits": field_edits}
    )


def keep_valid_fields(new_record: SyncedRecord) -> MergeResult:
    invalid_names, error = find_invalid_fields(new_record.collection, {}, new_record.fields)
    record = new_record.model_copy(update={"fields": omit_fields(new_record.fields, invalid_names)})
    return MergeResult(record, Conflict(lost_field_names=sorted(invalid_names)), error)


@dataclass
class FieldMerge:
    """Collects the outcome for each incoming field of a live `record`."""

    record: SyncedRecord
    winning_fields: Fields = field(default_factory=dict)
    winning_edits: dict[str, Edit] = field(default_factory=dict)
    lost_names: set[str] = field(default_factory=set)
    replaced_fields: Fields = field(default_factory=dict)

    def accept_value(self, name: str, value: object, edit: Edit | None) -> None:
        self.winning_fields[name] = value
        if edit:
            self.winning_edits[name] = edit

    def resolve_concurrent_value(self, name: str, value: object, edit: Edit) -> None:
        """Choose between `value` and a stored value whose writers did not see each other."""
        is_different = value != self.record.fields.get(name)
        if edit.has_precedence(self.record.get_field_edit(name)):
            self.accept_value(name, value, edit)
            if is_different and has_typed_value(self.record, name):
                self.replaced_fields[name] = self.record.fields[name]
        elif is_different and is_typed(edit):
            self.lost_names.add(name)

    def get_result(self) -> MergeResult:
        if not self.winning_fields:
            return MergeResult(conflict=Conflict(lost_field_names=sorted(self.lost_names)))
        invalid_names, error = find_invalid_fields(
            self.record.collection, self.record.fields, self.winning_fields
        )
        fields = omit_fields(self.winning_fields, invalid_names)
        conflict = Conflict(
            lost_field_names=sorted(self.lost_names | invalid_names),
            replaced_fields=omit_fields(self.replaced_fields, invalid_names),
        )
        return MergeResult(write_fields(self.record, fields, self.winning_edits), conflict, error)
