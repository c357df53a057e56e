import asyncio

from tests.support.accounts import read_error
from tests.support.teams import build_review_input, insert_library


async def test_library_of_active_review_cannot_be_deleted(team):
    response = await team.owner.delete(f"/libraries/{team.library_id}")

    assert read_error(response) == (409, "library_in_use")
    assert response.json()["detail"] == "Library in use"
    assert (await team.owner.get_json(f"/libraries/{team.library_id}"))["riskCount"] == 3


async def test_archived_review_keeps_its_snapshot_when_library_is_deleted(team):
    await team.owner.post_json(f"{team.review_path}/archive")

    response = await team.owner.delete(f"/libraries/{team.library_id}")

    assert response.status_code == 204
    assert (await team.get_review())["libraryId"] is None
    assert len(await team.get_deck()) == 3


async def test_concurrent_deletion_and_review_creation_never_both_succeed(account, session_factory):
    for _ in range(10):
        library_id = await insert_library(session_factory, account, ["Fire"])

        creation, deletion = await asyncio.gather(
            account.post("/reviews", json=build_review_input(library_id)),
            account.delete(f"/libraries/{library_id}"),
        )

        assert (creation.status_code, deletion.status_code) in [(200, 409), (404, 204)]
