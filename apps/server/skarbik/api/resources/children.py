from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import ClientIdField, LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.resources.payments import MAX_INSTALLMENTS_PER_PAYMENT
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.classes.access import is_treasurer
from skarbik.classes.models import CHILD_NAME_MAX_LENGTH, MAX_CHILD_COUNT
from skarbik.classes.selectors import list_children_with_links
from skarbik.workflows.children import (
    deactivate_child,
    enroll_children,
    reactivate_child,
    rename_child,
)

MAX_DUES_PER_ENROLLMENT = 100


class ChildInputSerializer(Serializer):
    id = ClientIdField()
    name = LineField(max_length=CHILD_NAME_MAX_LENGTH)


class ChildrenInputSerializer(Serializer):
    children = serializers.ListField(
        child=ChildInputSerializer(), min_length=1, max_length=MAX_CHILD_COUNT
    )
    due_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_DUES_PER_ENROLLMENT, required=False
    )


class ChildRenameSerializer(Serializer):
    version = serializers.IntegerField(required=False, help_text="If sent, it must be current.")
    name = LineField(max_length=CHILD_NAME_MAX_LENGTH)


class ChildDeactivationSerializer(Serializer):
    waived_installment_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_INSTALLMENTS_PER_PAYMENT, required=False
    )


class ChildLinkSerializer(Serializer):
    id = serializers.UUIDField()
    membership_id = serializers.UUIDField()
    display_name = serializers.CharField(source="membership.user.display_name")
    approved = serializers.BooleanField()


class ChildSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    transfer_label = serializers.CharField()
    active = serializers.BooleanField()
    version = serializers.IntegerField()
    links = ChildLinkSerializer(many=True, source="sorted_links")


class ChildListView(ClassView):
    access = {"GET": is_treasurer, "POST": is_treasurer}

    @extend_schema(responses=ChildSerializer(many=True))
    def get(self, request: Request, class_id: UUID) -> Response:
        children = list_children_with_links(membership=self.membership)
        return Response(ChildSerializer(children, many=True).data)

    @extend_schema(request=ChildrenInputSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(ChildrenInputSerializer, request.data)
        enroll_children(membership=self.membership, **values)
        return respond_no_content()


class ChildView(ClassView):
    access = {"PATCH": is_treasurer}

    @extend_schema(request=ChildRenameSerializer, responses={204: None})
    @idempotent
    def patch(self, request: Request, class_id: UUID, child_id: UUID) -> Response:
        values = parse_input(ChildRenameSerializer, request.data)
        rename_child(membership=self.membership, child_id=child_id, **values)
        return respond_no_content()


class ChildDeactivationView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ChildDeactivationSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, child_id: UUID) -> Response:
        values = parse_input(ChildDeactivationSerializer, request.data)
        deactivate_child(membership=self.membership, child_id=child_id, **values)
        return respond_no_content()


class ChildReactivationView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, child_id: UUID) -> Response:
        reactivate_child(membership=self.membership, child_id=child_id)
        return respond_no_content()


CHILDREN_PATH = "classes/<uuid:class_id>/children"

urlpatterns = [
    path(CHILDREN_PATH, ChildListView.as_view()),
    path(f"{CHILDREN_PATH}/<uuid:child_id>", ChildView.as_view()),
    path(f"{CHILDREN_PATH}/<uuid:child_id>/deactivate", ChildDeactivationView.as_view()),
    path(f"{CHILDREN_PATH}/<uuid:child_id>/reactivate", ChildReactivationView.as_view()),
]
