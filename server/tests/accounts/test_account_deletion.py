import pytest

from riskdeck.responses.models import RiskResponse, Submission
from tests.support.accounts import read_error, read_json
from tests.support.actions import create_action
from tests.support.invitations import post_invites
from tests.support.members import get_member_id
from tests.support.rows import dump_database, read_column
from tests.support.sign_in import post_code_request, sign_in
from tests.support.streams import connect_stream, serve_app


async def delete_account(account):
    assert (await account.delete("/me")).status_code == 204


@pytest.fixture
async def active_account(create_account, create_team):
    """An account that has used every feature that stores an address, a name or a user id."""
    account = await create_account("zelda.quill@example.com", "Zelda Quill")
    read_json(await post_code_request(account, account.email))
    await account.post("/reviews/join", json={"code": "WRONG1"})

    owned_team = await create_team(owner=account)
    await account.post_json("/libraries", {"name": "Own", "risks": [{"title": "Fire"}]})
    await account.post_json(f"{owned_team.round_path}/remind")
    read_json(await post_invites(owned_team, "sam@example.com"))

    inviting_team = await create_team()
    read_json(await post_invites(inviting_team, account.email))

    joined_team = await create_team()
    await joined_team.add_member(account)
    await joined_team.add_risk(account, "Late permit")
    await joined_team.submit_answers(account, (4, 5))
    await account.post_json(f"{joined_team.round_path}/email")
    member_id = await get_member_id(joined_team, account.email)
    await create_action(joined_team, account, assigneeId=member_id)

    former_team = await create_team()
    await former_team.add_member(account)
    await former_team.submit_answers(account, (2, 2))
    await account.post_json(f"{former_team.review_path}/leave")

    archived_team = await create_team()
    await archived_team.add_member(account)
    await archived_team.owner.post_json(f"{archived_team.review_path}/archive")
    return account


async def test_no_table_keeps_address_name_or_user_id(active_account, session):
    identifiers = ["zelda.quill", "Zelda Quill", str(active_account.id)]
    dump_before = await dump_database(session)

    await delete_account(active_account)

    dump_after = await dump_database(session)
    assert [identifier for identifier in identifiers if identifier in dump_before] == identifiers
    assert [identifier for identifier in identifiers if identifier in dump_after] == []


async def test_deletion_ends_sessions_on_other_devices(account, client, smtp_sink):
    await sign_in(client, smtp_sink, account.email)

    await delete_account(account)

    assert read_error(await client.get("/me")) == (401, "unauthorized")


async def test_same_address_starts_again_with_empty_account(team, client, smtp_sink):
    await delete_account(team.owner)

    await sign_in(client, smtp_sink, team.owner.email)

    assert (await client.get("/reviews")).json() == []
    assert (await client.get("/invitations")).json() == []


async def test_owned_review_is_archived_and_stays_readable(team):
    await delete_account(team.owner)

    review = await team.participant.get_json(team.review_path)
    assert (review["status"], review["joinCode"]) == ("archived", None)
    assert review["currentRound"]["status"] == "closed"


async def test_library_is_deleted_and_its_snapshot_stays(team):
    await delete_account(team.owner)

    assert (await team.participant.get_json(team.review_path))["libraryId"] is None
    assert len(await team.participant.get_json(f"{team.round_path}/risks")) == 3


async def test_drafts_are_deleted(team, session):
    read_json(await team.put_answers(team.participant, (4, 5)))

    await delete_account(team.participant)

    assert await read_column(session, RiskResponse.risk_id) == []


@pytest.mark.parametrize("member_index", [1, 2], ids=["submitted", "not submitted"])
async def test_closed_round_keeps_its_figures_and_counts(team, member_index):
    await team.submit_answers(team.owner, (4, 5))
    await team.submit_answers(team.participant, (2, 3))
    closed_round = await team.close_round()
    results = await team.get_results()

    await delete_account(team.members[member_index])

    assert await team.get_round() == closed_round
    assert await team.get_results() == results


async def test_submission_still_counts_in_later_publication(team):
    await team.submit_answers(team.participant, (2, 3))
    await delete_account(team.participant)

    await team.submit_answers(team.owner, (4, 5))
    await team.close_round()

    top_risk = (await team.get_results())["risks"][0]
    assert (top_risk["raterCount"], top_risk["score"]) == (2, 12)


async def test_submissions_get_a_different_random_id_in_each_round(team, session):
    await team.submit_answers(team.participant, (2, 3))
    await team.close_round()
    await team.start_next_round()
    await team.submit_answers(team.participant, (2, 3))

    await delete_account(team.participant)

    assert len(set(await read_column(session, Submission.user_id)) - {team.participant.id}) == 2


async def test_deletion_ends_open_stream(app, team):
    async with serve_app(app) as url, connect_stream(url, team.owner, team.round_id) as stream:
        await stream.read_initial_events()

        await delete_account(team.owner)

        assert await stream.read_remaining_events() == []
