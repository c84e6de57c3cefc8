"""A confirmed payment is voided, never deleted, and only its note can be edited."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils.translation import gettext as _

from skarbik.billing.models import Allocation, Payment, PaymentState
from skarbik.billing.selectors.credit import get_child_totals, list_child_totals
from skarbik.billing.services.allocations import (
    list_newest_first,
    reduce_allocations,
    select_reductions,
)
from skarbik.billing.services.credit import clear_settled_refund_flags
from skarbik.billing.services.payments import audit_payments
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.common.errors import ConflictError
from skarbik.common.records import check_version, get_or_not_found, update_rows
from skarbik.realtime.publisher import ClassEvent, publish_class_event


class AlreadyVoidedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("already_voided", _("This entry has already been voided."))


@transaction.atomic
def void_payment(*, membership: Membership, payment_id: UUID, reason: str) -> None:
    payment = lock_payment(membership, payment_id)
    if payment.state == PaymentState.VOIDED:
        raise AlreadyVoidedError
    if payment.state != PaymentState.CONFIRMED:
        raise ConflictError("not_confirmed", _("Only a confirmed payment can be voided."))
    void_payments([payment], actor=membership, reason=reason)


def void_payments(payments: Sequence[Payment], *, actor: Membership, reason: str) -> None:
    """Void all of the confirmed `payments`, or none. The caller holds the class lock."""
    voided_amounts: Counter[UUID] = Counter()
    for payment in payments:
        voided_amounts[payment.child_id] += payment.amount
        payment.state = PaymentState.VOIDED
        payment.reason = reason
    all_totals = list_child_totals(Q(id__in=list(voided_amounts)))
    for totals in all_totals:
        if totals.refunded_amount > totals.paid_amount - voided_amounts[totals.child.id]:
            message = _("This money has already been refunded. Void the refund first.")
            raise ConflictError("payment_refunded", message)

    allocations = Allocation.objects.filter(payment__in=payments).select_related("payment")
    reduce_allocations([(allocation, allocation.amount) for allocation in allocations])
    update_rows(Payment, payments, ["state", "reason"])
    for totals in all_totals:
        if totals.refunded_amount:
            cover_refunds(totals.child.id)
        if totals.has_flagged_payment:
            clear_settled_refund_flags(totals.child.id)
    audit_payments(payments, actor=actor, action=AuditAction.PAYMENT_VOIDED)
    publish_class_event(actor.school_class_id, ClassEvent.PAYMENT_CHANGED)


def cover_refunds(child_id: UUID) -> None:
    """Take what was refunded from a voided payment off the child's other payments instead."""
    deficit = -get_child_totals(child_id).credit
    if deficit > 0:
        allocations = list_newest_first(Allocation.objects.filter(payment__child_id=child_id))
        reduce_allocations(select_reductions(allocations, deficit))


@transaction.atomic
def update_payment_note(
    *, membership: Membership, payment_id: UUID, version: int, note: str
) -> None:
    payment = lock_payment(membership, payment_id)
    check_version(stored_version=payment.version, edited_version=version)
    if note == payment.note:
        return
    save_audit_entry(
        actor=membership,
        action=AuditAction.PAYMENT_NOTE_CHANGED,
        record_id=payment.id,
        old_values={"note": payment.note},
        new_values={"note": note, "child_id": payment.child_id, "amount": payment.amount},
    )
    payment.note = note
    payment.version += 1
    payment.save(update_fields=["note", "version"])
    publish_class_event(payment.school_class_id, ClassEvent.PAYMENT_CHANGED)


def lock_payment(membership: Membership, payment_id: UUID) -> Payment:
    return get_or_not_found(lock_class(membership.school_class_id).payments.all(), id=payment_id)
