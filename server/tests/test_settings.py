import subprocess
import sys

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config import celery_app
from config.environment import read_email_address, read_integer, read_string, read_url
from tests.processes import SERVER_DIRECTORY, build_environment


def run_deploy_check(**overrides: str) -> subprocess.CompletedProcess[str]:
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    environment = build_environment("unused", **overrides)
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


def test_production_settings_pass_the_deploy_check():
    result = run_deploy_check()
    assert result.returncode == 0, result.stderr


def test_server_does_not_start_without_a_secret_key():
    assert "Set the SECRET_KEY environment variable" in run_deploy_check(SECRET_KEY="").stderr


@pytest.mark.parametrize(
    ("read_value", "value"),
    [
        (read_string, ""),
        (lambda name: read_string(name, min_length=50), "short"),
        (read_integer, "two"),
        (read_integer, "0"),
        (lambda name: read_url(name, "postgres"), "sqlite:///db"),
        (read_email_address, "moderator"),
    ],
)
def test_invalid_variable_is_named(monkeypatch, read_value, value):
    monkeypatch.setenv("EXAMPLE_SETTING", value)
    with pytest.raises(ImproperlyConfigured, match="EXAMPLE_SETTING"):
        read_value("EXAMPLE_SETTING")


def test_beat_schedule_names_registered_tasks():
    celery_app.loader.import_default_modules()
    scheduled_tasks = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}
    assert scheduled_tasks <= set(celery_app.tasks)
