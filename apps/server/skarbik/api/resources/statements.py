from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import AmountField, ClientIdField, DayField, LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.resources.claims import CorrectionSerializer
from skarbik.api.resources.payments import PaymentInputSerializer
from skarbik.api.serializers import ReasonSerializer, Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.billing.models.incomes import INCOME_TITLE_MAX_LENGTH
from skarbik.classes.access import is_treasurer
from skarbik.classes.models import MAX_CHILD_COUNT
from skarbik.statements.fingerprints import FINGERPRINT_LENGTH
from skarbik.statements.models import SENDER_NAME_MAX_LENGTH, BookingKind
from skarbik.statements.selectors import filter_statement_imports
from skarbik.statements.services.imports import import_statement, undo_import

# This many transfers, each for three installments, fit the JSON body limit.
MAX_TRANSFER_COUNT = 500
REQUIRED_FIELD_BY_KIND = {
    BookingKind.PAYMENT: "payments",
    BookingKind.CLAIM: "claim_id",
    BookingKind.LINK: "payment_ids",
    BookingKind.INCOME: "income_title",
}


class TransferBookingSerializer(Serializer):
    fingerprint = serializers.RegexField(rf"^[0-9a-f]{{{FINGERPRINT_LENGTH}}}$")
    date = DayField()
    amount = AmountField()
    sender_name = LineField(max_length=SENDER_NAME_MAX_LENGTH, required=False, allow_blank=True)
    kind = serializers.ChoiceField(BookingKind.choices)
    payments = serializers.ListField(
        child=PaymentInputSerializer(), min_length=1, max_length=MAX_CHILD_COUNT, required=False
    )
    claim_id = serializers.UUIDField(required=False)
    corrections = serializers.ListField(
        child=CorrectionSerializer(), max_length=MAX_CHILD_COUNT, required=False
    )
    payment_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_CHILD_COUNT, required=False
    )
    income_title = LineField(max_length=INCOME_TITLE_MAX_LENGTH, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        field_name = REQUIRED_FIELD_BY_KIND[attrs["kind"]]
        if field_name not in attrs:
            raise serializers.ValidationError({field_name: self.error_messages["required"]})
        return attrs


class StatementImportInputSerializer(Serializer):
    id = ClientIdField()
    transfers = serializers.ListField(
        child=TransferBookingSerializer(), min_length=1, max_length=MAX_TRANSFER_COUNT
    )


class StatementImportResultSerializer(Serializer):
    id = serializers.UUIDField()
    booked_count = serializers.IntegerField()
    booked_amount = serializers.IntegerField()
    linked_count = serializers.IntegerField()


class StatementImportSerializer(StatementImportResultSerializer):
    created_at = serializers.DateTimeField()
    created_by_name = serializers.CharField(source="created_by.display_name")
    first_date = serializers.DateField()
    last_date = serializers.DateField()
    undone = serializers.BooleanField()
    undo_reason = serializers.CharField()


class StatementImportPageSerializer(PageSerializer):
    results = StatementImportSerializer(many=True)


class StatementListView(ClassView):
    access = {"GET": is_treasurer, "POST": is_treasurer}

    @extend_schema(parameters=[PageQuerySerializer], responses=StatementImportPageSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        imports = filter_statement_imports(membership=self.membership)
        results, next_cursor = paginate(imports, request, ordering=("-created_at", "id"))
        page = {"results": results, "next_cursor": next_cursor}
        return Response(StatementImportPageSerializer(page).data)

    @extend_schema(
        request=StatementImportInputSerializer, responses={201: StatementImportResultSerializer}
    )
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(StatementImportInputSerializer, request.data)
        statement_import = import_statement(membership=self.membership, **values)
        result = StatementImportResultSerializer(statement_import).data
        return Response(result, status=status.HTTP_201_CREATED)


class StatementUndoView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ReasonSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, statement_id: UUID) -> Response:
        values = parse_input(ReasonSerializer, request.data)
        undo_import(membership=self.membership, statement_id=statement_id, **values)
        return respond_no_content()


urlpatterns = [
    path("classes/<uuid:class_id>/statements", StatementListView.as_view()),
    path(
        "classes/<uuid:class_id>/statements/<uuid:statement_id>/undo", StatementUndoView.as_view()
    ),
]
