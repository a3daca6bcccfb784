"""Refusals. The app shows each `message` as it is, so it is written for users."""

from uuid import UUID

from homerounds.schemas import ApiModel


class ErrorResponse(ApiModel):
    message: str
    code: str
    field_errors: dict[str, str] | None = None
    request_id: UUID | None = None


class ApiError(Exception):
    status_code: int
    default_code: str

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        field_errors: dict[str, str] | None = None,
        request_id: UUID | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.headers = headers
        self.body = ErrorResponse(
            message=message,
            code=code or self.default_code,
            field_errors=field_errors,
            request_id=request_id,
        )


class UnauthenticatedError(ApiError):
    status_code = 401
    default_code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not see it."""

    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class InvalidFieldError(InvalidInputError):
    """`field` is the camelCase name in the request."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(message, field_errors={field: message})


class UnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"
