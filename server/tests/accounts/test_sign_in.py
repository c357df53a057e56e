import asyncio

import pytest

from riskdeck.accounts.models import SignInCode
from riskdeck.mail.models import EmailLog
from tests.support.accounts import read_error
from tests.support.emails import get_html_body, get_text_body
from tests.support.rows import backdate_column, dump_database, read_column
from tests.support.sign_in import WRONG_CODE, post_code, post_code_request, request_code, sign_in


async def test_first_sign_in_creates_account_named_after_address(client, smtp_sink):
    result = await sign_in(client, smtp_sink, "ada.byron@example.com")

    assert (await client.get("/me")).json() == {
        "id": result["user"]["id"],
        "email": "ada.byron@example.com",
        "displayName": "ada.byron",
    }


async def test_initial_display_name_is_cut_to_its_limit(client, smtp_sink):
    result = await sign_in(client, smtp_sink, f"{'a' * 64}@example.com")

    assert result["user"]["displayName"] == "a" * 60


async def test_address_is_trimmed_and_lower_cased(client, smtp_sink, account):
    result = await sign_in(client, smtp_sink, "  Ada@Example.COM\n")

    assert result["user"]["id"] == str(account.id)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@example",
        "ada@example.com, bob@example.com",
        "ada@example.com\r\nBcc: bob@example.com",
        "=?utf-8?q?bob?=@example.com",
    ],
)
async def test_invalid_address_is_refused(client, email):
    response = await post_code_request(client, email)

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["detail"] == "Enter a valid email address"
    assert response.json()["field"] == "email"


async def test_code_is_in_both_parts_of_email(client, smtp_sink):
    code = await request_code(client, smtp_sink)

    [message] = smtp_sink.get_messages_to("ada@example.com")
    assert code in get_text_body(message)
    assert code in get_html_body(message)


async def test_code_is_stored_only_as_hash(client, smtp_sink, session):
    code = await request_code(client, smtp_sink)

    assert code not in (await dump_database(session)).split()


async def test_wrong_code_is_refused(client, smtp_sink):
    await request_code(client, smtp_sink)

    response = await post_code(client, WRONG_CODE)

    assert read_error(response) == (401, "code_not_valid")
    assert response.json()["detail"] == "Code not valid"


@pytest.mark.parametrize("code", ["", "123456"])
async def test_code_is_refused_when_none_was_requested(client, code):
    assert read_error(await post_code(client, code)) == (401, "code_not_valid")


async def test_code_is_refused_for_another_address(client, smtp_sink):
    code = await request_code(client, smtp_sink)

    assert read_error(await post_code(client, code, "bob@example.com")) == (401, "code_not_valid")


async def test_code_is_accepted_with_spaces(client, smtp_sink):
    code = await request_code(client, smtp_sink)

    assert (await post_code(client, f" {code[:3]} {code[3:]} ")).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(client, smtp_sink, session, minutes, expected_status):
    code = await request_code(client, smtp_sink)
    await backdate_column(session, SignInCode.expires_at, minutes=minutes)

    assert (await post_code(client, code)).status_code == expected_status


async def test_code_works_once_under_concurrency(client, smtp_sink):
    code = await request_code(client, smtp_sink)

    responses = await asyncio.gather(*(post_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_new_code_replaces_previous_one(client, smtp_sink):
    previous_code = await request_code(client, smtp_sink)
    new_code = await request_code(client, smtp_sink)

    assert (await post_code(client, previous_code)).status_code == 401
    assert (await post_code(client, new_code)).status_code == 200


async def test_delivered_code_is_logged_as_sent(client, session):
    await post_code_request(client)

    assert await read_column(session, EmailLog.status) == ["sent"]
    assert await read_column(session, EmailLog.sent_at) != [None]


async def test_smtp_refusal_is_reported_and_logged_as_failed(client, smtp_sink, session):
    smtp_sink.refuse_messages()

    response = await post_code_request(client)

    assert read_error(response) == (502, "email_not_sent")
    assert response.json()["detail"] == "Email not sent, try again"
    assert await read_column(session, EmailLog.status) == ["failed"]
