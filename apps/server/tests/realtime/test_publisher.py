import asyncio
from types import SimpleNamespace

from asgiref.sync import async_to_sync, sync_to_async

from skarbik.realtime import publisher


def test_slow_message_is_sent_after_the_request_stops_waiting(transactional_db, monkeypatch):
    is_layer_ready = asyncio.Event()
    sent_groups = []

    async def send_to_group(group, message):
        await is_layer_ready.wait()
        sent_groups.append(group)

    async def publish_on_running_loop():
        await sync_to_async(publisher.publish_on_commit)("class.1", {})
        is_layer_ready.set()
        await asyncio.gather(*publisher.publish_tasks)

    layer = SimpleNamespace(group_send=send_to_group)
    monkeypatch.setattr(publisher, "get_channel_layer", lambda: layer)

    async_to_sync(publish_on_running_loop)()

    assert sent_groups == ["class.1"]
