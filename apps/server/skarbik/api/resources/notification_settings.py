from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.accounts.models import DeviceToken
from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ApiView, respond_no_content
from skarbik.notifications.models import PUSH_TOKEN_MAX_LENGTH, NotificationGroup, PushPlatform
from skarbik.notifications.preferences import list_preferences, update_preference
from skarbik.notifications.push import get_push_gateway


class NotificationPreferenceSerializer(Serializer):
    group = serializers.ChoiceField(NotificationGroup.choices)
    push = serializers.BooleanField()
    mail = serializers.BooleanField()


class NotificationPreferenceUpdateSerializer(Serializer):
    group = serializers.ChoiceField(NotificationGroup.choices)
    push = serializers.BooleanField(required=False)
    mail = serializers.BooleanField(required=False)


class PushTokenSerializer(Serializer):
    token = serializers.CharField(max_length=PUSH_TOKEN_MAX_LENGTH)
    platform = serializers.ChoiceField(PushPlatform.choices)


class NotificationPreferenceView(ApiView):
    @extend_schema(responses=NotificationPreferenceSerializer(many=True))
    def get(self, request: Request) -> Response:
        preferences = list_preferences(user=self.user)
        return Response(NotificationPreferenceSerializer(preferences, many=True).data)

    @extend_schema(request=NotificationPreferenceUpdateSerializer, responses={204: None})
    @idempotent
    def patch(self, request: Request) -> Response:
        values = parse_input(NotificationPreferenceUpdateSerializer, request.data)
        update_preference(user=self.user, **values)
        return respond_no_content()


class PushTokenView(ApiView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    @idempotent
    def put(self, request: Request) -> Response:
        assert isinstance(request.auth, DeviceToken)
        values = parse_input(PushTokenSerializer, request.data)
        get_push_gateway().register(device_token=request.auth, **values)
        return respond_no_content()


urlpatterns = [
    path("me/notification-preferences", NotificationPreferenceView.as_view()),
    path("me/push-token", PushTokenView.as_view()),
]
