from django.db import models

from skarbik.accounts.models import User
from skarbik.billing.models import Income, Payment
from skarbik.billing.models.payments import NOTE_MAX_LENGTH
from skarbik.classes.models import SchoolClass
from skarbik.common.models import BaseModel
from skarbik.statements.fingerprints import FINGERPRINT_LENGTH

SENDER_NAME_MAX_LENGTH = 70


class StatementImport(BaseModel):
    """One confirmed review. It keeps its own totals, because undoing deletes its transfers."""

    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="statement_imports"
    )
    first_date = models.DateField()
    last_date = models.DateField()
    # Linked transfers add no money, so the booked totals leave them out.
    booked_count = models.PositiveIntegerField()
    booked_amount = models.PositiveBigIntegerField()
    linked_count = models.PositiveIntegerField()
    undone = models.BooleanField(default=False)
    undo_reason = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")


class BookingKind(models.TextChoices):
    PAYMENT = "payment"
    CLAIM = "claim"
    LINK = "link"
    INCOME = "income"


class ImportedTransfer(BaseModel):
    """A statement row that was booked or linked. Its title and address are not stored."""

    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="imported_transfers", db_index=False
    )
    statement_import = models.ForeignKey(
        StatementImport, on_delete=models.CASCADE, related_name="transfers"
    )
    fingerprint = models.CharField(max_length=FINGERPRINT_LENGTH)
    kind = models.CharField(max_length=7, choices=BookingKind)
    # Lets a later statement suggest the same child. Blank once anonymized.
    sender_name = models.CharField(max_length=SENDER_NAME_MAX_LENGTH, blank=True)
    payments = models.ManyToManyField(Payment, related_name="imported_transfers")
    income = models.OneToOneField(Income, on_delete=models.CASCADE, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["school_class", "fingerprint"], name="imported_transfer_unique"
            )
        ]
