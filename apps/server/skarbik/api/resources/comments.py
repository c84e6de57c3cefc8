from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import ClientIdField
from skarbik.api.idempotency import idempotent
from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.serializers import CreatedSerializer, Serializer, parse_input
from skarbik.api.views import ClassView, respond_created, respond_no_content
from skarbik.board.models import COMMENT_BODY_MAX_LENGTH
from skarbik.board.selectors import describe_comments, filter_comments
from skarbik.board.services import delete_comment, post_comment, update_comment
from skarbik.classes.access import is_member


class CommentTextSerializer(Serializer):
    body = serializers.CharField(max_length=COMMENT_BODY_MAX_LENGTH)


class CommentInputSerializer(CommentTextSerializer):
    id = ClientIdField()


class CommentEditSerializer(CommentTextSerializer):
    version = serializers.IntegerField()


class CommentSerializer(Serializer):
    id = serializers.UUIDField(source="comment.id")
    body = serializers.CharField(source="comment.body")
    author_name = serializers.CharField(source="comment.author.display_name")
    created_at = serializers.DateTimeField(source="comment.created_at")
    edited_at = serializers.DateTimeField(source="comment.edited_at", allow_null=True)
    version = serializers.IntegerField(source="comment.version")
    can_edit = serializers.BooleanField()
    can_delete = serializers.BooleanField()


class CommentPageSerializer(PageSerializer):
    results = CommentSerializer(many=True)


class CommentListView(ClassView):
    access = {"GET": is_member, "POST": is_member}

    @extend_schema(parameters=[PageQuerySerializer], responses=CommentPageSerializer)
    def get(self, request: Request, class_id: UUID, announcement_id: UUID) -> Response:
        comments, next_cursor = paginate(
            filter_comments(membership=self.membership, announcement_id=announcement_id),
            request,
            ordering=("-created_at", "id"),
        )
        results = describe_comments(membership=self.membership, comments=comments)
        page = {"results": results, "next_cursor": next_cursor}
        return Response(CommentPageSerializer(page).data)

    @extend_schema(request=CommentInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID, announcement_id: UUID) -> Response:
        values = parse_input(CommentInputSerializer, request.data)
        comment = post_comment(
            membership=self.membership, announcement_id=announcement_id, **values
        )
        return respond_created(comment.id)


class CommentDetailView(ClassView):
    access = {"PUT": is_member, "DELETE": is_member}

    @extend_schema(request=CommentEditSerializer, responses={204: None})
    @idempotent
    def put(self, request: Request, class_id: UUID, comment_id: UUID) -> Response:
        values = parse_input(CommentEditSerializer, request.data)
        update_comment(membership=self.membership, comment_id=comment_id, **values)
        return respond_no_content()

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, class_id: UUID, comment_id: UUID) -> Response:
        delete_comment(membership=self.membership, comment_id=comment_id)
        return respond_no_content()


urlpatterns = [
    path(
        "classes/<uuid:class_id>/announcements/<uuid:announcement_id>/comments",
        CommentListView.as_view(),
    ),
    path("classes/<uuid:class_id>/comments/<uuid:comment_id>", CommentDetailView.as_view()),
]
