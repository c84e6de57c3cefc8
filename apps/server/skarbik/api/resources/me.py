from django.conf import settings
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.accounts.models import DISPLAY_NAME_MAX_LENGTH, AuthProvider
from skarbik.accounts.services import update_profile
from skarbik.api.fields import LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ApiView, respond_no_content
from skarbik.classes.models import Role
from skarbik.classes.selectors import list_sole_treasurer_classes
from skarbik.workflows.delete_account import delete_account


class UserSerializer(Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    email = serializers.CharField()
    auth_provider = serializers.ChoiceField(AuthProvider.choices)
    language = serializers.ChoiceField(settings.LANGUAGES)


class ProfileUpdateSerializer(Serializer):
    display_name = LineField(max_length=DISPLAY_NAME_MAX_LENGTH, required=False)
    language = serializers.ChoiceField(settings.LANGUAGES, required=False)


class SuccessorCandidateSerializer(Serializer):
    membership_id = serializers.UUIDField(source="id")
    display_name = serializers.CharField(source="user.display_name")
    role = serializers.ChoiceField(Role.choices)


class DeletionBlockerSerializer(Serializer):
    class_id = serializers.UUIDField(source="id")
    school = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    candidates = SuccessorCandidateSerializer(many=True, source="other_members")


class MeView(ApiView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(self.user).data)

    @extend_schema(request=ProfileUpdateSerializer, responses={204: None})
    @idempotent
    def patch(self, request: Request) -> Response:
        update_profile(user=self.user, **parse_input(ProfileUpdateSerializer, request.data))
        return respond_no_content()

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=self.user)
        return respond_no_content()


class DeletionBlockerListView(ApiView):
    """The classes that need another treasurer, or deletion, before the account can be deleted."""

    @extend_schema(responses=DeletionBlockerSerializer(many=True))
    def get(self, request: Request) -> Response:
        school_classes = list_sole_treasurer_classes(user=self.user)
        return Response(DeletionBlockerSerializer(school_classes, many=True).data)


urlpatterns = [
    path("me", MeView.as_view()),
    path("me/deletion-blockers", DeletionBlockerListView.as_view()),
]
