"""Writes server/openapi.json from the app's routes and schemas."""

import json

from dev.backend.settings import SERVER_DIRECTORY
from riskdeck.main import app

if __name__ == "__main__":
    document = json.dumps(app.openapi(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n")
