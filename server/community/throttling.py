"""DRF throttles that stay exact under concurrent requests.

The stock classes read a history from the cache and write it back, so concurrent requests
overwrite each other's entries, and a request that later fails validation still counts.
"""

import ipaddress
import logging
import math
from datetime import UTC, datetime

from django.core.cache import BaseCache, caches
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import salted_hmac
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

from community.errors import CommunityError, ErrorCode
from community.models import Post, Report

logger = logging.getLogger(__name__)


class RateLimitError(CommunityError):
    def __init__(self, code: ErrorCode, wait_seconds: float) -> None:
        super().__init__(code)
        self.retry_after_seconds = max(1, math.ceil(wait_seconds))


class RowHistoryThrottle(SimpleRateThrottle):
    """A sliding window whose history is the rows that an identity has stored."""

    error_code: ErrorCode
    num_requests: int
    duration: int

    def enforce_limit(self, rows: QuerySet[Post] | QuerySet[Report]) -> None:
        """Call in the insert's transaction, after locking the identity that owns `rows`."""
        self.now = timezone.now().timestamp()
        window_start = datetime.fromtimestamp(self.now - self.duration, UTC)
        recent_rows = rows.filter(created_at__gt=window_start).order_by("-created_at")
        self.history = [row.created_at.timestamp() for row in recent_rows[: self.num_requests]]
        if len(self.history) == self.num_requests:
            raise RateLimitError(self.error_code, self.wait() or 0)


class PostRateThrottle(RowHistoryThrottle):
    scope = "posts"
    error_code = ErrorCode.POST_RATE_LIMITED


class ReportRateThrottle(RowHistoryThrottle):
    scope = "reports"
    error_code = ErrorCode.REPORT_RATE_LIMITED


class AddressRateThrottle(SimpleRateThrottle):
    """A fixed window per client address, counted atomically under an HMAC of the address."""

    scope: str
    num_requests: int
    duration: int

    def allow_request(self, request: Request, view: object = None) -> bool:
        self.now = timezone.now().timestamp()
        window_index = self.now // self.duration
        network = get_client_network(self.get_ident(request) or "")
        digest = salted_hmac(self.scope, f"{window_index}:{network}", algorithm="sha256")
        key = f"{self.scope}:{digest.hexdigest()}"
        try:
            request_count = self.increment_counter(caches["default"], key)
        except RedisError:
            logger.warning("Redis is unavailable; counting %s per process.", self.scope)
            request_count = self.increment_counter(caches["process"], key)
        return request_count <= self.num_requests

    def wait(self) -> float:
        return self.duration - self.now % self.duration

    def increment_counter(self, cache: BaseCache, key: str) -> int:
        cache.add(key, 0, timeout=self.duration + 60)
        return cache.incr(key)


class IdentityRateThrottle(AddressRateThrottle):
    scope = "identities"


class LoginRateThrottle(AddressRateThrottle):
    scope = "logins"


def get_client_network(address: str) -> str:
    """Return the /64 of an IPv6 address, which one subscriber controls, or the IPv4 address."""
    try:
        parsed_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    network = ipaddress.IPv6Network((int(parsed_address), 64), strict=False)
    return str(parsed_address.ipv4_mapped or network)
