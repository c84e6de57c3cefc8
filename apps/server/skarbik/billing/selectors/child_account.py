from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Count, Prefetch, Q, QuerySet
from django.utils import timezone

from skarbik.billing.models import Allocation, Due, DueStatus, Payment, PaymentState, Refund
from skarbik.billing.selectors.credit import (
    ChildTotals,
    build_visible_children_filter,
    filter_visible_children,
    list_child_totals,
)
from skarbik.billing.selectors.due_detail import InstallmentLine, build_installment_lines
from skarbik.billing.selectors.dues import UNPAID, ChildLine, build_child_line
from skarbik.classes.models import Child, Membership
from skarbik.common.errors import NotFoundError
from skarbik.common.records import get_or_not_found

PAYMENT_ORDERING = ("-date", "-created_at")


@dataclass(frozen=True, kw_only=True)
class AccountDue:
    due: Due
    line: ChildLine
    installments: list[InstallmentLine]


@dataclass(frozen=True, kw_only=True)
class ChildAccount:
    totals: ChildTotals
    dues: list[AccountDue]
    has_more_dues: bool
    payments: list[Payment]
    has_more_payments: bool
    refunds: list[Refund]

    @property
    def owed_amount(self) -> int:
        open_dues = [item for item in self.dues if item.due.status == DueStatus.OPEN]
        return sum(item.line.remaining_amount for item in open_dues)


def get_child_account(
    *, membership: Membership, child_id: UUID, limit: int | None = None
) -> ChildAccount:
    """Return one child's dues, payments and refunds, newest first.

    `limit` caps the paid dues and the payments. Unpaid dues and refunds are always complete.
    """
    matching_totals = list_child_totals(build_visible_children_filter(membership) & Q(id=child_id))
    if not matching_totals:
        raise NotFoundError
    [totals] = matching_totals
    child = totals.child

    unpaid_due_ids, paid_due_ids = partition_due_ids(child)
    listed_paid_due_ids = paid_due_ids[:limit]
    # One row beyond `limit` shows whether more follow.
    payments = list(filter_child_payments(child)[: None if limit is None else limit + 1])
    listed_payments = payments[:limit]
    return ChildAccount(
        totals=totals,
        dues=list_account_dues(child, unpaid_due_ids + listed_paid_due_ids),
        has_more_dues=len(listed_paid_due_ids) < len(paid_due_ids),
        payments=listed_payments,
        has_more_payments=len(listed_payments) < len(payments),
        refunds=list(child.refunds.order_by("-date", "-created_at")),
    )


def get_visible_child(*, membership: Membership, child_id: UUID) -> Child:
    return get_or_not_found(filter_visible_children(membership), id=child_id)


def partition_due_ids(child: Child) -> tuple[list[UUID], list[UUID]]:
    """Return the ids of the child's unpaid dues and of the paid ones, newest first."""
    rows = child.charges.values_list("due_id").annotate(unpaid_count=Count("id", filter=UNPAID))
    unpaid_ids: list[UUID] = []
    paid_ids: list[UUID] = []
    for due_id, unpaid_count in rows.order_by("-due__number"):
        (unpaid_ids if unpaid_count else paid_ids).append(due_id)
    return unpaid_ids, paid_ids


def filter_child_dues(child: Child) -> QuerySet[Due]:
    return Due.objects.filter(id__in=child.charges.values("due_id"))


def build_allocations_prefetch() -> "Prefetch[Any]":
    """Gives each payment its `sorted_allocations`, with their installments and dues."""
    allocations = (
        Allocation.objects.select_related("installment__due")
        # Django parses timestamps in Python, and a ledger export has thousands of rows.
        .defer("created_at", "installment__created_at", "installment__due__created_at")
        .order_by("installment__due_date", "installment__index")
    )
    return Prefetch("allocations", allocations, to_attr="sorted_allocations")


def filter_child_payments(child: Child) -> QuerySet[Payment]:
    payments = child.payments.exclude(state=PaymentState.WITHDRAWN)
    return payments.prefetch_related(build_allocations_prefetch()).order_by(*PAYMENT_ORDERING)


def list_account_dues(child: Child, due_ids: Sequence[UUID]) -> list[AccountDue]:
    charges_by_due = defaultdict(list)
    all_charges = child.charges.filter(due_id__in=due_ids).select_related("due", "installment")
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
