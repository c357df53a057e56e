import socket

import pytest

from dev.backend.prepare_database import prepare_database


@pytest.fixture
def closed_port():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def test_unreachable_server_is_reported_in_one_line_without_the_password(monkeypatch, closed_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://ada:secret@127.0.0.1:{closed_port}/riskdeck")

    with pytest.raises(SystemExit) as exit_info:
        prepare_database()

    assert str(exit_info.value) == (
        f"Cannot connect to PostgreSQL at postgresql://ada:***@127.0.0.1:{closed_port}/riskdeck "
        "(Connection refused). Start it, or set DATABASE_URL."
    )


@pytest.mark.parametrize(
    "database_url",
    [
        "riskdeck",
        "sqlite:///riskdeck",
        "postgresql://localhost",
        "postgresql://localhost:x/riskdeck",
    ],
)
def test_malformed_database_url_is_reported_in_one_line(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)

    with pytest.raises(SystemExit) as exit_info:
        prepare_database()

    assert (
        str(exit_info.value) == "DATABASE_URL must look like postgresql://localhost:5432/riskdeck."
    )
