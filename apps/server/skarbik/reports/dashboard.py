from dataclasses import dataclass

from skarbik.billing.selectors.claims import ClaimTotals, get_claim_totals
from skarbik.billing.selectors.unpaid import (
    UnpaidInstallment,
    get_outstanding_amount,
    list_family_installments,
)
from skarbik.classes.access import can_see_expenses
from skarbik.classes.models import ChildLink, Membership
from skarbik.reports.balance import Balance, get_balance


@dataclass(frozen=True, kw_only=True)
class TreasurerOverview:
    outstanding_amount: int
    claims: ClaimTotals
    pending_link_count: int
    has_dues: bool


@dataclass(frozen=True, kw_only=True)
class Dashboard:
    balance: Balance | None
    treasurer: TreasurerOverview | None
    family_installments: list[UnpaidInstallment]


def get_dashboard(*, membership: Membership) -> Dashboard:
    return Dashboard(
        balance=get_balance(membership.school_class) if can_see_expenses(membership) else None,
        treasurer=get_treasurer_overview(membership) if membership.is_treasurer else None,
        family_installments=list_family_installments(membership=membership),
    )


def get_treasurer_overview(membership: Membership) -> TreasurerOverview:
    class_id = membership.school_class_id
    pending_links = ChildLink.objects.filter(child__school_class_id=class_id, approved=False)
    return TreasurerOverview(
        outstanding_amount=get_outstanding_amount(class_id),
        claims=get_claim_totals(class_id),
        pending_link_count=pending_links.count(),
        has_dues=membership.school_class.last_due_number > 0,
    )
