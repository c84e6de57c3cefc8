"""Credit is a child's confirmed money that is neither allocated nor refunded."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from skarbik.billing.models import Charge, Payment, PaymentState, Refund, RefundKind
from skarbik.classes.models import Child, Membership
from skarbik.common.queries import build_once, build_sum_subquery


@dataclass(frozen=True, kw_only=True)
class ChildTotals:
    child: Child
    paid_amount: int
    refunded_amount: int
    credit: int
    has_flagged_payment: bool

    @property
    def to_refund(self) -> bool:
        """Whether the family expects the credit back, rather than spent on a later due."""
        return self.credit > 0 and (self.has_flagged_payment or not self.child.active)


@build_once
def build_totals_query() -> QuerySet[Any]:
    payments = Payment.objects.filter(child=OuterRef("pk"), state=PaymentState.CONFIRMED)
    charges = Charge.objects.filter(child=OuterRef("pk"))
    refunds = Refund.objects.filter(child=OuterRef("pk"), kind=RefundKind.REFUND, voided=False)
    return Child.objects.annotate(
        paid_amount=build_sum_subquery(payments, "amount"),
        allocated_amount=build_sum_subquery(charges, "paid_amount"),
        refunded_amount=build_sum_subquery(refunds, "amount"),
        has_flagged_payment=Exists(payments.filter(flagged_for_refund=True)),
    ).order_by("name", "transfer_label")


def list_child_totals(condition: Q) -> list[ChildTotals]:
    """Return the totals of the children that match `condition`, by name."""
    return [
        ChildTotals(
            child=child,
            paid_amount=child.paid_amount,
            refunded_amount=child.refunded_amount,
            credit=child.paid_amount - child.allocated_amount - child.refunded_amount,
            has_flagged_payment=child.has_flagged_payment,
        )
        for child in build_totals_query().filter(condition)
    ]


def list_class_totals(class_id: UUID) -> list[ChildTotals]:
    return list_child_totals(Q(school_class_id=class_id))


def get_child_totals(child_id: UUID) -> ChildTotals:
    [totals] = list_child_totals(Q(id=child_id))
    return totals


def build_visible_children_filter(membership: Membership) -> Q:
    """Match the children whose money the member may see."""
    is_in_class = Q(school_class_id=membership.school_class_id)
    return is_in_class if membership.is_treasurer else is_in_class & Q(id__in=membership.child_ids)


def filter_visible_children(membership: Membership) -> QuerySet[Child]:
    return Child.objects.filter(build_visible_children_filter(membership))


def list_credits(*, membership: Membership) -> list[ChildTotals]:
    all_totals = list_child_totals(build_visible_children_filter(membership))
    return [totals for totals in all_totals if totals.credit]
