from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, Sum

from skarbik.billing.models import Due, Installment, Payment
from skarbik.billing.models.dues import MAX_INSTALLMENT_COUNT
from skarbik.billing.services.charges import sync_charges
from skarbik.billing.services.dues import (
    InstallmentInput,
    audit_due,
    check_installments,
    get_audit_values,
    lock_due,
)
from skarbik.billing.services.participants import filter_pending_payments
from skarbik.classes.audit import AuditAction
from skarbik.classes.models import Child, Membership
from skarbik.common.records import check_ids_unused, check_version
from skarbik.realtime.publisher import ClassEvent, publish_class_event


@dataclass(frozen=True, kw_only=True)
class ChildEffect:
    child: Child
    released_amount: int
    old_remaining_amount: int
    new_remaining_amount: int


@dataclass(frozen=True, kw_only=True)
class DueEditEffect:
    # The children who have paid something and whose remainder or credit changes.
    children: list[ChildEffect]
    old_expected_amount: int
    new_expected_amount: int
    released_amount: int
    pending_payment_count: int


@dataclass(frozen=True, kw_only=True)
class ChargeTotals:
    amount: int
    paid_amount: int


@transaction.atomic
def update_due(
    *,
    membership: Membership,
    due_id: UUID,
    version: int,
    title: str,
    amount_per_child: int,
    deadline: date,
    installments: Sequence[InstallmentInput],
) -> None:
    """Replace the due's terms. An installment whose id is in `installments` is kept."""
    check_installments(installments, amount_per_child=amount_per_child, deadline=deadline)
    due = lock_due(membership, due_id)
    check_version(stored_version=due.version, edited_version=version)
    old_values = get_audit_values(due)

    due.title = title
    due.amount_per_child = amount_per_child
    due.deadline = deadline
    due.installment_count = len(installments)
    due.version += 1
    due.save()
    replace_installments(due, installments)
    audit_due(due, actor=membership, action=AuditAction.DUE_UPDATED, old_values=old_values)
    publish_class_event(due.school_class_id, ClassEvent.DUE_CHANGED)


@transaction.atomic
def preview_due_update(*, membership: Membership, due_id: UUID, **terms: Any) -> DueEditEffect:
    """Run `update_due` and roll it back, so that a preview cannot differ from the save."""
    due = lock_due(membership, due_id)
    old_totals = get_totals_by_child(due)
    update_due(membership=membership, due_id=due_id, **terms)
    effect = describe_effect(due, old_totals)
    transaction.set_rollback(True)
    return effect


def replace_installments(due: Due, inputs: Sequence[InstallmentInput]) -> None:
    old_amounts = dict(due.installments.values_list("id", "amount"))
    new_ids = [item["id"] for item in inputs]
    # One occurrence of each kept id is expected; any other id must be new and unique.
    unexpected_ids = list(new_ids)
    for kept_id in old_amounts.keys() & new_ids:
        unexpected_ids.remove(kept_id)
    check_ids_unused(Installment, unexpected_ids, field="installments")

    # Frees the indexes 1 to 10, because the unique constraint is checked row by row.
    due.installments.update(index=F("index") + MAX_INSTALLMENT_COUNT)
    installments = Installment.objects.bulk_create(
        (Installment(due=due, index=index, **item) for index, item in enumerate(inputs, 1)),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["index", "amount", "due_date"],
    )
    if list(old_amounts.items()) == [(item["id"], item["amount"]) for item in inputs]:
        return
    retarget_payments(old_ids=list(old_amounts), new_ids=new_ids)
    sync_charges(due, list(due.participants.filter(removed=False)), installments)
    due.installments.exclude(id__in=new_ids).delete()


def retarget_payments(*, old_ids: Sequence[UUID], new_ids: Sequence[UUID]) -> None:
    """Keep every payment, open claims and scheduled ones above all, attached to the due.

    A payment for the whole due stays one. Otherwise a dropped installment is replaced by the one
    that now has its index, or by the last.
    """
    choice_model = Payment.installments.through
    chosen_ids_by_payment = defaultdict(set)
    choices = choice_model.objects.filter(installment_id__in=old_ids)
    for payment_id, installment_id in choices.values_list("payment_id", "installment_id"):
        chosen_ids_by_payment[payment_id].add(installment_id)

    replacements = {
        old_id: old_id if old_id in new_ids else new_ids[min(index, len(new_ids) - 1)]
        for index, old_id in enumerate(old_ids)
    }
    new_choices = []
    for payment_id, chosen_ids in chosen_ids_by_payment.items():
        is_whole_due = len(chosen_ids) == len(old_ids)
        target_ids = set(new_ids) if is_whole_due else {replacements[id] for id in chosen_ids}
        new_choices += [
            choice_model(payment_id=payment_id, installment_id=id) for id in target_ids - chosen_ids
        ]
    choice_model.objects.bulk_create(new_choices)


def get_totals_by_child(due: Due) -> dict[UUID, ChargeTotals]:
    rows = due.charges.values_list("child_id").annotate(Sum("amount"), Sum("paid_amount"))
    return {
        child_id: ChargeTotals(amount=amount, paid_amount=paid_amount)
        for child_id, amount, paid_amount in rows
    }


def describe_effect(due: Due, old_totals: dict[UUID, ChargeTotals]) -> DueEditEffect:
    new_totals = get_totals_by_child(due)
    effects = []
    for child in Child.objects.filter(id__in=old_totals).order_by("name"):
        old, new = old_totals[child.id], new_totals[child.id]
        if old.paid_amount and old != new:
            effects.append(
                ChildEffect(
                    child=child,
                    released_amount=old.paid_amount - new.paid_amount,
                    old_remaining_amount=old.amount - old.paid_amount,
                    new_remaining_amount=new.amount - new.paid_amount,
                )
            )
    return DueEditEffect(
        children=effects,
        old_expected_amount=sum(totals.amount for totals in old_totals.values()),
        new_expected_amount=sum(totals.amount for totals in new_totals.values()),
        released_amount=sum(effect.released_amount for effect in effects),
        pending_payment_count=filter_pending_payments(due).count(),
    )
