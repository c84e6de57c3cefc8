from datetime import date
from uuid import UUID

from django.db import transaction

from skarbik.billing.models import Income
from skarbik.billing.services.corrections import AlreadyVoidedError
from skarbik.billing.services.payments import check_not_future
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.common.records import check_ids_unused, get_or_not_found
from skarbik.realtime.publisher import ClassEvent, publish_class_event


@transaction.atomic
def record_income(
    *, membership: Membership, id: UUID, title: str, amount: int, date: date
) -> Income:
    check_not_future(date)
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(Income, [id])
    income = Income.objects.create(
        id=id,
        school_class=school_class,
        title=title,
        amount=amount,
        date=date,
        created_by_id=membership.user_id,
    )
    audit_income(income, actor=membership, action=AuditAction.INCOME_RECORDED)
    publish_class_event(school_class.id, ClassEvent.PAYMENT_CHANGED)
    return income


@transaction.atomic
def void_income(*, membership: Membership, income_id: UUID, reason: str) -> None:
    school_class = lock_class(membership.school_class_id)
    income = get_or_not_found(school_class.incomes.all(), id=income_id)
    if income.voided:
        raise AlreadyVoidedError
    income.voided = True
    income.void_reason = reason
    income.save(update_fields=["voided", "void_reason"])
    audit_income(income, actor=membership, action=AuditAction.INCOME_VOIDED)
    publish_class_event(school_class.id, ClassEvent.PAYMENT_CHANGED)


def audit_income(income: Income, *, actor: Membership, action: AuditAction) -> None:
    values = {
        "title": income.title,
        "amount": income.amount,
        "date": income.date,
        "reason": income.void_reason,
    }
    save_audit_entry(actor=actor, action=action, record_id=income.id, new_values=values)
