import asyncio

import pytest

from riskdeck.database import DEFAULT_POOL_SIZE
from tests.support.polling import wait_until


@pytest.mark.parametrize(
    "build_post",
    [
        lambda _team, address: ("/auth/code", {"email": address}),
        lambda team, address: (f"{team.review_path}/invites", {"emails": [address]}),
        lambda team, _address: (f"{team.round_path}/email", None),
    ],
    ids=["sign-in code", "invite", "matrix"],
)
async def test_submission_succeeds_while_emails_hang(create_team, server, smtp_sink, build_post):
    # One email per member would exhaust the pool if each held a connection.
    team = await create_team(member_count=DEFAULT_POOL_SIZE + 1)
    smtp_sink.hang_connections()
    email_tasks = [
        asyncio.create_task(server.send_post(account, *build_post(team, f"new.{account.email}")))
        for account in team.members
    ]
    await wait_until(lambda: smtp_sink.hanging_count == len(email_tasks))

    response = await server.send_post(team.participant, f"{team.round_path}/submit")

    assert response.status_code == 200
    assert not any(task.done() for task in email_tasks)
    smtp_sink.accept_messages()
    await asyncio.gather(*email_tasks)
