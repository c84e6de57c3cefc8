from functools import cached_property
from uuid import UUID

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models.functions import Lower

from skarbik.accounts.models import User
from skarbik.common.models import POLISH_COLLATION, BaseModel

MAX_CHILD_COUNT = 60
SCHOOL_NAME_MAX_LENGTH = 80
CLASS_LABEL_MAX_LENGTH = 20
ACCOUNT_HOLDER_MAX_LENGTH = 70
CHILD_NAME_MAX_LENGTH = 40
TRANSFER_LABEL_MAX_LENGTH = 10
INVITATION_CODE_LENGTH = 8


class SchoolClass(BaseModel):
    """One class and its one ledger. `label` and `school_year` are those of the current year."""

    school = models.CharField(max_length=SCHOOL_NAME_MAX_LENGTH)
    label = models.CharField(max_length=CLASS_LABEL_MAX_LENGTH)
    school_year = models.CharField(max_length=7)
    starting_budget = models.PositiveIntegerField()
    bank_account = models.CharField(max_length=26)
    account_holder = models.CharField(max_length=ACCOUNT_HOLDER_MAX_LENGTH)
    parents_see_expenses = models.BooleanField(default=False)
    parents_see_all_payments = models.BooleanField(default=False)
    teacher_can_post = models.BooleanField(default=False)
    last_due_number = models.PositiveIntegerField(default=0)
    version = models.PositiveIntegerField(default=1)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")


class Child(BaseModel):
    school_class = models.ForeignKey(SchoolClass, on_delete=models.CASCADE, related_name="children")
    name = models.CharField(max_length=CHILD_NAME_MAX_LENGTH, db_collation=POLISH_COLLATION)
    transfer_label = models.CharField(max_length=TRANSFER_LABEL_MAX_LENGTH)
    active = models.BooleanField(default=True)
    version = models.PositiveIntegerField(default=1)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                "school_class",
                Lower("transfer_label"),
                name="child_transfer_label_unique",
            )
        ]


class Role(models.TextChoices):
    TREASURER = "treasurer"
    PARENT = "parent"
    TEACHER = "teacher"


class Membership(BaseModel):
    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="memberships"
    )
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=10, choices=Role)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["school_class", "user"], name="membership_unique")
        ]

    @property
    def is_treasurer(self) -> bool:
        return self.role == Role.TREASURER

    @cached_property
    def child_ids(self) -> list[UUID]:
        """The children this member is an approved guardian of."""
        return list(self.child_links.filter(approved=True).values_list("child_id", flat=True))


class ChildLink(BaseModel):
    """Makes a member a guardian of a child. It grants nothing until `approved`."""

    membership = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="child_links")
    child = models.ForeignKey(Child, on_delete=models.CASCADE, related_name="links")
    approved = models.BooleanField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "child"], name="child_link_unique")
        ]


class Invitation(BaseModel):
    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="invitations"
    )
    code = models.CharField(max_length=INVITATION_CODE_LENGTH, unique=True)
    role = models.CharField(max_length=10, choices=Role)
    child = models.ForeignKey(Child, on_delete=models.CASCADE, null=True, related_name="+")
    expires_at = models.DateTimeField()
    uses_left = models.PositiveSmallIntegerField()
    revoked = models.BooleanField(default=False)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~models.Q(role=Role.TREASURER) | models.Q(uses_left__lte=1),
                name="treasurer_invitation_single_use",
            )
        ]


class AuditEntry(BaseModel):
    """One change to money, roles or the bank account, written in the change's transaction."""

    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="audit_entries", db_index=False
    )
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    action = models.CharField(max_length=40)
    record_id = models.UUIDField()
    old_values = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    new_values = models.JSONField(default=dict, encoder=DjangoJSONEncoder)

    class Meta:
        indexes = [models.Index(fields=["school_class", "-created_at"], name="audit_class_time")]
