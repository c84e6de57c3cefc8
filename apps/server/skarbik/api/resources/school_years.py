from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.resources.reports import ChildArrearsSerializer, SchoolYearSerializer
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.billing.models import PaymentMethod
from skarbik.classes.access import can_see_dues, is_treasurer
from skarbik.classes.models import CLASS_LABEL_MAX_LENGTH, MAX_CHILD_COUNT
from skarbik.reports.next_year import get_next_year_preview
from skarbik.reports.school_years import list_school_years
from skarbik.reports.settlement import get_settlement
from skarbik.workflows.school_year import book_settlement, start_school_year

MAX_ID_COUNT = 500


class NextYearDueSerializer(Serializer):
    id = serializers.UUIDField(source="due.id")
    number = serializers.IntegerField(source="due.number")
    title = serializers.CharField(source="due.title")
    deadline = serializers.DateField(source="due.deadline")
    remaining_amount = serializers.IntegerField()
    unpaid_count = serializers.IntegerField()
    is_closing_suggested = serializers.BooleanField()


class NextYearPreviewSerializer(Serializer):
    version = serializers.IntegerField()
    school_year = serializers.CharField()
    suggested_label = serializers.CharField()
    balance = serializers.IntegerField()
    children = ChildArrearsSerializer(many=True)
    open_dues = NextYearDueSerializer(many=True)


class LeavingChildSerializer(Serializer):
    child_id = serializers.UUIDField()
    waived_installment_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_ID_COUNT, default=list
    )


class NextYearInputSerializer(Serializer):
    version = serializers.IntegerField()
    # Shadows `Field.label` only in the class body: the metaclass moves declared fields away.
    label = LineField(max_length=CLASS_LABEL_MAX_LENGTH)  # type: ignore[assignment]
    leaving_children = serializers.ListField(
        child=LeavingChildSerializer(), max_length=MAX_CHILD_COUNT, default=list
    )
    closed_due_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_ID_COUNT, default=list
    )


class SettlementLineSerializer(Serializer):
    child_id = serializers.UUIDField(source="child.id")
    child_name = serializers.CharField(source="child.name")
    refund_amount = serializers.IntegerField()
    payout_amount = serializers.IntegerField()


class SettlementSerializer(Serializer):
    fingerprint = serializers.CharField()
    balance = serializers.IntegerField()
    refund_total = serializers.IntegerField()
    payout_total = serializers.IntegerField()
    shortfall = serializers.IntegerField()
    refusal_message = serializers.CharField(allow_null=True)
    pending_payment_count = serializers.IntegerField()
    lines = SettlementLineSerializer(many=True)


class SettlementInputSerializer(Serializer):
    fingerprint = serializers.CharField(max_length=64)
    method = serializers.ChoiceField(PaymentMethod.choices)


class SchoolYearListView(ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(responses=SchoolYearSerializer(many=True))
    def get(self, request: Request, class_id: UUID) -> Response:
        years = list_school_years(self.membership.school_class)
        return Response(SchoolYearSerializer(years, many=True).data)


class NextYearView(ClassView):
    access = {"GET": is_treasurer, "POST": is_treasurer}

    @extend_schema(responses=NextYearPreviewSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        preview = get_next_year_preview(self.membership.school_class)
        return Response(NextYearPreviewSerializer(preview).data)

    @extend_schema(request=NextYearInputSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(NextYearInputSerializer, request.data)
        start_school_year(membership=self.membership, **values)
        return respond_no_content()


class SettlementView(ClassView):
    access = {"GET": is_treasurer, "POST": is_treasurer}

    @extend_schema(responses=SettlementSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        return Response(SettlementSerializer(get_settlement(self.membership.school_class)).data)

    @extend_schema(request=SettlementInputSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(SettlementInputSerializer, request.data)
        book_settlement(membership=self.membership, **values)
        return respond_no_content()


urlpatterns = [
    path("classes/<uuid:class_id>/school-years", SchoolYearListView.as_view()),
    path("classes/<uuid:class_id>/school-years/next", NextYearView.as_view()),
    path("classes/<uuid:class_id>/settlement", SettlementView.as_view()),
]
