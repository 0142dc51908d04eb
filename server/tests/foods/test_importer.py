import gzip

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from roost import cli
from roost.foods.models import Food
from roost.foods.readers.files import FoodFileError
from roost.foods.readers.open_food_facts import TSV_BATCH_ROW_COUNT
from roost.foods.readers.records import SkipReason
from tests.foods.data_files import format_jsonl, format_tsv

RENAMED_PRODUCT = {"product_name": "Honey oat bar", "last_modified_t": "200"}
TWO_BATCH_TSV = format_tsv(RENAMED_PRODUCT, *[{}] * TSV_BATCH_ROW_COUNT, {"code": "96385074"})


async def list_food_names(database):
    async with database.open_session() as session:
        return list(await session.scalars(select(Food.name).order_by(Food.name)))


def run_import_command(database_url, path):
    arguments = ["import-foods", "open_food_facts", str(path)]
    return CliRunner().invoke(cli.app, arguments, env={"DATABASE_URL": database_url})


async def test_repeated_import_adds_no_duplicate(database, import_products):
    await import_products({})
    await import_products({})

    assert await list_food_names(database) == ["Oat bar"]


@pytest.mark.parametrize("products", [({}, RENAMED_PRODUCT), (RENAMED_PRODUCT, {})])
async def test_newest_revision_wins_in_either_import_order(database, import_products, products):
    for product in products:
        await import_products(product)

    assert await list_food_names(database) == ["Honey oat bar"]


async def test_duplicates_are_merged_across_batches(database, import_path, write_file):
    report = await import_path(write_file(TWO_BATCH_TSV))

    assert report.skipped_counts == {SkipReason.DUPLICATE: TSV_BATCH_ROW_COUNT}
    assert await list_food_names(database) == ["Honey oat bar", "Oat bar"]


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("products.csv", TWO_BATCH_TSV[:-10], "is truncated"),
        (
            "products.csv.gz",
            gzip.compress(format_tsv(RENAMED_PRODUCT).encode(), mtime=0)[:-4],
            "ended",
        ),
        ("products.jsonl", format_jsonl()[:-5], "is truncated"),
        ("rides.csv", "date,distance\n2027-05-02,40\n", "lacks the columns code"),
        ("rides.jsonl", '{"distance": 40}\n', "no importable"),
        ("page.csv.gz", "<html>Not found</html>", "Not a gzipped file"),
        ("empty.csv", "", "lacks the columns"),
    ],
    ids=lambda value: str(value)[:20],
)
async def test_truncated_or_wrong_file_leaves_the_table_unchanged(
    database, import_products, import_path, write_file, file_name, content, expected_message
):
    await import_products({})

    with pytest.raises(FoodFileError, match=expected_message):
        await import_path(write_file(content, file_name))

    assert await list_food_names(database) == ["Oat bar"]


@pytest.mark.usefixtures("app")
def test_command_reports_skipped_rows_by_reason(database_url, write_file):
    content = format_tsv({"code": "1"}, {"code": ""}, {"product_name": "Oat\tbar"}, {})

    result = run_import_command(database_url, write_file(content))

    assert result.stdout.splitlines() == [
        "Imported 1 of 4 rows.",
        "Skipped 2: invalid barcode",
        "Skipped 1: malformed row",
    ]


def test_command_exits_with_an_error_for_a_wrong_file(database_url, write_file):
    result = run_import_command(database_url, write_file("date,distance\n"))

    assert result.exit_code == 1
    assert result.output.endswith("The food table is unchanged.\n")
