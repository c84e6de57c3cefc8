from typing import TypedDict

from django.db import models

from skarbik.accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from skarbik.billing.models import Payment
from skarbik.classes.models import SchoolClass
from skarbik.common.models import BaseModel
from skarbik.files.models import StoredFile


class HandoverState(models.TextChoices):
    SCHEDULED = "scheduled"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class ReceiptState(models.TextChoices):
    NONE = "none"
    PREPARING = "preparing"
    READY = "ready"


class ReceiptLine(TypedDict):
    child_name: str
    description: str
    amount: int


class CashHandover(BaseModel):
    """One family's cash coming into the fund. Only its `payments` count towards the balance."""

    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="handovers", db_index=False
    )
    giver = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    # Names a giver who has no account.
    typed_giver_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    receiver = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    amount = models.PositiveIntegerField()
    date = models.DateField()
    state = models.CharField(max_length=9, choices=HandoverState)
    # One per sibling. A many-to-many, since billing is below this app and cannot refer to it.
    payments = models.ManyToManyField(Payment, related_name="handovers")
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    receipt_date = models.DateField(null=True)
    receipt_year = models.PositiveSmallIntegerField(null=True)
    receipt_index = models.PositiveIntegerField(null=True)
    # `ReceiptLine`s as at confirmation: allocations can change before the job draws the PDF.
    receipt_lines = models.JSONField(default=list)
    receipt_file = models.OneToOneField(
        StoredFile, on_delete=models.PROTECT, null=True, related_name="+"
    )

    class Meta:
        indexes = [
            models.Index(fields=["school_class", "-date"], name="handover_class_date"),
            models.Index(
                fields=["created_at"],
                condition=models.Q(state=HandoverState.CONFIRMED, receipt_file=None),
                name="handover_receipt_pending",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(amount__gt=0), name="handover_amount_positive"
            ),
            models.CheckConstraint(
                condition=models.Q(giver__isnull=True) | models.Q(typed_giver_name=""),
                name="handover_single_giver",
            ),
            models.CheckConstraint(
                condition=models.Q(state=HandoverState.CONFIRMED, receipt_index__isnull=False)
                | (~models.Q(state=HandoverState.CONFIRMED) & models.Q(receipt_index__isnull=True)),
                name="handover_numbered_when_confirmed",
            ),
            models.UniqueConstraint(
                fields=["school_class", "receipt_year", "receipt_index"],
                name="handover_receipt_number_unique",
            ),
        ]

    @property
    def giver_name(self) -> str:
        return self.giver.display_name if self.giver else self.typed_giver_name

    @property
    def receipt_number(self) -> str | None:
        return f"K/{self.receipt_year}/{self.receipt_index:04}" if self.receipt_index else None

    @property
    def receipt_state(self) -> ReceiptState:
        if self.state != HandoverState.CONFIRMED:
            return ReceiptState.NONE
        return ReceiptState.READY if self.receipt_file_id else ReceiptState.PREPARING
