from django.apps import AppConfig
from django.conf import settings

from community.content_filter import load_blocked_terms


class CommunityConfig(AppConfig):
    name = "community"

    def ready(self) -> None:
        # An unreadable BLOCKED_TERMS_FILE fails at start instead of at the first post.
        load_blocked_terms(settings.BLOCKED_TERMS_FILE)
