from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from skarbik.accounts.models import User
from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_members
from skarbik.common.records import get_or_not_found
from skarbik.notifications.models import Delivery, Notification, NotificationKind
from skarbik.notifications.recipients import Recipient, list_recipients
from skarbik.notifications.tasks import enqueue_deliveries
from skarbik.realtime.publisher import publish_notification


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    # The record that the notification opens.
    record_id: UUID
    # These hold no user's name.
    parameters: dict[str, Any]


def notify_members(
    *,
    actor: Membership,
    recipients: QuerySet[Membership],
    kind: NotificationKind,
    record_id: UUID,
    parameters: dict[str, Any] | None = None,
) -> int:
    """Send the same notification to each of `recipients` except `actor`, and count them."""
    return create_notifications(
        class_id=actor.school_class_id,
        recipients=recipients.exclude(user_id=actor.user_id),
        kind=kind,
        record_id=record_id,
        parameters=parameters or {},
    )


def create_notifications(
    *,
    class_id: UUID,
    recipients: QuerySet[Membership],
    kind: NotificationKind,
    record_id: UUID,
    parameters: dict[str, Any],
) -> int:
    content = NotificationContent(record_id=record_id, parameters=parameters)
    messages = [(recipient, content) for recipient in list_recipients(recipients, kind)]
    save_notifications(messages, class_id=class_id, kind=kind)
    return len(messages)


def notify_individually(
    *,
    actor: Membership,
    kind: NotificationKind,
    contents: Sequence[tuple[UUID, NotificationContent]],
) -> None:
    """`contents` pairs a user's id with what they receive. Skips `actor` and former members."""
    user_ids = {user_id for user_id, _content in contents} - {actor.user_id}
    members = filter_members(actor.school_class_id).filter(user_id__in=user_ids)
    recipients = {recipient.user_id: recipient for recipient in list_recipients(members, kind)}
    messages = [(recipients[id], content) for id, content in contents if id in recipients]
    save_notifications(messages, class_id=actor.school_class_id, kind=kind)


def save_notifications(
    messages: Sequence[tuple[Recipient, NotificationContent]],
    *,
    class_id: UUID,
    kind: NotificationKind,
) -> None:
    """Store each notification with its pending push and mail, in two queries."""
    notifications, deliveries = [], []
    for recipient, content in messages:
        notification = Notification(
            user_id=recipient.user_id, school_class_id=class_id, kind=kind, **vars(content)
        )
        notifications.append(notification)
        deliveries += [
            Delivery(
                kind=delivery_kind,
                membership_id=recipient.membership_id,
                notification_id=notification.id,
            )
            for delivery_kind in recipient.delivery_kinds
        ]
    if notifications:
        Notification.objects.bulk_create(notifications)
        publish_notification(class_id, [notification.user_id for notification in notifications])
        enqueue_deliveries(deliveries)


def mark_read(*, user: User, notification_id: UUID) -> None:
    notification = get_or_not_found(user.notifications.all(), id=notification_id)
    notification.read_at = notification.read_at or timezone.now()
    notification.save(update_fields=["read_at"])


def mark_all_read(*, user: User) -> None:
    user.notifications.filter(read_at=None).update(read_at=timezone.now())
