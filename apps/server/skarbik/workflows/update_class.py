from typing import Any

from django.db import transaction

from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_members
from skarbik.classes.services.classes import update_class
from skarbik.notifications.models import NotificationKind
from skarbik.notifications.services import notify_members
from skarbik.realtime.publisher import publish_class_change


@transaction.atomic
def update_class_and_notify(*, membership: Membership, version: int, **values: Any) -> None:
    """Every member learns of a new bank account, since redirecting transfers is a likely fraud."""
    is_account_changed = update_class(membership=membership, version=version, values=values)
    publish_class_change(membership.school_class_id)
    if is_account_changed:
        notify_members(
            actor=membership,
            recipients=filter_members(membership.school_class_id),
            kind=NotificationKind.BANK_ACCOUNT_CHANGED,
            record_id=membership.school_class_id,
        )
