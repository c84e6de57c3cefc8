from uuid import UUID

from django.urls import path
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.throttling import AtomicRateThrottle
from skarbik.api.views import ClassView
from skarbik.classes.access import is_treasurer
from skarbik.statements.matching.types import Caveat, Confidence, ProposalKind, Reason
from skarbik.statements.selectors import preview_statement


class StatementUploadSerializer(Serializer):
    # The reader refuses an empty file with its own message.
    file = serializers.FileField(allow_empty_file=True)


class ProposedInstallmentSerializer(Serializer):
    id = serializers.UUIDField()
    index = serializers.IntegerField()
    due_date = serializers.DateField()
    due_id = serializers.UUIDField()
    due_number = serializers.IntegerField()
    due_title = serializers.CharField()
    installment_count = serializers.IntegerField()


class ProposedShareSerializer(Serializer):
    child_id = serializers.UUIDField(source="child.id")
    child_name = serializers.CharField(source="child.name")
    installments = ProposedInstallmentSerializer(many=True)
    amount = serializers.IntegerField()
    credit_amount = serializers.IntegerField()
    payment_id = serializers.UUIDField(allow_null=True)


class ProposedRecordSerializer(Serializer):
    """The claim to confirm or the payments to link to, as they stand in the ledger."""

    claim_id = serializers.UUIDField(source="open_claim_id", allow_null=True)
    date = serializers.DateField()
    amount = serializers.IntegerField()


class ProposalSerializer(Serializer):
    confidence = serializers.ChoiceField([item.value for item in Confidence])
    reason = serializers.ChoiceField([item.value for item in Reason])
    caveat = serializers.ChoiceField([item.value for item in Caveat], allow_null=True)
    kind = serializers.ChoiceField([item.value for item in ProposalKind], allow_null=True)
    shares = ProposedShareSerializer(many=True)
    record = ProposedRecordSerializer(allow_null=True)


class ProposedTransferSerializer(Serializer):
    fingerprint = serializers.CharField()
    date = serializers.DateField(source="transfer.date")
    amount = serializers.IntegerField(source="transfer.amount")
    sender_name = serializers.CharField()
    title = serializers.CharField(source="transfer.title")
    proposal = ProposalSerializer()


class StatementPreviewSerializer(Serializer):
    transfers = ProposedTransferSerializer(many=True)
    already_imported_count = serializers.IntegerField()
    outgoing_count = serializers.IntegerField(source="statement.outgoing_count")
    pending_count = serializers.IntegerField(source="statement.pending_count")
    foreign_currency_count = serializers.IntegerField(source="statement.foreign_currency_count")


class StatementPreviewView(ClassView):
    access = {"POST": is_treasurer}
    parser_classes = [CamelCaseMultiPartParser]
    throttle_classes = [AtomicRateThrottle]
    throttle_scope = "upload"

    # Not @idempotent: it writes nothing, and a stored response would keep the statement's text.
    @extend_schema(request=StatementUploadSerializer, responses=StatementPreviewSerializer)
    def post(self, request: Request, class_id: UUID) -> Response:
        file = parse_input(StatementUploadSerializer, request.data)["file"]
        preview = preview_statement(membership=self.membership, data=file.read())
        return Response(StatementPreviewSerializer(preview).data)


urlpatterns = [path("classes/<uuid:class_id>/statements/preview", StatementPreviewView.as_view())]
