import socket
from urllib.parse import urlsplit

import pytest
from django.db import connection
from websockets.exceptions import InvalidStatus

from community.models import Identity
from tests.helpers import get_error
from tests.integration.deployment import TIMEOUT_SECONDS, create_token, receive_event
from tests.processes import wait_until


def test_event_crosses_workers(deployment):
    with deployment.open_websocket(worker_index=1) as websocket:
        post_id = deployment.create_post()
        assert receive_event(websocket)["post"]["id"] == post_id


def test_burst_of_events_arrives_complete(deployment):
    path = f"/posts/{deployment.create_post()}/reactions/heart"
    with deployment.open_websocket() as websocket:
        deployment.send_concurrently("PUT", path, [create_token() for _ in range(120)])
        versions = [receive_event(websocket)["reactionVersion"] for _ in range(120)]
    assert sorted(versions) == list(range(1, 121))


def test_idle_websocket_outlives_the_redis_timeout(deployment):
    with deployment.open_websocket() as websocket:
        with pytest.raises(TimeoutError):
            websocket.recv(timeout=1.5)
        post_id = deployment.create_post()
        assert receive_event(websocket)["post"]["id"] == post_id


def test_client_messages_are_not_broadcast(deployment):
    with deployment.open_websocket() as websocket:
        websocket.send('{"type": "event.broadcast", "text": "{}"}')
        deployment.create_post()
        assert receive_event(websocket)["type"] == "post.created"


def test_unknown_websocket_path_is_refused(deployment):
    with pytest.raises(InvalidStatus, match="403"), deployment.open_websocket(path="/other"):
        pass


def test_celery_worker_mails_about_a_hidden_post(deployment):
    post_id = deployment.create_post()
    deployment.hide_post(post_id)
    wait_until(lambda: deployment.count_mail_mentions(post_id) == 1)


def test_celery_worker_purges_a_deleted_identity(deployment):
    deployment.send_request("DELETE", "/community/identity", create_token())
    wait_until(lambda: not Identity.objects.exists())


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_gets_413(deployment, is_chunked):
    body = b" " * (16 * 1024 + 1)
    response = deployment.send_request("POST", "/posts", data=iter([body]) if is_chunked else body)
    assert get_error(response) == (413, "body_too_large")


def test_oversized_body_is_refused_before_it_is_complete(deployment):
    url = urlsplit(deployment.worker_urls[0])
    with socket.create_connection((url.hostname, url.port), TIMEOUT_SECONDS) as client:
        head = b"POST /posts HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Length: 20000000\r\n\r\n"
        client.sendall(head + b" " * 20_000)
        assert client.recv(1024).startswith(b"HTTP/1.1 413")


@pytest.mark.parametrize("parameter", ["charset=hex", "name*=unknown-encoding''%41"])
def test_content_type_parameter_is_ignored(deployment, parameter):
    headers = {"Content-Type": f"application/json; {parameter}"}
    response = deployment.send_request(
        "POST", "/posts?unused=%ff", create_token(), headers=headers, data='{"body": "é"}'.encode()
    )
    assert (response.status_code, response.json()["body"]) == (201, "é")


def test_nul_in_the_query_gets_400(deployment):
    response = deployment.send_request("GET", "/health?handle=%00")
    assert get_error(response) == (400, "invalid_request")


def test_header_with_underscores_does_not_change_the_client_address(deployment):
    for index in range(21):
        headers = {"X-Forwarded-For": "192.0.2.88", "X_Forwarded_For": f"198.51.100.{index}"}
        response = deployment.send_request("POST", "/community/identity", headers=headers)
    assert get_error(response) == (429, "identity_rate_limited")


def test_requests_succeed_after_database_connections_drop(deployment):
    deployment.send_request("GET", "/posts")
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = %s",
            [deployment.environment["PGAPPNAME"]],
        )
        assert cursor.rowcount > 0
    assert deployment.send_request("GET", "/posts").status_code == 200


def test_admin_stylesheet_is_served(deployment):
    assert deployment.send_request("GET", "/static/admin/css/base.css").status_code == 200


def test_log_has_no_address_token_or_post_text(deployment):
    token = create_token()
    with deployment.open_websocket():
        deployment.create_post(token, "Private words")
    deployment.send_request("GET", "/Private words", token)
    deployment.send_request("POST", "/posts", token, json={"body": "Private words example.com"})
    log = deployment.log_path.read_text()
    # Uvicorn prints its own address at start.
    for worker_url in deployment.worker_urls:
        log = log.replace(worker_url, "")
    assert [text for text in ("127.0.0.1", token, "Private") if text in log] == []
