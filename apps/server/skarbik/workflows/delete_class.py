from django.db import transaction

from skarbik.classes.locks import lock_class_as_treasurer
from skarbik.classes.models import Membership
from skarbik.realtime.groups import get_class_group
from skarbik.realtime.publisher import MessageType, publish_on_commit


@transaction.atomic
def delete_class(*, membership: Membership) -> None:
    """Delete the class with every record in it. `delete_orphaned_files` then frees its files."""
    school_class = lock_class_as_treasurer(membership)
    publish_on_commit(get_class_group(school_class.id), {"type": MessageType.DISCONNECT})
    school_class.delete()
