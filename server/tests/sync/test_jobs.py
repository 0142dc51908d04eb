from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update

from roost.sync.jobs import prune_processed_mutations
from roost.sync.models import ProcessedMutation
from tests.support.sync import create_drink_mutations, post_sync


async def test_mutation_ids_are_pruned_after_180_days(rider, context, database):
    mutations = create_drink_mutations(2)
    await post_sync(rider, *mutations)
    async with database.open_session() as session:
        for mutation, day_count in zip(mutations, [181, 179], strict=True):
            statement = update(ProcessedMutation).filter_by(mutation_id=mutation["mutationId"])
            processed_at = datetime.now(UTC) - timedelta(days=day_count)
            await session.execute(statement.values(processed_at=processed_at))

    await prune_processed_mutations(context)

    async with database.open_session() as session:
        remaining_ids = list(await session.scalars(select(ProcessedMutation.mutation_id)))
    assert remaining_ids == [mutations[1]["mutationId"]]
