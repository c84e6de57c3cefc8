from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.billing.models import Refund, RefundKind
from skarbik.billing.selectors.credit import get_child_totals
from skarbik.billing.services.corrections import AlreadyVoidedError
from skarbik.billing.services.credit import clear_settled_refund_flags, list_unallocated_amounts
from skarbik.billing.services.participants import flag_for_refund
from skarbik.billing.services.payments import check_not_future
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.classes.selectors import UnknownChildError
from skarbik.common.errors import InvalidInputError
from skarbik.common.money import format_amount
from skarbik.common.records import check_ids_unused, get_or_not_found
from skarbik.realtime.publisher import ClassEvent, publish_class_event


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

    refund = Refund.objects.create(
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
    clear_settled_refund_flags(child_id)
    is_payout = kind == RefundKind.PAYOUT
    action = AuditAction.PAYOUT_RECORDED if is_payout else AuditAction.REFUND_RECORDED
    audit_refund(refund, actor=membership, action=action)
    publish_class_event(school_class.id, ClassEvent.PAYMENT_CHANGED)
    return refund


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

    is_payout = refund.kind == RefundKind.PAYOUT
    if not is_payout:
        flag_for_refund(payment for payment, _amount in list_unallocated_amounts(refund.child_id))
    action = AuditAction.PAYOUT_VOIDED if is_payout else AuditAction.REFUND_VOIDED
    audit_refund(refund, actor=membership, action=action)
    publish_class_event(school_class.id, ClassEvent.PAYMENT_CHANGED)


def audit_refund(refund: Refund, *, actor: Membership, action: AuditAction) -> None:
    values = {
        "child_id": refund.child_id,
        "amount": refund.amount,
        "date": refund.date,
        "method": refund.method,
        "reason": refund.void_reason,
    }
    save_audit_entry(actor=actor, action=action, record_id=refund.id, new_values=values)
