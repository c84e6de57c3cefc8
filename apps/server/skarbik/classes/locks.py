from uuid import UUID

from skarbik.classes.models import Membership, Role, SchoolClass
from skarbik.common.errors import ForbiddenError
from skarbik.common.records import get_or_not_found


def lock_class(class_id: UUID) -> SchoolClass:
    """Lock the class row until the transaction ends, and return its current values.

    Every service that checks state before writing calls this first and reads afterwards. One lock
    per class cannot deadlock, and a class has too few writers to contend for it.
    """
    return get_or_not_found(SchoolClass.objects.select_for_update(no_key=True), id=class_id)


def lock_class_as_treasurer(membership: Membership) -> SchoolClass:
    """Like `lock_class`, but refuse a `membership` that lost the role while it waited."""
    school_class = lock_class(membership.school_class_id)
    if not school_class.memberships.filter(id=membership.id, role=Role.TREASURER).exists():
        raise ForbiddenError
    return school_class
