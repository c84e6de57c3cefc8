from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.idempotency import idempotent
from skarbik.api.pagination import paginate
from skarbik.api.resources.expense_serializers import (
    ExpenseDetailSerializer,
    ExpenseInputSerializer,
    ExpensePageSerializer,
    ExpenseQuerySerializer,
    ExpenseUpdateSerializer,
)
from skarbik.api.serializers import CreatedSerializer, ReasonSerializer, parse_input, parse_query
from skarbik.api.views import ClassView, respond_created, respond_no_content
from skarbik.classes.access import can_see_expenses, is_treasurer
from skarbik.expenses.selectors import (
    build_expense_filter,
    filter_expenses,
    get_expense_item,
    get_expense_totals,
    list_expense_items,
    list_expense_school_years,
)
from skarbik.expenses.services import record_expense, update_expense, void_expense
from skarbik.reports.balance import get_balance


class ExpenseListView(ClassView):
    access = {"GET": can_see_expenses, "POST": is_treasurer}

    @extend_schema(parameters=[ExpenseQuerySerializer], responses=ExpensePageSerializer)
    def get(self, request: Request, class_id: UUID) -> Response:
        query = parse_query(ExpenseQuerySerializer, request)
        expenses = filter_expenses(
            membership=self.membership,
            event_id=query.get("event_id"),
            school_year=query.get("school_year"),
        )
        list_filter = build_expense_filter(search=query["search"], category=query.get("category"))
        rows, next_cursor = paginate(
            expenses.filter(list_filter), request, ordering=("-date", "-created_at")
        )
        summary = None
        if "cursor" not in query:
            summary = {
                "balance": get_balance(self.membership.school_class).total,
                "school_years": list_expense_school_years(membership=self.membership),
                "totals": get_expense_totals(expenses, list_filter=list_filter),
            }
        page = {"results": list_expense_items(rows), "next_cursor": next_cursor, "summary": summary}
        return Response(ExpensePageSerializer(page).data)

    @extend_schema(request=ExpenseInputSerializer, responses={201: CreatedSerializer})
    @idempotent
    def post(self, request: Request, class_id: UUID) -> Response:
        values = parse_input(ExpenseInputSerializer, request.data)
        return respond_created(record_expense(membership=self.membership, **values).id)


class ExpenseDetailView(ClassView):
    access = {"GET": can_see_expenses, "PATCH": is_treasurer}

    @extend_schema(responses=ExpenseDetailSerializer)
    def get(self, request: Request, class_id: UUID, expense_id: UUID) -> Response:
        item = get_expense_item(membership=self.membership, expense_id=expense_id)
        return Response(ExpenseDetailSerializer(item).data)

    @extend_schema(request=ExpenseUpdateSerializer, responses={204: None})
    @idempotent
    def patch(self, request: Request, class_id: UUID, expense_id: UUID) -> Response:
        values = parse_input(ExpenseUpdateSerializer, request.data)
        update_expense(membership=self.membership, expense_id=expense_id, **values)
        return respond_no_content()


class ExpenseVoidView(ClassView):
    access = {"POST": is_treasurer}

    @extend_schema(request=ReasonSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request, class_id: UUID, expense_id: UUID) -> Response:
        values = parse_input(ReasonSerializer, request.data)
        void_expense(membership=self.membership, expense_id=expense_id, **values)
        return respond_no_content()


EXPENSES_PATH = "classes/<uuid:class_id>/expenses"

urlpatterns = [
    path(EXPENSES_PATH, ExpenseListView.as_view()),
    path(f"{EXPENSES_PATH}/<uuid:expense_id>", ExpenseDetailView.as_view()),
    path(f"{EXPENSES_PATH}/<uuid:expense_id>/void", ExpenseVoidView.as_view()),
]
