from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from skarbik.accounts.models import DeviceToken, User
from skarbik.classes.models import Membership, SchoolClass
from skarbik.common.models import BaseModel

PUSH_TOKEN_MAX_LENGTH = 512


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

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    school_class = models.ForeignKey(SchoolClass, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=30, choices=NotificationKind)
    record_id = models.UUIDField()
    parameters = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="notification_user_time")]


class NotificationGroup(models.TextChoices):
    DUES = "dues"
    PAYMENTS = "payments"
    EVENTS = "events"
    BOARD = "board"
    MEMBERS = "members"


class NotificationPreference(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notification_preferences", db_index=False
    )
    group = models.CharField(max_length=10, choices=NotificationGroup)
    push = models.BooleanField(default=True)
    mail = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "group"], name="notification_preference_unique")
        ]


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class PushToken(BaseModel):
    """The APNs or FCM address of one signed-in device. Signing out deletes it."""

    device_token = models.OneToOneField(DeviceToken, on_delete=models.CASCADE, related_name="+")
    token = models.CharField(max_length=PUSH_TOKEN_MAX_LENGTH, unique=True)
    platform = models.CharField(max_length=7, choices=PushPlatform)


class DeliveryKind(models.TextChoices):
    PUSH = "push"
    NOTIFICATION_MAIL = "notification_mail"
    RECEIPT_MAIL = "receipt_mail"
    INVITATION_MAIL = "invitation_mail"


class Delivery(BaseModel):
    """A push or a mail that is still to be sent. The row is deleted once it is."""

    kind = models.CharField(max_length=20, choices=DeliveryKind)
    # The recipient, or the sender of an invitation. Leaving the class cancels the delivery.
    membership = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="+")
    notification = models.ForeignKey(
        Notification, on_delete=models.CASCADE, null=True, related_name="+"
    )
    parameters = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["kind", "next_attempt_at"], name="delivery_kind_time")]
