import hashlib
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from skarbik.accounts.models import DeviceToken
from skarbik.accounts.tasks import delete_expired_tokens
from skarbik.accounts.tokens import issue_token
from tests.client import create_client
from tests.factories import UserFactory


@pytest.fixture
def user(db, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return UserFactory()


def test_stored_token_is_a_sha256_hash(user):
    token = issue_token(user=user)

    assert DeviceToken.objects.get().token_hash == hashlib.sha256(token.encode()).hexdigest()


def test_stored_hash_is_not_a_valid_token(user):
    issue_token(user=user)
    header = f"Bearer {DeviceToken.objects.get().token_hash}"

    assert create_client().get("/me", headers={"Authorization": header}).status_code == 401


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a b", "Bearer \xff"])
def test_invalid_authorization_header_gives_401(db, header):
    response = create_client().get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


@pytest.mark.parametrize(("day_count", "expected_status"), [(119, 200), (120, 401)])
def test_unused_token_expires_after_120_days(user, time_machine, day_count, expected_status):
    client = create_client(user)

    time_machine.shift(timedelta(days=day_count))

    assert client.get("/me").status_code == expected_status


def test_request_extends_the_expiry(user, time_machine):
    client = create_client(user)
    time_machine.shift(timedelta(days=100))
    client.get("/me")

    time_machine.shift(timedelta(days=100))

    assert client.get("/me").status_code == 200


def test_request_within_a_day_of_renewal_makes_one_query(
    user, time_machine, django_assert_num_queries
):
    client = create_client(user)
    time_machine.shift(timedelta(hours=23))

    with django_assert_num_queries(1):
        client.get("/me")


def test_logout_invalidates_the_token(user):
    client = create_client(user)

    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_logout_keeps_other_devices_signed_in(user):
    phone, tablet = create_client(user), create_client(user)

    phone.post("/auth/logout")

    assert tablet.get("/me").status_code == 200


def test_logout_closes_sockets_of_the_user(user, monkeypatch):
    disconnect_user = Mock()
    monkeypatch.setattr("skarbik.api.resources.auth.disconnect_user", disconnect_user)

    create_client(user).post("/auth/logout")

    disconnect_user.assert_called_once_with(user.id)


def test_cleanup_deletes_only_expired_tokens(user, time_machine):
    issue_token(user=user)
    time_machine.shift(timedelta(days=121))
    client = create_client(user)

    delete_expired_tokens()

    assert DeviceToken.objects.count() == 1
    assert client.get("/me").status_code == 200
