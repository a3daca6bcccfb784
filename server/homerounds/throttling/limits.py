"""Rate limits. Those by client address leave room for an office of 60 behind one address."""

from dataclasses import dataclass
from datetime import timedelta

QUARTER_HOUR = timedelta(minutes=15)
HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


SIGN_IN_FAILURES_BY_ADDRESS = RateLimit("sign_in_by_address", 600, QUARTER_HOUR)
# The tight limit includes the address, so that one client cannot lock out another's account.
SIGN_IN_FAILURES_BY_EMAIL_AND_ADDRESS = RateLimit("sign_in_by_email_and_address", 10, QUARTER_HOUR)
SIGN_IN_FAILURES_BY_EMAIL = RateLimit("sign_in_by_email", 50, QUARTER_HOUR)
PASSWORD_CHECK_FAILURES_BY_USER = RateLimit("password_check_by_user", 10, QUARTER_HOUR)
PASSWORD_RESETS_BY_ADDRESS = RateLimit("password_reset_by_address", 300, HOUR)
PASSWORD_RESETS_BY_EMAIL = RateLimit("password_reset_by_email", 5, HOUR)
INVITES_BY_ORGANISATION = RateLimit("invite_by_organisation", 1000, HOUR)
INVITES_BY_RECIPIENT = RateLimit("invite_by_recipient", 5, HOUR)
