from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import AmountField, ClientIdField, DayField, LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.resources.payments import DatedPaymentsSerializer, InstallmentLabelSerializer
from skarbik.api.serializers import CreatedSerializer, ReasonSerializer, Serializer, parse_input
from skarbik.api.views import ClassView, respond_created, respond_no_content
from skarbik.billing.models.payments import TRANSFER_TITLE_MAX_LENGTH
from skarbik.billing.selectors.claims import list_open_claims
from skarbik.billing.services.claims import (
    confirm_claim,
    create_claim,
    reject_claim,
    withdraw_claim,
)
from skarbik.classes.access import can_see_dues, is_treasurer
from skarbik.classes.models import MAX_CHILD_COUNT


class ClaimInputSerializer(DatedPaymentsSerializer):
    id = ClientIdField()
    transfer_title = LineField(
        max_length=TRANSFER_TITLE_MAX_LENGTH, required=False, allow_blank=True
    )


class CorrectionSerializer(Serializer):
    payment_id = serializers.UUIDField()
    amount = AmountField()


class ClaimConfirmationSerializer(Serializer):
    date = DayField(required=False)
    corrections = serializers.ListField(
        child=CorrectionSerializer(), max_length=MAX_CHILD_COUNT, required=False
    )


class ClaimedPaymentSerializer(Serializer):
    id = serializers.UUIDField(source="payment.id")
    child_id = serializers.UUIDField(source="payment.child_id")
    child_name = serializers.CharField(source="payment.child.name")
    amount = serializers.IntegerField(source="payment.amount")
    date = serializers.DateField(source="payment.date")
    installments = InstallmentLabelSerializer(many=True)


class ClaimSerializer(Serializer):
    id = serializers.UUIDField(source="claim.id")
    transfer_title = serializers.CharField(source="claim.transfer_title")
    claimant_name = serializers.CharField(source="claim.created_by.display_name")
    payments = ClaimedPaymentSerializer(many=True)


class ClaimListView(ClassView):
    access = {"GET": can_see_dues, "POST": can_see_dues}

    @extend_schema(responses=ClaimSerializer(many=True))
    def get(self, request: Request, class_id: UUID) -> Response:
        claims = list_open_claims(membership=self.membership)
        return Response(ClaimSerializer(claims, many=True).data)

    @extend_schema(request=ClaimInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(ClaimInputSerializer, request.data)
        return respond_created(create_claim(membership=self.membership, **values).id)


class ClaimConfirmationView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ClaimConfirmationSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, claim_id: UUID) -> Response:
        values = parse_input(ClaimConfirmationSerializer, request.data)
        confirm_claim(membership=self.membership, claim_id=claim_id, **values)
        return respond_no_content()


class ClaimRejectionView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ReasonSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, claim_id: UUID) -> Response:
        values = parse_input(ReasonSerializer, request.data)
        reject_claim(membership=self.membership, claim_id=claim_id, **values)
        return respond_no_content()


class ClaimWithdrawalView(ClassView):
    access = {"POST": can_see_dues}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, claim_id: UUID) -> Response:
        withdraw_claim(membership=self.membership, claim_id=claim_id)
        return respond_no_content()


CLAIMS_PATH = "classes/<uuid:class_id>/claims"

urlpatterns = [
    path(CLAIMS_PATH, ClaimListView.as_view()),
    path(f"{CLAIMS_PATH}/<uuid:claim_id>/confirm", ClaimConfirmationView.as_view()),
    path(f"{CLAIMS_PATH}/<uuid:claim_id>/reject", ClaimRejectionView.as_view()),
    path(f"{CLAIMS_PATH}/<uuid:claim_id>/withdraw", ClaimWithdrawalView.as_view()),
]
