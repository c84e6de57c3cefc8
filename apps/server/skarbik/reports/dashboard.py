from dataclasses import dataclass

from django.db.models import Count, Q

from skarbik.billing.selectors.claims import ClaimTotals, get_claim_totals
from skarbik.billing.selectors.credit import ChildTotals, list_child_totals
from skarbik.billing.selectors.unpaid import (
    UnpaidInstallment,
    get_outstanding_amount,
    list_family_installments,
)
from skarbik.board.models import Announcement
from skarbik.board.selectors import get_latest_announcement
from skarbik.classes.access import can_see_expenses
from skarbik.classes.models import Child, Membership
from skarbik.classes.selectors import filter_active_children, filter_members
from skarbik.events.models import Registration
from skarbik.events.selectors.events import EventSummary, list_next_events
from skarbik.events.selectors.registrations import filter_billed_withdrawals
from skarbik.notifications.selectors import count_unread_notifications
from skarbik.reports.balance import Balance, get_balance

NEXT_EVENT_COUNT = 3


@dataclass(frozen=True, kw_only=True)
class TreasurerOverview:
    outstanding_amount: int
    claims: ClaimTotals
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
    children = Child.objects.filter(id__in=membership.child_ids).order_by("name")
    return [totals for totals in list_child_totals(children) if totals.credit]


def get_treasurer_overview(membership: Membership) -> TreasurerOverview:
    class_id = membership.school_class_id
    counts = filter_members(class_id).aggregate(
        member_count=Count("id", distinct=True),
        pending_link_count=Count("child_links", filter=Q(child_links__approved=False)),
    )
    return TreasurerOverview(
        outstanding_amount=get_outstanding_amount(class_id),
        claims=get_claim_totals(class_id),
        pending_link_count=counts["pending_link_count"],
        has_dues=membership.school_class.last_due_number > 0,
        member_count=counts["member_count"],
        child_count=filter_active_children(class_id).count(),
        billed_withdrawals=list(filter_billed_withdrawals(class_id)),
    )
