from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from django.utils.translation import gettext as _

from skarbik.accounts.models import AuthProvider
from skarbik.common.errors import UnauthenticatedError, UnavailableError

PROVIDER_TIMEOUT_SECONDS = 3
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True, kw_only=True)
class Credential:
    """What a sign-in button returned. Only Apple has the last three values."""

    identity_token: str
    nonce: str = ""
    authorization_code: str = ""
    display_name: str = ""


@dataclass(frozen=True, kw_only=True)
class Identity:
    provider: AuthProvider
    subject: str
    display_name: str
    verified_email: str
    apple_refresh_token: str = ""


def get_verified_email(claims: Mapping[str, Any]) -> str:
    """The `email_verified` claim is a boolean or a string."""
    return str(claims.get("email", "")) if claims.get("email_verified") in (True, "true") else ""


class InvalidIdentityTokenError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("invalid_identity_token", _("We could not sign you in. Try again."))


class ProviderUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(
            "provider_unavailable", _("Sign-in is unavailable right now. Try again in a moment.")
        )
