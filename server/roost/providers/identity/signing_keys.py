import asyncio
import logging
import math
import time
from collections.abc import Callable, Mapping
from typing import Any, Generic, TypeVar

import httpx
import jwt

from roost.core.errors import ServiceUnavailableError, UnauthorizedError

logger = logging.getLogger(__name__)

MAX_AGE_SECONDS = 3600
# Bounds the downloads that tokens with unknown key ids can cause.
MIN_REFRESH_INTERVAL_SECONDS = 10

KeyT = TypeVar("KeyT")


class SigningKeyCache(Generic[KeyT]):
    """An identity provider's public keys, downloaded again hourly and when it rotates them."""

    def __init__(
        self,
        http_client: httpx.AsyncClient,
        url: str,
        parse_keys: Callable[[dict[str, Any]], Mapping[str, KeyT]],
        min_refresh_interval_seconds: float = MIN_REFRESH_INTERVAL_SECONDS,
    ) -> None:
        self._http_client = http_client
        self._url = url
        self._parse_keys = parse_keys
        self._min_refresh_interval_seconds = min_refresh_interval_seconds
        self._keys: Mapping[str, KeyT] = {}
        self._downloaded_at = -math.inf
        self._attempted_at = -math.inf
        self._lock = asyncio.Lock()

    async def get_key(self, token: str) -> KeyT:
        """Return the key that the header of `token` names."""
        try:
            key_id = jwt.get_unverified_header(token)["kid"]
        except (jwt.InvalidTokenError, KeyError) as error:
            raise UnauthorizedError("identityToken is not a JWT with a key id") from error

        if not self._has_current_key(key_id):
            await self._refresh_keys()
        if self._has_current_key(key_id):
            return self._keys[key_id]
        if self._downloaded_at < self._attempted_at:
            raise ServiceUnavailableError(f"Could not download signing keys from {self._url}")
        raise UnauthorizedError(f"The kid of identityToken is not among the keys at {self._url}")

    def _has_current_key(self, key_id: str) -> bool:
        return key_id in self._keys and time.monotonic() - self._downloaded_at < MAX_AGE_SECONDS

    async def _refresh_keys(self) -> None:
        async with self._lock:
            if time.monotonic() - self._attempted_at < self._min_refresh_interval_seconds:
                return
            self._attempted_at = time.monotonic()
            try:
                response = await self._http_client.get(self._url)
                self._keys = self._parse_keys(response.raise_for_status().json())
                self._downloaded_at = self._attempted_at
            except (httpx.HTTPError, jwt.PyJWTError, ValueError):
                logger.exception("Could not download signing keys from %s", self._url)
