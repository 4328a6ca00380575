"""Converts every exception to an `ErrorResponse`."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from foredue.errors import ApiError, ErrorCode, ErrorResponse, describe_validation_error

logger = logging.getLogger(__name__)

CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


def build_error_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return render_api_error(ApiError(status_code, code, message, headers=dict(headers or {})))


def render_api_error(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.detail, outdated_side=error.outdated_side)
    content = body.model_dump(by_alias=True, exclude_none=True)
    return JSONResponse(content, error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_error(error.errors()[0])
        return build_error_response(422, ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_: Request, __: ClientDisconnect) -> JSONResponse:
        return build_error_response(400, ErrorCode.INVALID_REQUEST, "request body is incomplete")

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        return render_api_error(report_database_outage(error))

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        logger.error("%s %s failed: %s", request.method, request.url.path, describe_error(error))
        return build_error_response(500, ErrorCode.INTERNAL_ERROR, "internal server error")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(500, ErrorCode.INTERNAL_ERROR, "internal server error")


def report_database_outage(error: Exception) -> ApiError:
    logger.warning("Database unavailable: %s", describe_error(error))
    return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")


def describe_error(error: Exception) -> str:
    """Describe `error` for the log. PostgreSQL's own messages quote rows, so they are left out."""
    if isinstance(error, DBAPIError):
        return f"{type(error.orig).__name__} in statement {error.statement!r}"
    return type(error).__name__
