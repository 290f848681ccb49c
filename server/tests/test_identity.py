import re
from unittest.mock import patch

import pytest
from django.core.cache import cache

from community.models import Identity, Mute, Report
from community.services.identities import delete_identity
from community.tasks import purge_deleted_identities
from tests.helpers import get_error, get_feed

PATH = "/community/identity"


def exhaust_identity_limit(client, forwarded_for: str) -> None:
    for _ in range(20):
        assert client.post(PATH, HTTP_X_FORWARDED_FOR=forwarded_for).status_code == 201


def test_new_identity_has_a_generated_handle(guest):
    assert re.fullmatch(r"[A-Z][a-z]+[A-Z][a-z]+\d\d", guest.post(PATH).json()["handle"])


def test_new_token_authenticates(guest):
    guest.credentials(HTTP_AUTHORIZATION=f"Bearer {guest.post(PATH).json()['token']}")
    assert guest.get("/community/mutes").status_code == 200


def test_response_with_the_token_is_not_cacheable(guest):
    assert guest.post(PATH)["Cache-Control"] == "no-store"


def test_stale_token_does_not_block_creation(guest):
    assert guest.post(PATH, HTTP_AUTHORIZATION="Bearer stale").status_code == 201


def test_handle_collision_is_retried(guest, author):
    handles = [author.identity.handle, "OtherWren10"]
    with patch("community.services.identities.generate_handle", side_effect=handles):
        assert guest.post(PATH).json()["handle"] == "OtherWren10"


@pytest.mark.parametrize(
    ("first_address", "next_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 201),
        pytest.param("192.0.2.1", "198.51.100.7, 192.0.2.1", 429, id="client-supplied-prefix"),
        pytest.param("2001:db8::1", "2001:db8::2", 429, id="same-ipv6-network"),
        pytest.param("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201, id="ipv4-mapped"),
    ],
)
def test_limit_is_per_address(guest, time_machine, first_address, next_address, expected_status):
    time_machine.move_to("2026-03-14T10:15:00Z", tick=False)
    exhaust_identity_limit(guest, first_address)
    assert guest.post(PATH, HTTP_X_FORWARDED_FOR=next_address).status_code == expected_status


def test_limit_response_counts_down_to_the_next_hour(guest, time_machine):
    time_machine.move_to("2026-03-14T10:15:00Z", tick=False)
    exhaust_identity_limit(guest, "192.0.2.1")
    error = guest.post(PATH, HTTP_X_FORWARDED_FOR="192.0.2.1").json()
    assert (error["code"], error["retryAfterSeconds"]) == ("identity_rate_limited", 45 * 60)


def test_cache_key_omits_the_address(guest):
    with patch.object(cache, "add", wraps=cache.add) as add:
        guest.post(PATH, HTTP_X_FORWARDED_FOR="192.0.2.1")
    assert re.fullmatch(r"identities:[0-9a-f]{64}", add.call_args.args[0])


def test_deletion_requires_a_token(guest):
    assert get_error(guest.delete(PATH)) == (401, "not_authenticated")


def test_deletion_revokes_the_token(author):
    assert author.delete(PATH).status_code == 204
    assert get_error(author.send_post()) == (401, "not_authenticated")


def test_deletion_turns_posts_into_deleted_user(author, guest, post):
    author.delete(PATH)
    [item] = get_feed(guest)
    assert item["body"] == post.body
    assert (item["handle"], item["isAuthorDeleted"]) == ("deleted user", True)


def test_deleted_users_post_belongs_to_no_guest(author, guest, post):
    author.delete(PATH)
    assert get_feed(guest)[0]["isMine"] is False


def test_deletion_removes_the_identity_and_its_mutes(reader, post):
    reader.post(f"/posts/{post.id}/mute")
    reader.delete(PATH)
    assert not Identity.objects.filter(id=reader.identity.id).exists()
    assert not Mute.objects.exists()


def test_deletion_withdraws_reactions(reader, guest, post):
    reader.put(f"/posts/{post.id}/reactions/heart")
    reader.delete(PATH)
    assert get_feed(guest)[0]["reactionCounts"]["heart"] == 0


def test_deletion_keeps_reports(reader, post):
    reader.send_report(post.id)
    reader.delete(PATH)
    assert Report.objects.get().reporter is None


def test_periodic_task_purges_only_deleted_identities(author, reader):
    delete_identity(reader.identity)  # The test's transaction discards the queued task.
    purge_deleted_identities()
    assert list(Identity.objects.all()) == [author.identity]
