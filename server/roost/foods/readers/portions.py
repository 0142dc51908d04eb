"""Portion labels such as "1 bar", from the free text in the data sets."""

import re
from collections.abc import Iterable
from functools import lru_cache

from roost.foods.readers.records import MAX_TEXT_LENGTH, parse_optional_number

# The bounds of a food entry's amount.
MIN_PORTION_G = 1
MAX_PORTION_G = 3000
MAX_PORTION_COUNT = 6
MAX_LABEL_LENGTH = 40
DEFAULT_LABEL = "1 serving"

_METRIC_AMOUNT_PATTERN = re.compile(r"[\d.,]+ ?(g|gr|gm|grm|grams?|grammes?|kg|ml|mlt|cl|l)\b")
_LABEL_PATTERN = re.compile(r"[\d¼½¾][\d./ ]* [^\W\d].*")
# US labels use the GS1 codes for ounce and fluid ounce.
_UNIT_NAMES = {"onz": "oz", "oza": "fl oz"}


def parse_portions(portions: Iterable[tuple[str, str]]) -> dict[str, float]:
    """Map labels to grams for (description, weight) pairs, dropping unusable or repeated ones."""
    grams_by_label: dict[str, float] = {}
    for description, weight in portions:
        grams = round(parse_optional_number(weight), 1)
        if MIN_PORTION_G <= grams <= MAX_PORTION_G and grams not in grams_by_label.values():
            grams_by_label.setdefault(_extract_label(description[:MAX_TEXT_LENGTH]), grams)
        if len(grams_by_label) == MAX_PORTION_COUNT:
            break
    return grams_by_label


@lru_cache(maxsize=10_000)
def _extract_label(description: str) -> str:
    """Return "1 bar" for both "1 BAR (62 g)" and "62 g (1 bar)"."""
    for part in re.split(r"[()]", _METRIC_AMOUNT_PATTERN.sub("", description.lower())):
        label = " ".join(_UNIT_NAMES.get(word, word) for word in part.split()).strip(" ,=|")
        label = re.sub(r"^\.", "0.", re.sub(r"\.0+ ", " ", label))
        if len(label) > MAX_LABEL_LENGTH:
            label = label.partition(",")[0]
        if len(label) <= MAX_LABEL_LENGTH and label.isprintable() and _LABEL_PATTERN.match(label):
            return label
    return DEFAULT_LABEL
