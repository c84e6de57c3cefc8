from django.db import models

from skarbik.accounts.models import User
from skarbik.classes.models import SchoolClass
from skarbik.common.models import BaseModel

ANNOUNCEMENT_TITLE_MAX_LENGTH = 100
ANNOUNCEMENT_BODY_MAX_LENGTH = 4000
COMMENT_BODY_MAX_LENGTH = 1000
MAX_PINNED_COUNT = 10


class Announcement(BaseModel):
    school_class = models.ForeignKey(
        SchoolClass, on_delete=models.CASCADE, related_name="announcements", db_index=False
    )
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    title = models.CharField(max_length=ANNOUNCEMENT_TITLE_MAX_LENGTH)
    body = models.CharField(max_length=ANNOUNCEMENT_BODY_MAX_LENGTH)
    pinned = models.BooleanField(default=False)
    edited_at = models.DateTimeField(null=True)
    version = models.PositiveIntegerField(default=1)

    class Meta:
        indexes = [
            models.Index(fields=["school_class", "-created_at"], name="announcement_class_time")
        ]


class Comment(BaseModel):
    announcement = models.ForeignKey(
        Announcement, on_delete=models.CASCADE, related_name="comments", db_index=False
    )
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    body = models.CharField(max_length=COMMENT_BODY_MAX_LENGTH)
    edited_at = models.DateTimeField(null=True)
    version = models.PositiveIntegerField(default=1)

    class Meta:
        indexes = [
            models.Index(fields=["announcement", "created_at"], name="comment_announcement_time")
        ]
