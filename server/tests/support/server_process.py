"""Runs the `foredue` command in a process of its own."""

import os
import secrets
import signal
import subprocess
import sys
from contextlib import asynccontextmanager

import httpx

from tests.support.api import Api
from tests.support.ports import find_free_port
from tests.support.waiting import wait_until


def build_environment(database_url, attachment_directory, smtp_port):
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "6",
        "JWT_SECRET": secrets.token_hex(32),
        "PUBLIC_URL": "https://api.example.com",
        "ATTACHMENT_DIRECTORY": str(attachment_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM": "Foredue <foredue@example.com>",
    }


def create_http_client():
    return httpx.AsyncClient(timeout=60, trust_env=False)


class ServerProcess:
    def __init__(self, environment, log_path, http, mailbox, worker_count):
        self.environment = environment
        self.log_path = log_path
        self.worker_count = worker_count
        self.port = find_free_port()
        self.api = Api(f"http://127.0.0.1:{self.port}", http, mailbox)
        self.process = None

    async def start(self):
        arguments = ["serve", "--port", str(self.port), "--workers", str(self.worker_count)]
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(  # noqa: ASYNC220
                [sys.executable, "-m", "foredue", *arguments],
                env={**os.environ, **self.environment},
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        await self.wait_until_healthy()

    async def wait_until_healthy(self):
        async def is_healthy():
            assert self.process.poll() is None, self.log_path.read_text()
            try:
                return (await self.api.create_anonymous_client().get("/health")).is_success
            except httpx.TransportError:
                return False

        await wait_until(is_healthy)

    def kill(self):
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


@asynccontextmanager
async def run_server_process(environment, log_path, mailbox=None, *, worker_count=1):
    async with create_http_client() as http:
        server = ServerProcess(environment, log_path, http, mailbox, worker_count)
        try:
            await server.start()
            yield server
        finally:
            server.kill()
