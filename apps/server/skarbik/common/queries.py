from collections.abc import Callable
from functools import lru_cache, wraps
from typing import Any, ParamSpec, TypeVar

from django.db.models import F, Func, IntegerField, QuerySet, Subquery
from django.db.models.expressions import Combinable
from django.db.models.functions import Coalesce

QUERY_CACHE_SIZE = 32

Parameters = ParamSpec("Parameters")
QuerySetT = TypeVar("QuerySetT", bound=QuerySet[Any, Any])


def build_once(build_query: Callable[Parameters, QuerySetT]) -> Callable[Parameters, QuerySetT]:
    """Build a queryset once per process and arguments, and return an unevaluated copy of it.

    Resolving subqueries takes Django longer than PostgreSQL takes to run them. No rows are kept,
    but `build_query` must depend on its arguments alone, and so not on the clock.
    """
    get_query = lru_cache(maxsize=QUERY_CACHE_SIZE)(build_query)

    @wraps(build_query)
    def copy_query(*args: Any, **kwargs: Any) -> QuerySetT:
        return get_query(*args, **kwargs).all()

    return copy_query


def build_sum_subquery(rows: QuerySet[Any], value: str | Combinable) -> Coalesce:
    """Return the sum of `value` over `rows` as an expression, so that many sums take one query."""
    # Func instead of Sum, which would add a GROUP BY and return a row per record.
    total = Func(value, function="SUM", output_field=IntegerField())
    return Coalesce(Subquery(rows.order_by().values(total=total)), 0)


def build_count_subquery(rows: QuerySet[Any], field: str = "pk") -> Subquery:
    """Return the number of distinct values of `field` in `rows` as an expression."""
    count = Func(F(field), template="COUNT(DISTINCT %(expressions)s)", output_field=IntegerField())
    return Subquery(rows.order_by().values(count=count))
