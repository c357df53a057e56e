import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager

from httpx import AsyncClient, Limits
from sqlalchemy import text

from tests.support.database import SERVER_DIRECTORY
from tests.support.polling import wait_until

TIMEOUT_SECONDS = 60
LISTENING_PATTERN = re.compile(r"running on http://127\.0\.0\.1:(\d+) ")
TERMINATE_BACKENDS_QUERY = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :application_name"
)


class ServerProcess:
    """`uvicorn riskdeck.main:app` in a child process, on a loopback port that survives restarts."""

    def __init__(self, name, settings, log_directory):
        self._name = name
        self._port = 0
        self._process = None
        self._log_path = log_directory / f"{name}.log"
        self._environment = {
            **os.environ,
            **{key.upper(): str(value or "") for key, value in settings},
            "PGAPPNAME": name,
        }
        # Without keep-alive, no request reuses a connection to a process that has stopped.
        self._client = AsyncClient(
            limits=Limits(max_keepalive_connections=0), timeout=TIMEOUT_SECONDS, trust_env=False
        )

    @property
    def url(self):
        return f"http://127.0.0.1:{self._port}"

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    async def ensure_running(self):
        if self.is_running:
            return
        self._spawn_process()
        await wait_until(lambda: self._find_port() or not self.is_running, TIMEOUT_SECONDS)
        assert self.is_running, self._log_path.read_text()
        self._port = self._find_port()

    async def stop_process(self, signal_number):
        self._process.send_signal(signal_number)
        await wait_until(lambda: not self.is_running, TIMEOUT_SECONDS)

    @contextmanager
    def suspend_process(self):
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)

    async def terminate_database_connections(self, session):
        rows = await session.exec(TERMINATE_BACKENDS_QUERY, params={"application_name": self._name})
        assert rows.all(), f"{self._name} had no database connection"

    async def send_post(self, account, path, body=None):
        return await self._client.post(self.url + path, json=body, headers=account.headers)

    def _spawn_process(self):
        command = [sys.executable, "-m", "uvicorn", "riskdeck.main:app"]
        with self._log_path.open("w") as log_file:
            self._process = subprocess.Popen(
                [*command, "--workers=1", "--host=127.0.0.1", f"--port={self._port}"],
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stderr=log_file,
            )

    def _find_port(self):
        match = LISTENING_PATTERN.search(self._log_path.read_text())
        return int(match[1]) if match else None
