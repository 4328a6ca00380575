"""The routes, and the OpenAPI document that describes them."""

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from foredue.account.router import router as account_router
from foredue.api_version import API_VERSION
from foredue.attachments.router import router as attachments_router
from foredue.auth.router import router as auth_router
from foredue.deletion_page.router import router as deletion_page_router
from foredue.error_handlers import add_error_handlers
from foredue.errors import ErrorResponse
from foredue.events.router import router as events_router
from foredue.family.router import router as family_router
from foredue.feed.router import router as feed_router
from foredue.health.router import router as health_router
from foredue.item_events.router import router as item_events_router
from foredue.purge.router import router as purge_router
from foredue.reminders.router import router as reminders_router
from foredue.sync.router import router as sync_router


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Foredue",
        version=API_VERSION,
        lifespan=lifespan,
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        redirect_slashes=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "Retry later."},
        },
    )
    add_error_handlers(app)
    # Routes are matched in this order, and most requests are pulls.
    app.include_router(sync_router)
    app.include_router(auth_router)
    app.include_router(account_router)
    app.include_router(family_router)
    app.include_router(purge_router)
    app.include_router(events_router)
    app.include_router(attachments_router)
    app.include_router(deletion_page_router)
    app.include_router(item_events_router)
    app.include_router(reminders_router)
    app.include_router(feed_router)
    app.include_router(health_router)
    return app
