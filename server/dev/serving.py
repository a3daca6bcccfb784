"""What the development server and the end-to-end server share."""

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from homerounds.settings import Settings


def build_settings(*, database_url: str, smtp_url: str, public_url: str) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "jwt_secret": "a-public-secret-for-development-only",
            "smtp_url": smtp_url,
            "email_from": "HomeRounds <no-reply@homerounds.example>",
            "public_url": public_url,
            # End-to-end tests sign up from one address while the clock stands still.
            "max_sign_ups_per_hour": 100_000,
        }
    )


def allow_preview_origin(app: FastAPI) -> CORSMiddleware:
    """Wrap `app` from outside, so that its 500 responses also reach the browser preview."""
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After", "X-Server-Time"],
    )


def create_server(app: FastAPI) -> uvicorn.Server:
    return uvicorn.Server(
        uvicorn.Config(
            allow_preview_origin(app),
            log_level="warning",
            timeout_graceful_shutdown=2,
            # Node.js also keeps idle connections for the default 5 s, and can reuse a closing one.
            timeout_keep_alive=60,
        )
    )
