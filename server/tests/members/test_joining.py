import asyncio

import pytest

from riskdeck.members.models import FailedJoinAttempt
from tests.support.accounts import read_error
from tests.support.members import insert_invitations, read_member_field
from tests.support.rows import backdate_column

WRONG_CODE = "000000"


async def post_join(account, code):
    return await account.post("/reviews/join", json={"code": code})


async def post_wrong_codes(account, attempt_count):
    """Post the attempts concurrently, and return their sorted status codes."""
    attempts = [post_join(account, WRONG_CODE) for _ in range(attempt_count)]
    return sorted(response.status_code for response in await asyncio.gather(*attempts))


def build_addresses(address_count):
    return [f"invitee{index}@example.com" for index in range(address_count)]


async def test_joining_adds_participant(team, account):
    review = await team.add_member(account)

    assert (review["id"], review["role"]) == (team.review_id, "participant")
    assert await read_member_field(team, team.owner, "status") == ["joined"] * 4
    assert await team.get_progress() == (0, 4)


@pytest.mark.parametrize("template", ["{}{}", " {} {} ", "{}-{}", "{}\u2013{}\n"])
async def test_code_is_accepted_as_people_type_it(team, account, template):
    code = template.format(team.join_code[:3], team.join_code[3:]).lower()

    assert (await post_join(account, code)).json()["id"] == team.review_id


async def test_joining_twice_changes_nothing(team):
    review = await team.get_review()

    assert (await post_join(team.owner, team.join_code)).json() == review


async def test_joining_takes_over_invitation(team, account, session):
    await insert_invitations(session, team, [account.email])
    member_ids = await read_member_field(team, team.owner, "id")

    await team.add_member(account)

    assert await read_member_field(team, account, "id") == member_ids
    assert await read_member_field(team, account, "status") == ["joined"] * 4


@pytest.mark.parametrize("code", [WRONG_CODE, "", "ABC", "%"])
async def test_wrong_code_finds_no_review(team, account, code):
    response = await post_join(account, code)

    assert read_error(response) == (404, "review_not_found")
    assert response.json()["detail"] == "No review found"


async def test_ten_wrong_codes_are_allowed(account):
    assert await post_wrong_codes(account, 12) == [404] * 10 + [429] * 2


async def test_correct_code_is_refused_after_ten_wrong_codes(team, account):
    await post_wrong_codes(account, 10)

    assert read_error(await post_join(account, team.join_code)) == (429, "rate_limited")


async def test_correct_code_does_not_reset_wrong_code_count(team, account):
    await post_wrong_codes(account, 9)
    await team.add_member(account)

    assert await post_wrong_codes(account, 2) == [404, 429]


async def test_wrong_code_limit_is_per_account(team, account):
    await post_wrong_codes(team.participant, 10)

    assert (await post_join(account, team.join_code)).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 429), (10, 200)])
async def test_wrong_codes_expire_after_ten_minutes(
    team, account, session, minutes, expected_status
):
    await post_wrong_codes(account, 10)

    await backdate_column(session, FailedJoinAttempt.created_at, minutes=minutes)

    assert (await post_join(account, team.join_code)).status_code == expected_status


async def test_limit_of_200_counts_invitations(team, account, create_account, session):
    await insert_invitations(session, team, build_addresses(196))
    await team.add_member(await create_account())

    response = await post_join(account, team.join_code)

    assert read_error(response) == (409, "review_full")
    assert "at most 200 members" in response.json()["detail"]


async def test_invited_user_can_join_full_review(team, account, session):
    await insert_invitations(session, team, [account.email, *build_addresses(196)])

    review = await team.add_member(account)

    assert len(review["members"]) == 200
