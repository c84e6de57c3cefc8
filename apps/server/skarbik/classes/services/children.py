from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.classes.locks import lock_class
from skarbik.classes.models import MAX_CHILD_COUNT, Child, Membership
from skarbik.classes.transfer_labels import assign_transfer_labels
from skarbik.common.errors import InvalidInputError
from skarbik.common.records import check_ids_unused


class ChildInput(TypedDict):
    id: UUID
    name: str


@transaction.atomic
def add_children(*, membership: Membership, children: Sequence[ChildInput]) -> list[Child]:
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(Child, [child["id"] for child in children], field="children")
    classmates = list(school_class.children.all())
    if sum(child.active for child in classmates) + len(children) > MAX_CHILD_COUNT:
        message = _("A class can have up to %(limit)d children.") % {"limit": MAX_CHILD_COUNT}
        raise InvalidInputError("too_many_children", message, field="children")

    labels = assign_transfer_labels([child["name"] for child in children], classmates=classmates)
    return Child.objects.bulk_create(
        Child(id=child["id"], school_class=school_class, name=child["name"], transfer_label=label)
        for child, label in zip(children, labels, strict=True)
    )
