import hashlib
from uuid import UUID

from sqlalchemy import select

from roost.auth.models import User
from roost.context import AppContext
from roost.groups.errors import MailUnavailableError
from roost.groups.models import Group
from roost.providers.mail import Mail

# Across all senders, so that several accounts cannot flood one mailbox.
RECIPIENT_RATE_LIMIT = "3/day"
# Riders' text appears only in the plain-text body, never in a header.
INVITATION_SUBJECT = "Join your riding crew on Roost"
INVITATION_TEXT = """\
{owner_name} invited you to "{group_name}" on Roost, the training app for off-road riders.

Open Roost, go to Groups, tap Join and enter this code:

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
    await context.providers.job_queue.enqueue_job(send_invitation, group.id, email)


async def send_invitation(context: AppContext, group_id: UUID, email: str) -> None:
    """The job. It reads the code when it runs, so a delayed attempt never sends a replaced one."""
    statement = select(Group.name, Group.code, User.display_name).join_from(Group, User)
    async with context.database.connect_autocommit() as connection:
        row = (await connection.execute(statement.where(Group.id == group_id))).one_or_none()
    if row is None:
        return
    if context.providers.mailer is None:
        raise MailUnavailableError("SMTP_HOST is not configured for the worker")
    text = INVITATION_TEXT.format(
        owner_name=row.display_name or "A rider", group_name=row.name, code=row.code
    )
    await context.providers.mailer.send_mail(Mail(email, INVITATION_SUBJECT, text))
