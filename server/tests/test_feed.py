from datetime import timedelta

import pytest
from django.utils import timezone

from tests.helpers import collect_post_ids, get_error, get_feed


def test_empty_feed(guest):
    assert guest.get("/posts").json() == {"results": [], "next": None}


def test_pages_run_from_newest_to_oldest(author, guest):
    now = timezone.now()
    posts = [author.store_post(created_at=now - timedelta(minutes=age)) for age in range(45)]
    assert collect_post_ids(guest, "/posts", "before") == [str(post.id) for post in posts]


def test_paging_loses_no_post_with_equal_timestamps(author, guest):
    now = timezone.now()
    expected_ids = [str(author.store_post(created_at=now).id) for _ in range(50)]
    assert sorted(collect_post_ids(guest, "/posts", "before")) == sorted(expected_ids)


@pytest.mark.parametrize(("post_count", "has_next"), [(20, False), (21, True)])
def test_page_holds_twenty_posts(author, guest, post_count, has_next):
    for _ in range(post_count):
        author.store_post()
    page = guest.get("/posts").json()
    assert (len(page["results"]), page["next"] is not None) == (20, has_next)


@pytest.mark.parametrize("cursor", ["yesterday", "1_2", "9" * 18 + "_" + "0" * 32, "\x00", "-1"])
def test_invalid_cursor_is_rejected(guest, cursor):
    assert get_error(guest.get("/posts", {"before": cursor})) == (400, "invalid_request")


@pytest.mark.parametrize("cursor", ["", "9" * 17 + "_" + "f" * 32])
def test_empty_and_largest_cursors_give_the_first_page(guest, post, cursor):
    assert guest.get("/posts", {"before": cursor}).json()["results"] == get_feed(guest)


def test_feed_excludes_replies(reader, post):
    reader.send_reply(post.id)
    assert [item["id"] for item in get_feed(reader)] == [str(post.id)]


def test_only_the_author_sees_is_mine(author, reader, guest, post):
    is_mine = [get_feed(client)[0]["isMine"] for client in (author, reader, guest)]
    assert is_mine == [True, False, False]


def test_feed_omits_the_authors_id(reader, post):
    assert str(post.author_id) not in reader.get("/posts").text


def test_stale_token_is_rejected(guest):
    response = guest.get("/posts", HTTP_AUTHORIZATION="Bearer stale")
    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize("post_count", [1, 50])
def test_query_count_is_constant(author, reader, django_assert_num_queries, post_count):
    for _ in range(post_count):
        reader.put(f"/posts/{author.store_post().id}/reactions/heart")
    with django_assert_num_queries(2):
        reader.get("/posts")
