from tests.helpers import get_error


def get_muted_handles(member) -> list[str]:
    return [mute["handle"] for mute in member.get("/community/mutes").json()["results"]]


def test_mute_returns_only_the_handle(reader, post):
    assert reader.post(f"/posts/{post.id}/mute").json() == {"handle": post.handle}


def test_repeated_mute_is_listed_once(reader, post):
    for _ in range(2):
        reader.post(f"/posts/{post.id}/mute")
    assert get_muted_handles(reader) == [post.handle]


def test_mutes_are_private(author, reader, post):
    reader.post(f"/posts/{post.id}/mute")
    assert get_muted_handles(author) == []


def test_unmute_removes_the_handle(reader, post):
    reader.post(f"/posts/{post.id}/mute")
    assert reader.delete(f"/community/mutes/{post.handle}").status_code == 204
    assert get_muted_handles(reader) == []


def test_unmute_leaves_other_members_mutes(author, reader, post):
    reader.post(f"/posts/{post.id}/mute")
    author.delete(f"/community/mutes/{post.handle}")
    assert get_muted_handles(reader) == [post.handle]


def test_author_cannot_mute_themselves(author, post):
    assert get_error(author.post(f"/posts/{post.id}/mute")) == (409, "own_post")


def test_deleted_author_cannot_be_muted(author, reader, post):
    author.delete("/community/identity")
    assert get_error(reader.post(f"/posts/{post.id}/mute")) == (409, "author_deleted")
