from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from skarbik.classes.models import Membership, Role
from skarbik.classes.selectors import filter_guardians, filter_members
from skarbik.notifications.models import NotificationGroup, NotificationKind
from skarbik.notifications.preferences import update_preference
from skarbik.notifications.services import notify_members
from tests.client import create_client
from tests.factories import make_claim, make_due, make_member
from tests.notifications.factories import notify_parent, register_device

PARAMETERS = {
    "title": "Zoo",
    "amount": 1250_00,
    "deadline": date(2040, 10, 1),
    "start": datetime(2040, 7, 1, 22, 30, tzinfo=UTC),
    "reason": "No transfer.",
}


def get_page(member, *, language="en", **query):
    return create_client(member, language=language).get("/notifications", query).json()


def test_new_due_links_to_its_record(school):
    due = make_due(school)

    [item] = get_page(school.parent)["results"]

    assert (item["kind"], item["classId"], item["recordId"]) == (
        "due_created",
        str(school.id),
        str(due.id),
    )


@pytest.mark.parametrize(
    ("kind", "language", "expected_title", "expected_body"),
    [
        ("due_created", "en", "New due", "Zoo: 1,250.00\u00a0PLN by 1 October"),
        ("due_created", "pl", "Nowa składka", "Zoo: 1\u00a0250,00\u00a0zł do 1 października"),
        ("event_changed", "pl", "Zmiana w wydarzeniu", "Zoo, 2 lipca, 00:30"),
        ("sign_up_confirmed", "en", "Sign-up confirmed", "Zoo: Antoni Bąk"),
    ],
)
def test_text_is_in_language_of_reader(school, kind, language, expected_title, expected_body):
    notify_parent(school, kind, child_id=school.children[0].id, **PARAMETERS)

    [item] = get_page(school.parent, language=language)["results"]

    assert (item["title"], item["body"]) == (expected_title, expected_body)


def test_every_kind_has_its_own_translated_title(school):
    Membership.objects.filter(id=school.parent.id).update(role=Role.TREASURER)
    for kind in NotificationKind:
        notify_parent(school, kind, child_id=school.children[0].id, **PARAMETERS)

    titles = {
        item["title"]
        for language in ["pl", "en"]
        for item in get_page(school.parent, language=language)["results"]
    }

    assert len(titles) == 2 * len(NotificationKind)


def test_actor_is_not_notified(school):
    notify_members(
        actor=school.treasurer,
        recipients=filter_members(school.id),
        kind=NotificationKind.BANK_ACCOUNT_CHANGED,
        record_id=school.id,
    )

    assert get_page(school.treasurer)["results"] == []


def test_guardian_of_twins_is_notified_once(school):
    guardian = make_member(school.treasurer.school_class, children=school.children[1:])

    make_due(school)

    assert get_page(guardian)["unreadCount"] == 1


def test_second_page_continues_with_older_notifications(school):
    for index in range(42):
        notify_parent(school, title=str(index))

    page = get_page(school.parent, cursor=get_page(school.parent)["nextCursor"])

    assert [item["body"] for item in page["results"]] == ["1", "0"]


def test_marking_one_read_leaves_the_other_unread(school):
    notify_parent(school)
    notify_parent(school)
    client = create_client(school.parent)

    client.post(f"/notifications/{get_page(school.parent)['results'][0]['id']}/read")

    assert client.get("/notifications/unread-count").json() == {"unreadCount": 1}


def test_marking_all_read_affects_only_the_caller(school):
    make_claim(school.parent, school.children[0], make_due(school), 60_00)

    create_client(school.parent).post("/notifications/read-all")

    assert get_page(school.parent)["unreadCount"] == 0
    assert get_page(school.treasurer)["unreadCount"] == 1


def test_former_member_sees_no_notification_of_the_class(school):
    make_due(school)

    school.parent.delete()

    assert get_page(school.parent.user) == {"results": [], "nextCursor": None, "unreadCount": 0}


def test_rejoining_does_not_restore_earlier_notifications(school):
    make_due(school)
    school.parent.delete()

    teacher = Membership.objects.create(
        school_class_id=school.id, user=school.parent.user, role=Role.TEACHER
    )

    assert get_page(teacher)["results"] == []


def test_demoted_treasurer_no_longer_sees_claims_of_other_families(school):
    make_claim(school.parent, school.children[0], make_due(school), 60_00)

    Membership.objects.filter(id=school.treasurer.id).update(role=Role.PARENT)

    assert get_page(school.treasurer)["results"] == []


@pytest.mark.parametrize("notification_count", [1, 8])
def test_list_has_constant_query_count(school, django_assert_num_queries, notification_count):
    for _ in range(notification_count):
        notify_parent(school, "child_link_approved", child_id=school.children[0].id)
    client = create_client(school.parent)

    with django_assert_num_queries(4):
        assert client.get("/notifications").status_code == 200


@pytest.mark.parametrize("family_count", [1, 60])
def test_notify_members_has_constant_query_count(school, django_assert_num_queries, family_count):
    for index in range(family_count):
        guardian = make_member(school.treasurer.school_class, children=school.children[:1])
        register_device(guardian, token=f"device-{index}")

    with django_assert_num_queries(3):
        notify_members(
            actor=school.treasurer,
            recipients=filter_guardians([school.children[0].id]),
            kind=NotificationKind.BANK_ACCOUNT_CHANGED,
            record_id=uuid4(),
        )


@pytest.mark.parametrize("row_count", [1, 5])
@pytest.mark.parametrize("path", ["/notifications/unread-count", "/me/notification-preferences"])
def test_summary_has_constant_query_count(school, django_assert_num_queries, path, row_count):
    for group in NotificationGroup.values[:row_count]:
        make_due(school)
        update_preference(user=school.parent.user, group=group, mail=True)
    client = create_client(school.parent)

    with django_assert_num_queries(2):
        assert client.get(path).status_code == 200
