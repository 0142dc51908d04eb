from cryptography.fernet import Fernet
from pydantic import SecretStr

from roost.core.encryption import TokenCipher


def test_token_is_readable_after_a_new_encryption_key_is_prepended():
    old_key, new_key = (SecretStr(Fernet.generate_key().decode()) for _ in range(2))

    ciphertext = TokenCipher([old_key]).encrypt_token("token")

    assert TokenCipher([new_key, old_key]).decrypt_token(ciphertext) == "token"
