from celery import shared_task

from skarbik.reminders.selectors import filter_charges_near_deadline
from skarbik.reminders.services import send_deadline_reminder


@shared_task
def send_deadline_reminders() -> None:
    rows = filter_charges_near_deadline().values_list("due__school_class_id", "installment_id")
    for class_id, installment_id in rows.distinct():
        send_deadline_reminder(class_id=class_id, installment_id=installment_id)
