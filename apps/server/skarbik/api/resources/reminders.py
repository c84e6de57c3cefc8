from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import Serializer
from skarbik.api.views import ClassView
from skarbik.classes.access import is_treasurer
from skarbik.reminders.services import send_due_reminder


class ReminderResultSerializer(Serializer):
    reminded_count = serializers.IntegerField()


class DueReminderView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=None, responses=ReminderResultSerializer)
    @idempotent
    def post(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        reminded_count = send_due_reminder(membership=self.membership, due_id=due_id)
        return Response(ReminderResultSerializer({"reminded_count": reminded_count}).data)


urlpatterns = [path("classes/<uuid:class_id>/dues/<uuid:due_id>/remind", DueReminderView.as_view())]
