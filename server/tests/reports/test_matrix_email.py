import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select, update

from riskdeck.clock import get_current_time
from riskdeck.mail.models import EmailLog
from riskdeck.reports.matrix_email import render_matrix_email
from tests.support.accounts import read_error, read_json
from tests.support.reports import build_report, build_scored_risk, build_unscored_risk


async def request_email(team, account=None):
    return await (account or team.participant).post(f"{team.round_path}/email")


async def send_five_emails(team):
    for _ in range(5):
        read_json(await request_email(team))


async def list_email_statuses(session):
    return (await session.exec(select(EmailLog.status))).all()


def test_text_part_holds_the_ranked_list():
    report = build_report(
        build_scored_risk(1, previous_score=9.5, spread=7, is_low_consensus=True),
        build_scored_risk(2, rater_count=1, relevance_percent=33),
        build_unscored_risk(),
    )

    assert (
        "Ranked risks\n\n"
        "1. Risk 1\n"
        "   12.0 High · Up 2.5 · 100% relevant · 3 raters · spread 7.00 · low consensus\n\n"
        "Rated by one person\n\n"
        "2. Risk 2\n"
        "   12.0 High · 33% relevant · 1 rater\n\n"
        "Not listed: 1 risk without a score.\n"
    ) in render_matrix_email(report).text


def test_html_part_escapes_users_text():
    report = build_report(build_scored_risk(title="<i>R&D</i>"), review_title="<i>Board</i>")

    html = render_matrix_email(report).html

    assert "&lt;i&gt;R&amp;D&lt;/i&gt;" in html
    assert "<i>" not in html


async def test_email_goes_only_to_the_caller(team, smtp_sink):
    response = await request_email(team)

    assert response.status_code == 204
    assert [message["X-Envelope-To"] for message in smtp_sink.messages] == ["user2@example.com"]


async def test_subject_marks_an_open_round_as_interim(team, smtp_sink):
    await request_email(team)

    assert smtp_sink.messages[0]["Subject"] == "Interim risk matrix: Q3 Project, round 1"


async def test_archived_review_can_still_be_emailed(team, smtp_sink):
    await team.owner.post_json(f"{team.review_path}/archive")

    await request_email(team)

    assert smtp_sink.messages[0]["Subject"] == "Risk matrix: Q3 Project, round 1"


async def test_attachment_is_the_shared_png_with_a_file_name(team, smtp_sink):
    await request_email(team)

    [image] = smtp_sink.messages[0].get_body(["related"]).iter_attachments()
    shared_image = await team.owner.get(f"{team.round_path}/matrix.png")
    assert image["Content-Disposition"] == 'attachment; filename="Q3-Project-round-1-matrix.png"'
    assert image.get_content() == shared_image.content


async def test_html_part_shows_the_attachment(team, smtp_sink):
    await request_email(team)

    html, image = smtp_sink.messages[0].get_body(["related"]).iter_parts()
    assert image["Content-ID"] == "<matrix@riskdeck>"
    assert 'src="cid:matrix@riskdeck"' in html.get_content()


async def test_outsider_cannot_request_the_email(team, account):
    assert read_error(await request_email(team, account)) == (404, "not_found")


async def test_sent_email_is_logged(team, session):
    await request_email(team)

    assert await list_email_statuses(session) == ["sent"]


async def test_sixth_email_in_a_round_is_refused(team):
    await send_five_emails(team)

    assert read_error(await request_email(team)) == (429, "email_limit_reached")


async def test_concurrent_requests_send_exactly_five_emails(team, smtp_sink):
    responses = await asyncio.gather(*(request_email(team) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3
    assert len(smtp_sink.messages) == 5


async def test_limit_is_per_member(team):
    await send_five_emails(team)

    assert (await request_email(team, team.owner)).status_code == 204


async def test_limit_is_per_round(team):
    await send_five_emails(team)
    await team.close_round()
    await team.start_next_round()

    assert (await request_email(team)).status_code == 204


async def test_smtp_refusal_is_reported_and_logged_as_failed(team, smtp_sink, session):
    smtp_sink.refuse_messages()

    response = await request_email(team)

    assert (response.status_code, response.json()["detail"]) == (502, "Email not sent, try again")
    assert await list_email_statuses(session) == ["failed"]


async def test_failed_emails_do_not_count_towards_the_limit(team, smtp_sink):
    smtp_sink.refuse_messages()
    for _ in range(5):
        await request_email(team)
    smtp_sink.accept_messages()

    assert (await request_email(team)).status_code == 204


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 429), (10, 204)])
async def test_queued_emails_count_for_ten_minutes(team, session, age_minutes, expected_status):
    await send_five_emails(team)
    created_at = get_current_time() - timedelta(minutes=age_minutes)
    await session.exec(update(EmailLog).values(status="queued", created_at=created_at))
    await session.commit()

    assert (await request_email(team)).status_code == expected_status
