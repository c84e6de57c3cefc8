from django.db import transaction

from skarbik.billing.models import Allocation
from skarbik.classes.locks import lock_class_as_treasurer
from skarbik.classes.models import Membership
from skarbik.realtime.publisher import disconnect_class


@transaction.atomic
def delete_class(*, membership: Membership) -> None:
    """Delete the class with every record in it. `delete_orphaned_files` then frees its files."""
    school_class = lock_class_as_treasurer(membership)
    disconnect_class(school_class.id)
    # One statement. The cascade would load each allocation twice, to check its installment.
    Allocation.objects.filter(payment__school_class=school_class).delete()
    school_class.delete()
