from django.db import models
from django.utils import timezone

from skarbik.accounts.models import User
from skarbik.billing.models import Due
from skarbik.classes.models import Child, Membership, SchoolClass
from skarbik.common.models import BaseModel

EVENT_TITLE_MAX_LENGTH = 60
EVENT_PLACE_MAX_LENGTH = 120
EVENT_DESCRIPTION_MAX_LENGTH = 4000


class EventType(models.TextChoices):
    TRIP = "trip"
    MEETING = "meeting"
    OTHER = "other"


class Event(BaseModel):
    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="events", db_index=False
    )
    type = models.CharField(max_length=7, choices=EventType)
    title = models.CharField(max_length=EVENT_TITLE_MAX_LENGTH)
    start = models.DateTimeField()
    end = models.DateTimeField()
    place = models.CharField(max_length=EVENT_PLACE_MAX_LENGTH, blank=True)
    description = models.CharField(max_length=EVENT_DESCRIPTION_MAX_LENGTH, blank=True)
    capacity = models.PositiveSmallIntegerField(null=True)
    signup_deadline = models.DateTimeField(null=True)
    linked_due = models.OneToOneField(
        Due, on_delete=models.SET_NULL, null=True, related_name="event"
    )
    cancelled = models.BooleanField(default=False)
    version = models.PositiveIntegerField(default=1)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["school_class", "start"], name="event_class_start")]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end__gte=models.F("start")), name="event_end_not_before_start"
            ),
            models.CheckConstraint(
                condition=models.Q(type=EventType.TRIP)
                | models.Q(capacity__isnull=True, signup_deadline__isnull=True),
                name="event_sign_up_limits_only_for_trip",
            ),
        ]

    @property
    def has_ended(self) -> bool:
        return self.end < timezone.now()

    @property
    def has_linked_due(self) -> bool:
        return self.linked_due_id is not None

    @property
    def is_sign_up_open(self) -> bool:
        closes_at = self.signup_deadline or self.start
        return self.type == EventType.TRIP and not self.cancelled and timezone.now() <= closes_at


class RegistrationState(models.TextChoices):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


ACTIVE_STATES = (RegistrationState.REQUESTED, RegistrationState.CONFIRMED)


class Registration(BaseModel):
    """One child's sign-up for a trip. Signing up again reuses the row."""

    event = models.ForeignKey(
        Event, on_delete=models.CASCADE, related_name="registrations", db_index=False
    )
    child = models.ForeignKey(Child, on_delete=models.CASCADE, related_name="registrations")
    state = models.CharField(max_length=9, choices=RegistrationState)
    # Orders the waiting list. Signing up again resets it.
    requested_at = models.DateTimeField()
    requested_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["event", "child"], name="registration_unique")
        ]


class AttendanceAnswer(models.TextChoices):
    YES = "yes"
    NO = "no"


class Attendance(BaseModel):
    event = models.ForeignKey(
        Event, on_delete=models.CASCADE, related_name="attendances", db_index=False
    )
    # An answer is deleted with the membership, so former members are not counted.
    membership = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="attendances")
    answer = models.CharField(max_length=3, choices=AttendanceAnswer)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["event", "membership"], name="attendance_unique")
        ]
