from base64 import b64encode
from datetime import datetime
from email import message_from_bytes, policy
from email.message import EmailMessage
from uuid import UUID, uuid4

from riskdeck.clock import get_current_time
from riskdeck.schemas import OutputModel


class Attachment(OutputModel):
    filename: str
    content_type: str
    content_id: str | None
    base64_content: str

    @property
    def data_url(self) -> str:
        return f"data:{self.content_type};base64,{self.base64_content}"


class ReceivedEmail(OutputModel):
    id: UUID
    received_at: datetime
    sender: str
    recipient: str
    subject: str
    text: str
    html: str
    attachments: list[Attachment]

    @property
    def self_contained_html(self) -> str:
        """`html` with `data:` URLs for its `cid:` URLs, which browsers cannot resolve."""
        html = self.html
        for attachment in self.attachments:
            html = html.replace(f'"cid:{attachment.content_id}"', f'"{attachment.data_url}"')
        return html


def parse_email(raw_message: bytes, recipient: str) -> ReceivedEmail:
    message = message_from_bytes(raw_message, policy=policy.default)
    return ReceivedEmail(
        id=uuid4(),
        received_at=get_current_time(),
        sender=message.get("From", ""),
        recipient=recipient,
        subject=message.get("Subject", ""),
        text=get_body_text(message, "plain"),
        html=get_body_text(message, "html"),
        attachments=get_attachments(message),
    )


def get_body_text(message: EmailMessage, subtype: str) -> str:
    part = message.get_body([subtype])
    return "" if part is None else str(part.get_content())


def get_attachments(message: EmailMessage) -> list[Attachment]:
    """Return every part that has a file name, inline images included."""
    attachments = []
    for part in message.walk():
        filename = part.get_filename()
        content = part.get_payload(decode=True)
        if filename and isinstance(content, bytes):
            attachments.append(
                Attachment(
                    filename=filename,
                    content_type=part.get_content_type(),
                    content_id=part.get("Content-ID", "").strip("<>") or None,
                    base64_content=b64encode(content).decode(),
                )
            )
    return attachments
