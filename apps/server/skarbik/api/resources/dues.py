from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.idempotency import idempotent
from skarbik.api.pagination import paginate
from skarbik.api.resources.due_serializers import (
    DueDetailSerializer,
    DueEditEffectSerializer,
    DueEditSerializer,
    DueInputSerializer,
    DuePageSerializer,
    DueQuerySerializer,
)
from skarbik.api.serializers import CreatedSerializer, parse_input, parse_query
from skarbik.api.views import ClassView, respond_created, respond_no_content
from skarbik.billing.selectors.due_detail import get_due_detail
from skarbik.billing.selectors.dues import filter_dues, summarize_dues
from skarbik.billing.services.due_edits import preview_due_update, update_due
from skarbik.billing.services.dues import close_due, delete_due, reopen_due
from skarbik.classes.access import can_see_dues, is_treasurer
from skarbik.workflows.link_due import create_linked_due


class DueListView(ClassView):
    access = {"GET": can_see_dues, "POST": is_treasurer}

    @extend_schema(parameters=[DueQuerySerializer], responses=DuePageSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        query = parse_query(DueQuerySerializer, request)
        matching_dues = filter_dues(
            membership=self.membership,
            due_filter=query["filter"],
            school_year=query.get("school_year"),
        )
        dues, next_cursor = paginate(matching_dues, request, ordering=("-number",))
        summaries = summarize_dues(membership=self.membership, dues=dues)
        return Response(DuePageSerializer({"results": summaries, "next_cursor": next_cursor}).data)

    @extend_schema(request=DueInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(DueInputSerializer, request.data)
        return respond_created(create_linked_due(membership=self.membership, **values).id)


class DueDetailView(ClassView):
    access = {"GET": can_see_dues, "PUT": is_treasurer, "DELETE": is_treasurer}

    @extend_schema(responses=DueDetailSerializer)
    def get(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        detail = get_due_detail(membership=self.membership, due_id=due_id)
        return Response(DueDetailSerializer(detail, context={"membership": self.membership}).data)

    @extend_schema(request=DueEditSerializer, responses={204: None})
    @idempotent
    def put(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        values = parse_input(DueEditSerializer, request.data)
        update_due(membership=self.membership, due_id=due_id, **values)
        return respond_no_content()

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        delete_due(membership=self.membership, due_id=due_id)
        return respond_no_content()


class DuePreviewView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=DueEditSerializer, responses=DueEditEffectSerializer)
    def post(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        values = parse_input(DueEditSerializer, request.data)
        effect = preview_due_update(membership=self.membership, due_id=due_id, **values)
        return Response(DueEditEffectSerializer(effect).data)


class DueClosingView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        close_due(membership=self.membership, due_id=due_id)
        return respond_no_content()


class DueReopeningView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, due_id: UUID) -> Response:
        reopen_due(membership=self.membership, due_id=due_id)
        return respond_no_content()


DUE_PATH = "classes/<uuid:class_id>/dues/<uuid:due_id>"

urlpatterns = [
    path("classes/<uuid:class_id>/dues", DueListView.as_view()),
    path(DUE_PATH, DueDetailView.as_view()),
    path(f"{DUE_PATH}/preview", DuePreviewView.as_view()),
    path(f"{DUE_PATH}/close", DueClosingView.as_view()),
    path(f"{DUE_PATH}/reopen", DueReopeningView.as_view()),
]
