from typing import Annotated

from fastapi import APIRouter, Query

from roost.auth.dependencies import CurrentUser
from roost.consent import service
from roost.consent.schemas import ConsentRequest, ConsentResponse, DisclosureVersion
from roost.http.dependencies import Context

router = APIRouter(tags=["ai"])

MinVersion = Annotated[DisclosureVersion, Query(alias="disclosureVersion")]


@router.get("/ai/consent")
async def get_consent(
    user: CurrentUser, context: Context, min_version: MinVersion = DisclosureVersion.INITIAL
) -> ConsentResponse:
    return ConsentResponse(
        is_granted=await service.has_consent(context, user.id, min_version),
        processor_name=context.settings.language_model_processor_name,
    )


@router.put("/ai/consent")
async def update_consent(
    body: ConsentRequest, user: CurrentUser, context: Context
) -> ConsentResponse:
    """Grant or withdraw permission to send the rider's data to the language model."""
    if body.is_granted:
        await service.grant_consent(context, user.id, body.disclosure_version)
    else:
        await service.withdraw_consent(context, user.id)
    return await get_consent(user, context)
