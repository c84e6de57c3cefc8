from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from skarbik.billing.models import Charge
from skarbik.events.models import EventType
from skarbik.events.services.events import create_event
from skarbik.events.services.registrations import confirm_registrations, sign_up_children
from skarbik.expenses.models import Expense
from skarbik.notifications.models import Notification
from tests.client import create_client
from tests.factories import get_day, make_due


def get_instant(day_offset):
    return timezone.now() + timedelta(days=day_offset)


def make_event(school, *, type=EventType.TRIP, title="Zoo", start=None, end=None, **values):
    start = start or get_instant(10)
    end = end or start + timedelta(hours=2)
    return create_event(
        membership=school.treasurer,
        id=uuid4(),
        type=type,
        title=title,
        start=start,
        end=end,
        **values,
    )


def make_trip_with_due(school, **values):
    """The due is opt-in, 100.00 in two installments."""
    due = make_due(school, amounts=(50_00, 50_00), children=[])
    return make_event(school, linked_due_id=due.id, **values)


def make_registration(school, trip, child, *, confirmed=False):
    sign_up_children(
        membership=school.treasurer,
        event_id=trip.id,
        registrations=[{"id": uuid4(), "child_id": child.id}],
    )
    registration = trip.registrations.get(child=child)
    if confirmed:
        confirm_registrations(
            membership=school.treasurer, event_id=trip.id, registration_ids=[registration.id]
        )
    return registration


def make_event_expense(event, amount, *, voided=False):
    return Expense.objects.create(
        school_class=event.school_class,
        title="Deposit",
        amount=amount,
        date=get_day(),
        category="trip",
        event=event,
        voided=voided,
        void_reason="Mistake" if voided else "",
        created_by=event.created_by,
    )


def build_edit_body(event, **values):
    return {
        "version": event.version,
        "title": event.title,
        "start": event.start,
        "end": event.end,
        "linkedDueId": event.linked_due_id,
        "fileKeys": [],
    } | values


def get_event_url(event):
    return f"/classes/{event.school_class_id}/events/{event.id}"


def fetch_event(member, event):
    return create_client(member).get(get_event_url(event)).json()


def list_billed_names(due):
    charges = Charge.objects.filter(due=due).order_by("child__name")
    return list(charges.values_list("child__name", flat=True).distinct())


def get_notified_users(kind):
    return {notification.user for notification in Notification.objects.filter(kind=kind)}
