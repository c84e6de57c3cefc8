from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import ClientIdField
from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import CreatedSerializer, Serializer, parse_input
from skarbik.api.throttling import AtomicRateThrottle
from skarbik.api.views import ApiView, ClassView, respond_created, respond_no_content
from skarbik.classes.access import is_treasurer
from skarbik.classes.models import MAX_CHILD_COUNT, Role
from skarbik.classes.selectors import (
    get_valid_invitation,
    list_invitations,
    list_selectable_children,
)
from skarbik.classes.services.invitations import create_invitation, revoke_invitation
from skarbik.workflows.join_class import join_class

MAX_VALID_DAY_COUNT = 60


class InvitationInputSerializer(Serializer):
    id = ClientIdField()
    role = serializers.ChoiceField(Role.choices)
    child_id = serializers.UUIDField(required=False, allow_null=True)
    valid_day_count = serializers.IntegerField(
        min_value=1, max_value=MAX_VALID_DAY_COUNT, required=False
    )


class InvitationSerializer(Serializer):
    id = serializers.UUIDField()
    code = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    child_name = serializers.CharField(source="child.name", allow_null=True)
    expires_at = serializers.DateTimeField()
    uses_left = serializers.IntegerField()


class InvitationCodeSerializer(Serializer):
    code = serializers.CharField(max_length=20)


class JoinInputSerializer(InvitationCodeSerializer):
    child_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_CHILD_COUNT, required=False
    )


class ChildNameSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class InvitationPreviewSerializer(Serializer):
    school = serializers.CharField(source="invitation.school_class.school")
    label = serializers.CharField(source="invitation.school_class.label")  # type: ignore[assignment]
    school_year = serializers.CharField(source="invitation.school_class.school_year")
    role = serializers.ChoiceField(Role.choices, source="invitation.role")
    child_name = serializers.CharField(source="invitation.child.name", allow_null=True)
    children = ChildNameSerializer(many=True)


class InvitationListView(ClassView):
    access = {"GET": is_treasurer, "POST": is_treasurer}

    @extend_schema(responses=InvitationSerializer(many=True))
    def get(self, request: Request, class_id: UUID) -> Response:
        invitations = list_invitations(membership=self.membership)
        return Response(InvitationSerializer(invitations, many=True).data)

    @extend_schema(request=InvitationInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(InvitationInputSerializer, request.data)
        return respond_created(create_invitation(membership=self.membership, **values).id)


class InvitationDetailView(ClassView):
    access = {"DELETE": is_treasurer}

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, class_id: UUID, invitation_id: UUID) -> Response:
        revoke_invitation(membership=self.membership, invitation_id=invitation_id)
        return respond_no_content()


class InvitationCodeView(ApiView):
    """Codes travel in the body, which keeps them out of access logs."""

    throttle_classes = [AtomicRateThrottle]
    throttle_scope = "invitation_code"


class InvitationPreviewView(InvitationCodeView):
    @extend_schema(request=InvitationCodeSerializer, responses=InvitationPreviewSerializer)
    def post(self, request: Request) -> Response:
        invitation = get_valid_invitation(**parse_input(InvitationCodeSerializer, request.data))
        preview = {"invitation": invitation, "children": list_selectable_children(invitation)}
        return Response(InvitationPreviewSerializer(preview).data)


class InvitationAcceptanceView(InvitationCodeView):
    @extend_schema(request=JoinInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        membership = join_class(user=self.user, **parse_input(JoinInputSerializer, request.data))
        return respond_created(membership.school_class_id)


INVITATIONS_PATH = "classes/<uuid:class_id>/invitations"

urlpatterns = [
    path(INVITATIONS_PATH, InvitationListView.as_view()),
    path(f"{INVITATIONS_PATH}/<uuid:invitation_id>", InvitationDetailView.as_view()),
    path("invitations/preview", InvitationPreviewView.as_view()),
    path("invitations/accept", InvitationAcceptanceView.as_view()),
]
