"""Apple's and Google's endpoints, served from keys that are generated locally."""

import hashlib
import time
from base64 import urlsafe_b64encode
from urllib.parse import parse_qsl

import httpx
import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jwt.algorithms import RSAAlgorithm

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNPUBLISHED_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///roost",
    "REDIS_URL": "redis://redis.invalid",
    "SESSION_SECRET": "s" * 32,
    "TOKEN_ENCRYPTION_KEYS": urlsafe_b64encode(b"k" * 32).decode(),
    "APPLE_BUNDLE_ID": "app.roost.rider",
    "APPLE_TEAM_ID": "TEAM123",
    "APPLE_KEY_ID": "KEY123",
    "APPLE_PRIVATE_KEY": APPLE_CLIENT_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode(),
    "GOOGLE_CLIENT_IDS": "web-client, ios-client",
}
CLAIMS_BY_PROVIDER = {
    "apple": {
        "iss": "https://appleid.apple.com",
        "aud": "app.roost.rider",
        "nonce": hashlib.sha256(b"raw-nonce").hexdigest(),
    },
    "google": {"iss": "https://accounts.google.com", "aud": "web-client", "name": "Google Name"},
}


def create_identity_token(provider, *, key=SIGNING_KEY, key_id="key-1", **overrides):
    now = int(time.time())
    claims = {"sub": "subject", "iat": now, "exp": now + 600} | CLAIMS_BY_PROVIDER[provider]
    claims = {name: value for name, value in (claims | overrides).items() if value is not None}
    return jwt.encode(claims, jwt.Key.load(key, "RS256"), headers={"kid": key_id})


def create_sign_in_body(provider, **token_options):
    body = {"provider": provider, "identityToken": create_identity_token(provider, **token_options)}
    apple_fields = {"nonce": "raw-nonce", "authorizationCode": "valid-code"}
    return body | apple_fields if provider == "apple" else body


class FakeIdentityServer:
    def __init__(self):
        self.key_id = "key-1"
        self.requests = []
        self.failure_counts_by_path = {}
        self.subjects_by_code = {"valid-code": "subject", "other-code": "other-subject"}

    def create_client(self):
        return httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request))

    def list_forms(self, path):
        return [form for request_path, form in self.requests if request_path == path]

    def _handle_request(self, request):
        path = request.url.path
        form = dict(parse_qsl(request.content.decode()))
        self.requests.append((path, form))
        if self.failure_counts_by_path.get(path):
            self.failure_counts_by_path[path] -= 1
            return httpx.Response(503, text="Service Unavailable")
        handlers = {
            "https://appleid.apple.com/auth/keys": self._get_apple_keys,
            "https://appleid.apple.com/auth/token": lambda: self._exchange_code(form["code"]),
            "https://appleid.apple.com/auth/revoke": lambda: httpx.Response(200),
            "https://www.googleapis.com/oauth2/v1/certs": self._get_google_certificates,
        }
        return handlers[str(request.url)]()

    def _get_apple_keys(self):
        key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        return httpx.Response(200, json={"keys": [key | {"kid": self.key_id, "alg": "RS256"}]})

    def _get_google_certificates(self):
        pem = SIGNING_KEY.public_key().public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        return httpx.Response(200, json={self.key_id: pem.decode()})

    def _exchange_code(self, code):
        if code not in self.subjects_by_code:
            return httpx.Response(400, json={"error": "invalid_grant"})
        id_token = create_identity_token("apple", sub=self.subjects_by_code.pop(code), nonce=None)
        return httpx.Response(200, json={"id_token": id_token, "refresh_token": "apple-refresh"})
