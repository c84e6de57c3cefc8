from typing import Any
from uuid import UUID

from django.http import HttpResponseBase
from django.urls import path
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.downloads import stream_file
from skarbik.api.fields import ClientIdField
from skarbik.api.serializers import Serializer, parse_input, parse_query
from skarbik.api.throttling import AtomicRateThrottle
from skarbik.api.views import ApiView, DownloadView
from skarbik.classes.access import can_post
from skarbik.classes.selectors import get_membership
from skarbik.common.errors import ForbiddenError, NotFoundError
from skarbik.files.models import MimeType
from skarbik.files.services import upload_file
from skarbik.files.uploads import build_file_name
from skarbik.workflows.file_access import get_readable_file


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


class FileUploadSerializer(Serializer):
    id = ClientIdField()
    class_id = serializers.UUIDField()
    # `upload_file` refuses an empty file, with the same code as a corrupt one.
    file = serializers.FileField(allow_empty_file=True)


class FileQuerySerializer(Serializer):
    variant = serializers.ChoiceField(["original", "thumbnail"], default="original")


class FileListView(ApiView):
    parser_classes = [CamelCaseMultiPartParser]
    throttle_classes = [AtomicRateThrottle]
    throttle_scope = "upload"

    @extend_schema(request=FileUploadSerializer, responses={201: AttachmentSerializer})
    def post(self, request: Request) -> Response:
        values = parse_input(FileUploadSerializer, request.data)
        membership = get_membership(user=self.user, class_id=values.pop("class_id"))
        # Treasurers, and teachers who may post, are the only members with a record to attach to.
        if not can_post(membership):
            raise ForbiddenError
        stored_file = upload_file(membership=membership, **values)
        return Response(AttachmentSerializer(stored_file).data, status=status.HTTP_201_CREATED)


class FileDetailView(DownloadView):
    @extend_schema(parameters=[FileQuerySerializer], responses={(200, "*/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, file_key: UUID) -> HttpResponseBase:
        variant = parse_query(FileQuerySerializer, request)["variant"]
        file = get_readable_file(user=self.user, file_key=file_key)
        if variant == "original":
            return stream_file(file.content, mime=file.mime, name=file.name)
        if not file.has_thumbnail:
            raise NotFoundError
        name = build_file_name(file.name, MimeType.JPEG)
        return stream_file(file.thumbnail, mime=MimeType.JPEG, name=name)


urlpatterns = [
    path("files", FileListView.as_view()),
    path("files/<uuid:file_key>", FileDetailView.as_view()),
]
