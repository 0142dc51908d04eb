import json
from pathlib import Path

import pytest

from roost.foods.barcodes import normalize_barcode

BARCODE_CASES = json.loads(Path(__file__).with_name("barcode_cases.json").read_text())


@pytest.mark.parametrize("case", BARCODE_CASES, ids=lambda case: case["description"])
def test_barcode_is_normalized_as_in_the_app(case):
    assert normalize_barcode(case["text"]) == case["expected"]


async def test_lookup_returns_nutrients_brand_source_and_portions(rider, import_products):
    await import_products(
        {"brands": "Ridgeline", "serving_size": "1 bar", "serving_quantity": "50"}
    )

    response = await rider.get("/food/barcode/5012345678900")

    assert response.json() == {
        "name": "Oat bar",
        "kcalPer100g": 410,
        "proteinPer100g": 8,
        "carbsPer100g": 62,
        "fatPer100g": 14,
        "brand": "Ridgeline",
        "barcode": "05012345678900",
        "source": "open_food_facts",
        "portions": [{"label": "1 bar", "grams": 50}],
    }


@pytest.mark.parametrize(
    ("imported_code", "requested_code"),
    [
        ("0031146262571", "031146262571"),
        ("31146262571", "00031146262571"),
        ("96385074", "9638 5074"),
        ("042100005264", "04252614"),
        ("4252614", "042100005264"),
        # 01234565 is valid as EAN-8, and as the UPC-E form of 012345000065.
        ("012345000065", "01234565"),
        ("012345000065", "00000001234565"),
        ("01234565", "00012345000065"),
    ],
)
async def test_lookup_finds_another_form_of_the_code(
    rider, import_products, imported_code, requested_code
):
    await import_products({"code": imported_code})

    assert (await rider.get(f"/food/barcode/{requested_code}")).json()["name"] == "Oat bar"


async def test_lookup_prefers_the_requested_symbology(rider, import_products):
    await import_products({"code": "01234565"}, {"code": "012345000065", "product_name": "Cola"})

    assert (await rider.get("/food/barcode/012345000065")).json()["name"] == "Cola"


@pytest.mark.parametrize(
    ("code", "expected_error"),
    [("5012345678900", "not_found"), ("5012345678901", "validation_failed")],
)
async def test_lookup_distinguishes_unknown_from_invalid_codes(rider, code, expected_error):
    assert (await rider.get(f"/food/barcode/{code}")).json()["code"] == expected_error
