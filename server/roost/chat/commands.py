import asyncio
import json
from typing import Annotated

import typer

from roost.chat import moderation
from roost.chat.schemas import ReportResponse
from roost.core.database import open_database
from roost.core.settings import DatabaseSettings, load_settings

reports_app = typer.Typer(help="Review reported chat messages.")


@reports_app.command("list")
def print_reports() -> None:
    """Print the open reports as JSON lines, oldest first."""
    for report in asyncio.run(_load_reports()):
        # json.dumps escapes all control and non-ASCII characters, which a terminal could execute.
        typer.echo(json.dumps(report.model_dump(mode="json")))


@reports_app.command("resolve")
def resolve_reports(
    message_id: int,
    should_delete: Annotated[bool, typer.Option("--delete", help="Delete the message.")] = False,
) -> None:
    """Close every report of a message."""
    report_count = asyncio.run(_resolve_in_transaction(message_id, should_delete))
    if report_count == 0:
        raise SystemExit(f"Message {message_id} has no open report")
    typer.echo(f"Closed reports: {report_count}")


async def _load_reports() -> list[ReportResponse]:
    settings = load_settings(DatabaseSettings)
    async with open_database(settings) as database, database.open_session() as session:
        return await moderation.list_reports(session)


async def _resolve_in_transaction(message_id: int, should_delete: bool) -> int:
    settings = load_settings(DatabaseSettings)
    async with open_database(settings) as database, database.open_session() as session:
        return await moderation.resolve_reports(session, message_id, should_delete=should_delete)
