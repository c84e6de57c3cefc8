from functools import partial
from uuid import uuid4

import pytest
import time_machine

from skarbik.classes.models import Child
from skarbik.notifications.models import Notification
from tests.client import create_client, run_concurrently
from tests.events.factories import (
    fetch_event,
    get_event_url,
    get_instant,
    get_notified_users,
    list_billed_names,
    make_event,
    make_registration,
    make_trip_with_due,
)
from tests.factories import make_children, make_claim, make_due, make_member, make_payment


def sign_up(member, trip, child, **values):
    body = {"registrations": [{"childId": child.id} | values]}
    return create_client(member).post(f"{get_event_url(trip)}/registrations", body)


def confirm(school, trip, *registrations):
    body = {"registrationIds": [registration.id for registration in registrations]}
    url = f"{get_event_url(trip)}/registrations/confirm"
    return create_client(school.treasurer).post(url, body)


def send_action(member, registration, action):
    url = f"{get_event_url(registration.event)}/registrations/{registration.id}/{action}"
    return create_client(member).post(url)


def list_values(member, trip, *keys):
    registrations = fetch_event(member, trip)["trip"]["registrations"]
    return [tuple(registration[key] for key in keys) for registration in registrations]


def test_sign_up_uses_the_client_id_and_bills_nothing(school):
    trip = make_trip_with_due(school)
    registration_id = str(uuid4())

    sign_up(school.parent, trip, school.children[0], id=registration_id)

    assert list_values(school.parent, trip, "id", "state") == [(registration_id, "requested")]
    assert list_billed_names(trip.linked_due) == []


def test_sign_up_notifies_the_treasurers(school):
    trip = make_event(school)

    sign_up(school.parent, trip, school.children[0])

    notification = Notification.objects.get(kind="sign_up_received")
    assert (notification.user, notification.record_id) == (school.treasurer.user, trip.id)
    assert notification.parameters["child_id"] == str(school.children[0].id)


def test_second_guardians_sign_up_keeps_the_confirmed_registration(school):
    trip = make_event(school)
    make_registration(school, trip, school.children[0], confirmed=True)
    second_guardian = make_member(school.load_class(), children=school.children[:1])

    assert sign_up(second_guardian, trip, school.children[0]).status_code == 204
    assert list_values(school.treasurer, trip, "state") == [("confirmed",)]


def test_parent_cannot_sign_up_another_familys_child(school):
    response = sign_up(school.parent, make_event(school), school.children[1])

    assert response.json()["code"] == "unknown_child"


def test_meeting_takes_no_sign_ups(school):
    response = sign_up(school.parent, make_event(school, type="meeting"), school.children[0])

    assert response.json()["code"] == "not_a_trip"


@pytest.mark.parametrize("role", ["parent", "treasurer"])
def test_sign_up_after_the_deadline_is_refused(school, role):
    trip = make_event(school, signup_deadline=get_instant(-1))

    response = sign_up(getattr(school, role), trip, school.children[0])

    assert response.json()["code"] == "sign_up_closed"


def test_sign_up_without_a_deadline_closes_at_the_start(school):
    trip = make_event(school, start=get_instant(-1), end=get_instant(1))

    assert sign_up(school.parent, trip, school.children[0]).json()["code"] == "sign_up_closed"


def test_confirmation_adds_the_child_to_the_due_with_open_installments(school):
    trip = make_trip_with_due(school)

    confirm(school, trip, make_registration(school, trip, school.children[0]))

    due = create_client(school.parent).get(f"{school.url}/dues/{trip.linked_due_id}").json()
    [participant] = due["participants"]
    assert [line["status"] for line in participant["installments"]] == ["open", "open"]
    assert trip.linked_due.participants.get().added_by == "tripConfirm"


def test_confirming_twice_notifies_the_guardian_once(school):
    trip = make_event(school, capacity=1)
    registration = make_registration(school, trip, school.children[0], confirmed=True)

    assert confirm(school, trip, registration).status_code == 204
    assert Notification.objects.get(kind="sign_up_confirmed").user == school.parent.user


def test_confirmation_beyond_the_capacity_confirms_none(school):
    trip = make_event(school, capacity=2)
    registrations = [make_registration(school, trip, child) for child in school.children]

    assert confirm(school, trip, *registrations).json()["code"] == "trip_full"
    assert fetch_event(school.parent, trip)["confirmedCount"] == 0


def test_withdrawn_sign_up_cannot_be_confirmed(school):
    trip = make_event(school)
    registration = make_registration(school, trip, school.children[0])
    send_action(school.parent, registration, "withdraw")

    assert confirm(school, trip, registration).json()["code"] == "sign_up_not_active"


def test_child_who_left_the_class_cannot_be_confirmed(school):
    trip = make_event(school)
    registration = make_registration(school, trip, school.children[0])
    Child.objects.filter(id=registration.child_id).update(active=False)

    assert confirm(school, trip, registration).json()["code"] == "unknown_child"


