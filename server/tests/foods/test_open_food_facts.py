import csv
import gzip
import io

import pytest

from roost.foods.readers.open_food_facts import read_open_food_facts
from roost.foods.readers.records import InvalidRowError, SkipReason
from tests.foods.data_files import OAT_BAR, format_jsonl, format_tsv, parse_only_row

NUTRIENTS = {"energy-kcal": 410, "proteins": 8, "carbohydrates": 62, "fat": 14}


@pytest.fixture
def parse_product(write_file):
    return lambda *file_arguments: parse_only_row(read_open_food_facts(write_file(*file_arguments)))


def format_aggregated_jsonl(per="100g", preparation="as_sold", source="packaging"):
    nutrients = {name: {"value": value, "source": source} for name, value in NUTRIENTS.items()}
    aggregated_set = {"per": per, "preparation": preparation, "nutrients": nutrients}
    return format_jsonl(nutriments={}, nutrition={"aggregated_set": aggregated_set})


def test_kilojoules_are_converted_when_kilocalories_are_missing(parse_product):
    product = parse_product(format_tsv({"energy-kcal_100g": "", "energy_100g": "1674"}))

    assert product.nutrients.kcal == 400.1


@pytest.mark.parametrize(
    ("override", "expected_nutrients"),
    [
        ({"fat_100g": "0"}, (410, 8, 62, 0)),
        ({"fat_100g": " 14,5 "}, (410, 8, 62, 14.5)),
        ({"carbohydrates_100g": "", "carbohydrates-total_100g": "66"}, (410, 8, 66, 14)),
    ],
    ids=["zero", "decimal comma", "US total carbohydrate"],
)
def test_nutrient_form_is_accepted(parse_product, override, expected_nutrients):
    assert parse_product(format_tsv(override)).nutrients == expected_nutrients


@pytest.mark.parametrize(
    ("override", "expected_reason"),
    [
        ({"product_name": " "}, SkipReason.MISSING_NAME),
        ({"fat_100g": ""}, SkipReason.MISSING_NUTRIENT),
        ({"fat_100g": "14 g"}, SkipReason.INVALID_NUMBER),
        ({"energy-kcal_100g": "", "energy_100g": "1,674"}, SkipReason.INVALID_NUMBER),
        ({"fat_100g": "nan"}, SkipReason.OUT_OF_RANGE),
        ({"fat_100g": "-1"}, SkipReason.OUT_OF_RANGE),
        ({"carbohydrates_100g": "240"}, SkipReason.OUT_OF_RANGE),
        ({"energy-kcal_100g": "0"}, SkipReason.INCONSISTENT_ENERGY),
        (
            {"energy-kcal_100g": "204", "carbohydrates_100g": "4", "fat_100g": "0"},
            SkipReason.INCONSISTENT_ENERGY,
        ),
        ({"code": "5012345678901"}, SkipReason.INVALID_BARCODE),
        ({"code": "5.01235E+12"}, SkipReason.INVALID_BARCODE),
    ],
)
def test_invalid_row_is_rejected_with_its_reason(parse_product, override, expected_reason):
    with pytest.raises(InvalidRowError, match=expected_reason):
        parse_product(format_tsv(override))


def test_name_that_is_not_utf_8_is_rejected(parse_product):
    with pytest.raises(InvalidRowError, match=SkipReason.INVALID_ENCODING):
        parse_product(format_tsv({"product_name": "Pâté"}).encode("cp1252"))


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ('"Big oat bar', '"Big oat bar'),
        ("Oat\u2028bar\x00", "Oat bar"),
        ("OAT BAR", "Oat bar"),
        ("Oats &amp; honey", "Oats & honey"),
    ],
)
def test_name_is_cleaned(parse_product, name, expected_name):
    assert parse_product(format_tsv({"product_name": name})).name == expected_name


@pytest.mark.parametrize(
    ("serving_size", "serving_quantity", "expected_portions"),
    [
        ("1 BAR (62 g)", "62", {"1 bar": 62}),
        ("30 g (16 CRACKERS)", "30", {"16 crackers": 30}),
        ("8 OZA (240 ml)", "240", {"8 fl oz": 240}),
        ("30.05047g", "30.05047", {"1 serving": 30.1}),
        ("1 bar", "", {}),
        ("1 sack", "25000", {}),
    ],
)
def test_serving_becomes_a_portion(
    parse_product, serving_size, serving_quantity, expected_portions
):
    content = format_tsv({"serving_size": serving_size, "serving_quantity": serving_quantity})

    assert parse_product(content).grams_by_portion == expected_portions


@pytest.mark.parametrize("line_end", ["\r\n", "\r"])
def test_byte_order_mark_and_line_end_are_accepted(parse_product, line_end):
    content = "\ufeff" + format_tsv({}).replace("\n", line_end)

    assert parse_product(content).nutrients == (410, 8, 62, 14)


@pytest.mark.parametrize("line_end", ["\r\n", "\r"])
@pytest.mark.parametrize("quoting", [csv.QUOTE_MINIMAL, csv.QUOTE_ALL])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_extract_saved_by_a_spreadsheet_is_read(parse_product, delimiter, quoting, line_end):
    file = io.StringIO()
    product = OAT_BAR | {"product_name": 'Oat bar, "big"; soft'}
    rows = [["My extract"], [], product.keys(), product.values()]
    csv.writer(file, delimiter=delimiter, quoting=quoting, lineterminator=line_end).writerows(rows)

    record = parse_product(file.getvalue())

    assert (record.name, record.nutrients) == ('Oat bar, "big"; soft', (410, 8, 62, 14))


def test_gzipped_jsonl_is_read_from_nutriments(parse_product):
    content = format_jsonl(nutriments={f"{name}_100g": value for name, value in NUTRIENTS.items()})

    product = parse_product(gzip.compress(content.encode()), "PRODUCTS.JSONL.GZ")

    assert product.nutrients == (410, 8, 62, 14)


def test_jsonl_is_read_from_the_aggregated_set(parse_product):
    assert parse_product(format_aggregated_jsonl(), "products.jsonl").nutrients == (410, 8, 62, 14)


@pytest.mark.parametrize(
    "override", [{"per": "serving"}, {"preparation": "prepared"}, {"source": "estimate"}]
)
def test_aggregated_values_must_be_declared_per_100_g_as_sold(parse_product, override):
    with pytest.raises(InvalidRowError, match=SkipReason.MISSING_NUTRIENT):
        parse_product(format_aggregated_jsonl(**override), "products.jsonl")
