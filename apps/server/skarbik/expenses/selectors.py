from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Q, QuerySet, Sum
from django.db.models.functions import TruncMonth

from skarbik.classes.access import can_see_expenses
from skarbik.classes.models import Membership
from skarbik.common.records import get_or_not_found
from skarbik.expenses.models import Expense
from skarbik.expenses.search import normalize_search_text
from skarbik.files.models import OwnerType, StoredFile
from skarbik.files.selectors import get_attachments_by_owner


@dataclass(frozen=True, kw_only=True)
class ExpenseItem:
    expense: Expense
    attachments: list[StoredFile]


@dataclass(frozen=True, kw_only=True)
class CategoryTotal:
    category: str
    amount: int


@dataclass(frozen=True, kw_only=True)
class MonthTotal:
    month: date
    amount: int


@dataclass(frozen=True, kw_only=True)
class ExpenseTotals:
    """`spent_amount` and `categories` ignore the list's filter; `months` follow it."""

    spent_amount: int
    categories: list[CategoryTotal]
    months: list[MonthTotal]


def filter_visible_expenses(membership: Membership) -> QuerySet[Expense]:
    expenses = Expense.objects.filter(school_class_id=membership.school_class_id)
    return expenses.select_related("event") if can_see_expenses(membership) else expenses.none()


def filter_expenses(
    *, membership: Membership, event_id: UUID | None = None, school_year: str | None = None
) -> QuerySet[Expense]:
    """Return the expenses of `event_id`, or else of `school_year`, by default the current one."""
    expenses = filter_visible_expenses(membership)
    if event_id:
        return expenses.filter(event_id=event_id)
    return expenses.filter(school_year=school_year or membership.school_class.school_year)


def list_expense_school_years(*, membership: Membership) -> list[str]:
    """Return the current school year and each one that has an expense, newest first."""
    years = filter_visible_expenses(membership).values_list("school_year", flat=True).distinct()
    return sorted({membership.school_class.school_year, *years}, reverse=True)


def build_expense_filter(*, search: str, category: str | None) -> Q:
    """Match the expenses in `category` whose title and note hold every word of `search`."""
    condition = Q(category=category) if category else Q()
    for word in normalize_search_text(search).split():
        condition &= Q(search_text__contains=word)
    return condition


def list_expense_items(expenses: Sequence[Expense]) -> list[ExpenseItem]:
    attachments = get_attachments_by_owner(
        owner_type=OwnerType.EXPENSE, owner_ids=[expense.id for expense in expenses]
    )
    return [
        ExpenseItem(expense=expense, attachments=attachments[expense.id]) for expense in expenses
    ]


def get_expense_item(*, membership: Membership, expense_id: UUID) -> ExpenseItem:
    expenses = filter_visible_expenses(membership).select_related("created_by")
    [item] = list_expense_items([get_or_not_found(expenses, id=expense_id)])
    return item


def get_expense_totals(expenses: QuerySet[Expense], *, list_filter: Q) -> ExpenseTotals:
    """Sum the unvoided `expenses`: categories largest first, months newest first."""
    rows = (
        expenses.filter(voided=False)
        .values("category", month=TruncMonth("date"))
        .annotate(total=Sum("amount"), listed_total=Sum("amount", filter=list_filter, default=0))
        .order_by("-month", "category")
    )
    category_amounts: Counter[str] = Counter()
    month_amounts: Counter[date] = Counter()
    for row in rows:
        category_amounts[row["category"]] += row["total"]
        month_amounts[row["month"]] += row["listed_total"]
    return ExpenseTotals(
        spent_amount=category_amounts.total(),
        categories=[
            CategoryTotal(category=category, amount=amount)
            for category, amount in category_amounts.most_common()
        ],
        months=[
            MonthTotal(month=month, amount=amount)
            for month, amount in month_amounts.items()
            if amount
        ],
    )
