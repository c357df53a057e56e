import signal

import pytest

from tests.support.streams import connect_stream


@pytest.fixture
async def stream(team, server):
    """The owner's stream from `server`, after its initial events."""
    async with connect_stream(server.url, team.owner, team.round_id) as stream:
        await stream.read_initial_events()
        yield stream


async def submit_rating(server, team, account):
    await team.put_answers(account, (4, 5))
    (await server.send_post(account, f"{team.round_path}/submit")).raise_for_status()


async def test_submission_on_another_process_sends_progress(team, stream, other_server):
    await submit_rating(other_server, team, team.participant)

    assert await stream.read_until("progress", submittedCount=1) == await team.get_round()


async def test_publication_on_another_process_sends_results(team, stream, other_server):
    for account in team.members:
        await submit_rating(other_server, team, account)

    assert (await stream.read_until("results"))["risks"][0]["score"] == 20


async def test_stream_reconnected_after_restart_is_current_and_live(
    team, stream, server, other_server
):
    await server.stop_process(signal.SIGTERM)
    await submit_rating(other_server, team, team.participant)
    await server.ensure_running()

    async with connect_stream(server.url, team.owner, team.round_id) as new_stream:
        assert (await new_stream.read_initial_events())["progress"]["submittedCount"] == 1
        await submit_rating(other_server, team, team.owner)
        assert await new_stream.read_until("progress", submittedCount=2) == await team.get_round()


async def test_stream_catches_up_on_notification_sent_while_disconnected(
    team, stream, server, other_server, session
):
    # A suspended process cannot reconnect, so it is certain to miss the notification.
    with server.suspend_process():
        await server.terminate_database_connections(session)
        await submit_rating(other_server, team, team.participant)

    assert await stream.read_until("progress", submittedCount=1) == await team.get_round()


async def test_stream_is_live_again_after_reconnecting_to_database(
    team, stream, server, other_server, session
):
    await server.terminate_database_connections(session)
    # Reconnecting sends progress.
    await stream.read_until("progress")

    await submit_rating(other_server, team, team.participant)

    assert await stream.read_until("progress", submittedCount=1) == await team.get_round()
