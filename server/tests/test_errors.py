import pytest
from httpx import ASGITransport, AsyncClient

from riskdeck.database import get_session_factory
from tests.support.accounts import read_error
from tests.support.teams import build_response, build_review_input

ANY_ID = "00000000-0000-4000-8000-000000000000"
JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_returns_error_body(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {
        "errorCode": "not_found",
        "detail": "There is nothing at this address",
        "field": None,
        "existingRiskId": None,
    }


async def test_wrong_method_returns_error_body_and_allowed_methods(client):
    response = await client.post("/health")

    assert read_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


async def test_unauthorized_response_names_bearer_scheme(client):
    response = await client.get("/reviews")

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


async def test_unexpected_exception_returns_error_body_without_its_message(app, monkeypatch):
    def raise_error():
        raise RuntimeError("internal details")

    monkeypatch.setitem(app.dependency_overrides, get_session_factory, raise_error)
    client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False))

    response = await client.get("http://testserver/health")

    assert read_error(response) == (500, "internal_error")
    assert response.json()["detail"] == "Something went wrong, try again"


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b'{"title": "\xff"}', b"[" * 100_000],
    ids=["empty", "truncated", "list", "null", "invalid_utf8", "deeply_nested"],
)
async def test_malformed_json_is_invalid_input(account, content):
    response = await account.post("/reviews", content=content, headers=JSON_HEADERS)

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["field"] is None


@pytest.mark.parametrize(
    ("field", "value", "expected_detail"),
    [
        ("title", "  ", "Title cannot be empty"),
        ("title", "x" * 81, "Title can have at most 80 characters"),
        ("title", 7, "Title must be text"),
        ("title", "a\x00b", "This text contains a character that cannot be saved"),
        ("description", "x" * 501, "Description can have at most 500 characters"),
        ("type", "audit", "Type must be 'board', 'project' or 'topic'"),
        ("libraryId", "7", "Library id is not valid"),
    ],
)
async def test_validation_error_names_field_and_limit(account, field, value, expected_detail):
    response = await account.post("/reviews", json=build_review_input(ANY_ID, **{field: value}))

    assert read_error(response) == (422, "invalid_input")
    assert (response.json()["field"], response.json()["detail"]) == (field, expected_detail)


async def test_validation_error_names_missing_field(account):
    response = await account.post("/reviews", json={})

    assert response.json()["detail"] == "Title is required"


async def test_validation_error_names_minimum_length(team):
    response = await team.post_risk(team.owner, "ab")

    assert response.json()["detail"] == "Title must have at least 3 characters"


async def test_validation_error_numbers_list_item(team):
    response = await team.put_answers(team.owner, (1, 1), (6, 1))

    assert response.json()["field"] == "responses"
    assert response.json()["detail"] == "Response 2: Likelihood must be at most 5"


async def test_validation_error_names_list_limit(team):
    response = await team.put_responses(team.owner, *[build_response(ANY_ID, (1, 1))] * 1001)

    assert response.json()["detail"] == "Responses can have at most 1,000 entries"
