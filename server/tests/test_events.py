from uuid import uuid4

from tests.helpers import add_reports


def test_post_created_has_only_public_fields(author, receive_events):
    post = author.send_post().json()
    del post["isMine"], post["myReactions"]
    assert receive_events() == [{"type": "post.created", "post": post, "parentReplyCount": None}]


def test_reply_carries_its_parents_count(reader, post, receive_events):
    reader.send_reply(post.id)
    [event] = receive_events()
    assert (event["post"]["replyTo"], event["parentReplyCount"]) == (str(post.id), 1)


def test_retried_post_is_announced_once(author, receive_events):
    post_id = uuid4()
    for _ in range(2):
        author.send_post(id=post_id)
    assert len(receive_events()) == 1


def test_repeated_reaction_is_announced_once(reader, post, receive_events):
    for _ in range(2):
        reader.put(f"/posts/{post.id}/reactions/clap")
    assert receive_events() == [
        {
            "type": "reaction.changed",
            "postId": str(post.id),
            "reactionCounts": {"heart": 0, "clap": 1, "strong": 0},
            "reactionVersion": 1,
        }
    ]


def test_hidden_post_is_announced_once(post, receive_events):
    add_reports(post.id, 4)
    assert receive_events() == [
        {"type": "post.hidden", "postId": str(post.id), "replyTo": None, "parentReplyCount": None}
    ]


def test_deleted_reply_is_announced_as_hidden(reader, post, receive_events):
    reply_id = reader.send_reply(post.id).json()["id"]
    reader.delete(f"/posts/{reply_id}")
    assert receive_events()[-1] == {
        "type": "post.hidden",
        "postId": reply_id,
        "replyTo": str(post.id),
        "parentReplyCount": 0,
    }
