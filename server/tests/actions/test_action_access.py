import pytest

from tests.support.accounts import read_error
from tests.support.actions import create_action, list_actions, post_action
from tests.support.invitations import post_invites
from tests.support.members import get_member_id

for_each_write_method = pytest.mark.parametrize("method", ["PATCH", "DELETE"])


@pytest.fixture
async def team(create_team):
    return await create_team(member_count=4)


@pytest.fixture
def accounts(team):
    return dict(zip(["owner", "author", "assignee", "other member"], team.members, strict=True))


@pytest.fixture
async def action_path(team, accounts):
    assignee_id = await get_member_id(team, accounts["assignee"].email)
    return await create_action(team, accounts["author"], assigneeId=assignee_id)


@pytest.mark.parametrize(("method", "expected_status"), [("PATCH", 200), ("DELETE", 204)])
@pytest.mark.parametrize("role", ["owner", "author", "assignee"])
async def test_owner_author_and_assignee_can_change_action(
    accounts, action_path, role, method, expected_status
):
    response = await accounts[role].request(method, action_path, json={"isCompleted": True})

    assert response.status_code == expected_status


@for_each_write_method
async def test_other_member_cannot_change_action(accounts, action_path, method):
    response = await accounts["other member"].request(method, action_path, json={})

    assert read_error(response) == (403, "forbidden")


async def test_can_edit_matches_callers_permission(team, accounts, action_path):
    can_edit_by_role = {
        role: (await list_actions(team, account))[0]["canEdit"]
        for role, account in accounts.items()
    }

    assert can_edit_by_role == {
        "owner": True,
        "author": True,
        "assignee": True,
        "other member": False,
    }


@for_each_write_method
async def test_author_loses_access_on_leaving(team, accounts, action_path, method):
    await accounts["author"].post_json(f"{team.review_path}/leave")

    assert (await accounts["author"].request(method, action_path, json={})).status_code == 404


async def test_risk_of_another_review_is_not_found(team, create_team):
    other_team = await create_team(owner=team.owner)

    assert (await post_action(team, team.owner, riskId=other_team.risk_ids[0])).status_code == 404


async def test_member_of_another_review_cannot_be_assigned(team, create_team, action_path):
    other_team = await create_team()
    assignee_id = await get_member_id(other_team, other_team.participant.email)

    response = await team.owner.patch(action_path, json={"assigneeId": assignee_id})

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["field"] == "assigneeId"


async def test_invited_person_cannot_be_assigned(team):
    await post_invites(team, "sam@example.com")
    assignee_id = await get_member_id(team, "sam@example.com")

    response = await post_action(team, team.owner, assigneeId=assignee_id)

    assert read_error(response) == (422, "invalid_input")


async def test_archived_review_lists_actions_as_read_only(team, action_path):
    await team.owner.post_json(f"{team.review_path}/archive")

    [action] = await list_actions(team, team.owner)
    assert action["canEdit"] is False


async def test_archived_review_refuses_every_write(team, action_path):
    await team.owner.post_json(f"{team.review_path}/archive")

    responses = [
        await post_action(team, team.owner),
        await team.owner.patch(action_path, json={"isCompleted": True}),
        await team.owner.delete(action_path),
    ]

    assert list(map(read_error, responses)) == [(409, "review_archived")] * 3
