"""These tests stop and start a Redis server of their own."""

import subprocess
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

import pytest
from redis import Redis
from websockets.exceptions import InvalidStatus

from community.models import Identity
from tests.integration.deployment import Deployment, create_token, receive_event, run_deployment
from tests.processes import (
    CELERY_COMMAND,
    SERVER_DIRECTORY,
    find_free_port,
    is_port_open,
    run_process,
    wait_until,
)

REDIS_PORT = find_free_port()


@contextmanager
def run_redis(deployment: Deployment) -> Iterator[None]:
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(REDIS_PORT), "--save", ""]
    with run_process(command, deployment.log_path.with_name("redis.log")):
        wait_until(lambda: is_port_open(REDIS_PORT))
        yield


@pytest.fixture(scope="module")
def deployment(django_db_setup, tmp_path_factory) -> Iterator[Deployment]:
    """A deployment whose Redis is stopped except inside `run_redis`."""
    redis_url = f"redis://127.0.0.1:{REDIS_PORT}/0"
    with run_deployment(tmp_path_factory.mktemp("outage"), REDIS_URL=redis_url) as running:
        yield running


def test_posting_and_reading_work(deployment):
    post_id = deployment.create_post()
    feed = deployment.send_request("GET", "/posts", worker_index=1).json()
    assert [post["id"] for post in feed["results"]] == [post_id]


def test_identity_deletion_works(deployment):
    token = create_token()
    post_id = deployment.create_post(token)
    assert deployment.send_request("DELETE", "/community/identity", token).status_code == 204
    assert deployment.send_request("GET", f"/posts/{post_id}").json()["handle"] == "deleted user"


def test_identity_creation_works_and_stays_limited(deployment):
    statuses = [
        deployment.send_request("POST", "/community/identity").status_code for _ in range(21)
    ]
    assert statuses == [201] * 20 + [429]


def test_websocket_is_refused(deployment):
    with pytest.raises(InvalidStatus), deployment.open_websocket():
        pass


def test_periodic_tasks_do_the_work_that_could_not_be_queued(deployment):
    post_id = deployment.create_post()
    deployment.hide_post(post_id)
    deployment.send_request("DELETE", "/community/identity", create_token())
    assert Identity.objects.filter(is_active=False).exists()

    with run_redis(deployment):
        for task_name in ("sweep_moderation_queue", "purge_deleted_identities"):
            command = [*CELERY_COMMAND, "call", f"community.tasks.{task_name}"]
            subprocess.run(command, cwd=SERVER_DIRECTORY, env=deployment.environment, check=True)
        wait_until(lambda: deployment.count_mail_mentions(post_id) == 1)
        wait_until(lambda: not Identity.objects.filter(is_active=False).exists())


def test_open_websocket_receives_events_after_a_redis_restart(deployment):
    with ExitStack() as stack:
        with run_redis(deployment):
            websocket = stack.enter_context(deployment.open_websocket())
        with run_redis(deployment), Redis(port=REDIS_PORT) as redis:
            wait_until(lambda: redis.pubsub_channels("*__group__*"))
            post_id = deployment.create_post()
            assert receive_event(websocket)["post"]["id"] == post_id
