from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from foredue.schemas import DisplayedEmail, Email, Schema, Timestamp

MAX_HANDOVER_COUNT = 20_000


class MemberRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class FamilyMember(Schema):
    user_id: UUID
    display_name: str
    email: DisplayedEmail | None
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


class HandoverResponse(Schema):
    """An open offer that the caller made or received."""

    id: UUID
    sender_id: UUID
    recipient_id: UUID
    item_id: UUID | None = Field(description="Null if the group itself is offered.")


class FamilyResponse(Schema):
    group: FamilyGroupResponse | None
    received_invites: list[ReceivedInvite]
    handovers: list[HandoverResponse]


class InviteRequest(Schema):
    email: Email


class HandoverRequest(Schema):
    recipient_id: UUID
    item_ids: list[UUID] = Field(max_length=MAX_HANDOVER_COUNT)
    includes_group: bool

    @model_validator(mode="after")
    def reject_empty_offer(self) -> Self:
        if not self.item_ids and not self.includes_group:
            raise ValueError("itemIds must not be empty unless includesGroup is true")
        return self


class HandoverSelection(Schema):
    ids: list[UUID] = Field(max_length=MAX_HANDOVER_COUNT)
