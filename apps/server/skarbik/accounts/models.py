from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

from skarbik.common.models import POLISH_COLLATION, BaseModel

DISPLAY_NAME_MAX_LENGTH = 70


class AuthProvider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class User(BaseModel, AbstractBaseUser):
    password = None  # type: ignore[assignment]
    last_login = None

    auth_provider = models.CharField(max_length=10, choices=AuthProvider)
    provider_subject = models.CharField(max_length=255)
    display_name = models.CharField(
        max_length=DISPLAY_NAME_MAX_LENGTH, blank=True, db_collation=POLISH_COLLATION
    )
    email = models.EmailField(blank=True)
    language = models.CharField(max_length=2, choices=settings.LANGUAGES, default="pl")
    apple_refresh_token = models.TextField(blank=True)

    objects = models.Manager["User"]()

    USERNAME_FIELD = "id"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["auth_provider", "provider_subject"], name="user_identity_unique"
            )
        ]


class DeviceToken(BaseModel):
    """One signed-in device. Only the SHA-256 hash of its bearer token is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    token_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()
