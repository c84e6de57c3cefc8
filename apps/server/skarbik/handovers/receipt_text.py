"""The wording of a receipt. It is a Polish bookkeeping document, in any language of the app."""

from num2words import num2words

from skarbik.billing.models import Installment, Payment
from skarbik.handovers.models import ReceiptLine

SURPLUS_DESCRIPTION = "Nadpłata do rozliczenia"
# A deleted account has a blank name, and its handover may be confirmed afterwards.
DELETED_ACCOUNT_NAME = "Konto usunięte"


def describe_installment(installment: Installment) -> str:
    due = installment.due
    if due.installment_count == 1:
        return due.title
    return f"{due.title}, rata {installment.index} z {due.installment_count}"


def build_receipt_lines(payment: Payment) -> list[ReceiptLine]:
    """Return a line per allocation of `payment`, and one for the part that became credit."""
    allocations = payment.allocations.select_related("installment__due").order_by(
        "installment__due__number", "installment__index"
    )
    parts = [
        (describe_installment(allocation.installment), allocation.amount)
        for allocation in allocations
    ]
    if surplus := payment.amount - sum(allocation.amount for allocation in allocations):
        parts.append((SURPLUS_DESCRIPTION, surplus))
    return [
        {"child_name": payment.child.name, "description": description, "amount": amount}
        for description, amount in parts
    ]


def spell_count(count: int, *, one: str, few: str, many: str) -> str:
    if count == 1:
        unit = one
    elif count % 10 in (2, 3, 4) and count % 100 not in (12, 13, 14):
        unit = few
    else:
        unit = many
    return f"{num2words(count, lang='pl')} {unit}"


def spell_amount(amount: int) -> str:
    """Spell `amount` grosze: 12205 is "sto dwadzieścia dwa złote pięć groszy"."""
    zlote, grosze = divmod(amount, 100)
    spelled_zlote = spell_count(zlote, one="złoty", few="złote", many="złotych")
    spelled_grosze = spell_count(grosze, one="grosz", few="grosze", many="groszy")
    return f"{spelled_zlote} {spelled_grosze}"
