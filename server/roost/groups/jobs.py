from sqlalchemy import func

from roost.context import AppContext
from roost.core.pruning import delete_in_batches
from roost.groups.models import RideNotice


async def prune_expired_notices(context: AppContext) -> None:
    await delete_in_batches(context.database, RideNotice, RideNotice.expires_at <= func.now())
