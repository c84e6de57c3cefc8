from skarbik.billing.models import Due
from skarbik.events.models import Event
from tests.client import create_client
from tests.events.factories import (
    build_edit_body,
    fetch_event,
    get_event_url,
    get_instant,
    list_billed_names,
    make_event,
    make_event_expense,
    make_registration,
    make_trip_with_due,
)
from tests.factories import create_school, get_day, make_due, make_payment


def build_new_due(*amounts):
    installments = [{"amount": amount, "dueDate": get_day(5)} for amount in amounts]
    return {
        "title": "Tickets",
        "amountPerChild": 120_00,
        "deadline": get_day(5),
        "installments": installments,
    }


def create_trip(school, **values):
    body = {"type": "trip", "title": "Zoo", "start": get_instant(9), "end": get_instant(10)}
    return create_client(school.treasurer).post(f"{school.url}/events", body | values)


def link(school, due, event):
    url = f"{school.url}/dues/{due.id}/event"
    return create_client(school.treasurer).put(url, {"eventId": event and event.id})


def test_trip_creates_its_opt_in_due_without_participants(school):
    create_trip(school, newDue=build_new_due(60_00, 60_00))

    due = Event.objects.get().linked_due
    assert (due.title, due.mode, due.installment_count) == ("Tickets", "optIn", 2)
    assert list_billed_names(due) == []


def test_invalid_new_due_saves_nothing(school):
    response = create_trip(school, newDue=build_new_due(60_00, 50_00))

    assert list(response.json()["fields"]) == ["newDue.installments"]
    assert (Event.objects.count(), Due.objects.count()) == (0, 0)


def test_new_and_existing_due_together_are_refused(school):
    response = create_trip(school, newDue=build_new_due(120_00), linkedDueId=make_due(school).id)

    assert response.json()["code"] == "two_dues"


def test_due_of_another_class_cannot_be_linked(school):
    response = create_trip(school, linkedDueId=make_due(create_school()).id)

    assert response.json()["code"] == "unknown_due"


def test_event_of_another_class_cannot_be_linked(school):
    response = link(school, make_due(school), make_event(create_school()))

    assert response.json()["code"] == "unknown_event"


def test_new_trip_cannot_take_the_due_of_another_event(school):
    response = create_trip(school, linkedDueId=make_trip_with_due(school).linked_due_id)

    assert response.json()["code"] == "due_already_linked"


def test_event_cannot_get_a_second_due(school):
    response = link(school, make_due(school), make_trip_with_due(school))

    assert response.json()["code"] == "event_already_linked"


def test_linking_later_bills_only_the_confirmed_children(school):
    trip = make_event(school)
    make_registration(school, trip, school.children[0], confirmed=True)
    make_registration(school, trip, school.children[1])
    due = make_due(school, children=[])

    link(school, due, trip)

    assert list_billed_names(due) == ["Antoni Bąk"]


def test_due_created_in_an_edit_bills_the_confirmed_children(school):
    trip = make_event(school)
    make_registration(school, trip, school.children[0], confirmed=True)

    body = build_edit_body(trip, newDue=build_new_due(120_00))
    create_client(school.treasurer).put(get_event_url(trip), body)

    assert list_billed_names(Due.objects.get()) == ["Antoni Bąk"]


def test_linking_moves_the_due_from_its_previous_event(school):
    due = make_trip_with_due(school).linked_due

    link(school, due, make_event(school, title="Museum"))

    assert Event.objects.get(linked_due=due).title == "Museum"


def test_unlinking_keeps_the_participants(school):
    trip = make_trip_with_due(school)
    make_registration(school, trip, school.children[0], confirmed=True)

    link(school, trip.linked_due, None)

    assert fetch_event(school.treasurer, trip)["linkedDue"] is None
    assert list_billed_names(trip.linked_due) == ["Antoni Bąk"]


def test_edit_that_started_before_linking_is_stale(school):
    trip = make_event(school)
    link(school, make_due(school), trip)

    response = create_client(school.treasurer).put(get_event_url(trip), build_edit_body(trip))

    assert response.json()["code"] == "stale_version"


def test_treasurer_sees_collected_spent_and_left(school):
    trip = make_trip_with_due(school)
    make_registration(school, trip, school.children[0], confirmed=True)
    make_payment(school, school.children[0], trip.linked_due, 80_00)
    make_event_expense(trip, 90_50)
    make_event_expense(trip, 500_00, voided=True)

    assert fetch_event(school.treasurer, trip)["finances"] == {
        "collectedAmount": 80_00,
        "spentAmount": 90_50,
        "leftAmount": -10_50,
    }


def test_parent_sees_the_price_but_no_totals(school):
    event = fetch_event(school.parent, make_trip_with_due(school))

    assert (event["linkedDue"]["amountPerChild"], event["finances"]) == (100_00, None)


def test_teacher_sees_no_money(school):
    trip = make_trip_with_due(school)
    make_registration(school, trip, school.children[0], confirmed=True)

    response = create_client(school.teacher).get(get_event_url(trip))

    assert response.json()["confirmedCount"] == 1
    assert "amount" not in response.text.lower()


def create_due_for_event(school, event):
    body = build_new_due(120_00) | {"mode": "optIn", "eventId": event.id}
    return create_client(school.treasurer).post(f"{school.url}/dues", body)


def test_due_created_for_a_trip_is_linked_and_bills_the_confirmed_children(school):
    trip = make_event(school)
    make_registration(school, trip, school.children[0], confirmed=True)
    make_registration(school, trip, school.children[1])

    create_due_for_event(school, trip)

    due = Due.objects.get()
    assert (due.event, list_billed_names(due)) == (trip, ["Antoni Bąk"])


def test_due_for_a_trip_that_has_one_is_not_created(school):
    response = create_due_for_event(school, make_trip_with_due(school))

    assert (response.json()["code"], Due.objects.count()) == ("event_already_linked", 1)


def test_due_for_an_event_of_another_class_is_not_created(school):
    response = create_due_for_event(school, make_event(create_school()))

    assert (response.json()["code"], Due.objects.count()) == ("unknown_event", 0)
