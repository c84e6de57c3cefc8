from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.resources.balance import BalanceSerializer
from skarbik.api.resources.event_serializers import EventSummarySerializer
from skarbik.api.resources.payments import UnpaidInstallmentSerializer
from skarbik.api.serializers import Serializer
from skarbik.api.views import ClassView
from skarbik.classes.access import is_member
from skarbik.reports.dashboard import get_dashboard


class BilledWithdrawalSerializer(Serializer):
    event_id = serializers.UUIDField()
    event_title = serializers.CharField(source="event.title")
    due_id = serializers.UUIDField(source="event.linked_due_id")
    child_id = serializers.UUIDField()
    child_name = serializers.CharField(source="child.name")


class TreasurerOverviewSerializer(Serializer):
    outstanding_amount = serializers.IntegerField()
    claim_count = serializers.IntegerField()
    claimed_amount = serializers.IntegerField()
    pending_link_count = serializers.IntegerField()
    has_dues = serializers.BooleanField()
    member_count = serializers.IntegerField()
    child_count = serializers.IntegerField()
    billed_withdrawals = BilledWithdrawalSerializer(many=True)


class FamilyCreditSerializer(Serializer):
    child_id = serializers.UUIDField(source="child.id")
    child_name = serializers.CharField(source="child.name")
    amount = serializers.IntegerField(source="credit")
    to_refund = serializers.BooleanField()


class LatestAnnouncementSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    author_name = serializers.CharField(source="author.display_name")
    created_at = serializers.DateTimeField()
    comment_count = serializers.IntegerField()


class DashboardSerializer(Serializer):
    balance = BalanceSerializer(allow_null=True)
    treasurer = TreasurerOverviewSerializer(allow_null=True)
    family_installments = UnpaidInstallmentSerializer(many=True)
    family_credits = FamilyCreditSerializer(many=True)
    next_events = EventSummarySerializer(many=True)
    latest_announcement = LatestAnnouncementSerializer(allow_null=True)
    unread_notification_count = serializers.IntegerField()


class DashboardView(ClassView):
    access = {"GET": is_member}

    @extend_schema(responses=DashboardSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        return Response(DashboardSerializer(get_dashboard(membership=self.membership)).data)


urlpatterns = [path("classes/<uuid:class_id>/dashboard", DashboardView.as_view())]
