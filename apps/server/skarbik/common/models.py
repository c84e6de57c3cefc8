import uuid

from django.db import models
from django.utils import timezone

POLISH_COLLATION = "pl-x-icu"


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True
