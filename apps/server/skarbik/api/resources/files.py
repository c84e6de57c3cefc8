from typing import Any

from rest_framework import serializers

from skarbik.api.views import Serializer
from skarbik.files.models import MimeType


class FileKeysField(serializers.ListField):
    """A record's `file_keys`. `set_attachments` checks their count and that each is known."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(child=serializers.UUIDField(), **kwargs)


class AttachmentSerializer(Serializer):
    file_key = serializers.UUIDField(source="id")
    name = serializers.CharField()
    mime = serializers.ChoiceField(MimeType.choices)
    size_bytes = serializers.IntegerField()
    has_thumbnail = serializers.BooleanField()
