from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

import phonenumbers
from pydantic import AfterValidator, Field

from homerounds.accounts.link_tokens import LinkToken
from homerounds.accounts.models import Role
from homerounds.schemas import NO_NUL_PATTERN, ApiModel, Email, Name, limit_text

TIMEZONE_NAMES = available_timezones() - {"localtime", "Factory"}
# PostgreSQL reads these names as fixed offsets, with no daylight saving. IANA links them as here.
CANONICAL_TIMEZONE_NAMES = {
    "CET": "Europe/Brussels",
    "MET": "Europe/Brussels",
    "EET": "Europe/Athens",
    "WET": "Europe/Lisbon",
}


def normalise_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError("Choose a time zone from the list.")
    return CANONICAL_TIMEZONE_NAMES.get(name, name)


def check_phone_region(region: str) -> str:
    if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError("Choose a country from the list.")
    return region.upper()


Password = Annotated[str, Field(min_length=1, max_length=128, pattern=NO_NUL_PATTERN)]
NewPassword = Annotated[str, Field(min_length=10, max_length=128, pattern=NO_NUL_PATTERN)]


class SignUpInput(ApiModel):
    email: Email
    password: NewPassword
    display_name: Name
    organisation_name: Name
    timezone: Annotated[str, limit_text(64), AfterValidator(normalise_timezone)]
    phone_region: Annotated[str, limit_text(2), AfterValidator(check_phone_region)]


class SignInInput(ApiModel):
    email: Email
    password: Password


class AccountInput(ApiModel):
    """Omitted fields keep their values. An empty `phone` removes the number."""

    display_name: Name | None = None
    phone: Annotated[str, limit_text(40)] | None = None
    push_enabled: bool | None = None
    email_enabled: bool | None = None


class InviteLookupInput(ApiModel):
    invite_token: LinkToken


class AcceptInviteInput(InviteLookupInput):
    password: NewPassword
    display_name: Name
    role: Role | None = None


class ForgotPasswordInput(ApiModel):
    email: Email


class ResetPasswordInput(ApiModel):
    reset_token: LinkToken
    new_password: NewPassword


class ChangePasswordInput(ApiModel):
    current_password: Password
    new_password: NewPassword


class InvitePreview(ApiModel):
    """`role` is null when the invitee chooses it."""

    organisation_name: str
    email: str
    role: Role | None
    is_admin: bool
    expires_at: datetime


class UserOutput(ApiModel):
    id: UUID
    org_id: UUID
    email: str | None
    role: Role
    is_admin: bool
    display_name: str
    phone: str | None
    active: bool
    push_enabled: bool
    email_enabled: bool


class OrganisationOutput(ApiModel):
    id: UUID
    name: str
    timezone: str
    phone_region: str
    skills: list[str]
    check_in_radius_m: int
    created_at: datetime


class Account(ApiModel):
    user: UserOutput
    organisation: OrganisationOutput
    has_provider_profile: bool


class SignedInAccount(Account):
    token: str
