"""The pages that e-mailed links open. The token stays in the browser, in the URL's fragment."""

import secrets

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from homerounds.accounts.link_tokens import TOKEN_LENGTH, LinkPath

router = APIRouter(include_in_schema=False)

templates = Environment(
    loader=PackageLoader("homerounds.accounts"), autoescape=True, undefined=StrictUndefined
)


def render_landing_page(path: LinkPath, *, heading: str, instruction: str) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    html = templates.get_template("landing.html").render(
        path=path, heading=heading, instruction=instruction, token_length=TOKEN_LENGTH, nonce=nonce
    )
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "base-uri 'none'; frame-ancestors 'none'"
    )
    return HTMLResponse(html, headers={"Content-Security-Policy": policy})


@router.get(f"/{LinkPath.INVITE}")
async def get_invite_page() -> HTMLResponse:
    return render_landing_page(
        LinkPath.INVITE,
        heading="You're invited to HomeRounds",
        instruction="Or open the app, tap “I have an invite” and paste this code.",
    )


@router.get(f"/{LinkPath.RESET_PASSWORD}")
async def get_password_reset_page() -> HTMLResponse:
    return render_landing_page(
        LinkPath.RESET_PASSWORD,
        heading="Choose a new password",
        instruction="Or open the app, tap “Forgot password?” and paste this code.",
    )
