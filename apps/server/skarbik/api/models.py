from django.db import models
from rest_framework.utils.encoders import JSONEncoder

from skarbik.accounts.models import User
from skarbik.common.models import BaseModel


class IdempotencyRecord(BaseModel):
    """The first response to a write, stored in that write's transaction."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    key = models.UUIDField()
    request_hash = models.CharField(max_length=64)
    response_status = models.PositiveSmallIntegerField(null=True)
    response_body = models.JSONField(null=True, encoder=JSONEncoder)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "key"], name="idempotency_key_unique")
        ]


class ThrottleCounter(models.Model):
    """The requests of one user or address in one scope, since its window opened."""

    key = models.CharField(primary_key=True, max_length=200)
    request_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()
