from enum import StrEnum
from typing import Any
from uuid import UUID

from skarbik.classes.models import AuditEntry, Membership


class AuditAction(StrEnum):
    CLASS_CREATED = "class_created"
    CLASS_UPDATED = "class_updated"
    BANK_ACCOUNT_CHANGED = "bank_account_changed"
    SCHOOL_YEAR_STARTED = "school_year_started"
    MEMBER_JOINED = "member_joined"
    MEMBER_REMOVED = "member_removed"
    ROLE_CHANGED = "role_changed"
    CHILD_LINKED = "child_linked"
    CHILD_UNLINKED = "child_unlinked"
    CHILD_DEACTIVATED = "child_deactivated"
    CHILD_REACTIVATED = "child_reactivated"
    DUE_CREATED = "due_created"
    DUE_UPDATED = "due_updated"
    DUE_CLOSED = "due_closed"
    DUE_REOPENED = "due_reopened"
    DUE_DELETED = "due_deleted"
    PARTICIPANT_ADDED = "participant_added"
    PARTICIPANT_REMOVED = "participant_removed"
    PARTICIPANT_AMOUNT_CHANGED = "participant_amount_changed"
    PAYMENT_CLAIMED = "payment_claimed"
    PAYMENT_CONFIRMED = "payment_confirmed"
    PAYMENT_REJECTED = "payment_rejected"
    PAYMENT_WITHDRAWN = "payment_withdrawn"
    PAYMENT_RECORDED = "payment_recorded"
    PAYMENT_NOTE_CHANGED = "payment_note_changed"
    PAYMENT_VOIDED = "payment_voided"
    CREDIT_APPLIED = "credit_applied"
    REFUND_RECORDED = "refund_recorded"
    REFUND_VOIDED = "refund_voided"
    PAYOUT_RECORDED = "payout_recorded"
    PAYOUT_VOIDED = "payout_voided"
    INCOME_RECORDED = "income_recorded"
    INCOME_VOIDED = "income_voided"
    HANDOVER_SCHEDULED = "handover_scheduled"
    HANDOVER_CONFIRMED = "handover_confirmed"
    HANDOVER_CANCELLED = "handover_cancelled"
    EXPENSE_RECORDED = "expense_recorded"
    EXPENSE_UPDATED = "expense_updated"
    EXPENSE_VOIDED = "expense_voided"
    STATEMENT_IMPORTED = "statement_imported"
    STATEMENT_IMPORT_UNDONE = "statement_import_undone"


def build_audit_entry(
    *,
    actor: Membership,
    action: AuditAction,
    record_id: UUID,
    old_values: dict[str, Any] | None = None,
    new_values: dict[str, Any] | None = None,
) -> AuditEntry:
    """Return an unsaved entry, for `bulk_create` in the change's own transaction.

    Values name people by `user_id` and `child_id`, so that a deleted account leaves no name here.
    """
    return AuditEntry(
        school_class_id=actor.school_class_id,
        actor_id=actor.user_id,
        action=action,
        record_id=record_id,
        old_values=old_values or {},
        new_values=new_values or {},
    )


def save_audit_entry(
    *,
    actor: Membership,
    action: AuditAction,
    record_id: UUID,
    old_values: dict[str, Any] | None = None,
    new_values: dict[str, Any] | None = None,
) -> None:
    build_audit_entry(
        actor=actor,
        action=action,
        record_id=record_id,
        old_values=old_values,
        new_values=new_values,
    ).save(force_insert=True)
