from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from skarbik.accounts.models import User
from skarbik.classes.models import SchoolClass
from skarbik.common.models import BaseModel


class NotificationKind(models.TextChoices):
    DUE_CREATED = "due_created"
    CLAIM_RECEIVED = "claim_received"
    CLAIM_CONFIRMED = "claim_confirmed"
    CLAIM_REJECTED = "claim_rejected"
    CHILD_LINKED = "child_linked"
    CHILD_LINK_REQUESTED = "child_link_requested"
    CHILD_LINK_APPROVED = "child_link_approved"
    BANK_ACCOUNT_CHANGED = "bank_account_changed"
    DEADLINE_APPROACHING = "deadline_approaching"
    PAYMENT_REMINDER = "payment_reminder"
    ANNOUNCEMENT_POSTED = "announcement_posted"
    EVENT_CREATED = "event_created"
    EVENT_CHANGED = "event_changed"
    EVENT_CANCELLED = "event_cancelled"
    SIGN_UP_RECEIVED = "sign_up_received"
    SIGN_UP_CONFIRMED = "sign_up_confirmed"
    SIGN_UP_DECLINED = "sign_up_declined"


class Notification(BaseModel):
    """Stores `parameters` and no text, so that it can be read in the recipient's language."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications")
    school_class = models.ForeignKey(SchoolClass, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=30, choices=NotificationKind)
    record_id = models.UUIDField()
    parameters = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    read_at = models.DateTimeField(null=True)
