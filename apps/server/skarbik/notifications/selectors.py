from django.db.models import F, Q, QuerySet

from skarbik.accounts.models import User
from skarbik.classes.models import Role
from skarbik.common.queries import build_once
from skarbik.notifications.models import Notification, NotificationKind

TREASURER_KINDS = [
    NotificationKind.CLAIM_RECEIVED,
    NotificationKind.SIGN_UP_RECEIVED,
    NotificationKind.CHILD_LINKED,
    NotificationKind.CHILD_LINK_REQUESTED,
]


@build_once
def build_readable_query() -> QuerySet[Notification]:
    # One call to filter(), so that every condition applies to the same membership.
    return Notification.objects.filter(
        Q(user__memberships__role=Role.TREASURER) | ~Q(kind__in=TREASURER_KINDS),
        user__memberships__school_class=F("school_class"),
        user__memberships__created_at__lte=F("created_at"),
    )


def filter_notifications(*, user: User) -> QuerySet[Notification]:
    """Return what the user received in current memberships and may still read in their roles."""
    return build_readable_query().filter(user=user)


def count_unread_notifications(*, user: User) -> int:
    return filter_notifications(user=user).filter(read_at=None).count()
