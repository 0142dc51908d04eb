import logging

from roost.providers.mail import Mail

logger = logging.getLogger(__name__)


class FakeMailer:
    """Logs each mail and keeps it in `sent_mails`."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        logger.info("Mail to %s: %s\n%s", mail.recipient, mail.subject, mail.text)
