from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import ClientIdField
from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.classes.access import can_see_dues, is_member, is_treasurer
from skarbik.classes.models import MAX_CHILD_COUNT
from skarbik.events.models import AttendanceAnswer
from skarbik.events.services.attendance import set_attendance
from skarbik.events.services.registrations import (
    confirm_registrations,
    decline_registration,
    sign_up_children,
    withdraw_registration,
)


class RegistrationInputSerializer(Serializer):
    id = ClientIdField()
    child_id = serializers.UUIDField()


class SignUpSerializer(Serializer):
    registrations = serializers.ListField(
        child=RegistrationInputSerializer(), min_length=1, max_length=MAX_CHILD_COUNT
    )


class RegistrationConfirmationSerializer(Serializer):
    registration_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_CHILD_COUNT
    )


class AttendanceSerializer(Serializer):
    answer = serializers.ChoiceField(AttendanceAnswer.choices)


class RegistrationListView(ClassView):
    access = {"POST": can_see_dues}

    @extend_schema(request=SignUpSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, event_id: UUID) -> Response:
        values = parse_input(SignUpSerializer, request.data)
        sign_up_children(membership=self.membership, event_id=event_id, **values)
        return respond_no_content()


class RegistrationConfirmationView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=RegistrationConfirmationSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, event_id: UUID) -> Response:
        values = parse_input(RegistrationConfirmationSerializer, request.data)
        confirm_registrations(membership=self.membership, event_id=event_id, **values)
        return respond_no_content()


class RegistrationDeclineView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(
        self, request: Request, class_id: UUID, event_id: UUID, registration_id: UUID
    ) -> Response:
        decline_registration(
            membership=self.membership, event_id=event_id, registration_id=registration_id
        )
        return respond_no_content()


class RegistrationWithdrawalView(ClassView):
    access = {"POST": can_see_dues}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(
        self, request: Request, class_id: UUID, event_id: UUID, registration_id: UUID
    ) -> Response:
        withdraw_registration(
            membership=self.membership, event_id=event_id, registration_id=registration_id
        )
        return respond_no_content()


class AttendanceView(ClassView):
    access = {"POST": is_member}

    @extend_schema(request=AttendanceSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, event_id: UUID) -> Response:
        values = parse_input(AttendanceSerializer, request.data)
        set_attendance(membership=self.membership, event_id=event_id, **values)
        return respond_no_content()


EVENT_PATH = "classes/<uuid:class_id>/events/<uuid:event_id>"
REGISTRATION_PATH = f"{EVENT_PATH}/registrations/<uuid:registration_id>"

urlpatterns = [
    path(f"{EVENT_PATH}/registrations", RegistrationListView.as_view()),
    path(f"{EVENT_PATH}/registrations/confirm", RegistrationConfirmationView.as_view()),
    path(f"{REGISTRATION_PATH}/decline", RegistrationDeclineView.as_view()),
    path(f"{REGISTRATION_PATH}/withdraw", RegistrationWithdrawalView.as_view()),
    path(f"{EVENT_PATH}/attendance", AttendanceView.as_view()),
]
