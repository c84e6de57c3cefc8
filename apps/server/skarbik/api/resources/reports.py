from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.fields import SchoolYearField
from skarbik.api.pagination import PageQuerySerializer, PageSerializer, paginate
from skarbik.api.serializers import Serializer, parse_query
from skarbik.api.views import ClassView
from skarbik.billing.models import DueStatus
from skarbik.billing.status import ChargeStatus
from skarbik.classes.access import can_see_expenses, is_treasurer
from skarbik.expenses.models import ExpenseCategory
from skarbik.reports.arrears import list_arrears
from skarbik.reports.overview import filter_overview_dues, list_overview_rows
from skarbik.reports.summary import get_summary


class ReportYearQuerySerializer(Serializer):
    school_year = SchoolYearField(required=False)


class OverviewQuerySerializer(ReportYearQuerySerializer, PageQuerySerializer):
    pass


class SchoolYearSerializer(Serializer):
    name = serializers.CharField()
    # Shadows `Field.label` only in the class body: the metaclass moves declared fields away.
    label = serializers.CharField()  # type: ignore[assignment]
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Today, for the current year.")
    is_current = serializers.BooleanField()


class MonthBalanceSerializer(Serializer):
    date = serializers.DateField()
    balance = serializers.IntegerField()


class CategorySpendingSerializer(Serializer):
    category = serializers.ChoiceField(ExpenseCategory.choices)
    amount = serializers.IntegerField()


class ReportSummarySerializer(Serializer):
    school_year = SchoolYearSerializer()
    opening_balance = serializers.IntegerField()
    closing_balance = serializers.IntegerField()
    inflow = serializers.IntegerField()
    outflow = serializers.IntegerField()
    months = MonthBalanceSerializer(many=True)
    spending = CategorySpendingSerializer(many=True)


class OverviewDueSerializer(Serializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField()
    title = serializers.CharField()
    deadline = serializers.DateField()
    status = serializers.ChoiceField(DueStatus.choices)


class OverviewCellSerializer(Serializer):
    status = serializers.ChoiceField(ChargeStatus.choices)
    remaining_amount = serializers.IntegerField()


class ChildArrearsSerializer(Serializer):
    id = serializers.UUIDField(source="child.id")
    name = serializers.CharField(source="child.name")
    active = serializers.BooleanField(source="child.active")
    owed_amount = serializers.IntegerField()
    overdue_amount = serializers.IntegerField()
    credit = serializers.IntegerField()


class OverviewRowSerializer(ChildArrearsSerializer):
    cells = serializers.ListField(
        child=OverviewCellSerializer(allow_null=True),
        help_text="In the order of `dues`; null where the child is not a participant.",
    )


class OverviewSerializer(PageSerializer):
    """A page holds some of the dues, and every child with the totals over all pages."""

    dues = OverviewDueSerializer(many=True)
    children = OverviewRowSerializer(many=True)


class ReportSummaryView(ClassView):
    access = {"GET": can_see_expenses}

    @extend_schema(parameters=[ReportYearQuerySerializer], responses=ReportSummarySerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        query = parse_query(ReportYearQuerySerializer, request)
        summary = get_summary(self.membership.school_class, **query)
        return Response(ReportSummarySerializer(summary).data)


class OverviewView(ClassView):
    access = {"GET": is_treasurer}

    @extend_schema(parameters=[OverviewQuerySerializer], responses=OverviewSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        school_year = parse_query(OverviewQuerySerializer, request).get("school_year")
        all_dues = filter_overview_dues(self.membership.school_class, school_year=school_year)
        dues, next_cursor = paginate(all_dues, request, ordering=("number",))
        rows = list_overview_rows(list_arrears(class_id, dues=all_dues), dues)
        page = {"dues": dues, "children": rows, "next_cursor": next_cursor}
        return Response(OverviewSerializer(page).data)


urlpatterns = [
    path("classes/<uuid:class_id>/reports/summary", ReportSummaryView.as_view()),
    path("classes/<uuid:class_id>/reports/overview", OverviewView.as_view()),
]
