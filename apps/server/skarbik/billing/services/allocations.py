"""The only writer of `Allocation` rows and `Charge.paid_amount`. Callers hold the class lock."""

from collections.abc import Iterable, Sequence

from skarbik.billing.models import Allocation, Charge, Payment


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
    allocations = []
    changed_charges = set()
    for payment, charges in payments:
        unallocated_amount = payment.amount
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
    Charge.objects.bulk_update(changed_charges, ["paid_amount"])
