from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.idempotency import idempotent
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.classes.access import is_treasurer
from skarbik.workflows.child_links import approve_child_link, link_child, remove_child_link


class ChildLinkInputSerializer(Serializer):
    child_id = serializers.UUIDField()
    membership_id = serializers.UUIDField()


class ChildLinkListView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ChildLinkInputSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(ChildLinkInputSerializer, request.data)
        link_child(membership=self.membership, **values)
        return respond_no_content()


class ChildLinkDetailView(ClassView):
    access = {"DELETE": is_treasurer}

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, class_id: UUID, link_id: UUID) -> Response:
        remove_child_link(membership=self.membership, link_id=link_id)
        return respond_no_content()


class ChildLinkApprovalView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, link_id: UUID) -> Response:
        approve_child_link(membership=self.membership, link_id=link_id)
        return respond_no_content()


LINKS_PATH = "classes/<uuid:class_id>/child-links"

urlpatterns = [
    path(LINKS_PATH, ChildLinkListView.as_view()),
    path(f"{LINKS_PATH}/<uuid:link_id>", ChildLinkDetailView.as_view()),
    path(f"{LINKS_PATH}/<uuid:link_id>/approve", ChildLinkApprovalView.as_view()),
]
