from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.accounts.models import DISPLAY_NAME_MAX_LENGTH
from skarbik.api.fields import ClientIdField, LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.resources.files import AttachmentSerializer
from skarbik.api.resources.payments import DatedPaymentsSerializer, InstallmentLabelSerializer
from skarbik.api.serializers import CreatedSerializer, Serializer, parse_input, parse_query
from skarbik.api.views import ClassView, respond_created, respond_no_content
from skarbik.billing.models import PaymentState
from skarbik.classes.access import can_see_dues, is_treasurer
from skarbik.handovers.models import HandoverState, ReceiptState
from skarbik.handovers.selectors import filter_handovers, get_handover
from skarbik.handovers.services import cancel_handover, confirm_handover, create_handover


class HandoverInputSerializer(DatedPaymentsSerializer):
    id = ClientIdField()
    giver_membership_id = serializers.UUIDField(required=False, allow_null=True)
    giver_name = LineField(max_length=DISPLAY_NAME_MAX_LENGTH, required=False, allow_blank=True)
    receiver_membership_id = serializers.UUIDField(required=False)


class HandoverQuerySerializer(PageQuerySerializer):
    state = serializers.ChoiceField(HandoverState.choices, required=False)
    child_id = serializers.UUIDField(required=False)
    due_id = serializers.UUIDField(required=False)


class HandoverPaymentSerializer(Serializer):
    id = serializers.UUIDField()
    child_id = serializers.UUIDField()
    child_name = serializers.CharField(source="child.name")
    amount = serializers.IntegerField()
    state = serializers.ChoiceField(PaymentState.choices)
    installments = InstallmentLabelSerializer(many=True, source="sorted_installments")


class HandoverSerializer(Serializer):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(HandoverState.choices)
    amount = serializers.IntegerField()
    date = serializers.DateField()
    giver_name = serializers.CharField()
    receiver_name = serializers.CharField(source="receiver.display_name")
    payments = HandoverPaymentSerializer(many=True, source="sorted_payments")
    receipt_number = serializers.CharField(allow_null=True)
    receipt_state = serializers.ChoiceField(ReceiptState.choices)
    receipt_file = AttachmentSerializer(allow_null=True)


class HandoverPageSerializer(PageSerializer):
    results = HandoverSerializer(many=True)


class HandoverListView(ClassView):
    access = {"GET": can_see_dues, "POST": is_treasurer}

    @extend_schema(parameters=[HandoverQuerySerializer], responses=HandoverPageSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        query = parse_query(HandoverQuerySerializer, request)
        query.pop("cursor", None)
        handovers = filter_handovers(membership=self.membership, **query)
        rows, next_cursor = paginate(handovers, request, ordering=("-date", "-created_at"))
        return Response(HandoverPageSerializer({"results": rows, "next_cursor": next_cursor}).data)

    @extend_schema(request=HandoverInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(HandoverInputSerializer, request.data)
        return respond_created(create_handover(membership=self.membership, **values).id)


class HandoverDetailView(ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(responses=HandoverSerializer)
    def get(self, request: Request, class_id: UUID, handover_id: UUID) -> Response:
        handover = get_handover(membership=self.membership, handover_id=handover_id)
        return Response(HandoverSerializer(handover).data)


class HandoverConfirmView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, handover_id: UUID) -> Response:
        confirm_handover(membership=self.membership, handover_id=handover_id)
        return respond_no_content()


class HandoverCancelView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, handover_id: UUID) -> Response:
        cancel_handover(membership=self.membership, handover_id=handover_id)
        return respond_no_content()


HANDOVERS_PATH = "classes/<uuid:class_id>/handovers"

urlpatterns = [
    path(HANDOVERS_PATH, HandoverListView.as_view()),
    path(f"{HANDOVERS_PATH}/<uuid:handover_id>", HandoverDetailView.as_view()),
    path(f"{HANDOVERS_PATH}/<uuid:handover_id>/confirm", HandoverConfirmView.as_view()),
    path(f"{HANDOVERS_PATH}/<uuid:handover_id>/cancel", HandoverCancelView.as_view()),
]
