import asyncio

import pytest

from riskdeck.mail.models import EmailLog
from riskdeck.rounds.models import Round
from tests.support.accounts import read_error, read_json
from tests.support.emails import get_recipients, get_text_body
from tests.support.invitations import post_invites
from tests.support.rows import backdate_column, read_column


async def post_reminder(team):
    return await team.owner.post(f"{team.round_path}/remind")


async def test_starting_round_emails_every_participant(team, smtp_sink):
    await team.submit_answers(team.participant, (3, 3))
    await team.close_round()

    await team.start_next_round()

    assert get_recipients(smtp_sink) == ["user2@example.com", "user3@example.com"]
    assert smtp_sink.messages[0]["Subject"] == "Round 2 of “Q3 Project” is open"


async def test_round_starts_even_if_its_emails_fail(team, smtp_sink, session):
    smtp_sink.refuse_messages()
    await team.close_round()

    next_round = await team.start_next_round()

    assert next_round["status"] == "open"
    assert await read_column(session, EmailLog.status) == ["failed", "failed"]


async def test_reminder_goes_only_to_participants_without_submission(team, smtp_sink):
    await team.submit_answers(team.participant, (3, 3))

    await post_reminder(team)

    assert get_recipients(smtp_sink) == ["user3@example.com"]


async def test_reminder_skips_pending_invitations(team, smtp_sink):
    await post_invites(team, "sam@example.com")
    smtp_sink.reset()

    await post_reminder(team)

    assert get_recipients(smtp_sink) == ["user2@example.com", "user3@example.com"]


async def test_reminder_names_and_links_to_review(team, smtp_sink):
    await post_reminder(team)

    message = smtp_sink.messages[0]
    assert message["Subject"] == "Reminder: round 1 of “Q3 Project” needs your answers"
    assert f"https://riskdeck.example.com/join/{team.join_code}" in get_text_body(message)


async def test_reminder_time_is_returned(team):
    assert read_json(await post_reminder(team))["remindedAt"] is not None


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 200)])
async def test_reminder_is_allowed_once_in_24_hours(team, session, hours, expected_status):
    await post_reminder(team)
    await backdate_column(session, Round.reminded_at, hours=hours)

    assert (await post_reminder(team)).status_code == expected_status


async def test_concurrent_reminders_are_sent_once(team, smtp_sink):
    responses = await asyncio.gather(*(post_reminder(team) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 429, 429]
    assert len(smtp_sink.messages) == 2


async def test_next_round_has_its_own_reminder(team):
    await post_reminder(team)
    await team.close_round()
    await team.start_next_round()

    assert (await post_reminder(team)).status_code == 200


async def test_participant_cannot_remind(team):
    response = await team.participant.post(f"{team.round_path}/remind")

    assert read_error(response) == (403, "forbidden")


async def test_closed_round_outranks_reminder_limit(team):
    await post_reminder(team)
    await team.close_round()

    assert read_error(await post_reminder(team)) == (409, "round_closed")
