from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from community.services.moderation import review_post
from community.tasks import sweep_moderation_queue
from tests.helpers import add_reports, get_error, get_feed


@pytest.mark.parametrize(("report_count", "expected_post_count"), [(2, 1), (3, 0)])
def test_third_report_hides_the_post(guest, post, report_count, expected_post_count):
    add_reports(post.id, report_count)
    assert len(get_feed(guest)) == expected_post_count


def test_one_identity_counts_once(reader, post):
    assert [reader.send_report(post.id).status_code for _ in range(3)] == [204] * 3
    assert post.reports.count() == 1


def test_author_cannot_report_their_post(author, post):
    assert get_error(author.send_report(post.id)) == (409, "own_post")


def test_eleventh_report_in_a_day_is_refused(author, reader, post):
    for _ in range(10):
        assert reader.send_report(author.store_post().id).status_code == 204
    assert get_error(reader.send_report(post.id)) == (429, "report_rate_limited")


def test_restored_post_is_not_hidden_again(guest, post):
    add_reports(post.id)
    review_post(post.id, is_approved=True)
    add_reports(post.id)
    assert len(get_feed(guest)) == 1


def test_hidden_post_mails_the_moderator_once(post, mailoutbox):
    add_reports(post.id, 5)
    sweep_moderation_queue()
    assert [mail.to for mail in mailoutbox] == [["moderator@example.com"]]


def test_mail_links_to_the_post_without_quoting_it(post, mailoutbox):
    add_reports(post.id)
    [mail] = mailoutbox
    assert f"https://community.example.com/admin/community/post/?id={post.id}" in mail.body
    assert post.body not in mail.body


def test_sweep_sends_the_mail_that_failed(post, mailoutbox):
    with patch("community.services.notifications.send_mail", side_effect=OSError):
        add_reports(post.id)
    sweep_moderation_queue()
    assert [mail.subject for mail in mailoutbox] == ["[Evenkeel] Reported posts need review"]


def test_sweep_reminds_once_per_interval(post, mailoutbox, time_machine):
    add_reports(post.id)
    time_machine.move_to(timezone.now() + timedelta(hours=13))
    sweep_moderation_queue()
    sweep_moderation_queue()
    assert ["Reminder" in mail.subject for mail in mailoutbox] == [False, True]


def test_sweep_skips_reviewed_posts(post, mailoutbox, time_machine):
    add_reports(post.id)
    review_post(post.id, is_approved=False)
    time_machine.move_to(timezone.now() + timedelta(hours=13))
    sweep_moderation_queue()
    assert len(mailoutbox) == 1
