from collections.abc import Collection, Iterable
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet
from django.utils.translation import gettext as _

from skarbik.common.errors import ConflictError, NotFoundError

ModelT = TypeVar("ModelT", bound=Model)


def get_or_not_found(queryset: QuerySet[ModelT], **lookup: Any) -> ModelT:
    try:
        return queryset.get(**lookup)
    except queryset.model.DoesNotExist:  # type: ignore[attr-defined]
        raise NotFoundError from None


def check_ids_unused(model: type[Model], ids: Collection[UUID], *, field: str = "id") -> None:
    """Refuse client-supplied `ids` that repeat or that `model` already has."""
    if len(set(ids)) < len(ids) or model._default_manager.filter(pk__in=ids).exists():
        raise ConflictError("duplicate_id", _("This item has already been saved."), field=field)


def update_rows(model: type[ModelT], rows: Iterable[ModelT], fields: list[str]) -> None:
    """Save `fields` of `rows`, which the caller has read under the class lock, and insert new ones.

    An upsert, because `bulk_update` builds a CASE branch for every row and field.
    """
    model._default_manager.bulk_create(
        rows, update_conflicts=True, unique_fields=["id"], update_fields=fields
    )


def check_version(*, stored_version: int, edited_version: int) -> None:
    if stored_version != edited_version:
        raise ConflictError(
            "stale_version", _("Someone changed this in the meantime. Refresh and try again.")
        )
