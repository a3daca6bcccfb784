from typing import Annotated

from pydantic import AfterValidator, AnyUrl, Field, HttpUrl, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32

# Unlike PostgresDsn, this allows an empty host, which selects the Unix socket.
DatabaseUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["postgresql", "postgres", "postgresql+psycopg"])
]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


def check_secret_length(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_JWT_SECRET_LENGTH:
        raise ValueError(
            f"use at least {MIN_JWT_SECRET_LENGTH} characters, such as from `openssl rand -hex 32`"
        )
    return secret


class DatabaseSettings(BaseSettings):
    """The only setting that the command-line tools need."""

    # Inputs hold credentials, so validation errors must not print them.
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, AfterValidator(check_secret_length)]
    smtp_url: SmtpUrl
    email_from: str
    public_url: HttpUrl
    sign_up_enabled: bool = True
    # Counted for each client address.
    max_sign_ups_per_hour: int = Field(default=120, ge=1)
