import pytest

from tests.helpers import get_error


@pytest.mark.parametrize(
    "body",
    [
        "https://example.test",
        "go to WWW.example.test",
        "order at example.com today",
        "example.shop/pens",
        "example\u200b.com",
        "example\uff0ecom",
    ],
)
def test_link_is_rejected(author, body):
    assert get_error(author.send_post(body)) == (400, "link_not_allowed")


@pytest.mark.parametrize(
    "body",
    ["Ozempic for sale", "OZEMPIC\nfor... sale!", "ozémpic for sale", "oz\u200bempic for sale"],
)
def test_blocked_term_is_rejected(author, body):
    assert get_error(author.send_post(body)) == (400, "blocked_term")


@pytest.mark.parametrize(
    "body",
    [
        "down from 102.5 to 78.3 kg",
        "2.5mg/week, then 1.25 mg/week",
        "Lost 3 kg.So happy.Me too",
        "Hard day.Coffee helped. Lunch out.Co-workers were kind",
        "I stopped Ozempic in March",
        "Fire retardant pyjamas, a pro analysis",
    ],
)
def test_ordinary_text_is_accepted(author, body):
    assert author.send_post(body).status_code == 201


def test_replies_are_filtered(reader, post):
    assert get_error(reader.send_reply(post.id, body="example.com")) == (400, "link_not_allowed")


def test_term_list_is_configurable(author, settings, tmp_path):
    settings.BLOCKED_TERMS_FILE = tmp_path / "terms.txt"
    settings.BLOCKED_TERMS_FILE.write_text("# comment\n\nmiracle tea\n")
    statuses = [author.send_post(body).status_code for body in ("Miracle tea!", "A comment")]
    assert statuses == [400, 201]
