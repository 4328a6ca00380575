"""Assembles the application: routes, middleware, database, event listener and jobs."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware

from foredue.api import create_api
from foredue.attachments.storage import create_directories
from foredue.body_limit import BodyLimitMiddleware
from foredue.config import Settings
from foredue.database import create_engine, create_session_factory
from foredue.events.hub import EventHub
from foredue.jobs.scheduler import create_scheduler
from foredue.no_store import NoStoreMiddleware
from foredue.sync.router import TOTAL_COUNT_HEADER


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    create_directories(settings)
    engine = create_engine(settings)
    app.state.session_factory = create_session_factory(engine)
    app.state.event_hub = EventHub()
    listener = asyncio.create_task(app.state.event_hub.listen_forever(settings.database_url))
    scheduler = create_scheduler(app.state.session_factory, settings)
    scheduler.start()
    # Otherwise each full garbage collection traverses the imported modules, a pause of 70 ms.
    gc.freeze()
    yield
    scheduler.shutdown()
    listener.cancel()
    await engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    app = create_api(run_services)
    app.state.settings = settings or Settings()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5, exclude_content_types=("application/pdf",))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=app.state.settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After", TOTAL_COUNT_HEADER],
    )
    return app
