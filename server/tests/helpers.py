from typing import Any

from django.test import TestCase
from rest_framework.test import APIClient

from community.models import Identity, Post
from community.services.identities import create_identity


class CommittingClient(APIClient):
    """Runs a request's on_commit callbacks, which the test's transaction would discard."""

    default_format = "json"

    def request(self, **kwargs: Any) -> Any:
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


class Member(CommittingClient):
    """An API client with a new identity."""

    def __init__(self) -> None:
        super().__init__()
        token = create_identity()
        self.identity: Identity = token.user
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {token.key}")

    def store_post(self, **fields: Any) -> Post:
        """Insert a post directly, without the rate limit or an event."""
        fields = {"body": "Holding steady.", "handle": self.identity.handle, **fields}
        return self.identity.posts.create(**fields)

    def send_post(self, body: object = "Holding steady.", **fields: Any) -> Any:
        return self.post("/posts", {"body": body, **fields})

    def send_reply(self, parent_id: object, **fields: Any) -> Any:
        return self.post(f"/posts/{parent_id}/replies", {"body": "Well done.", **fields})

    def send_report(self, post_id: object) -> Any:
        return self.post(f"/posts/{post_id}/report")


def add_reports(post_id: object, report_count: int = 3) -> None:
    for _ in range(report_count):
        assert Member().send_report(post_id).status_code == 204


def get_error(response: Any) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


def get_feed(client: APIClient) -> list[dict[str, Any]]:
    return client.get("/posts").json()["results"]


def collect_post_ids(client: APIClient, path: str, cursor_name: str) -> list[str]:
    """Follow `next` to the last page."""
    page = client.get(path).json()
    posts = page["results"]
    while page["next"]:
        page = client.get(path, {cursor_name: page["next"]}).json()
        posts += page["results"]
    return [post["id"] for post in posts]
