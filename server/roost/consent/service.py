from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from roost.consent.models import AiConsent
from roost.consent.schemas import DisclosureVersion
from roost.context import AppContext
from roost.core.errors import AppError


class ConsentRequiredError(AppError):
    status_code = HTTPStatus.FORBIDDEN
    code = "consent_required"


async def has_consent(
    context: AppContext, user_id: UUID, min_version: DisclosureVersion = DisclosureVersion.INITIAL
) -> bool:
    """Return whether the rider agreed to the current processor, under `min_version` or later.

    Holds no connection afterwards.
    """
    async with context.database.open_session() as session:
        consent = await session.get(AiConsent, user_id)
    processor_name = context.settings.language_model_processor_name
    return (
        consent is not None
        and consent.processor_name == processor_name
        and consent.disclosure_version >= min_version
    )


async def grant_consent(context: AppContext, user_id: UUID, version: DisclosureVersion) -> None:
    values = {
        "processor_name": context.settings.language_model_processor_name,
        "disclosure_version": version,
        "granted_at": func.now(),
    }
    async with context.database.open_session() as session:
        await session.execute(
            insert(AiConsent)
            .values(user_id=user_id, **values)
            .on_conflict_do_update(index_elements=[AiConsent.user_id], set_=values)
        )


async def withdraw_consent(context: AppContext, user_id: UUID) -> None:
    async with context.database.open_session() as session:
        await session.execute(delete(AiConsent).where(AiConsent.user_id == user_id))
