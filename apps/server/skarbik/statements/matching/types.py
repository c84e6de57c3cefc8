"""The matcher's input and output. They are plain values, so matching runs no query."""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from uuid import UUID


@dataclass(frozen=True, kw_only=True, eq=False)
class ChildEntry:
    id: UUID
    name: str
    transfer_label: str
    active: bool = True
    # By user id, since two families may have guardians of one name.
    guardian_names: dict[UUID, str] = field(default_factory=dict)
    # Senders whose earlier transfers were booked for this child.
    sender_names: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True, eq=False)
class InstallmentEntry:
    id: UUID
    index: int
    due_date: date
    due_id: UUID
    due_number: int
    due_title: str
    installment_count: int


@dataclass(frozen=True, kw_only=True, eq=False)
class Debt:
    """What a child owes on an installment that no open claim covers."""

    child: ChildEntry
    installment: InstallmentEntry
    amount: int


@dataclass(frozen=True, kw_only=True)
class Share:
    """One child's part of a transfer."""

    child: ChildEntry
    installments: list[InstallmentEntry]
    amount: int
    # The claimed or confirmed payment that the share stands for.
    payment_id: UUID | None = None
    # The part of `amount` that no installment takes.
    credit_amount: int = 0


@dataclass(frozen=True, kw_only=True, eq=False)
class PaymentRecord:
    """An open claim, or confirmed money that no imported transfer accounts for yet."""

    date: date
    shares: list[Share]
    open_claim_id: UUID | None = None

    @property
    def amount(self) -> int:
        return sum(share.amount for share in self.shares)

    @property
    def children(self) -> set[ChildEntry]:
        return {share.child for share in self.shares}

    @property
    def installments(self) -> set[InstallmentEntry]:
        return {installment for share in self.shares for installment in share.installments}


@dataclass(frozen=True, kw_only=True)
class Ledger:
    children: list[ChildEntry]
    installments: list[InstallmentEntry]
    # Oldest first, which is the order in which payments are allocated.
    debts: list[Debt]
    records: list[PaymentRecord]


class Confidence(StrEnum):
    EXACT = "exact"
    SUGGESTED = "suggested"
    UNMATCHED = "unmatched"


class Reason(StrEnum):
    """What points to the child."""

    TRANSFER_TITLE = "transferTitle"
    OPEN_CLAIM = "openClaim"
    CHILD_NAME = "childName"
    GUARDIAN = "guardian"
    KNOWN_SENDER = "knownSender"
    SURNAME = "surname"
    SEVERAL_CHILDREN = "severalChildren"
    NO_MATCH = "noMatch"


class Caveat(StrEnum):
    """What the treasurer should check besides the child."""

    UNDERPAID = "underpaid"
    OVERPAID = "overpaid"
    NOTHING_OWED = "nothingOwed"
    UNKNOWN_DUE = "unknownDue"
    UNCLEAR_SPLIT = "unclearSplit"
    CLAIM_DIFFERS = "claimDiffers"
    ALREADY_RECORDED = "alreadyRecorded"


class ProposalKind(StrEnum):
    PAYMENT = "payment"
    CLAIM = "claim"
    LINK = "link"


@dataclass(frozen=True, kw_only=True)
class Proposal:
    confidence: Confidence
    reason: Reason
    caveat: Caveat | None = None
    kind: ProposalKind | None = None
    shares: list[Share] = field(default_factory=list)
    # The claim to confirm, or the money to link to.
    record: PaymentRecord | None = None
