import pytest

from riskdeck.accounts.models import UserSession
from tests.support.accounts import read_error
from tests.support.rows import backdate_column, dump_database, read_column
from tests.support.sign_in import sign_in


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic YWRhOmFkYQ=="])
async def test_request_without_valid_token_is_unauthorized(client, authorization):
    response = await client.get("/me", headers={"Authorization": authorization})

    assert read_error(response) == (401, "unauthorized")


async def test_token_is_stored_only_as_hash(client, smtp_sink, session):
    result = await sign_in(client, smtp_sink)

    assert result["token"] not in await dump_database(session)


async def test_session_expires_after_90_unused_days(client, smtp_sink, session):
    await sign_in(client, smtp_sink)
    await backdate_column(session, UserSession.expires_at, days=90)

    assert read_error(await client.get("/me")) == (401, "unauthorized")


async def test_use_extends_session(account, session):
    await backdate_column(session, UserSession.expires_at, days=89)
    await account.get_json("/me")
    await backdate_column(session, UserSession.expires_at, days=89)

    assert (await account.get("/me")).status_code == 200


async def test_recently_renewed_session_is_not_rewritten(account, session):
    expiry_times = await read_column(session, UserSession.expires_at)

    await account.get_json("/me")

    assert await read_column(session, UserSession.expires_at) == expiry_times


async def test_sign_out_ends_session(account):
    assert (await account.post("/auth/sign-out")).status_code == 204
    assert read_error(await account.get("/me")) == (401, "unauthorized")


async def test_sign_out_keeps_other_devices_signed_in(account, client, smtp_sink):
    await sign_in(client, smtp_sink, account.email)

    await account.post_json("/auth/sign-out")

    assert (await client.get("/me")).status_code == 200
