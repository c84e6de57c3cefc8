from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import MAX_CHILD_COUNT, Child, Membership
from skarbik.classes.transfer_labels import assign_transfer_labels
from skarbik.common.errors import InvalidInputError
from skarbik.common.records import check_ids_unused, get_or_not_found


class ChildInput(TypedDict):
    id: UUID
    name: str


def check_child_count(active_count: int, *, field: str | None = None) -> None:
    if active_count > MAX_CHILD_COUNT:
        message = _("A class can have up to %(limit)d children.") % {"limit": MAX_CHILD_COUNT}
        raise InvalidInputError("too_many_children", message, field=field)


@transaction.atomic
def add_children(*, membership: Membership, children: Sequence[ChildInput]) -> list[Child]:
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(Child, [child["id"] for child in children], field="children")
    classmates = list(school_class.children.all())
    check_child_count(sum(child.active for child in classmates) + len(children), field="children")

    labels = assign_transfer_labels([child["name"] for child in children], classmates=classmates)
    return Child.objects.bulk_create(
        Child(id=child["id"], school_class=school_class, name=child["name"], transfer_label=label)
        for child, label in zip(children, labels, strict=True)
    )


@transaction.atomic
def set_child_active(*, membership: Membership, child_id: UUID, active: bool) -> None:
    child = lock_child(membership, child_id)
    if child.active == active:
        return
    if active:
        check_child_count(child.school_class.children.filter(active=True).count() + 1)
    child.active = active
    child.save(update_fields=["active"])
    save_audit_entry(
        actor=membership,
        action=AuditAction.CHILD_REACTIVATED if active else AuditAction.CHILD_DEACTIVATED,
        record_id=child.id,
        new_values={"child_id": child.id},
    )


def lock_child(membership: Membership, child_id: UUID) -> Child:
    return get_or_not_found(lock_class(membership.school_class_id).children.all(), id=child_id)
