from uuid import UUID

from skarbik.classes.models import SchoolClass
from skarbik.common.records import get_or_not_found


def lock_class(class_id: UUID) -> SchoolClass:
    """Lock the class row until the transaction ends, and return its current values.

    Every service that checks state before writing calls this first and reads afterwards. One lock
    per class cannot deadlock, and a class has too few writers to contend for it.
    """
    return get_or_not_found(SchoolClass.objects.select_for_update(no_key=True), id=class_id)
