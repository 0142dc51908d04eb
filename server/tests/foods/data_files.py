"""Writes small files in the formats of the food data sets."""

import csv
import json

from roost.foods.barcodes import calculate_check_digit

OAT_BAR_BARCODE = "5012345678900"
OAT_BAR = {
    "code": OAT_BAR_BARCODE,
    "product_name": "Oat bar",
    "brands": "",
    "serving_size": "",
    "serving_quantity": "",
    "unique_scans_n": "",
    "last_modified_t": "100",
    "energy_100g": "",
    "energy-kcal_100g": "410",
    "proteins_100g": "8",
    "carbohydrates_100g": "62",
    "carbohydrates-total_100g": "",
    "fat_100g": "14",
}


def create_products(names, **fields):
    return [
        {"code": f"{number}{calculate_check_digit(str(number))}", "product_name": name} | fields
        for number, name in enumerate(names, start=10**11)
    ]


def format_tsv(*overrides):
    """Return an Open Food Facts export with one variation of OAT_BAR for each of `overrides`."""
    rows = [OAT_BAR.keys(), *((OAT_BAR | override).values() for override in overrides)]
    return "".join("\t".join(row) + "\n" for row in rows)


def format_jsonl(**fields):
    return json.dumps({"code": OAT_BAR_BARCODE, "product_name": "Oat bar"} | fields) + "\n"


def write_csv(path, rows):
    with path.open("w", newline="", encoding="utf-8") as file:
        writer = csv.DictWriter(file, rows[0].keys(), quoting=csv.QUOTE_ALL)
        writer.writeheader()
        writer.writerows(rows)


def parse_only_row(data_set):
    [row] = data_set.rows
    return data_set.parse_row(row)
