"""The API's development entry point."""

import os

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.backend.settings import create_development_settings, get_database_url
from riskdeck.main import create_app


def create_development_app() -> ASGIApp:
    """The factory that `npm run dev` gives to uvicorn, along with these environment variables."""
    settings = create_development_settings(
        database_url=get_database_url(),
        smtp_sink_port=int(os.environ["SMTP_SINK_PORT"]),
        public_url=os.environ["PUBLIC_URL"],
        app_link_prefix=os.environ["APP_LINK_PREFIX"],
    )
    return allow_cross_origin_requests(create_app(settings))


def allow_cross_origin_requests(app: ASGIApp) -> ASGIApp:
    """Add CORS for the browser preview. It wraps `app`, so 500 responses get the headers too."""
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
