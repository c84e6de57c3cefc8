from collections.abc import Sequence
from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.billing.models import Charge, Claim, Payment, PaymentState
from skarbik.billing.services.allocations import allocate_payments
from skarbik.classes.audit import AuditAction, build_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import AuditEntry, Membership
from skarbik.classes.selectors import UnknownChildError, list_class_child_ids
from skarbik.common.errors import ConflictError, InvalidInputError
from skarbik.common.records import check_ids_unused
from skarbik.realtime.publisher import ClassEvent, publish_class_event


class PaymentInput(TypedDict):
    id: UUID
    child_id: UUID
    installment_ids: list[UUID]
    amount: int


class UnknownInstallmentError(InvalidInputError):
    def __init__(self, *, field: str) -> None:
        message = _("This child does not owe the chosen installment.")
        super().__init__("unknown_installment", message, field=field)


class OpenClaimError(ConflictError):
    def __init__(self, *, field: str) -> None:
        message = _("A payment for this installment is already waiting for confirmation.")
        super().__init__("open_claim", message, field=field)


def check_not_future(payment_date: date) -> None:
    if payment_date > timezone.localdate():
        raise InvalidInputError("future_date", _("The date cannot be in the future."), field="date")


def resolve_charges(
    payments: Sequence[PaymentInput], *, allowed_child_ids: Sequence[UUID]
) -> list[list[Charge]]:
    """Return the charges that each of `payments` names, refusing ids that do not resolve."""
    charges = Charge.objects.select_related("due", "installment").filter(
        child_id__in=[payment["child_id"] for payment in payments],
        installment_id__in={id for payment in payments for id in payment["installment_ids"]},
    )
    charges_by_key = {(charge.child_id, charge.installment_id): charge for charge in charges}

    resolved_charges = []
    for index, payment in enumerate(payments):
        if payment["child_id"] not in allowed_child_ids:
            raise UnknownChildError(field=f"payments.{index}.child_id")
        keys = {(payment["child_id"], id) for id in payment["installment_ids"]}
        if not keys <= charges_by_key.keys():
            raise UnknownInstallmentError(field=f"payments.{index}.installment_ids")
        resolved_charges.append([charges_by_key[key] for key in keys])
    return resolved_charges


def check_unclaimed(resolved_charges: Sequence[Sequence[Charge]]) -> None:
    for index, charges in enumerate(resolved_charges):
        if any(charge.open_claim_id for charge in charges):
            raise OpenClaimError(field=f"payments.{index}.installment_ids")


def get_unclaimed_charges(
    child_id: UUID, installment_ids: Sequence[UUID], *, field: str
) -> list[Charge]:
    """Resolve the input `installment_ids`; an unknown or claimed one is an error on `field`."""
    charges = Charge.objects.filter(child_id=child_id, installment_id__in=installment_ids)
    resolved_charges = list(charges.select_related("due", "installment"))
    if len(resolved_charges) != len(set(installment_ids)):
        raise UnknownInstallmentError(field=field)
    if any(charge.open_claim_id for charge in resolved_charges):
        raise OpenClaimError(field=field)
    return resolved_charges


def save_payments(
    payments: Sequence[PaymentInput],
    *,
    membership: Membership,
    state: PaymentState,
    date: date,
    method: str,
    note: str = "",
    claim: Claim | None = None,
) -> list[Payment]:
    check_ids_unused(Payment, [payment["id"] for payment in payments], field="payments")
    saved_payments = Payment.objects.bulk_create(
        Payment(
            id=payment["id"],
            school_class_id=membership.school_class_id,
            child_id=payment["child_id"],
            amount=payment["amount"],
            date=date,
            method=method,
            state=state,
            note=note,
            claim=claim,
            created_by_id=membership.user_id,
        )
        for payment in payments
    )
    Payment.installments.through.objects.bulk_create(
        Payment.installments.through(payment_id=payment["id"], installment_id=installment_id)
        for payment in payments
        for installment_id in set(payment["installment_ids"])
    )
    return saved_payments


def get_audit_values(payment: Payment) -> dict[str, object]:
    return {
        "child_id": payment.child_id,
        "amount": payment.amount,
        "date": payment.date,
        "method": payment.method,
        "reason": payment.reason,
    }


def audit_payments(
    payments: Sequence[Payment],
    *,
    actor: Membership,
    action: AuditAction,
    old_values: dict[UUID, dict[str, object]] | None = None,
) -> None:
    AuditEntry.objects.bulk_create(
        build_audit_entry(
            actor=actor,
            action=action,
            record_id=payment.id,
            old_values=old_values[payment.id] if old_values else None,
            new_values=get_audit_values(payment),
        )
        for payment in payments
    )


@transaction.atomic
def record_payments(
    *,
    membership: Membership,
    payments: Sequence[PaymentInput],
    date: date,
    method: str,
    note: str = "",
) -> list[Payment]:
    """Record money that a treasurer has already received, for one child or many."""
    check_not_future(date)
    class_id = lock_class(membership.school_class_id).id
    child_ids = list_class_child_ids(class_id)
    resolved_charges = resolve_charges(payments, allowed_child_ids=child_ids)
    check_unclaimed(resolved_charges)

    saved_payments = save_payments(
        payments,
        membership=membership,
        state=PaymentState.CONFIRMED,
        date=date,
        method=method,
        note=note,
    )
    allocate_payments(list(zip(saved_payments, resolved_charges, strict=True)))
    audit_payments(saved_payments, actor=membership, action=AuditAction.PAYMENT_RECORDED)
    publish_class_event(class_id, ClassEvent.PAYMENT_CHANGED)
    return saved_payments
