from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.resources.credits import CreditSerializer
from skarbik.api.resources.due_serializers import InstallmentLineSerializer
from skarbik.api.resources.payments import InstallmentLabelSerializer, PaymentSerializer
from skarbik.api.resources.refunds import RefundSerializer
from skarbik.api.serializers import Serializer
from skarbik.api.views import ClassView
from skarbik.billing.models import DueStatus
from skarbik.billing.selectors.child_account import get_child_account
from skarbik.billing.status import ChargeStatus
from skarbik.classes.access import can_see_dues


class AccountSummarySerializer(CreditSerializer):
    transfer_label = serializers.CharField(source="child.transfer_label")
    paid_amount = serializers.IntegerField()
    refunded_amount = serializers.IntegerField()


class AccountInstallmentSerializer(InstallmentLineSerializer):
    index = serializers.IntegerField(source="charge.installment.index")
    due_date = serializers.DateField(source="charge.installment.due_date")


class AccountDueSerializer(Serializer):
    id = serializers.UUIDField(source="due.id")
    number = serializers.IntegerField(source="due.number")
    title = serializers.CharField(source="due.title")
    deadline = serializers.DateField(source="due.deadline")
    due_status = serializers.ChoiceField(DueStatus.choices, source="due.status")
    status = serializers.ChoiceField(ChargeStatus.choices, source="line.status")
    amount = serializers.IntegerField(source="line.amount")
    remaining_amount = serializers.IntegerField(source="line.remaining_amount")
    claimed_amount = serializers.IntegerField(source="line.claimed_amount")
    installments = AccountInstallmentSerializer(many=True)


class AllocationSerializer(Serializer):
    installment = InstallmentLabelSerializer()
    amount = serializers.IntegerField()


class AccountPaymentSerializer(PaymentSerializer):
    allocations = AllocationSerializer(many=True)


class ChildAccountSerializer(Serializer):
    summary = AccountSummarySerializer(source="totals")
    owed_amount = serializers.IntegerField()
    dues = AccountDueSerializer(many=True)
    payments = AccountPaymentSerializer(many=True)
    refunds = RefundSerializer(many=True)


class ChildAccountView(ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(responses=ChildAccountSerializer)
    def get(self, request: Request, class_id: UUID, child_id: UUID) -> Response:
        account = get_child_account(membership=self.membership, child_id=child_id)
        context = {"membership": self.membership}
        return Response(ChildAccountSerializer(account, context=context).data)


urlpatterns = [
    path("classes/<uuid:class_id>/children/<uuid:child_id>/account", ChildAccountView.as_view())
]
