from rest_framework import serializers

from skarbik.api.fields import AmountField, ClientIdField, DayField, LineField, SchoolYearField
from skarbik.api.pagination import PageQuerySerializer, PageSerializer
from skarbik.api.resources.payments import PaymentSerializer
from skarbik.api.serializers import Serializer
from skarbik.billing.models import DueMode, DueStatus, PaymentMethod
from skarbik.billing.models.dues import DUE_TITLE_MAX_LENGTH, MAX_INSTALLMENT_COUNT
from skarbik.billing.selectors.dues import DueFilter
from skarbik.billing.status import ChargeStatus
from skarbik.classes.models import MAX_CHILD_COUNT


class InstallmentInputSerializer(Serializer):
    id = ClientIdField()
    amount = AmountField()
    due_date = DayField()


class DueTermsSerializer(Serializer):
    title = LineField(max_length=DUE_TITLE_MAX_LENGTH)
    amount_per_child = AmountField()
    deadline = DayField()
    installments = serializers.ListField(
        child=InstallmentInputSerializer(), min_length=1, max_length=MAX_INSTALLMENT_COUNT
    )


class DueInputSerializer(DueTermsSerializer):
    id = ClientIdField()
    mode = serializers.ChoiceField(DueMode.choices, default=DueMode.ALL.value)
    child_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_CHILD_COUNT, required=False
    )
    cloned_from_id = serializers.UUIDField(required=False, allow_null=True)
    event_id = serializers.UUIDField(required=False, allow_null=True)


class DueEditSerializer(DueTermsSerializer):
    version = serializers.IntegerField()


class ChildEffectSerializer(Serializer):
    child_id = serializers.UUIDField(source="child.id")
    child_name = serializers.CharField(source="child.name")
    released_amount = serializers.IntegerField()
    old_remaining_amount = serializers.IntegerField()
    new_remaining_amount = serializers.IntegerField()


class DueEditEffectSerializer(Serializer):
    old_expected_amount = serializers.IntegerField()
    new_expected_amount = serializers.IntegerField()
    released_amount = serializers.IntegerField()
    pending_payment_count = serializers.IntegerField()
    children = ChildEffectSerializer(many=True)


class DueQuerySerializer(PageQuerySerializer):
    filter = serializers.ChoiceField(DueFilter.choices, default=DueFilter.OPEN.value)
    school_year = SchoolYearField(required=False)


class DueProgressSerializer(Serializer):
    participant_count = serializers.IntegerField()
    paid_count = serializers.IntegerField()
    claimed_count = serializers.IntegerField()
    overdue_count = serializers.IntegerField()
    expected_amount = serializers.IntegerField()
    collected_amount = serializers.IntegerField()
    claimed_amount = serializers.IntegerField()


class ChildLineSerializer(Serializer):
    child_id = serializers.UUIDField(source="child.id")
    child_name = serializers.CharField(source="child.name")
    status = serializers.ChoiceField(ChargeStatus.choices)
    amount = serializers.IntegerField()
    remaining_amount = serializers.IntegerField()
    claimed_amount = serializers.IntegerField()
    claim_id = serializers.UUIDField(allow_null=True)


class DueSerializer(Serializer):
    id = serializers.UUIDField(source="due.id")
    number = serializers.IntegerField(source="due.number")
    title = serializers.CharField(source="due.title")
    amount_per_child = serializers.IntegerField(source="due.amount_per_child")
    deadline = serializers.DateField(source="due.deadline")
    mode = serializers.ChoiceField(DueMode.choices, source="due.mode")
    status = serializers.ChoiceField(DueStatus.choices, source="due.status")
    installment_count = serializers.IntegerField(source="due.installment_count")
    progress = DueProgressSerializer(allow_null=True)


class DueSummarySerializer(DueSerializer):
    family_lines = ChildLineSerializer(many=True)


class DuePageSerializer(PageSerializer):
    results = DueSummarySerializer(many=True)


class InstallmentSerializer(Serializer):
    id = serializers.UUIDField()
    index = serializers.IntegerField()
    amount = serializers.IntegerField()
    due_date = serializers.DateField()


class InstallmentLineSerializer(Serializer):
    installment_id = serializers.UUIDField(source="charge.installment_id")
    amount = serializers.IntegerField(source="charge.amount")
    remaining_amount = serializers.IntegerField(source="charge.remaining_amount")
    status = serializers.ChoiceField(ChargeStatus.choices)
    claim_id = serializers.UUIDField(source="charge.open_claim_id", allow_null=True)


class ParticipantSerializer(ChildLineSerializer):
    installments = InstallmentLineSerializer(many=True)
    private_amount = serializers.IntegerField(allow_null=True)
    last_payment_method = serializers.ChoiceField(PaymentMethod.choices, allow_null=True)
    credit = serializers.IntegerField()


class ClassmateStatusSerializer(Serializer):
    name = serializers.CharField()
    status = serializers.ChoiceField(ChargeStatus.choices)


class LinkedEventSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()


class DueDetailSerializer(DueSerializer):
    event = LinkedEventSerializer(source="due.event", allow_null=True)
    version = serializers.IntegerField(source="due.version")
    installments = InstallmentSerializer(many=True)
    participants = ParticipantSerializer(many=True)
    classmates = ClassmateStatusSerializer(many=True)
    family_payments = PaymentSerializer(many=True)
