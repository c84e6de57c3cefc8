from dataclasses import dataclass
from uuid import UUID

from django.utils.translation import gettext as _

from skarbik.billing.models import Charge, DueStatus
from skarbik.billing.selectors.credit import filter_visible_children
from skarbik.billing.selectors.dues import UNPAID
from skarbik.classes.models import Child, Membership
from skarbik.common.errors import ConflictError
from skarbik.common.money import MAX_AMOUNT, format_amount
from skarbik.common.records import get_or_not_found
from skarbik.reports.transfer import build_transfer_title


@dataclass(frozen=True, kw_only=True)
class PaymentSlip:
    child: Child
    charges: list[Charge]
    amount: int
    title: str


def get_payment_slip(
    *, membership: Membership, child_id: UUID, due_id: UUID | None = None
) -> PaymentSlip:
    """Cover what the child owes in open dues, or in `due_id` alone, except what is claimed."""
    child = get_or_not_found(filter_visible_children(membership), id=child_id)
    unpaid_charges = child.charges.filter(UNPAID, due__status=DueStatus.OPEN, open_claim=None)
    if due_id:
        unpaid_charges = unpaid_charges.filter(due_id=due_id)
    charges = list(
        unpaid_charges.select_related("installment__due").order_by(
            "due__number", "installment__index"
        )
    )
    if not charges:
        raise ConflictError("nothing_to_pay", _("There is nothing to pay for this child."))
    amount = sum(charge.remaining_amount for charge in charges)
    if amount > MAX_AMOUNT:
        message = _("One transfer can be up to %(limit)s.") % {"limit": format_amount(MAX_AMOUNT)}
        raise ConflictError("amount_too_large", message)
    installments = [charge.installment for charge in charges]
    return PaymentSlip(
        child=child,
        charges=charges,
        amount=amount,
        title=build_transfer_title(installments, label=child.transfer_label),
    )
