"""The error response and the handlers that produce it."""

import logging
import math
from datetime import timedelta
from typing import Literal

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from pebblestep.database import DATABASE_ERRORS
from pebblestep.schemas import ApiModel

logger = logging.getLogger(__name__)

ErrorCode = Literal[
    "account_deleted",
    "body_too_large",
    "database_unavailable",
    "internal_error",
    "invalid_code",
    "invalid_receipt",
    "invalid_request",
    "invalid_token",
    "journal_limit_reached",
    "language_model_unavailable",
    "mail_unavailable",
    "method_not_allowed",
    "not_found",
    "purchases_unavailable",
    "rate_limited",
    "record_limit_reached",
    "sign_in_locked",
    "sync_epoch_changed",
]
FRAMEWORK_ERROR_CODES: dict[int, ErrorCode] = {
    404: "not_found",
    405: "method_not_allowed",
    413: "body_too_large",
}
MAX_FIELD_ERROR_COUNT = 1000


class FieldError(ApiModel):
    loc: list[str | int]
    msg: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    detail: list[FieldError]


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        retry_after: timedelta | None = None,
        detail: list[FieldError] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.retry_after = retry_after
        self.detail = detail or []


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(410, "account_deleted", "The account was deleted")


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "database_unavailable", "The database is unavailable")


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), detail=error.detail)
    headers = {}
    if error.retry_after is not None:
        headers["Retry-After"] = str(math.ceil(error.retry_after.total_seconds()))
    return JSONResponse(body.model_dump(by_alias=True), error.status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Omits the rejected input, which may be private text."""
    detail = [FieldError(loc=item["loc"], msg=item["msg"]) for item in error.errors()[:MAX_FIELD_ERROR_COUNT]]
    field_path = ".".join(map(str, detail[0].loc))
    return create_error_response(
        ApiError(422, "invalid_request", f"{field_path}: {detail[0].msg}", detail=detail)
    )


def log_database_error(connection: HTTPConnection, error: Exception) -> None:
    """Logs one line: an outage fails every request, and the later lines of `error` can quote a row."""
    summary = str(error).partition("\n")[0]
    logger.error("Database error at %s: %s: %s", connection.url.path, type(error).__name__, summary)


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    log_database_error(request, error)
    return create_error_response(DatabaseUnavailableError())


async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = FRAMEWORK_ERROR_CODES.get(error.status_code, "invalid_request")
    response = create_error_response(ApiError(error.status_code, code, error.detail))
    response.headers.update(error.headers or {})
    return response


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    """Starlette raises the error again after this response, so uvicorn logs it."""
    return create_error_response(ApiError(500, "internal_error", "The server raised an unexpected error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    app.exception_handler(Exception)(handle_unexpected_error)
    for error_type in DATABASE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
