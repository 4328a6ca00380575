"""The web page that deletes an account without the app. Google Play requires one."""

import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError
from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from foredue.account.deletion import request_deletion_with_code
from foredue.auth.context import CurrentAuthContext
from foredue.auth.delivery import request_code_by_email
from foredue.auth.models import ChallengePurpose
from foredue.auth.schemas import CodeConfirmation
from foredue.deletion_page.rendering import Step, render_step
from foredue.errors import ApiError, ErrorCode
from foredue.pages.rendering import PageLanguage
from foredue.schemas import Language, normalize_email

router = APIRouter(prefix="/delete-account", include_in_schema=False)

# The step to show again, and the catalogue key of its message.
RETRY_BY_ERROR_CODE: dict[ErrorCode, tuple[Step, str]] = {
    ErrorCode.WRONG_CODE: ("code", "wrong_code"),
    ErrorCode.WRONG_PASSWORD: ("code", "wrong_password"),
    ErrorCode.RATE_LIMITED: ("email", "rate_limited"),
    ErrorCode.CODE_EXPIRED: ("email", "code_expired"),
    ErrorCode.CODE_ATTEMPTS_EXCEEDED: ("email", "code_expired"),
    ErrorCode.CHALLENGE_NOT_FOUND: ("email", "code_expired"),
}


FormText = Annotated[str, Form(max_length=320)]


@router.get("")
async def show_deletion_page(language: PageLanguage) -> HTMLResponse:
    return render_step("email", language, email="")


@router.post("")
async def request_deletion_code(
    context: CurrentAuthContext, language: PageLanguage, email: FormText = ""
) -> HTMLResponse:
    try:
        purpose = ChallengePurpose.DELETE_ACCOUNT
        challenge = await request_code_by_email(context, purpose, normalize_email(email))
    except EmailNotValidError:
        return render_step(
            "email", language, error_key="invalid_email", status_code=422, email=email
        )
    except ApiError as error:
        return render_error(error, language, email=email)
    return render_step(
        "code", language, email=email, challenge_id=str(challenge.challenge_id), code=""
    )


@router.post("/confirm")
async def confirm_deletion(
    context: CurrentAuthContext,
    language: PageLanguage,
    challenge_id: Annotated[UUID, Form()],
    email: FormText = "",
    code: FormText = "",
    password: FormText = "",
) -> HTMLResponse:
    try:
        await request_deletion_with_code(context, parse_confirmation(challenge_id, code), password)
    except ApiError as error:
        # The route returns instead of raising, which would commit.
        await context.db.rollback()
        return render_error(error, language, email=email, challenge_id=str(challenge_id), code=code)
    return render_step("done", language)


def parse_confirmation(challenge_id: UUID, code: str) -> CodeConfirmation:
    """Accept the digits of any script, with spaces between them."""
    digits = "".join(str(unicodedata.decimal(character, "")) for character in code)
    try:
        return CodeConfirmation(challenge_id=challenge_id, code=digits)
    except ValidationError:
        raise ApiError(400, ErrorCode.WRONG_CODE, f"code has {len(digits)} digits") from None


def render_error(error: ApiError, language: Language, **form_values: str) -> HTMLResponse:
    step, error_key = RETRY_BY_ERROR_CODE[error.code]
    return render_step(
        step, language, error_key=error_key, status_code=error.status_code, **form_values
    )
