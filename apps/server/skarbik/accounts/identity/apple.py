import logging
from datetime import timedelta
from json import JSONDecodeError

import jwt
import requests
from django.conf import settings
from django.utils import timezone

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

logger = logging.getLogger(__name__)

APPLE_URL = "https://appleid.apple.com"

apple_key_client = jwt.PyJWKClient(f"{APPLE_URL}/auth/keys", timeout=PROVIDER_TIMEOUT_SECONDS)


def verify_apple_credential(
    credential: Credential, key_client: jwt.PyJWKClient = apple_key_client
) -> Identity:
    try:
        claims = jwt.decode(
            credential.identity_token,
            key_client.get_signing_key_from_jwt(credential.identity_token),
            algorithms=["RS256"],
            issuer=APPLE_URL,
            audience=settings.APPLE_CLIENT_ID,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except (jwt.PyJWKClientConnectionError, ConnectionError, JSONDecodeError) as error:
        raise ProviderUnavailableError from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError from error
    if claims["nonce"] != credential.nonce:
        raise InvalidIdentityTokenError

    return Identity(
        provider=AuthProvider.APPLE,
        subject=claims["sub"],
        # Apple sends the name once, outside the token.
        display_name=credential.display_name,
        verified_email=get_verified_email(claims),
        apple_refresh_token=fetch_refresh_token(credential.authorization_code),
    )


def fetch_refresh_token(authorization_code: str) -> str:
    """Return the token that account deletion revokes, or "" if Apple does not issue one."""
    if not authorization_code:
        return ""
    try:
        response = post_to_apple("token", grant_type="authorization_code", code=authorization_code)
        return str(response.json().get("refresh_token", ""))
    except requests.RequestException:
        logger.warning("Exchanging an Apple authorization_code failed")
        return ""


def revoke_refresh_token(refresh_token: str) -> None:
    """Best effort: the user can still remove the app in their Apple account settings."""
    try:
        post_to_apple("revoke", token=refresh_token, token_type_hint="refresh_token")
    except requests.RequestException:
        logger.warning("Revoking an Apple refresh_token failed")


def post_to_apple(endpoint: str, **fields: str) -> requests.Response:
    response = requests.post(
        f"{APPLE_URL}/auth/{endpoint}",
        data={"client_id": settings.APPLE_CLIENT_ID, "client_secret": sign_client_secret()}
        | fields,
        timeout=PROVIDER_TIMEOUT_SECONDS,
    )
    response.raise_for_status()
    return response


def sign_client_secret() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_CLIENT_ID,
        "aud": APPLE_URL,
        "iat": now,
        "exp": now + timedelta(minutes=5),
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.APPLE_KEY_ID})
