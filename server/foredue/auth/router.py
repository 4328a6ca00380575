from fastapi import APIRouter, BackgroundTasks

from foredue.auth import challenges, service, sessions
from foredue.auth.dependencies import CurrentCaller
from foredue.auth.schemas import (
    ChallengeResponse,
    CodeConfirmation,
    PasswordResetConfirmation,
    PasswordResetRequest,
    ResendRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from foredue.dependencies import AppSettings, ClientAddress, Database

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-up")
async def sign_up(
    body: SignUpRequest, db: Database, settings: AppSettings, client_address: ClientAddress
) -> SessionResponse:
    """Errors: `email_taken`, `rate_limited`."""
    return await service.sign_up(db, settings, body, client_address)


@router.post("/sign-in")
async def sign_in(
    body: SignInRequest, db: Database, settings: AppSettings, client_address: ClientAddress
) -> SessionResponse | ChallengeResponse:
    """Returns a challenge under 2FA.

    Errors: `invalid_credentials`, `rate_limited`, `mail_unavailable`.
    """
    return await service.sign_in(db, settings, body, client_address)


@router.post("/sign-out", status_code=204)
async def sign_out(db: Database, caller: CurrentCaller) -> None:
    await sessions.revoke_session(db, caller.user_id, caller.session_id)


@router.post("/2fa/verify")
async def verify_sign_in_code(
    body: CodeConfirmation, db: Database, settings: AppSettings
) -> SessionResponse:
    """Like every route that takes a code, answers 400 `wrong_code`, or 410 with
    `code_attempts_exceeded` or `code_expired` (resend) or `challenge_not_found` (start again).
    """
    return await service.verify_sign_in_code(db, settings, body)


@router.post("/2fa/resend")
async def resend_code(
    body: ResendRequest, db: Database, settings: AppSettings, background_tasks: BackgroundTasks
) -> ChallengeResponse:
    """Replaces the code of a challenge of any purpose; the challenge keeps its id.

    Errors: `resend_too_soon`, `rate_limited`, `challenge_not_found`, `mail_unavailable`.
    """
    return await challenges.resend_code(db, settings, body.challenge_id, background_tasks)


@router.post("/password-reset")
async def request_password_reset(
    body: PasswordResetRequest,
    db: Database,
    settings: AppSettings,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> ChallengeResponse:
    """The answer is the same whether or not the address has an account."""
    return await service.request_password_reset(
        db, settings, body.email, client_address, background_tasks
    )


@router.post("/password-reset/confirm")
async def confirm_password_reset(
    body: PasswordResetConfirmation, db: Database, settings: AppSettings
) -> SessionResponse:
    """Sets the password, revokes every session and signs in."""
    return await service.confirm_password_reset(db, settings, body)
