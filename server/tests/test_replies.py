from uuid import uuid4

from django.utils import timezone

from tests.helpers import add_reports, collect_post_ids, get_error, get_feed


def test_thread_lists_replies_oldest_first(reader, guest, post):
    expected_ids = [reader.send_reply(post.id).json()["id"] for _ in range(3)]
    assert collect_post_ids(guest, f"/posts/{post.id}/replies", "after") == expected_ids


def test_paging_loses_no_reply_with_equal_timestamps(reader, post):
    now = timezone.now()
    expected_ids = [str(reader.store_post(reply_to=post, created_at=now).id) for _ in range(45)]
    assert collect_post_ids(reader, f"/posts/{post.id}/replies", "after") == sorted(expected_ids)


def test_retried_reply_is_counted_once(reader, post):
    reply_id = uuid4()
    for _ in range(2):
        reader.send_reply(post.id, id=reply_id)
    assert get_feed(reader)[0]["replyCount"] == 1


def test_conflicting_reply_is_not_counted(reader, post):
    assert reader.send_reply(post.id, id=post.id).status_code == 409
    assert get_feed(reader)[0]["replyCount"] == 0


def test_deleted_reply_leaves_the_thread_and_the_count(reader, post):
    reader.delete(f"/posts/{reader.send_reply(post.id).json()['id']}")
    assert reader.get(f"/posts/{post.id}/replies").json()["results"] == []
    assert get_feed(reader)[0]["replyCount"] == 0


def test_reply_hidden_and_then_deleted_is_subtracted_once(author, reader, post):
    author.send_reply(post.id)
    reply_id = reader.send_reply(post.id).json()["id"]
    add_reports(reply_id)
    reader.delete(f"/posts/{reply_id}")
    assert get_feed(reader)[0]["replyCount"] == 1


def test_replies_cannot_be_nested(reader, post):
    reply_id = reader.send_reply(post.id).json()["id"]
    assert get_error(reader.send_reply(reply_id)) == (404, "post_not_found")


def test_hidden_post_takes_no_reply(reader, post):
    add_reports(post.id)
    assert get_error(reader.send_reply(post.id)) == (404, "post_not_found")


def test_hidden_post_has_no_thread(guest, post):
    add_reports(post.id)
    assert get_error(guest.get(f"/posts/{post.id}/replies")) == (404, "post_not_found")
