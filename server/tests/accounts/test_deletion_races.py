import asyncio

import pytest

from riskdeck.accounts.deletion import delete_user
from riskdeck.accounts.models import User
from tests.support.accounts import read_error
from tests.support.locks import race_requests, start_blocked_requests


async def test_members_of_each_others_reviews_can_delete_concurrently(create_team):
    first_team, second_team = await create_team(), await create_team()
    await first_team.add_member(second_team.owner)
    await second_team.add_member(first_team.owner)
    for team in (first_team, second_team):
        await team.owner.post_json(f"{team.round_path}/remind")

    responses = await asyncio.gather(
        first_team.owner.delete("/me"), second_team.owner.delete("/me")
    )

    assert [response.status_code for response in responses] == [204, 204]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"displayName": "Zelda"}),
        ("POST", "/libraries", {"name": "Own", "risks": []}),
        ("POST", "/rounds/{round_id}/email", None),
    ],
)
async def test_write_during_deletion_is_unauthorized(
    team, session, session_factory, method, path, body
):
    await delete_user(session, await session.get_one(User, team.owner.id))
    request = team.owner.request(method, path.format(round_id=team.round_id), json=body)
    [write_task] = await start_blocked_requests(session_factory, request)

    await session.commit()

    assert read_error(await write_task) == (401, "unauthorized")


async def test_library_deletion_during_account_deletion_does_not_deadlock(team, session_factory):
    await team.archive_review()

    responses = await race_requests(
        session_factory,
        team.round_id,
        team.owner.delete("/me"),
        team.owner.delete(f"/libraries/{team.library_id}"),
    )

    assert [response.status_code for response in responses] == [204, 401]
