"""Keeps a due's charges in step with its installments and participants.

Callers hold the class lock.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from skarbik.billing.models import (
    Allocation,
    Charge,
    Due,
    DueParticipant,
    Installment,
    Payment,
    PaymentState,
)
from skarbik.billing.services.allocations import (
    allocate_amounts,
    list_newest_first,
    reduce_allocations,
    select_reductions,
)

# A child's id and an installment's id.
ChargeKey = tuple[UUID, UUID]


def split_amount(installment_amounts: Sequence[int], private_amount: int | None) -> list[int]:
    """Return what a child owes on each installment. A discount comes off the last ones first."""
    if private_amount is None:
        return list(installment_amounts)
    amounts: list[int] = []
    for installment_amount in installment_amounts:
        amounts.append(min(installment_amount, private_amount - sum(amounts)))
    return amounts


def compute_charge_amounts(
    participants: Sequence[DueParticipant], installments: Sequence[Installment]
) -> dict[ChargeKey, int]:
    installment_amounts = [installment.amount for installment in installments]
    return {
        (participant.child_id, installment.id): amount
        for participant in participants
        if not participant.removed
        for installment, amount in zip(
            installments, split_amount(installment_amounts, participant.private_amount), strict=True
        )
    }


def sync_charges(
    due: Due, participants: Sequence[DueParticipant], installments: Sequence[Installment]
) -> dict[Payment, int]:
    """Bill `participants` for `installments`, and return the amounts released to credit.

    Money that an installment can no longer hold first moves to the due's other installments.
    """
    child_ids = [participant.child_id for participant in participants]
    amounts = compute_charge_amounts(participants, installments)
    surplus_by_payment = release_surplus(due, child_ids, amounts)
    save_charges(due, child_ids, amounts)
    mark_claimed_charges(child_ids)
    return reallocate_surplus(due, surplus_by_payment) if surplus_by_payment else {}


def reallocate_surplus(due: Due, surplus_by_payment: dict[Payment, int]) -> dict[Payment, int]:
    """Spread each surplus over its child's charges in `due`, and return what does not fit."""
    child_ids = {payment.child_id for payment in surplus_by_payment}
    charges_by_child = defaultdict(list)
    for charge in due.charges.filter(child_id__in=child_ids).select_related("installment"):
        charges_by_child[charge.child_id].append(charge)
    oldest_payments = sorted(surplus_by_payment, key=lambda item: (item.date, item.created_at))
    for allocation in allocate_amounts(
        [
            (payment, surplus_by_payment[payment], charges_by_child[payment.child_id])
            for payment in oldest_payments
        ]
    ):
        surplus_by_payment[allocation.payment] -= allocation.amount
    return {payment: amount for payment, amount in surplus_by_payment.items() if amount}


def release_surplus(
    due: Due, child_ids: Collection[UUID], amounts: dict[ChargeKey, int]
) -> dict[Payment, int]:
    """Reduce each charge's allocations to its new amount, and return what each payment frees."""
    allocations = Allocation.objects.filter(installment__due=due, payment__child_id__in=child_ids)
    allocations_by_key = defaultdict(list)
    for allocation in list_newest_first(allocations):
        key = (allocation.payment.child_id, allocation.installment_id)
        allocations_by_key[key].append(allocation)

    reductions = []
    for key, charge_allocations in allocations_by_key.items():
        paid_amount = sum(allocation.amount for allocation in charge_allocations)
        reductions += select_reductions(charge_allocations, paid_amount - amounts.get(key, 0))
    reduce_allocations(reductions)

    surplus_by_payment: dict[Payment, int] = defaultdict(int)
    for allocation, amount in reductions:
        surplus_by_payment[allocation.payment] += amount
    return surplus_by_payment


def save_charges(due: Due, child_ids: Collection[UUID], amounts: dict[ChargeKey, int]) -> None:
    charges = due.charges.filter(child_id__in=child_ids)
    dropped_ids = [
        charge.id for charge in charges if (charge.child_id, charge.installment_id) not in amounts
    ]
    Charge.objects.filter(id__in=dropped_ids).delete()
    Charge.objects.bulk_create(
        (
            Charge(due=due, child_id=child_id, installment_id=installment_id, amount=amount)
            for (child_id, installment_id), amount in amounts.items()
        ),
        update_conflicts=True,
        unique_fields=["installment", "child"],
        update_fields=["amount"],
    )


def mark_claimed_charges(child_ids: Collection[UUID]) -> None:
    """Point each unmarked charge of these children at an open claim that names it."""
    choices = Payment.installments.through.objects.filter(
        payment__child_id__in=child_ids, payment__state=PaymentState.CLAIMED
    )
    for child_id, claim_id, installment_id in choices.values_list(
        "payment__child_id", "payment__claim_id", "installment_id"
    ):
        charges = Charge.objects.filter(child_id=child_id, installment_id=installment_id)
        charges.filter(open_claim=None).update(open_claim_id=claim_id)
