from dataclasses import dataclass
from typing import Any

from django.db.models import OuterRef, Q, QuerySet

from skarbik.billing.selectors.claims import filter_claimed_payments
from skarbik.billing.selectors.credit import ChildTotals, list_child_totals
from skarbik.billing.selectors.unpaid import (
    UnpaidInstallment,
    build_outstanding_expression,
    list_family_installments,
)
from skarbik.board.models import Announcement
from skarbik.board.selectors import get_latest_announcement
from skarbik.classes.access import can_see_expenses
from skarbik.classes.models import Child, ChildLink, Membership, SchoolClass
from skarbik.common.queries import build_count_subquery, build_once, build_sum_subquery
from skarbik.events.models import Registration
from skarbik.events.selectors.events import EventSummary, list_next_events
from skarbik.events.selectors.registrations import filter_billed_withdrawals
from skarbik.notifications.selectors import count_unread_notifications
from skarbik.reports.balance import Balance, get_balance

NEXT_EVENT_COUNT = 3


@dataclass(frozen=True, kw_only=True)
class TreasurerOverview:
    outstanding_amount: int
    claim_count: int
    claimed_amount: int
    pending_link_count: int
    has_dues: bool
    member_count: int
    child_count: int
    billed_withdrawals: list[Registration]


@dataclass(frozen=True, kw_only=True)
class Dashboard:
    balance: Balance | None
    treasurer: TreasurerOverview | None
    family_installments: list[UnpaidInstallment]
    family_credits: list[ChildTotals]
    next_events: list[EventSummary]
    latest_announcement: Announcement | None
    unread_notification_count: int


def get_dashboard(*, membership: Membership) -> Dashboard:
    return Dashboard(
        balance=get_balance(membership.school_class) if can_see_expenses(membership) else None,
        treasurer=get_treasurer_overview(membership) if membership.is_treasurer else None,
        family_installments=list_family_installments(membership=membership),
        family_credits=list_family_credits(membership),
        next_events=list_next_events(membership=membership, limit=NEXT_EVENT_COUNT),
        latest_announcement=get_latest_announcement(membership=membership),
        unread_notification_count=count_unread_notifications(user=membership.user),
    )


def list_family_credits(membership: Membership) -> list[ChildTotals]:
    all_totals = list_child_totals(Q(id__in=membership.child_ids))
    return [totals for totals in all_totals if totals.credit]


@build_once
def build_overview_query() -> QuerySet[SchoolClass, Any]:
    class_id = OuterRef("pk")
    claimed_payments = filter_claimed_payments(class_id)
    pending_links = ChildLink.objects.filter(membership__school_class=class_id, approved=False)
    return SchoolClass.objects.values(
        outstanding_amount=build_outstanding_expression(),
        claim_count=build_count_subquery(claimed_payments, "claim_id"),
        claimed_amount=build_sum_subquery(claimed_payments, "amount"),
        pending_link_count=build_count_subquery(pending_links),
        member_count=build_count_subquery(Membership.objects.filter(school_class=class_id)),
        child_count=build_count_subquery(Child.objects.filter(school_class=class_id, active=True)),
    )


def get_treasurer_overview(membership: Membership) -> TreasurerOverview:
    class_id = membership.school_class_id
    return TreasurerOverview(
        **build_overview_query().get(id=class_id),
        has_dues=membership.school_class.last_due_number > 0,
        billed_withdrawals=list(filter_billed_withdrawals(class_id)),
    )
