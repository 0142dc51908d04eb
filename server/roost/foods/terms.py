"""The tokenizer shared by the importer and the search."""

import re
import unicodedata

_STOP_WORDS = frozenset({"a", "an", "and", "in", "of", "on", "or", "the", "with"})
# The length limit keeps a term within the 2 KB of a tsvector lexeme.
_TERM_PATTERN = re.compile(r"[^\W_]{1,100}")
_DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f]")
# Unicode normalisation does not decompose these characters.
_TRANSLITERATIONS = str.maketrans({"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "\u2019": "'"})
_NUMBER = r"(?:\d+ )?[\d¼½¾][\d.,/¼½¾]*"
_UNIT = (
    r"(?:x|k?g|gr|grams?|[mc]?l|lit(?:re|er)s?|(?:fl\.? ?)?oz|ounces?|lbs?|tbsp|tsp"
    r"|(?:cup|slice|piece|serving|scoop|can|bottle|bowl)s?|glass(?:es)?)"
)
# "100g rice", "cola (12 oz)", "eggs x2" and "toast 2 eggs", but not "7 up", "v8" or "milk 2%".
_AMOUNT_PATTERN = re.compile(
    rf"{_NUMBER} ?{_UNIT}\b|\bx ?\d+\b|(?<!\w){_NUMBER}(?= ?[^\W\d]{{3}})"
    rf"|(?<=[ (]){_NUMBER}\)? *$",
    re.IGNORECASE,
)
_PLURAL_RULES = [
    (r"(?<=[^aeiou])y$", "ies"),
    (r"(ch|sh|ss|x|o)$", r"\1es"),
    (r"(?<=[al])f$", "ves"),
    (r"(?<=..[^s])$", "s"),
]
_SINGULAR_RULES = [
    (r"(?<=..)ies$", "y"),
    (r"(ch|sh|ss|x|o)es$", r"\1"),
    (r"(?<=[al])ves$", "f"),
    (r"(?<=..[^s])s$", ""),
]


def split_terms(text: str) -> list[str]:
    """Split `text` into lower-case terms without accents, apostrophes or stop words."""
    if not text.isascii():
        decomposed_text = unicodedata.normalize("NFKD", text.replace("™", " ")).casefold()
        text = _DIACRITIC_PATTERN.sub("", decomposed_text).translate(_TRANSLITERATIONS)
    terms = _TERM_PATTERN.findall(text.lower().replace("'", ""))
    return [term for term in terms if term not in _STOP_WORDS]


def split_query_terms(query: str) -> list[str]:
    """Like split_terms, without amounts unless `query` has nothing else, and without repeats."""
    terms = split_terms(_AMOUNT_PATTERN.sub(" ", query)) or split_terms(query)
    return list(dict.fromkeys(terms))


def list_inflections(term: str) -> set[str]:
    """Return `term` with its possible English singular and plural forms."""
    forms = {term}
    # The last pass repairs a wrong singular: "tomatoe" becomes "tomatoes", then "tomato".
    for pattern, replacement in _SINGULAR_RULES + _PLURAL_RULES + _SINGULAR_RULES:
        forms |= {re.sub(pattern, replacement, form) for form in forms}
    return forms
