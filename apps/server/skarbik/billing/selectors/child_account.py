from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Prefetch, Q
from django.utils import timezone

from skarbik.billing.models import Allocation, Due, DueStatus, Payment, PaymentState, Refund
from skarbik.billing.selectors.credit import (
    ChildTotals,
    build_visible_children_filter,
    list_child_totals,
)
from skarbik.billing.selectors.due_detail import InstallmentLine, build_installment_lines
from skarbik.billing.selectors.dues import ChildLine, build_child_line
from skarbik.classes.models import Child, Membership
from skarbik.common.errors import NotFoundError


@dataclass(frozen=True, kw_only=True)
class AccountDue:
    due: Due
    line: ChildLine
    installments: list[InstallmentLine]


@dataclass(frozen=True, kw_only=True)
class ChildAccount:
    totals: ChildTotals
    dues: list[AccountDue]
    payments: list[Payment]
    refunds: list[Refund]

    @property
    def owed_amount(self) -> int:
        open_dues = [item for item in self.dues if item.due.status == DueStatus.OPEN]
        return sum(item.line.remaining_amount for item in open_dues)


def get_child_account(*, membership: Membership, child_id: UUID) -> ChildAccount:
    """Return every due, payment and refund of one child, newest first."""
    matching_totals = list_child_totals(build_visible_children_filter(membership) & Q(id=child_id))
    if not matching_totals:
        raise NotFoundError
    [totals] = matching_totals

    allocations = Allocation.objects.select_related("installment__due").order_by(
        "installment__due_date", "installment__index"
    )
    payments = totals.child.payments.exclude(state=PaymentState.WITHDRAWN)
    payments = payments.prefetch_related(Prefetch("allocations", allocations))
    return ChildAccount(
        totals=totals,
        dues=list_account_dues(totals.child),
        payments=list(payments.order_by("-date", "-created_at")),
        refunds=list(totals.child.refunds.order_by("-date", "-created_at")),
    )


def list_account_dues(child: Child) -> list[AccountDue]:
    charges_by_due = defaultdict(list)
    all_charges = child.charges.select_related("due", "installment")
    for charge in all_charges.order_by("-due__number", "installment__index"):
        charges_by_due[charge.due].append(charge)
    today = timezone.localdate()
    return [
        AccountDue(
            due=due,
            line=build_child_line(child, charges, today=today),
            installments=build_installment_lines(charges, today=today),
        )
        for due, charges in charges_by_due.items()
    ]
