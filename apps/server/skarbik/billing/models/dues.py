from django.db import models

from skarbik.accounts.models import User
from skarbik.classes.models import Child, SchoolClass
from skarbik.common.models import BaseModel

DUE_TITLE_MAX_LENGTH = 60
MAX_INSTALLMENT_COUNT = 10


class DueMode(models.TextChoices):
    ALL = "all"
    OPT_IN = "optIn"


class DueStatus(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"


class Due(BaseModel):
    school_class = models.ForeignKey(SchoolClass, on_delete=models.CASCADE, related_name="dues")
    number = models.PositiveIntegerField()
    school_year = models.CharField(max_length=7)
    title = models.CharField(max_length=DUE_TITLE_MAX_LENGTH)
    amount_per_child = models.PositiveIntegerField()
    deadline = models.DateField()
    mode = models.CharField(max_length=5, choices=DueMode)
    status = models.CharField(max_length=6, choices=DueStatus, default=DueStatus.OPEN)
    installment_count = models.PositiveSmallIntegerField()
    cloned_from = models.ForeignKey("self", on_delete=models.SET_NULL, null=True, related_name="+")
    version = models.PositiveIntegerField(default=1)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["school_class", "number"], name="due_number_unique"),
            models.CheckConstraint(
                condition=models.Q(amount_per_child__gt=0), name="due_amount_positive"
            ),
        ]


class Installment(BaseModel):
    due = models.ForeignKey(Due, on_delete=models.CASCADE, related_name="installments")
    # Starts at 1, as in the transfer title "D12 R1".
    index = models.PositiveSmallIntegerField()
    amount = models.PositiveIntegerField()
    due_date = models.DateField()

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["due", "index"], name="installment_index_unique"),
            models.CheckConstraint(
                condition=models.Q(amount__gt=0), name="installment_amount_positive"
            ),
        ]


class AddedBy(models.TextChoices):
    MANUAL = "manual"
    TRIP_CONFIRM = "tripConfirm"


class DueParticipant(BaseModel):
    due = models.ForeignKey(Due, on_delete=models.CASCADE, related_name="participants")
    child = models.ForeignKey(Child, on_delete=models.CASCADE, related_name="participations")
    added_by = models.CharField(max_length=11, choices=AddedBy, default=AddedBy.MANUAL)
    removed = models.BooleanField(default=False)
    # Replaces the due's amount_per_child for this child. Other families never see it.
    private_amount = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["due", "child"], name="participant_unique")]


class Charge(BaseModel):
    """What one participating child owes on one installment.

    `paid_amount` is the sum of its allocations. Only `services.allocations` writes either, so
    that every status and total is one query on this table.
    """

    due = models.ForeignKey(Due, on_delete=models.CASCADE, related_name="charges")
    installment = models.ForeignKey(
        Installment, on_delete=models.CASCADE, related_name="charges", db_index=False
    )
    child = models.ForeignKey(Child, on_delete=models.CASCADE, related_name="charges")
    amount = models.PositiveIntegerField()
    paid_amount = models.PositiveIntegerField(default=0)
    open_claim = models.ForeignKey(
        "billing.Claim", on_delete=models.SET_NULL, null=True, related_name="charges"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["installment", "child"], name="charge_unique"),
            models.CheckConstraint(
                condition=models.Q(paid_amount__lte=models.F("amount")),
                name="charge_not_over_allocated",
            ),
        ]

    @property
    def remaining_amount(self) -> int:
        return self.amount - self.paid_amount
