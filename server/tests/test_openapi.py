"""Checks real responses and events against the committed openapi.yaml."""

import re

import pytest
import yaml
from jsonschema import Draft202012Validator

from community.urls import urlpatterns
from tests.processes import SERVER_DIRECTORY

DOCUMENT = yaml.safe_load((SERVER_DIRECTORY / "openapi.yaml").read_text())


def find_violations(value: object, component_name: str) -> list[str]:
    """Validate `value`, counting an undocumented top-level property as a violation."""
    schema = {
        "$ref": f"#/components/schemas/{component_name}",
        "unevaluatedProperties": False,
        "components": DOCUMENT["components"],
    }
    validator = Draft202012Validator(schema, format_checker=Draft202012Validator.FORMAT_CHECKER)
    return [error.message for error in validator.iter_errors(value)]


def test_documented_operations_are_the_routed_operations():
    routed = {
        ("/" + re.sub(r"<\w+:(\w+)>", r"{\1}", str(route.pattern)), method)
        for route in urlpatterns
        for method in ("get", "post", "put", "patch", "delete")
        if hasattr(route.callback.view_class, method)
    }
    assert routed == {(path, method) for path, item in DOCUMENT["paths"].items() for method in item}


@pytest.mark.parametrize("tag", [None, "win"])
def test_post_matches_the_schema(author, tag):
    assert find_violations(author.send_post(tag=tag).json(), "Post") == []


def test_reply_matches_the_schema(reader, post):
    assert find_violations(reader.send_reply(post.id).json(), "Post") == []


def test_every_event_type_matches_the_schema(author, receive_events):
    post_id = author.send_post().json()["id"]
    author.put(f"/posts/{post_id}/reactions/heart")
    author.delete(f"/posts/{post_id}")
    violations = {
        event["type"]: find_violations(event, "CommunityEvent") for event in receive_events()
    }
    assert violations == {"post.created": [], "reaction.changed": [], "post.hidden": []}
