from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, OuterRef, Subquery

from skarbik.billing.models import Due
from skarbik.classes.access import can_see_dues
from skarbik.classes.models import Child, Membership, Role
from skarbik.classes.selectors import filter_members
from skarbik.common.errors import NotFoundError
from skarbik.events.models import AttendanceAnswer, Event, EventType
from skarbik.events.selectors.events import EventSummary, filter_counted_events, summarize_events
from skarbik.events.selectors.registrations import (
    RegistrationLine,
    list_eligible_children,
    list_registration_lines,
    list_registrations,
)
from skarbik.files.models import OwnerType, StoredFile
from skarbik.files.selectors import list_attachments


@dataclass(frozen=True, kw_only=True)
class MemberAnswer:
    membership_id: UUID
    name: str
    answer: str | None


@dataclass(frozen=True, kw_only=True)
class MeetingDetail:
    yes_count: int
    no_count: int
    answers: list[MemberAnswer]


@dataclass(frozen=True, kw_only=True)
class TripDetail:
    registrations: list[RegistrationLine]
    eligible_children: list[Child]


@dataclass(frozen=True, kw_only=True)
class EventDetail(EventSummary):
    attachments: list[StoredFile]
    linked_due: Due | None
    trip: TripDetail | None
    meeting: MeetingDetail | None


def get_event_detail(*, membership: Membership, event_id: UUID) -> EventDetail:
    events = filter_counted_events(membership).filter(id=event_id).select_related("linked_due")
    summaries = summarize_events(membership, events)
    if not summaries:
        raise NotFoundError
    event = summaries[0].event
    return EventDetail(
        **vars(summaries[0]),
        attachments=list_attachments(owner_type=OwnerType.EVENT, owner_id=event.id),
        # A parent sees the price before signing up, when the child is not a participant yet.
        linked_due=event.linked_due if can_see_dues(membership) else None,
        trip=get_trip_detail(membership, event) if event.type == EventType.TRIP else None,
        meeting=get_meeting_detail(membership, event) if event.type == EventType.MEETING else None,
    )


def get_trip_detail(membership: Membership, event: Event) -> TripDetail:
    registrations = list_registrations(event)
    return TripDetail(
        registrations=list_registration_lines(
            membership=membership, event=event, registrations=registrations
        ),
        eligible_children=list_eligible_children(
            membership=membership, event=event, registrations=registrations
        ),
    )


def get_meeting_detail(membership: Membership, event: Event) -> MeetingDetail:
    """Treasurers and teachers get every member's answer. Parents get the counts only."""
    attendance = event.attendances.filter(membership=OuterRef("pk"))
    rows = (
        filter_members(event.school_class_id)
        .annotate(name=F("user__display_name"), answer=Subquery(attendance.values("answer")))
        .order_by("name")
    )
    answers = [MemberAnswer(membership_id=row.id, name=row.name, answer=row.answer) for row in rows]
    return MeetingDetail(
        yes_count=sum(row.answer == AttendanceAnswer.YES for row in answers),
        no_count=sum(row.answer == AttendanceAnswer.NO for row in answers),
        answers=[] if membership.role == Role.PARENT else answers,
    )
