from dataclasses import dataclass

from django.db.models import Exists, OuterRef, Q

from skarbik.accounts.models import User
from skarbik.notifications.models import (
    NotificationGroup,
    NotificationKind,
    NotificationPreference,
    PushToken,
)

# A kind outside every group, such as a changed bank account, cannot be turned off.
GROUP_BY_KIND = {
    NotificationKind.DUE_CREATED: NotificationGroup.DUES,
    NotificationKind.DEADLINE_APPROACHING: NotificationGroup.DUES,
    NotificationKind.PAYMENT_REMINDER: NotificationGroup.DUES,
    NotificationKind.CLAIM_RECEIVED: NotificationGroup.PAYMENTS,
    NotificationKind.CLAIM_CONFIRMED: NotificationGroup.PAYMENTS,
    NotificationKind.CLAIM_REJECTED: NotificationGroup.PAYMENTS,
    NotificationKind.EVENT_CREATED: NotificationGroup.EVENTS,
    NotificationKind.EVENT_CHANGED: NotificationGroup.EVENTS,
    NotificationKind.EVENT_CANCELLED: NotificationGroup.EVENTS,
    NotificationKind.SIGN_UP_RECEIVED: NotificationGroup.EVENTS,
    NotificationKind.SIGN_UP_CONFIRMED: NotificationGroup.EVENTS,
    NotificationKind.SIGN_UP_DECLINED: NotificationGroup.EVENTS,
    NotificationKind.ANNOUNCEMENT_POSTED: NotificationGroup.BOARD,
    NotificationKind.CHILD_LINKED: NotificationGroup.MEMBERS,
    NotificationKind.CHILD_LINK_REQUESTED: NotificationGroup.MEMBERS,
    NotificationKind.CHILD_LINK_APPROVED: NotificationGroup.MEMBERS,
}


@dataclass(frozen=True, kw_only=True)
class ChannelConditions:
    """Conditions on Membership that hold for the members whom each channel reaches."""

    push: Q
    mail: Q


def build_channel_conditions(kind: NotificationKind) -> ChannelConditions:
    has_device = Q(Exists(PushToken.objects.filter(device_token__user_id=OuterRef("user_id"))))
    has_address = ~Q(user__email="")
    if kind not in GROUP_BY_KIND:
        return ChannelConditions(push=has_device, mail=has_address)
    preferences = NotificationPreference.objects.filter(
        user_id=OuterRef("user_id"), group=GROUP_BY_KIND[kind]
    )
    return ChannelConditions(
        push=has_device & ~Q(Exists(preferences.filter(push=False))),
        mail=has_address & Q(Exists(preferences.filter(mail=True))),
    )


def list_preferences(*, user: User) -> list[NotificationPreference]:
    """Return one preference per group, with the defaults where none is stored."""
    stored = {preference.group: preference for preference in user.notification_preferences.all()}
    return [
        stored.get(group) or NotificationPreference(user=user, group=group)
        for group in NotificationGroup
    ]


def update_preference(*, user: User, group: str, **channels: bool) -> None:
    NotificationPreference.objects.update_or_create(user=user, group=group, defaults=channels)
