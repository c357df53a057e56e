import asyncio
import re
import socket

import httpx
import pytest

from tests.support.streams import EVENT_TIMEOUT_SECONDS, connect_stream

# These make a `results` event of about 600 kB, which overflows the stalled connection's buffers.
LONG_TITLES = [f"{number} {'险' * 115}" for number in range(1_000)]
READ_BUFFER_SIZE = 10_000_000


@pytest.fixture
async def team(create_team):
    return await create_team(risk_titles=LONG_TITLES)


@pytest.fixture
async def stalled_socket(team, server):
    """A stream whose client stops reading during the first `results` event."""
    url = httpx.URL(server.url)
    request = (
        f"GET {team.round_path}/stream HTTP/1.1\r\nHost: {url.host}\r\n"
        f"Authorization: {team.participant.headers['Authorization']}\r\n\r\n"
    )
    with socket.socket() as client_socket:
        client_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 16_384)
        # The kernel sizes the server's send buffer by the segment size, which is huge on loopback.
        client_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_MAXSEG, 512)
        client_socket.settimeout(EVENT_TIMEOUT_SECONDS)
        client_socket.connect((url.host, url.port))
        client_socket.sendall(request.encode())
        with client_socket.makefile("rb", buffering=0) as lines:
            assert b"event: results\r\n" in lines
        yield client_socket


async def submit_while_streaming(team, server):
    """Submit for each member, once a healthy stream shows the last one. Return its results."""
    async with connect_stream(server.url, team.owner, team.round_id) as stream:
        await stream.read_initial_events()
        for submitted_count, account in enumerate(team.members, start=1):
            await team.submit_answers(account, (4, 5))
            await stream.read_until("progress", submittedCount=submitted_count)
        return await stream.read_until("results")


async def test_stalled_client_does_not_block_other_streams(team, server, stalled_socket):
    results = await submit_while_streaming(team, server)

    assert results["publishedSubmissionCount"] == 3


async def test_resumed_client_skips_to_latest_progress(team, server, stalled_socket):
    await submit_while_streaming(team, server)

    reader, writer = await asyncio.open_connection(sock=stalled_socket, limit=READ_BUFFER_SIZE)
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        content = await reader.readuntil(b'"submittedCount":3')
    writer.close()
    await writer.wait_closed()

    assert b"2" not in re.findall(rb'"submittedCount":(\d)', content)
