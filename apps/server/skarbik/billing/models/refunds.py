from django.db import models

from skarbik.accounts.models import User
from skarbik.billing.models.payments import NOTE_MAX_LENGTH, PaymentMethod
from skarbik.classes.models import Child, SchoolClass
from skarbik.common.models import BaseModel


class RefundKind(models.TextChoices):
    # Returns the child's own credit.
    REFUND = "refund"
    # Returns a share of the common fund, and leaves the credit as it is.
    PAYOUT = "payout"


class Refund(BaseModel):
    """Money returned to a family."""

    school_class = models.ForeignKey(SchoolClass, on_delete=models.CASCADE, related_name="refunds")
    child = models.ForeignKey(Child, on_delete=models.RESTRICT, related_name="refunds")
    kind = models.CharField(max_length=6, choices=RefundKind)
    amount = models.PositiveIntegerField()
    date = models.DateField()
    method = models.CharField(max_length=8, choices=PaymentMethod)
    note = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    voided = models.BooleanField(default=False)
    void_reason = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="refund_amount_positive")
        ]
