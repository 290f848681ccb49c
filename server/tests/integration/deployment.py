import json
from collections import Counter
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Barrier
from typing import Any

import requests
from django.db import connection
from websockets.sync.client import ClientConnection, connect

from community.services.identities import create_identity
from tests.processes import (
    CELERY_COMMAND,
    build_environment,
    build_headers,
    run_asgi_workers,
    run_process,
)

TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Deployment:
    """Two ASGI workers and a Celery worker with the production settings, on the test database."""

    worker_urls: list[str]
    environment: dict[str, str]
    log_path: Path
    mail_directory: Path

    def send_request(
        self, method: str, path: str, token: str | None = None, worker_index: int = 0, **options
    ) -> requests.Response:
        url = self.worker_urls[worker_index % len(self.worker_urls)] + path
        headers = build_headers(token) | options.pop("headers", {})
        return requests.request(method, url, headers=headers, timeout=TIMEOUT_SECONDS, **options)

    def send_concurrently(
        self, method: str, path: str, tokens: list[str | None], **options
    ) -> Counter[int]:
        """Send one request per token at once, alternating workers, and count the statuses."""
        barrier = Barrier(len(tokens))

        def send_one(index: int) -> int:
            barrier.wait()
            return self.send_request(method, path, tokens[index], index, **options).status_code

        with ThreadPoolExecutor(len(tokens)) as executor:
            return Counter(executor.map(send_one, range(len(tokens))))

    def create_post(self, token: str | None = None, body: str = "Holding steady.") -> str:
        response = self.send_request("POST", "/posts", token or create_token(), json={"body": body})
        assert response.status_code == 201
        return response.json()["id"]

    def hide_post(self, post_id: str) -> None:
        for _ in range(3):
            response = self.send_request("POST", f"/posts/{post_id}/report", create_token())
            assert response.status_code == 204

    def open_websocket(self, worker_index: int = 1, path: str = "/events") -> Any:
        url = self.worker_urls[worker_index].replace("http", "ws") + path
        return connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS)

    def count_mail_mentions(self, post_id: str) -> int:
        return sum(path.read_text().count(post_id) for path in self.mail_directory.glob("*"))


def create_token() -> str:
    return create_identity().key


def receive_event(websocket: ClientConnection) -> dict[str, Any]:
    return json.loads(websocket.recv(timeout=TIMEOUT_SECONDS))


@contextmanager
def run_deployment(directory: Path, **overrides: str) -> Iterator[Deployment]:
    log_path, mail_directory = directory / "server.log", directory / "mail"
    environment = build_environment(
        connection.settings_dict["NAME"], EMAIL_URL=f"filemail:///{mail_directory}", **overrides
    )
    celery_command = [*CELERY_COMMAND, "worker", "--concurrency", "1", "--without-mingle"]
    with (
        run_process(celery_command, directory / "celery.log", environment),
        run_asgi_workers(environment, log_path) as worker_urls,
    ):
        yield Deployment(worker_urls, environment, log_path, mail_directory)
