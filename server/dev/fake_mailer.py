import logging

from roost.providers.mail import Mail

logger = logging.getLogger(__name__)


class FakeMailer:
    """Logs each mail instead of sending it."""

    async def send_mail(self, mail: Mail) -> None:
        logger.info("Mail to %s: %s\n%s", mail.recipient, mail.subject, mail.text)
