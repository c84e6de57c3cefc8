"""Keeps an event's linked due in step with its registrations. Callers hold the class lock."""

from collections.abc import Collection, Sequence
from contextlib import suppress
from datetime import date
from typing import TypedDict
from uuid import UUID

from django.utils.translation import gettext as _

from skarbik.billing.models import AddedBy, Due, DueMode, DueParticipant
from skarbik.billing.services.dues import InstallmentInput, create_due
from skarbik.billing.services.participants import (
    ParticipantHasPaymentsError,
    add_participants,
    remove_participant,
)
from skarbik.classes.models import Membership
from skarbik.common.errors import ConflictError, DomainError, InvalidInputError
from skarbik.events.models import Event, RegistrationState
from skarbik.realtime.publisher import ClassEvent, publish_class_event


class NewDueInput(TypedDict):
    id: UUID
    title: str
    amount_per_child: int
    deadline: date
    installments: Sequence[InstallmentInput]


def create_opt_in_due(*, membership: Membership, terms: NewDueInput) -> Due:
    try:
        return create_due(membership=membership, mode=DueMode.OPT_IN, **terms)
    except DomainError as error:
        # The event's form has the due's fields under `new_due`.
        error.fields = {f"new_due.{field}": message for field, message in error.fields.items()}
        raise


def set_linked_due(*, membership: Membership, event: Event, due_id: UUID | None) -> None:
    """Store the link and bill the confirmed children. The previous due keeps its participants."""
    if due_id == event.linked_due_id:
        return
    if due_id is not None:
        check_due_linkable(membership, due_id)

    event.linked_due_id = due_id
    event.save(update_fields=["linked_due"])
    confirmed = event.registrations.filter(state=RegistrationState.CONFIRMED, child__active=True)
    bill_children(membership=membership, event=event, child_ids=[row.child_id for row in confirmed])
    publish_class_event(event.school_class_id, ClassEvent.DUE_CHANGED)


def check_due_linkable(membership: Membership, due_id: UUID) -> None:
    if not Due.objects.filter(id=due_id, school_class_id=membership.school_class_id).exists():
        message = _("This due no longer exists.")
        raise InvalidInputError("unknown_due", message, field="linked_due_id")
    if Event.objects.filter(linked_due_id=due_id).exists():
        message = _("This due is already linked to another event.")
        raise ConflictError("due_already_linked", message, field="linked_due_id")


def bill_children(*, membership: Membership, event: Event, child_ids: Collection[UUID]) -> None:
    if event.linked_due_id:
        add_participants(
            membership=membership,
            due_id=event.linked_due_id,
            child_ids=child_ids,
            added_by=AddedBy.TRIP_CONFIRM,
        )


def unbill_child(*, membership: Membership, event: Event, child_id: UUID) -> None:
    """Undo `bill_children`, unless money is paid or pending: that is the treasurer's decision."""
    participant = DueParticipant.objects.filter(
        due__event=event, child_id=child_id, added_by=AddedBy.TRIP_CONFIRM, removed=False
    ).first()
    if participant:
        with suppress(ParticipantHasPaymentsError):
            remove_participant(membership=membership, due_id=participant.due_id, child_id=child_id)
