from typing import Any, TypeVar
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db.models import Model, QuerySet
from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request

from skarbik.api.serializers import Serializer
from skarbik.common.errors import InvalidInputError

PAGE_SIZE = 40

ModelT = TypeVar("ModelT", bound=Model)


class PageQuerySerializer(Serializer):
    cursor = serializers.CharField(required=False)


class PageSerializer(Serializer):
    """A subclass adds `results`."""

    next_cursor = serializers.CharField(allow_null=True)


def paginate(
    queryset: QuerySet[ModelT, Any], request: Request, *, ordering: tuple[str, ...]
) -> tuple[list[ModelT], str | None]:
    """Return the page that the request's `cursor` selects, and the cursor of the next page."""
    paginator = CursorPagination()
    paginator.page_size = PAGE_SIZE
    paginator.ordering = ordering
    try:
        rows = paginator.paginate_queryset(queryset, request) or []
    except (NotFound, ValidationError):
        # ValidationError: the cursor decodes, but its position does not fit the ordering field.
        message = _("The request is not valid.")
        raise InvalidInputError("invalid_cursor", message, field="cursor") from None
    next_link = paginator.get_next_link()
    return rows, parse_qs(urlsplit(next_link).query)["cursor"][0] if next_link else None
