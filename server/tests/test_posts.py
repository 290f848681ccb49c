from uuid import uuid4

import pytest

from community.models import Post
from tests.helpers import get_error, get_feed


def test_created_post_appears_in_the_feed(author):
    response = author.send_post("Six months in green.", tag="win")
    assert response.status_code == 201
    assert get_feed(author) == [response.json()]


def test_created_post_has_the_authors_handle_and_content(author):
    post = author.send_post("  Six months in green. ", tag="win").json()
    expected = {"handle": author.identity.handle, "body": "Six months in green.", "tag": "win"}
    assert post.items() >= expected.items()


def test_posting_requires_a_token(guest):
    assert get_error(guest.post("/posts", {"body": "Hello"})) == (401, "not_authenticated")


@pytest.mark.parametrize("body", ["a" * 500, "💪" * 500, "<b>x</b>'; DROP TABLE x; --", "a\nb"])
def test_body_is_stored_verbatim(author, body):
    author.send_post(body)
    assert Post.objects.get().body == body


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"body": ""}, {"body": ["blank"]}),
        ({"body": " \n"}, {"body": ["blank"]}),
        ({"body": "\u200b\u200d \ufeff\u3164\u2800\ufe0f"}, {"body": ["blank"]}),
        ({"body": "a" * 501}, {"body": ["max_length"]}),
        ({"body": "a\x00b"}, {"body": ["null_characters_not_allowed"]}),
        ({"body": None}, {"body": ["null"]}),
        ({"body": 5}, {"body": ["invalid"]}),
        ({"body": ["a"]}, {"body": ["invalid"]}),
        ({"tag": "brag"}, {"tag": ["invalid_choice"]}),
        ({"tag": {}}, {"tag": ["invalid_choice"]}),
        ({"id": "abc"}, {"id": ["invalid"]}),
        ({"id": 5}, {"id": ["invalid"]}),
    ],
)
def test_invalid_field_is_named(author, fields, expected_errors):
    response = author.send_post(**fields)
    assert get_error(response) == (400, "invalid_request")
    assert response.json()["fieldErrors"] == expected_errors


def test_unknown_fields_are_ignored(author):
    post = author.send_post(handle="Someone", weightKg=70).json()
    assert post["handle"] == author.identity.handle


def test_retry_returns_the_stored_post(author):
    post_id = uuid4()
    first, retry = author.send_post(id=post_id), author.send_post(id=post_id)
    assert (retry.status_code, retry.json()) == (200, first.json())


def test_id_with_different_content_conflicts(author, post):
    assert get_error(author.send_post("Edited.", id=post.id)) == (409, "post_id_conflict")


def test_id_of_another_authors_post_conflicts(reader, post):
    assert get_error(reader.send_post(post.body, id=post.id)) == (409, "post_id_conflict")


def test_single_post_matches_its_feed_entry(guest, post):
    assert [guest.get(f"/posts/{post.id}").json()] == get_feed(guest)


def test_deleted_post_is_not_served(author, post):
    assert author.delete(f"/posts/{post.id}").status_code == 204
    assert get_feed(author) == []
    assert get_error(author.get(f"/posts/{post.id}")) == (404, "post_not_found")


def test_deletion_erases_the_text(author, post):
    author.delete(f"/posts/{post.id}")
    assert Post.objects.get().body == ""


def test_deletion_is_idempotent(author, post):
    assert [author.delete(f"/posts/{post.id}").status_code for _ in range(2)] == [204, 204]


def test_only_the_author_deletes(reader, post):
    assert get_error(reader.delete(f"/posts/{post.id}")) == (403, "not_post_author")
