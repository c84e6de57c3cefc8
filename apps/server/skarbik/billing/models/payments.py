from django.db import models

from skarbik.accounts.models import User
from skarbik.billing.models.dues import Installment
from skarbik.classes.models import Child, SchoolClass
from skarbik.common.models import BaseModel

NOTE_MAX_LENGTH = 200
TRANSFER_TITLE_MAX_LENGTH = 140


class PaymentMethod(models.TextChoices):
    TRANSFER = "transfer"
    CASH = "cash"


class PaymentState(models.TextChoices):
    CLAIMED = "claimed"
    SCHEDULED = "scheduled"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    VOIDED = "voided"


# The states that count nothing yet, but can still be confirmed.
PENDING_STATES = (PaymentState.CLAIMED, PaymentState.SCHEDULED)


class Claim(BaseModel):
    """One "I've paid": groups a payment per sibling, and is open while they are claimed."""

    school_class = models.ForeignKey(SchoolClass, on_delete=models.CASCADE, related_name="claims")
    transfer_title = models.CharField(max_length=TRANSFER_TITLE_MAX_LENGTH, blank=True)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")


class Payment(BaseModel):
    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="payments", db_index=False
    )
    child = models.ForeignKey(Child, on_delete=models.RESTRICT, related_name="payments")
    # What the payer chose to pay. Allocations say where the money is.
    installments = models.ManyToManyField(Installment, related_name="payments")
    amount = models.PositiveIntegerField()
    date = models.DateField()
    method = models.CharField(max_length=8, choices=PaymentMethod)
    state = models.CharField(max_length=9, choices=PaymentState)
    # Why the payment was rejected or voided.
    reason = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    note = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    # Set when a change of participation releases this payment's money.
    flagged_for_refund = models.BooleanField(default=False)
    version = models.PositiveIntegerField(default=1)
    claim = models.ForeignKey(Claim, on_delete=models.CASCADE, null=True, related_name="payments")
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    # Prefetched by `build_allocations_prefetch`.
    sorted_allocations: list["Allocation"]

    class Meta:
        indexes = [models.Index(fields=["school_class", "state"], name="payment_class_state")]
        constraints = [
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="payment_amount_positive")
        ]


class Allocation(BaseModel):
    """The part of a confirmed payment that an installment holds. The rest is the child's credit."""

    payment = models.ForeignKey(Payment, on_delete=models.CASCADE, related_name="allocations")
    installment = models.ForeignKey(
        Installment, on_delete=models.RESTRICT, related_name="allocations"
    )
    amount = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(amount__gt=0), name="allocation_amount_positive"
            )
        ]
