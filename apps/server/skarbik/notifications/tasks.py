import logging
from collections.abc import Sequence
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import sentry_sdk
from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone, translation

from skarbik.common.jobs import enqueue_on_commit
from skarbik.notifications.models import Delivery, DeliveryKind, Notification
from skarbik.notifications.senders import SENDERS_BY_KIND

logger = logging.getLogger(__name__)

OUTAGE_RETRY_DELAY = timedelta(minutes=1)
DEFECT_RETRY_DELAY = timedelta(hours=1)
DELIVERY_LIFETIME = timedelta(days=7)
NOTIFICATION_LIFETIME = timedelta(days=365)


def enqueue_deliveries(deliveries: Sequence[Delivery]) -> None:
    if deliveries:
        Delivery.objects.bulk_create(deliveries)
        enqueue_on_commit(send_pending_deliveries)


@shared_task
def send_pending_deliveries() -> None:
    """Send what is due. A failure ends the run for its kind, so an outage costs one timeout."""
    for kind in DeliveryKind:
        deliveries = Delivery.objects.filter(kind=kind, next_attempt_at__lte=timezone.now())
        while send_next_delivery(deliveries):
            pass


@transaction.atomic
def send_next_delivery(deliveries: QuerySet[Delivery]) -> bool:
    """Send and delete the oldest of `deliveries` under a row lock. Return whether one finished."""
    delivery = (
        deliveries.select_related("membership__user", "membership__school_class", "notification")
        .select_for_update(skip_locked=True, of=["self"])
        .order_by("next_attempt_at")
        .first()
    )
    if delivery is None:
        return False
    try:
        with translation.override(delivery.membership.user.language):
            SENDERS_BY_KIND[delivery.kind](delivery)
    except Exception as error:
        if not is_address_refused(error):
            postpone_delivery(delivery, error)
            return False
        logger.warning("Mail server refused the address of delivery %s", delivery.id)
    delivery.delete()
    return True


def is_address_refused(error: Exception) -> bool:
    """SMTP codes from 500 are permanent. Lower ones, such as greylisting, ask for a retry."""
    return isinstance(error, SMTPRecipientsRefused) and all(
        code >= 500 for code, _ in error.recipients.values()
    )


def postpone_delivery(delivery: Delivery, error: Exception) -> None:
    # Network, HTTP and SMTP errors are all OSError. Anything else is a defect to report.
    if isinstance(error, OSError):
        logger.warning("Delivery %s (%s) failed: %s", delivery.id, delivery.kind, type(error))
        delay = OUTAGE_RETRY_DELAY
    else:
        logger.error("Delivery %s (%s) failed", delivery.id, delivery.kind, exc_info=error)
        sentry_sdk.capture_exception(error)
        delay = DEFECT_RETRY_DELAY
    delivery.next_attempt_at = timezone.now() + delay
    delivery.save(update_fields=["next_attempt_at"])


@shared_task
def delete_old_notifications() -> None:
    now = timezone.now()
    Delivery.objects.filter(created_at__lt=now - DELIVERY_LIFETIME).delete()
    Notification.objects.filter(created_at__lt=now - NOTIFICATION_LIFETIME).delete()
