from riskdeck.database import get_session_factory, open_connection_pool
from tests.support.accounts import read_error
from tests.support.database import get_database_url


async def test_health_succeeds_when_database_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_fails_when_database_does_not_answer(app, client, monkeypatch):
    async with open_connection_pool(get_database_url("riskdeck_test_missing")) as session_factory:
        monkeypatch.setitem(app.dependency_overrides, get_session_factory, lambda: session_factory)

        response = await client.get("/health")

    assert read_error(response) == (503, "service_unavailable")
