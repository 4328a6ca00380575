"""Error codes, and the exception that carries one to the client."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any, Literal

from fastapi import HTTPException
from pydantic import Field

from foredue.schemas import Schema

OutdatedSide = Literal["app", "server"]


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REQUEST_TOO_LARGE = "request_too_large"
    REQUEST_TIMEOUT = "request_timeout"
    UPDATE_REQUIRED = "update_required"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"

    INVALID_TOKEN = "invalid_token"
    SESSION_EXPIRED = "session_expired"
    SESSION_REVOKED = "session_revoked"
    SERVER_RESTORED = "server_restored"
    DELETION_REQUESTED = "deletion_requested"
    ACCOUNT_ERASED = "account_erased"
    SESSION_NOT_FOUND = "session_not_found"
    EMAIL_TAKEN = "email_taken"
    EMAIL_MISSING = "email_missing"
    PASSWORD_RESET_REQUIRED = "password_reset_required"
    INVALID_CREDENTIALS = "invalid_credentials"
    WRONG_PASSWORD = "wrong_password"
    WRONG_CODE = "wrong_code"
    CODE_EXPIRED = "code_expired"
    CODE_ATTEMPTS_EXCEEDED = "code_attempts_exceeded"
    CHALLENGE_NOT_FOUND = "challenge_not_found"
    RESEND_TOO_SOON = "resend_too_soon"

    EMAIL_NOT_VERIFIED = "email_not_verified"
    GROUP_NOT_FOUND = "group_not_found"
    NOT_GROUP_OWNER = "not_group_owner"
    GROUP_FULL = "group_full"
    ALREADY_IN_GROUP = "already_in_group"
    ALREADY_INVITED = "already_invited"
    ALREADY_MEMBER = "already_member"
    INVITE_NOT_FOUND = "invite_not_found"
    MEMBER_NOT_FOUND = "member_not_found"
    HANDOVER_NOT_FOUND = "handover_not_found"
    ITEM_NOT_SHARED = "item_not_shared"

    INVALID_CHANGE = "invalid_change"
    ITEM_NOT_FOUND = "item_not_found"
    ITEM_LIMIT_REACHED = "item_limit_reached"
    ITEM_NOT_DELETED = "item_not_deleted"
    NOT_ITEM_OWNER = "not_item_owner"
    SHARE_OUTDATED = "share_outdated"
    INVALID_CURSOR = "invalid_cursor"
    CURSOR_EPOCH_MISMATCH = "cursor_epoch_mismatch"
    PULL_REQUIRED = "pull_required"

    ATTACHMENT_NOT_FOUND = "attachment_not_found"
    ATTACHMENT_DELETED = "attachment_deleted"
    ATTACHMENT_KEY_IN_USE = "attachment_key_in_use"
    ATTACHMENT_NOT_PDF = "attachment_not_pdf"
    ATTACHMENT_TOO_LARGE = "attachment_too_large"
    ATTACHMENT_LIMIT_REACHED = "attachment_limit_reached"
    STORAGE_QUOTA_EXCEEDED = "storage_quota_exceeded"
    STORAGE_UNAVAILABLE = "storage_unavailable"


class ErrorResponse(Schema):
    """The app translates `code`; `message` is technical English for developers."""

    code: ErrorCode
    message: str
    outdated_side: OutdatedSide | None = Field(None, description="Only with `update_required`.")


class ApiError(HTTPException):
    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        *,
        headers: dict[str, str] | None = None,
        outdated_side: OutdatedSide | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.outdated_side = outdated_side


def describe_validation_error(error: Mapping[str, Any]) -> str:
    """Name the field and the limit of a pydantic error. Text is left out: it may be a password."""
    location = ".".join(str(part)[:80] for part in error["loc"])
    is_number = isinstance(error["input"], int | float) and error["type"] != "string_type"
    return f"{location}: {error['msg']}" + (f", got {error['input']}" if is_number else "")


def build_session_error(code: ErrorCode) -> ApiError:
    message = code.replace("_", " ")
    return ApiError(401, code, message, headers={"WWW-Authenticate": "Bearer"})
