from uuid import uuid4

import pytest
from httpx import AsyncClient

from riskdeck.main import app
from tests.contract.access_table import CALLERS, EXPECTED_STATUSES, STREAM_ROUTE
from tests.support.streams import serve_app
from tests.support.teams import build_review_input


def build_request_options(route, path_parameters):
    if route == "POST /libraries/import":
        return {"files": {"text": (None, "Fire")}}
    bodies_by_route = {
        "POST /auth/code": {"email": "ada@example.com"},
        "PATCH /me": {"displayName": "Ada"},
        "POST /libraries": {"name": "Own", "risks": []},
        "PUT /libraries/{library_id}": {"name": "Own", "risks": []},
        "POST /reviews": build_review_input(path_parameters["library_id"]),
        "POST /reviews/join": {"code": path_parameters["code"]},
        "PATCH /reviews/{review_id}": {"title": "Q4 Project"},
        "POST /reviews/{review_id}/invites": {"emails": ["ada@example.com"]},
        "POST /reviews/{review_id}/actions": {"riskId": path_parameters["risk_id"], "text": "Ask"},
        "PATCH /actions/{action_id}": {"isCompleted": True},
        "POST /rounds/{round_id}/risks": {"id": str(uuid4()), "title": "Flood"},
        "PUT /rounds/{round_id}/responses": {"responses": []},
    }
    return {"json": bodies_by_route.get(route)}


async def get_stream_statuses(running_app, path, accounts):
    statuses = []
    async with serve_app(running_app) as url, AsyncClient(trust_env=False) as client:
        for account in accounts:
            async with client.stream("GET", url + path, headers=account.headers) as response:
                statuses.append(response.status_code)
    return statuses


def test_table_lists_every_route():
    paths = app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert set(EXPECTED_STATUSES) == routes


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_route_gives_each_caller_its_status(route, callers, path_parameters, running_app):
    method, path = route.format(**path_parameters).split()
    options = build_request_options(route, path_parameters)
    accounts = [callers[caller] for caller in CALLERS]

    if route == STREAM_ROUTE:
        statuses = await get_stream_statuses(running_app, path, accounts)
    else:
        responses = [await account.request(method, path, **options) for account in accounts]
        statuses = [response.status_code for response in responses]

    assert tuple(statuses) == EXPECTED_STATUSES[route]
