from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.serializers import Serializer
from skarbik.api.views import ClassView
from skarbik.classes.access import can_see_expenses
from skarbik.reports.balance import get_balance


class BalanceSerializer(Serializer):
    total = serializers.IntegerField()
    starting_budget = serializers.IntegerField()
    inflow = serializers.IntegerField()
    outflow = serializers.IntegerField()


class BalanceBreakdownSerializer(BalanceSerializer):
    payments = serializers.IntegerField()
    incomes = serializers.IntegerField()
    expenses = serializers.IntegerField()
    refunds = serializers.IntegerField()
    payouts = serializers.IntegerField()


class BalanceView(ClassView):
    access = {"GET": can_see_expenses}

    @extend_schema(responses=BalanceBreakdownSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        return Response(BalanceBreakdownSerializer(get_balance(self.membership.school_class)).data)


urlpatterns = [path("classes/<uuid:class_id>/balance", BalanceView.as_view())]
