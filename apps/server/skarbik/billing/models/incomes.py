from django.db import models

from skarbik.accounts.models import User
from skarbik.billing.models.payments import NOTE_MAX_LENGTH
from skarbik.classes.models import SchoolClass
from skarbik.common.models import BaseModel

INCOME_TITLE_MAX_LENGTH = 60


class Income(BaseModel):
    """Money that belongs to no child, such as a fair's proceeds or a donation."""

    school_class = models.ForeignKey(SchoolClass, on_delete=models.CASCADE, related_name="incomes")
    title = models.CharField(max_length=INCOME_TITLE_MAX_LENGTH)
    amount = models.PositiveIntegerField()
    date = models.DateField()
    voided = models.BooleanField(default=False)
    void_reason = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="income_amount_positive")
        ]
