import json
from typing import Annotated

import typer

from roost.chat import moderation
from roost.core.database import run_command_transaction

reports_app = typer.Typer(help="Review reported chat messages.")


@reports_app.command("list")
def print_reports() -> None:
    """Print the open reports as JSON lines, oldest first."""
    for report in run_command_transaction(moderation.list_reports):
        # json.dumps escapes all control and non-ASCII characters, which a terminal could execute.
        typer.echo(json.dumps(report.model_dump(mode="json")))


@reports_app.command("resolve")
def resolve_reports(
    message_id: int,
    should_delete: Annotated[bool, typer.Option("--delete", help="Delete the message.")] = False,
) -> None:
    """Close every report of a message."""
    report_count = run_command_transaction(
        lambda session: moderation.resolve_reports(session, message_id, should_delete=should_delete)
    )
    if report_count == 0:
        raise SystemExit(f"Message {message_id} has no open report")
    typer.echo(f"Closed reports: {report_count}")
