from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection

from skarbik.api.models import ThrottleCounter
from skarbik.api.tasks import delete_expired_throttle_counters
from skarbik.api.throttling import AtomicRateThrottle, increment_counter
from tests.client import create_client
from tests.factories import make_invitation

# Two guardians for each of 60 children.
GUARDIAN_COUNT = 120


def sign_in_and_preview(index, code):
    client = create_client()
    credential = {"identityToken": f"test-login:guardian-{index}:Guardian"}
    token = client.post("/auth/google", credential).json()["token"]
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client.post("/invitations/preview", {"code": code}).status_code


def test_whole_class_signs_in_and_enters_a_code_from_one_address(school):
    code = make_invitation(school).code

    statuses = {sign_in_and_preview(index, code) for index in range(GUARDIAN_COUNT)}

    assert statuses == {200}


@pytest.fixture
def send_sign_in(db, monkeypatch, time_machine):
    """Sends an invalid sign-in under a limit of one a minute, with the clock stopped."""
    monkeypatch.setitem(AtomicRateThrottle.THROTTLE_RATES, "sign_in", "1/min")
    time_machine.move_to("2027-01-10 12:00", tick=False)
    return lambda: create_client().post("/auth/google", {})


def test_retry_after_is_the_rest_of_the_window(send_sign_in, time_machine):
    send_sign_in()
    time_machine.shift(20)

    assert send_sign_in().headers["Retry-After"] == "40"


def test_refused_requests_do_not_extend_the_window(send_sign_in, time_machine):
    statuses = []
    for _ in range(4):
        statuses.append(send_sign_in().status_code)
        time_machine.shift(30)

    assert statuses == [400, 429, 400, 429]


def test_setting_the_clock_back_does_not_prolong_a_refusal(send_sign_in, time_machine):
    send_sign_in()
    time_machine.shift(timedelta(days=-1))

    assert send_sign_in().status_code == 400


def test_concurrent_requests_get_distinct_counts(transactional_db):
    def count_request(_index):
        try:
            return increment_counter("key", window=timedelta(minutes=1))
        finally:
            connection.close()

    with ThreadPoolExecutor(8) as executor:
        counts = sorted(executor.map(count_request, range(40)))

    assert counts == list(range(1, 41))


def test_only_expired_counters_are_deleted(db):
    increment_counter("expired", window=timedelta(0))
    increment_counter("current", window=timedelta(minutes=1))

    delete_expired_throttle_counters()

    assert [counter.key for counter in ThrottleCounter.objects.all()] == ["current"]
