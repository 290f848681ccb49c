"""Keyset pagination on (created_at, id), which loses no post when timestamps are equal."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet

from community.models import Post

PAGE_SIZE = 20
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
# 17 digits of microseconds stay below the largest datetime.
CURSOR_PATTERN = "[0-9]{1,17}_[0-9a-f]{32}"


@dataclass(frozen=True)
class Page:
    results: list[Post]
    next: str | None


def encode_cursor(post: Post) -> str:
    return f"{(post.created_at - EPOCH) // MICROSECOND}_{post.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    """`cursor` must match CURSOR_PATTERN."""
    microseconds, post_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(post_id)


def get_page_before(posts: QuerySet[Post], cursor: str | None) -> Page:
    if cursor:
        created_at, post_id = decode_cursor(cursor)
        # A range and an exclusion instead of an OR, so that the index scan starts at the cursor.
        posts = posts.filter(created_at__lte=created_at)
        posts = posts.exclude(created_at=created_at, id__gte=post_id)
    return fetch_page(posts.order_by("-created_at", "-id"))


def get_page_after(posts: QuerySet[Post], cursor: str | None) -> Page:
    if cursor:
        created_at, post_id = decode_cursor(cursor)
        posts = posts.filter(created_at__gte=created_at)
        posts = posts.exclude(created_at=created_at, id__lte=post_id)
    return fetch_page(posts.order_by("created_at", "id"))


def fetch_page(ordered_posts: QuerySet[Post]) -> Page:
    rows = list(ordered_posts[: PAGE_SIZE + 1])
    results = rows[:PAGE_SIZE]
    return Page(results, encode_cursor(results[-1]) if len(rows) > PAGE_SIZE else None)
