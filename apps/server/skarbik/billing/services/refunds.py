from collections.abc import Sequence
from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.billing.models import Payment, Refund, RefundKind
from skarbik.billing.selectors.credit import get_child_totals
from skarbik.billing.services.corrections import AlreadyVoidedError
from skarbik.billing.services.credit import clear_settled_refund_flags, list_unallocated_amounts
from skarbik.billing.services.participants import flag_for_refund
from skarbik.billing.services.payments import check_not_future
from skarbik.classes.audit import AuditAction, build_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import AuditEntry, Membership
from skarbik.classes.selectors import UnknownChildError
from skarbik.common.errors import InvalidInputError
from skarbik.common.money import format_amount
from skarbik.common.records import check_ids_unused, get_or_not_found
from skarbik.realtime.publisher import ClassEvent, publish_class_event

RECORDING_ACTIONS: dict[str, AuditAction] = {
    RefundKind.REFUND: AuditAction.REFUND_RECORDED,
    RefundKind.PAYOUT: AuditAction.PAYOUT_RECORDED,
}
VOIDING_ACTIONS: dict[str, AuditAction] = {
    RefundKind.REFUND: AuditAction.REFUND_VOIDED,
    RefundKind.PAYOUT: AuditAction.PAYOUT_VOIDED,
}


@transaction.atomic
def record_refund(
    *,
    membership: Membership,
    id: UUID,
    child_id: UUID,
    amount: int,
    date: date,
    method: str,
    kind: str = RefundKind.REFUND,
    note: str = "",
) -> Refund:
    """Record money returned to a family: from the child's credit, or as a payout from the fund."""
    check_not_future(date)
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(Refund, [id])
    if not school_class.children.filter(id=child_id).exists():
        raise UnknownChildError(field="child_id")
    if kind == RefundKind.REFUND and amount > (credit := get_child_totals(child_id).credit):
        message = _("A refund cannot exceed the credit of %(credit)s.") % {
            "credit": format_amount(credit)
        }
        raise InvalidInputError("refund_exceeds_credit", message, field="amount")

    refund = Refund(
        id=id,
        school_class=school_class,
        child_id=child_id,
        kind=kind,
        amount=amount,
        date=date,
        method=method,
        note=note,
        created_by_id=membership.user_id,
    )
    save_refunds([refund], actor=membership)
    return refund


def save_refunds(refunds: Sequence[Refund], *, actor: Membership) -> None:
    """Insert `refunds`. The caller holds the class lock, and has checked them against credits."""
    Refund.objects.bulk_create(refunds)
    flagged_payments = Payment.objects.filter(
        child_id__in={refund.child_id for refund in refunds}, flagged_for_refund=True
    )
    for child_id in set(flagged_payments.values_list("child_id", flat=True)):
        clear_settled_refund_flags(child_id)
    audit_refunds(refunds, actor=actor, actions_by_kind=RECORDING_ACTIONS)
    publish_class_event(actor.school_class_id, ClassEvent.PAYMENT_CHANGED)


@transaction.atomic
def void_refund(*, membership: Membership, refund_id: UUID, reason: str) -> None:
    """Void a refund or a payout. A voided refund returns its amount to "To refund"."""
    school_class = lock_class(membership.school_class_id)
    refund = get_or_not_found(school_class.refunds.all(), id=refund_id)
    if refund.voided:
        raise AlreadyVoidedError
    refund.voided = True
    refund.void_reason = reason
    refund.save(update_fields=["voided", "void_reason"])

    if refund.kind == RefundKind.REFUND:
        flag_for_refund(payment for payment, _amount in list_unallocated_amounts(refund.child_id))
    audit_refunds([refund], actor=membership, actions_by_kind=VOIDING_ACTIONS)
    publish_class_event(school_class.id, ClassEvent.PAYMENT_CHANGED)


def audit_refunds(
    refunds: Sequence[Refund], *, actor: Membership, actions_by_kind: dict[str, AuditAction]
) -> None:
    AuditEntry.objects.bulk_create(
        build_audit_entry(
            actor=actor,
            action=actions_by_kind[refund.kind],
            record_id=refund.id,
            new_values={
                "child_id": refund.child_id,
                "amount": refund.amount,
                "date": refund.date,
                "method": refund.method,
                "reason": refund.void_reason,
            },
        )
        for refund in refunds
    )
