import math
from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from rest_framework.request import Request

from community.throttling import LoginRateThrottle


class ThrottledLoginForm(AdminAuthenticationForm):
    """Refuses an attempt over the limit before hashing its password.

    The limit is per address, not per handle, so nobody can lock a moderator out from elsewhere.
    """

    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        throttle = LoginRateThrottle()
        if not throttle.allow_request(Request(self.request)):
            wait_minutes = math.ceil(throttle.wait() / 60)
            raise ValidationError(
                f"Too many login attempts. Try again in {wait_minutes} min.", code="rate_limited"
            )
        return super().clean()
