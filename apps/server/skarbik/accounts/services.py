from django.conf import settings
from django.utils.module_loading import import_string

from skarbik.accounts.identity.types import Credential, Identity
from skarbik.accounts.models import DISPLAY_NAME_MAX_LENGTH, AuthProvider, User


def sign_in(*, provider: AuthProvider, credential: Credential, language: str) -> User:
    verify_credential = import_string(settings.IDENTITY_VERIFIERS[provider])
    identity: Identity = verify_credential(credential)
    user, _ = User.objects.get_or_create(
        auth_provider=identity.provider, provider_subject=identity.subject
    )
    user.display_name = user.display_name or identity.display_name[:DISPLAY_NAME_MAX_LENGTH]
    user.email = identity.verified_email or user.email
    user.apple_refresh_token = identity.apple_refresh_token or user.apple_refresh_token
    user.language = language
    user.save()
    return user


def update_profile(
    *, user: User, display_name: str | None = None, language: str | None = None
) -> None:
    user.display_name = display_name or user.display_name
    user.language = language or user.language
    user.save(update_fields=["display_name", "language"])
