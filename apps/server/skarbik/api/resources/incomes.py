from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import AmountField, ClientIdField, DayField, LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.serializers import CreatedSerializer, ReasonSerializer, Serializer, parse_input
from skarbik.api.views import ClassView, respond_created, respond_no_content
from skarbik.billing.models.incomes import INCOME_TITLE_MAX_LENGTH
from skarbik.billing.selectors.records import filter_incomes
from skarbik.billing.services.incomes import record_income, void_income
from skarbik.classes.access import is_treasurer


class IncomeInputSerializer(Serializer):
    id = ClientIdField()
    title = LineField(max_length=INCOME_TITLE_MAX_LENGTH)
    amount = AmountField()
    date = DayField()


class IncomeSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    amount = serializers.IntegerField()
    date = serializers.DateField()
    voided = serializers.BooleanField()
    void_reason = serializers.CharField()


class IncomePageSerializer(PageSerializer):
    results = IncomeSerializer(many=True)


class IncomeListView(ClassView):
    access = {"GET": is_treasurer, "POST": is_treasurer}

    @extend_schema(parameters=[PageQuerySerializer], responses=IncomePageSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        all_incomes = filter_incomes(membership=self.membership)
        incomes, next_cursor = paginate(all_incomes, request, ordering=("-date", "-created_at"))
        return Response(IncomePageSerializer({"results": incomes, "next_cursor": next_cursor}).data)

    @extend_schema(request=IncomeInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(IncomeInputSerializer, request.data)
        return respond_created(record_income(membership=self.membership, **values).id)


class IncomeVoidView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ReasonSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, income_id: UUID) -> Response:
        values = parse_input(ReasonSerializer, request.data)
        void_income(membership=self.membership, income_id=income_id, **values)
        return respond_no_content()


urlpatterns = [
    path("classes/<uuid:class_id>/incomes", IncomeListView.as_view()),
    path("classes/<uuid:class_id>/incomes/<uuid:income_id>/void", IncomeVoidView.as_view()),
]
