from functools import partial

import pytest

from skarbik.billing.models import DueParticipant
from skarbik.classes.models import ChildLink, Invitation, Membership, Role
from skarbik.notifications.models import Notification
from tests.client import create_client, run_concurrently
from tests.factories import (
    UserFactory,
    create_school,
    make_children,
    make_due,
    make_invitation,
    make_member,
)
from tests.workflows.api_calls import accept_invitation, send_leave, send_removal


@pytest.fixture
def user(db):
    return UserFactory()


def get_approval_by_name(user):
    links = ChildLink.objects.filter(membership__user=user)
    return dict(links.values_list("child__name", "approved"))


def test_first_join_links_two_children_and_holds_the_third(school, user):
    picks = [*school.children[1:], *make_children(school.treasurer, ["Jan Lis"])]

    accept_invitation(user, make_invitation(school), picks)

    assert get_approval_by_name(user) == {
        "Łucja Górska": True,
        "Zofia Kowalska": True,
        "Jan Lis": False,
    }


def test_child_with_a_guardian_waits_for_approval(school, user):
    accept_invitation(user, make_invitation(school), school.children[:1])

    assert get_approval_by_name(user) == {"Antoni Bąk": False}


def test_child_with_a_private_amount_waits_for_approval(school, user):
    make_due(school)
    DueParticipant.objects.filter(child=school.children[1]).update(private_amount=0)

    accept_invitation(user, make_invitation(school), [school.children[1]])

    assert get_approval_by_name(user) == {"Łucja Górska": False}


def test_pending_link_shows_nothing_about_the_child(school, user):
    make_due(school)
    accept_invitation(user, make_invitation(school), school.children[:1])
    client = create_client(user)

    [school_class] = client.get("/classes").json()

    assert (school_class["ownChildren"], school_class["pendingChildCount"]) == ([], 1)
    for path in ["dues", "dashboard", "unpaid-installments"]:
        assert str(school.children[0].id) not in client.get(f"{school.url}/{path}").text


def test_pick_on_a_second_use_of_the_code_waits_for_approval(school, user):
    invitation = make_invitation(school)
    accept_invitation(user, invitation)

    accept_invitation(user, invitation, [school.children[1]])

    assert get_approval_by_name(user) == {"Łucja Górska": False}


def test_pick_after_leaving_and_rejoining_waits_for_approval(school, user):
    invitation = make_invitation(school)
    accept_invitation(user, invitation, [school.children[1]])
    send_leave(user.memberships.get())

    accept_invitation(user, invitation, [school.children[2]])

    assert get_approval_by_name(user) == {"Zofia Kowalska": False}


def test_pick_of_a_joining_treasurer_needs_no_approval(school, user):
    accept_invitation(user, make_invitation(school, role=Role.TREASURER), school.children[:1])

    assert get_approval_by_name(user) == {"Antoni Bąk": True}


@pytest.mark.parametrize(
    ("child_index", "expected_kind"), [(0, "child_link_requested"), (1, "child_linked")]
)
def test_treasurer_is_notified_of_a_link(school, user, child_index, expected_kind):
    accept_invitation(user, make_invitation(school), [school.children[child_index]])

    notification = Notification.objects.get()
    assert (notification.user, notification.kind) == (school.treasurer.user, expected_kind)


def test_pick_from_another_class_is_a_field_error_and_joins_nothing(school, user):
    response = accept_invitation(user, make_invitation(school), create_school().children[1:2])

    assert list(response.json()["fields"]) == ["childIds"]
    assert not user.memberships.exists()


def test_teacher_code_allows_no_pick(school, user):
    invitation = make_invitation(school, role=Role.TEACHER)

    assert accept_invitation(user, invitation, school.children[1:2]).status_code == 400


def test_child_invitation_links_a_child_who_has_a_guardian(school, user):
    accept_invitation(user, make_invitation(school, child_id=school.children[0].id))

    assert get_approval_by_name(user) == {"Antoni Bąk": True}


def test_child_invitation_allows_no_pick(school, user):
    invitation = make_invitation(school, child_id=school.children[0].id)

    assert accept_invitation(user, invitation, school.children[1:2]).status_code == 400


def test_child_invitation_links_a_member_and_keeps_their_role(school):
    accept_invitation(school.teacher, make_invitation(school, child_id=school.children[0].id))

    assert get_approval_by_name(school.teacher.user) == {"Antoni Bąk": True}
    assert school.teacher.user.memberships.get().role == "teacher"


def test_child_invitation_links_at_most_two_members(school):
    invitation = make_invitation(school, child_id=school.children[1].id)
    members = [make_member(school.load_class()) for _ in range(3)]

    statuses = [accept_invitation(member, invitation).status_code for member in members]

    assert statuses == [201, 201, 400]


def test_repeated_acceptance_spends_one_use(school, user):
    invitation = make_invitation(school, child_id=school.children[1].id)

    accept_invitation(user, invitation)
    accept_invitation(user, invitation)

    assert Invitation.objects.get().uses_left == 1


def test_removed_member_cannot_reuse_a_child_invitation(school, user):
    invitation = make_invitation(school, child_id=school.children[1].id)
    accept_invitation(user, invitation)

    send_removal(school.treasurer, user.memberships.get())

    assert accept_invitation(user, invitation).json()["code"] == "invalid_invitation"


def test_joining_closes_sockets_so_that_they_subscribe_to_the_class(school, user, disconnect_user):
    accept_invitation(user, make_invitation(school))

    disconnect_user.assert_called_once_with(user.id)


def test_treasurer_invitation_promotes_a_member(school, disconnect_user):
    accept_invitation(school.parent, make_invitation(school, role=Role.TREASURER))

    assert school.parent.user.memberships.get().role == "treasurer"
    disconnect_user.assert_called_once_with(school.parent.user_id)


def test_parent_invitation_does_not_demote_a_treasurer(school):
    accept_invitation(school.treasurer, make_invitation(school))

    assert school.treasurer.user.memberships.get().role == "treasurer"


def test_simultaneous_joins_with_a_treasurer_code_admit_one(committed_school):
    invitation = make_invitation(committed_school, role=Role.TREASURER)

    responses = run_concurrently(
        [partial(accept_invitation, user, invitation) for user in UserFactory.create_batch(4)]
    )

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]
    assert Membership.objects.filter(role=Role.TREASURER).count() == 2


def test_simultaneous_picks_of_one_child_link_one_guardian(committed_school):
    invitation = make_invitation(committed_school)
    child = committed_school.children[1]

    run_concurrently(
        [
            partial(accept_invitation, user, invitation, [child])
            for user in UserFactory.create_batch(2)
        ]
    )

    assert sorted(child.links.values_list("approved", flat=True)) == [False, True]
