"""The money rules as plain arithmetic, sharing no code with the server."""

from dataclasses import dataclass, field
from uuid import UUID

SIGNS_BY_KIND = {"payment": 1, "income": 1, "expense": -1, "refund": -1, "payout": -1}


@dataclass
class Entry:
    id: UUID
    kind: str
    amount: int
    child_id: UUID | None = None


@dataclass
class DueModel:
    amount: int
    # Maps each participant to their private amount, or to None.
    participants: dict[UUID, int | None]


@dataclass
class LedgerModel:
    starting_budget: int
    # Only what counts: a pending entry is added on confirmation, and a voided one is removed.
    entries: list[Entry] = field(default_factory=list)
    dues: dict[UUID, DueModel] = field(default_factory=dict)

    def get_balance(self):
        movements = [SIGNS_BY_KIND[entry.kind] * entry.amount for entry in self.entries]
        return self.starting_budget + sum(movements)

    def get_sum(self, kind, child_id):
        entries = [entry for entry in self.entries if entry.child_id == child_id]
        return sum(entry.amount for entry in entries if entry.kind == kind)

    def can_void(self, entry):
        if entry.kind != "payment":
            return True
        remaining_amount = self.get_sum("payment", entry.child_id) - entry.amount
        return self.get_sum("refund", entry.child_id) <= remaining_amount

    def get_billed_amounts(self):
        return {
            (due_id, child_id): due.amount if amount is None else min(amount, due.amount)
            for due_id, due in self.dues.items()
            for child_id, amount in due.participants.items()
        }
