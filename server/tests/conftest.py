import json
from collections.abc import Callable, Iterator
from typing import Any

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.core.cache import cache

from community.consumers import EVENT_GROUP
from community.models import Post
from tests.helpers import CommittingClient, Member


@pytest.fixture
def author(db) -> Member:
    return Member()


@pytest.fixture
def reader(db) -> Member:
    return Member()


@pytest.fixture
def guest(db) -> CommittingClient:
    """A client without a token, from an address that has created no identity."""
    cache.clear()
    return CommittingClient()


@pytest.fixture
def post(author: Member) -> Post:
    return author.store_post()


@pytest.fixture
def receive_events() -> Iterator[Callable[[], list[dict[str, Any]]]]:
    """Yield a function that returns the events broadcast since its previous call."""
    layer = get_channel_layer()
    async_to_sync(layer.group_add)(EVENT_GROUP, "test")

    def receive_pending_events() -> list[dict[str, Any]]:
        events = []
        while "test" in layer.channels:
            events.append(json.loads(async_to_sync(layer.receive)("test")["text"]))
        return events

    yield receive_pending_events
    async_to_sync(layer.flush)()
