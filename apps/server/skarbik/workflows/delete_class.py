from django.db import transaction

from skarbik.classes.locks import lock_class_as_treasurer
from skarbik.classes.models import Membership
from skarbik.realtime.publisher import disconnect_user


@transaction.atomic
def delete_class(*, membership: Membership) -> None:
    """Delete the class with every record in it."""
    school_class = lock_class_as_treasurer(membership)
    for user_id in school_class.memberships.values_list("user_id", flat=True):
        disconnect_user(user_id)
    school_class.delete()
