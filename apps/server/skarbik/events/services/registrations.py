from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.classes.selectors import (
    UnknownChildError,
    get_active_children,
)
from skarbik.common.errors import ConflictError, InvalidInputError, NotFoundError
from skarbik.common.records import check_ids_unused, get_or_not_found, update_rows
from skarbik.events.models import ACTIVE_STATES, Event, EventType, Registration, RegistrationState
from skarbik.events.selectors.events import get_event
from skarbik.events.selectors.registrations import can_act_for_child, count_confirmed_registrations
from skarbik.events.services.due_links import bill_children, unbill_child
from skarbik.events.services.events import check_not_cancelled
from skarbik.events.services.notifications import (
    notify_guardians_of_decision,
    notify_treasurers_of_sign_ups,
)
from skarbik.notifications.models import NotificationKind
from skarbik.realtime.publisher import ClassEvent, publish_class_event


class RegistrationInput(TypedDict):
    id: UUID
    child_id: UUID


def lock_trip(membership: Membership, event_id: UUID) -> Event:
    """Take the class lock, and return the event if its registrations can still change."""
    lock_class(membership.school_class_id)
    event = get_event(membership=membership, event_id=event_id)
    if event.type != EventType.TRIP:
        raise InvalidInputError("not_a_trip", _("Only trips take sign-ups."))
    check_not_cancelled(event)
    return event


@transaction.atomic
def sign_up_children(
    *, membership: Membership, event_id: UUID, registrations: Sequence[RegistrationInput]
) -> None:
    """A child who is already signed up, by any guardian, keeps that registration unchanged."""
    event = lock_trip(membership, event_id)
    if not event.is_sign_up_open:
        raise ConflictError("sign_up_closed", _("Sign-ups for this trip have closed."))
    ids_by_child = {item["child_id"]: item["id"] for item in registrations}
    if not all(can_act_for_child(membership, child_id) for child_id in ids_by_child):
        raise UnknownChildError(field="registrations")
    children = get_active_children(
        class_id=event.school_class_id, child_ids=ids_by_child, field="registrations"
    )
    stored = {registration.child_id: registration for registration in event.registrations.all()}
    new_ids = [ids_by_child[child.id] for child in children if child.id not in stored]
    check_ids_unused(Registration, new_ids, field="registrations")

    requests = []
    for child in children:
        registration = stored.get(child.id) or Registration(
            id=ids_by_child[child.id], event=event, child=child
        )
        if registration.state in ACTIVE_STATES:
            continue
        registration.state = RegistrationState.REQUESTED
        registration.requested_at = timezone.now()
        registration.requested_by_id = membership.user_id
        requests.append(registration)
    update_rows(Registration, requests, ["state", "requested_at", "requested_by"])
    child_ids = [registration.child_id for registration in requests]
    notify_treasurers_of_sign_ups(actor=membership, event=event, child_ids=child_ids)
    publish_class_event(event.school_class_id, ClassEvent.EVENT_CHANGED)


def check_free_seats(event: Event, *, required_count: int) -> None:
    if event.capacity is None:
        return
    confirmed_count = count_confirmed_registrations(event)
    free_count = event.capacity - confirmed_count
    if required_count > free_count:
        message = _("There are not enough seats. Seats left: %(count)d.") % {"count": free_count}
        raise ConflictError("trip_full", message)


@transaction.atomic
def confirm_registrations(
    *, membership: Membership, event_id: UUID, registration_ids: Sequence[UUID]
) -> None:
    """Confirm all of `registration_ids` or none, and add the children to the linked due."""
    event = lock_trip(membership, event_id)
    registrations = list(event.registrations.filter(id__in=registration_ids))
    if len(registrations) != len(set(registration_ids)):
        raise NotFoundError
    if any(registration.state not in ACTIVE_STATES for registration in registrations):
        message = _("This sign-up has been withdrawn or declined.")
        raise ConflictError("sign_up_not_active", message)
    child_ids = [row.child_id for row in registrations if row.state == RegistrationState.REQUESTED]
    get_active_children(
        class_id=event.school_class_id, child_ids=child_ids, field="registration_ids"
    )
    check_free_seats(event, required_count=len(child_ids))

    event.registrations.filter(child_id__in=child_ids).update(state=RegistrationState.CONFIRMED)
    bill_children(membership=membership, event=event, child_ids=child_ids)
    notify_guardians_of_decision(
        actor=membership, event=event, child_ids=child_ids, kind=NotificationKind.SIGN_UP_CONFIRMED
    )
    publish_class_event(event.school_class_id, ClassEvent.EVENT_CHANGED)


def end_registration(
    membership: Membership, event: Event, registration: Registration, state: RegistrationState
) -> None:
    registration.state = state
    registration.save(update_fields=["state"])
    unbill_child(membership=membership, event=event, child_id=registration.child_id)
    publish_class_event(event.school_class_id, ClassEvent.EVENT_CHANGED)


@transaction.atomic
def decline_registration(*, membership: Membership, event_id: UUID, registration_id: UUID) -> None:
    """Decline a request, or take back a confirmation."""
    event = lock_trip(membership, event_id)
    registration = get_or_not_found(event.registrations.all(), id=registration_id)
    if registration.state not in ACTIVE_STATES:
        return

    end_registration(membership, event, registration, RegistrationState.DECLINED)
    notify_guardians_of_decision(
        actor=membership,
        event=event,
        child_ids=[registration.child_id],
        kind=NotificationKind.SIGN_UP_DECLINED,
    )


@transaction.atomic
def withdraw_registration(*, membership: Membership, event_id: UUID, registration_id: UUID) -> None:
    event = lock_trip(membership, event_id)
    registration = get_or_not_found(event.registrations.all(), id=registration_id)
    if not can_act_for_child(membership, registration.child_id):
        raise NotFoundError
    # Otherwise a family could drop an unpaid charge for a trip that the child attended.
    if event.start <= timezone.now() and not membership.is_treasurer:
        message = _("The trip has already started. Ask the treasurer to withdraw your child.")
        raise ConflictError("trip_started", message)

    if registration.state in ACTIVE_STATES:
        end_registration(membership, event, registration, RegistrationState.WITHDRAWN)


def withdraw_from_future_trips(child_id: UUID) -> None:
    """Free the child's seats and leave the charges as they are. The caller holds the class lock."""
    Registration.objects.filter(
        child_id=child_id,
        state__in=ACTIVE_STATES,
        event__cancelled=False,
        event__start__gt=timezone.now(),
    ).update(state=RegistrationState.WITHDRAWN)
