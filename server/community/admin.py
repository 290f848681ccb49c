"""The moderation queue. Records are read-only; every change is an action that calls a service."""

from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.contrib.auth.models import Group
from django.db.models import Exists, OuterRef, QuerySet
from django.http import HttpRequest
from rest_framework.authtoken.models import TokenProxy

from community.login_form import ThrottledLoginForm
from community.models import Identity, Post, PostStatus, Report
from community.services.moderation import ban_identity, review_post

admin.site.site_header = admin.site.site_title = "Evenkeel moderation"
admin.site.site_url = None
# The sidebar would take the width that the text of a post needs.
admin.site.enable_nav_sidebar = False
admin.site.login_form = ThrottledLoginForm
admin.site.disable_action("delete_selected")
# A moderator who could read tokens could post as any member.
admin.site.unregister([Group, TokenProxy])


class ActionOnlyAdmin(admin.ModelAdmin):  # type: ignore[type-arg]
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False


class QueueFilter(admin.SimpleListFilter):
    title = "queue"
    parameter_name = "queue"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [
            ("hidden", "Hidden, awaiting review"),
            ("reported", "Reported, still visible"),
            ("removed", "Removed"),
            ("all", "All posts"),
        ]

    def value(self) -> str:
        value = super().value()
        return value if value and value in dict(self.lookup_choices) else "hidden"

    def choices(self, changelist: Any) -> Iterator[Any]:
        choices = super().choices(changelist)
        next(choices)  # The built-in "All" clears the parameter, which here selects "hidden".
        return choices

    def queryset(self, request: HttpRequest, posts: QuerySet[Post]) -> QuerySet[Post]:
        if self.value() == "all":
            return posts
        if self.value() == "reported":
            has_report = Exists(Report.objects.filter(post=OuterRef("id")))
            return posts.filter(has_report, status=PostStatus.VISIBLE, is_approved=False)
        return posts.filter(status=self.value())


@admin.register(Post)
class PostAdmin(ActionOnlyAdmin):
    list_display = ["created_at", "handle", "body", "count_reports", "status"]
    list_filter = [QueueFilter]
    fields = [
        "created_at",
        "handle",
        "body",
        "tag",
        "reply_to",
        "count_reports",
        "status",
        "is_approved",
    ]
    search_fields = ["handle__exact"]
    search_help_text = "Search by exact handle."
    ordering = ["-created_at"]
    actions = ["restore_posts", "remove_posts", "ban_authors"]

    @admin.display(description="reports")
    def count_reports(self, post: Post) -> int:
        return len(post.reports.all())

    def get_queryset(self, request: HttpRequest) -> QuerySet[Post]:
        return super().get_queryset(request).prefetch_related("reports")

    @admin.action(description="Restore selected posts")
    def restore_posts(self, request: HttpRequest, posts: QuerySet[Post]) -> None:
        self.review_posts(request, posts, is_approved=True)

    @admin.action(description="Remove selected posts")
    def remove_posts(self, request: HttpRequest, posts: QuerySet[Post]) -> None:
        self.review_posts(request, posts, is_approved=False)

    @admin.action(description="Ban the authors and remove all their posts")
    def ban_authors(self, request: HttpRequest, posts: QuerySet[Post]) -> None:
        author_ids = {post.author_id for post in posts if post.author_id}
        for author_id in author_ids:
            ban_identity(author_id)
        self.remove_posts(request, posts)
        self.message_user(request, f"Authors banned: {len(author_ids)}.")

    def review_posts(
        self, request: HttpRequest, posts: QuerySet[Post], *, is_approved: bool
    ) -> None:
        outcome = "restored" if is_approved else "removed"
        reviewed_count = 0
        for post in posts:
            if review_post(post.id, is_approved=is_approved):
                self.log_change(request, post, f"Post {outcome}.")
                reviewed_count += 1
        self.message_user(request, f"Posts {outcome}: {reviewed_count} of {len(posts)}.")


@admin.register(Identity)
class IdentityAdmin(ActionOnlyAdmin):
    list_display = ["handle", "is_banned"]
    fields = ["handle", "is_banned"]
    list_filter = ["is_banned"]
    search_fields = ["handle__exact"]
    ordering = ["handle"]
    actions = ["unban_identities"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Identity]:
        return super().get_queryset(request).filter(is_active=True, is_staff=False)

    @admin.action(description="Lift the ban on selected identities")
    def unban_identities(self, request: HttpRequest, identities: QuerySet[Identity]) -> None:
        self.message_user(request, f"Bans lifted: {identities.update(is_banned=False)}.")
