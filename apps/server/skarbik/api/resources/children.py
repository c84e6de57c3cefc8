from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import ClientIdField, LineField
from skarbik.api.idempotency import idempotent
from skarbik.api.views import ClassView, Serializer, parse_input, respond_no_content
from skarbik.classes.access import is_treasurer
from skarbik.classes.models import CHILD_NAME_MAX_LENGTH, MAX_CHILD_COUNT
from skarbik.classes.selectors import list_children_with_links
from skarbik.classes.services.children import add_children


class ChildInputSerializer(Serializer):
    id = ClientIdField()
    name = LineField(max_length=CHILD_NAME_MAX_LENGTH)


class ChildrenInputSerializer(Serializer):
    children = serializers.ListField(
        child=ChildInputSerializer(), min_length=1, max_length=MAX_CHILD_COUNT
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
    links = ChildLinkSerializer(many=True)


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
        add_children(membership=self.membership, **values)
        return respond_no_content()


urlpatterns = [path("classes/<uuid:class_id>/children", ChildListView.as_view())]
