"""Chooses the debts that a transfer pays."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import replace

from skarbik.common.money import MAX_GENERATED_TITLE_LENGTH
from skarbik.statements.matching.titles import Title, format_codes
from skarbik.statements.matching.types import ChildEntry, Debt, InstallmentEntry, Share

# Bounds the subset search, which is exponential in the number of debts.
MAX_SUBSET_COUNT = 256

DebtGroup = list[Debt]


class DebtBook:
    """What each child still owes after the proposals made so far."""

    def __init__(self, debts: Iterable[Debt]) -> None:
        self.debts_by_child: dict[ChildEntry, list[Debt]] = defaultdict(list)
        for debt in debts:
            self.debts_by_child[debt.child].append(debt)

    def list_debts(self, children: Sequence[ChildEntry]) -> list[Debt]:
        debts = [debt for child in children for debt in self.debts_by_child[child]]
        return sorted(
            debts, key=lambda debt: (debt.installment.due_date, debt.installment.due_number)
        )

    def pay_debts(self, debts: Sequence[Debt], amount: int, *, payer: ChildEntry) -> list[Share]:
        """Spread `amount` over `debts` in order. A surplus is credit, `payer`'s if none is owed."""
        installments_by_child: dict[ChildEntry, list[InstallmentEntry]] = defaultdict(list)
        amounts_by_child: dict[ChildEntry, int] = defaultdict(int)
        for debt in debts:
            paid_amount = min(amount, debt.amount)
            if paid_amount:
                amount -= paid_amount
                installments_by_child[debt.child].append(debt.installment)
                amounts_by_child[debt.child] += paid_amount
                self.reduce_debt(debt, paid_amount)
        shares = [
            Share(child=child, installments=installments, amount=amounts_by_child[child])
            for child, installments in installments_by_child.items()
        ] or [Share(child=payer, installments=[], amount=0)]
        if amount:
            shares[0] = replace(shares[0], amount=shares[0].amount + amount, credit_amount=amount)
        return shares

    def reduce_debt(self, debt: Debt, paid_amount: int) -> None:
        debts = self.debts_by_child[debt.child]
        if paid_amount == debt.amount:
            debts.remove(debt)
        else:
            debts[debts.index(debt)] = replace(debt, amount=debt.amount - paid_amount)


def sum_debts(debts: Iterable[Debt]) -> int:
    return sum(debt.amount for debt in debts)


def find_subsets(groups: Sequence[DebtGroup], amount: int) -> list[list[Debt]] | None:
    """Return every choice of `groups` that sums to `amount`, or None if there are too many."""
    unvisited_amount = sum(sum_debts(group) for group in groups)
    subsets: list[tuple[int, list[Debt]]] = [(0, [])]
    for group in groups:
        group_amount = sum_debts(group)
        unvisited_amount -= group_amount
        subsets = [
            (total, debts)
            for subtotal, chosen in subsets
            for total, debts in ((subtotal + group_amount, chosen + group), (subtotal, chosen))
            if total <= amount <= total + unvisited_amount
        ]
        if len(subsets) > MAX_SUBSET_COUNT:
            return None
    return [debts for total, debts in subsets if total == amount]


def find_titled_debts(title: Title, debts: Sequence[Debt], amount: int) -> list[Debt] | None:
    """Return the only choice of `debts` that fits a generated `title` and `amount`."""
    named_debts = [debt for debt in debts if debt.installment in title.installments]
    surplus = amount - sum_debts(named_debts)
    if surplus > 0:
        subsets = [named_debts + extra for extra in find_omitted_debts(title, debts, surplus)]
    else:
        subsets = find_subsets(group_by_code(title, named_debts), amount) or []
    fitting_subsets = [subset for subset in subsets if covers_title(subset, title)]
    return fitting_subsets[0] if len(fitting_subsets) == 1 else None


def group_by_code(title: Title, debts: Iterable[Debt]) -> list[DebtGroup]:
    """A code without an installment number pays a child's whole due or none of it."""
    whole_due_numbers = {code.number for code in title.codes if not code.indexes}
    groups = defaultdict(list)
    for debt in debts:
        number = debt.installment.due_number
        index = None if number in whole_due_numbers else debt.installment.index
        groups[debt.child, number, index].append(debt)
    return list(groups.values())


def find_omitted_debts(title: Title, debts: Sequence[Debt], surplus: int) -> list[list[Debt]]:
    """Return the choices of debts whose codes the app would have dropped to shorten `title`."""
    named_numbers = {code.number for code in title.codes}
    other_groups = [[debt] for debt in debts if debt.installment.due_number not in named_numbers]
    labels = " ".join(child.transfer_label for child in title.labelled_children)

    def get_full_length(extra_debts: Iterable[Debt]) -> int:
        installments = [*title.installments, *(debt.installment for debt in extra_debts)]
        return len(f"{format_codes(installments)} {labels}")

    subsets = find_subsets(other_groups, surplus) or []
    return [subset for subset in subsets if get_full_length(subset) > MAX_GENERATED_TITLE_LENGTH]


def covers_title(debts: Collection[Debt], title: Title) -> bool:
    """Tell whether every label, due and installment number in `title` gets some money."""
    paid_indexes = defaultdict(set)
    for debt in debts:
        paid_indexes[debt.installment.due_number].add(debt.installment.index)
    return {debt.child for debt in debts} == set(title.labelled_children) and all(
        code.number in paid_indexes and paid_indexes[code.number] >= set(code.indexes)
        for code in title.codes
    )


def find_likely_debts(debts: Sequence[Debt], amount: int) -> list[Debt] | None:
    """Return `debts` that sum to `amount`, preferring more children, fewer dues, then older."""
    equal_debts = [[debt] for debt in debts if debt.amount == amount]
    if equal_debts and len({debt.child for debt in debts}) == 1:
        return equal_debts[0]
    subsets = find_subsets([[debt] for debt in debts], amount) or equal_debts
    return min(
        subsets,
        key=lambda subset: (
            -len({debt.child for debt in subset}),
            len({debt.installment.due_number for debt in subset}),
        ),
        default=None,
    )
