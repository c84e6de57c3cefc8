from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import AmountField
from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.billing.services.participants import (
    add_participants,
    remove_participant,
    set_private_amount,
)
from skarbik.classes.access import is_treasurer
from skarbik.classes.models import MAX_CHILD_COUNT


class ParticipantsInputSerializer(Serializer):
    child_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_CHILD_COUNT
    )


class ParticipantRemovalSerializer(Serializer):
    confirmed = serializers.BooleanField(default=False)


class PrivateAmountSerializer(Serializer):
    amount = AmountField(min_value=0, allow_null=True)


class ParticipantListView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ParticipantsInputSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        values = parse_input(ParticipantsInputSerializer, request.data)
        add_participants(membership=self.membership, due_id=due_id, **values)
        return respond_no_content()


class ParticipantRemovalView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ParticipantRemovalSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, due_id: UUID, child_id: UUID) -> Response:
        values = parse_input(ParticipantRemovalSerializer, request.data)
        remove_participant(membership=self.membership, due_id=due_id, child_id=child_id, **values)
        return respond_no_content()


class PrivateAmountView(ClassView):
    access = {"PUT": is_treasurer}

    @extend_schema(request=PrivateAmountSerializer, responses={204: None})
    @idempotent
    def put(self, request: Request, class_id: UUID, due_id: UUID, child_id: UUID) -> Response:
        values = parse_input(PrivateAmountSerializer, request.data)
        set_private_amount(membership=self.membership, due_id=due_id, child_id=child_id, **values)
        return respond_no_content()


PARTICIPANTS_PATH = "classes/<uuid:class_id>/dues/<uuid:due_id>/participants"

urlpatterns = [
    path(PARTICIPANTS_PATH, ParticipantListView.as_view()),
    path(f"{PARTICIPANTS_PATH}/<uuid:child_id>/remove", ParticipantRemovalView.as_view()),
    path(f"{PARTICIPANTS_PATH}/<uuid:child_id>/amount", PrivateAmountView.as_view()),
]
