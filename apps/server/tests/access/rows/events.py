from tests.access.row import Call, Row
from tests.events.factories import build_edit_body, get_instant, make_event, make_registration
from tests.factories import get_day, make_due

CLASS = "classes/{class_id}"
EVENT = f"{CLASS}/events/{{event_id}}"
REGISTRATION = f"{EVENT}/registrations/{{registration_id}}"


def arrange_range(school):
    return Call(data={"startDate": get_day(), "endDate": get_day(30)})


def arrange_new_event(school):
    start = get_instant(1)
    return Call(data={"type": "other", "title": "Party", "start": start, "end": start})


def arrange_event(school):
    event = make_event(school)
    return Call(ids={"event_id": event.id})


def arrange_edit(school):
    event = make_event(school)
    return Call(ids={"event_id": event.id}, data=build_edit_body(event))


def arrange_due_link(school):
    return Call(ids={"due_id": make_due(school).id}, data={"eventId": make_event(school).id})


def arrange_sign_up(school):
    registrations = [{"childId": school.children[0].id}]
    return Call(ids={"event_id": make_event(school).id}, data={"registrations": registrations})


def arrange_registration(school):
    registration = make_registration(school, make_event(school), school.children[0])
    return Call(
        ids={"event_id": registration.event_id, "registration_id": registration.id},
        data={"registrationIds": [registration.id]},
    )


def arrange_answer(school):
    return Call(ids={"event_id": make_event(school, type="meeting").id}, data={"answer": "yes"})


ROWS = [
    Row("GET", f"{CLASS}/events", 200, 200, 200, arrange_range),
    Row("POST", f"{CLASS}/events", 201, 403, 403, arrange_new_event),
    Row("GET", EVENT, 200, 200, 200, arrange_event),
    Row("PUT", EVENT, 204, 403, 403, arrange_edit),
    Row("DELETE", EVENT, 204, 403, 403, arrange_event),
    Row("GET", f"{EVENT}/cancellation", 200, 403, 403, arrange_event),
    Row("POST", f"{EVENT}/cancellation", 204, 403, 403, arrange_event),
    Row("PUT", f"{CLASS}/dues/{{due_id}}/event", 204, 403, 403, arrange_due_link),
    Row("POST", f"{EVENT}/registrations", 204, 204, 403, arrange_sign_up),
    Row("POST", f"{EVENT}/registrations/confirm", 204, 403, 403, arrange_registration),
    Row("POST", f"{REGISTRATION}/decline", 204, 403, 403, arrange_registration),
    Row("POST", f"{REGISTRATION}/withdraw", 204, 204, 403, arrange_registration),
    Row("POST", f"{EVENT}/attendance", 204, 204, 204, arrange_answer),
]
