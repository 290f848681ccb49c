import pytest
from django.test import Client

from community.models import Identity, Post
from tests.helpers import add_reports, get_error, get_feed

QUEUE_PATH = "/admin/community/post/"


@pytest.fixture
def moderator(db) -> Client:
    Identity.objects.create_superuser("moderator", "test-password")
    client = Client()
    assert client.login(handle="moderator", password="test-password")
    return client


@pytest.fixture
def hidden_post(post) -> Post:
    add_reports(post.id)
    return post


def run_action(moderator: Client, action: str, record_id: object, path: str = QUEUE_PATH) -> None:
    response = moderator.post(path, {"action": action, "_selected_action": record_id})
    assert response.status_code == 302


def get_listed_posts(moderator: Client, **query: object) -> list[Post]:
    return list(moderator.get(QUEUE_PATH, query).context["cl"].result_list)


def test_queue_lists_only_hidden_posts(moderator, author, hidden_post):
    author.store_post()
    assert get_listed_posts(moderator) == [hidden_post]


def test_mailed_link_selects_the_post(moderator, author, hidden_post):
    add_reports(author.store_post().id)
    assert get_listed_posts(moderator, id=hidden_post.id) == [hidden_post]


def test_reported_filter_lists_visible_posts_with_a_report(moderator, author, post):
    author.store_post()
    add_reports(post.id, 1)
    assert get_listed_posts(moderator, queue="reported") == [post]


def test_restored_post_leaves_the_reported_filter(moderator, hidden_post):
    run_action(moderator, "restore_posts", hidden_post.id)
    assert get_listed_posts(moderator, queue="reported") == []


def test_unknown_filter_value_lists_hidden_posts(moderator, hidden_post):
    assert get_listed_posts(moderator, queue="\x00") == [hidden_post]


@pytest.mark.parametrize("suffix", ["?queue=all", "{id}/change/"])
def test_post_text_is_escaped(moderator, author, suffix):
    post = author.store_post(body="<script>alert(1)</script>")
    page = moderator.get(QUEUE_PATH + suffix.format(id=post.id)).text
    assert "&lt;script&gt;alert(1)" in page
    assert post.body not in page


def test_restore_returns_the_post_to_the_feed(moderator, guest, hidden_post):
    run_action(moderator, "restore_posts", hidden_post.id)
    assert len(get_feed(guest)) == 1


def test_restored_reply_is_counted_again(moderator, reader, post):
    reply_id = reader.send_reply(post.id).json()["id"]
    add_reports(reply_id)
    run_action(moderator, "restore_posts", reply_id)
    assert get_feed(reader)[0]["replyCount"] == 1


def test_post_deleted_by_its_author_cannot_be_restored(moderator, author, post):
    author.delete(f"/posts/{post.id}")
    run_action(moderator, "restore_posts", post.id, f"{QUEUE_PATH}?queue=all")
    assert get_feed(author) == []


def test_post_deleted_by_its_author_is_not_reported_as_restored(moderator, author, post):
    author.delete(f"/posts/{post.id}")
    run_action(moderator, "restore_posts", post.id, f"{QUEUE_PATH}?queue=all")
    assert "Posts restored: 0 of 1." in moderator.get(QUEUE_PATH).text


def test_remove_takes_the_post_out_of_the_queue(moderator, guest, hidden_post):
    run_action(moderator, "remove_posts", hidden_post.id)
    assert (get_listed_posts(moderator), get_feed(guest)) == ([], [])


def test_ban_removes_every_post_of_the_author(moderator, author, guest, hidden_post):
    author.store_post()
    run_action(moderator, "ban_authors", hidden_post.id)
    assert get_feed(guest) == []


def test_banned_author_cannot_write(moderator, author, reader, hidden_post):
    run_action(moderator, "ban_authors", hidden_post.id)
    other_id = reader.store_post().id
    responses = [
        author.send_post(),
        author.send_reply(other_id),
        author.send_report(other_id),
        author.put(f"/posts/{other_id}/reactions/heart"),
    ]
    assert {get_error(response) for response in responses} == {(403, "identity_banned")}


def test_banned_author_can_delete_their_identity(moderator, author, hidden_post):
    run_action(moderator, "ban_authors", hidden_post.id)
    assert author.delete("/community/identity").status_code == 204


def test_ban_can_be_lifted(moderator, author, hidden_post):
    run_action(moderator, "ban_authors", hidden_post.id)
    run_action(moderator, "unban_identities", author.identity.id, "/admin/community/identity/")
    assert author.send_post().status_code == 201


def test_member_is_sent_to_the_login_page(author):
    author.force_login(author.identity)
    assert author.get(QUEUE_PATH)["Location"].startswith("/admin/login/")


def test_admin_offers_no_tokens(moderator):
    app_list = moderator.get("/admin/").context["app_list"]
    assert [app["app_label"] for app in app_list] == ["community"]
