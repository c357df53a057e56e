"""Rendering of email templates and assembly of MIME messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.header import Header
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr
from functools import cached_property

from riskdeck.mail.addresses import ENCODED_WORD_MARKER
from riskdeck.templating import render_template

MAX_ENCODED_LINE_LENGTH = 76


@dataclass(frozen=True)
class InlineImage:
    """A PNG that the HTML part shows with `<img src="cid:{content_id}">`."""

    content_id: str
    filename: str
    png: bytes


@dataclass(frozen=True)
class EmailContent:
    subject: str
    text: str
    html: str
    images: Sequence[InlineImage] = ()

    @cached_property
    def serialized(self) -> bytes:
        """The subject and body. Encoding an image is slow, so all recipients share the result."""
        return serialize_content(self)


def render_email(
    template_name: str, *, subject: str, images: Sequence[InlineImage] = (), **context: object
) -> EmailContent:
    """Render `templates/email/{template_name}.txt` and `.html` with `context`."""
    return EmailContent(
        subject=subject,
        text=render_template(f"email/{template_name}.txt", **context),
        html=render_template(f"email/{template_name}.html", subject=subject, **context),
        images=images,
    )


def build_message(content: EmailContent, sender: str, recipient: str) -> bytes:
    policy = SMTP.clone(utf8=requires_smtputf8(sender, recipient))
    headers = EmailMessage(policy)
    headers["From"] = sender
    headers["To"] = recipient
    headers["Date"] = formatdate(usegmt=True)
    headers["Message-ID"] = make_msgid(domain=headers["From"].addresses[0].domain)
    headers["Auto-Submitted"] = "auto-generated"
    # Without the blank line, the content's own headers continue these.
    return headers.as_bytes().removesuffix(b"\r\n") + content.serialized


def requires_smtputf8(sender: str, recipient: str) -> bool:
    _name, sender_address = parseaddr(sender)
    return not (sender_address.isascii() and recipient.isascii())


def serialize_content(content: EmailContent) -> bytes:
    message = EmailMessage(SMTP)
    # Item assignment would decode any "=?utf-8?...?=" in users' text, line breaks included.
    message.set_raw("Subject", encode_subject(content.subject))
    message.set_content(content.text, cte="quoted-printable")
    message.add_alternative(content.html, subtype="html", cte="quoted-printable")
    _text_part, html_part = message.iter_parts()
    for image in content.images:
        html_part.add_related(
            image.png,
            maintype="image",
            subtype="png",
            cid=f"<{image.content_id}>",
            filename=image.filename,
        )
    return message.as_bytes()


def encode_subject(subject: str) -> str:
    """Return a folded header value that mail clients decode to exactly `subject`."""
    charset = "us-ascii" if subject.isascii() and ENCODED_WORD_MARKER not in subject else "utf-8"
    return Header(subject, charset, MAX_ENCODED_LINE_LENGTH, "Subject").encode()
