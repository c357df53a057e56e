"""Creates the development database if it is missing, migrates it and loads the demo data once."""

import asyncio
import logging

from dev.backend.database import create_database_if_missing, migrate_database, parse_database_url
from dev.backend.demo.loading import load_demo_data_once
from dev.backend.settings import get_database_url


def prepare_database() -> None:
    create_database_if_missing(str(parse_database_url().database))
    migrate_database(get_database_url())
    asyncio.run(load_demo_data_once(get_database_url()))


if __name__ == "__main__":
    logging.getLogger("riskdeck.requests").setLevel(logging.WARNING)
    prepare_database()
