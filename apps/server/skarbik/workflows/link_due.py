from typing import Any
from uuid import UUID

from django.db import transaction

from skarbik.billing.models import Due
from skarbik.billing.services.dues import create_due, lock_due
from skarbik.classes.models import Membership
from skarbik.events.selectors.events import filter_events
from skarbik.events.services.events import change_linked_due, get_event_without_due


@transaction.atomic
def link_due_to_event(*, membership: Membership, due_id: UUID, event_id: UUID | None) -> None:
    """Move the due's link to `event_id`, or remove it. Bills the children already confirmed."""
    due = lock_due(membership, due_id)
    previous_event = filter_events(membership).filter(linked_due=due).first()
    if previous_event and previous_event.id == event_id:
        return

    if previous_event:
        change_linked_due(membership=membership, event=previous_event, due_id=None)
    if event_id:
        event = get_event_without_due(membership=membership, event_id=event_id)
        change_linked_due(membership=membership, event=event, due_id=due.id)


@transaction.atomic
def create_linked_due(*, membership: Membership, event_id: UUID | None = None, **terms: Any) -> Due:
    due = create_due(membership=membership, **terms)
    if event_id:
        link_due_to_event(membership=membership, due_id=due.id, event_id=event_id)
    return due
