import pytest
from django.core.cache import cache
from django.test import Client

from community.models import Identity

PASSWORD = "test-password"
ADDRESS = "192.0.2.1"


@pytest.fixture(autouse=True)
def create_moderator(db, time_machine) -> None:
    time_machine.move_to("2026-03-14T10:15:00Z", tick=False)
    cache.clear()
    Identity.objects.create_superuser("moderator", PASSWORD)


def send_login(password: str, address: str = ADDRESS):
    credentials = {"username": "moderator", "password": password}
    return Client().post("/admin/login/", credentials, HTTP_X_FORWARDED_FOR=address)


def send_failed_logins(attempt_count: int) -> None:
    for _ in range(attempt_count):
        send_login("incorrect")


def test_twentieth_attempt_logs_in():
    send_failed_logins(19)
    assert send_login(PASSWORD).status_code == 302


def test_correct_password_is_refused_over_the_limit():
    send_failed_logins(20)
    assert "Too many login attempts. Try again in 45 min." in send_login(PASSWORD).text


def test_limit_does_not_lock_out_another_address():
    send_failed_logins(20)
    assert send_login(PASSWORD, "192.0.2.2").status_code == 302


def test_limit_ends_with_the_hour(time_machine):
    send_failed_logins(20)
    time_machine.move_to("2026-03-14T11:00:00Z", tick=False)
    assert send_login(PASSWORD).status_code == 302
