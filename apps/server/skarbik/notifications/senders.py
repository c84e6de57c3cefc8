"""Builds and sends one delivery of each kind, in the active language."""

from collections.abc import Callable
from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.utils.translation import get_language
from django.utils.translation import gettext as _

from skarbik.classes.selectors import filter_valid_invitations
from skarbik.files.models import StoredFile
from skarbik.notifications.models import Delivery, DeliveryKind
from skarbik.notifications.preferences import GROUP_BY_KIND
from skarbik.notifications.push import PushPayload, get_push_gateway
from skarbik.notifications.text import render_class_name, render_notifications, render_title

APP_URL = "skarbik://"


def deliver_push(delivery: Delivery) -> None:
    notification = delivery.notification
    assert notification is not None
    payload = PushPayload(
        title=render_title(notification.kind),
        body=render_class_name(delivery.membership.school_class),
        notification_id=notification.id,
        class_id=notification.school_class_id,
        record_id=notification.record_id,
    )
    get_push_gateway().send(user_id=notification.user_id, kind=notification.kind, payload=payload)


def deliver_notification_mail(delivery: Delivery) -> None:
    assert delivery.notification is not None
    [rendered] = render_notifications([delivery.notification])
    build_mail(
        delivery,
        address=delivery.membership.user.email,
        template_name="notification",
        title=rendered.title,
        body=rendered.body,
        url=APP_URL,
        is_optional=delivery.notification.kind in GROUP_BY_KIND,
    ).send()


def deliver_receipt_mail(delivery: Delivery) -> None:
    number = delivery.parameters["receipt_number"]
    mail = build_mail(
        delivery,
        address=delivery.membership.user.email,
        template_name="receipt",
        title=_("Receipt %(number)s") % {"number": number},
    )
    with StoredFile.objects.get(id=delivery.parameters["file_key"]).content.open() as file:
        mail.attach(f"{number.replace('/', '-')}.pdf", file.read(), "application/pdf")
    mail.send()


def deliver_invitation_mail(delivery: Delivery) -> None:
    invitation = filter_valid_invitations().filter(id=delivery.parameters["invitation_id"]).first()
    if invitation is None:
        return
    build_mail(
        delivery,
        address=delivery.parameters["address"],
        template_name="invitation",
        title=_("Invitation to the class"),
        invitation=invitation,
        url=f"{APP_URL}join?code={invitation.code}",
    ).send()


def build_mail(
    delivery: Delivery, *, address: str, template_name: str, title: str, **values: Any
) -> EmailMultiAlternatives:
    class_name = render_class_name(delivery.membership.school_class)
    context = {"title": title, "class_name": class_name, "language": get_language(), **values}
    mail = EmailMultiAlternatives(
        subject=f"{title} · {class_name}",
        body=render_to_string(f"mail/{template_name}.txt", context),
        to=[address],
    )
    mail.attach_alternative(render_to_string(f"mail/{template_name}.html", context), "text/html")
    return mail


SENDERS_BY_KIND: dict[str, Callable[[Delivery], None]] = {
    DeliveryKind.PUSH: deliver_push,
    DeliveryKind.NOTIFICATION_MAIL: deliver_notification_mail,
    DeliveryKind.RECEIPT_MAIL: deliver_receipt_mail,
    DeliveryKind.INVITATION_MAIL: deliver_invitation_mail,
}
