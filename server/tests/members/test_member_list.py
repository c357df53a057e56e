import pytest
from sqlmodel import update

from riskdeck.mail.models import EmailLog
from tests.support.members import read_member_field
from tests.support.rows import backdate_column


async def invite_ada(team, inviter):
    await inviter.post_json(f"{team.review_path}/invites", {"emails": ["ada@example.com"]})


async def get_round_statuses(team, round_path):
    members = await team.owner.get_json(f"{round_path}/members")
    return {member["displayName"]: member["status"] for member in members}


async def test_members_are_in_order_of_joining_with_invitations_last(team, create_account):
    await invite_ada(team, team.owner)
    await team.add_member(await create_account(display_name="Alan"))

    names = await read_member_field(team, team.owner, "displayName")

    assert names == ["User 1", "User 2", "User 3", "Alan", None]


async def test_caller_is_marked(team):
    await invite_ada(team, team.owner)

    flags = await read_member_field(team, team.participant, "isCurrentUser")

    assert flags == [False, True, False, False]


async def test_status_distinguishes_invited_joined_and_submitted(team):
    await invite_ada(team, team.owner)
    await team.submit_answers(team.participant, (4, 5))

    statuses = await read_member_field(team, team.owner, "status")

    assert statuses == ["joined", "submitted", "joined", "invited"]


async def test_invitation_is_not_counted_in_progress(team):
    await invite_ada(team, team.owner)
    await team.submit_answers(team.participant, (4, 5))

    assert await team.get_progress() == (1, 3)


@pytest.mark.parametrize(
    ("viewer_index", "expected_addresses"),
    [
        (0, ["user1@example.com", "user2@example.com", "user3@example.com", "ada@example.com"]),
        (1, [None, "user2@example.com", None, "ada@example.com"]),
        (2, [None, None, "user3@example.com", None]),
    ],
    ids=["owner", "inviter", "other_participant"],
)
async def test_address_is_visible_to_owner_holder_and_inviter(
    team, viewer_index, expected_addresses
):
    await invite_ada(team, team.members[1])

    assert await read_member_field(team, team.members[viewer_index], "email") == expected_addresses


async def test_owning_another_review_reveals_no_address(team, create_team):
    await create_team(member_count=1, owner=team.participant)

    members = await team.participant.get_json(f"{team.round_path}/members")

    assert [member["email"] for member in members] == [None, "user2@example.com", None]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, "queued"), (10, "failed")])
async def test_invite_queued_for_ten_minutes_is_failed(team, session, minutes, expected_status):
    await invite_ada(team, team.owner)
    await session.exec(update(EmailLog).values(status="queued"))

    await backdate_column(session, EmailLog.created_at, minutes=minutes)

    statuses = await read_member_field(team, team.owner, "inviteEmailStatus")
    assert statuses == [None, None, None, expected_status]


async def test_joining_clears_invite_email_status(team, account):
    await invite_ada(team, team.owner)

    await team.add_member(account)

    assert await read_member_field(team, team.owner, "inviteEmailStatus") == [None] * 4


async def test_status_is_per_round(create_team):
    team = await create_team(member_count=2)
    first_path = team.round_path
    await team.submit_answers(team.owner, (4, 5))
    await team.advance_round()
    await team.submit_answers(team.participant, (4, 5))

    statuses = [await get_round_statuses(team, path) for path in (first_path, team.round_path)]

    assert statuses == [
        {"User 1": "submitted", "User 2": "joined"},
        {"User 1": "joined", "User 2": "submitted"},
    ]


async def test_closed_round_omits_member_who_joined_afterwards(team, account):
    await team.close_round()

    await team.add_member(account)

    assert list(await get_round_statuses(team, team.round_path)) == ["User 1", "User 2", "User 3"]
