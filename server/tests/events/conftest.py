from contextlib import AsyncExitStack

import pytest

from tests.support.streams import connect_stream, serve_app


@pytest.fixture(scope="module")
async def server_url(running_app):
    async with serve_app(running_app) as url:
        yield url


@pytest.fixture
async def open_stream(server_url):
    """Opens a stream of the team's current round, and reads its two initial events."""
    async with AsyncExitStack() as stack:

        async def open_initialized_stream(team, account):
            connection = connect_stream(server_url, account, team.round_id)
            stream = await stack.enter_async_context(connection)
            await stream.read_initial_events()
            return stream

        yield open_initialized_stream
