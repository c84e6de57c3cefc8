"""Proposes what to do with each transfer. Only a title that the app generated is exact."""

from collections.abc import Sequence
from functools import cache

from skarbik.statements.matching.debts import (
    DebtBook,
    find_likely_debts,
    find_titled_debts,
    sum_debts,
)
from skarbik.statements.matching.names import Identification, NameIndex
from skarbik.statements.matching.records import (
    RecordBook,
    correct_shares,
    find_differing_claim,
    find_equal_record,
)
from skarbik.statements.matching.titles import Title, TitleParser
from skarbik.statements.matching.types import (
    Caveat,
    ChildEntry,
    Confidence,
    Debt,
    Ledger,
    PaymentRecord,
    Proposal,
    ProposalKind,
    Reason,
)
from skarbik.statements.transfer import Transfer


def match_transfers(transfers: Sequence[Transfer], ledger: Ledger) -> list[Proposal]:
    """Return a proposal for each of `transfers`. No two take the same debt, claim or payment."""
    parse_title = cache(TitleParser(ledger).parse_title)
    titles = [parse_title(transfer.title) for transfer in transfers]
    matcher = Matcher(ledger)
    # Generated titles go first, so that a guess cannot take what one of them names.
    order = sorted(
        range(len(transfers)),
        key=lambda index: (not titles[index].labelled_children, transfers[index].date),
    )
    proposals = {index: matcher.match_transfer(transfers[index], titles[index]) for index in order}
    return [proposals[index] for index in range(len(transfers))]


class Matcher:
    def __init__(self, ledger: Ledger) -> None:
        self.name_index = NameIndex(ledger.children)
        self.debt_book = DebtBook(ledger.debts)
        self.record_book = RecordBook(ledger.records)

    def match_transfer(self, transfer: Transfer, title: Title) -> Proposal:
        identification = self.name_index.identify_children(title, transfer.sender)
        children = sorted(identification.children, key=lambda child: child.transfer_label)
        debts = self.debt_book.list_debts(children)
        named_debts = [debt for debt in debts if debt.installment in title.installments]
        records = self.record_book.list_records(children)

        record = find_equal_record(
            records,
            transfer,
            title,
            identification,
            is_named_debt_open=sum_debts(named_debts) >= transfer.amount,
        )
        if record:
            self.record_book.take_record(record)
            return propose_record(record, title, identification)
        if identification.reason in (Reason.NO_MATCH, Reason.SEVERAL_CHILDREN):
            return Proposal(confidence=Confidence.UNMATCHED, reason=identification.reason)

        claim = find_differing_claim(records, title, identification)
        if claim and (shares := correct_shares(claim.shares, transfer.amount)):
            self.record_book.take_record(claim)
            return Proposal(
                confidence=Confidence.SUGGESTED,
                reason=identification.reason,
                caveat=Caveat.CLAIM_DIFFERS,
                kind=ProposalKind.CLAIM,
                shares=shares,
                record=claim,
            )

        is_labelled = identification.reason == Reason.TRANSFER_TITLE
        if is_labelled and (titled_debts := find_titled_debts(title, debts, transfer.amount)):
            return Proposal(
                confidence=get_title_confidence(children),
                reason=Reason.TRANSFER_TITLE,
                kind=ProposalKind.PAYMENT,
                shares=self.debt_book.pay_debts(titled_debts, transfer.amount, payer=children[0]),
            )
        # A code is taken at its word even when paid; a due named in words may be a loose guess.
        is_coded = bool(title.codes and title.installments)
        candidate_debts = named_debts if named_debts or is_coded else debts
        chosen_debts = find_likely_debts(candidate_debts, transfer.amount) or candidate_debts
        return Proposal(
            confidence=Confidence.SUGGESTED,
            reason=identification.reason,
            caveat=get_caveat(title, chosen_debts, transfer.amount, child_count=len(children)),
            kind=ProposalKind.PAYMENT,
            shares=self.debt_book.pay_debts(chosen_debts, transfer.amount, payer=children[0]),
        )


def get_title_confidence(children: Sequence[ChildEntry]) -> Confidence:
    return Confidence.EXACT if all(child.active for child in children) else Confidence.SUGGESTED


def propose_record(record: PaymentRecord, title: Title, identification: Identification) -> Proposal:
    if record.open_claim_id is None:
        return Proposal(
            confidence=Confidence.SUGGESTED,
            reason=identification.reason,
            caveat=Caveat.ALREADY_RECORDED,
            kind=ProposalKind.LINK,
            shares=record.shares,
            record=record,
        )
    is_titled = identification.reason == Reason.TRANSFER_TITLE and all(
        any(code.covers(installment) for installment in record.installments) for code in title.codes
    )
    return Proposal(
        confidence=Confidence.EXACT if is_titled else Confidence.SUGGESTED,
        reason=Reason.OPEN_CLAIM,
        kind=ProposalKind.CLAIM,
        shares=record.shares,
        record=record,
    )


def get_caveat(
    title: Title, debts: Sequence[Debt], amount: int, *, child_count: int
) -> Caveat | None:
    if title.has_unknown_code:
        return Caveat.UNKNOWN_DUE
    if not debts:
        return Caveat.NOTHING_OWED
    if amount != sum_debts(debts):
        return Caveat.UNDERPAID if amount < sum_debts(debts) else Caveat.OVERPAID
    if child_count > 1:
        return Caveat.UNCLEAR_SPLIT
    # Part of what the codes name stays unpaid, as with one installment under the code "D12".
    return Caveat.UNDERPAID if title.labelled_children else None
