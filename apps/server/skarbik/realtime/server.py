"""The Socket.IO server. Each socket has one task that relays its Channels groups to it."""

import asyncio
import logging
from contextlib import AsyncExitStack, suppress
from typing import Any

import socketio
from channels.db import database_sync_to_async
from channels.layers import BaseChannelLayer, get_channel_layer
from django.db import DatabaseError
from redis import RedisError
from socketio.exceptions import ConnectionRefusedError

from skarbik.realtime.access import SocketAccess, get_socket_access
from skarbik.realtime.publisher import MessageType

logger = logging.getLogger(__name__)

ACCESS_CHECK_INTERVAL_SECONDS = 5 * 60
SUBSCRIBE_TIMEOUT_SECONDS = 5
MAX_PACKET_SIZE = 4096

# Any origin may connect, because the credential is a token in the payload and not a cookie.
server = socketio.AsyncServer(
    async_mode="asgi",
    transports=["websocket"],
    cors_allowed_origins="*",
    max_http_buffer_size=MAX_PACKET_SIZE,
)
application = socketio.ASGIApp(server)

load_access = database_sync_to_async(get_socket_access)
subscriptions_by_socket_id: dict[str, AsyncExitStack] = {}


async def handle_connect(socket_id: str, environ: dict[str, Any], auth: Any) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise ConnectionRefusedError("unauthenticated")
    access = await load_access(token)
    if access is None:
        raise ConnectionRefusedError("unauthenticated")
    try:
        async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
            subscriptions_by_socket_id[socket_id] = await subscribe_socket(socket_id, token, access)
    except (RedisError, OSError):
        logger.warning("Channel layer unreachable; socket %s was refused", socket_id)
        raise ConnectionRefusedError("unavailable") from None


async def handle_disconnect(socket_id: str, reason: str) -> None:
    if subscription := subscriptions_by_socket_id.pop(socket_id, None):
        await subscription.aclose()


async def subscribe_socket(socket_id: str, token: str, access: SocketAccess) -> AsyncExitStack:
    """Start relaying to the socket, and return the stack whose closing stops it."""
    layer = get_channel_layer()
    assert layer is not None
    async with AsyncExitStack() as stack:
        channel = await layer.new_channel()
        # The layer frees a channel only when a pending `receive` is cancelled.
        stack.callback(
            asyncio.create_task(relay_messages(layer, channel, socket_id, access)).cancel
        )
        stack.callback(asyncio.create_task(watch_access(socket_id, token, access)).cancel)
        for group in access.groups:
            stack.push_async_callback(leave_group, layer, group, channel)
            await layer.group_add(group, channel)
        return stack.pop_all()


async def leave_group(layer: BaseChannelLayer, group: str, channel: str) -> None:
    with suppress(RedisError, OSError):
        await layer.group_discard(group, channel)


async def relay_messages(
    layer: BaseChannelLayer, channel: str, socket_id: str, access: SocketAccess
) -> None:
    while True:
        message = await layer.receive(channel)
        if message["type"] == MessageType.DISCONNECT:
            # A separate task, so that this one is back in `receive` when it is cancelled.
            server.start_background_task(server.disconnect, socket_id)
        elif access.can_receive(message):
            await server.emit(message["event"], {"classId": message["class_id"]}, to=socket_id)


async def watch_access(socket_id: str, token: str, access: SocketAccess) -> None:
    """Close the socket once `access` is stale, in case its disconnect message was dropped."""
    while True:
        await asyncio.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
        # A database outage postpones the check to the next interval.
        with suppress(DatabaseError):
            if await load_access(token) != access:
                server.start_background_task(server.disconnect, socket_id)


server.on("connect", handle_connect)
server.on("disconnect", handle_disconnect)
