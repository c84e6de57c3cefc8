from django.utils import timezone

from skarbik.accounts.models import User

UNREAD_COUNT = 3


def mark_older_notifications_read() -> None:
    """Leave each user only their newest UNREAD_COUNT notifications unread."""
    for user in User.objects.all():
        older_ids = user.notifications.order_by("-created_at").values("id")[UNREAD_COUNT:]
        user.notifications.filter(id__in=older_ids).update(read_at=timezone.now())
