from uuid import UUID

from django.db.models import QuerySet

from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_members
from skarbik.events.models import Event
from skarbik.notifications.models import NotificationKind
from skarbik.notifications.services import notify_members


def notify_class_of_event(*, actor: Membership, event: Event, kind: NotificationKind) -> None:
    notify_members(
        actor=actor,
        recipients=filter_members(event.school_class_id),
        kind=kind,
        record_id=event.id,
        parameters={"title": event.title, "start": event.start},
    )


def notify_of_sign_up(
    *,
    actor: Membership,
    recipients: QuerySet[Membership],
    event: Event,
    child_id: UUID,
    kind: NotificationKind,
) -> None:
    notify_members(
        actor=actor,
        recipients=recipients,
        kind=kind,
        record_id=event.id,
        parameters={"title": event.title, "start": event.start, "child_id": child_id},
    )
