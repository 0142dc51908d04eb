import hashlib
from uuid import UUID

from sqlalchemy import select

from roost.auth.models import User
from roost.context import AppContext
from roost.core.settings import Settings
from roost.groups.errors import MailUnavailableError
from roost.groups.join_page import build_deep_link
from roost.groups.models import Group
from roost.providers.mail import Mail

# Across all senders, so that several accounts cannot flood one mailbox.
RECIPIENT_RATE_LIMIT = "3/day"
# Riders' text appears only in the plain-text body, never in a header.
INVITATION_SUBJECT = "Join your riding crew on Roost"
INVITATION_TEXT = """\
{owner_name} invited you to "{group_name}" on Roost, the training app for off-road riders.

To join, open this link on your phone:

    {link}

Or open Roost, go to Groups, tap Join and enter this code:

    {code}

If you don't know this rider, ignore this email. We haven't added you to any list.
"""


async def invite_by_email(context: AppContext, group: Group, email: str) -> None:
    if context.providers.mailer is None:
        raise MailUnavailableError("SMTP_HOST is not configured")
    await context.rate_limiter.enforce_limit(
        context.settings.invitation_rate_limit, scope="invitation", key=group.owner_id
    )
    email_digest = hashlib.sha256(email.lower().encode()).hexdigest()
    await context.rate_limiter.enforce_limit(
        RECIPIENT_RATE_LIMIT, scope="invitation_recipient", key=email_digest
    )
    encrypted_code = context.token_cipher.encrypt_token(group.code)
    await context.providers.job_queue.enqueue_job(send_invitation, group.id, email, encrypted_code)


def _build_link(settings: Settings, code: str) -> str:
    if settings.public_url is None:
        return build_deep_link(code)
    return f"{str(settings.public_url).rstrip('/')}/join/{code}"


async def send_invitation(
    context: AppContext, group_id: UUID, email: str, encrypted_code: str
) -> None:
    """The job. It sends nothing once the code is replaced: the recipient may have been removed."""
    code = context.token_cipher.decrypt_token(encrypted_code)
    statement = (
        select(Group.name, User.display_name)
        .join_from(Group, User)
        .where(Group.id == group_id, Group.code == code)
    )
    async with context.database.connect_autocommit() as connection:
        row = (await connection.execute(statement)).one_or_none()
    if row is None:
        return
    if context.providers.mailer is None:
        raise MailUnavailableError("SMTP_HOST is not configured for the worker")
    text = INVITATION_TEXT.format(
        owner_name=row.display_name or "A rider",
        group_name=row.name,
        code=code,
        link=_build_link(context.settings, code),
    )
    await context.providers.mailer.send_mail(Mail(email, INVITATION_SUBJECT, text))
