from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.classes.access import is_member, is_treasurer
from skarbik.classes.models import Role
from skarbik.classes.selectors import list_members
from skarbik.workflows.members import change_role, leave_class, remove_member


class MemberChildLinkSerializer(Serializer):
    id = serializers.UUIDField()
    child_id = serializers.UUIDField()
    child_name = serializers.CharField(source="child.name")
    approved = serializers.BooleanField()


class MemberSerializer(Serializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    display_name = serializers.CharField(source="user.display_name")
    role = serializers.ChoiceField(Role.choices)
    joined_at = serializers.DateTimeField(source="created_at")
    child_links = MemberChildLinkSerializer(many=True, source="sorted_links")


class MemberUpdateSerializer(Serializer):
    role = serializers.ChoiceField(Role.choices)


class MemberListView(ClassView):
    access = {"GET": is_treasurer}

    @extend_schema(responses=MemberSerializer(many=True))
    def get(self, request: Request, class_id: UUID) -> Response:
        return Response(MemberSerializer(list_members(membership=self.membership), many=True).data)


class MemberDetailView(ClassView):
    access = {"PATCH": is_treasurer, "DELETE": is_treasurer}

    @extend_schema(request=MemberUpdateSerializer, responses={204: None})
    @idempotent
    def patch(self, request: Request, class_id: UUID, membership_id: UUID) -> Response:
        values = parse_input(MemberUpdateSerializer, request.data)
        change_role(membership=self.membership, membership_id=membership_id, **values)
        return respond_no_content()

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, class_id: UUID, membership_id: UUID) -> Response:
        remove_member(membership=self.membership, membership_id=membership_id)
        return respond_no_content()


class LeaveClassView(ClassView):
    access = {"POST": is_member}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        leave_class(membership=self.membership)
        return respond_no_content()


urlpatterns = [
    path("classes/<uuid:class_id>/members", MemberListView.as_view()),
    path("classes/<uuid:class_id>/members/<uuid:membership_id>", MemberDetailView.as_view()),
    path("classes/<uuid:class_id>/leave", LeaveClassView.as_view()),
]
