from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roost.auth.models import create_user_foreign_key
from roost.core.database import Base
from roost.groups.models import create_group_foreign_key


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (UniqueConstraint("user_id", "client_id"), Index(None, "user_id", "id"))

    # Given an index on `id` alone, the planner pages a long chat by scanning every group's rows.
    group_id: Mapped[UUID] = mapped_column(create_group_foreign_key(), primary_key=True)
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key())
    client_id: Mapped[str]
    text: Mapped[str]
    ride_change: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # A deleted message keeps its row without the text, so that a late retry cannot restore it.
    is_deleted: Mapped[bool] = mapped_column(default=False)


class UserBlock(Base):
    __tablename__ = "user_blocks"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    blocked_user_id: Mapped[UUID] = mapped_column(
        create_user_foreign_key(), primary_key=True, index=True
    )


class MessageReport(Base):
    """Holds a copy of the text, which outlives the deletion of the message or its group."""

    __tablename__ = "message_reports"

    message_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(
        create_user_foreign_key(), primary_key=True, index=True
    )
    author_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), index=True)
    text: Mapped[str]
    reported_at: Mapped[datetime] = mapped_column(server_default=func.now())
