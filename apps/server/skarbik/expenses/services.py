from collections.abc import Sequence
from datetime import date
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.billing.services.corrections import AlreadyVoidedError
from skarbik.billing.services.payments import check_not_future
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership, SchoolClass
from skarbik.common.errors import InvalidInputError
from skarbik.common.records import check_ids_unused, check_version, get_or_not_found
from skarbik.events.models import Event
from skarbik.expenses.models import Expense
from skarbik.expenses.search import normalize_search_text
from skarbik.files.models import OwnerType
from skarbik.files.selectors import list_attachments
from skarbik.files.services import set_attachments
from skarbik.realtime.publisher import ClassEvent, publish_class_event


class ExpenseChanges(TypedDict, total=False):
    """What describes an expense. A wrong amount or date is corrected by voiding it."""

    title: str
    category: str
    note: str
    event_id: UUID | None


@transaction.atomic
def record_expense(
    *,
    membership: Membership,
    id: UUID,
    title: str,
    amount: int,
    date: date,
    category: str,
    note: str = "",
    event_id: UUID | None = None,
    file_keys: Sequence[UUID] = (),
) -> Expense:
    check_not_future(date)
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(Expense, [id])
    expense = Expense(
        id=id,
        school_class=school_class,
        school_year=get_school_year_name(school_class, date),
        title=title,
        amount=amount,
        date=date,
        category=category,
        note=note,
        event_id=event_id,
        created_by_id=membership.user_id,
    )
    save_expense(expense, membership=membership, file_keys=file_keys)
    audit_and_publish(expense, actor=membership, action=AuditAction.EXPENSE_RECORDED)
    return expense


@transaction.atomic
def update_expense(
    *,
    membership: Membership,
    expense_id: UUID,
    version: int,
    file_keys: Sequence[UUID] | None = None,
    **changes: Unpack[ExpenseChanges],
) -> None:
    expense = lock_unvoided_expense(membership, expense_id)
    check_version(stored_version=expense.version, edited_version=version)
    old_values = get_audit_values(expense)
    for field_name, value in changes.items():
        setattr(expense, field_name, value)
    expense.version += 1
    save_expense(expense, membership=membership, file_keys=file_keys)
    audit_and_publish(
        expense, actor=membership, action=AuditAction.EXPENSE_UPDATED, old_values=old_values
    )


@transaction.atomic
def void_expense(*, membership: Membership, expense_id: UUID, reason: str) -> None:
    expense = lock_unvoided_expense(membership, expense_id)
    expense.voided = True
    expense.void_reason = reason
    expense.version += 1
    expense.save(update_fields=["voided", "void_reason", "version"])
    audit_and_publish(expense, actor=membership, action=AuditAction.EXPENSE_VOIDED)


def get_school_year_name(school_class: SchoolClass, day: date) -> str:
    """Return the name of the school year whose period contains `day`."""
    past_year = school_class.past_years.filter(end_date__gte=day).order_by("end_date").first()
    return past_year.name if past_year else school_class.school_year


def lock_unvoided_expense(membership: Membership, expense_id: UUID) -> Expense:
    expense = get_or_not_found(lock_class(membership.school_class_id).expenses.all(), id=expense_id)
    if expense.voided:
        raise AlreadyVoidedError
    return expense


def save_expense(
    expense: Expense, *, membership: Membership, file_keys: Sequence[UUID] | None
) -> None:
    """With `file_keys` None, the attachments stay as they are."""
    class_events = Event.objects.filter(school_class_id=expense.school_class_id)
    if expense.event_id and not class_events.filter(id=expense.event_id).exists():
        message = _("This event is no longer in the calendar.")
        raise InvalidInputError("unknown_event", message, field="event_id")
    expense.search_text = normalize_search_text(f"{expense.title} {expense.note}")
    expense.save()
    if file_keys is not None:
        set_attachments(
            membership=membership,
            owner_type=OwnerType.EXPENSE,
            owner_id=expense.id,
            file_keys=file_keys,
        )


def get_audit_values(expense: Expense) -> dict[str, object]:
    attachments = list_attachments(owner_type=OwnerType.EXPENSE, owner_id=expense.id)
    return {
        "title": expense.title,
        "amount": expense.amount,
        "date": expense.date,
        "category": expense.category,
        "note": expense.note,
        "event_id": expense.event_id,
        "file_keys": [attachment.id for attachment in attachments],
        "reason": expense.void_reason,
    }


def audit_and_publish(
    expense: Expense,
    *,
    actor: Membership,
    action: AuditAction,
    old_values: dict[str, object] | None = None,
) -> None:
    save_audit_entry(
        actor=actor,
        action=action,
        record_id=expense.id,
        old_values=old_values,
        new_values=get_audit_values(expense),
    )
    # The event that makes clients refetch the balance.
    publish_class_event(expense.school_class_id, ClassEvent.PAYMENT_CHANGED)
