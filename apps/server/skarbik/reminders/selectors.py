from datetime import timedelta

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from skarbik.billing.models import Charge, DueStatus
from skarbik.billing.selectors.dues import UNPAID
from skarbik.classes.models import ChildLink
from skarbik.reminders.models import DeadlineReminder

REMINDER_LEAD_TIME = timedelta(days=3)


def filter_remindable_charges() -> QuerySet[Charge]:
    """Return the unpaid, unclaimed charges of open dues that have a guardian to remind."""
    has_guardian = Exists(ChildLink.objects.filter(child_id=OuterRef("child_id"), approved=True))
    return Charge.objects.filter(UNPAID, has_guardian, open_claim=None, due__status=DueStatus.OPEN)


def filter_charges_near_deadline() -> QuerySet[Charge]:
    """Cover every day up to the deadline, so that a missed scan loses no reminder."""
    today = timezone.localdate()
    sent_reminders = DeadlineReminder.objects.filter(
        installment_id=OuterRef("installment_id"),
        child_id=OuterRef("child_id"),
        due_date=OuterRef("installment__due_date"),
    )
    return filter_remindable_charges().filter(
        ~Exists(sent_reminders), installment__due_date__range=(today, today + REMINDER_LEAD_TIME)
    )
