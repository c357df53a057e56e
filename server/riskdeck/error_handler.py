"""Answers every failed request with an `ErrorBody`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.validation_messages import convert_validation_error

logger = logging.getLogger(__name__)

# Starlette re-raises, for the server's log, only what reaches the handler of `Exception`.
HANDLED_EXCEPTION_CLASSES = (
    ApiError,
    RequestValidationError,
    HTTPException,
    OperationalError,
    PoolTimeoutError,
    Exception,
)


def register_error_handler(app: FastAPI) -> None:
    for exception_class in HANDLED_EXCEPTION_CLASSES:
        app.add_exception_handler(exception_class, handle_error)


async def handle_error(_request: Request, exception: Exception) -> JSONResponse:
    body = convert_exception(exception).body
    response = JSONResponse(body.model_dump(mode="json"), body.error_code.status_code)
    if isinstance(exception, HTTPException):
        response.headers.update(exception.headers or {})
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    if body.error_code is ErrorCode.SERVICE_UNAVAILABLE:
        logger.error("Service unavailable: %s", exception)
    return response


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return convert_validation_error(exception.errors()[0])
        case HTTPException(status_code=404):
            return ApiError(ErrorCode.NOT_FOUND, "There is nothing at this address")
        case HTTPException(status_code=405):
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, "This address does not take that method")
        case HTTPException(status_code=413):
            return ApiError(ErrorCode.PAYLOAD_TOO_LARGE, exception.detail)
        case HTTPException(status_code=400):
            return ApiError(ErrorCode.INVALID_INPUT, "The request could not be read")
        case OperationalError() | PoolTimeoutError():
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Riskdeck is unavailable, try again")
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, "Something went wrong, try again")
