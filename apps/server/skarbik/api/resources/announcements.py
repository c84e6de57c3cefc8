from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import ClientIdField, LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.resources.files import AttachmentSerializer, FileKeysField
from skarbik.api.serializers import CreatedSerializer, Serializer, parse_input, parse_query
from skarbik.api.views import ClassView, respond_created, respond_no_content
from skarbik.board.models import ANNOUNCEMENT_BODY_MAX_LENGTH, ANNOUNCEMENT_TITLE_MAX_LENGTH
from skarbik.board.selectors import (
    describe_announcements,
    filter_unpinned_announcements,
    get_announcement,
    list_pinned_announcements,
)
from skarbik.board.services import (
    delete_announcement,
    post_announcement,
    set_announcement_pinned,
    update_announcement,
)
from skarbik.classes.access import can_post, is_member, is_treasurer


class AnnouncementTextSerializer(Serializer):
    title = LineField(max_length=ANNOUNCEMENT_TITLE_MAX_LENGTH)
    body = serializers.CharField(max_length=ANNOUNCEMENT_BODY_MAX_LENGTH)


class AnnouncementInputSerializer(AnnouncementTextSerializer):
    id = ClientIdField()
    pinned = serializers.BooleanField(required=False)
    file_keys = FileKeysField(required=False)


class AnnouncementEditSerializer(AnnouncementTextSerializer):
    version = serializers.IntegerField()
    file_keys = FileKeysField()


class AnnouncementPinSerializer(Serializer):
    pinned = serializers.BooleanField()


class AnnouncementSerializer(Serializer):
    id = serializers.UUIDField(source="announcement.id")
    title = serializers.CharField(source="announcement.title")
    body = serializers.CharField(source="announcement.body")
    pinned = serializers.BooleanField(source="announcement.pinned")
    author_name = serializers.CharField(source="announcement.author.display_name")
    created_at = serializers.DateTimeField(source="announcement.created_at")
    edited_at = serializers.DateTimeField(source="announcement.edited_at", allow_null=True)
    version = serializers.IntegerField(source="announcement.version")
    comment_count = serializers.IntegerField(source="announcement.comment_count")
    attachments = AttachmentSerializer(many=True)
    can_edit = serializers.BooleanField()
    can_delete = serializers.BooleanField()


class AnnouncementPageSerializer(PageSerializer):
    results = AnnouncementSerializer(many=True)


class AnnouncementListView(ClassView):
    access = {"GET": is_member, "POST": can_post}

    @extend_schema(parameters=[PageQuerySerializer], responses=AnnouncementPageSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        # A cursor follows one column, so the pinned ones precede the first page instead.
        is_first_page = "cursor" not in parse_query(PageQuerySerializer, request)
        pinned = list_pinned_announcements(membership=self.membership) if is_first_page else []
        unpinned, next_cursor = paginate(
            filter_unpinned_announcements(membership=self.membership),
            request,
            ordering=("-created_at", "id"),
        )
        results = describe_announcements(
            membership=self.membership, announcements=pinned + unpinned
        )
        page = {"results": results, "next_cursor": next_cursor}
        return Response(AnnouncementPageSerializer(page).data)

    @extend_schema(request=AnnouncementInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(AnnouncementInputSerializer, request.data)
        return respond_created(post_announcement(membership=self.membership, **values).id)


class AnnouncementDetailView(ClassView):
    access = {"GET": is_member, "PUT": can_post, "DELETE": is_member}

    @extend_schema(responses=AnnouncementSerializer)
    def get(self, request: Request, class_id: UUID, announcement_id: UUID) -> Response:
        announcement = get_announcement(membership=self.membership, announcement_id=announcement_id)
        [detail] = describe_announcements(membership=self.membership, announcements=[announcement])
        return Response(AnnouncementSerializer(detail).data)

    @extend_schema(request=AnnouncementEditSerializer, responses={204: None})
    @idempotent
    def put(self, request: Request, class_id: UUID, announcement_id: UUID) -> Response:
        values = parse_input(AnnouncementEditSerializer, request.data)
        update_announcement(membership=self.membership, announcement_id=announcement_id, **values)
        return respond_no_content()

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, class_id: UUID, announcement_id: UUID) -> Response:
        delete_announcement(membership=self.membership, announcement_id=announcement_id)
        return respond_no_content()


class AnnouncementPinView(ClassView):
    access = {"PUT": is_treasurer}

    @extend_schema(request=AnnouncementPinSerializer, responses={204: None})
    @idempotent
    def put(self, request: Request, class_id: UUID, announcement_id: UUID) -> Response:
        values = parse_input(AnnouncementPinSerializer, request.data)
        set_announcement_pinned(
            membership=self.membership, announcement_id=announcement_id, **values
        )
        return respond_no_content()


ANNOUNCEMENTS_PATH = "classes/<uuid:class_id>/announcements"

urlpatterns = [
    path(ANNOUNCEMENTS_PATH, AnnouncementListView.as_view()),
    path(f"{ANNOUNCEMENTS_PATH}/<uuid:announcement_id>", AnnouncementDetailView.as_view()),
    path(f"{ANNOUNCEMENTS_PATH}/<uuid:announcement_id>/pin", AnnouncementPinView.as_view()),
]
