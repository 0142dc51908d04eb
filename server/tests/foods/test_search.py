import pytest

from tests.foods.data_files import create_products


async def search_names(rider, query):
    response = await rider.get("/food/search", params={"q": query})
    return [food["name"] for food in response.raise_for_status().json()]


@pytest.mark.parametrize("scan_count", ["0", "500"])
@pytest.mark.parametrize(
    "query",
    [
        "cher",
        "cherries",
        "brulee creme",
        " CRÈME ",
        "ridgelines",
        "ridgeline\u2019s cherry",
        "chrery",
    ],
)
async def test_product_is_found_however_the_query_is_typed(
    rider, import_products, query, scan_count
):
    product = {"product_name": "Cherry crème brûlée", "brands": "Ridgeline's"}
    await import_products(product | {"unique_scans_n": scan_count}, {"code": "96385074"})

    assert await search_names(rider, query) == ["Cherry crème brûlée"]


async def test_popular_product_outranks_hundreds_of_other_matches(rider, import_products):
    other_products = create_products(f"Bar {index}" for index in range(600))
    await import_products(*other_products, {"unique_scans_n": "5"})

    assert (await search_names(rider, "bar"))[0] == "Oat bar"


async def test_search_returns_at_most_25_foods(rider, import_products):
    await import_products(*create_products(f"Bar {index}" for index in range(30)))

    assert len(await search_names(rider, "bar")) == 25


async def test_products_with_the_same_name_and_brand_appear_once(rider, import_products):
    await import_products(*create_products(["Oat bar", "Oat bar"], brands="Ridgeline"))

    assert await search_names(rider, "oat") == ["Oat bar"]


async def test_misspelling_in_one_product_name_is_still_corrected(rider, import_products):
    await import_products(*create_products(["Chiken soup"] + ["Chicken soup"] * 30))

    assert await search_names(rider, "chiken soup") == ["Chiken soup", "Chicken soup"]


async def test_rare_word_is_not_displaced_by_its_correction(rider, import_products):
    await import_products(*create_products(["Barz"] + [f"Bar {index}" for index in range(30)]))

    assert await search_names(rider, "barz") == ["Barz"]


@pytest.mark.parametrize(
    "query", ["", "  ", "%", "x:* | !(y", "'; --\\", "\x00", "🍌", "zzzzqq", "\ufdfa" * 200]
)
async def test_query_without_a_known_word_finds_nothing(rider, import_products, query):
    await import_products({})

    assert await search_names(rider, query) == []


async def test_oversized_query_is_rejected(rider):
    response = await rider.get("/food/search", params={"q": "a" * 201})

    assert response.json()["code"] == "validation_failed"
