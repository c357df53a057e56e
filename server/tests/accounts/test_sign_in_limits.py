import asyncio
from collections import Counter

import pytest

from riskdeck.accounts.models import SignInCode
from riskdeck.mail.models import EmailLog
from tests.support.accounts import read_error
from tests.support.rows import backdate_column
from tests.support.sign_in import (
    WRONG_CODE,
    post_code,
    post_code_request,
    post_wrong_codes,
    request_code,
    sign_in,
)


async def post_concurrent_code_requests(client, request_count):
    responses = await asyncio.gather(*(post_code_request(client) for _ in range(request_count)))
    return Counter(response.status_code for response in responses)


async def test_fifth_wrong_code_starts_lockout(client, smtp_sink):
    await request_code(client, smtp_sink)

    assert await post_wrong_codes(client, 6) == [401, 401, 401, 401, 401, 429]


async def test_lockout_refuses_correct_code(client, smtp_sink):
    code = await request_code(client, smtp_sink)
    await post_wrong_codes(client, 5)

    response = await post_code(client, code)

    assert read_error(response) == (429, "sign_in_locked")
    assert response.json()["detail"] == "Too many wrong codes, try again in 10 minutes"


async def test_lockout_sends_no_new_code(client, smtp_sink):
    await post_wrong_codes(client, 5)

    assert read_error(await post_code_request(client)) == (429, "sign_in_locked")
    assert smtp_sink.messages == []


async def test_lockout_affects_only_its_address(client):
    await post_wrong_codes(client, 5)

    assert (await post_code_request(client, "bob@example.com")).status_code == 204


async def test_five_new_attempts_are_allowed_after_ten_minutes(client, session):
    await post_wrong_codes(client, 5)
    await backdate_column(session, SignInCode.locked_until, minutes=10)

    assert await post_wrong_codes(client, 6) == [401, 401, 401, 401, 401, 429]


async def test_resending_keeps_failed_attempt_count(client, smtp_sink):
    await post_wrong_codes(client, 4)
    await request_code(client, smtp_sink)

    assert await post_wrong_codes(client, 2) == [401, 429]


async def test_sign_in_resets_failed_attempt_count(client, smtp_sink):
    await post_wrong_codes(client, 4)
    await sign_in(client, smtp_sink)

    assert await post_wrong_codes(client, 2) == [401, 401]


async def test_concurrent_wrong_codes_get_only_five_attempts(client):
    responses = await asyncio.gather(*(post_code(client, WRONG_CODE) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 15}


async def test_concurrent_requests_send_only_five_codes(client, smtp_sink):
    assert await post_concurrent_code_requests(client, 12) == {204: 5, 429: 7}
    assert len(smtp_sink.messages) == 5


async def test_refused_sixth_request_keeps_fifth_code_valid(client, smtp_sink):
    await post_concurrent_code_requests(client, 4)
    code = await request_code(client, smtp_sink)

    assert read_error(await post_code_request(client)) == (429, "rate_limited")
    assert (await post_code(client, code)).status_code == 200


async def test_code_limit_is_per_address(client):
    await post_concurrent_code_requests(client, 5)

    assert (await post_code_request(client, "bob@example.com")).status_code == 204


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 429), (10, 204)])
async def test_code_limit_covers_ten_minutes(client, session, minutes, expected_status):
    await post_concurrent_code_requests(client, 5)
    await backdate_column(session, EmailLog.created_at, minutes=minutes)

    assert (await post_code_request(client)).status_code == expected_status
