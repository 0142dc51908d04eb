"""Validates the fields that a mutation changes, whatever another release has stored beside them."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from roost.core.errors import ValidationFailedError
from roost.sync.records.collections import RECORD_SCHEMAS
from roost.sync.schemas import Fields


def merge_fields(stored_fields: Fields, changed_fields: Fields) -> Fields:
    merged_fields = stored_fields | changed_fields
    return {name: value for name, value in merged_fields.items() if value is not None}


def omit_fields(fields: Fields, names: set[str]) -> Fields:
    return {name: value for name, value in fields.items() if name not in names}


def _list_errors(collection: str, fields: Fields) -> list[ErrorDetails]:
    try:
        RECORD_SCHEMAS[collection].model_validate(fields)
    except ValidationError as error:
        return error.errors()
    return []


def _get_field_names(errors: list[ErrorDetails]) -> set[str]:
    return {str(error["loc"][0]) for error in errors if error["loc"]}


def _list_new_errors(
    collection: str, stored_fields: Fields, changed_fields: Fields
) -> list[ErrorDetails]:
    fields = merge_fields(stored_fields, changed_fields)
    errors = _list_errors(collection, fields)
    unchanged_names = _get_field_names(errors) - changed_fields.keys()
    if not (stored_fields and unchanged_names):
        return errors
    # The rules between fields run only once every field is valid.
    errors = _list_errors(collection, omit_fields(fields, unchanged_names))
    return [error for error in errors if not _get_field_names([error]) & unchanged_names]


def find_invalid_fields(
    collection: str, stored_fields: Fields, changed_fields: Fields
) -> tuple[set[str], ValidationFailedError | None]:
    """Return the names in `changed_fields` without which the record is valid, and the reason.

    Raises ValidationFailedError if no part of `changed_fields` can be stored.
    """

    def list_errors_without(names: set[str]) -> list[ErrorDetails]:
        return _list_new_errors(collection, stored_fields, omit_fields(changed_fields, names))

    errors = list_errors_without(set())
    if not errors:
        return set(), None
    invalid_names = _get_field_names(errors) & changed_fields.keys()
    if list_errors_without(invalid_names):
        # A rule between fields names none of them, so each is left out in turn.
        invalid_names |= {
            name for name in changed_fields if not list_errors_without(invalid_names | {name})
        }
    error = ValidationFailedError.from_pydantic_errors(errors)
    if invalid_names == changed_fields.keys() or list_errors_without(invalid_names):
        raise error
    return invalid_names, error
