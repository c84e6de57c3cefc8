from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import uuid4

from dev.seed.dates import call_at, get_instant
from dev.seed.people import People
from skarbik.billing.models import AddedBy
from skarbik.events.models import AttendanceAnswer, Event, EventType
from skarbik.events.services.attendance import set_attendance
from skarbik.events.services.events import create_event
from skarbik.events.services.registrations import confirm_registrations, sign_up_children

SIGN_UP_INTERVAL = timedelta(hours=2, minutes=23)


def add_sign_ups(
    people: People, trip: Event, child_names: Iterable[str], *, start: datetime
) -> None:
    """The treasurer signs up the children whose families do not use the app."""
    for index, name in enumerate(child_names, 1):
        call_at(
            start + index * SIGN_UP_INTERVAL,
            sign_up_children,
            membership=people.guardians.get(name, people.treasurer),
            event_id=trip.id,
            registrations=[{"id": uuid4(), "child_id": people.children[name].id}],
        )


def confirm_participants(people: People, trip: Event) -> None:
    """Confirm the children whom the trip's due already bills, so that no amount owed changes."""
    assert trip.linked_due is not None
    participants = trip.linked_due.participants.filter(removed=False).order_by("child__name")
    add_sign_ups(
        people, trip, participants.values_list("child__name", flat=True), start=trip.created_at
    )
    call_at(
        trip.created_at + timedelta(days=4),
        confirm_registrations,
        membership=people.treasurer,
        event_id=trip.id,
        registration_ids=[registration.id for registration in trip.registrations.all()],
    )


def add_meeting(people: People) -> None:
    meeting = call_at(
        get_instant(-3, 12, 10),
        create_event,
        membership=people.treasurer,
        id=uuid4(),
        type=EventType.MEETING,
        title="Zebranie z rodzicami",
        start=get_instant(4, 17, 30),
        end=get_instant(4, 19),
        place="sala 21",
        description="Postępy w nauce, plan zielonej szkoły i rozliczenie funduszu klasowego.",
    )
    # The families of the first seven children, two test logins among them, have not answered.
    absent_names = {"Ignacy Król", "Leon Majewski", "Nikodem Stępień"}
    for name, guardian in list(people.guardians.items())[7:]:
        answer = AttendanceAnswer.NO if name in absent_names else AttendanceAnswer.YES
        call_at(
            get_instant(-2, 19),
            set_attendance,
            membership=guardian,
            event_id=meeting.id,
            answer=answer,
        )


def add_theatre_trip(people: People) -> None:
    due = people.treasurer.school_class.dues.get(title="Teatr Miniatura")
    trip = call_at(
        get_instant(-14, 18, 45),
        create_event,
        membership=people.treasurer,
        id=uuid4(),
        type=EventType.TRIP,
        title=due.title,
        start=get_instant(12, 9),
        end=get_instant(12, 12, 30),
        place="Teatr Miniatura, Gdańsk Wrzeszcz",
        description="Zbiórka o 8:45 w szatni, jedziemy tramwajem. Prosimy o drugie śniadanie.",
        capacity=25,
        signup_deadline=get_instant(8, 20),
        linked_due_id=due.id,
    )
    confirm_participants(people, trip)
    # As if each had joined by confirmation, so that a withdrawal removes an unpaid charge.
    due.participants.update(added_by=AddedBy.TRIP_CONFIRM)
    add_sign_ups(people, trip, ["Leon Majewski", "Ignacy Król"], start=get_instant(-2, 15))


def add_residential_trip(people: People) -> None:
    due = people.treasurer.school_class.dues.get(title="Zielona szkoła")
    trip = call_at(
        get_instant(-40, 20, 30),
        create_event,
        membership=people.treasurer,
        id=uuid4(),
        type=EventType.TRIP,
        title=due.title,
        start=get_instant(58, 8),
        end=get_instant(60, 16),
        place="Wieżyca, Kaszuby",
        description="Trzy dni warsztatów przyrodniczych. Zabieramy kalosze, latarkę i legitymację.",
        signup_deadline=get_instant(30, 20),
        linked_due_id=due.id,
    )
    confirm_participants(people, trip)


def seed_events(people: People) -> None:
    call_at(
        get_instant(-26, 17, 20),
        create_event,
        membership=people.treasurer,
        id=uuid4(),
        type=EventType.OTHER,
        title="Warsztaty ceramiczne",
        start=get_instant(-5, 10),
        end=get_instant(-5, 12),
        place="pracownia plastyczna",
    )
    add_residential_trip(people)
    call_at(
        get_instant(-7, 20, 55),
        create_event,
        membership=people.treasurer,
        id=uuid4(),
        type=EventType.OTHER,
        title="Bal przebierańców",
        start=get_instant(30, 10),
        end=get_instant(30, 13),
        place="aula",
        description="Temat balu: postacie z bajek. Poczęstunek kupimy z funduszu klasowego.",
    )
    add_theatre_trip(people)
    add_meeting(people)
