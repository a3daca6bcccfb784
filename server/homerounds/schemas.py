"""Base models and field types of the HTTP API."""

from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL in a text column.
NO_NUL_PATTERN = r"^[^\x00]*$"
MIN_YEAR = 2000
MAX_YEAR = 2100
INVALID_EMAIL_MESSAGE = "Enter a valid e-mail address."


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def limit_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Constrain a trimmed string. Every string in a request has such a limit."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=NO_NUL_PATTERN
    )


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def normalise_email(address: str) -> str:
    # In a mail header, "=?" starts an encoded word, which would decode to another address.
    if "=?" in address:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    return address.lower()


def check_year(value: AwareDatetime) -> AwareDatetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}.")
    return value


Name = Annotated[str, limit_text(120, min_length=1), BeforeValidator(collapse_whitespace)]
Reason = Annotated[str, limit_text(500, min_length=1)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalise_email)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year)]

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    """Subclass it for each list, so that the OpenAPI schema gets a readable name."""

    items: list[ItemT]
    next_cursor: str | None = None
