from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from skarbik.classes.models import Membership
from skarbik.common.queries import build_once
from skarbik.notifications.models import DeliveryKind, NotificationKind
from skarbik.notifications.preferences import build_channel_conditions


@dataclass(frozen=True, kw_only=True)
class Recipient:
    membership_id: UUID
    user_id: UUID
    # The channels that reach the member besides the in-app list.
    delivery_kinds: list[DeliveryKind]


@build_once
def build_channel_query(kind: NotificationKind) -> QuerySet[Membership, tuple[Any, ...]]:
    conditions = build_channel_conditions(kind)
    members = Membership.objects.annotate(by_push=conditions.push, by_mail=conditions.mail)
    return members.values_list("id", "user_id", "by_push", "by_mail")


def list_recipients(members: QuerySet[Membership], kind: NotificationKind) -> list[Recipient]:
    recipients = []
    for id, user_id, by_push, by_mail in build_channel_query(kind).filter(id__in=members):
        channels = {DeliveryKind.PUSH: by_push, DeliveryKind.NOTIFICATION_MAIL: by_mail}
        kinds = [delivery_kind for delivery_kind, is_enabled in channels.items() if is_enabled]
        recipients.append(Recipient(membership_id=id, user_id=user_id, delivery_kinds=kinds))
    return recipients
