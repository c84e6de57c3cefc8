"""Credit is a child's confirmed money that is neither allocated nor refunded."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from django.db.models.expressions import CombinedExpression
from django.db.models.functions import Coalesce

from skarbik.billing.models import Charge, Payment, PaymentState, Refund, RefundKind
from skarbik.billing.selectors.sums import build_sum_subquery
from skarbik.classes.models import Child, Membership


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


def filter_confirmed_payments() -> QuerySet[Payment]:
    """A subquery for a query on `Child`, as are the expressions below."""
    return Payment.objects.filter(child=OuterRef("pk"), state=PaymentState.CONFIRMED)


def build_paid_expression() -> Coalesce:
    return build_sum_subquery(filter_confirmed_payments(), "amount")


def build_refunded_expression() -> Coalesce:
    refunds = Refund.objects.filter(child=OuterRef("pk"), kind=RefundKind.REFUND, voided=False)
    return build_sum_subquery(refunds, "amount")


def build_credit_expression() -> CombinedExpression:
    allocated = build_sum_subquery(Charge.objects.filter(child=OuterRef("pk")), "paid_amount")
    return build_paid_expression() - allocated - build_refunded_expression()


def list_child_totals(children: QuerySet[Child]) -> list[ChildTotals]:
    return [
        ChildTotals(
            child=child,
            paid_amount=child.paid_amount,
            refunded_amount=child.refunded_amount,
            credit=child.credit,
            has_flagged_payment=child.has_flagged_payment,
        )
        for child in children.annotate(
            paid_amount=build_paid_expression(),
            refunded_amount=build_refunded_expression(),
            credit=build_credit_expression(),
            has_flagged_payment=Exists(filter_confirmed_payments().filter(flagged_for_refund=True)),
        )
    ]


def get_child_totals(child_id: UUID) -> ChildTotals:
    [totals] = list_child_totals(Child.objects.filter(id=child_id))
    return totals


def get_credit_by_child(class_id: UUID) -> dict[UUID, int]:
    """Return the credit of every child of the class, zero included."""
    children = Child.objects.filter(school_class_id=class_id)
    return dict(children.values_list("id", build_credit_expression()))


def filter_visible_children(membership: Membership) -> QuerySet[Child]:
    """Return the children whose money the member may see."""
    children = Child.objects.filter(school_class_id=membership.school_class_id)
    return children if membership.is_treasurer else children.filter(id__in=membership.child_ids)


def list_credits(*, membership: Membership) -> list[ChildTotals]:
    children = filter_visible_children(membership).order_by("name", "transfer_label")
    return [totals for totals in list_child_totals(children) if totals.credit]
