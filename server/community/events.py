import json

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from rest_framework.serializers import Serializer

from community.consumers import BROADCAST_MESSAGE_TYPE, EVENT_GROUP
from community.models import Post


def publish_event(event: Serializer[Post]) -> None:
    """Broadcast `event` after the commit. A Redis failure is logged and fails no request."""
    message = {"type": BROADCAST_MESSAGE_TYPE, "text": json.dumps(event.data)}
    send_to_group = async_to_sync(get_channel_layer().group_send)
    transaction.on_commit(lambda: send_to_group(EVENT_GROUP, message), robust=True)
