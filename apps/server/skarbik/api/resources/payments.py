from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import AmountField, ClientIdField, DayField, LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.billing.models import DueStatus, Payment, PaymentMethod, PaymentState
from skarbik.billing.models.payments import NOTE_MAX_LENGTH
from skarbik.billing.selectors.unpaid import list_unpaid_installments
from skarbik.billing.services.payments import record_payments
from skarbik.classes.access import is_treasurer
from skarbik.classes.models import MAX_CHILD_COUNT

MAX_INSTALLMENTS_PER_PAYMENT = 200


class PaymentInputSerializer(Serializer):
    id = ClientIdField()
    child_id = serializers.UUIDField()
    installment_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_INSTALLMENTS_PER_PAYMENT
    )
    amount = AmountField()


class DatedPaymentsSerializer(Serializer):
    payments = serializers.ListField(
        child=PaymentInputSerializer(), min_length=1, max_length=MAX_CHILD_COUNT
    )
    date = DayField()


class PaymentBatchSerializer(DatedPaymentsSerializer):
    method = serializers.ChoiceField(PaymentMethod.choices)
    note = LineField(max_length=NOTE_MAX_LENGTH, required=False, allow_blank=True)


class PaymentSerializer(Serializer):
    """Needs `membership` in its context: only treasurers and the author read the free text."""

    id = serializers.UUIDField()
    child_id = serializers.UUIDField()
    amount = serializers.IntegerField()
    date = serializers.DateField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    state = serializers.ChoiceField(PaymentState.choices)
    claim_id = serializers.UUIDField(allow_null=True)
    version = serializers.IntegerField()
    is_own = serializers.SerializerMethodField()
    note = serializers.SerializerMethodField()
    reason = serializers.SerializerMethodField()

    def get_is_own(self, payment: Payment) -> bool:
        return bool(payment.created_by_id == self.context["membership"].user_id)

    def get_note(self, payment: Payment) -> str:
        return payment.note if self.can_read_text(payment) else ""

    def get_reason(self, payment: Payment) -> str:
        return payment.reason if self.can_read_text(payment) else ""

    def can_read_text(self, payment: Payment) -> bool:
        return self.context["membership"].is_treasurer or self.get_is_own(payment)


class InstallmentLabelSerializer(Serializer):
    id = serializers.UUIDField()
    index = serializers.IntegerField()
    due_date = serializers.DateField()
    due_id = serializers.UUIDField()
    due_number = serializers.IntegerField(source="due.number")
    due_title = serializers.CharField(source="due.title")
    due_status = serializers.ChoiceField(DueStatus.choices, source="due.status")
    installment_count = serializers.IntegerField(source="due.installment_count")


class DebtSerializer(Serializer):
    child_id = serializers.UUIDField()
    remaining_amount = serializers.IntegerField()
    claim_id = serializers.UUIDField(allow_null=True)


class UnpaidInstallmentSerializer(Serializer):
    installment = InstallmentLabelSerializer()
    debts = DebtSerializer(many=True)


class PaymentListView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=PaymentBatchSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(PaymentBatchSerializer, request.data)
        record_payments(membership=self.membership, **values)
        return respond_no_content()


class UnpaidInstallmentListView(ClassView):
    access = {"GET": is_treasurer}

    @extend_schema(responses=UnpaidInstallmentSerializer(many=True))
    def get(self, request: Request, class_id: UUID) -> Response:
        installments = list_unpaid_installments(membership=self.membership)
        return Response(UnpaidInstallmentSerializer(installments, many=True).data)


urlpatterns = [
    path("classes/<uuid:class_id>/payments", PaymentListView.as_view()),
    path("classes/<uuid:class_id>/unpaid-installments", UnpaidInstallmentListView.as_view()),
]
