"""The development launcher explains a setup problem instead of crashing."""

import os
import subprocess

import pytest

from tests.processes import SERVER_DIRECTORY, find_free_port

LAUNCHER_PATH = SERVER_DIRECTORY.parent / "dev" / "scripts" / "server.mjs"

pytestmark = pytest.mark.skipif(not LAUNCHER_PATH.exists(), reason="dev/ is absent")


def get_launcher_errors(database_url: str) -> str:
    command = ["node", LAUNCHER_PATH, "--port", str(find_free_port()), "--database", "unused"]
    environment = os.environ | {"DATABASE_URL": database_url}
    return subprocess.run(command, env=environment, capture_output=True, text=True).stderr


@pytest.mark.parametrize("database_url", ["localhost", "sqlite:///db"])
def test_invalid_database_url_is_explained(database_url):
    assert get_launcher_errors(database_url).startswith("DATABASE_URL must have the form")


def test_unreachable_database_is_explained():
    assert "Start PostgreSQL" in get_launcher_errors(f"postgres://127.0.0.1:{find_free_port()}/db")
