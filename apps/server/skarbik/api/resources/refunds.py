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
from skarbik.billing.models import PaymentMethod, Refund, RefundKind
from skarbik.billing.models.payments import NOTE_MAX_LENGTH
from skarbik.billing.selectors.records import filter_refunds
from skarbik.billing.services.refunds import record_refund, void_refund
from skarbik.classes.access import is_treasurer


class RefundInputSerializer(Serializer):
    id = ClientIdField()
    child_id = serializers.UUIDField()
    kind = serializers.ChoiceField(RefundKind.choices, default=RefundKind.REFUND.value)
    amount = AmountField()
    date = DayField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    note = LineField(max_length=NOTE_MAX_LENGTH, required=False, allow_blank=True)


class RefundSerializer(Serializer):
    """Needs `membership` in its context: only treasurers read the free text."""

    id = serializers.UUIDField()
    child_id = serializers.UUIDField()
    child_name = serializers.CharField(source="child.name")
    kind = serializers.ChoiceField(RefundKind.choices)
    amount = serializers.IntegerField()
    date = serializers.DateField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    voided = serializers.BooleanField()
    note = serializers.SerializerMethodField()
    void_reason = serializers.SerializerMethodField()

    def get_note(self, refund: Refund) -> str:
        return refund.note if self.context["membership"].is_treasurer else ""

    def get_void_reason(self, refund: Refund) -> str:
        return refund.void_reason if self.context["membership"].is_treasurer else ""


class RefundPageSerializer(PageSerializer):
    results = RefundSerializer(many=True)


class RefundListView(ClassView):
    access = {"GET": is_treasurer, "POST": is_treasurer}

    @extend_schema(parameters=[PageQuerySerializer], responses=RefundPageSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        all_refunds = filter_refunds(membership=self.membership)
        refunds, next_cursor = paginate(all_refunds, request, ordering=("-date", "-created_at"))
        page = {"results": refunds, "next_cursor": next_cursor}
        return Response(RefundPageSerializer(page, context={"membership": self.membership}).data)

    @extend_schema(request=RefundInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(RefundInputSerializer, request.data)
        return respond_created(record_refund(membership=self.membership, **values).id)


class RefundVoidView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ReasonSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, refund_id: UUID) -> Response:
        values = parse_input(ReasonSerializer, request.data)
        void_refund(membership=self.membership, refund_id=refund_id, **values)
        return respond_no_content()


urlpatterns = [
    path("classes/<uuid:class_id>/refunds", RefundListView.as_view()),
    path("classes/<uuid:class_id>/refunds/<uuid:refund_id>/void", RefundVoidView.as_view()),
]
