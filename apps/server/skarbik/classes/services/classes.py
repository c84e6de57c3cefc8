from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction

from skarbik.accounts.models import User
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class_as_treasurer
from skarbik.classes.models import Membership, Role, SchoolClass
from skarbik.classes.services.children import ChildInput, add_children
from skarbik.common.records import check_ids_unused, check_version


@transaction.atomic
def create_class(
    *,
    user: User,
    id: UUID,
    school: str,
    label: str,
    school_year: str,
    starting_budget: int,
    bank_account: str,
    account_holder: str,
    children: Sequence[ChildInput],
) -> Membership:
    check_ids_unused(SchoolClass, [id])
    school_class = SchoolClass.objects.create(
        id=id,
        school=school,
        label=label,
        school_year=school_year,
        starting_budget=starting_budget,
        bank_account=bank_account,
        account_holder=account_holder,
        created_by=user,
    )
    membership = Membership.objects.create(
        school_class=school_class, user=user, role=Role.TREASURER
    )
    add_children(membership=membership, children=children)
    save_audit_entry(
        actor=membership,
        action=AuditAction.CLASS_CREATED,
        record_id=id,
        new_values={"starting_budget": starting_budget, "bank_account": bank_account},
    )
    return membership


@transaction.atomic
def update_class(*, membership: Membership, version: int, values: dict[str, Any]) -> bool:
    """Set the class fields in `values`, and return whether the bank account changed."""
    school_class = lock_class_as_treasurer(membership)
    check_version(stored_version=school_class.version, edited_version=version)
    changes = {key: value for key, value in values.items() if getattr(school_class, key) != value}
    if not changes:
        return False

    is_account_changed = "bank_account" in changes
    action = AuditAction.BANK_ACCOUNT_CHANGED if is_account_changed else AuditAction.CLASS_UPDATED
    save_audit_entry(
        actor=membership,
        action=action,
        record_id=school_class.id,
        old_values={key: getattr(school_class, key) for key in changes},
        new_values=changes,
    )
    SchoolClass.objects.filter(id=school_class.id).update(**changes, version=version + 1)
    return is_account_changed
