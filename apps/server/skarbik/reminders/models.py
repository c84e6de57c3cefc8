from django.db import models

from skarbik.billing.models import Due, Installment
from skarbik.classes.models import Child
from skarbik.common.models import BaseModel


class DeadlineReminder(BaseModel):
    """A child's guardians were told that `due_date` is near. A moved date is reminded anew."""

    installment = models.ForeignKey(
        Installment, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    child = models.ForeignKey(Child, on_delete=models.CASCADE, related_name="+")
    due_date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["installment", "child", "due_date"], name="deadline_reminder_unique"
            )
        ]


class DueReminder(BaseModel):
    """A treasurer reminded those who owe on `date`."""

    due = models.ForeignKey(Due, on_delete=models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["due", "date"], name="due_reminder_once_a_day")
        ]
