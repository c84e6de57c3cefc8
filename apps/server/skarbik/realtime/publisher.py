"""Sends messages to open sockets, after commit. An unreachable channel layer drops them."""

import asyncio
import logging
from collections.abc import Collection
from enum import StrEnum
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

from skarbik.realtime.groups import get_class_group, get_user_group

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 15
REQUEST_WAIT_SECONDS = 0.5
NOTIFICATION_EVENT = "notification:new"

# The event loop holds only weak references to its tasks.
publish_tasks: set[asyncio.Task[None]] = set()


class ClassEvent(StrEnum):
    ANNOUNCEMENT_NEW = "announcement:new"
    COMMENT_NEW = "comment:new"
    DUE_CHANGED = "due:changed"
    PAYMENT_CHANGED = "payment:changed"
    EVENT_CHANGED = "event:changed"


class MessageType(StrEnum):
    CLASS_EVENT = "class.event"
    NOTIFICATION = "notification"
    DISCONNECT = "disconnect"


def publish_class_event(class_id: UUID, event: ClassEvent) -> None:
    """Tell the class's sockets to refetch. The event carries only `class_id`."""
    message = {"type": MessageType.CLASS_EVENT, "event": event, "class_id": str(class_id)}
    publish_on_commit(get_class_group(class_id), message)


def publish_class_change(class_id: UUID) -> None:
    """Tell every member to refetch the class: its settings, children or guardians changed."""
    # A client refetches the class on any event, and this one is delivered to every role.
    publish_class_event(class_id, ClassEvent.EVENT_CHANGED)


def publish_notification(class_id: UUID, user_ids: Collection[UUID]) -> None:
    """Tell `user_ids` to refetch their notifications, in one message however many they are."""
    message = {
        "type": MessageType.NOTIFICATION,
        "event": NOTIFICATION_EVENT,
        "class_id": str(class_id),
        "user_ids": [str(user_id) for user_id in user_ids],
    }
    publish_on_commit(get_class_group(class_id), message)


def disconnect_user(user_id: UUID) -> None:
    """Close the user's sockets. A socket that reconnects is authorized again."""
    publish_on_commit(get_user_group(user_id), {"type": MessageType.DISCONNECT})


def disconnect_class(class_id: UUID) -> None:
    publish_on_commit(get_class_group(class_id), {"type": MessageType.DISCONNECT})


def publish_on_commit(group: str, message: dict[str, Any]) -> None:
    # Under ASGI this runs on the server's event loop, and so reuses its Redis connection.
    @async_to_sync
    async def publish_message() -> None:
        task = asyncio.create_task(send_message(group, message))
        publish_tasks.add(task)
        task.add_done_callback(publish_tasks.discard)
        # The task outlives this wait, so that a busy process delays a message and does not drop it.
        await asyncio.wait([task], timeout=REQUEST_WAIT_SECONDS)

    transaction.on_commit(publish_message)


async def send_message(group: str, message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(group, message)
    except (RedisError, OSError):
        logger.warning("Channel layer unreachable; message to group %s was dropped", group)
