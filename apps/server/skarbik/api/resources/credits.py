from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.idempotency import idempotent
from skarbik.api.resources.payments import MAX_INSTALLMENTS_PER_PAYMENT
from skarbik.api.serializers import Serializer, parse_input
from skarbik.api.views import ClassView, respond_no_content
from skarbik.billing.selectors.credit import list_credits
from skarbik.billing.services.credit import apply_credit
from skarbik.classes.access import can_see_dues, is_treasurer


class CreditSerializer(Serializer):
    child_id = serializers.UUIDField(source="child.id")
    child_name = serializers.CharField(source="child.name")
    active = serializers.BooleanField(source="child.active")
    credit = serializers.IntegerField()
    to_refund = serializers.BooleanField()


class CreditApplicationSerializer(Serializer):
    installment_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_INSTALLMENTS_PER_PAYMENT
    )


class CreditListView(ClassView):
    access = {"GET": can_see_dues}

    @extend_schema(responses=CreditSerializer(many=True))
    def get(self, request: Request, class_id: UUID) -> Response:
        return Response(CreditSerializer(list_credits(membership=self.membership), many=True).data)


class CreditApplicationView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=CreditApplicationSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, child_id: UUID) -> Response:
        values = parse_input(CreditApplicationSerializer, request.data)
        apply_credit(membership=self.membership, child_id=child_id, **values)
        return respond_no_content()


urlpatterns = [
    path("classes/<uuid:class_id>/credits", CreditListView.as_view()),
    path(
        "classes/<uuid:class_id>/children/<uuid:child_id>/apply-credit",
        CreditApplicationView.as_view(),
    ),
]
