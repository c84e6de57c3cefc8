import logging
from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)


class ClassEvent(StrEnum):
    ANNOUNCEMENT_NEW = "announcement:new"
    COMMENT_NEW = "comment:new"
    DUE_CHANGED = "due:changed"
    PAYMENT_CHANGED = "payment:changed"
    EVENT_CHANGED = "event:changed"


def publish_class_event(class_id: UUID, event: ClassEvent) -> None:
    """Tell the class's sockets to refetch, after commit. The event carries only `class_id`."""

    def send_event() -> None:
        channel_layer = get_channel_layer()
        assert channel_layer is not None
        message = {"type": "class.event", "event": event.value, "class_id": str(class_id)}
        try:
            async_to_sync(channel_layer.group_send)(f"class.{class_id}", message)
        except (RedisError, OSError):
            logger.warning("Channel layer unreachable; event %s was dropped", event)

    transaction.on_commit(send_event)
