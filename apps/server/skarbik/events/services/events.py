from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.common.errors import ConflictError, InvalidInputError
from skarbik.common.records import check_ids_unused, check_version
from skarbik.events.models import ACTIVE_STATES, Event, EventType
from skarbik.events.selectors.events import filter_events, get_event
from skarbik.events.selectors.registrations import count_confirmed_registrations
from skarbik.events.services.due_links import NewDueInput, create_opt_in_due, set_linked_due
from skarbik.events.services.notifications import notify_class_of_event
from skarbik.files.models import OwnerType
from skarbik.files.services import set_attachments
from skarbik.notifications.models import NotificationKind
from skarbik.realtime.publisher import ClassEvent, publish_class_event


def check_not_cancelled(event: Event) -> None:
    if event.cancelled:
        raise ConflictError("event_cancelled", _("This event has been cancelled."))


def check_event_fields(event: Event) -> None:
    if event.end < event.start:
        message = _("The end cannot be before the start.")
        raise InvalidInputError("end_before_start", message, field="end")
    for field, value in [("capacity", event.capacity), ("signup_deadline", event.signup_deadline)]:
        if value is not None and event.type != EventType.TRIP:
            raise InvalidInputError("not_a_trip", _("Only trips take sign-ups."), field=field)
    if event.signup_deadline and event.signup_deadline > event.start:
        message = _("Sign-ups must close before the trip starts.")
        raise InvalidInputError("deadline_after_start", message, field="signup_deadline")


def check_capacity_covers_confirmed(event: Event) -> None:
    confirmed_count = count_confirmed_registrations(event)
    if event.capacity is not None and event.capacity < confirmed_count:
        message = _("The limit cannot be lower than the number of confirmed children (%(count)d).")
        raise InvalidInputError(
            "capacity_below_confirmed", message % {"count": confirmed_count}, field="capacity"
        )


def set_event_files(membership: Membership, event: Event, file_keys: Sequence[UUID]) -> None:
    set_attachments(
        membership=membership, owner_type=OwnerType.EVENT, owner_id=event.id, file_keys=file_keys
    )


def set_event_due(
    membership: Membership, event: Event, linked_due_id: UUID | None, new_due: NewDueInput | None
) -> None:
    if new_due and linked_due_id:
        message = _("Link an existing due or create a new one, not both.")
        raise InvalidInputError("two_dues", message, field="new_due")
    if new_due:
        linked_due_id = create_opt_in_due(membership=membership, terms=new_due).id
    set_linked_due(membership=membership, event=event, due_id=linked_due_id)


@transaction.atomic
def create_event(
    *,
    membership: Membership,
    id: UUID,
    type: str,
    title: str,
    start: datetime,
    end: datetime,
    place: str = "",
    description: str = "",
    capacity: int | None = None,
    signup_deadline: datetime | None = None,
    linked_due_id: UUID | None = None,
    new_due: NewDueInput | None = None,
    file_keys: Sequence[UUID] = (),
) -> Event:
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(Event, [id])
    event = Event(
        id=id,
        school_class=school_class,
        type=type,
        title=title,
        start=start,
        end=end,
        place=place,
        description=description,
        capacity=capacity,
        signup_deadline=signup_deadline,
        created_by_id=membership.user_id,
    )
    check_event_fields(event)

    event.save(force_insert=True)
    set_event_due(membership, event, linked_due_id, new_due)
    set_event_files(membership, event, file_keys)
    if not event.has_ended:
        notify_class_of_event(actor=membership, event=event, kind=NotificationKind.EVENT_CREATED)
    publish_class_event(school_class.id, ClassEvent.EVENT_CHANGED)
    return event


@transaction.atomic
def update_event(
    *,
    membership: Membership,
    event_id: UUID,
    version: int,
    title: str,
    start: datetime,
    end: datetime,
    place: str,
    description: str,
    capacity: int | None,
    signup_deadline: datetime | None,
    linked_due_id: UUID | None,
    file_keys: Sequence[UUID],
    new_due: NewDueInput | None = None,
) -> None:
    """Replace every field but the type. A new time, place or deadline notifies the class."""
    lock_class(membership.school_class_id)
    event = get_event(membership=membership, event_id=event_id)
    check_not_cancelled(event)
    check_version(stored_version=event.version, edited_version=version)
    stored_schedule = (event.start, event.end, event.place, event.signup_deadline)

    event.title = title
    event.start = start
    event.end = end
    event.place = place
    event.description = description
    event.capacity = capacity
    event.signup_deadline = signup_deadline
    event.version += 1
    check_event_fields(event)
    check_capacity_covers_confirmed(event)

    event.save()
    set_event_due(membership, event, linked_due_id, new_due)
    set_event_files(membership, event, file_keys)
    if (start, end, place, signup_deadline) != stored_schedule and not event.has_ended:
        notify_class_of_event(actor=membership, event=event, kind=NotificationKind.EVENT_CHANGED)
    publish_class_event(event.school_class_id, ClassEvent.EVENT_CHANGED)


def mark_event_cancelled(*, membership: Membership, event: Event) -> None:
    """The caller holds the class lock and settles the linked due."""
    check_not_cancelled(event)
    event.cancelled = True
    event.version += 1
    event.save(update_fields=["cancelled", "version"])
    notify_class_of_event(actor=membership, event=event, kind=NotificationKind.EVENT_CANCELLED)
    publish_class_event(event.school_class_id, ClassEvent.EVENT_CHANGED)


@transaction.atomic
def delete_event(*, membership: Membership, event_id: UUID) -> None:
    """The linked due and expenses stay. To the class, the deletion is a cancellation."""
    lock_class(membership.school_class_id)
    event = get_event(membership=membership, event_id=event_id)
    if not event.cancelled and event.registrations.filter(state__in=ACTIVE_STATES).exists():
        message = _("Children are signed up for this trip. Cancel it instead.")
        raise ConflictError("event_has_sign_ups", message)

    if not event.cancelled and not event.has_ended:
        notify_class_of_event(actor=membership, event=event, kind=NotificationKind.EVENT_CANCELLED)
    set_event_files(membership, event, [])
    event.delete()
    publish_class_event(membership.school_class_id, ClassEvent.EVENT_CHANGED)


def get_event_without_due(*, membership: Membership, event_id: UUID) -> Event:
    """Resolve the input `event_id` to an event that a due can be linked to."""
    event = filter_events(membership).filter(id=event_id, cancelled=False).first()
    if event is None:
        message = _("This event has been cancelled or deleted.")
        raise InvalidInputError("unknown_event", message, field="event_id")
    if event.has_linked_due:
        message = _("This event already has a due.")
        raise ConflictError("event_already_linked", message, field="event_id")
    return event


def change_linked_due(*, membership: Membership, event: Event, due_id: UUID | None) -> None:
    """Increments `version`, since an edit that started earlier would restore the old link."""
    event.version += 1
    event.save(update_fields=["version"])
    set_linked_due(membership=membership, event=event, due_id=due_id)
    publish_class_event(event.school_class_id, ClassEvent.EVENT_CHANGED)
