import logging
from unittest.mock import patch

import pytest
from django.db import IntegrityError, OperationalError

from community import tasks
from community.errors import HTTP_STATUS_BY_CODE, ErrorCode
from config.log_formatter import RedactingFormatter
from tests.helpers import get_error


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"{", "malformed_json"),
        (b"\xff\xfe", "malformed_json"),
        (b'{"body": NaN}', "malformed_json"),
        pytest.param(b"[" * 8000 + b"]" * 8000, "malformed_json", id="deep-nesting"),
        pytest.param(b"1" * 5000, "malformed_json", id="huge-integer"),
        (b"", "invalid_request"),
        (b"[]", "invalid_request"),
        (b"null", "invalid_request"),
        (b'{"body": "\\ud800"}', "invalid_request"),
        (b'{"body": "a", "tag": "\\ud800"}', "invalid_request"),
    ],
)
def test_bad_body_gets_400(author, content, expected_code):
    response = author.post("/posts", content, content_type="application/json")
    assert get_error(response) == (400, expected_code)


@pytest.mark.parametrize("content_type", ["text/plain", "application/x-www-form-urlencoded"])
def test_other_media_type_gets_415(author, content_type):
    response = author.post("/posts", "body=a", content_type=content_type)
    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("path", ["/unknown", "/posts/", "/posts/123", "/community/mutes/%00"])
def test_unknown_path_gets_404(author, path):
    assert get_error(author.get(path)) == (404, "not_found")


def test_unsupported_method_gets_405(author):
    assert get_error(author.patch("/posts")) == (405, "method_not_allowed")


def test_unsupported_accept_gets_406(guest):
    assert get_error(guest.get("/posts", HTTP_ACCEPT="text/html")) == (406, "not_acceptable")


def test_unknown_host_gets_400(guest):
    assert get_error(guest.get("/posts", HTTP_HOST="other.example")) == (400, "invalid_request")


@pytest.mark.parametrize("header", ["Bearer", "Bearer a b", "Bearer é", "Token abc"])
def test_malformed_authorization_gets_401(guest, header):
    response = guest.get("/community/mutes", HTTP_AUTHORIZATION=header)
    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize(
    ("exception", "expected_error"),
    [(OperationalError, (503, "service_unavailable")), (RuntimeError, (500, "server_error"))],
)
def test_internal_failure_has_the_error_shape(guest, exception, expected_error):
    guest.raise_request_exception = False
    with patch("community.views.posts.get_feed_posts", side_effect=exception):
        assert get_error(guest.get("/posts")) == expected_error


def test_every_code_has_a_status():
    assert set(HTTP_STATUS_BY_CODE) == set(ErrorCode)


def test_logged_exception_omits_its_message():
    record = logging.makeLogRecord({"exc_info": (ValueError, ValueError("post text"), None)})
    line = RedactingFormatter().format(record)
    assert "ValueError" in line
    assert "post text" not in line


def test_logged_task_failure_omits_the_exception_message(caplog):
    error = IntegrityError("Failing row contains (post text)")
    with patch("community.services.notifications.send_hidden_post_notice", side_effect=error):
        tasks.sweep_moderation_queue.apply()
    [record] = caplog.records
    assert "post text" not in RedactingFormatter().format(record)
