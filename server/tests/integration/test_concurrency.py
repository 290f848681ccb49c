from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from community.models import Post, Reaction
from tests.integration.deployment import create_token, receive_event
from tests.processes import wait_until


def test_fifty_posts_store_exactly_five(deployment):
    tokens = [create_token()] * 50
    statuses = deployment.send_concurrently("POST", "/posts", tokens, json={"body": "Hello"})
    assert (statuses, Post.objects.count()) == ({201: 5, 429: 45}, 5)


def test_retried_post_is_stored_once(deployment):
    new_post = {"id": str(uuid4()), "body": "Hello"}
    statuses = deployment.send_concurrently("POST", "/posts", [create_token()] * 20, json=new_post)
    assert (statuses, Post.objects.count()) == ({201: 1, 200: 19}, 1)


def test_identical_reactions_store_one(deployment):
    path = f"/posts/{deployment.create_post()}/reactions/heart"
    assert deployment.send_concurrently("PUT", path, [create_token()] * 20) == {200: 20}
    assert (Reaction.objects.count(), Post.objects.get().heart_count) == (1, 1)


def test_replies_are_all_counted(deployment):
    post_id = deployment.create_post()
    tokens = [create_token() for _ in range(20)]
    deployment.send_concurrently("POST", f"/posts/{post_id}/replies", tokens, json={"body": "Hi"})
    assert Post.objects.get(id=post_id).reply_count == 20


def test_three_reports_hide_each_post_exactly_once(deployment):
    post_ids = [deployment.create_post() for _ in range(20)]
    with deployment.open_websocket() as websocket:
        for post_id in post_ids:
            tokens = [create_token() for _ in range(3)]
            deployment.send_concurrently("POST", f"/posts/{post_id}/report", tokens)
        deployment.create_post()  # Its event marks the end of the post.hidden events.
        hidden_ids = []
        while (event := receive_event(websocket))["type"] == "post.hidden":
            hidden_ids.append(event["postId"])
    assert hidden_ids == post_ids
    wait_until(lambda: all(deployment.count_mail_mentions(post_id) == 1 for post_id in post_ids))


def test_identity_limit_is_shared_by_workers(deployment):
    headers = {"X-Forwarded-For": "192.0.2.77"}
    statuses = deployment.send_concurrently(
        "POST", "/community/identity", [None] * 30, headers=headers
    )
    assert statuses == {201: 20, 429: 10}


def test_no_post_keeps_its_handle_when_deletion_races_with_posting(deployment):
    token = create_token()
    deployment.create_post(token)
    with ThreadPoolExecutor() as executor:
        posting = executor.submit(
            deployment.send_concurrently, "POST", "/posts", [token] * 4, json={"body": "Hello"}
        )
        deployment.send_request("DELETE", "/community/identity", token)
    assert set(posting.result()) <= {201, 401}
    assert set(Post.objects.values_list("handle", flat=True)) == {"deleted user"}
