import secrets

# Omits every character that resembles another: 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V.
CODE_ALPHABET = "ACDEFHJKMNPRTWXY3479"
CODE_LENGTH = 6


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Drop spaces and punctuation, and convert to upper case."""
    code = "".join(filter(str.isalnum, text)).upper()
    if len(code) != CODE_LENGTH:
        raise ValueError(f"code must have {CODE_LENGTH} letters or digits")
    return code