def test_ten_simultaneous_confirmations_for_the_last_seat_admit_one(committed_school):
    school = committed_school
    trip = make_trip_with_due(school, capacity=2)
    make_registration(school, trip, school.children[0], confirmed=True)
    children = make_children(school.treasurer, [f"Child {letter}" for letter in "ABCDEFGHIJ"])
    registrations = [make_registration(school, trip, child) for child in children]

    responses = run_concurrently([partial(confirm, school, trip, row) for row in registrations])

    assert sorted(response.status_code for response in responses) == [204] + [409] * 9
    assert trip.registrations.filter(state="confirmed").count() == 2
    assert len(list_billed_names(trip.linked_due)) == 2


def test_requests_beyond_the_capacity_wait_in_order(school):
    trip = make_event(school, capacity=1)
    for child in reversed(school.children):
        make_registration(school, trip, child)

    assert list_values(school.treasurer, trip, "childName", "waitingPosition") == [
        ("Zofia Kowalska", None),
        ("Łucja Górska", 1),
        ("Antoni Bąk", 2),
    ]


def test_signing_up_again_goes_to_the_end_of_the_waiting_list(school):
    trip = make_event(school, capacity=1)
    registrations = [make_registration(school, trip, child) for child in school.children]
    send_action(school.parent, registrations[0], "withdraw")

    sign_up(school.parent, trip, school.children[0])

    assert list_values(school.parent, trip, "state", "waitingPosition") == [("requested", 2)]


def test_parent_sees_own_children_and_counts_only(school):
    trip = make_event(school)
    make_registration(school, trip, school.children[1], confirmed=True)

    event = fetch_event(school.parent, trip)

    assert (event["confirmedCount"], event["trip"]["registrations"]) == (1, [])
    assert [child["name"] for child in event["trip"]["eligibleChildren"]] == ["Antoni Bąk"]


def test_withdrawal_without_a_payment_removes_the_participant(school):
    trip = make_trip_with_due(school)
    registration = make_registration(school, trip, school.children[0], confirmed=True)

    send_action(school.parent, registration, "withdraw")

    assert list_billed_names(trip.linked_due) == []


def test_confirmation_after_a_withdrawal_bills_again(school):
    trip = make_trip_with_due(school)
    registration = make_registration(school, trip, school.children[0], confirmed=True)
    send_action(school.parent, registration, "withdraw")

    make_registration(school, trip, school.children[0], confirmed=True)

    assert list_billed_names(trip.linked_due) == ["Antoni Bąk"]


def test_withdrawal_with_a_payment_frees_the_seat_and_keeps_the_participant(school):
    trip = make_trip_with_due(school, capacity=1)
    registration = make_registration(school, trip, school.children[0], confirmed=True)
    make_payment(school, school.children[0], trip.linked_due, 30_00)

    send_action(school.parent, registration, "withdraw")

    make_registration(school, trip, school.children[1], confirmed=True)
    assert list_values(school.treasurer, trip, "state", "isBilled", "paidAmount") == [
        ("withdrawn", True, 30_00),
        ("confirmed", True, 0),
    ]


def test_withdrawal_with_an_open_claim_keeps_the_participant(school):
    trip = make_trip_with_due(school)
    registration = make_registration(school, trip, school.children[0], confirmed=True)
    make_claim(school.parent, school.children[0], trip.linked_due, 100_00)

    send_action(school.parent, registration, "withdraw")

    assert list_values(school.parent, trip, "state", "isBilled") == [("withdrawn", True)]


def test_withdrawal_keeps_a_participant_that_the_treasurer_added(school):
    trip = make_event(school, linked_due_id=make_due(school).id)
    registration = make_registration(school, trip, school.children[0], confirmed=True)

    send_action(school.parent, registration, "withdraw")

    assert list_values(school.parent, trip, "state", "isBilled") == [("withdrawn", True)]


def test_parent_cannot_withdraw_another_familys_child(school):
    registration = make_registration(school, make_event(school), school.children[1])

    assert send_action(school.parent, registration, "withdraw").status_code == 404


@pytest.mark.parametrize(("role", "expected_status"), [("parent", 409), ("treasurer", 204)])
def test_only_a_treasurer_withdraws_after_the_start(school, role, expected_status):
    trip = make_event(school)
    registration = make_registration(school, trip, school.children[0], confirmed=True)

    with time_machine.travel(trip.end):
        response = send_action(getattr(school, role), registration, "withdraw")

    assert response.status_code == expected_status


def test_declining_a_confirmed_child_unbills_and_notifies_the_family(school):
    trip = make_trip_with_due(school)
    registration = make_registration(school, trip, school.children[0], confirmed=True)

    send_action(school.treasurer, registration, "decline")

    assert list_values(school.parent, trip, "state", "isBilled") == [("declined", False)]
    assert get_notified_users("sign_up_declined") == {school.parent.user}
