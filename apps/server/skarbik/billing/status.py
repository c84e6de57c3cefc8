from collections.abc import Sequence
from datetime import date

from django.db import models

from skarbik.billing.models import Charge


class ChargeStatus(models.TextChoices):
    PAID = "paid"
    OVERDUE = "overdue"
    PARTIAL = "partial"
    OPEN = "open"


def derive_status(*, is_unpaid: bool, is_overdue: bool, has_payment: bool) -> ChargeStatus:
    if not is_unpaid:
        return ChargeStatus.PAID
    if is_overdue:
        return ChargeStatus.OVERDUE
    return ChargeStatus.PARTIAL if has_payment else ChargeStatus.OPEN


def get_status(charges: Sequence[Charge], *, today: date) -> ChargeStatus:
    """Return the status of one installment, or of all of a child's installments in a due."""
    unpaid_charges = [charge for charge in charges if charge.remaining_amount]
    return derive_status(
        is_unpaid=bool(unpaid_charges),
        is_overdue=any(charge.installment.due_date < today for charge in unpaid_charges),
        has_payment=any(charge.paid_amount for charge in charges),
    )


def get_public_status(charges: Sequence[Charge], *, deadline: date, today: date) -> ChargeStatus:
    """Return the status that other families see, which must not reveal an exemption."""
    is_exempt = not any(charge.amount for charge in charges)
    if is_exempt and today <= deadline:
        return ChargeStatus.OPEN
    return get_status(charges, today=today)
