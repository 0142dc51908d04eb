from pathlib import Path
from typing import Annotated

import typer

from roost.core.database import run_command_transaction
from roost.foods.importer import import_foods
from roost.foods.models import FoodSource
from roost.foods.readers.files import FoodFileError

# A multiple of every data set's batch size.
PROGRESS_INTERVAL_ROWS = 10_000
PATH_HELP = "An Open Food Facts .csv or .jsonl file, gzipped or not, or a USDA zip or directory."


def run_food_import(
    source: FoodSource, path: Annotated[Path, typer.Argument(exists=True, help=PATH_HELP)]
) -> None:
    """Add or update foods from a data set. A failed import changes nothing."""
    try:
        report = run_command_transaction(
            lambda session: import_foods(session, source, path, on_progress=_print_progress)
        )
    except FoodFileError as error:
        raise SystemExit(f"{error}\nThe food table is unchanged.") from None
    typer.echo(report.format_counts())


def _print_progress(row_count: int) -> None:
    if row_count and row_count % PROGRESS_INTERVAL_ROWS == 0:
        typer.echo(f"Read {row_count:,} rows", err=True)
