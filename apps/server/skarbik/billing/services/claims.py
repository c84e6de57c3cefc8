from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.billing.models import Charge, Claim, DueStatus, Payment, PaymentMethod, PaymentState
from skarbik.billing.services.allocations import allocate_payments, list_chosen_charges
from skarbik.billing.services.charges import mark_claimed_charges
from skarbik.billing.services.payments import (
    PaymentInput,
    audit_payments,
    check_not_future,
    check_unclaimed,
    get_audit_values,
    resolve_charges,
    save_payments,
)
from skarbik.classes.audit import AuditAction
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_treasurers
from skarbik.common.errors import ConflictError, InvalidInputError, NotFoundError
from skarbik.common.money import MAX_AMOUNT, format_amount
from skarbik.common.records import check_ids_unused, get_or_not_found, update_rows
from skarbik.notifications.models import NotificationKind
from skarbik.notifications.services import NotificationContent, notify_individually, notify_members
from skarbik.realtime.publisher import ClassEvent, publish_class_event


class CorrectionInput(TypedDict):
    payment_id: UUID
    amount: int


@dataclass(frozen=True, kw_only=True)
class Confirmation:
    """The claimed `payments` of one claim, with the `date` and amounts that the bank shows."""

    payments: Sequence[Payment]
    date: date | None
    corrections: Sequence[CorrectionInput]


def check_claimable(resolved_charges: Sequence[Sequence[Charge]]) -> None:
    check_unclaimed(resolved_charges)
    for index, charges in enumerate(resolved_charges):
        field = f"payments.{index}.installment_ids"
        if not charges:
            raise InvalidInputError("no_installment", _("Choose what you paid for."), field=field)
        if any(charge.due.status == DueStatus.CLOSED for charge in charges):
            message = _("This due is closed. Ask the treasurer to record your payment.")
            raise ConflictError("due_closed", message, field=field)
        if any(charge.remaining_amount == 0 for charge in charges):
            raise ConflictError("already_paid", _("This installment is already paid."), field=field)


@transaction.atomic
def create_claim(
    *,
    membership: Membership,
    id: UUID,
    payments: Sequence[PaymentInput],
    date: date,
    transfer_title: str = "",
) -> Claim:
    check_not_future(date)
    total = sum(payment["amount"] for payment in payments)
    if total > MAX_AMOUNT:
        message = _("One transfer can be at most %(limit)s.") % {"limit": format_amount(MAX_AMOUNT)}
        raise InvalidInputError("total_too_large", message, field="payments")
    if len({payment["child_id"] for payment in payments}) < len(payments):
        raise InvalidInputError("repeated_child", _("List each child once."), field="payments")

    class_id = lock_class(membership.school_class_id).id
    check_ids_unused(Claim, [id])
    resolved_charges = resolve_charges(payments, allowed_child_ids=membership.child_ids)
    check_claimable(resolved_charges)

    claim = Claim.objects.create(
        id=id,
        school_class_id=class_id,
        transfer_title=transfer_title,
        created_by_id=membership.user_id,
    )
    saved_payments = save_payments(
        payments,
        membership=membership,
        state=PaymentState.CLAIMED,
        date=date,
        method=PaymentMethod.TRANSFER,
        claim=claim,
    )
    charge_ids = [charge.id for charges in resolved_charges for charge in charges]
    Charge.objects.filter(id__in=charge_ids).update(open_claim=claim)

    audit_payments(saved_payments, actor=membership, action=AuditAction.PAYMENT_CLAIMED)
    notify_members(
        actor=membership,
        recipients=filter_treasurers(class_id),
        kind=NotificationKind.CLAIM_RECEIVED,
        record_id=id,
        parameters={"amount": total},
    )
    publish_class_event(class_id, ClassEvent.PAYMENT_CHANGED)
    return claim


@transaction.atomic
def confirm_claim(
    *,
    membership: Membership,
    claim_id: UUID,
    date: date | None = None,
    corrections: Sequence[CorrectionInput] = (),
) -> None:
    """Confirm every payment of the claim, with the `date` and amounts that the bank shows."""
    if date:
        check_not_future(date)
    payments = get_claimed_payments(lock_claim(membership, claim_id))
    confirm_claims(
        membership, [Confirmation(payments=payments, date=date, corrections=corrections)]
    )


