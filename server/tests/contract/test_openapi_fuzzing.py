"""Schemathesis sends each operation of openapi.json valid and invalid requests.

The examples are the same in every run. Set FUZZ_EXAMPLE_COUNT for a longer one.
"""

import asyncio
import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from tests.contract.access_table import CALLERS, EXPECTED_STATUSES, STREAM_ROUTE
from tests.support.database import SERVER_DIRECTORY
from tests.support.streams import serve_app

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 40))
# An operation without a body has only its ids to vary.
BODYLESS_EXAMPLE_COUNT = EXAMPLE_COUNT // 10 + 1
CHECKS = [
    checks.not_a_server_error,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def substitute_values(value, real_values):
    """Replace, at any depth of `value`, each string whose key is in `real_values`."""
    if isinstance(value, list):
        return [substitute_values(item, real_values) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        key: real_values.get(key, item)
        if isinstance(item, str)
        else substitute_values(item, real_values)
        for key, item in value.items()
    }


def fuzz_operation(operation, server_url, account, path_parameters):
    """Validate the response to each generated request, and return the statuses seen."""
    real_values = {
        **path_parameters,
        "libraryId": path_parameters["library_id"],
        "riskId": path_parameters["risk_id"],
        "assigneeId": path_parameters["member_id"],
    }
    modes = list(GenerationMode) if operation.body else [GenerationMode.POSITIVE]
    statuses = set()

    # Requests change the database, so a failure cannot be replayed in order to shrink it.
    @settings(
        max_examples=EXAMPLE_COUNT if operation.body else BODYLESS_EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        case=st.one_of([operation.as_strategy(mode) for mode in modes]),
        has_real_ids=st.sampled_from([True, True, True, False]),
    )
    def send_case(session, case, has_real_ids):
        if has_real_ids:
            case.path_parameters = substitute_values(case.path_parameters, real_values)
            case.body = substitute_values(case.body, real_values)
        case.headers["Authorization"] = account.headers["Authorization"]
        response = case.call_and_validate(server_url, session, checks=CHECKS, allow_redirects=False)
        statuses.add(response.status_code)

    with requests.Session() as session:
        session.trust_env = False
        send_case(session)
    return statuses


@pytest.mark.parametrize("route", [route for route in EXPECTED_STATUSES if route != STREAM_ROUTE])
async def test_generated_requests_get_documented_responses(route, callers, path_parameters, app):
    method, path = route.split()
    expected_statuses = dict(zip(CALLERS, EXPECTED_STATUSES[route], strict=True))
    permitted_caller = min(reversed(CALLERS), key=expected_statuses.get)

    async with serve_app(app) as url:
        statuses = await asyncio.to_thread(
            fuzz_operation, SCHEMA[path][method], url, callers[permitted_caller], path_parameters
        )

    assert statuses - {401, 403, 404}, "No request got past the access check"
