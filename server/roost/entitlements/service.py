from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.identities import get_identity
from roost.auth.models import DeletedIdentity
from roost.context import AppContext
from roost.core.errors import AppError
from roost.entitlements.models import Entitlement, StoreTransaction
from roost.entitlements.schemas import EntitlementRequest, EntitlementResponse
from roost.providers.receipts import VerifiedReceipt

TRIAL_DURATION = timedelta(days=7)

# The SQL condition for an unlocked account, for any query that joins `Entitlement`.
IS_ENTITLED = and_(Entitlement.state != "expired", Entitlement.expires_at > func.now())
SELECT_IS_ENTITLED = select(IS_ENTITLED).where(Entitlement.user_id == bindparam("user_id"))


class EntitlementRequiredError(AppError):
    status_code = HTTPStatus.PAYMENT_REQUIRED
    code = "entitlement_required"


class TrialAlreadyUsedError(AppError):
    status_code = HTTPStatus.CONFLICT
    code = "trial_already_used"


class ReceiptInvalidError(AppError):
    status_code = HTTPStatus.FORBIDDEN
    code = "receipt_invalid"


class RestoreRequiredError(AppError):
    status_code = HTTPStatus.FORBIDDEN
    code = "restore_required"


async def require_entitlement(context: AppContext, user_id: UUID) -> None:
    """Raise `EntitlementRequiredError` for a lapsed user. Holds no connection afterwards."""
    async with context.database.connect_autocommit() as connection:
        is_entitled = await connection.scalar(SELECT_IS_ENTITLED, {"user_id": user_id})
    if not is_entitled:
        raise EntitlementRequiredError(f"User {user_id} has no active trial or subscription")


async def _has_deleted_account_used_trial(session: AsyncSession, user_id: UUID) -> bool:
    identity = await get_identity(session, user_id)
    deletion = await session.get(DeletedIdentity, identity.sha256_digest)
    return deletion is not None and deletion.has_used_trial


async def get_entitlement(session: AsyncSession, user_id: UUID) -> EntitlementResponse:
    statement = select(Entitlement, IS_ENTITLED).where(Entitlement.user_id == user_id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        has_used_trial = await _has_deleted_account_used_trial(session, user_id)
        return EntitlementResponse(
            state="expired", expires_at=None, is_trial_available=not has_used_trial
        )
    entitlement, is_entitled = row
    return EntitlementResponse(
        state=entitlement.state if is_entitled else "expired",
        expires_at=entitlement.expires_at,
        is_trial_available=not entitlement.has_used_trial,
    )


async def update_entitlement(
    context: AppContext, session: AsyncSession, user_id: UUID, request: EntitlementRequest
) -> EntitlementResponse:
    if request.receipt is not None:
        receipt = await context.providers.receipt_verifier.verify_receipt(request.receipt)
        if receipt is None:
            raise ReceiptInvalidError("receipt failed verification by the store")
        await _apply_receipt(session, user_id, receipt, is_restore=request.is_restore)
    elif request.state == "trial":
        await _start_trial(session, user_id)
    else:
        raise ReceiptInvalidError(f"state={request.state} requires a receipt")
    return await get_entitlement(session, user_id)


async def _lock_entitlement(session: AsyncSession, user_id: UUID) -> Entitlement:
    has_used_trial = await _has_deleted_account_used_trial(session, user_id)
    statement = insert(Entitlement).values(
        user_id=user_id, state="expired", has_used_trial=has_used_trial
    )
    await session.execute(statement.on_conflict_do_nothing())
    return await session.get_one(Entitlement, user_id, with_for_update=True)


async def _start_trial(session: AsyncSession, user_id: UUID) -> None:
    entitlement = await _lock_entitlement(session, user_id)
    # A retry after a lost response succeeds, and a subscription is never replaced by a trial.
    if await session.scalar(SELECT_IS_ENTITLED, {"user_id": user_id}):
        return
    if entitlement.has_used_trial:
        raise TrialAlreadyUsedError(f"The identity of user {user_id} has already used its trial")
    entitlement.state = "trial"
    entitlement.expires_at = datetime.now(UTC) + TRIAL_DURATION
    entitlement.has_used_trial = True
    entitlement.transaction_id = None


async def _apply_receipt(
    session: AsyncSession, user_id: UUID, receipt: VerifiedReceipt, *, is_restore: bool
) -> None:
    statement = insert(StoreTransaction).values(id=receipt.transaction_id, user_id=user_id)
    is_new = await session.scalar(statement.on_conflict_do_nothing().returning(true()))
    transaction = await session.get_one(
        StoreTransaction, receipt.transaction_id, with_for_update=True
    )
    if transaction.user_id is None:
        if not is_restore:
            raise RestoreRequiredError("The receipt of a deleted account requires isRestore=true")
        transaction.user_id = user_id
    if transaction.user_id != user_id:
        raise ReceiptInvalidError(f"Transaction {receipt.transaction_id} belongs to another user")
    entitlement = await _lock_entitlement(session, user_id)
    # A phone keeps reporting an expired subscription after a trial or another store's has begun.
    is_superseded = not is_new and receipt.transaction_id != entitlement.transaction_id
    if is_superseded and receipt.state == "expired":
        return
    entitlement.transaction_id = receipt.transaction_id
    entitlement.state = receipt.state
    entitlement.expires_at = receipt.expires_at
    entitlement.has_used_trial |= receipt.state == "trial"
