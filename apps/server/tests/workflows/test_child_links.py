import pytest

from skarbik.classes.models import AuditEntry, ChildLink
from skarbik.notifications.models import Notification
from tests.client import create_client
from tests.factories import create_school, make_invitation
from tests.workflows.api_calls import accept_invitation


@pytest.fixture
def pending_link(school):
    return ChildLink.objects.create(
        membership=school.parent, child=school.children[1], approved=False
    )


def approve_link(school, link):
    return create_client(school.treasurer).post(f"{school.url}/child-links/{link.id}/approve")


def remove_link(school, link):
    return create_client(school.treasurer).delete(f"{school.url}/child-links/{link.id}")


def link_child(school, *, member, child):
    data = {"membershipId": member.id, "childId": child.id}
    return create_client(school.treasurer).post(f"{school.url}/child-links", data)


def list_own_child_names(member):
    [school_class] = create_client(member).get("/classes").json()
    return [child["name"] for child in school_class["ownChildren"]]


def test_approval_shows_the_child_to_the_guardian(school, pending_link):
    approve_link(school, pending_link)

    assert list_own_child_names(school.parent) == ["Antoni Bąk", "Łucja Górska"]


def test_approving_twice_notifies_the_guardian_once(school, pending_link):
    approve_link(school, pending_link)
    approve_link(school, pending_link)

    assert Notification.objects.get(kind="child_link_approved").user == school.parent.user


def test_treasurer_links_their_own_child(school):
    link_child(school, member=school.treasurer, child=school.children[2])

    assert list_own_child_names(school.treasurer) == ["Zofia Kowalska"]


def test_linking_a_member_of_another_class_is_a_field_error(school):
    response = link_child(school, member=create_school().parent, child=school.children[2])

    assert list(response.json()["fields"]) == ["membershipId"]


def test_removal_hides_the_child_and_is_audited(school):
    remove_link(school, school.parent.child_links.get())

    assert list_own_child_names(school.parent) == []
    assert AuditEntry.objects.get(action="child_unlinked").old_values == {
        "child_id": str(school.children[0].id),
        "user_id": str(school.parent.user_id),
    }


def test_unlinked_guardian_cannot_reuse_a_child_invitation(school):
    invitation = make_invitation(school, child_id=school.children[0].id)

    remove_link(school, school.parent.child_links.get())

    assert accept_invitation(school.parent, invitation).json()["code"] == "invalid_invitation"


def test_unlinking_a_teacher_closes_their_sockets(school, disconnect_user):
    link = school.teacher.child_links.create(child=school.children[1], approved=True)

    remove_link(school, link)

    disconnect_user.assert_called_once_with(school.teacher.user_id)
