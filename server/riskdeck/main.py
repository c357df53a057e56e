from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from riskdeck.body_limit import BodyLimitMiddleware
from riskdeck.database import open_connection_pool
from riskdeck.error_handler import register_error_handler
from riskdeck.errors import ErrorBody
from riskdeck.health import router as health_router
from riskdeck.request_logging import RequestLogMiddleware, configure_logging
from riskdeck.settings import Settings

ROUTERS = [
    health_router,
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
    ):
        app.state.settings = settings
        app.state.session_factory = session_factory
        yield


app = create_app()
