from django.db import models

from skarbik.accounts.models import User
from skarbik.classes.models import SchoolClass
from skarbik.common.models import BaseModel

MAX_ATTACHMENT_COUNT = 10
FILE_NAME_MAX_LENGTH = 120


class OwnerType(models.TextChoices):
    EXPENSE = "expense"
    EVENT = "event"
    ANNOUNCEMENT = "announcement"
    HANDOVER = "handover"


class MimeType(models.TextChoices):
    JPEG = "image/jpeg"
    PNG = "image/png"
    PDF = "application/pdf"


class StoredFile(BaseModel):
    """A file in the storage. `id` is its file key, and its owner decides who may read it."""

    # Null once the class is deleted. The row stays until `delete_orphaned_files` frees the storage.
    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.SET_NULL, null=True, related_name="+"
    )
    # Null for a file that the server generated.
    uploaded_by = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    owner_type = models.CharField(max_length=12, choices=OwnerType, blank=True)
    owner_id = models.UUIDField(null=True, db_index=True)
    # The position among the owner's attachments.
    index = models.PositiveSmallIntegerField(default=0)
    name = models.CharField(max_length=FILE_NAME_MAX_LENGTH)
    mime = models.CharField(max_length=15, choices=MimeType)
    size_bytes = models.PositiveIntegerField()
    content = models.FileField()
    thumbnail = models.FileField(blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(owner_type="", owner_id__isnull=True)
                | (~models.Q(owner_type="") & models.Q(owner_id__isnull=False)),
                name="stored_file_owner_complete",
            )
        ]

    @property
    def has_thumbnail(self) -> bool:
        return bool(self.thumbnail)
