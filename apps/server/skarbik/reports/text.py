"""Wording that the exported documents share, in the active language."""

from collections.abc import Iterable
from datetime import date

from django.utils import dateformat
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from skarbik.billing.models import Allocation, Installment, PaymentMethod, RefundKind
from skarbik.expenses.models import ExpenseCategory

NAMES_BY_CHOICE: dict[str, object] = {
    ExpenseCategory.TRIP: gettext_lazy("Trips"),
    ExpenseCategory.GIFT: gettext_lazy("Gifts"),
    ExpenseCategory.SUPPLIES: gettext_lazy("Supplies"),
    ExpenseCategory.EVENT: gettext_lazy("Class events"),
    ExpenseCategory.OTHER: gettext_lazy("Other"),
    PaymentMethod.TRANSFER: gettext_lazy("Transfer"),
    PaymentMethod.CASH: gettext_lazy("Cash"),
    RefundKind.REFUND: gettext_lazy("Refund"),
    RefundKind.PAYOUT: gettext_lazy("Payout"),
}


def get_choice_name(choice: str) -> str:
    return str(NAMES_BY_CHOICE[choice])


def format_date(day: date) -> str:
    return dateformat.format(day, "j E Y")


def describe_installment(installment: Installment) -> str:
    due = installment.due
    if due.installment_count == 1:
        return due.title
    values = {"title": due.title, "index": installment.index, "count": due.installment_count}
    return _("%(title)s, installment %(index)d of %(count)d") % values


def describe_allocations(allocations: Iterable[Allocation]) -> str:
    """Name the dues that hold a payment's money."""
    titles = dict.fromkeys(allocation.installment.due.title for allocation in allocations)
    return ", ".join(titles) or _("Not assigned to a due")
