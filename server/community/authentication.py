from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from community.models import Identity


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"


def get_viewer(request: Request) -> Identity | None:
    return request.user if isinstance(request.user, Identity) else None


def require_identity(request: Request) -> Identity:
    identity = get_viewer(request)
    if identity is None:
        raise NotAuthenticated
    return identity
