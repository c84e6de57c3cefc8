from django.utils.translation import gettext as _
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from skarbik.accounts.models import DeviceToken, User
from skarbik.accounts.tokens import authenticate_token


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device_token = authenticate_token(key)
        if device_token is None:
            raise AuthenticationFailed(_("Your session has ended. Sign in again."))
        return device_token.user, device_token
