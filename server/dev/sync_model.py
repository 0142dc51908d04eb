"""`python -m dev.sync_model` serves the API to the app's model-based sync test.

The test sets the clock of sync, and backs up and restores the rows of its account.
"""

from typing import Any
from unittest.mock import Mock, patch

import uvicorn
from fastapi import APIRouter, Response
from sqlalchemy import delete, insert, select, update

from dev.app import create_dev_app, create_fake_providers
from dev.database import prepare_database
from dev.settings import DevSettings
from roost.auth.dependencies import CurrentUser
from roost.core.database import Base
from roost.core.settings import load_settings
from roost.http.dependencies import Context
from roost.sync import clock, service
from roost.sync.models import SyncEpoch
from roost.sync.schemas import SyncRequest

TABLES = [
    Base.metadata.tables[name] for name in ("records", "version_counters", "processed_mutations")
]

router = APIRouter(prefix="/sync-model")
get_model_time_ms = Mock()
backups: list[tuple[str, list[list[dict[str, Any]]]]] = []


@router.post("/sync")
async def sync_records(
    body: SyncRequest, time_ms: int, user: CurrentUser, context: Context
) -> Response:
    get_model_time_ms.return_value = time_ms
    content = await service.sync_records(context.database, user.id, body)
    return Response(content, media_type="application/json")


@router.post("/backups")
async def create_backup(user: CurrentUser, context: Context) -> int:
    async with context.database.engine.begin() as connection:
        epoch = (await connection.execute(select(SyncEpoch.epoch))).scalar_one()
        results = [
            await connection.execute(select(table).filter_by(user_id=user.id)) for table in TABLES
        ]
    backups.append((epoch, [[dict(row) for row in result.mappings()] for result in results]))
    return len(backups) - 1


@router.post("/backups/{index}/restore")
async def restore_backup(index: int, user: CurrentUser, context: Context) -> None:
    epoch, table_rows = backups[index]
    async with context.database.engine.begin() as connection:
        await connection.execute(update(SyncEpoch).values(epoch=epoch))
        for table, rows in zip(TABLES, table_rows, strict=True):
            await connection.execute(delete(table).filter_by(user_id=user.id))
            if rows:
                await connection.execute(insert(table), rows)


@router.post("/epochs")
async def rotate_epoch(time_ms: int, context: Context) -> None:
    get_model_time_ms.return_value = time_ms
    await service.rotate_epoch(context.database)


def run_model_server() -> None:
    settings = load_settings(DevSettings)
    prepare_database(settings)
    app = create_dev_app(settings, create_fake_providers(settings))
    app.include_router(router)
    with patch.object(clock, "get_time_ms", get_model_time_ms):
        uvicorn.run(app, host="127.0.0.1", port=settings.port, log_level="warning")


if __name__ == "__main__":
    run_model_server()
