from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.serializers import Serializer
from skarbik.api.views import ClassView
from skarbik.billing.models import PaymentMethod
from skarbik.classes.access import is_treasurer
from skarbik.classes.audit import AuditAction
from skarbik.classes.models import Role
from skarbik.expenses.models import ExpenseCategory
from skarbik.reports.history import describe_entries, filter_audit_entries


class HistoryValuesSerializer(Serializer):
    """An entry has only the values that its action records."""

    title = serializers.CharField(required=False)
    amount = serializers.IntegerField(required=False)
    released_amount = serializers.IntegerField(required=False)
    count = serializers.IntegerField(required=False)
    date = serializers.DateField(required=False)
    deadline = serializers.DateField(required=False)
    installment_count = serializers.IntegerField(required=False)
    method = serializers.ChoiceField(PaymentMethod.choices, required=False)
    category = serializers.ChoiceField(ExpenseCategory.choices, required=False)
    note = serializers.CharField(required=False)
    reason = serializers.CharField(required=False)
    receipt_number = serializers.CharField(allow_null=True, required=False)
    role = serializers.ChoiceField(Role.choices, required=False)
    school = serializers.CharField(required=False)
    # Shadows `Field.label` only in the class body: the metaclass moves declared fields away.
    label = serializers.CharField(required=False)  # type: ignore[assignment]
    school_year = serializers.CharField(required=False)
    starting_budget = serializers.IntegerField(required=False)
    bank_account = serializers.CharField(required=False)
    account_holder = serializers.CharField(required=False)
    parents_see_expenses = serializers.BooleanField(required=False)
    parents_see_all_payments = serializers.BooleanField(required=False)
    teacher_can_post = serializers.BooleanField(required=False)

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # The inherited method raises and catches two exceptions for every absent value.
        values = {"receipt_number": None} | instance
        return {
            name: None if value is None else self.fields[name].to_representation(value)
            for name, value in values.items()
            if name in self.fields
        }


class HistoryEntrySerializer(Serializer):
    id = serializers.UUIDField(source="entry.id")
    created_at = serializers.DateTimeField(source="entry.created_at")
    action = serializers.ChoiceField([item.value for item in AuditAction], source="entry.action")
    record_id = serializers.UUIDField(source="entry.record_id")
    actor_name = serializers.CharField(source="entry.actor.display_name")
    child_names = serializers.ListField(child=serializers.CharField())
    member_name = serializers.CharField(allow_null=True)
    old_values = HistoryValuesSerializer(source="entry.old_values")
    new_values = HistoryValuesSerializer(source="entry.new_values")


class HistoryPageSerializer(PageSerializer):
    results = HistoryEntrySerializer(many=True)


class HistoryView(ClassView):
    access = {"GET": is_treasurer}

    @extend_schema(parameters=[PageQuerySerializer], responses=HistoryPageSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        all_entries = filter_audit_entries(membership=self.membership)
        entries, next_cursor = paginate(all_entries, request, ordering=("-created_at", "id"))
        results = describe_entries(membership=self.membership, entries=entries)
        page = {"results": results, "next_cursor": next_cursor}
        return Response(HistoryPageSerializer(page).data)


urlpatterns = [path("classes/<uuid:class_id>/history", HistoryView.as_view())]
