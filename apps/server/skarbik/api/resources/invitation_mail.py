from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.idempotency import idempotent
from skarbik.api.resources.invitations import INVITATIONS_PATH
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.throttling import AtomicRateThrottle
from skarbik.api.views import ClassView, respond_no_content
from skarbik.classes.access import is_treasurer
from skarbik.notifications.mail import send_invitation_mail

ADDRESS_MAX_LENGTH = 254


class InvitationMailSerializer(Serializer):
    address = serializers.EmailField(max_length=ADDRESS_MAX_LENGTH)


class InvitationMailView(ClassView):
    access = {"POST": is_treasurer}
    throttle_classes = [AtomicRateThrottle]
    throttle_scope = "mail"

    @extend_schema(request=InvitationMailSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, invitation_id: UUID) -> Response:
        values = parse_input(InvitationMailSerializer, request.data)
        send_invitation_mail(membership=self.membership, invitation_id=invitation_id, **values)
        return respond_no_content()


urlpatterns = [path(f"{INVITATIONS_PATH}/<uuid:invitation_id>/mail", InvitationMailView.as_view())]
