from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Index, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roost.auth.models import create_user_foreign_key
from roost.core.database import Base

# True for every row. It hides the version index from lookups by id, for which PostgreSQL otherwise
# prefers it to the primary key when a user is absent from the table's statistics.
VERSION_INDEX_PREDICATE = text("version > 0")


class SyncEpoch(Base):
    """A single row, whose value changes when a backup is restored."""

    __tablename__ = "sync_epoch"

    epoch: Mapped[str] = mapped_column(primary_key=True)


class VersionCounter(Base):
    """The last version issued to a user's records. Every writer of them updates this row."""

    __tablename__ = "version_counters"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    epoch_start_version: Mapped[int | None] = mapped_column(BigInteger)
    stored_byte_count: Mapped[int] = mapped_column(BigInteger, server_default="0")


class Record(Base):
    __tablename__ = "records"
    __table_args__ = (Index(None, "user_id", "version", postgresql_where=VERSION_INDEX_PREDICATE),)

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    collection: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
    fields: Mapped[dict[str, Any]] = mapped_column(JSONB)
    edit: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    field_edits: Mapped[dict[str, Any]] = mapped_column(JSONB, server_default="{}")
    byte_count: Mapped[int] = mapped_column(server_default="0")


class ProcessedMutation(Base):
    """The outcome of a mutation, for a phone that sends it again after a lost response."""

    __tablename__ = "processed_mutations"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    mutation_id: Mapped[str] = mapped_column(primary_key=True)
    # An error can name a field whose key contains NUL, which JSON stores and JSONB does not.
    error: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    conflict: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    processed_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
