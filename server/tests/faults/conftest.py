"""Two server processes share the test database and SMTP sink with the in-process app.

Tests set up and read data through the in-process app, and cause faults in the processes.
"""

import asyncio
import signal

import pytest

from tests.support.processes import ServerProcess


@pytest.fixture(scope="session")
async def server_processes(settings, tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("server_logs")
    servers = [ServerProcess(name, settings, log_directory) for name in ("first", "second")]
    yield servers
    await asyncio.gather(*(server.stop_process(signal.SIGKILL) for server in servers))


@pytest.fixture
async def servers(server_processes):
    await asyncio.gather(*(server.ensure_running() for server in server_processes))
    return server_processes


@pytest.fixture
def server(servers):
    return servers[0]


@pytest.fixture
def other_server(servers):
    return servers[1]
