from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, Text, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roost.auth.models import create_user_foreign_key
from roost.core.database import Base
from roost.sync.records.readiness import Band

Attendance = Literal["going", "not_going"]
RideChangeKind = Literal["scheduled", "moved", "cancelled"]


def create_group_foreign_key() -> ForeignKey:
    return ForeignKey("groups.id", ondelete="CASCADE")


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    idempotency_key: Mapped[str | None]


class GroupMember(Base):
    __tablename__ = "group_members"

    group_id: Mapped[UUID] = mapped_column(create_group_foreign_key(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True, index=True)
    joined_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_read_message_id: Mapped[int] = mapped_column(BigInteger, default=0)


class MemberStatus(Base):
    """What a rider shares with all their groups. `updated_at` is when `band` arrived."""

    __tablename__ = "member_statuses"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    band: Mapped[Band | None] = mapped_column(Text)
    last_workout_date: Mapped[date | None]
    updated_at: Mapped[datetime | None]


class GroupRideAnswer(Base):
    __tablename__ = "group_ride_answers"

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("group_rides.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True, index=True)
    attendance: Mapped[Attendance] = mapped_column(Text)


class GroupRide(Base):
    __tablename__ = "group_rides"
    __table_args__ = (Index(None, "group_id", "starts_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    group_id: Mapped[UUID] = mapped_column(create_group_foreign_key())
    # `date_time` keeps the UTC offset that the ride was planned in, which `starts_at` loses.
    date_time: Mapped[str]
    starts_at: Mapped[datetime]
    meet_point: Mapped[str]
    planned_min: Mapped[int]
    intensity: Mapped[int]
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    idempotency_key: Mapped[str | None]
    answers: Mapped[list[GroupRideAnswer]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )


class RideNotice(Base):
    """Outlives its ride and its group, so it copies their values and references neither."""

    __tablename__ = "ride_notices"

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    ride_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Replaced by each change, so that a late dismissal cannot remove a newer notice.
    id: Mapped[UUID]
    group_id: Mapped[UUID]
    group_name: Mapped[str]
    kind: Mapped[RideChangeKind] = mapped_column(Text)
    date_time: Mapped[str]
    meet_point: Mapped[str]
    previous_date_time: Mapped[str]
    previous_meet_point: Mapped[str]
    expires_at: Mapped[datetime]
