from enum import StrEnum
from uuid import UUID

from pydantic import Field

from foredue.schemas import DisplayedEmail, Email, Schema, Timestamp


class MemberRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class FamilyMember(Schema):
    user_id: UUID
    display_name: str
    email: DisplayedEmail
    role: MemberRole


class PendingInvite(Schema):
    id: UUID
    email: DisplayedEmail
    invited_at: Timestamp
    expires_at: Timestamp


class FamilyGroupResponse(Schema):
    """`members` includes the owner, first. Members and invites total at most 6."""

    id: UUID
    owner_id: UUID
    created_at: Timestamp
    members: list[FamilyMember]
    invites: list[PendingInvite]


class ReceivedInvite(Schema):
    """The inviter is null until the caller has verified their address."""

    id: UUID
    inviter_name: str | None
    inviter_email: DisplayedEmail | None
    inviter_email_verified: bool = Field(
        description="False means that anyone could have registered the inviter's address."
    )
    expires_at: Timestamp


class FamilyResponse(Schema):
    group: FamilyGroupResponse | None
    received_invites: list[ReceivedInvite]


class InviteRequest(Schema):
    email: Email
