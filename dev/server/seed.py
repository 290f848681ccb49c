"""The moderator's test login and the sample posts."""

import json
from datetime import timedelta
from pathlib import Path
from typing import Any

from django.db import transaction
from django.utils import timezone

from community.models import Identity, Post
from community.services.posts import change_reply_count
from community.services.reactions import add_reaction

MODERATOR_HANDLE = "moderator"
MODERATOR_PASSWORD = "evenkeel-dev"
SAMPLE_POSTS_FILE = Path(__file__).with_name("sample_posts.json")


def create_moderator() -> None:
    if not Identity.objects.filter(handle=MODERATOR_HANDLE).exists():
        Identity.objects.create_superuser(MODERATOR_HANDLE, MODERATOR_PASSWORD)


@transaction.atomic
def create_sample_posts() -> None:
    if Post.objects.exists():
        return
    samples = json.loads(SAMPLE_POSTS_FILE.read_text(encoding="utf-8"))
    members = {
        handle: Identity.objects.get_or_create(handle=handle)[0]
        for handle in sorted({sample["handle"] for sample in samples})
    }
    for sample in samples:
        post = create_sample_post(sample, members, reply_to=None)
        for reply in sample.get("replies", []):
            create_sample_post(reply, members, reply_to=post)
            change_reply_count(post, +1)


def create_sample_post(
    sample: dict[str, Any], members: dict[str, Identity], reply_to: Post | None
) -> Post:
    post = members[sample["handle"]].posts.create(
        handle=sample["handle"],
        body=sample["body"],
        tag=sample.get("tag"),
        reply_to=reply_to,
        created_at=timezone.now() - timedelta(minutes=sample["minutesAgo"]),
    )
    for kind, reaction_count in sample.get("reactions", {}).items():
        for member in list(members.values())[:reaction_count]:
            add_reaction(post, member.id, kind)
    return post
