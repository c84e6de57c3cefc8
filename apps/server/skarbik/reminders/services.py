from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.billing.models import DueStatus, Installment
from skarbik.billing.services.dues import lock_due
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_guardians
from skarbik.common.errors import ConflictError
from skarbik.notifications.models import NotificationKind
from skarbik.notifications.services import create_notifications, notify_members
from skarbik.reminders.models import DeadlineReminder, DueReminder
from skarbik.reminders.selectors import filter_charges_near_deadline, filter_remindable_charges


@transaction.atomic
def send_due_reminder(*, membership: Membership, due_id: UUID) -> int:
    """Remind the guardians who owe on the due, and return their number."""
    due = lock_due(membership, due_id)
    today = timezone.localdate()
    if due.status == DueStatus.CLOSED:
        raise ConflictError("due_closed", _("This due is closed. Reopen it to send a reminder."))
    if DueReminder.objects.filter(due=due, date=today).exists():
        message = _("A reminder was already sent today. You can send another tomorrow.")
        raise ConflictError("already_reminded", message)

    child_ids = set(filter_remindable_charges().filter(due=due).values_list("child_id", flat=True))
    reminded_count = notify_members(
        actor=membership,
        recipients=filter_guardians(child_ids),
        kind=NotificationKind.PAYMENT_REMINDER,
        record_id=due.id,
        parameters={"title": due.title},
    )
    if reminded_count:
        DueReminder.objects.create(due=due, date=today)
    return reminded_count


@transaction.atomic
def send_deadline_reminder(*, class_id: UUID, installment_id: UUID) -> None:
    lock_class(class_id)
    charges = filter_charges_near_deadline().filter(installment_id=installment_id)
    child_ids = list(charges.values_list("child_id", flat=True))
    if not child_ids:
        return
    installment = Installment.objects.select_related("due").get(id=installment_id)
    DeadlineReminder.objects.bulk_create(
        DeadlineReminder(installment=installment, child_id=child_id, due_date=installment.due_date)
        for child_id in child_ids
    )
    create_notifications(
        class_id=class_id,
        recipients=filter_guardians(child_ids),
        kind=NotificationKind.DEADLINE_APPROACHING,
        record_id=installment.due_id,
        parameters={"title": installment.due.title, "deadline": installment.due_date},
    )
