from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet, Sum
from django.utils import timezone

from skarbik.billing.models import Charge, Due, DueStatus
from skarbik.billing.selectors.credit import list_class_totals
from skarbik.billing.selectors.dues import REMAINING_AMOUNT
from skarbik.classes.models import Child
from skarbik.common.queries import build_once


@dataclass(frozen=True, kw_only=True)
class ChildArrears:
    child: Child
    owed_amount: int
    overdue_amount: int
    credit: int


@build_once
def build_arrears_query(today: date) -> QuerySet[Charge, tuple[Any, ...]]:
    is_open = Q(due__status=DueStatus.OPEN)
    is_overdue = is_open & Q(installment__due_date__lt=today)
    return Charge.objects.values_list("child_id").annotate(
        owed=Sum(REMAINING_AMOUNT, filter=is_open, default=0),
        overdue=Sum(REMAINING_AMOUNT, filter=is_overdue, default=0),
    )


def list_arrears(class_id: UUID, *, dues: QuerySet[Due]) -> list[ChildArrears]:
    """Return what each child owes in the open ones of `dues`, by name.

    An inactive child is listed only with credit or a part in one of `dues`.
    """
    rows = build_arrears_query(timezone.localdate()).filter(due__in=dues)
    amounts_by_child = {child_id: (owed, overdue) for child_id, owed, overdue in rows}
    arrears = []
    for totals in list_class_totals(class_id):
        child = totals.child
        if child.active or totals.credit or child.id in amounts_by_child:
            owed, overdue = amounts_by_child.get(child.id, (0, 0))
            arrears.append(
                ChildArrears(
                    child=child, owed_amount=owed, overdue_amount=overdue, credit=totals.credit
                )
            )
    return arrears
