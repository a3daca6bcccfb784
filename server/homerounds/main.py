import asyncio
import gc
import logging
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from uvicorn.config import STARTUP_FAILURE

from homerounds.body_limit import BodyLimitMiddleware
from homerounds.clock import Clock, SystemClock
from homerounds.context import AppContext
from homerounds.database import Database
from homerounds.error_handlers import register_error_handlers
from homerounds.jobs import run_scheduler
from homerounds.live.listener import listen_for_events
from homerounds.logs import configure_logging
from homerounds.mail.mailer import Mailer, SmtpMailer
from homerounds.middleware import ResponseHeadersMiddleware
from homerounds.routes import router
from homerounds.settings import Settings

logger = logging.getLogger(__name__)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # Otherwise each full garbage collection walks every imported module, and pauses the worker.
    gc.freeze()
    async with run_scheduler(context), asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(listen_for_events(context))
        yield
        listener.cancel()
    await context.database.close()


def create_api() -> FastAPI:
    """Create the routes without their context, which is enough to export the OpenAPI file."""
    app = FastAPI(
        title="HomeRounds",
        version=version("homerounds"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The documentation page loads its scripts from a third-party host.
        docs=None,
    )
    app.include_router(router)
    register_error_handlers(app)
    return app


def load_settings() -> Settings:
    """Read the settings, or exit with a line for each invalid one that omits its value."""
    try:
        return Settings()
    except ValidationError as error:
        for item in error.errors():
            logger.error("Invalid setting %s: %s", str(item["loc"][0]).upper(), item["msg"])
    # After any other exit status, Uvicorn restarts the worker forever.
    sys.exit(STARTUP_FAILURE)


def create_app(
    settings: Settings | None = None, clock: Clock | None = None, mailer: Mailer | None = None
) -> FastAPI:
    configure_logging()
    settings = settings or load_settings()
    context = AppContext(
        settings=settings,
        clock=clock or SystemClock(),
        mailer=mailer or SmtpMailer(settings),
        database=Database(str(settings.database_url)),
    )
    app = create_api()
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware, clock=context.clock)
    return app
