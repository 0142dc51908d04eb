import asyncio
import json
from typing import Annotated, Any

import typer
import uvicorn

from roost.accounts.backups import complete_restore
from roost.chat.commands import reports_app
from roost.context import AppContext
from roost.core.database import open_database
from roost.core.logging import configure_logging
from roost.core.metrics import serve_metrics
from roost.core.settings import DatabaseSettings, ProductionSettings, load_settings
from roost.foods.commands import run_food_import
from roost.main import create_openapi_document
from roost.migrations.runner import upgrade_database
from roost.providers.production import create_production_providers
from roost.worker import run_worker_process

UVICORN_OPTIONS: dict[str, Any] = {
    # On a busy host, the default of 5 seconds kills each process before it finishes importing.
    "timeout_worker_healthcheck": 60,
    # Longer than the idle timeout of a proxy or client, which would otherwise send a request on a
    # connection that the server is closing.
    "timeout_keep_alive": 620,
    # Cancels the requests that outlast it, so that the process exits within 30 seconds of SIGTERM.
    "timeout_graceful_shutdown": 20,
    # Socket.IO's own limit in bytes, which it checks only after uvicorn has buffered the message.
    "ws_max_size": 1_000_000,
    "log_config": None,
    "access_log": False,
}

MetricsHost = Annotated[str, typer.Option(help="The address of the metrics port. Keep it private.")]
MetricsPort = Annotated[int | None, typer.Option(help="Serve Prometheus metrics on this port.")]

app = typer.Typer(help="The Roost server.", add_completion=False, pretty_exceptions_enable=False)
app.command("import-foods")(run_food_import)
app.add_typer(reports_app, name="reports")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of server processes.")] = 1,
    metrics_host: MetricsHost = "127.0.0.1",
    metrics_port: MetricsPort = None,
) -> None:
    """Serve the API with the production providers."""
    # Invalid settings stop the command here, before uvicorn starts its processes.
    load_settings(ProductionSettings)
    configure_logging()
    with serve_metrics(metrics_host, metrics_port, process_count=workers):
        uvicorn.run(
            "roost.main:create_production_app",
            factory=True,
            host=host,
            port=port,
            workers=workers,
            **UVICORN_OPTIONS,
        )


@app.command("worker")
def start_worker(metrics_host: MetricsHost = "127.0.0.1", metrics_port: MetricsPort = None) -> None:
    """Run background jobs."""
    settings = load_settings(ProductionSettings)
    configure_logging()
    context = AppContext(settings, create_production_providers(settings))
    with serve_metrics(metrics_host, metrics_port):
        run_worker_process(context, settings.redis_url)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest schema."""
    upgrade_database(load_settings(DatabaseSettings))


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_openapi_document(), indent=2))


@app.command("rotate-sync-epoch")
def rotate_sync_epoch() -> None:
    """Run after restoring a backup. Riders sign in again and upload the records that it lacks."""

    async def rotate_and_print() -> None:
        async with open_database(load_settings(DatabaseSettings)) as database:
            typer.echo(f"The sync epoch is now {await complete_restore(database)}")

    asyncio.run(rotate_and_print())


if __name__ == "__main__":
    app()
