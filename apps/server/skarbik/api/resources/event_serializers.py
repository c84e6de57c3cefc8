from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from skarbik.api.fields import ClientIdField, DayField, LineField
from skarbik.api.resources.due_serializers import DueTermsSerializer
from skarbik.api.resources.files import AttachmentSerializer, FileKeysField
from skarbik.api.serializers import Serializer
from skarbik.billing.models import DueMode, DueStatus
from skarbik.classes.models import MAX_CHILD_COUNT
from skarbik.events.models import (
    EVENT_DESCRIPTION_MAX_LENGTH,
    EVENT_PLACE_MAX_LENGTH,
    EVENT_TITLE_MAX_LENGTH,
    AttendanceAnswer,
    EventType,
    RegistrationState,
)


class InstantField(serializers.DateTimeField):
    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        DayField().run_validation(instant.date())
        # Two local times compare by wall clock, which repeats an hour when daylight saving ends.
        return instant.astimezone(UTC)


class EventDueInputSerializer(DueTermsSerializer):
    id = ClientIdField()


class EventTermsSerializer(Serializer):
    title = LineField(max_length=EVENT_TITLE_MAX_LENGTH)
    start = InstantField()
    end = InstantField()
    place = LineField(max_length=EVENT_PLACE_MAX_LENGTH, allow_blank=True, default="")
    description = serializers.CharField(
        max_length=EVENT_DESCRIPTION_MAX_LENGTH, allow_blank=True, default=""
    )
    capacity = serializers.IntegerField(
        min_value=1, max_value=MAX_CHILD_COUNT, allow_null=True, default=None
    )
    signup_deadline = InstantField(allow_null=True, default=None)
    new_due = EventDueInputSerializer(required=False, allow_null=True)


class EventInputSerializer(EventTermsSerializer):
    id = ClientIdField()
    type = serializers.ChoiceField(EventType.choices)
    linked_due_id = serializers.UUIDField(required=False, allow_null=True)
    file_keys = FileKeysField(required=False)


class EventEditSerializer(EventTermsSerializer):
    version = serializers.IntegerField()
    linked_due_id = serializers.UUIDField(allow_null=True)
    file_keys = FileKeysField()


class EventQuerySerializer(Serializer):
    start_date = DayField()
    end_date = DayField()


class FamilyRegistrationSerializer(Serializer):
    id = serializers.UUIDField()
    child_id = serializers.UUIDField()
    child_name = serializers.CharField(source="child.name")
    state = serializers.ChoiceField(RegistrationState.choices)


class EventSummarySerializer(Serializer):
    id = serializers.UUIDField(source="event.id")
    type = serializers.ChoiceField(EventType.choices, source="event.type")
    title = serializers.CharField(source="event.title")
    start = serializers.DateTimeField(source="event.start")
    end = serializers.DateTimeField(source="event.end")
    place = serializers.CharField(source="event.place")
    cancelled = serializers.BooleanField(source="event.cancelled")
    capacity = serializers.IntegerField(source="event.capacity", allow_null=True)
    signup_deadline = serializers.DateTimeField(source="event.signup_deadline", allow_null=True)
    is_sign_up_open = serializers.BooleanField(source="event.is_sign_up_open")
    has_linked_due = serializers.BooleanField(source="event.has_linked_due")
    confirmed_count = serializers.IntegerField()
    requested_count = serializers.IntegerField()
    own_answer = serializers.ChoiceField(AttendanceAnswer.choices, allow_null=True)
    family_registrations = FamilyRegistrationSerializer(many=True)


class RegistrationSerializer(Serializer):
    id = serializers.UUIDField(source="registration.id")
    child_id = serializers.UUIDField(source="registration.child_id")
    child_name = serializers.CharField(source="registration.child.name")
    state = serializers.ChoiceField(RegistrationState.choices, source="registration.state")
    requested_at = serializers.DateTimeField(source="registration.requested_at")
    requested_by_name = serializers.CharField(source="registration.requested_by.display_name")
    waiting_position = serializers.IntegerField(allow_null=True)
    is_billed = serializers.BooleanField()
    paid_amount = serializers.IntegerField()


class EligibleChildSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class TripDetailSerializer(Serializer):
    registrations = RegistrationSerializer(many=True)
    eligible_children = EligibleChildSerializer(many=True)


class MemberAnswerSerializer(Serializer):
    membership_id = serializers.UUIDField()
    name = serializers.CharField()
    answer = serializers.ChoiceField(AttendanceAnswer.choices, allow_null=True)


class MeetingDetailSerializer(Serializer):
    yes_count = serializers.IntegerField()
    no_count = serializers.IntegerField()
    answers = MemberAnswerSerializer(many=True)


class EventDueSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    amount_per_child = serializers.IntegerField()
    deadline = serializers.DateField()
    mode = serializers.ChoiceField(DueMode.choices)
    status = serializers.ChoiceField(DueStatus.choices)


class EventFinancesSerializer(Serializer):
    collected_amount = serializers.IntegerField()
    spent_amount = serializers.IntegerField()
    left_amount = serializers.IntegerField()


class EventDetailSerializer(EventSummarySerializer):
    description = serializers.CharField(source="event.description")
    version = serializers.IntegerField(source="event.version")
    attachments = AttachmentSerializer(many=True)
    linked_due = EventDueSerializer(allow_null=True)
    trip = TripDetailSerializer(allow_null=True)
    meeting = MeetingDetailSerializer(allow_null=True)
    finances = EventFinancesSerializer(allow_null=True)
