import pytest

from roost.foods.importer import import_foods
from roost.foods.models import FoodSource
from tests.foods.data_files import format_tsv


@pytest.fixture
def import_path(database):
    async def import_path(path, source=FoodSource.OPEN_FOOD_FACTS):
        async with database.open_session() as session:
            return await import_foods(session, source, path)

    return import_path


@pytest.fixture
def write_file(tmp_path):
    def write_file(content, name="products.csv"):
        path = tmp_path / name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return path

    return write_file


@pytest.fixture
def import_products(import_path, write_file):
    return lambda *overrides: import_path(write_file(format_tsv(*overrides)))
