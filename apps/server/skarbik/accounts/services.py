from functools import partial

from django.conf import settings
from django.db import transaction
from django.db.models import CASCADE, ManyToOneRel
from django.utils.module_loading import import_string

from skarbik.accounts.identity.apple import revoke_refresh_token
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


@transaction.atomic
def erase_user(*, user: User) -> None:
    """Delete the rows that cascade from `user`, and blank the row that authored records protect."""
    for relation in User._meta.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel) and relation.on_delete is CASCADE:
            relation.field.model._default_manager.filter(**{relation.field.name: user}).delete()

    if user.apple_refresh_token:
        transaction.on_commit(partial(revoke_refresh_token, user.apple_refresh_token))
    user.provider_subject = f"deleted:{user.id}"
    user.display_name = user.email = user.apple_refresh_token = ""
    user.save()
