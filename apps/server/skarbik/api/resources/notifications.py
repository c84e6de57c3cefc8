from uuid import UUID

from django.db.models import F
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.idempotency import idempotent
from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.serializers import Serializer
from skarbik.api.views import ApiView, respond_no_content
from skarbik.notifications.models import NotificationKind
from skarbik.notifications.selectors import count_unread_notifications, filter_notifications
from skarbik.notifications.services import mark_all_read, mark_read
from skarbik.notifications.text import render_notifications


class NotificationSerializer(Serializer):
    id = serializers.UUIDField(source="notification.id")
    kind = serializers.ChoiceField(NotificationKind.choices, source="notification.kind")
    class_id = serializers.UUIDField(source="notification.school_class_id")
    class_label = serializers.CharField(source="notification.class_label")
    record_id = serializers.UUIDField(source="notification.record_id")
    title = serializers.CharField()
    body = serializers.CharField()
    created_at = serializers.DateTimeField(source="notification.created_at")
    read_at = serializers.DateTimeField(source="notification.read_at", allow_null=True)


class UnreadCountSerializer(Serializer):
    unread_count = serializers.IntegerField()


class NotificationPageSerializer(PageSerializer, UnreadCountSerializer):
    results = NotificationSerializer(many=True)


class NotificationListView(ApiView):
    @extend_schema(parameters=[PageQuerySerializer], responses=NotificationPageSerializer)
    def get(self, request: Request) -> Response:
        notifications = filter_notifications(user=self.user).annotate(
            class_label=F("school_class__label")
        )
        rows, next_cursor = paginate(notifications, request, ordering=("-created_at", "id"))
        page = {
            "results": render_notifications(rows),
            "next_cursor": next_cursor,
            "unread_count": count_unread_notifications(user=self.user),
        }
        return Response(NotificationPageSerializer(page).data)


class UnreadCountView(ApiView):
    @extend_schema(responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        unread_count = count_unread_notifications(user=self.user)
        return Response(UnreadCountSerializer({"unread_count": unread_count}).data)


class MarkReadView(ApiView):
    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, notification_id: UUID) -> Response:
        mark_read(user=self.user, notification_id=notification_id)
        return respond_no_content()


class MarkAllReadView(ApiView):
    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request) -> Response:
        mark_all_read(user=self.user)
        return respond_no_content()


urlpatterns = [
    path("notifications", NotificationListView.as_view()),
    path("notifications/unread-count", UnreadCountView.as_view()),
    path("notifications/read-all", MarkAllReadView.as_view()),
    path("notifications/<uuid:notification_id>/read", MarkReadView.as_view()),
]
