from collections.abc import Collection
from uuid import UUID

from skarbik.classes.models import ChildLink, Membership
from skarbik.classes.selectors import filter_members, filter_treasurers
from skarbik.events.models import Event
from skarbik.notifications.models import NotificationKind
from skarbik.notifications.services import NotificationContent, notify_individually, notify_members


def notify_class_of_event(*, actor: Membership, event: Event, kind: NotificationKind) -> None:
    notify_members(
        actor=actor,
        recipients=filter_members(event.school_class_id),
        kind=kind,
        record_id=event.id,
        parameters={"title": event.title, "start": event.start},
    )


def describe_sign_up(event: Event, child_id: UUID) -> NotificationContent:
    parameters = {"title": event.title, "start": event.start, "child_id": child_id}
    return NotificationContent(record_id=event.id, parameters=parameters)


def notify_treasurers_of_sign_ups(
    *, actor: Membership, event: Event, child_ids: Collection[UUID]
) -> None:
    user_ids = filter_treasurers(event.school_class_id).values_list("user_id", flat=True)
    contents = [
        (user_id, describe_sign_up(event, child_id))
        for user_id in user_ids
        for child_id in child_ids
    ]
    notify_individually(actor=actor, kind=NotificationKind.SIGN_UP_RECEIVED, contents=contents)


def notify_guardians_of_decision(
    *, actor: Membership, event: Event, child_ids: Collection[UUID], kind: NotificationKind
) -> None:
    links = ChildLink.objects.filter(child_id__in=child_ids, approved=True)
    contents = [
        (user_id, describe_sign_up(event, child_id))
        for user_id, child_id in links.values_list("membership__user_id", "child_id")
    ]
    notify_individually(actor=actor, kind=kind, contents=contents)
