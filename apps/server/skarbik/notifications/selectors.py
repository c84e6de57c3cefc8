from django.db.models import Exists, OuterRef, Q, QuerySet

from skarbik.accounts.models import User
from skarbik.classes.models import Membership, Role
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
    memberships = Membership.objects.filter(
        user_id=OuterRef("user_id"),
        school_class_id=OuterRef("school_class_id"),
        created_at__lte=OuterRef("created_at"),
    )
    return Notification.objects.filter(
        Q(Exists(memberships), ~Q(kind__in=TREASURER_KINDS))
        | Exists(memberships.filter(role=Role.TREASURER))
    )


def filter_notifications(*, user: User) -> QuerySet[Notification]:
    """Return what the user received in current memberships and may still read in their roles."""
    return build_readable_query().filter(user=user)


def count_unread_notifications(*, user: User) -> int:
    return filter_notifications(user=user).filter(read_at=None).count()
