import json
from datetime import timedelta

import pytest
import responses
import time_machine
from django.utils import timezone

from dev.push import recorded_pushes
from skarbik.notifications.models import Delivery, PushToken
from skarbik.notifications.tasks import delete_old_notifications, send_pending_deliveries
from tests.client import create_client, run_concurrently
from tests.factories import make_due
from tests.notifications.factories import (
    notify_parent,
    register_device,
    set_language,
    set_preference,
)

RELAY_URL = "http://127.0.0.1:8088"


@pytest.fixture(autouse=True)
def _clear_recorded_pushes():
    recorded_pushes.clear()


@pytest.fixture
def relay(settings):
    settings.PUSH_GATEWAY = "skarbik.notifications.gorush.GorushGateway"
    settings.PUSH_GATEWAY_URL = RELAY_URL
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


def test_push_is_in_language_of_recipient_without_name_or_amount(committed_school):
    school = committed_school
    register_device(school.parent)
    set_language(school.parent, "pl")

    make_due(school, title="Antoni 120")

    [push] = recorded_pushes
    assert (push.user_id, push.kind) == (school.parent.user_id, "due_created")
    assert (push.payload.title, push.payload.body) == ("Nowa składka", "Klasa 3B, SP 12")


def test_group_turned_off_is_not_pushed(committed_school):
    register_device(committed_school.parent)
    set_preference(committed_school.parent, "dues", push=False)

    make_due(committed_school)
    notify_parent(committed_school, "announcement_posted")

    assert [push.kind for push in recorded_pushes] == ["announcement_posted"]


def test_updating_one_channel_keeps_the_other_and_the_defaults(school):
    set_preference(school.parent, "dues", push=False)
    set_preference(school.parent, "dues", mail=True)

    preferences = create_client(school.parent).get("/me/notification-preferences").json()

    assert preferences[:2] == [
        {"group": "dues", "push": False, "mail": True},
        {"group": "payments", "push": True, "mail": False},
    ]


def test_logout_removes_push_token_of_that_device_only(school):
    register_device(school.parent, token="tablet")

    register_device(school.parent, token="phone").post("/auth/logout")

    assert PushToken.objects.get().token == "tablet"


def test_push_token_moves_to_the_next_user_of_a_phone(school):
    register_device(school.parent)

    register_device(school.teacher)

    assert PushToken.objects.get().device_token.user == school.teacher.user


def test_rotated_push_token_replaces_the_previous_one(school):
    client = register_device(school.parent, token="old")

    client.put("/me/push-token", {"token": "new", "platform": "ios"})

    assert PushToken.objects.get().token == "new"


def test_relay_gets_app_data_in_the_format_of_each_platform(school, relay):
    endpoint = relay.post(f"{RELAY_URL}/api/push")
    register_device(school.parent, token="iphone", platform="ios")
    register_device(school.parent, token="pixel", platform="android")
    due = make_due(school)

    send_pending_deliveries()

    messages = json.loads(endpoint.calls[0].request.body)["notifications"]
    ios, android = sorted(messages, key=lambda message: message["platform"])
    expected_data = {
        "notificationId": str(school.parent.user.notifications.get().id),
        "classId": str(school.id),
        "kind": "due_created",
        "recordId": str(due.id),
    }
    assert (ios["tokens"], ios["data"]["body"]) == (["iphone"], expected_data)
    assert (android["tokens"], json.loads(android["data"]["body"])) == (["pixel"], expected_data)


def test_failing_relay_is_called_once_per_run(school, relay):
    endpoint = relay.post(f"{RELAY_URL}/api/push", status=503)
    register_device(school.parent)
    make_due(school)
    make_due(school)

    send_pending_deliveries()

    assert (endpoint.call_count, Delivery.objects.count()) == (1, 2)


def test_pending_push_is_sent_once_after_relay_recovers(committed_school, relay):
    register_device(committed_school.parent)
    relay.post(f"{RELAY_URL}/api/push", body=ConnectionError())
    make_due(committed_school)
    relay.reset()
    endpoint = relay.post(f"{RELAY_URL}/api/push")

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        send_pending_deliveries()
        send_pending_deliveries()

    assert endpoint.call_count == 1


def test_concurrent_workers_send_each_push_once(committed_school, monkeypatch):
    monkeypatch.setattr(send_pending_deliveries, "delay", lambda: None)
    register_device(committed_school.parent)
    for _ in range(10):
        notify_parent(committed_school)

    run_concurrently([send_pending_deliveries.run] * 3)

    assert len(recorded_pushes) == 10


def test_leaving_the_class_cancels_pending_push(school):
    register_device(school.parent)
    make_due(school)

    school.parent.delete()
    send_pending_deliveries()

    assert recorded_pushes == []


def test_delivery_is_abandoned_after_a_week_and_its_notification_stays(school):
    register_device(school.parent)
    make_due(school)

    with time_machine.travel(timezone.now() + timedelta(days=8)):
        delete_old_notifications()

    assert (Delivery.objects.count(), school.parent.user.notifications.count()) == (0, 1)
