import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from homerounds.clock import Clock, SystemClock
from homerounds.context import AppContext
from homerounds.database import Database
from homerounds.error_handlers import register_error_handlers
from homerounds.jobs import run_scheduler
from homerounds.live.listener import listen_for_events
from homerounds.mail.mailer import Mailer, SmtpMailer
from homerounds.middleware import ResponseHeadersMiddleware
from homerounds.routes import router
from homerounds.settings import Settings


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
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


def create_app(
    settings: Settings | None = None, clock: Clock | None = None, mailer: Mailer | None = None
) -> FastAPI:
    settings = settings or Settings()
    context = AppContext(
        settings=settings,
        clock=clock or SystemClock(),
        mailer=mailer or SmtpMailer(settings),
        database=Database(str(settings.database_url)),
    )
    app = create_api()
    app.state.context = context
    app.add_middleware(ResponseHeadersMiddleware, clock=context.clock)
    return app
