import asyncio

from riskdeck.mail.enums import EmailKind, EmailStatus
from riskdeck.mail.models import EmailLog
from tests.support.accounts import read_error, read_json
from tests.support.invitations import build_addresses, get_invite_statuses, post_invites
from tests.support.rows import backdate_column


async def insert_sent_invites(session, inviter, invite_count):
    session.add_all(
        EmailLog(
            kind=EmailKind.INVITE, status=EmailStatus.SENT, to_email=email, sender_id=inviter.id
        )
        for email in build_addresses(invite_count)
    )
    await session.commit()


async def test_batch_past_member_limit_saves_nothing(team):
    response = await post_invites(team, *build_addresses(198))

    assert read_error(response) == (409, "review_full")
    assert await get_invite_statuses(team) == {}


async def test_only_one_concurrent_invite_becomes_200th_member(team):
    read_json(await post_invites(team, *build_addresses(196)))

    responses = await asyncio.gather(
        *(post_invites(team, f"late.{member.email}", inviter=member) for member in team.members)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_full_review_still_allows_resending(team):
    read_json(await post_invites(team, *build_addresses(197)))

    assert (await post_invites(team, "guest0@example.com")).status_code == 200


async def test_batch_past_daily_limit_saves_nothing(team, session):
    await insert_sent_invites(session, team.owner, 599)

    response = await post_invites(team, "kim@example.com", "sam@example.com")

    assert read_error(response) == (429, "rate_limited")
    assert "600 invites a day" in response.json()["detail"]
    assert await get_invite_statuses(team) == {}


async def test_daily_limit_is_atomic_across_reviews(create_team, account, session):
    teams = [await create_team(member_count=1, owner=account) for _ in range(3)]
    await insert_sent_invites(session, account, 599)

    responses = await asyncio.gather(*(post_invites(team, "sam@example.com") for team in teams))

    assert sorted(response.status_code for response in responses) == [200, 429, 429]


async def test_daily_limit_is_per_account(team, session):
    await insert_sent_invites(session, team.participant, 600)

    assert (await post_invites(team, "sam@example.com", inviter=team.owner)).status_code == 200


async def test_daily_limit_ends_after_24_hours(team, session):
    await insert_sent_invites(session, team.owner, 600)
    await backdate_column(session, EmailLog.created_at, hours=24)

    assert (await post_invites(team, "sam@example.com")).status_code == 200
