"""The table of children against dues that treasurers read."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, Q, Sum
from django.utils import timezone

from skarbik.billing.models import Charge, Due, DueStatus
from skarbik.billing.selectors.credit import list_class_totals
from skarbik.billing.status import ChargeStatus, derive_status
from skarbik.classes.models import Child, SchoolClass


@dataclass(frozen=True, kw_only=True)
class OverviewCell:
    paid_amount: int
    remaining_amount: int
    overdue_amount: int

    @property
    def status(self) -> ChargeStatus:
        return derive_status(
            is_unpaid=self.remaining_amount > 0,
            is_overdue=self.overdue_amount > 0,
            has_payment=self.paid_amount > 0,
        )


@dataclass(frozen=True, kw_only=True)
class OverviewRow:
    child: Child
    owed_amount: int
    overdue_amount: int
    credit: int
    # One per due, and None where the child is not a participant.
    cells: list[OverviewCell | None]


@dataclass(frozen=True, kw_only=True)
class Overview:
    dues: list[Due]
    children: list[OverviewRow]


def get_overview(school_class: SchoolClass, *, school_year: str | None = None) -> Overview:
    """Cover the dues of `school_year`. The current year also has older dues that are still open."""
    due_filter = Q(school_year=school_year or school_class.school_year)
    if school_year in (None, school_class.school_year):
        due_filter |= Q(status=DueStatus.OPEN)
    dues = list(school_class.dues.filter(due_filter).order_by("number"))
    open_due_ids = {due.id for due in dues if due.status == DueStatus.OPEN}
    cells_by_child = get_cells_by_child(dues)

    rows = []
    for totals in list_class_totals(school_class.id):
        cells = cells_by_child[totals.child.id]
        if not (totals.child.active or cells or totals.credit):
            continue
        open_cells = [cell for due_id, cell in cells.items() if due_id in open_due_ids]
        rows.append(
            OverviewRow(
                child=totals.child,
                owed_amount=sum(cell.remaining_amount for cell in open_cells),
                overdue_amount=sum(cell.overdue_amount for cell in open_cells),
                credit=totals.credit,
                cells=[cells.get(due.id) for due in dues],
            )
        )
    return Overview(dues=dues, children=rows)


def get_cells_by_child(dues: list[Due]) -> dict[UUID, dict[UUID, OverviewCell]]:
    remainder = F("amount") - F("paid_amount")
    is_past_deadline = Q(installment__due_date__lt=timezone.localdate())
    rows = (
        Charge.objects.filter(due__in=dues)
        .values_list("child_id", "due_id")
        .annotate(
            paid=Sum("paid_amount"),
            remaining=Sum(remainder),
            overdue=Sum(remainder, filter=is_past_deadline, default=0),
        )
    )
    cells: dict[UUID, dict[UUID, OverviewCell]] = defaultdict(dict)
    for child_id, due_id, paid, remaining, overdue in rows:
        cells[child_id][due_id] = OverviewCell(
            paid_amount=paid, remaining_amount=remaining, overdue_amount=overdue
        )
    return cells
