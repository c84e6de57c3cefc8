import pytest

from skarbik.events.models import Event
from skarbik.notifications.models import Notification
from tests.client import create_client
from tests.events.factories import (
    build_edit_body,
    fetch_event,
    get_event_url,
    get_instant,
    get_notified_users,
    make_event,
    make_event_expense,
    make_registration,
    make_trip_with_due,
)
from tests.files.factories import make_file

BODY = {"type": "trip", "title": "Zoo", "start": "2090-05-10T08:00Z", "end": "2090-05-10T14:00Z"}


def create(school, **values):
    return create_client(school.treasurer).post(f"{school.url}/events", BODY | values)


def edit(school, event, **values):
    body = build_edit_body(event, **values)
    return create_client(school.treasurer).put(get_event_url(event), body)


def delete(school, event):
    return create_client(school.treasurer).delete(get_event_url(event))


def test_new_event_notifies_the_other_members(school):
    event_id = create(school).json()["id"]

    notification = Notification.objects.get(user=school.parent.user, record_id=event_id)
    assert notification.parameters == {"title": "Zoo", "start": "2090-05-10T08:00:00Z"}
    assert get_notified_users("event_created") == {school.parent.user, school.teacher.user}


def test_past_event_notifies_nobody(school):
    make_event(school, start=get_instant(-3))

    assert get_notified_users("event_created") == set()


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"end": "2090-05-10T07:59Z"}, "end"),
        ({"start": "0001-01-01T00:00Z"}, "start"),
        ({"end": "9999-12-31T23:59Z"}, "end"),
        ({"capacity": 0}, "capacity"),
        ({"capacity": 61}, "capacity"),
        ({"type": "meeting", "capacity": 5}, "capacity"),
        ({"signupDeadline": "2090-05-10T08:01Z"}, "signupDeadline"),
    ],
)
def test_invalid_input_is_refused_on_its_field(school, values, expected_field):
    assert list(create(school, **values).json()["fields"]) == [expected_field]


def test_event_within_the_repeated_autumn_hour_is_accepted(school):
    response = create(school, start="2027-10-31T02:45+02:00", end="2027-10-31T02:15+01:00")

    assert response.status_code == 201


def test_edit_replaces_attachments(school):
    event = make_event(school, file_keys=[make_file(school.treasurer, name="old.jpg").id])

    edit(school, event, fileKeys=[make_file(school.treasurer, name="new.jpg").id])

    attachments = fetch_event(school.teacher, event)["attachments"]
    assert [attachment["name"] for attachment in attachments] == ["new.jpg"]


@pytest.mark.parametrize(
    ("field", "day_offset"), [("start", 9), ("end", 12), ("signupDeadline", 5)]
)
def test_new_time_notifies_the_class(school, field, day_offset):
    edit(school, make_event(school), **{field: get_instant(day_offset)})

    assert get_notified_users("event_changed") == {school.parent.user, school.teacher.user}


def test_new_place_notifies_the_class(school):
    edit(school, make_event(school), place="Oliwa")

    assert get_notified_users("event_changed") == {school.parent.user, school.teacher.user}


def test_new_wording_or_capacity_notifies_nobody(school):
    response = edit(school, make_event(school), title="ZOO", description="Hats", capacity=20)

    assert response.status_code == 204
    assert get_notified_users("event_changed") == set()


def test_stale_edit_keeps_the_first_edit(school):
    event = make_event(school)
    edit(school, event, title="First")

    assert edit(school, event, title="Second").status_code == 409
    assert fetch_event(school.parent, event)["title"] == "First"


@pytest.mark.parametrize(("capacity", "expected_status"), [(1, 400), (2, 204)])
def test_capacity_cannot_drop_below_the_confirmed_count(school, capacity, expected_status):
    trip = make_event(school, capacity=3)
    for child in school.children[:2]:
        make_registration(school, trip, child, confirmed=True)

    assert edit(school, trip, capacity=capacity).status_code == expected_status


def test_deletion_keeps_the_due_and_expenses(school):
    trip = make_trip_with_due(school)
    make_event_expense(trip, 10_00)

    delete(school, trip)

    school_class = school.load_class()
    assert not Event.objects.exists()
    assert (school_class.dues.count(), school_class.expenses.count()) == (1, 1)


def test_deleting_an_upcoming_event_notifies_of_a_cancellation(school):
    delete(school, make_event(school, type="meeting"))

    assert get_notified_users("event_cancelled") == {school.parent.user, school.teacher.user}


def test_trip_with_sign_ups_cannot_be_deleted(school):
    trip = make_event(school)
    make_registration(school, trip, school.children[0])

    assert delete(school, trip).json()["code"] == "event_has_sign_ups"
