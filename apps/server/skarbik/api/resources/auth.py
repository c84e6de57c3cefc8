from django.urls import path
from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.accounts.identity.types import Credential
from skarbik.accounts.models import AuthProvider, DeviceToken
from skarbik.accounts.services import sign_in
from skarbik.accounts.tokens import issue_token
from skarbik.api.fields import LineField
from skarbik.api.resources.me import UserSerializer
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.throttling import AtomicRateThrottle
from skarbik.api.views import ApiView, respond_no_content
from skarbik.realtime.publisher import disconnect_user


class GoogleCredentialSerializer(Serializer):
    identity_token = serializers.CharField(max_length=8192)


class AppleCredentialSerializer(GoogleCredentialSerializer):
    nonce = serializers.CharField(max_length=128)
    authorization_code = serializers.CharField(max_length=1024, required=False, allow_blank=True)
    display_name = LineField(max_length=200, required=False, allow_blank=True)


class SessionSerializer(Serializer):
    token = serializers.CharField()
    user = UserSerializer()


class SignInView(ApiView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = [AtomicRateThrottle]
    throttle_scope = "sign_in"

    def start_session(self, provider: AuthProvider, credential: Credential) -> Response:
        language = get_language_from_request(self.request)
        user = sign_in(provider=provider, credential=credential, language=language)
        return Response(SessionSerializer({"token": issue_token(user=user), "user": user}).data)


class AppleSignInView(SignInView):
    @extend_schema(request=AppleCredentialSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        credential = Credential(**parse_input(AppleCredentialSerializer, request.data))
        return self.start_session(AuthProvider.APPLE, credential)


class GoogleSignInView(SignInView):
    @extend_schema(request=GoogleCredentialSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        credential = Credential(**parse_input(GoogleCredentialSerializer, request.data))
        return self.start_session(AuthProvider.GOOGLE, credential)


class LogoutView(ApiView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        assert isinstance(request.auth, DeviceToken)
        request.auth.delete()
        disconnect_user(self.user.id)
        return respond_no_content()


urlpatterns = [
    path("auth/apple", AppleSignInView.as_view()),
    path("auth/google", GoogleSignInView.as_view()),
    path("auth/logout", LogoutView.as_view()),
]
