from datetime import UTC, datetime, timedelta

from roost.context import AppContext
from roost.core.pruning import delete_in_batches
from roost.sync.models import ProcessedMutation

MUTATION_RETENTION = timedelta(days=180)


async def prune_processed_mutations(context: AppContext) -> None:
    is_expired = ProcessedMutation.processed_at < datetime.now(UTC) - MUTATION_RETENTION
    await delete_in_batches(context.database, ProcessedMutation, is_expired)
