from collections.abc import Sequence
from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.billing.models import (
    Charge,
    Due,
    DueMode,
    DueParticipant,
    DueStatus,
    Installment,
    Payment,
    PaymentState,
)
from skarbik.billing.models.payments import PENDING_STATES
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_active_children, filter_guardians, get_active_children
from skarbik.common.errors import ConflictError, InvalidInputError
from skarbik.common.money import format_amount
from skarbik.common.records import check_ids_unused, get_or_not_found
from skarbik.notifications.models import Notification, NotificationKind
from skarbik.notifications.services import notify_members
from skarbik.realtime.publisher import ClassEvent, publish_class_event


class InstallmentInput(TypedDict):
    id: UUID
    amount: int
    due_date: date


def check_installments(
    installments: Sequence[InstallmentInput], *, amount_per_child: int, deadline: date
) -> None:
    total = sum(installment["amount"] for installment in installments)
    if total != amount_per_child:
        message = _("The installments add up to %(total)s, but the due is %(amount)s.") % {
            "total": format_amount(total),
            "amount": format_amount(amount_per_child),
        }
        raise InvalidInputError("installment_sum", message, field="installments")

    for index, installment in enumerate(installments):
        field = f"installments.{index}.due_date"
        if installment["due_date"] > deadline:
            message = _("An installment cannot fall after the deadline.")
            raise InvalidInputError("installment_after_deadline", message, field=field)
        if index > 0 and installment["due_date"] < installments[index - 1]["due_date"]:
            message = _("An installment cannot fall before the previous one.")
            raise InvalidInputError("installment_order", message, field=field)


@transaction.atomic
def create_due(
    *,
    membership: Membership,
    id: UUID,
    title: str,
    amount_per_child: int,
    deadline: date,
    mode: str,
    installments: Sequence[InstallmentInput],
    child_ids: Sequence[UUID] = (),
    cloned_from_id: UUID | None = None,
) -> Due:
    """Bill every active child, or only `child_ids` when `mode` is opt-in."""
    check_installments(installments, amount_per_child=amount_per_child, deadline=deadline)
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(Due, [id])
    check_ids_unused(Installment, [item["id"] for item in installments], field="installments")
    if cloned_from_id and not school_class.dues.filter(id=cloned_from_id).exists():
        message = _("The due to copy no longer exists.")
        raise InvalidInputError("unknown_due", message, field="cloned_from_id")
    if mode == DueMode.ALL:
        children = list(filter_active_children(school_class.id))
    else:
        children = get_active_children(
            class_id=school_class.id, child_ids=child_ids, field="child_ids"
        )

    school_class.last_due_number += 1
    school_class.save(update_fields=["last_due_number"])
    due = Due.objects.create(
        id=id,
        school_class=school_class,
        number=school_class.last_due_number,
        school_year=school_class.school_year,
        title=title,
        amount_per_child=amount_per_child,
        deadline=deadline,
        mode=mode,
        installment_count=len(installments),
        cloned_from_id=cloned_from_id,
        created_by_id=membership.user_id,
    )
    saved_installments = Installment.objects.bulk_create(
        Installment(due=due, index=index, **item) for index, item in enumerate(installments, 1)
    )
    DueParticipant.objects.bulk_create(DueParticipant(due=due, child=child) for child in children)
    Charge.objects.bulk_create(
        Charge(due=due, installment=installment, child=child, amount=installment.amount)
        for child in children
        for installment in saved_installments
    )

    audit_due(due, actor=membership, action=AuditAction.DUE_CREATED)
    notify_billed_families(due, [child.id for child in children], actor=membership)
    publish_class_event(school_class.id, ClassEvent.DUE_CHANGED)
    return due


@transaction.atomic
def close_due(*, membership: Membership, due_id: UUID) -> None:
    """Stop new claims and reminders. Open claims and late money can still be confirmed."""
    set_due_status(membership, due_id, status=DueStatus.CLOSED, action=AuditAction.DUE_CLOSED)


@transaction.atomic
def reopen_due(*, membership: Membership, due_id: UUID) -> None:
    set_due_status(membership, due_id, status=DueStatus.OPEN, action=AuditAction.DUE_REOPENED)


def set_due_status(
    membership: Membership, due_id: UUID, *, status: DueStatus, action: AuditAction
) -> None:
    due = lock_due(membership, due_id)
    if due.status == status:
        return
    due.status = status
    due.save(update_fields=["status"])
    audit_due(due, actor=membership, action=action)
    publish_class_event(due.school_class_id, ClassEvent.DUE_CHANGED)


@transaction.atomic
def delete_due(*, membership: Membership, due_id: UUID) -> None:
    due = lock_due(membership, due_id)
    states = set(Payment.objects.filter(installments__due=due).values_list("state", flat=True))
    # Applied credit is allocated to the due without its payment naming it.
    if PaymentState.CONFIRMED in states or due.charges.filter(paid_amount__gt=0).exists():
        message = _("This due has payments, so it cannot be deleted. Close it instead.")
        raise ConflictError("due_has_payments", message)
    if not states.isdisjoint(PENDING_STATES):
        message = _("A payment or cash handover for this due is still waiting for confirmation.")
        raise ConflictError("due_has_pending_payments", message)

    save_audit_entry(
        actor=membership,
        action=AuditAction.DUE_DELETED,
        record_id=due.id,
        old_values=get_audit_values(due),
    )
    # These would open a due that no longer exists.
    Notification.objects.filter(school_class_id=due.school_class_id, record_id=due.id).delete()
    due.delete()
    publish_class_event(due.school_class_id, ClassEvent.DUE_CHANGED)
    # An event may have been linked to the due.
    publish_class_event(due.school_class_id, ClassEvent.EVENT_CHANGED)


def lock_due(membership: Membership, due_id: UUID) -> Due:
    return get_or_not_found(lock_class(membership.school_class_id).dues.all(), id=due_id)


def get_audit_values(due: Due) -> dict[str, object]:
    return {
        "title": due.title,
        "amount": due.amount_per_child,
        "deadline": due.deadline,
        "installment_count": due.installment_count,
    }


def audit_due(
    due: Due,
    *,
    actor: Membership,
    action: AuditAction,
    old_values: dict[str, object] | None = None,
) -> None:
    save_audit_entry(
        actor=actor,
        action=action,
        record_id=due.id,
        old_values=old_values,
        new_values=get_audit_values(due),
    )


def notify_billed_families(due: Due, child_ids: Sequence[UUID], *, actor: Membership) -> None:
    notify_members(
        actor=actor,
        recipients=filter_guardians(child_ids),
        kind=NotificationKind.DUE_CREATED,
        record_id=due.id,
        parameters={"title": due.title, "amount": due.amount_per_child, "deadline": due.deadline},
    )
