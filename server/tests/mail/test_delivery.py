import asyncio
import socket

import pytest

from riskdeck.database import DEFAULT_POOL_SIZE
from riskdeck.mail import smtp
from riskdeck.mail.messages import EmailContent
from tests.support.emails import get_recipients
from tests.support.polling import wait_until
from tests.support.sign_in import post_code_request

CONTENT = EmailContent("Subject", "Text", "<p>HTML</p>")


@pytest.mark.parametrize(
    ("address", "expected_recipient"),
    [
        ("o'brien+risk@example.com", "o'brien+risk@example.com"),
        ("ada@bücher.example", "ada@xn--bcher-kva.example"),
        ("josé@example.com", "josé@example.com"),
    ],
)
async def test_message_reaches_its_recipient(settings, smtp_sink, address, expected_recipient):
    assert await smtp.deliver_email(settings, address, CONTENT) == "sent"
    assert get_recipients(smtp_sink) == [expected_recipient]


@pytest.mark.parametrize("address", ["ada@example.com", "josé@example.com"])
async def test_sender_name_keeps_its_accents(settings, smtp_sink, address):
    settings = settings.model_copy(update={"smtp_from": "Société Risk <risk@example.com>"})

    await smtp.deliver_email(settings, address, CONTENT)

    assert smtp_sink.messages[0]["From"] == "Société Risk <risk@example.com>"


async def test_delivery_fails_when_relay_hangs(settings, smtp_sink, monkeypatch):
    monkeypatch.setattr(smtp, "SMTP_TIMEOUT_SECONDS", 0.2)
    smtp_sink.hang_connections()

    assert await smtp.deliver_email(settings, "ada@example.com", CONTENT) == "failed"


async def test_delivery_fails_when_relay_is_down(settings):
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        _host, port = non_listening_socket.getsockname()
        settings = settings.model_copy(update={"smtp_port": port})

        assert await smtp.deliver_email(settings, "ada@example.com", CONTENT) == "failed"


async def test_hanging_relay_does_not_exhaust_connection_pool(client, account, smtp_sink):
    smtp_sink.hang_connections()
    addresses = [f"user{number}@example.com" for number in range(2 * DEFAULT_POOL_SIZE)]
    code_requests = asyncio.gather(*(post_code_request(client, email) for email in addresses))
    await wait_until(lambda: smtp_sink.hanging_count == len(addresses))

    response = await account.get("/me")

    assert (response.status_code, code_requests.done()) == (200, False)
    smtp_sink.accept_messages()
    await code_requests
