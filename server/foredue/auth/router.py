from fastapi import APIRouter

from foredue.auth import delivery, registration, sessions
from foredue.auth import sign_in as sign_in_service
from foredue.auth.context import CurrentAuthContext
from foredue.auth.dependencies import CurrentCaller
from foredue.auth.models import ChallengePurpose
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
from foredue.dependencies import Database

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-up")
async def sign_up(body: SignUpRequest, context: CurrentAuthContext) -> SessionResponse:
    """Also mails the code that verifies the address. Errors: `email_taken`, `rate_limited`."""
    return await registration.sign_up(context, body)


@router.post("/sign-in")
async def sign_in(
    body: SignInRequest, context: CurrentAuthContext
) -> SessionResponse | ChallengeResponse:
    """Returns a challenge under 2FA, and for any password once an account has had too many guesses.

    Errors: `invalid_credentials`, `password_reset_required`, `rate_limited`, `mail_unavailable`.
    """
    return await sign_in_service.sign_in(context, body)


@router.post("/sign-out", status_code=204)
async def sign_out(db: Database, caller: CurrentCaller) -> None:
    await sessions.revoke_session(db, caller.user_id, caller.session_id)


@router.post("/2fa/verify")
async def verify_sign_in_code(
    body: CodeConfirmation, context: CurrentAuthContext
) -> SessionResponse:
    """Like every route that takes a code, answers 400 `wrong_code`, or 410 with
    `code_attempts_exceeded` or `code_expired` (resend) or `challenge_not_found` (start again).
    """
    return await sign_in_service.verify_sign_in_code(context, body)


@router.post("/2fa/resend")
async def resend_code(body: ResendRequest, context: CurrentAuthContext) -> ChallengeResponse:
    """Replaces the code of a challenge of any purpose; the challenge keeps its id.

    Errors: `resend_too_soon`, `rate_limited`, `challenge_not_found`, `mail_unavailable`.
    """
    return await delivery.resend_code(context, body.challenge_id)


@router.post("/password-reset")
async def request_password_reset(
    body: PasswordResetRequest, context: CurrentAuthContext
) -> ChallengeResponse:
    """The answer is the same whether or not the address has an account."""
    return await delivery.request_code_by_email(
        context, ChallengePurpose.RESET_PASSWORD, body.email
    )


@router.post("/password-reset/confirm")
async def confirm_password_reset(
    body: PasswordResetConfirmation, context: CurrentAuthContext
) -> SessionResponse:
    """Sets the password, revokes every session and signs in.

    An address that was never verified gets a new, empty account instead.
    """
    return await registration.confirm_password_reset(context, body)
