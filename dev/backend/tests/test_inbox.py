import aiosmtplib
import pytest
from httpx import ASGITransport, AsyncClient

from dev.backend.inbox.app import create_inbox_app
from dev.backend.inbox.smtp_sink import run_smtp_sink
from riskdeck.mail.messages import EmailContent, InlineImage, build_message


@pytest.fixture
def emails():
    return []


@pytest.fixture
async def send_email(emails):
    async with run_smtp_sink(emails.append) as port:

        async def send(
            recipient="ada@example.com", subject="Hello", html="<p>Hello</p>", images=()
        ):
            content = EmailContent(subject, "Hello", html, images)
            message = build_message(content, "riskdeck@example.com", recipient)
            await aiosmtplib.send(
                message,
                sender="riskdeck@example.com",
                recipients=[recipient],
                hostname="127.0.0.1",
                port=port,
                local_hostname="localhost",
            )

        yield send


@pytest.fixture
def inbox(emails):
    return AsyncClient(
        transport=ASGITransport(create_inbox_app(emails)), base_url="http://localhost"
    )


async def test_one_recipients_emails_are_listed_newest_first(send_email, inbox):
    await send_email("ada@example.com", "First")
    await send_email("ben@example.com", "Second")
    await send_email("ada@example.com", "Third")

    response = await inbox.get("/emails", params={"recipient": "ada@example.com"})

    assert [email["subject"] for email in response.json()] == ["Third", "First"]


async def test_page_escapes_the_subject_and_the_html_part(send_email, inbox):
    await send_email(subject="<mark>", html='"><mark>')

    assert "<mark>" not in (await inbox.get("/")).raise_for_status().text


async def test_page_embeds_inline_images(send_email, inbox):
    await send_email(html='<img src="cid:matrix">', images=[InlineImage("matrix", "m.png", b"PNG")])

    assert "&lt;img src=&#34;data:image/png;base64,UE5H&#34;&gt;" in (await inbox.get("/")).text


async def test_sink_refuses_the_refused_domain(send_email):
    with pytest.raises(aiosmtplib.SMTPDataError, match="Mailbox unavailable"):
        await send_email("ada@refused.example.com")
