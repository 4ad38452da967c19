"""The error response and the handlers that produce it."""

import logging
import math
from datetime import timedelta
from typing import Literal

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from pebblestep.database import DATABASE_ERRORS
from pebblestep.schemas import ApiModel

logger = logging.getLogger(__name__)

ErrorCode = Literal[
    "account_deleted",
    "body_too_large",
    "database_unavailable",
    "invalid_code",
    "invalid_receipt",
    "invalid_request",
    "invalid_token",
    "journal_limit_reached",
    "language_model_unavailable",
    "mail_unavailable",
    "purchases_unavailable",
    "rate_limited",
    "record_limit_reached",
    "sign_in_locked",
    "sync_epoch_changed",
]


class FieldError(ApiModel):
    loc: list[str | int]
    msg: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    detail: list[FieldError]


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: ErrorCode, message: str, retry_after: timedelta | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.retry_after = retry_after


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(410, "account_deleted", "The account was deleted")


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "database_unavailable", "The database is unavailable")


def create_error_response(error: ApiError, detail: list[FieldError] | None = None) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), detail=detail or [])
    headers = {}
    if error.retry_after is not None:
        headers["Retry-After"] = str(math.ceil(error.retry_after.total_seconds()))
    return JSONResponse(body.model_dump(by_alias=True), error.status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Omits the rejected input, which may be private text."""
    detail = [FieldError(loc=item["loc"], msg=item["msg"]) for item in error.errors()]
    field_path = ".".join(map(str, detail[0].loc))
    return create_error_response(ApiError(422, "invalid_request", f"{field_path}: {detail[0].msg}"), detail)


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database error in %s %s", request.method, request.url.path, exc_info=error)
    return create_error_response(DatabaseUnavailableError())


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_type in DATABASE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
