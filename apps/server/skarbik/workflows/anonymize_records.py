"""Removes a user's name and email from the records of a class. Amounts and dates stay."""

import re

from django.db.models import Model

from skarbik.accounts.models import User
from skarbik.accounts.name_matching import (
    REDACTION_MARK,
    compile_mention_pattern,
    is_named,
    redact_mentions,
)
from skarbik.billing.models import Claim, Due, Income, Payment, Refund
from skarbik.board.models import Announcement, Comment
from skarbik.classes.audit import AuditAction
from skarbik.classes.models import ACCOUNT_HOLDER_MAX_LENGTH, AuditEntry, SchoolClass
from skarbik.events.models import Event
from skarbik.expenses.models import Expense
from skarbik.files.models import StoredFile
from skarbik.handovers.models import CashHandover
from skarbik.notifications.models import Delivery, Notification
from skarbik.statements.models import StatementImport

# Each model that holds typed text: its lookup of the class, and the fields.
TYPED_TEXT_FIELDS: list[tuple[type[Model], str, list[str]]] = [
    (Announcement, "school_class", ["title", "body"]),
    (AuditEntry, "school_class", ["old_values", "new_values"]),
    (CashHandover, "school_class", ["receipt_lines"]),
    (Claim, "school_class", ["transfer_title"]),
    (Comment, "announcement__school_class", ["body"]),
    (Due, "school_class", ["title"]),
    (Event, "school_class", ["title", "place", "description"]),
    (Expense, "school_class", ["title", "note", "search_text", "void_reason"]),
    (Income, "school_class", ["title", "void_reason"]),
    (Notification, "school_class", ["parameters"]),
    (Payment, "school_class", ["note", "reason"]),
    (Refund, "school_class", ["note", "void_reason"]),
    (StatementImport, "school_class", ["undo_reason"]),
    (StoredFile, "school_class", ["name"]),
]


def anonymize_records(*, user: User, school_class: SchoolClass) -> None:
    """The caller holds the class lock."""
    anonymize_account_holder(user, school_class)
    anonymize_typed_givers(user, school_class)
    if pattern := compile_mention_pattern(user):
        redact_typed_text(pattern, school_class)


def anonymize_account_holder(user: User, school_class: SchoolClass) -> None:
    """A transfer needs a recipient name, so the class's own name replaces the user's."""
    if is_named(user, full_name=school_class.account_holder):
        class_name = f"{school_class.label} {school_class.school}"
        school_class.account_holder = class_name[:ACCOUNT_HOLDER_MAX_LENGTH]
        school_class.version += 1
        school_class.save(update_fields=["account_holder", "version"])
        school_class.audit_entries.create(
            actor=user,
            action=AuditAction.CLASS_UPDATED,
            record_id=school_class.id,
            old_values={"account_holder": REDACTION_MARK},
            new_values={"account_holder": school_class.account_holder},
        )

    for entry in school_class.audit_entries.filter(new_values__has_key="account_holder"):
        for values in (entry.old_values, entry.new_values):
            if is_named(user, full_name=values.get("account_holder", "")):
                values["account_holder"] = REDACTION_MARK
        entry.save(update_fields=["old_values", "new_values"])


def anonymize_typed_givers(user: User, school_class: SchoolClass) -> None:
    handovers = CashHandover.objects.filter(school_class=school_class)
    typed_names = handovers.values_list("typed_giver_name", flat=True)
    user_names = [name for name in typed_names if is_named(user, full_name=name)]
    handovers.filter(typed_giver_name__in=user_names).update(typed_giver_name=REDACTION_MARK)


def redact_typed_text(pattern: re.Pattern[str], school_class: SchoolClass) -> None:
    for model, class_lookup, field_names in TYPED_TEXT_FIELDS:
        rows = model._default_manager.filter(**{class_lookup: school_class})
        for values in rows.values("id", *field_names):
            redacted_values = redact_mentions(values, pattern)
            if redacted_values != values:
                rows.filter(pk=redacted_values.pop("id")).update(**redacted_values)


def cancel_invitation_mail(*, user: User) -> None:
    """Delete unsent invitations addressed to `user`, from any class."""
    Delivery.objects.filter(parameters__address__iexact=user.email).delete()
