import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from riskdeck.accounts.router import router as accounts_router
from riskdeck.actions.router import router as actions_router
from riskdeck.background_tasks import run_in_background
from riskdeck.body_limit import BodyLimitMiddleware
from riskdeck.cache_control import NoStoreMiddleware
from riskdeck.cleanup import delete_expired_rows_periodically
from riskdeck.database import open_connection_pool
from riskdeck.error_handler import register_error_handler
from riskdeck.errors import ErrorBody
from riskdeck.events.listener import run_broadcaster
from riskdeck.events.router import router as events_router
from riskdeck.health import router as health_router
from riskdeck.imports.router import router as imports_router
from riskdeck.invitations.join_page import router as join_page_router
from riskdeck.invitations.router import router as invitations_router
from riskdeck.libraries.router import router as libraries_router
from riskdeck.libraries.seeding import seed_built_in_libraries
from riskdeck.members.router import router as members_router
from riskdeck.reminders.router import router as reminders_router
from riskdeck.reports.router import router as reports_router
from riskdeck.request_logging import RequestLogMiddleware, configure_logging
from riskdeck.responses.router import router as responses_router
from riskdeck.results.router import router as results_router
from riskdeck.reviews.router import router as reviews_router
from riskdeck.rounds.router import router as rounds_router
from riskdeck.settings import Settings

ROUTERS = [
    health_router,
    accounts_router,
    imports_router,
    libraries_router,
    reviews_router,
    members_router,
    rounds_router,
    responses_router,
    results_router,
    events_router,
    invitations_router,
    join_page_router,
    reminders_router,
    actions_router,
    reports_router,
]


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the API. Without `settings`, it reads the environment at start-up."""
    app = FastAPI(
        title="Riskdeck",
        version="1.0.0",
        lifespan=lambda app: run_services(app, settings or Settings()),
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        # Both documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def run_services(app: FastAPI, settings: Settings) -> AsyncIterator[None]:
    configure_logging()
    async with (
        open_connection_pool(settings.database_url) as session_factory,
        run_broadcaster(settings.database_url) as broadcaster,
        run_in_background(delete_expired_rows_periodically(session_factory)),
    ):
        app.state.settings = settings
        app.state.session_factory = session_factory
        app.state.broadcaster = broadcaster
        await seed_built_in_libraries(session_factory)
        # Unless frozen, the loaded modules are scanned by each full collection as requests wait.
        gc.collect()
        gc.freeze()
        yield


app = create_app()
