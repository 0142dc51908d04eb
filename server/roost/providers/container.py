from contextlib import AsyncExitStack
from dataclasses import dataclass, field

from roost.providers.identity.protocols import IdentityProvider, RevocableIdentityProvider
from roost.providers.job_queue import JobQueue
from roost.providers.language_model import LanguageModel
from roost.providers.mail import Mailer
from roost.providers.receipts import ReceiptVerifier
from roost.providers.strava.client import StravaClient


@dataclass(frozen=True, kw_only=True)
class Providers:
    """The external services, which an entry point passes to `create_app`."""

    apple_identity: RevocableIdentityProvider
    google_identity: IdentityProvider
    receipt_verifier: ReceiptVerifier
    job_queue: JobQueue
    language_model: LanguageModel | None
    mailer: Mailer | None
    strava: StravaClient | None
    # Closes the providers' connections at shutdown.
    exit_stack: AsyncExitStack = field(default_factory=AsyncExitStack)
