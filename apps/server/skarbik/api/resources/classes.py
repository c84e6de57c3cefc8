from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import (
    AmountField,
    BankAccountField,
    ClientIdField,
    LineField,
    SchoolYearField,
)
from skarbik.api.idempotency import idempotent
from skarbik.api.resources.children import ChildInputSerializer
from skarbik.api.serializers import CreatedSerializer, Serializer, parse_input
from skarbik.api.views import ApiView, ClassView, respond_created, respond_no_content
from skarbik.classes.access import can_post, can_see_dues, can_see_expenses, is_treasurer
from skarbik.classes.models import (
    ACCOUNT_HOLDER_MAX_LENGTH,
    CLASS_LABEL_MAX_LENGTH,
    SCHOOL_NAME_MAX_LENGTH,
    Membership,
    Role,
)
from skarbik.classes.selectors import list_memberships
from skarbik.classes.services.classes import create_class
from skarbik.realtime.publisher import disconnect_user
from skarbik.workflows.delete_class import delete_class
from skarbik.workflows.update_class import update_class_and_notify

MAX_INITIAL_CHILD_COUNT = 20


class ClassInputSerializer(Serializer):
    id = ClientIdField()
    school = LineField(max_length=SCHOOL_NAME_MAX_LENGTH)
    label = LineField(max_length=CLASS_LABEL_MAX_LENGTH)  # type: ignore[assignment]
    school_year = SchoolYearField()
    starting_budget = AmountField(min_value=0)
    bank_account = BankAccountField()
    account_holder = LineField(max_length=ACCOUNT_HOLDER_MAX_LENGTH)
    children = serializers.ListField(
        child=ChildInputSerializer(), max_length=MAX_INITIAL_CHILD_COUNT, default=list
    )


class ClassUpdateSerializer(Serializer):
    version = serializers.IntegerField()
    school = LineField(max_length=SCHOOL_NAME_MAX_LENGTH, required=False)
    label = LineField(max_length=CLASS_LABEL_MAX_LENGTH, required=False)  # type: ignore[assignment]
    starting_budget = AmountField(min_value=0, required=False)
    bank_account = BankAccountField(required=False)
    account_holder = LineField(max_length=ACCOUNT_HOLDER_MAX_LENGTH, required=False)
    parents_see_expenses = serializers.BooleanField(required=False)
    parents_see_all_payments = serializers.BooleanField(required=False)
    teacher_can_post = serializers.BooleanField(required=False)


class RecipientSerializer(Serializer):
    bank_account = serializers.CharField()
    account_holder = serializers.CharField()


class ClassSettingsSerializer(Serializer):
    parents_see_expenses = serializers.BooleanField()
    parents_see_all_payments = serializers.BooleanField()
    teacher_can_post = serializers.BooleanField()


class PermissionsSerializer(Serializer):
    can_see_dues = serializers.BooleanField()
    can_see_expenses = serializers.BooleanField()
    can_post = serializers.BooleanField()


class OwnChildSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    transfer_label = serializers.CharField()


class SchoolClassSerializer(Serializer):
    id = serializers.UUIDField(source="school_class.id")
    school = serializers.CharField(source="school_class.school")
    label = serializers.CharField(source="school_class.label")  # type: ignore[assignment]
    school_year = serializers.CharField(source="school_class.school_year")
    version = serializers.IntegerField(source="school_class.version")
    settings = ClassSettingsSerializer(source="school_class")
    membership_id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)
    permissions = PermissionsSerializer()
    starting_budget = serializers.IntegerField(allow_null=True)
    recipient = RecipientSerializer(allow_null=True)
    own_children = OwnChildSerializer(many=True)
    pending_child_count = serializers.IntegerField()


def describe_class(membership: Membership) -> dict[str, Any]:
    """Return the class as `membership` may see it."""
    school_class = membership.school_class
    links = membership.child_links.all()
    return {
        "school_class": school_class,
        "membership_id": membership.id,
        "role": membership.role,
        "permissions": {
            "can_see_dues": can_see_dues(membership),
            "can_see_expenses": can_see_expenses(membership),
            "can_post": can_post(membership),
        },
        "starting_budget": school_class.starting_budget if can_see_expenses(membership) else None,
        "recipient": school_class if can_see_dues(membership) else None,
        "own_children": [link.child for link in links if link.approved],
        "pending_child_count": sum(not link.approved for link in links),
    }


class ClassListView(ApiView):
    @extend_schema(responses=SchoolClassSerializer(many=True))
    def get(self, request: Request) -> Response:
        classes = [describe_class(membership) for membership in list_memberships(user=self.user)]
        return Response(SchoolClassSerializer(classes, many=True).data)

    @extend_schema(request=ClassInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        membership = create_class(user=self.user, **parse_input(ClassInputSerializer, request.data))
        # An open socket joins the new class's group when it reconnects.
        disconnect_user(self.user.id)
        return respond_created(membership.school_class_id)


class ClassDetailView(ClassView):
    access = {"PATCH": is_treasurer, "DELETE": is_treasurer}

    @extend_schema(request=ClassUpdateSerializer, responses={204: None})
    @idempotent
    def patch(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(ClassUpdateSerializer, request.data)
        update_class_and_notify(membership=self.membership, **values)
        return respond_no_content()

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, class_id: UUID) -> Response:
        delete_class(membership=self.membership)
        return respond_no_content()


urlpatterns = [
    path("classes", ClassListView.as_view()),
    path("classes/<uuid:class_id>", ClassDetailView.as_view()),
]
