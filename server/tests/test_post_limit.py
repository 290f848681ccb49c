from datetime import timedelta

import pytest

from tests.helpers import get_error


@pytest.fixture
def post_ids(author, time_machine) -> list[str]:
    """Five posts, ten minutes apart. The clock stops 50 minutes after the first."""
    time_machine.move_to("2026-03-14T10:00:00Z", tick=False)
    ids = []
    for _ in range(5):
        ids.append(author.send_post().json()["id"])
        time_machine.shift(timedelta(minutes=10))
    return ids


def test_sixth_post_is_refused(author, post_ids):
    assert get_error(author.send_post()) == (429, "post_rate_limited")


def test_refusal_says_when_to_retry(author, post_ids):
    response = author.send_post()
    assert (response.json()["retryAfterSeconds"], response["Retry-After"]) == (600, "600")


def test_one_post_is_allowed_when_the_oldest_leaves_the_window(author, post_ids, time_machine):
    time_machine.shift(600)
    assert [author.send_post().status_code for _ in range(2)] == [201, 429]


def test_limit_is_per_identity(reader, post_ids):
    assert reader.send_post().status_code == 201


def test_deletion_does_not_refund(author, post_ids):
    author.delete(f"/posts/{post_ids[0]}")
    assert author.send_post().status_code == 429


def test_retry_succeeds_at_the_limit(author, post_ids):
    assert author.send_post(id=post_ids[-1]).status_code == 200


def test_replies_count(reader, post):
    for _ in range(5):
        reader.send_reply(post.id)
    assert reader.send_post().status_code == 429


@pytest.mark.parametrize("refused_body", ["", "see example.com"])
def test_refused_posts_do_not_count(author, refused_body):
    for _ in range(5):
        author.send_post(refused_body)
    assert author.send_post().status_code == 201
