import pytest

from tests.support.accounts import read_error
from tests.support.members import get_member_path, insert_invitations

MEMBER_ROUTES = [
    "GET {review}",
    "POST {review}/leave",
    "GET {review}/risks",
    "GET {review}/risks/{risk_id}/history",
    "GET {round}/members",
    "GET {round}/risks",
    "POST {round}/risks",
    "GET {round}/responses",
    "PUT {round}/responses",
    "DELETE {round}/responses/{risk_id}",
    "POST {round}/submit",
    "GET {round}/results",
    "GET {round}/stream",
]
OWNER_ROUTES = [
    "PATCH {review}",
    "POST {review}/archive",
    "POST {review}/reset-join-code",
    "POST {review}/risks/{risk_id}/retire",
    "POST {review}/risks/{risk_id}/restore",
    "POST {review}/rounds",
    "DELETE {member}",
    "POST {round}/close",
    "POST {round}/reopen",
]


async def call_route(team, account, route):
    method, path = route.format(
        review=team.review_path,
        round=team.round_path,
        risk_id=team.risk_ids[0],
        member=await get_member_path(team, team.members[2].email),
    ).split()
    return await account.request(method, path)


@pytest.mark.parametrize("route", MEMBER_ROUTES + OWNER_ROUTES)
async def test_review_is_hidden_from_user_who_has_not_joined(team, account, session, route):
    await insert_invitations(session, team, [account.email])

    assert read_error(await call_route(team, account, route)) == (404, "not_found")


@pytest.mark.parametrize("route", OWNER_ROUTES)
async def test_owner_route_is_forbidden_to_participant(team, route):
    assert read_error(await call_route(team, team.participant, route)) == (403, "forbidden")
