from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from skarbik.classes.models import Membership
from skarbik.notifications.models import Notification, NotificationKind


def notify_members(
    *,
    actor: Membership,
    recipients: QuerySet[Membership],
    kind: NotificationKind,
    record_id: UUID,
    parameters: dict[str, Any] | None = None,
) -> None:
    """Store one notification for each of `recipients` except `actor`.

    `record_id` is the record that the notification opens. `parameters` hold no user's name.
    """
    user_ids = set(recipients.values_list("user_id", flat=True)) - {actor.user_id}
    Notification.objects.bulk_create(
        Notification(
            user_id=user_id,
            school_class_id=actor.school_class_id,
            kind=kind,
            record_id=record_id,
            parameters=parameters or {},
        )
        for user_id in user_ids
    )
