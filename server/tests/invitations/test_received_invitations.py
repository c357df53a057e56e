from unittest.mock import ANY

import pytest

from tests.support.accounts import read_error, read_json
from tests.support.invitations import get_invite_statuses, post_invites
from tests.support.locks import race_requests


@pytest.fixture
async def invitation_id(team, account):
    """An invitation from `team.participant` to `account`."""
    await post_invites(team, account.email, inviter=team.participant)
    [invitation] = await account.get_json("/invitations")
    return invitation["id"]


async def test_invitation_is_listed_for_its_address(team, account, invitation_id):
    assert await account.get_json("/invitations") == [
        {
            "id": invitation_id,
            "reviewTitle": "Q3 Project",
            "reviewType": "project",
            "inviterName": team.participant.display_name,
            "invitedAt": ANY,
        }
    ]


async def test_invitation_is_not_listed_for_others(team, invitation_id):
    assert await team.participant.get_json("/invitations") == []


async def test_invitation_outlasts_account_of_inviter(team, account, invitation_id):
    read_json(await team.participant.delete("/me"))

    [invitation] = await account.get_json("/invitations")
    assert invitation["inviterName"] is None


async def test_accepting_turns_invitation_into_membership(account, invitation_id):
    review = await account.post_json(f"/invitations/{invitation_id}/accept")

    assert [member["status"] for member in review["members"]] == ["joined"] * 4
    assert review["currentRound"]["memberCount"] == 4
    assert await account.get_json("/invitations") == []


async def test_accepting_twice_changes_nothing(account, invitation_id):
    review = await account.post_json(f"/invitations/{invitation_id}/accept")

    assert await account.post_json(f"/invitations/{invitation_id}/accept") == review


async def test_declining_removes_invitation(team, account, invitation_id):
    response = await account.post(f"/invitations/{invitation_id}/decline")

    assert response.status_code == 204
    assert await get_invite_statuses(team) == {}


async def test_declining_after_joining_keeps_membership(team, account, invitation_id):
    await team.add_member(account)

    response = await account.post(f"/invitations/{invitation_id}/decline")

    assert read_error(response) == (404, "not_found")
    assert (await account.get(team.review_path)).status_code == 200


@pytest.mark.parametrize("operation", ["accept", "decline"])
async def test_invitation_to_another_address_is_not_found(team, invitation_id, operation):
    response = await team.owner.post(f"/invitations/{invitation_id}/{operation}")

    assert read_error(response) == (404, "not_found")


async def test_invitation_withdrawn_during_acceptance_is_not_found(
    team, account, invitation_id, session_factory
):
    _withdrawal, acceptance = await race_requests(
        session_factory,
        team.round_id,
        team.owner.delete(f"{team.review_path}/members/{invitation_id}"),
        account.post(f"/invitations/{invitation_id}/accept"),
    )

    assert read_error(acceptance) == (404, "not_found")


async def test_invitation_to_archived_review_is_not_listed(team, account, invitation_id):
    await team.owner.post_json(f"{team.review_path}/archive")

    assert await account.get_json("/invitations") == []


async def test_invitation_to_archived_review_cannot_be_accepted(team, account, invitation_id):
    await team.owner.post_json(f"{team.review_path}/archive")

    response = await account.post(f"/invitations/{invitation_id}/accept")

    assert read_error(response) == (409, "review_archived")
