from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, Exists, F, OuterRef, Q, QuerySet, Sum
from django.utils import timezone

from skarbik.billing.models import Charge, Due, DueStatus
from skarbik.billing.status import ChargeStatus, get_status
from skarbik.classes.models import Child, Membership
from skarbik.common.queries import build_once

UNPAID = Q(paid_amount__lt=F("amount"))
REMAINING_AMOUNT = F("amount") - F("paid_amount")


class DueFilter(models.TextChoices):
    OPEN = "open"
    OVERDUE = "overdue"
    CLOSED = "closed"


@dataclass(frozen=True, kw_only=True)
class DueProgress:
    participant_count: int = 0
    paid_count: int = 0
    claimed_count: int = 0
    overdue_count: int = 0
    expected_amount: int = 0
    collected_amount: int = 0
    claimed_amount: int = 0


@dataclass(frozen=True, kw_only=True)
class ChildLine:
    """One child's state in one due."""

    child: Child
    status: ChargeStatus
    amount: int
    remaining_amount: int
    claimed_amount: int
    claim_id: UUID | None


@dataclass(frozen=True, kw_only=True)
class DueSummary:
    due: Due
    progress: DueProgress | None
    family_lines: list[ChildLine]


def filter_visible_charges(membership: Membership) -> QuerySet[Charge]:
    if membership.is_treasurer:
        return Charge.objects.all()
    return Charge.objects.filter(child_id__in=membership.child_ids)


def filter_visible_dues(membership: Membership) -> QuerySet[Due]:
    dues = Due.objects.filter(school_class_id=membership.school_class_id)
    if membership.is_treasurer:
        return dues
    return dues.filter(Exists(filter_visible_charges(membership).filter(due=OuterRef("pk"))))


def filter_dues(
    *, membership: Membership, due_filter: str, school_year: str | None = None
) -> QuerySet[Due]:
    """Open dues of every school year stay listed; `school_year` narrows the closed ones."""
    dues = filter_visible_dues(membership)
    if due_filter == DueFilter.CLOSED:
        school_year = school_year or membership.school_class.school_year
        return dues.filter(status=DueStatus.CLOSED, school_year=school_year)
    dues = dues.filter(status=DueStatus.OPEN)
    if due_filter == DueFilter.OVERDUE:
        overdue_charges = filter_visible_charges(membership).filter(
            UNPAID, due=OuterRef("pk"), installment__due_date__lt=timezone.localdate()
        )
        return dues.filter(Exists(overdue_charges))
    return dues


@build_once
def build_progress_query(today: date) -> QuerySet[Charge, Any]:
    is_claimed = Q(open_claim__isnull=False)
    is_overdue = UNPAID & Q(installment__due_date__lt=today)
    return Charge.objects.values("due_id").annotate(
        participant_count=Count("child_id", distinct=True),
        unpaid_count=Count("child_id", distinct=True, filter=UNPAID),
        claimed_count=Count("child_id", distinct=True, filter=is_claimed),
        overdue_count=Count("child_id", distinct=True, filter=is_overdue),
        expected_amount=Sum("amount"),
        collected_amount=Sum("paid_amount"),
        claimed_amount=Sum(REMAINING_AMOUNT, filter=is_claimed, default=0),
    )


def get_progress_by_due(dues: Sequence[Due]) -> dict[UUID, DueProgress]:
    rows = build_progress_query(timezone.localdate()).filter(due__in=dues)
    return {due.id: DueProgress() for due in dues} | {
        row["due_id"]: DueProgress(
            participant_count=row["participant_count"],
            paid_count=row["participant_count"] - row["unpaid_count"],
            claimed_count=row["claimed_count"],
            overdue_count=row["overdue_count"],
            expected_amount=row["expected_amount"],
            collected_amount=row["collected_amount"],
            claimed_amount=row["claimed_amount"],
        )
        for row in rows
    }


def build_child_line(child: Child, charges: Sequence[Charge], *, today: date) -> ChildLine:
    claimed_charges = [charge for charge in charges if charge.open_claim_id]
    return ChildLine(
        child=child,
        status=get_status(charges, today=today),
        amount=sum(charge.amount for charge in charges),
        remaining_amount=sum(charge.remaining_amount for charge in charges),
        claimed_amount=sum(charge.remaining_amount for charge in claimed_charges),
        claim_id=claimed_charges[0].open_claim_id if claimed_charges else None,
    )


def summarize_dues(*, membership: Membership, dues: Sequence[Due]) -> list[DueSummary]:
    """A treasurer gets each due's progress; anyone else gets their own children's lines."""
    if membership.is_treasurer:
        progress = get_progress_by_due(dues)
        return [DueSummary(due=due, progress=progress[due.id], family_lines=[]) for due in dues]

    charges = filter_visible_charges(membership).filter(due__in=dues)
    grouped_charges: dict[UUID, dict[Child, list[Charge]]] = defaultdict(lambda: defaultdict(list))
    for charge in charges.select_related("child", "installment").order_by("child__name"):
        grouped_charges[charge.due_id][charge.child].append(charge)
    today = timezone.localdate()
    return [
        DueSummary(
            due=due,
            progress=None,
            family_lines=[
                build_child_line(child, child_charges, today=today)
                for child, child_charges in grouped_charges[due.id].items()
            ],
        )
        for due in dues
    ]
