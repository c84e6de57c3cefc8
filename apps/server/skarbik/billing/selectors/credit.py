"""Credit is a child's confirmed money that is neither allocated nor refunded."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from skarbik.billing.models import Charge, Payment, PaymentState, Refund, RefundKind
from skarbik.billing.selectors.sums import build_sum_subquery
from skarbik.classes.models import Child, Membership


@dataclass(frozen=True, kw_only=True)
class ChildTotals:
    child: Child
    paid_amount: int
    allocated_amount: int
    refunded_amount: int
    has_flagged_payment: bool

    @property
    def credit(self) -> int:
        return self.paid_amount - self.allocated_amount - self.refunded_amount

    @property
    def to_refund(self) -> bool:
        """Whether the family expects the credit back, rather than spent on a later due."""
        return self.credit > 0 and (self.has_flagged_payment or not self.child.active)


def list_child_totals(children: QuerySet[Child]) -> list[ChildTotals]:
    payments = Payment.objects.filter(child=OuterRef("pk"), state=PaymentState.CONFIRMED)
    charges = Charge.objects.filter(child=OuterRef("pk"))
    refunds = Refund.objects.filter(child=OuterRef("pk"), kind=RefundKind.REFUND, voided=False)
    return [
        ChildTotals(
            child=child,
            paid_amount=child.paid_amount,
            allocated_amount=child.allocated_amount,
            refunded_amount=child.refunded_amount,
            has_flagged_payment=child.has_flagged_payment,
        )
        for child in children.annotate(
            paid_amount=build_sum_subquery(payments, "amount"),
            allocated_amount=build_sum_subquery(charges, "paid_amount"),
            refunded_amount=build_sum_subquery(refunds, "amount"),
            has_flagged_payment=Exists(payments.filter(flagged_for_refund=True)),
        )
    ]


def get_child_totals(child_id: UUID) -> ChildTotals:
    [totals] = list_child_totals(Child.objects.filter(id=child_id))
    return totals


def get_credit_by_child(class_id: UUID) -> dict[UUID, int]:
    """Return the credit of every child of the class, zero included."""
    children = Child.objects.filter(school_class_id=class_id)
    return {totals.child.id: totals.credit for totals in list_child_totals(children)}


def filter_visible_children(membership: Membership) -> QuerySet[Child]:
    """Return the children whose money the member may see."""
    children = Child.objects.filter(school_class_id=membership.school_class_id)
    return children if membership.is_treasurer else children.filter(id__in=membership.child_ids)


def list_credits(*, membership: Membership) -> list[ChildTotals]:
    children = filter_visible_children(membership).order_by("name", "transfer_label")
    return [totals for totals in list_child_totals(children) if totals.credit]
