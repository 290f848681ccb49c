"""Starts real server processes on free loopback ports, for integration tests and benchmarks."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from urllib.parse import urlsplit

from redis import Redis

from tests.environment import SERVER_ENVIRONMENT

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
# The options that docs/server.md recommends.
UVICORN_COMMAND = [
    *(sys.executable, "-m", "uvicorn", "config.asgi:application"),
    *("--lifespan", "off", "--no-proxy-headers"),
    *("--ws-max-size", "1024", "--ws-per-message-deflate", "false"),
]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "config"]


def build_headers(token: str | None = None) -> dict[str, str]:
    """Return the headers of a request that has passed a deployment's TLS proxy."""
    authorization = {"Authorization": f"Bearer {token}"} if token else {}
    return {"X-Forwarded-Proto": "https", **authorization}


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} s.")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def build_database_url(database_name: str) -> str:
    url = urlsplit(SERVER_ENVIRONMENT["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


def build_environment(database_name: str, **overrides: str) -> dict[str, str]:
    return {
        **os.environ,
        **SERVER_ENVIRONMENT,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": build_database_url(database_name),
        "PGAPPNAME": "evenkeel-server",
        "REDIS_KEY_PREFIX": f"evenkeel-test-{secrets.token_hex(6)}",
        **overrides,
    }


def delete_redis_keys(environment: dict[str, str]) -> None:
    with Redis.from_url(environment["REDIS_URL"]) as redis:
        for key in redis.scan_iter(f"{environment['REDIS_KEY_PREFIX']}*"):
            redis.delete(key)


@contextmanager
def run_process(
    command: list[str], log_path: Path, environment: dict[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file
        )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(timeout=20)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_asgi_workers(environment: dict[str, str], log_path: Path) -> Iterator[list[str]]:
    """Run two workers and yield their URLs. Separate ports let a caller choose the worker."""
    ports = [find_free_port(), find_free_port()]
    with ExitStack() as stack:
        commands = [[*UVICORN_COMMAND, "--port", str(port)] for port in ports]
        processes = [
            stack.enter_context(run_process(command, log_path, environment)) for command in commands
        ]

        def are_workers_listening() -> bool:
            if any(process.poll() is not None for process in processes):
                raise RuntimeError(f"An ASGI worker exited:\n{log_path.read_text()}")
            return all(map(is_port_open, ports))

        wait_until(are_workers_listening)
        yield [f"http://127.0.0.1:{port}" for port in ports]
