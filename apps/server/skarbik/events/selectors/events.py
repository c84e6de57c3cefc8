from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.classes.models import Membership
from skarbik.common.errors import InvalidInputError
from skarbik.common.queries import build_count_subquery, build_once
from skarbik.common.records import get_or_not_found
from skarbik.events.models import Attendance, Event, Registration, RegistrationState

MAX_RANGE_DAY_COUNT = 400


@dataclass(frozen=True, kw_only=True)
class EventSummary:
    event: Event
    confirmed_count: int
    requested_count: int
    own_answer: str | None
    family_registrations: list[Registration]


def filter_events(membership: Membership) -> QuerySet[Event]:
    return Event.objects.filter(school_class_id=membership.school_class_id)


def get_event(*, membership: Membership, event_id: UUID) -> Event:
    return get_or_not_found(filter_events(membership).select_related("linked_due"), id=event_id)


def get_start_of_day(day: date) -> datetime:
    return timezone.make_aware(datetime.combine(day, time.min))


def list_events(*, membership: Membership, start_date: date, end_date: date) -> list[EventSummary]:
    """Return the events that overlap the days from `start_date` to `end_date`, both included."""
    if not 0 <= (end_date - start_date).days < MAX_RANGE_DAY_COUNT:
        message = _("Choose a period of 1 to %(limit)d days.") % {"limit": MAX_RANGE_DAY_COUNT}
        raise InvalidInputError("invalid_range", message, field="end_date")

    range_start = get_start_of_day(start_date)
    events = filter_counted_events(membership).filter(
        # An event that ends at midnight does not extend into the day that begins then.
        Q(end__gt=range_start) | Q(start__gte=range_start),
        start__lt=get_start_of_day(end_date + timedelta(days=1)),
    )
    return summarize_events(membership, events)


def list_next_events(*, membership: Membership, limit: int) -> list[EventSummary]:
    """Includes the events in progress."""
    events = filter_counted_events(membership).filter(cancelled=False, end__gte=timezone.now())
    return summarize_events(membership, events, limit=limit)


@build_once
def build_count_query() -> QuerySet[Any]:
    registrations = Registration.objects.filter(event=OuterRef("pk"))
    return Event.objects.annotate(
        confirmed_count=build_count_subquery(
            registrations.filter(state=RegistrationState.CONFIRMED)
        ),
        requested_count=build_count_subquery(
            registrations.filter(state=RegistrationState.REQUESTED)
        ),
    ).order_by("start", "created_at")


def filter_counted_events(membership: Membership) -> QuerySet[Any]:
    """Return the class's events with the counts that `summarize_events` reads, earliest first."""
    return build_count_query().filter(school_class_id=membership.school_class_id)


def summarize_events(
    membership: Membership, events: QuerySet[Any], *, limit: int | None = None
) -> list[EventSummary]:
    own_attendance = Attendance.objects.filter(event=OuterRef("pk"), membership=membership)
    rows = list(events.annotate(own_answer=Subquery(own_attendance.values("answer")))[:limit])
    registrations = get_family_registrations_by_event(membership, rows)
    return [
        EventSummary(
            event=event,
            confirmed_count=event.confirmed_count,
            requested_count=event.requested_count,
            own_answer=event.own_answer,
            family_registrations=registrations[event.id],
        )
        for event in rows
    ]


def get_family_registrations_by_event(
    membership: Membership, events: Sequence[Event]
) -> dict[UUID, list[Registration]]:
    registrations = Registration.objects.filter(event__in=events, child_id__in=membership.child_ids)
    registrations_by_event = defaultdict(list)
    for registration in registrations.select_related("child").order_by("child__name"):
        registrations_by_event[registration.event_id].append(registration)
    return registrations_by_event
