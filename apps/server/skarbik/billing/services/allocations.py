"""The only writer of `Allocation` rows and `Charge.paid_amount`. Callers hold the class lock."""

from collections import Counter
from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db.models import QuerySet

from skarbik.billing.models import Allocation, Charge, Payment
from skarbik.common.records import update_rows


def sort_oldest_first(charges: Iterable[Charge]) -> list[Charge]:
    return sorted(
        charges,
        key=lambda charge: (
            charge.installment.due_date,
            charge.due.number,
            charge.installment.index,
        ),
    )


def allocate_payments(payments: Sequence[tuple[Payment, Sequence[Charge]]]) -> None:
    """Spread each confirmed payment over its charges, oldest first. The rest stays as credit."""
    allocate_amounts([(payment, payment.amount, charges) for payment, charges in payments])


def allocate_amounts(sources: Sequence[tuple[Payment, int, Sequence[Charge]]]) -> list[Allocation]:
    """Spread the given unallocated amount of each payment over its charges, oldest first."""
    allocations = []
    changed_charges = set()
    for payment, unallocated_amount, charges in sources:
        for charge in sort_oldest_first(charges):
            amount = min(unallocated_amount, charge.remaining_amount)
            if amount == 0:
                continue
            unallocated_amount -= amount
            charge.paid_amount += amount
            changed_charges.add(charge)
            allocations.append(
                Allocation(payment=payment, installment_id=charge.installment_id, amount=amount)
            )
    Allocation.objects.bulk_create(allocations)
    update_rows(Charge, changed_charges, ["paid_amount"])
    return allocations


def list_chosen_charges(payments: Sequence[Payment]) -> list[tuple[Payment, list[Charge]]]:
    """Pair each payment with the charges it names that still exist, for `allocate_payments`."""
    choices = Payment.installments.through.objects.filter(payment__in=payments)
    chosen_keys = set(choices.values_list("payment_id", "installment_id"))
    charges = Charge.objects.select_related("due", "installment").filter(
        child_id__in={payment.child_id for payment in payments},
        installment_id__in={installment_id for _, installment_id in chosen_keys},
    )
    return [
        (
            payment,
            [
                charge
                for charge in charges
                if charge.child_id == payment.child_id
                and (payment.id, charge.installment_id) in chosen_keys
            ],
        )
        for payment in payments
    ]


def list_newest_first(allocations: QuerySet[Allocation]) -> list[Allocation]:
    ordering = ["-payment__date", "-payment__created_at", "-installment__due_date", "-created_at"]
    return list(allocations.select_related("payment").order_by(*ordering))


def reduce_allocations(reductions: Sequence[tuple[Allocation, int]]) -> None:
    """Take the given amount off each allocation and its charge."""
    if not reductions:
        return
    amounts_by_key: Counter[tuple[UUID, UUID]] = Counter()
    for allocation, amount in reductions:
        allocation.amount -= amount
        amounts_by_key[allocation.payment.child_id, allocation.installment_id] += amount
    allocations = [allocation for allocation, _ in reductions]
    Allocation.objects.filter(id__in=[item.id for item in allocations if not item.amount]).delete()
    update_rows(Allocation, [item for item in allocations if item.amount], ["amount"])

    charges = Charge.objects.filter(
        child_id__in={child_id for child_id, _ in amounts_by_key},
        installment_id__in={installment_id for _, installment_id in amounts_by_key},
    )
    for charge in charges:
        charge.paid_amount -= amounts_by_key[charge.child_id, charge.installment_id]
    update_rows(Charge, charges, ["paid_amount"])


def select_reductions(
    allocations: Iterable[Allocation], amount: int
) -> list[tuple[Allocation, int]]:
    """Return the reductions that take `amount` off `allocations`, in the order given."""
    reductions = []
    for allocation in allocations:
        if amount <= 0:
            break
        reductions.append((allocation, min(amount, allocation.amount)))
        amount -= allocation.amount
    return reductions
