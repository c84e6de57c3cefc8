from functools import partial
from uuid import uuid4

import pytest

from skarbik.api.models import IdempotencyRecord
from skarbik.api.urls import urlpatterns
from skarbik.classes.models import Invitation, Role
from tests.client import create_client, run_concurrently
from tests.factories import make_member

KEY = "7b0f3c52-6f0e-4d0b-9d55-0a4f8f1f2c11"

NON_IDEMPOTENT_HANDLERS = {
    # No user exists yet to scope a key to, and a stored response would hold the token.
    "AppleSignInView.post",
    "GoogleSignInView.post",
    # These delete the caller's token, so a repeated request gets 401.
    "LogoutView.post",
    "MeView.delete",
    # A multipart body has no JSON to hash. The file's client-supplied id deduplicates it.
    "FileListView.post",
}


def create_invitation(member, data=None, *, key=KEY):
    return create_client(member).post(
        f"/classes/{member.school_class_id}/invitations",
        data or {"role": "parent"},
        headers={"Idempotency-Key": key},
    )


def test_replay_returns_the_first_response(school):
    first_response = create_invitation(school.treasurer)

    replay = create_invitation(school.treasurer)

    assert (replay.status_code, replay.json()) == (201, first_response.json())
    assert Invitation.objects.count() == 1


def test_replay_of_an_edit_is_not_a_stale_version(school):
    client = create_client(school.treasurer)
    data = {"version": 1, "label": "3C"}
    client.patch(school.url, data, headers={"Idempotency-Key": KEY})

    replay = client.patch(school.url, data, headers={"Idempotency-Key": KEY})

    assert (replay.status_code, replay.content) == (204, b"")


def test_replay_ignores_the_order_of_properties(school):
    create_invitation(school.treasurer, {"role": "parent", "validDayCount": 7})

    replay = create_invitation(school.treasurer, {"validDayCount": 7, "role": "parent"})

    assert replay.status_code == 201


def test_same_key_with_another_body_is_refused(school):
    create_invitation(school.treasurer, {"role": "parent"})

    response = create_invitation(school.treasurer, {"role": "teacher"})

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")
    assert Invitation.objects.count() == 1


def test_same_key_on_another_route_is_refused(school):
    create_invitation(school.treasurer)

    response = create_client(school.treasurer).post(
        f"{school.url}/leave", {"role": "parent"}, headers={"Idempotency-Key": KEY}
    )

    assert response.json()["code"] == "idempotency_key_reused"


def test_key_is_scoped_to_the_user(school):
    create_invitation(school.treasurer)

    create_invitation(make_member(school.load_class(), role=Role.TREASURER))

    assert Invitation.objects.count() == 2


def test_simultaneous_duplicates_write_once(committed_school):
    responses = run_concurrently([partial(create_invitation, committed_school.treasurer)] * 4)

    expected_body = {"id": str(Invitation.objects.get().id)}
    assert [response.json() for response in responses] == [expected_body] * 4


@pytest.mark.parametrize("data", [{"role": "admin"}, {"role": "parent", "childId": uuid4()}])
def test_refused_write_stores_no_key(school, data):
    assert create_invitation(school.treasurer, data).status_code == 400
    assert not IdempotencyRecord.objects.exists()


def test_key_that_is_not_a_uuid_is_refused(school):
    assert create_invitation(school.treasurer, key="1").json()["code"] == "invalid_idempotency_key"


def test_client_id_sent_again_under_another_key_is_a_conflict(school):
    data = {"id": uuid4(), "role": "parent"}
    create_invitation(school.treasurer, data)

    response = create_invitation(school.treasurer, data, key=str(uuid4()))

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_id")


def test_every_write_handler_is_idempotent():
    view_classes = {pattern.callback.view_class for pattern in urlpatterns}
    # A preview takes a POST body but stores nothing.
    write_view_classes = [
        view for view in view_classes if not view.__name__.endswith("PreviewView")
    ]

    undecorated_handlers = {
        f"{view_class.__name__}.{method}"
        for view_class in write_view_classes
        for method in ["post", "put", "patch", "delete"]
        if hasattr(view_class, method) and not hasattr(getattr(view_class, method), "is_idempotent")
    }

    assert undecorated_handlers == NON_IDEMPOTENT_HANDLERS
