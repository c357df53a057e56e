"""Two requests that exclude each other reach different server processes at the same time."""

from uuid import uuid4

import pytest

from riskdeck.accounts.models import UserSession
from riskdeck.libraries.models import RiskItem
from riskdeck.mail.models import EmailLog
from riskdeck.members.models import ReviewMember
from riskdeck.responses.models import Submission
from riskdeck.rounds.models import Round
from tests.support.accounts import read_error, read_json
from tests.support.invitations import build_addresses
from tests.support.locks import race_writes
from tests.support.members import insert_invitations
from tests.support.sign_in import request_code


@pytest.fixture
def race_posts(server, other_server, session_factory):
    """Each post is an account, a path and an optional body. The first post must succeed."""

    async def race(model, first_post, second_post):
        first_response, second_response = await race_writes(
            session_factory,
            model,
            server.send_post(*first_post),
            other_server.send_post(*second_post),
        )
        read_json(first_response)
        return second_response

    return race


async def test_submission_during_close_is_refused(team, race_posts):
    response = await race_posts(
        Submission,
        (team.owner, f"{team.round_path}/close"),
        (team.participant, f"{team.round_path}/submit"),
    )

    assert read_error(response) == (409, "round_closed")
    assert await team.get_progress() == (0, 3)


async def test_close_during_submission_publishes_it(team, race_posts):
    await team.put_answers(team.participant, (4, 5))

    await race_posts(
        Submission,
        (team.participant, f"{team.round_path}/submit"),
        (team.owner, f"{team.round_path}/close"),
    )

    assert (await team.get_first_risk_result())["score"] == 20


async def test_next_round_starts_once(team, race_posts):
    await team.close_round()
    post = (team.owner, f"{team.review_path}/rounds")

    response = await race_posts(Round, post, post)

    assert read_error(response) == (409, "round_still_open")
    assert (await team.get_round())["number"] == 2


async def test_only_one_joiner_becomes_200th_member(team, create_account, session, race_posts):
    await insert_invitations(session, team, build_addresses(196))

    response = await race_posts(
        ReviewMember,
        (await create_account(), "/reviews/join", {"code": team.join_code}),
        (await create_account(), "/reviews/join", {"code": team.join_code}),
    )

    assert read_error(response) == (409, "review_full")
    assert len((await team.get_review())["members"]) == 200


async def test_only_one_request_sends_fifth_matrix_email(team, smtp_sink, race_posts):
    email_path = f"{team.round_path}/email"
    for _ in range(4):
        await team.owner.post_json(email_path)

    response = await race_posts(EmailLog, (team.owner, email_path), (team.owner, email_path))

    assert read_error(response) == (429, "email_limit_reached")
    assert len(smtp_sink.messages) == 5


async def test_sign_in_code_works_once(client, smtp_sink, race_posts):
    code = await request_code(client, smtp_sink, "ada@example.com")
    post = (client, "/auth/verify", {"email": "ada@example.com", "code": code})

    response = await race_posts(UserSession, post, post)

    assert read_error(response) == (401, "code_not_valid")


async def test_title_added_twice_points_to_first_risk(team, race_posts):
    first_id, second_id = str(uuid4()), str(uuid4())

    response = await race_posts(
        RiskItem,
        (team.owner, f"{team.round_path}/risks", {"id": first_id, "title": "Flood"}),
        (team.participant, f"{team.round_path}/risks", {"id": second_id, "title": " FLOOD "}),
    )

    assert read_error(response) == (409, "duplicate_title")
    assert response.json()["existingRiskId"] == first_id
