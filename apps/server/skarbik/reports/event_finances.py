from dataclasses import dataclass

from django.db.models import Sum

from skarbik.classes.models import Child
from skarbik.events.models import Event
from skarbik.events.refunds import propose_shares
from skarbik.events.selectors.registrations import get_paid_amount_by_child
from skarbik.expenses.models import Expense


@dataclass(frozen=True, kw_only=True)
class EventFinances:
    collected_amount: int
    spent_amount: int

    @property
    def left_amount(self) -> int:
        return self.collected_amount - self.spent_amount


@dataclass(frozen=True, kw_only=True)
class RefundProposal:
    child: Child
    paid_amount: int
    share_amount: int

    @property
    def refund_amount(self) -> int:
        return self.paid_amount - self.share_amount


def get_spent_amount(event: Event) -> int:
    expenses = Expense.objects.filter(event=event, voided=False)
    total: int = expenses.aggregate(total=Sum("amount", default=0))["total"]
    return total


def get_event_finances(event: Event) -> EventFinances:
    return EventFinances(
        collected_amount=sum(get_paid_amount_by_child(event.linked_due_id).values()),
        spent_amount=get_spent_amount(event),
    )


def list_refund_proposals(event: Event) -> list[RefundProposal]:
    """Return what cancelling would release for each participant of the linked due, by name."""
    paid_amounts = get_paid_amount_by_child(event.linked_due_id)
    children = Child.objects.filter(id__in=paid_amounts).order_by("name", "transfer_label")
    shares = propose_shares(
        {child.id: paid_amounts[child.id] for child in children},
        spent_amount=get_spent_amount(event),
    )
    return [
        RefundProposal(
            child=child, paid_amount=paid_amounts[child.id], share_amount=shares[child.id]
        )
        for child in children
    ]
