"""Turns every failure into the API's one error format."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from homerounds.body_limit import BodyTooLargeError
from homerounds.dependencies import get_context
from homerounds.errors import ApiError, ErrorResponse, InvalidInputError, UnavailableError
from homerounds.middleware import build_response_headers
from homerounds.schemas import INVALID_EMAIL_MESSAGE

logger = logging.getLogger(__name__)

# Keyed by Pydantic error type, and formatted with that error's context.
VALIDATION_MESSAGES = {
    "missing": "This is required.",
    "string_too_short": "Enter at least {min_length} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_pattern_mismatch": "This contains a character that isn't allowed.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Use at most {max_length:,}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "finite_number": "Enter a number.",
    "timezone_aware": "Include the time zone offset.",
    "enum": "Choose one of {expected}.",
    "literal_error": "Choose one of {expected}.",
}


def describe_validation_error(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    if error["type"] == "value_error":
        # Our validators raise ValueError in the users' words; EmailStr gives only a reason.
        return str(context.get("error", INVALID_EMAIL_MESSAGE))
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return VALIDATION_MESSAGES["missing"]
    return VALIDATION_MESSAGES.get(error["type"], "This isn't valid.").format(**context)


def get_field_name(error: ErrorDetails) -> str:
    """Return the top-level field of `error`, or its location ("body") when it has no field."""
    names = [part for part in error["loc"] if isinstance(part, str)]
    return names[1] if len(names) > 1 else names[0]


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(
        error.body.model_dump(mode="json", by_alias=True), error.status_code, error.headers
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors = {
            get_field_name(item): describe_validation_error(item) for item in error.errors()
        }
        field, message = next(iter(field_errors.items()))
        label = to_snake(field).replace("_", " ").capitalize()
        return build_error_response(
            InvalidInputError(f"{label}: {message}", field_errors=field_errors)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(message=error.detail, code=HTTPStatus(error.status_code).name.lower())
        return JSONResponse(body.model_dump(by_alias=True), error.status_code, error.headers)

    @app.exception_handler(BodyTooLargeError)
    async def handle_large_body(_request: Request, error: BodyTooLargeError) -> JSONResponse:
        body = ErrorResponse(message=error.detail, code="body_too_large")
        return JSONResponse(body.model_dump(by_alias=True), error.status_code)

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", type(error).__name__)
        return build_error_response(
            UnavailableError("HomeRounds is unavailable. Try again in a moment.")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(message="Something went wrong. Try again.", code="internal_error")
        # Starlette calls this handler outside ResponseHeadersMiddleware.
        headers = build_response_headers((await get_context(request)).clock)
        return JSONResponse(
            body.model_dump(by_alias=True), HTTPStatus.INTERNAL_SERVER_ERROR, headers
        )
