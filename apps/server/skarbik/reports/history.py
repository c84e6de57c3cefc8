from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.db.models import QuerySet

from skarbik.accounts.models import User
from skarbik.classes.models import AuditEntry, Child, Membership


@dataclass(frozen=True, kw_only=True)
class HistoryEntry:
    entry: AuditEntry
    child_names: list[str]
    # The member that the entry is about: None without one, and empty for a deleted account.
    member_name: str | None


def filter_audit_entries(*, membership: Membership) -> QuerySet[AuditEntry]:
    entries = AuditEntry.objects.filter(school_class_id=membership.school_class_id)
    return entries.select_related("actor") if membership.is_treasurer else entries.none()


def describe_entries(
    *, membership: Membership, entries: Sequence[AuditEntry]
) -> list[HistoryEntry]:
    """Add the current names of the children and members that `entries` refer to by id."""
    all_values = [entry.old_values | entry.new_values for entry in entries]
    children = Child.objects.filter(school_class_id=membership.school_class_id)
    users = User.objects.filter(id__in={values.get("user_id") for values in all_values})
    child_names = {str(id): name for id, name in children.values_list("id", "name")}
    user_names = {str(id): name for id, name in users.values_list("id", "display_name")}
    return [
        HistoryEntry(
            entry=entry,
            child_names=[child_names[id] for id in list_child_ids(values)],
            member_name=user_names.get(values.get("user_id")),
        )
        for entry, values in zip(entries, all_values, strict=True)
    ]


def list_child_ids(values: dict[str, Any]) -> list[str]:
    return [values["child_id"]] if "child_id" in values else values.get("child_ids", [])
