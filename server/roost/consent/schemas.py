from pydantic import StrictBool

from roost.core.schemas import Schema


class ConsentRequest(Schema):
    is_granted: StrictBool


class ConsentResponse(Schema):
    is_granted: bool
    processor_name: str | None
