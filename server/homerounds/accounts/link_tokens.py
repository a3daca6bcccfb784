"""The random tokens of invite and password-reset links."""

import re
import secrets
from enum import StrEnum
from hashlib import sha256
from typing import Annotated
from urllib.parse import unquote

from pydantic import AfterValidator

from homerounds.schemas import limit_text
from homerounds.settings import Settings

TOKEN_LENGTH = 32
TOKEN_PATTERN = re.compile(rf"(?<![0-9a-z])[0-9a-f]{{{TOKEN_LENGTH}}}(?![0-9a-z])")


class LinkPath(StrEnum):
    """The path of a landing page, and of the deep link that it opens."""

    INVITE = "invite"
    RESET_PASSWORD = "reset-password"


def generate_link_token() -> str:
    return secrets.token_hex(TOKEN_LENGTH // 2)


def hash_link_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def build_link(settings: Settings, path: LinkPath, token: str) -> str:
    """Put `token` in the fragment, which browsers send to no proxy or server."""
    return f"{str(settings.public_url).rstrip('/')}/{path}#{token}"


def extract_link_token(pasted_text: str) -> str:
    """Return the token in a pasted code, link or message, ignoring case and whitespace."""
    text = unquote(pasted_text).lower()
    # A mail filter's wrapper can hold other hexadecimal ids, so the fragment is searched first.
    for candidate in (text.partition("#")[2], text):
        match = TOKEN_PATTERN.search(candidate) or TOKEN_PATTERN.search("".join(candidate.split()))
        if match:
            return match.group()
    raise ValueError("That isn't a whole code. Paste the code or the link from your e-mail.")


LinkToken = Annotated[str, limit_text(2000, min_length=1), AfterValidator(extract_link_token)]
