"""Two API processes and a worker, with a Redis and a push relay of their own."""

import signal
from contextlib import ExitStack
from types import SimpleNamespace
from uuid import uuid4

import psycopg
import pytest

from dev.sandbox import create_environment, run_api, run_module, run_worker
from dev.services import run_redis, wait_until
from tests.deployment.clients import RemoteClass, connect_socket, open_socket
from tests.deployment.services import run_recording_server

SERVER_DISCONNECT = ("disconnect", "io server disconnect")


@pytest.fixture(scope="module")
def cluster():
    with ExitStack() as stack:
        redis = stack.enter_context(run_redis())
        relay = stack.enter_context(run_recording_server())
        environment = stack.enter_context(create_environment()) | {
            "REDIS_URL": redis.url,
            "PUSH_GATEWAY_URL": f"http://{relay.address}",
        }
        stack.enter_context(run_worker(environment))
        yield SimpleNamespace(
            redis=redis,
            relay=relay,
            environment=environment,
            http_url=stack.enter_context(run_api(environment)),
            socket_url=stack.enter_context(run_api(environment)),
        )


@pytest.fixture
def remote_class(cluster):
    cluster.relay.status = 200
    cluster.relay.bodies_by_status.clear()
    return RemoteClass(cluster.http_url)


@pytest.fixture
def parent(remote_class):
    return remote_class.add_member("parent")


def register_device(session):
    session.request("PUT", "/me/push-token", {"token": str(uuid4()), "platform": "ios"})


def count_unread(session):
    return session.request("GET", "/notifications")["unreadCount"]


def finish_pending_deliveries(cluster):
    """Skip the retry delay, publish the scan as beat does, and wait for the worker."""
    scan = ["celery", "--app=config", "call", "skarbik.notifications.tasks.send_pending_deliveries"]
    with psycopg.connect(cluster.environment["DATABASE_URL"], autocommit=True) as database:
        database.execute("UPDATE notifications_delivery SET next_attempt_at = created_at")
        with run_module(scan, cluster.environment) as process:
            assert process.wait() == 0
        wait_until(lambda: not database.execute("SELECT FROM notifications_delivery").rowcount)


def test_socket_receives_events_caused_on_another_process(cluster, remote_class, parent):
    with connect_socket(cluster.socket_url, parent) as receive_event:
        remote_class.create_due()

        assert dict([receive_event(), receive_event()]) == {
            "notification:new": {"classId": remote_class.id},
            "due:changed": {"classId": remote_class.id},
        }


def test_teacher_receives_no_money_event_before_logout_closes_socket(cluster, remote_class, parent):
    teacher = remote_class.add_member("teacher")
    with connect_socket(cluster.socket_url, teacher) as receive_event:
        remote_class.create_due()
        teacher.request("POST", "/auth/logout")

        assert receive_event() == SERVER_DISCONNECT


def test_socket_of_signed_out_device_is_refused(cluster, parent):
    parent.request("POST", "/auth/logout")

    with open_socket(cluster.socket_url, parent.token) as receive_event:
        assert receive_event() == ("connect_error", "unauthenticated")


def test_removal_closes_socket_and_reconnecting_receives_nothing(cluster, remote_class, parent):
    members = remote_class.treasurer.request("GET", f"{remote_class.path}/members")
    [member_id] = [member["id"] for member in members if member["role"] == "parent"]
    with connect_socket(cluster.socket_url, parent) as receive_event:
        remote_class.treasurer.request("DELETE", f"{remote_class.path}/members/{member_id}")
        assert receive_event() == SERVER_DISCONNECT

    with connect_socket(cluster.socket_url, parent) as receive_event:
        remote_class.create_due()
        parent.request("POST", "/auth/logout")
        assert receive_event() == SERVER_DISCONNECT


def test_push_is_sent_once_after_relay_outage(cluster, remote_class, parent):
    register_device(parent)
    cluster.relay.status = 503
    remote_class.create_due()
    wait_until(lambda: 503 in cluster.relay.bodies_by_status)
    assert count_unread(parent) == 1

    cluster.relay.status = 200
    finish_pending_deliveries(cluster)

    assert len(cluster.relay.bodies_by_status[200]) == 1


def test_push_is_sent_once_after_redis_outage(cluster, remote_class, parent):
    register_device(parent)
    cluster.redis.stop()
    try:
        remote_class.create_due()
        assert count_unread(parent) == 1
    finally:
        cluster.redis.start()

    finish_pending_deliveries(cluster)

    assert len(cluster.relay.bodies_by_status[200]) == 1


def test_write_succeeds_while_redis_does_not_answer(cluster, remote_class, parent):
    cluster.redis.process.send_signal(signal.SIGSTOP)
    try:
        remote_class.create_due()
    finally:
        cluster.redis.process.send_signal(signal.SIGCONT)

    assert count_unread(parent) == 1
