from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from skarbik.billing.services.dues import close_due
from skarbik.billing.services.participants import (
    filter_pending_payments,
    flag_for_refund,
    set_private_amounts,
)
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.events.refunds import ShareInput, check_shares
from skarbik.events.selectors.events import get_event
from skarbik.events.services.events import mark_event_cancelled
from skarbik.reports.event_finances import list_refund_proposals


@transaction.atomic
def cancel_event(
    *, membership: Membership, event_id: UUID, shares: Sequence[ShareInput] = ()
) -> None:
    """Lower each participant's amount to their share of the expenses, and close the linked due.

    `shares` override the proposed ones. What a child paid above the share becomes their credit.
    """
    lock_class(membership.school_class_id)
    event = get_event(membership=membership, event_id=event_id)
    mark_event_cancelled(membership=membership, event=event)
    proposals = list_refund_proposals(event)
    check_shares(shares, paid_amounts={row.child.id: row.paid_amount for row in proposals})
    due = event.linked_due
    if due is None:
        return

    proposed_amounts = {proposal.child.id: proposal.share_amount for proposal in proposals}
    edited_amounts = {share["child_id"]: share["amount"] for share in shares}
    set_private_amounts(due, proposed_amounts | edited_amounts, actor=membership)
    # No charge has room for these, so confirming one adds its whole amount to the credit.
    flag_for_refund(filter_pending_payments(due))
    close_due(membership=membership, due_id=due.id)
