from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Path

from foredue.account import deletion, profile, security
from foredue.auth import sessions
from foredue.auth.context import CurrentAuthContext
from foredue.auth.dependencies import CurrentCaller
from foredue.auth.models import ChallengePurpose
from foredue.auth.passwords import confirm_password
from foredue.auth.schemas import ChallengeResponse, CodeConfirmation
from foredue.dependencies import Database
from foredue.users.schemas import (
    DeviceSession,
    EmailChangeRequest,
    PasswordChangeRequest,
    PasswordConfirmation,
    PushTokenRequest,
    UserResponse,
    UserUpdate,
)
from foredue.users.service import get_user

router = APIRouter(prefix="/users/me", tags=["users"])


@router.get("")
async def get_current_user(db: Database, caller: CurrentCaller) -> UserResponse:
    return UserResponse.model_validate(await get_user(db, caller.user_id))


@router.patch("")
async def update_current_user(
    body: Annotated[UserUpdate, Body()], db: Database, caller: CurrentCaller
) -> UserResponse:
    return UserResponse.model_validate(await profile.update_user(db, caller.user_id, body))


@router.post("/password", status_code=204)
async def change_password(
    body: PasswordChangeRequest, context: CurrentAuthContext, caller: CurrentCaller
) -> None:
    """Revokes the other sessions. Errors: `wrong_password`, `rate_limited`."""
    await security.change_password(context, caller, body)


@router.post("/email-verification")
async def request_email_verification(
    context: CurrentAuthContext, caller: CurrentCaller
) -> ChallengeResponse:
    return await security.request_code(context, caller.user_id, ChallengePurpose.VERIFY_EMAIL)


@router.post("/email-verification/confirm")
async def confirm_email_verification(
    body: CodeConfirmation, context: CurrentAuthContext, caller: CurrentCaller
) -> UserResponse:
    user = await security.confirm_code(context, caller.user_id, ChallengePurpose.VERIFY_EMAIL, body)
    return UserResponse.model_validate(user)


@router.post("/email-change")
async def request_email_change(
    body: EmailChangeRequest, context: CurrentAuthContext, caller: CurrentCaller
) -> ChallengeResponse:
    """Mails a code to the new address. Errors: `wrong_password`, `email_taken`, `rate_limited`."""
    return await security.request_email_change(context, caller.user_id, body)


@router.post("/email-change/confirm")
async def confirm_email_change(
    body: CodeConfirmation, context: CurrentAuthContext, caller: CurrentCaller
) -> UserResponse:
    """Takes the address from an account that never verified it. Errors: `email_taken`."""
    user = await security.confirm_email_change(context, caller.user_id, body)
    return UserResponse.model_validate(user)


@router.post("/two-factor")
async def request_two_factor(
    context: CurrentAuthContext, caller: CurrentCaller
) -> ChallengeResponse:
    return await security.request_code(context, caller.user_id, ChallengePurpose.ENABLE_TWO_FACTOR)


@router.post("/two-factor/confirm")
async def confirm_two_factor(
    body: CodeConfirmation, context: CurrentAuthContext, caller: CurrentCaller
) -> UserResponse:
    """Turns 2FA on. The code also verifies the address."""
    user = await security.enable_two_factor(context, caller.user_id, body)
    return UserResponse.model_validate(user)


@router.post("/two-factor/disable")
async def disable_two_factor(
    body: PasswordConfirmation, context: CurrentAuthContext, caller: CurrentCaller
) -> UserResponse:
    """Errors: `wrong_password`, `rate_limited`."""
    user = await security.disable_two_factor(context, caller.user_id, body.password)
    return UserResponse.model_validate(user)


@router.get("/sessions")
async def list_sessions(db: Database, caller: CurrentCaller) -> list[DeviceSession]:
    """Most recently used first."""
    return await sessions.list_sessions(db, caller)


@router.delete("/sessions/{sessionId}", status_code=204)
async def revoke_session(
    session_id: Annotated[UUID, Path(alias="sessionId")], db: Database, caller: CurrentCaller
) -> None:
    """Errors: `session_not_found`."""
    await sessions.revoke_session(db, caller.user_id, session_id)


@router.put("/push-token", status_code=204)
async def register_push_token(body: PushTokenRequest, db: Database, caller: CurrentCaller) -> None:
    """Stores the token of the calling device until its session ends."""
    await profile.register_push_token(db, caller, body)


@router.post("/deletion-request", status_code=204)
async def request_deletion(
    body: PasswordConfirmation, context: CurrentAuthContext, caller: CurrentCaller
) -> None:
    """Revokes every session and leaves the group. The account is erased after 14 days.

    Errors: `wrong_password`, `rate_limited`.
    """
    await confirm_password(context, caller.user_id, body.password)
    await deletion.request_deletion(context.db, caller.user_id)


@router.delete("/deletion-request")
async def withdraw_deletion(db: Database, caller: CurrentCaller) -> UserResponse:
    return UserResponse.model_validate(await deletion.withdraw_deletion(db, caller.user_id))