def confirm_claims(actor: Membership, confirmations: Sequence[Confirmation]) -> None:
    """Confirm several claims as one batch. The caller holds the class lock."""
    payments = [payment for confirmation in confirmations for payment in confirmation.payments]
    old_values = {payment.id: get_audit_values(payment) for payment in payments}
    for confirmation in confirmations:
        apply_corrections(confirmation)
    allocate_payments(list_chosen_charges(payments))
    close_claims(payments, state=PaymentState.CONFIRMED)
    audit_payments(
        payments, actor=actor, action=AuditAction.PAYMENT_CONFIRMED, old_values=old_values
    )
    notify_claimants(
        [confirmation.payments for confirmation in confirmations],
        actor=actor,
        kind=NotificationKind.CLAIM_CONFIRMED,
    )


def apply_corrections(confirmation: Confirmation) -> None:
    amounts = {item["payment_id"]: item["amount"] for item in confirmation.corrections}
    if not amounts.keys() <= {payment.id for payment in confirmation.payments}:
        message = _("This payment is not part of the claim.")
        raise InvalidInputError("unknown_payment", message, field="corrections")
    for payment in confirmation.payments:
        payment.amount = amounts.get(payment.id, payment.amount)
        payment.date = confirmation.date or payment.date


@transaction.atomic
def reject_claim(*, membership: Membership, claim_id: UUID, reason: str) -> None:
    claim = lock_claim(membership, claim_id)
    payments = get_claimed_payments(claim)
    for payment in payments:
        payment.reason = reason
    close_claims(payments, state=PaymentState.REJECTED)
    audit_payments(payments, actor=membership, action=AuditAction.PAYMENT_REJECTED)
    notify_claimants([payments], actor=membership, kind=NotificationKind.CLAIM_REJECTED)


@transaction.atomic
def withdraw_claim(*, membership: Membership, claim_id: UUID) -> None:
    claim = lock_claim(membership, claim_id)
    if claim.created_by_id != membership.user_id:
        raise NotFoundError
    payments = get_claimed_payments(claim)
    close_claims(payments, state=PaymentState.WITHDRAWN)
    audit_payments(payments, actor=membership, action=AuditAction.PAYMENT_WITHDRAWN)


def lock_claim(membership: Membership, claim_id: UUID) -> Claim:
    return get_or_not_found(lock_class(membership.school_class_id).claims.all(), id=claim_id)


def get_claimed_payments(claim: Claim) -> list[Payment]:
    payments = list(claim.payments.filter(state=PaymentState.CLAIMED))
    if not payments:
        message = _("This payment has already been confirmed, rejected or withdrawn.")
        raise ConflictError("claim_not_open", message)
    return payments


def close_claims(payments: Sequence[Payment], *, state: PaymentState) -> None:
    """`payments` are all the claimed payments of one or more claims."""
    for payment in payments:
        payment.state = state
    update_rows(Payment, payments, ["state", "amount", "date", "reason"])
    claim_ids = {payment.claim_id for payment in payments}
    Charge.objects.filter(open_claim_id__in=claim_ids).update(open_claim=None)
    # An edit that merges installments can leave two open claims on one charge.
    mark_claimed_charges([payment.child_id for payment in payments])
    publish_class_event(payments[0].school_class_id, ClassEvent.PAYMENT_CHANGED)


def notify_claimants(
    claimed_payments: Sequence[Sequence[Payment]], *, actor: Membership, kind: NotificationKind
) -> None:
    """`claimed_payments` holds the payments of each claim."""
    contents = []
    for payments in claimed_payments:
        claim = payments[0].claim
        assert claim is not None
        parameters = {
            "amount": sum(payment.amount for payment in payments),
            "reason": payments[0].reason,
            "child_id": payments[0].child_id,
        }
        content = NotificationContent(record_id=claim.id, parameters=parameters)
        contents.append((claim.created_by_id, content))
    notify_individually(actor=actor, kind=kind, contents=contents)
