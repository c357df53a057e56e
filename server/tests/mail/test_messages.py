from email import message_from_bytes, policy

from hypothesis import example, given
from hypothesis import strategies as st

from riskdeck.mail.messages import EmailContent, InlineImage, build_message

words = st.text(st.characters(categories=["L", "N", "P", "S"]), min_size=1, max_size=90)
subjects = st.lists(words, min_size=1, max_size=12).map(" ".join)


def build_and_parse_message(subject="Subject", images=()):
    content = EmailContent(subject, "Text", "<p>HTML</p>", images)
    message = build_message(content, "Riskdeck <riskdeck@example.com>", "ada@example.com")
    return message_from_bytes(message, policy=policy.default)


@given(subjects)
@example("=?utf-8?q?Hello=0D=0ABcc:_bob@example.com?=")
@example("Ольга Петрова invited you to “Обзор рисков проекта на третий квартал 2027 года”")
def test_subject_arrives_as_written(subject):
    assert build_and_parse_message(subject)["Subject"].strip() == subject


def test_message_has_plain_text_and_html_alternatives():
    content_types = [part.get_content_type() for part in build_and_parse_message().walk()]

    assert content_types == ["multipart/alternative", "text/plain", "text/html"]


def test_inline_image_is_related_to_html_part():
    message = build_and_parse_message(images=[InlineImage("matrix", "Обзор.png", b"\x89PNG")])

    html_part, image_part = message.get_body(["related"]).iter_parts()
    assert html_part.get_content_type() == "text/html"
    assert image_part["Content-ID"] == "<matrix>"
    assert image_part.get_filename() == "Обзор.png"
    assert image_part.get_content() == b"\x89PNG"


def test_message_id_uses_sender_domain():
    assert build_and_parse_message()["Message-ID"].endswith("@example.com>")
