from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Path

from foredue.auth import sessions
from foredue.auth.dependencies import CurrentCaller
from foredue.auth.models import ChallengePurpose
from foredue.auth.schemas import ChallengeResponse, CodeConfirmation
from foredue.dependencies import AppSettings, Database
from foredue.users import deletion, security, service
from foredue.users.schemas import (
    DeviceSession,
    PasswordChangeRequest,
    PasswordConfirmation,
    PushTokenRequest,
    UserResponse,
    UserUpdate,
)

router = APIRouter(prefix="/users/me", tags=["users"])


@router.get("")
async def get_current_user(db: Database, caller: CurrentCaller) -> UserResponse:
    return UserResponse.model_validate(await service.get_user(db, caller.user_id))


@router.patch("")
async def update_current_user(
    body: Annotated[UserUpdate, Body()], db: Database, caller: CurrentCaller
) -> UserResponse:
    return UserResponse.model_validate(await service.update_user(db, caller.user_id, body))


@router.post("/password", status_code=204)
async def change_password(
    body: PasswordChangeRequest, db: Database, settings: AppSettings, caller: CurrentCaller
) -> None:
    """Revokes the other sessions. Errors: `wrong_password`, `rate_limited`."""
    await security.change_password(db, settings, caller, body)


@router.post("/email-verification")
async def request_email_verification(
    db: Database, settings: AppSettings, caller: CurrentCaller
) -> ChallengeResponse:
    return await security.request_code(db, settings, caller.user_id, ChallengePurpose.VERIFY_EMAIL)


@router.post("/email-verification/confirm")
async def confirm_email_verification(
    body: CodeConfirmation, db: Database, settings: AppSettings, caller: CurrentCaller
) -> UserResponse:
    user = await security.confirm_email_verification(db, settings, caller.user_id, body)
    return UserResponse.model_validate(user)


@router.post("/two-factor")
async def request_two_factor(
    db: Database, settings: AppSettings, caller: CurrentCaller
) -> ChallengeResponse:
    return await security.request_code(
        db, settings, caller.user_id, ChallengePurpose.ENABLE_TWO_FACTOR
    )


@router.post("/two-factor/confirm")
async def confirm_two_factor(
    body: CodeConfirmation, db: Database, settings: AppSettings, caller: CurrentCaller
) -> UserResponse:
    """Turns 2FA on. The code also verifies the address."""
    user = await security.confirm_two_factor(db, settings, caller.user_id, body)
    return UserResponse.model_validate(user)


@router.post("/two-factor/disable")
async def disable_two_factor(
    body: PasswordConfirmation, db: Database, settings: AppSettings, caller: CurrentCaller
) -> UserResponse:
    """Errors: `wrong_password`, `rate_limited`."""
    user = await security.disable_two_factor(db, settings, caller.user_id, body.password)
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
    await service.register_push_token(db, caller, body)


@router.post("/deletion-request", status_code=204)
async def request_deletion(
    body: PasswordConfirmation, db: Database, settings: AppSettings, caller: CurrentCaller
) -> None:
    """Revokes every session and leaves the group. The account is erased after 14 days.

    Errors: `wrong_password`, `rate_limited`.
    """
    await deletion.request_deletion(db, settings, caller.user_id, body.password)


@router.delete("/deletion-request")
async def withdraw_deletion(db: Database, caller: CurrentCaller) -> UserResponse:
    return UserResponse.model_validate(await deletion.withdraw_deletion(db, caller.user_id))
