import os
from pathlib import Path

from riskdeck.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"
LOOPBACK_HOST = "127.0.0.1"
DEFAULT_DATABASE_URL = "postgresql://localhost:5432/riskdeck"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_development_settings(
    *,
    database_url: str,
    smtp_sink_port: int,
    public_url: str = "http://localhost",
    app_link_prefix: str = "riskdeck://",
) -> Settings:
    # Every value is explicit, so that SMTP_* variables cannot send test email to a real relay.
    return Settings(
        database_url=database_url,
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_sink_port,
        smtp_from="Riskdeck <riskdeck@example.com>",
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        public_url=public_url,
        app_link_prefix=app_link_prefix,
    )
