"""Changes to the class list, with their effects on dues, trips and open sockets."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from skarbik.billing.services.participants import add_children_to_dues, waive_installments
from skarbik.classes.models import Membership
from skarbik.classes.services.children import ChildInput, add_children, lock_child, set_child_active
from skarbik.common.records import check_version
from skarbik.events.services.registrations import withdraw_from_future_trips
from skarbik.realtime.publisher import publish_class_change


@transaction.atomic
def enroll_children(
    *, membership: Membership, children: Sequence[ChildInput], due_ids: Sequence[UUID] = ()
) -> None:
    """Add children to the class, and bill them only for the existing dues in `due_ids`."""
    child_ids = [child.id for child in add_children(membership=membership, children=children)]
    add_children_to_dues(membership=membership, child_ids=child_ids, due_ids=due_ids)
    publish_class_change(membership.school_class_id)


@transaction.atomic
def rename_child(
    *, membership: Membership, child_id: UUID, name: str, version: int | None = None
) -> None:
    """The transfer label stays, because families keep it in their banks' saved transfers."""
    child = lock_child(membership, child_id)
    if version is not None:
        check_version(stored_version=child.version, edited_version=version)
    child.name = name
    child.version += 1
    child.save(update_fields=["name", "version"])
    publish_class_change(membership.school_class_id)


@transaction.atomic
def deactivate_child(
    *, membership: Membership, child_id: UUID, waived_installment_ids: Sequence[UUID] = ()
) -> None:
    """The child keeps their history, and still owes every installment that is not waived."""
    set_child_active(membership=membership, child_id=child_id, active=False)
    waive_installments(
        membership=membership,
        child_id=child_id,
        installment_ids=waived_installment_ids,
        field="waived_installment_ids",
    )
    withdraw_from_future_trips(child_id)
    publish_class_change(membership.school_class_id)


@transaction.atomic
def reactivate_child(*, membership: Membership, child_id: UUID) -> None:
    set_child_active(membership=membership, child_id=child_id, active=True)
    publish_class_change(membership.school_class_id)
