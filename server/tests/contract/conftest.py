"""One review with a caller in every role. Each test is parametrised by `route`."""

import pytest

from tests.support.accounts import read_json
from tests.support.actions import post_action
from tests.support.members import get_member_id, insert_invitations
from tests.support.teams import insert_library


@pytest.fixture
async def callers(client, team, create_account, session):
    invited_account = await create_account()
    await insert_invitations(session, team, [invited_account.email])
    return {
        "anonymous": client,
        "outsider": await create_account(),
        "invited": invited_account,
        "participant": team.participant,
        "owner": team.owner,
    }


@pytest.fixture
async def path_parameters(route, team, callers, session_factory):
    """Real values for every path parameter, in a state in which `route` can succeed."""
    if route == "POST /reviews/{review_id}/rounds":
        await team.close_round()
    return {
        "code": team.join_code,
        "review_id": team.review_id,
        "round_id": team.round_id,
        "risk_id": team.risk_ids[0],
        "library_id": await insert_library(session_factory, team.owner, ["Fire"]),
        "action_id": read_json(await post_action(team, team.owner))["id"],
        "member_id": await get_member_id(team, team.members[2].email),
        "invitation_id": await get_member_id(team, callers["invited"].email),
    }
