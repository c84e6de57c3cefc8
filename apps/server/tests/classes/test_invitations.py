from datetime import timedelta

import pytest

from skarbik.classes.models import Child, Invitation, Role
from skarbik.classes.services.invitations import generate_code
from tests.client import create_client
from tests.factories import UserFactory, create_school, make_invitation


def preview_invitation(code, *, user=None):
    return create_client(user or UserFactory()).post("/invitations/preview", {"code": code})


def test_codes_have_eight_characters_without_look_alikes(db):
    codes = [generate_code() for _ in range(100)]

    assert {len(code) for code in codes} == {8}
    assert set("".join(codes)).isdisjoint("0O1IL2Z5S8BUV")


def test_code_is_accepted_in_lower_case_with_a_separator(school):
    code = make_invitation(school).code.lower()

    assert preview_invitation(f"{code[:4]}-{code[4:]}").status_code == 200


@pytest.mark.parametrize(("day_count", "expected_status"), [(13, 200), (14, 400)])
def test_invitation_expires_after_14_days(school, time_machine, day_count, expected_status):
    invitation = make_invitation(school)

    time_machine.move_to(invitation.created_at + timedelta(days=day_count))

    assert preview_invitation(invitation.code).status_code == expected_status


@pytest.mark.parametrize("path", ["/invitations/preview", "/invitations/accept"])
@pytest.mark.parametrize(
    "values",
    [
        {"code": "AAAAAAAA"},
        {"expires_at": "2020-01-01T00:00Z"},
        {"revoked": True},
        {"uses_left": 0},
    ],
    ids=["unknown", "expired", "revoked", "used_up"],
)
def test_every_invalid_code_gets_the_same_error(school, path, values):
    code = make_invitation(school).code
    Invitation.objects.update(**values)

    response = create_client(UserFactory()).post(path, {"code": code})

    assert response.status_code == 400
    assert response.json() == {
        "code": "invalid_invitation",
        "message": "Invite no longer valid",
        "fields": {"code": "Invite no longer valid"},
    }


def test_revoked_invitation_leaves_the_list(school):
    client = create_client(school.treasurer)

    client.delete(f"{school.url}/invitations/{make_invitation(school).id}")

    assert client.get(f"{school.url}/invitations").json() == []


@pytest.mark.parametrize("role", [Role.PARENT, Role.TREASURER])
def test_preview_lists_names_of_active_children(school, role):
    Child.objects.filter(name="Antoni Bąk").update(active=False)

    preview = preview_invitation(make_invitation(school, role=role).code).json()

    assert preview["children"] == [
        {"id": str(school.children[1].id), "name": "Łucja Górska"},
        {"id": str(school.children[2].id), "name": "Zofia Kowalska"},
    ]


def test_teacher_preview_has_no_class_list(school):
    code = make_invitation(school, role=Role.TEACHER).code

    assert preview_invitation(code).json()["children"] == []


def test_child_invitation_preview_names_only_that_child(school):
    code = make_invitation(school, child_id=school.children[1].id).code

    preview = preview_invitation(code).json()

    assert (preview["childName"], preview["children"]) == ("Łucja Górska", [])


def test_invitation_for_a_deactivated_child_is_invalid(school):
    code = make_invitation(school, child_id=school.children[1].id).code
    Child.objects.filter(id=school.children[1].id).update(active=False)

    assert preview_invitation(code).status_code == 400


def test_invitation_for_a_child_of_another_class_is_a_field_error(school):
    data = {"role": "parent", "childId": create_school().children[0].id}

    response = create_client(school.treasurer).post(f"{school.url}/invitations", data)

    assert list(response.json()["fields"]) == ["childId"]


@pytest.fixture
def throttled_user(school):
    """A user who has made 30 failed attempts, half of them on each route."""
    user = UserFactory()
    client = create_client(user)
    for path in ["/invitations/preview", "/invitations/accept"] * 15:
        assert client.post(path, {"code": "AAAAAAAA"}).status_code == 400
    return user


def test_attempt_past_the_rate_limit_is_refused_even_with_a_valid_code(school, throttled_user):
    response = preview_invitation(make_invitation(school).code, user=throttled_user)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert "Retry-After" in response.headers


def test_rate_limit_does_not_affect_other_users(school, throttled_user):
    assert preview_invitation(make_invitation(school).code).status_code == 200
