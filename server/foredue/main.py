"""Assembles the application: routes, middleware, database, event listener and jobs."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from foredue.api import create_api
from foredue.attachments.storage import create_directories
from foredue.config import Settings
from foredue.database import create_job_engine, create_request_engine, create_session_factory
from foredue.events.hub import EventHub
from foredue.jobs.scheduler import create_scheduler
from foredue.middleware.account_limits import AccountLimitMiddleware
from foredue.middleware.body_limits import BodyLimitMiddleware
from foredue.middleware.compression import CompressionMiddleware
from foredue.middleware.no_store import NoStoreMiddleware
from foredue.middleware.response_timeout import ResponseTimeoutMiddleware
from foredue.sync.router import TOTAL_COUNT_HEADER

# At Python's default of 700, a large push triggers dozens of collections that free nothing.
GC_ALLOCATION_THRESHOLD = 50_000


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    create_directories(settings)
    engine, job_engine = create_request_engine(settings), create_job_engine(settings)
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    app.state.event_hub = EventHub()
    listener = asyncio.create_task(app.state.event_hub.listen_forever(settings.database_url))
    scheduler = create_scheduler(create_session_factory(job_engine), settings)
    scheduler.start()
    # Otherwise each full garbage collection traverses the imported modules, a pause of 70 ms.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield
    scheduler.shutdown()
    listener.cancel()
    await engine.dispose()
    await job_engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    app = create_api(run_services)
    app.state.settings = settings or Settings()
    # From the innermost to the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseTimeoutMiddleware)
    app.add_middleware(AccountLimitMiddleware, settings=app.state.settings)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(CompressionMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=app.state.settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After", TOTAL_COUNT_HEADER],
    )
    return app
