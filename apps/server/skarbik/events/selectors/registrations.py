from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet, Sum

from skarbik.billing.models import Charge, DueParticipant, DueStatus
from skarbik.classes.models import Child, Membership
from skarbik.classes.selectors import filter_active_children
from skarbik.common.queries import build_once
from skarbik.events.models import ACTIVE_STATES, Event, Registration, RegistrationState


@dataclass(frozen=True, kw_only=True)
class RegistrationLine:
    registration: Registration
    # Starts at 1. None unless the request is beyond the capacity.
    waiting_position: int | None
    # Whether the child is a participant of the linked due.
    is_billed: bool
    paid_amount: int


def can_act_for_child(membership: Membership, child_id: UUID) -> bool:
    return membership.is_treasurer or child_id in membership.child_ids


def get_paid_amount_by_child(due_id: UUID | None) -> dict[UUID, int]:
    """Return what the due holds for each of its participants."""
    if due_id is None:
        return {}
    charges = Charge.objects.filter(due_id=due_id)
    return dict(charges.values_list("child_id").annotate(Sum("paid_amount")))


def count_confirmed_registrations(event: Event) -> int:
    return event.registrations.filter(state=RegistrationState.CONFIRMED).count()


def get_waiting_positions(event: Event, registrations: list[Registration]) -> dict[UUID, int]:
    """`registrations` are all of the event's, in request order. The earliest get the free seats."""
    if event.capacity is None:
        return {}
    confirmed_count = sum(row.state == RegistrationState.CONFIRMED for row in registrations)
    requested_ids = [row.id for row in registrations if row.state == RegistrationState.REQUESTED]
    waiting_ids = requested_ids[event.capacity - confirmed_count :]
    return {registration_id: position for position, registration_id in enumerate(waiting_ids, 1)}


def list_registrations(event: Event) -> list[Registration]:
    """In request order."""
    registrations = event.registrations.select_related("child", "requested_by")
    return list(registrations.order_by("requested_at"))


def list_registration_lines(
    *, membership: Membership, event: Event, registrations: list[Registration]
) -> list[RegistrationLine]:
    """A treasurer gets every one of the event's `registrations`; anyone else their children's."""
    waiting_positions = get_waiting_positions(event, registrations)
    paid_amounts = get_paid_amount_by_child(event.linked_due_id)
    return [
        RegistrationLine(
            registration=registration,
            waiting_position=waiting_positions.get(registration.id),
            is_billed=registration.child_id in paid_amounts,
            paid_amount=paid_amounts.get(registration.child_id, 0),
        )
        for registration in registrations
        if can_act_for_child(membership, registration.child_id)
    ]


def list_eligible_children(
    *, membership: Membership, event: Event, registrations: list[Registration]
) -> list[Child]:
    """Return the children whom the member can sign up now, given the event's `registrations`."""
    if not event.is_sign_up_open:
        return []
    signed_up_ids = {row.child_id for row in registrations if row.state in ACTIVE_STATES}
    return [
        child
        for child in filter_active_children(event.school_class_id)
        if child.id not in signed_up_ids and can_act_for_child(membership, child.id)
    ]


@build_once
def build_billed_withdrawal_query() -> QuerySet[Registration]:
    participants = DueParticipant.objects.filter(
        due=OuterRef("event__linked_due"), child=OuterRef("child"), removed=False
    ).exclude(private_amount=0)
    return (
        Registration.objects.filter(Exists(participants), event__linked_due__status=DueStatus.OPEN)
        .exclude(state__in=ACTIVE_STATES)
        .select_related("event", "child")
        .only("event__title", "event__linked_due_id", "child__name")
        .order_by("event__start", "child__name")
    )


def filter_billed_withdrawals(class_id: UUID) -> QuerySet[Registration]:
    """Return the withdrawn and declined sign-ups whose child the trip's open due still bills."""
    return build_billed_withdrawal_query().filter(event__school_class_id=class_id)
