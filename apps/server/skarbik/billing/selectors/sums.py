from typing import Any

from django.db.models import F, Func, IntegerField, QuerySet, Subquery
from django.db.models.functions import Coalesce


def build_sum_subquery(rows: QuerySet[Any], field: str) -> Coalesce:
    """Return the sum of `field` over `rows` as an expression, so that many sums take one query."""
    # Func instead of Sum, which would add a GROUP BY and return a row per record.
    total = Func(F(field), function="SUM", output_field=IntegerField())
    return Coalesce(Subquery(rows.order_by().values(total=total)), 0)
