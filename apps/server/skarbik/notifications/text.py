"""The wording of notifications, in the active language."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from django.utils import dateformat, timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_noop

from skarbik.classes.models import Child, SchoolClass
from skarbik.common.money import format_amount
from skarbik.notifications.models import Notification, NotificationKind

# A title and a body per kind. A title has no parameters, so it is safe on a lock screen.
TEMPLATES_BY_KIND: dict[str, tuple[str, str]] = {
    NotificationKind.DUE_CREATED: (
        gettext_noop("New due"),
        gettext_noop("%(title)s: %(amount)s by %(deadline)s"),
    ),
    NotificationKind.DEADLINE_APPROACHING: (
        gettext_noop("Payment deadline is near"),
        gettext_noop("%(title)s: pay by %(deadline)s"),
    ),
    NotificationKind.PAYMENT_REMINDER: (
        gettext_noop("Reminder from the treasurer"),
        gettext_noop("%(title)s: there is still an amount to pay"),
    ),
    NotificationKind.CLAIM_RECEIVED: (
        gettext_noop("Payment to confirm"),
        gettext_noop("A transfer of %(amount)s was reported. Check that it has arrived."),
    ),
    NotificationKind.CLAIM_CONFIRMED: (
        gettext_noop("Payment confirmed"),
        gettext_noop("Your payment of %(amount)s has arrived. Thank you!"),
    ),
    NotificationKind.CLAIM_REJECTED: (
        gettext_noop("Payment not confirmed"),
        gettext_noop("Your payment of %(amount)s was not confirmed. %(reason)s"),
    ),
    NotificationKind.BANK_ACCOUNT_CHANGED: (
        gettext_noop("The class bank account has changed"),
        gettext_noop(
            "Check the transfer details in the app before you pay. "
            "If you did not expect this change, ask the treasurer."
        ),
    ),
    NotificationKind.CHILD_LINKED: (gettext_noop("A child has a new guardian"), "%(child)s"),
    NotificationKind.CHILD_LINK_REQUESTED: (gettext_noop("Guardian to approve"), "%(child)s"),
    NotificationKind.CHILD_LINK_APPROVED: (
        gettext_noop("Child linked to your account"),
        "%(child)s",
    ),
    NotificationKind.ANNOUNCEMENT_POSTED: (gettext_noop("New announcement"), "%(title)s"),
    NotificationKind.EVENT_CREATED: (gettext_noop("New event"), "%(title)s, %(start)s"),
    NotificationKind.EVENT_CHANGED: (gettext_noop("Event changed"), "%(title)s, %(start)s"),
    NotificationKind.EVENT_CANCELLED: (gettext_noop("Event cancelled"), "%(title)s, %(start)s"),
    NotificationKind.SIGN_UP_RECEIVED: (gettext_noop("New sign-up"), "%(title)s: %(child)s"),
    NotificationKind.SIGN_UP_CONFIRMED: (gettext_noop("Sign-up confirmed"), "%(title)s: %(child)s"),
    NotificationKind.SIGN_UP_DECLINED: (gettext_noop("Sign-up declined"), "%(title)s: %(child)s"),
}


@dataclass(frozen=True, kw_only=True)
class RenderedNotification:
    notification: Notification
    title: str
    body: str


def render_title(kind: str) -> str:
    return _(TEMPLATES_BY_KIND[kind][0])


def render_class_name(school_class: SchoolClass) -> str:
    return _("Class %(label)s, %(school)s") % {
        "label": school_class.label,
        "school": school_class.school,
    }


def render_notifications(notifications: Sequence[Notification]) -> list[RenderedNotification]:
    """Render `notifications` with at most one query, for the children's names."""
    child_ids = {notification.parameters.get("child_id") for notification in notifications}
    children = Child.objects.filter(id__in=child_ids - {None}).values_list("id", "name")
    child_names = {str(child_id): name for child_id, name in children}
    return [
        RenderedNotification(
            notification=notification,
            title=render_title(notification.kind),
            body=render_body(notification.kind, notification.parameters, child_names),
        )
        for notification in notifications
    ]


def render_body(kind: str, parameters: Mapping[str, Any], child_names: Mapping[str, str]) -> str:
    values = dict(parameters)
    if "amount" in parameters:
        values["amount"] = format_amount(parameters["amount"])
    if "deadline" in parameters:
        values["deadline"] = format_day(date.fromisoformat(parameters["deadline"]))
    if "start" in parameters:
        start = timezone.localtime(datetime.fromisoformat(parameters["start"]))
        values["start"] = f"{format_day(start)}, {start:%H:%M}"
    if "child_id" in parameters:
        values["child"] = child_names.get(parameters["child_id"], _("Removed child"))
    return (_(TEMPLATES_BY_KIND[kind][1]) % values).strip()


def format_day(day: date) -> str:
    return dateformat.format(day, "j E")
