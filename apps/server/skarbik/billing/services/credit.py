from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import F, Sum
from django.utils.translation import gettext as _

from skarbik.billing.models import Payment, PaymentState
from skarbik.billing.selectors.credit import get_child_totals
from skarbik.billing.services.allocations import allocate_amounts
from skarbik.billing.services.payments import get_unclaimed_charges
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.common.errors import ConflictError
from skarbik.common.records import get_or_not_found
from skarbik.realtime.publisher import ClassEvent, publish_class_event


@transaction.atomic
def apply_credit(
    *, membership: Membership, child_id: UUID, installment_ids: Sequence[UUID]
) -> None:
    """Cover the installments, oldest first, with as much of the child's credit as they take."""
    school_class = lock_class(membership.school_class_id)
    child = get_or_not_found(school_class.children.all(), id=child_id)
    charges = get_unclaimed_charges(child.id, installment_ids, field="installment_ids")
    available_amount = get_child_totals(child.id).credit
    if available_amount == 0:
        raise ConflictError("no_credit", _("This child has no credit."))
    if not any(charge.remaining_amount for charge in charges):
        message = _("This installment is already paid.")
        raise ConflictError("already_paid", message, field="installment_ids")

    # A refund names no payment, so unallocated amounts can add up to more than the credit.
    # Refunds count against the oldest payments, which leaves the newest to be applied.
    sources = []
    for payment, unallocated_amount in list_unallocated_amounts(child.id):
        amount = min(unallocated_amount, available_amount)
        available_amount -= amount
        sources.append((payment, amount, charges))
    allocations = allocate_amounts(sources)
    clear_settled_refund_flags(child.id)

    save_audit_entry(
        actor=membership,
        action=AuditAction.CREDIT_APPLIED,
        record_id=child.id,
        new_values={
            "child_id": child.id,
            "amount": sum(allocation.amount for allocation in allocations),
        },
    )
    publish_class_event(school_class.id, ClassEvent.PAYMENT_CHANGED)


def list_unallocated_amounts(child_id: UUID) -> list[tuple[Payment, int]]:
    """Return the child's confirmed payments that are not fully allocated, newest first."""
    payments = (
        Payment.objects.filter(child_id=child_id, state=PaymentState.CONFIRMED)
        .annotate(unallocated_amount=F("amount") - Sum("allocations__amount", default=0))
        .filter(unallocated_amount__gt=0)
        .order_by("-date", "-created_at")
    )
    return [(payment, payment.unallocated_amount) for payment in payments]


def clear_settled_refund_flags(child_id: UUID) -> None:
    """Once the credit is spent, a later overpayment must not be listed under "To refund"."""
    if get_child_totals(child_id).credit == 0:
        payments = Payment.objects.filter(child_id=child_id, state=PaymentState.CONFIRMED)
        payments.update(flagged_for_refund=False)
