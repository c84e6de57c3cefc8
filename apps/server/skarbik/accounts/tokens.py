import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from skarbik.accounts.models import DeviceToken, User

# Longer than the summer holidays, so that September does not begin with a sign-in.
TOKEN_LIFETIME = timedelta(days=120)
RENEWAL_INTERVAL = timedelta(days=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(*, user: User) -> str:
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(
        user=user, token_hash=hash_token(token), expires_at=timezone.now() + TOKEN_LIFETIME
    )
    return token


def authenticate_token(token: str) -> DeviceToken | None:
    """Return the device of an unexpired `token`, extending its expiry at most once a day."""
    now = timezone.now()
    try:
        device_token = DeviceToken.objects.select_related("user").get(token_hash=hash_token(token))
    except DeviceToken.DoesNotExist:
        return None
    if device_token.expires_at <= now:
        return None
    if device_token.expires_at < now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        DeviceToken.objects.filter(id=device_token.id).update(expires_at=now + TOKEN_LIFETIME)
    return device_token
