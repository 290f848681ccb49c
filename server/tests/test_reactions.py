from uuid import uuid4

import pytest
from django.db import IntegrityError

from tests.helpers import get_error, get_feed


@pytest.fixture
def heart_path(post) -> str:
    return f"/posts/{post.id}/reactions/heart"


def test_response_has_the_new_state(reader, post, heart_path):
    assert reader.put(heart_path).json() == {
        "postId": str(post.id),
        "reactionCounts": {"heart": 1, "clap": 0, "strong": 0},
        "reactionVersion": 1,
        "myReactions": ["heart"],
    }


def test_feed_shows_everyones_counts_and_the_viewers_kinds(author, reader, post, heart_path):
    author.put(heart_path)
    reader.put(f"/posts/{post.id}/reactions/clap")
    reader.put(f"/posts/{post.id}/reactions/strong")
    [item] = get_feed(reader)
    assert item["reactionCounts"] == {"heart": 1, "clap": 1, "strong": 1}
    assert item["myReactions"] == ["clap", "strong"]


def test_repeated_reaction_changes_nothing(reader, heart_path):
    assert reader.put(heart_path).json() == reader.put(heart_path).json()


def test_removal_lowers_the_count_and_raises_the_version(reader, heart_path):
    reader.put(heart_path)
    state = reader.delete(heart_path).json()
    assert (state["reactionCounts"]["heart"], state["reactionVersion"]) == (0, 2)


def test_removal_leaves_other_members_reactions(author, reader, heart_path):
    author.put(heart_path)
    assert reader.delete(heart_path).json()["reactionCounts"]["heart"] == 1


def test_unknown_kind_is_rejected(reader, post):
    assert get_error(reader.put(f"/posts/{post.id}/reactions/wow")) == (400, "invalid_request")


def test_unknown_post_is_rejected(reader):
    assert get_error(reader.put(f"/posts/{uuid4()}/reactions/heart")) == (404, "post_not_found")


def test_database_rejects_a_duplicate(reader, post, heart_path):
    reader.put(heart_path)
    with pytest.raises(IntegrityError):
        post.reactions.create(identity=reader.identity, kind="heart")


def test_single_post_shows_the_viewers_kinds(reader, post):
    reader.put(f"/posts/{post.id}/reactions/heart")
    assert reader.get(f"/posts/{post.id}").json()["myReactions"] == ["heart"]


def test_thread_shows_the_viewers_kinds(author, reader, post):
    reader.put(f"/posts/{author.store_post(reply_to=post).id}/reactions/clap")
    [reply] = reader.get(f"/posts/{post.id}/replies").json()["results"]
    assert reply["myReactions"] == ["clap"]


def test_retried_post_shows_the_authors_kinds(author, post):
    author.put(f"/posts/{post.id}/reactions/strong")
    assert author.send_post(post.body, id=post.id).json()["myReactions"] == ["strong"]
