from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.resources.payments import UnpaidInstallmentSerializer
from skarbik.api.views import ClassView, Serializer
from skarbik.classes.access import is_member
from skarbik.reports.dashboard import get_dashboard


class BalanceSerializer(Serializer):
    total = serializers.IntegerField()
    starting_budget = serializers.IntegerField()
    inflow = serializers.IntegerField()
    outflow = serializers.IntegerField()


class TreasurerOverviewSerializer(Serializer):
    outstanding_amount = serializers.IntegerField()
    claim_count = serializers.IntegerField(source="claims.count")
    claimed_amount = serializers.IntegerField(source="claims.amount")
    pending_link_count = serializers.IntegerField()
    has_dues = serializers.BooleanField()


class DashboardSerializer(Serializer):
    balance = BalanceSerializer(allow_null=True)
    treasurer = TreasurerOverviewSerializer(allow_null=True)
    family_installments = UnpaidInstallmentSerializer(many=True)


class DashboardView(ClassView):
    access = {"GET": is_member}

    @extend_schema(responses=DashboardSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        return Response(DashboardSerializer(get_dashboard(membership=self.membership)).data)


urlpatterns = [path("classes/<uuid:class_id>/dashboard", DashboardView.as_view())]
