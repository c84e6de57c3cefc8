from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import ReasonSerializer, Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.billing.models.payments import NOTE_MAX_LENGTH
from skarbik.billing.services.corrections import update_payment_note, void_payment
from skarbik.classes.access import is_treasurer


class PaymentNoteSerializer(Serializer):
    version = serializers.IntegerField()
    note = LineField(max_length=NOTE_MAX_LENGTH, allow_blank=True)


class PaymentNoteView(ClassView):
    access = {"PATCH": is_treasurer}

    @extend_schema(request=PaymentNoteSerializer, responses={204: None})
    @idempotent
    def patch(self, request: Request, class_id: UUID, payment_id: UUID) -> Response:
        values = parse_input(PaymentNoteSerializer, request.data)
        update_payment_note(membership=self.membership, payment_id=payment_id, **values)
        return respond_no_content()


class PaymentVoidView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ReasonSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, payment_id: UUID) -> Response:
        values = parse_input(ReasonSerializer, request.data)
        void_payment(membership=self.membership, payment_id=payment_id, **values)
        return respond_no_content()


PAYMENT_PATH = "classes/<uuid:class_id>/payments/<uuid:payment_id>"

urlpatterns = [
    path(PAYMENT_PATH, PaymentNoteView.as_view()),
    path(f"{PAYMENT_PATH}/void", PaymentVoidView.as_view()),
]
