from functools import partial
from uuid import uuid4

import pytest

from skarbik.classes.models import AuditEntry, ChildLink, Membership, Role
from skarbik.classes.selectors import filter_treasurers
from skarbik.classes.services.invitations import create_invitation
from skarbik.common.errors import ForbiddenError
from skarbik.notifications.models import Notification
from skarbik.reports.balance import get_balance
from skarbik.workflows.members import remove_member
from tests.client import create_client, run_concurrently
from tests.factories import UserFactory, make_claim, make_due, make_invitation, make_member
from tests.workflows.api_calls import accept_invitation, send_leave, send_removal, send_role_change


def test_member_list_has_name_role_and_child_links(school):
    ChildLink.objects.create(membership=school.parent, child=school.children[1], approved=False)

    members = create_client(school.treasurer).get(f"{school.url}/members").json()

    [parent] = [member for member in members if member["id"] == str(school.parent.id)]
    assert (parent["displayName"], parent["role"]) == (school.parent.user.display_name, "parent")
    assert [(link["childName"], link["approved"]) for link in parent["childLinks"]] == [
        ("Antoni Bąk", True),
        ("Łucja Górska", False),
    ]


def test_member_list_is_in_polish_name_order(school):
    for member, name in [
        (school.treasurer, "Zenon"),
        (school.parent, "Łukasz"),
        (school.teacher, "Lena"),
    ]:
        create_client(member).patch("/me", {"displayName": name})

    members = create_client(school.treasurer).get(f"{school.url}/members").json()

    assert [member["displayName"] for member in members] == ["Lena", "Łukasz", "Zenon"]


def test_promoted_parent_has_treasurer_access(school):
    send_role_change(school.treasurer, school.parent, "treasurer")

    assert create_client(school.parent).get(f"{school.url}/members").status_code == 200


def test_role_change_is_audited(school):
    send_role_change(school.treasurer, school.parent, "treasurer")

    entry = AuditEntry.objects.get(action="role_changed")
    assert entry.actor == school.treasurer.user
    assert entry.old_values == {"role": "parent"}
    assert entry.new_values == {"role": "treasurer", "user_id": str(school.parent.user_id)}


def test_unchanged_role_writes_no_audit_entry(school):
    response = send_role_change(school.treasurer, school.treasurer, "treasurer")

    assert response.status_code == 204
    assert not AuditEntry.objects.filter(action="role_changed").exists()


def test_unknown_role_is_a_field_error(school):
    assert list(send_role_change(school.treasurer, school.parent, "admin").json()["fields"]) == [
        "role"
    ]


@pytest.mark.parametrize(
    "send_request",
    [
        lambda treasurer: send_role_change(treasurer, treasurer, "parent"),
        lambda treasurer: send_removal(treasurer, treasurer),
        send_leave,
    ],
    ids=["demote", "remove", "leave"],
)
def test_last_treasurer_keeps_the_role(school, send_request):
    response = send_request(school.treasurer)

    assert (response.status_code, response.json()["code"]) == (409, "last_treasurer")
    assert list(filter_treasurers(school.id)) == [school.treasurer]


def test_treasurer_leaves_when_another_remains(school, second_treasurer):
    send_leave(school.treasurer)

    assert list(filter_treasurers(school.id)) == [second_treasurer]


@pytest.mark.parametrize(
    "send_request",
    [partial(send_role_change, role="parent"), send_removal, lambda actor, _: send_leave(actor)],
    ids=["demote", "remove", "leave"],
)
def test_simultaneous_requests_of_two_treasurers_leave_one(committed_school, send_request):
    first = committed_school.treasurer
    second = make_member(first.school_class, role=Role.TREASURER)

    responses = run_concurrently(
        [partial(send_request, first, second), partial(send_request, second, first)]
    )

    assert [response.status_code for response in responses].count(204) == 1
    assert filter_treasurers(committed_school.id).count() == 1


def test_treasurer_demoted_after_authorization_cannot_remove_a_member(school, second_treasurer):
    send_role_change(school.treasurer, second_treasurer, "parent")

    with pytest.raises(ForbiddenError):
        remove_member(membership=second_treasurer, membership_id=school.parent.id)


def test_treasurer_demoted_after_authorization_cannot_invite(school, second_treasurer):
    send_role_change(school.treasurer, second_treasurer, "parent")

    with pytest.raises(ForbiddenError):
        create_invitation(membership=second_treasurer, id=uuid4(), role=Role.TREASURER)


@pytest.mark.parametrize(
    "send_request",
    [partial(send_role_change, role="parent"), send_removal, lambda _, member: send_leave(member)],
    ids=["demote", "remove", "leave"],
)
def test_treasurer_invitation_of_a_former_treasurer_is_invalid(
    school, second_treasurer, send_request
):
    invitation = make_invitation(school, role=Role.TREASURER)

    send_request(second_treasurer, school.treasurer)

    assert accept_invitation(UserFactory(), invitation).json()["code"] == "invalid_invitation"


def test_demoted_treasurer_cannot_use_the_code_of_another_treasurer(school, second_treasurer):
    invitation = make_invitation(school, role=Role.TREASURER)

    send_role_change(school.treasurer, second_treasurer, "parent")

    assert accept_invitation(second_treasurer, invitation).json()["code"] == "invalid_invitation"


def test_parent_invitation_of_a_former_treasurer_stays_valid(school, second_treasurer):
    invitation = make_invitation(school)

    send_leave(school.treasurer)

    assert accept_invitation(UserFactory(), invitation).status_code == 201


def test_removed_member_loses_access(school):
    send_removal(school.treasurer, school.parent)

    assert create_client(school.parent).get(f"{school.url}/dashboard").status_code == 404


def test_removal_is_audited(school):
    send_removal(school.treasurer, school.parent)

    entry = AuditEntry.objects.get(action="member_removed")
    assert entry.actor == school.treasurer.user
    assert entry.old_values == {"role": "parent", "user_id": str(school.parent.user_id)}


def test_removal_deletes_notifications_of_the_class(school):
    make_due(school)

    send_removal(school.treasurer, school.parent)

    assert not Notification.objects.filter(user=school.parent.user).exists()


def test_claim_of_a_member_who_left_can_be_confirmed(school):
    claim = make_claim(school.parent, school.children[0], make_due(school), 120_00)
    send_leave(school.parent)

    create_client(school.treasurer).post(f"{school.url}/claims/{claim.id}/confirm")

    assert get_balance(school.load_class()).total == 620_00


def test_leaving_deletes_only_own_membership(school):
    send_leave(school.parent)

    assert set(Membership.objects.all()) == {school.treasurer, school.teacher}


@pytest.mark.parametrize(
    "send_request",
    [partial(send_role_change, role="teacher"), send_removal, lambda _, member: send_leave(member)],
    ids=["change_role", "remove", "leave"],
)
def test_membership_change_closes_sockets_of_the_member(school, disconnect_user, send_request):
    send_request(school.treasurer, school.parent)

    disconnect_user.assert_called_once_with(school.parent.user_id)
