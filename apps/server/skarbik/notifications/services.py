from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from skarbik.accounts.models import User
from skarbik.classes.models import Membership
from skarbik.common.queries import build_once
from skarbik.common.records import get_or_not_found
from skarbik.notifications.models import Delivery, DeliveryKind, Notification, NotificationKind
from skarbik.notifications.preferences import build_channel_conditions
from skarbik.notifications.tasks import enqueue_deliveries
from skarbik.realtime.publisher import publish_notification


def notify_members(
    *,
    actor: Membership,
    recipients: QuerySet[Membership],
    kind: NotificationKind,
    record_id: UUID,
    parameters: dict[str, Any] | None = None,
) -> int:
    """Notify each of `recipients` except `actor`, and return their number.

    `record_id` is the record that the notification opens. `parameters` hold no user's name.
    """
    return create_notifications(
        class_id=actor.school_class_id,
        recipients=recipients.exclude(user_id=actor.user_id),
        kind=kind,
        record_id=record_id,
        parameters=parameters or {},
    )


@build_once
def build_channel_query(kind: NotificationKind) -> QuerySet[Membership, tuple[Any, ...]]:
    """Each row has a membership's id and user id, and whether push and mail reach the member."""
    conditions = build_channel_conditions(kind)
    members = Membership.objects.annotate(by_push=conditions.push, by_mail=conditions.mail)
    return members.values_list("id", "user_id", "by_push", "by_mail")


def create_notifications(
    *,
    class_id: UUID,
    recipients: QuerySet[Membership],
    kind: NotificationKind,
    record_id: UUID,
    parameters: dict[str, Any],
) -> int:
    """Store a notification per recipient with its pending push and mail, in three queries."""
    rows = build_channel_query(kind).filter(id__in=recipients)
    notifications, deliveries = [], []
    for membership_id, user_id, by_push, by_mail in rows:
        notification = Notification(
            user_id=user_id,
            school_class_id=class_id,
            kind=kind,
            record_id=record_id,
            parameters=parameters,
        )
        notifications.append(notification)
        channels = {DeliveryKind.PUSH: by_push, DeliveryKind.NOTIFICATION_MAIL: by_mail}
        deliveries += [
            Delivery(kind=delivery_kind, membership_id=membership_id, notification=notification)
            for delivery_kind, is_enabled in channels.items()
            if is_enabled
        ]
    if notifications:
        Notification.objects.bulk_create(notifications)
        publish_notification(class_id, [notification.user_id for notification in notifications])
        enqueue_deliveries(deliveries)
    return len(notifications)


def mark_read(*, user: User, notification_id: UUID) -> None:
    notification = get_or_not_found(user.notifications.all(), id=notification_id)
    notification.read_at = notification.read_at or timezone.now()
    notification.save(update_fields=["read_at"])


def mark_all_read(*, user: User) -> None:
    user.notifications.filter(read_at=None).update(read_at=timezone.now())
