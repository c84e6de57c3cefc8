from django.db import models

from skarbik.accounts.models import User
from skarbik.billing.models.payments import NOTE_MAX_LENGTH
from skarbik.classes.models import SchoolClass
from skarbik.common.models import BaseModel
from skarbik.events.models import Event

EXPENSE_TITLE_MAX_LENGTH = 60


class ExpenseCategory(models.TextChoices):
    TRIP = "trip"
    GIFT = "gift"
    SUPPLIES = "supplies"
    EVENT = "event"
    OTHER = "other"


class Expense(BaseModel):
    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="expenses", db_index=False
    )
    # The school year whose period contains `date`, so that lists agree with reports.
    school_year = models.CharField(max_length=7)
    title = models.CharField(max_length=EXPENSE_TITLE_MAX_LENGTH)
    amount = models.PositiveIntegerField()
    date = models.DateField()
    category = models.CharField(max_length=8, choices=ExpenseCategory)
    event = models.ForeignKey(Event, on_delete=models.SET_NULL, null=True, related_name="expenses")
    note = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    # `title` and `note` in lowercase ASCII, so that "zolw" finds "Żółw" on any database.
    search_text = models.TextField(blank=True)
    voided = models.BooleanField(default=False)
    void_reason = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    version = models.PositiveIntegerField(default=1)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        indexes = [
            models.Index(fields=["school_class", "-date", "-created_at"], name="expense_class_date")
        ]
        constraints = [
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="expense_amount_positive")
        ]
