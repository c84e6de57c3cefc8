"""The refunds and payouts that empty the fund of a class that is ending."""

import hashlib
from dataclasses import dataclass

from django.utils.translation import gettext as _

from skarbik.billing.models.payments import PENDING_STATES
from skarbik.billing.selectors.credit import list_class_totals
from skarbik.classes.models import Child, SchoolClass
from skarbik.common.money import format_amount, split_equally
from skarbik.reports.balance import get_balance


@dataclass(frozen=True, kw_only=True)
class SettlementLine:
    child: Child
    refund_amount: int
    payout_amount: int


@dataclass(frozen=True, kw_only=True)
class Settlement:
    balance: int
    refund_total: int
    payout_total: int
    # What the balance lacks to cover the credits.
    shortfall: int
    # Why the lines cannot be booked, in the user's language. None when they can.
    refusal_message: str | None
    pending_payment_count: int
    lines: list[SettlementLine]

    @property
    def fingerprint(self) -> str:
        """Covers the lines too: applying credit changes them and leaves the balance as it is."""
        amounts = [(line.child.id, line.refund_amount, line.payout_amount) for line in self.lines]
        return hashlib.sha256(repr((self.balance, amounts)).encode()).hexdigest()


def get_settlement(school_class: SchoolClass) -> Settlement:
    """Refund every credit, then divide the rest equally among the active children."""
    balance = get_balance(school_class).total
    all_totals = list_class_totals(school_class.id)
    refund_total = sum(totals.credit for totals in all_totals)
    payout_total = max(balance - refund_total, 0)
    shortfall = max(refund_total - balance, 0)

    active_children = [totals.child for totals in all_totals if totals.child.active]
    payouts = split_equally(payout_total, active_children)
    lines = [
        SettlementLine(
            child=totals.child,
            refund_amount=totals.credit,
            payout_amount=payouts.get(totals.child, 0),
        )
        for totals in all_totals
        if totals.credit or payouts.get(totals.child)
    ]

    refusal_message = None
    if shortfall:
        refusal_message = _(
            "The fund is %(amount)s short of settling with the families. "
            "Collect unpaid dues or record the missing income first."
        ) % {"amount": format_amount(shortfall)}
    elif payout_total and not active_children:
        refusal_message = _("There is no child on the class list to pay the money out to.")
    elif not lines:
        refusal_message = _("The balance is already zero.")
    return Settlement(
        balance=balance,
        refund_total=refund_total,
        payout_total=payout_total,
        shortfall=shortfall,
        refusal_message=refusal_message,
        pending_payment_count=school_class.payments.filter(state__in=PENDING_STATES).count(),
        lines=lines,
    )
