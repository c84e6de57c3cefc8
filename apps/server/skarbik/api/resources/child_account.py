from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.resources.credits import CreditSerializer
from skarbik.api.resources.due_serializers import InstallmentLineSerializer
from skarbik.api.resources.payments import InstallmentLabelSerializer, PaymentSerializer
from skarbik.api.resources.refunds import RefundSerializer
from skarbik.api.serializers import Serializer
from skarbik.api.views import ClassView
from skarbik.billing.models import DueStatus
from skarbik.billing.selectors.child_account import (
    PAYMENT_ORDERING,
    filter_child_dues,
    filter_child_payments,
    get_child_account,
    get_visible_child,
    list_account_dues,
)
from skarbik.billing.status import ChargeStatus
from skarbik.classes.access import can_see_dues

RECENT_RECORD_COUNT = 10


class AccountSummarySerializer(CreditSerializer):
    transfer_label = serializers.CharField(source="child.transfer_label")
    version = serializers.IntegerField(source="child.version")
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
    allocations = AllocationSerializer(many=True, source="sorted_allocations")


class ChildAccountSerializer(Serializer):
    summary = AccountSummarySerializer(source="totals")
    owed_amount = serializers.IntegerField()
    dues = AccountDueSerializer(
        many=True, help_text=f"Every unpaid due, and the newest {RECENT_RECORD_COUNT} paid ones."
    )
    has_more_dues = serializers.BooleanField()
    payments = AccountPaymentSerializer(many=True, help_text=f"The newest {RECENT_RECORD_COUNT}.")
    has_more_payments = serializers.BooleanField()
    refunds = RefundSerializer(many=True)


class AccountDuePageSerializer(PageSerializer):
    results = AccountDueSerializer(many=True)


class AccountPaymentPageSerializer(PageSerializer):
    results = AccountPaymentSerializer(many=True)


class ChildAccountView(ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(responses=ChildAccountSerializer)
    def get(self, request: Request, class_id: UUID, child_id: UUID) -> Response:
        account = get_child_account(
            membership=self.membership, child_id=child_id, limit=RECENT_RECORD_COUNT
        )
        context = {"membership": self.membership}
        return Response(ChildAccountSerializer(account, context=context).data)


class ChildDueListView(ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(parameters=[PageQuerySerializer], responses=AccountDuePageSerializer)
    def get(self, request: Request, class_id: UUID, child_id: UUID) -> Response:
        child = get_visible_child(membership=self.membership, child_id=child_id)
        dues, next_cursor = paginate(filter_child_dues(child), request, ordering=("-number",))
        results = list_account_dues(child, [due.id for due in dues])
        page = {"results": results, "next_cursor": next_cursor}
        return Response(AccountDuePageSerializer(page).data)


class ChildPaymentListView(ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(parameters=[PageQuerySerializer], responses=AccountPaymentPageSerializer)
    def get(self, request: Request, class_id: UUID, child_id: UUID) -> Response:
        child = get_visible_child(membership=self.membership, child_id=child_id)
        all_payments = filter_child_payments(child)
        payments, next_cursor = paginate(all_payments, request, ordering=PAYMENT_ORDERING)
        page = {"results": payments, "next_cursor": next_cursor}
        context = {"membership": self.membership}
        return Response(AccountPaymentPageSerializer(page, context=context).data)


CHILD_PATH = "classes/<uuid:class_id>/children/<uuid:child_id>"

urlpatterns = [
    path(f"{CHILD_PATH}/account", ChildAccountView.as_view()),
    path(f"{CHILD_PATH}/dues", ChildDueListView.as_view()),
    path(f"{CHILD_PATH}/payments", ChildPaymentListView.as_view()),
]
