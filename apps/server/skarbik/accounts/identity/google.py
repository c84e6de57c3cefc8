from collections.abc import Callable
from functools import partial
from json import JSONDecodeError

import requests
from cachecontrol import CacheControl
from django.conf import settings
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2 import id_token

from skarbik.accounts.identity.types import (
    CLOCK_SKEW_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    Credential,
    Identity,
    InvalidIdentityTokenError,
    ProviderUnavailableError,
    get_verified_email,
)
from skarbik.accounts.models import AuthProvider

# CacheControl keeps Google's certificates for as long as their response headers allow.
cached_request = partial(
    Request(session=CacheControl(requests.Session())), timeout=PROVIDER_TIMEOUT_SECONDS
)


def verify_google_credential(
    credential: Credential, certificate_request: Callable[..., object] = cached_request
) -> Identity:
    try:
        claims = id_token.verify_oauth2_token(  # type: ignore[no-untyped-call]
            credential.identity_token,
            certificate_request,
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except (TransportError, JSONDecodeError) as error:
        raise ProviderUnavailableError from error
    except (GoogleAuthError, ValueError) as error:
        raise InvalidIdentityTokenError from error

    return Identity(
        provider=AuthProvider.GOOGLE,
        subject=claims["sub"],
        display_name=claims.get("name", ""),
        verified_email=get_verified_email(claims),
    )
