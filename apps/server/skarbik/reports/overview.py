"""The table of children against dues that treasurers read."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet, Sum
from django.utils import timezone

from skarbik.billing.models import Charge, Due, DueStatus
from skarbik.billing.selectors.dues import REMAINING_AMOUNT
from skarbik.billing.status import ChargeStatus, derive_status
from skarbik.classes.models import SchoolClass
from skarbik.common.queries import build_once
from skarbik.reports.arrears import ChildArrears


@dataclass(frozen=True, kw_only=True)
class OverviewCell:
    status: ChargeStatus
    remaining_amount: int


@dataclass(frozen=True, kw_only=True)
class OverviewRow(ChildArrears):
    # One per due, and None where the child is not a participant.
    cells: list[OverviewCell | None]


def filter_overview_dues(
    school_class: SchoolClass, *, school_year: str | None = None
) -> QuerySet[Due]:
    """Return the dues of `school_year`. The current year also has older ones that are open."""
    due_filter = Q(school_year=school_year or school_class.school_year)
    if school_year in (None, school_class.school_year):
        due_filter |= Q(status=DueStatus.OPEN)
    return school_class.dues.filter(due_filter)


@build_once
def build_cell_query(today: date) -> QuerySet[Charge, tuple[Any, ...]]:
    return Charge.objects.values_list("child_id", "due__number").annotate(
        paid=Sum("paid_amount"),
        remaining=Sum(REMAINING_AMOUNT),
        overdue=Sum(REMAINING_AMOUNT, filter=Q(installment__due_date__lt=today), default=0),
    )


def list_overview_rows(children: Sequence[ChildArrears], dues: Sequence[Due]) -> list[OverviewRow]:
    cells_by_child: dict[UUID, dict[int, OverviewCell]] = defaultdict(dict)
    rows = build_cell_query(timezone.localdate()).filter(due__in=dues)
    for child_id, due_number, paid, remaining, overdue in rows:
        status = derive_status(
            is_unpaid=remaining > 0, is_overdue=overdue > 0, has_payment=paid > 0
        )
        cell = OverviewCell(status=status, remaining_amount=remaining)
        cells_by_child[child_id][due_number] = cell

    due_numbers = [due.number for due in dues]
    return [
        OverviewRow(
            **vars(arrears), cells=list(map(cells_by_child[arrears.child.id].get, due_numbers))
        )
        for arrears in children
    ]
