"""Reads everything that a real uvicorn process prints."""

import asyncio
import os
import re
import sys
from subprocess import PIPE, STDOUT

import pytest
from httpx import AsyncClient
from sqlmodel import text

from tests.support.database import SERVER_DIRECTORY
from tests.support.sign_in import post_code, post_code_request, request_code


@pytest.fixture
async def server_process(app, settings):
    setting_values = settings.model_dump(exclude_none=True)
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", "riskdeck.main:app", "--host=127.0.0.1", "--port=0"),
        cwd=SERVER_DIRECTORY,
        env=os.environ | {name.upper(): str(value) for name, value in setting_values.items()},
        stdout=PIPE,
        stderr=STDOUT,
    )
    yield process
    if process.returncode is None:
        await stop_and_read_log(process)


@pytest.fixture
async def client(server_process):
    start_up_log = await server_process.stdout.readuntil(b"(Press CTRL+C to quit)")
    server_url = re.search(r"running on (\S+)", start_up_log.decode()).group(1)
    async with AsyncClient(base_url=server_url, trust_env=False, timeout=30) as client:
        yield client


@pytest.fixture
async def failing_constraint(session):
    """Make PostgreSQL refuse each new EmailLog row, with a message that quotes the row."""
    await session.exec(text("ALTER TABLE email_logs ADD CONSTRAINT failing CHECK (false)"))
    await session.commit()
    yield
    await session.exec(text("ALTER TABLE email_logs DROP CONSTRAINT failing"))
    await session.commit()


async def stop_and_read_log(process):
    process.terminate()
    output, _ = await process.communicate()
    return output.decode()


async def test_request_is_logged_by_route_template(server_process, client):
    await client.get("/join/K7M2QX?code=K7M2QX")
    await client.get("/join/K7M2QX/unknown")

    log = await stop_and_read_log(server_process)

    assert "GET /join/{code} 200" in log
    assert "GET (no route) 404" in log
    assert "K7M2QX" not in log


async def test_sign_in_logs_no_address_code_or_token(server_process, client, smtp_sink):
    code = await request_code(client, smtp_sink, "ada@example.com")
    token = (await post_code(client, code, "ada@example.com")).json()["token"]
    await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    log = await stop_and_read_log(server_process)

    assert "GET /me 200" in log
    assert [secret for secret in ("ada@example.com", code, token) if secret in log] == []


async def test_smtp_refusal_is_logged_without_recipient(server_process, client, smtp_sink):
    smtp_sink.refuse_messages()
    await post_code_request(client, "ada@example.com")

    log = await stop_and_read_log(server_process)

    assert "SMTP delivery failed: SMTPRecipientsRefused" in log
    assert "ada@example.com" not in log


async def test_database_error_is_logged_without_row(server_process, client, failing_constraint):
    await post_code_request(client, "ada@example.com")

    log = await stop_and_read_log(server_process)

    assert "POST /auth/code 500" in log
    assert "psycopg.errors.CheckViolation" in log
    assert "ada@example.com" not in log
