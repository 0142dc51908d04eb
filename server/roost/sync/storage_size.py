import json

from roost.core.errors import PayloadTooLargeError
from roost.sync.schemas import SyncedRecord

MAX_ACCOUNT_BYTES = 200_000_000
# The typical size of a record's collection, id, version and edit time as JSON.
RECORD_OVERHEAD_BYTES = 150


class AccountStorageFullError(PayloadTooLargeError):
    code = "account_storage_full"


def count_record_bytes(record: SyncedRecord) -> int:
    return RECORD_OVERHEAD_BYTES + len(json.dumps(record.fields, ensure_ascii=False).encode())
