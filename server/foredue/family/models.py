from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from foredue.database import build_enum_type, get_current_time
from foredue.family.schemas import MemberRole


class FamilyGroup(SQLModel, table=True):
    __tablename__ = "family_group"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID = Field(foreign_key="app_user.id", unique=True)
    created_at: datetime = Field(default_factory=get_current_time)


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Membership(SQLModel, table=True):
    """An invite is a membership that has no user yet."""

    __tablename__ = "membership"
    __table_args__ = (
        CheckConstraint("(status = 'invited') = (user_id IS NULL)", name="user_id"),
        CheckConstraint("(status = 'invited') = (invited_email IS NOT NULL)", name="invited_email"),
        Index(
            "uq_membership_active_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    group_id: UUID = Field(foreign_key="family_group.id", ondelete="CASCADE", index=True)
    user_id: UUID | None = Field(
        default=None, foreign_key="app_user.id", ondelete="CASCADE", index=True
    )
    role: MemberRole = Field(sa_type=build_enum_type(MemberRole, "role"))
    status: MembershipStatus = Field(sa_type=build_enum_type(MembershipStatus, "status"))
    invited_email: str | None = Field(default=None, index=True)
    invited_at: datetime = Field(default_factory=get_current_time)


class Handover(SQLModel, table=True):
    """An offer of one shared item or, without `item_id`, of the group."""

    __tablename__ = "handover"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    group_id: UUID = Field(foreign_key="family_group.id", ondelete="CASCADE", index=True)
    sender_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    recipient_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    item_id: UUID | None = Field(foreign_key="item.id", ondelete="CASCADE", unique=True)
    # The item's, at the time of the offer.
    visibility_change_id: UUID | None
