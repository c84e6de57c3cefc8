import asyncio
from unittest.mock import AsyncMock

import pytest
from asgiref.sync import async_to_sync
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from socketio.exceptions import ConnectionRefusedError

from skarbik.accounts.tokens import issue_token
from skarbik.classes.models import Role
from skarbik.realtime import server
from skarbik.realtime.access import get_socket_access
from tests.factories import make_member


def connect(auth):
    async_to_sync(server.handle_connect)("socket", {}, auth)


@pytest.mark.parametrize("auth", [None, "token", {}, {"token": 1}, {"token": "\ud800"}])
def test_malformed_auth_is_refused(auth):
    with pytest.raises(ConnectionRefusedError, match="unauthenticated"):
        connect(auth)


def test_unreachable_channel_layer_refuses_socket_as_unavailable(committed_school, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_add", AsyncMock(side_effect=OSError))

    with pytest.raises(ConnectionRefusedError, match="unavailable"):
        connect({"token": issue_token(user=committed_school.parent.user)})


def test_teacher_who_is_a_guardian_may_receive_money_events(school):
    teacher = make_member(
        school.treasurer.school_class, role=Role.TEACHER, children=school.children[:1]
    )

    assert get_socket_access(issue_token(user=teacher.user)).money_class_ids == {school.id}


def test_socket_closes_when_membership_ends_without_a_message(committed_school, monkeypatch):
    token = issue_token(user=committed_school.parent.user)
    closed_socket_ids = asyncio.Queue()
    monkeypatch.setattr(server, "ACCESS_CHECK_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(server.server, "disconnect", closed_socket_ids.put)

    async def remove_connected_member():
        await server.handle_connect("socket", {}, {"token": token})
        await database_sync_to_async(committed_school.parent.delete)()
        socket_id = await asyncio.wait_for(closed_socket_ids.get(), timeout=30)
        await server.handle_disconnect(socket_id, "server disconnect")
        return socket_id

    assert async_to_sync(remove_connected_member)() == "socket"
