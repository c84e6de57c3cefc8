"""Finds the open claim or the confirmed payment that a transfer stands for."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import timedelta

from skarbik.statements.matching.names import Identification
from skarbik.statements.matching.titles import Title
from skarbik.statements.matching.types import ChildEntry, PaymentRecord, Reason, Share
from skarbik.statements.transfer import Transfer

# How far a record's date may be from the transfer's when no installment ties them together.
MAX_DATE_DISTANCE = timedelta(days=14)


class RecordBook:
    """The records that no proposal has taken yet."""

    def __init__(self, records: Iterable[PaymentRecord]) -> None:
        self.records_by_child: dict[ChildEntry, list[PaymentRecord]] = defaultdict(list)
        for record in records:
            for child in record.children:
                self.records_by_child[child].append(record)

    def list_records(self, children: Sequence[ChildEntry]) -> list[PaymentRecord]:
        records = (record for child in children for record in self.records_by_child[child])
        return list(dict.fromkeys(records))

    def take_record(self, record: PaymentRecord) -> None:
        payment_ids = {share.payment_id for share in record.shares}
        for candidate in self.list_records(list(record.children)):
            if candidate.shares[0].payment_id in payment_ids:
                for child in candidate.children:
                    self.records_by_child[child].remove(candidate)


def find_equal_record(
    records: Sequence[PaymentRecord],
    transfer: Transfer,
    title: Title,
    identification: Identification,
    *,
    is_named_debt_open: bool,
) -> PaymentRecord | None:
    """Return the record of the same amount for the same children, closest in date."""
    if not records:
        return None

    def is_plausible(record: PaymentRecord) -> bool:
        is_recent = abs(record.date - transfer.date) <= MAX_DATE_DISTANCE
        if not (title.installments and record.installments):
            return is_recent or record.open_claim_id is not None
        if record.installments.isdisjoint(title.installments):
            return False
        # While the due is still owed, an old payment is its earlier installment.
        return is_recent or record.open_claim_id is not None or not is_named_debt_open

    def has_same_children(record: PaymentRecord) -> bool:
        return not identification.is_named or record.children == identification.children

    plausible_records = [
        record
        for record in records
        if record.amount <= transfer.amount
        and record.children <= identification.children
        and is_plausible(record)
    ]
    plausible_records.sort(key=lambda record: abs(record.date - transfer.date))
    equal_records = [record for record in plausible_records if record.amount == transfer.amount]
    if identification.reason == Reason.SEVERAL_CHILDREN:
        claims = [record for record in equal_records if record.open_claim_id]
        return claims[0] if len(claims) == 1 and title.installments else None
    for record in equal_records:
        if has_same_children(record):
            return record
    combined_record = combine_payments(plausible_records, transfer.amount)
    return combined_record if combined_record and has_same_children(combined_record) else None


def combine_payments(records: Sequence[PaymentRecord], amount: int) -> PaymentRecord | None:
    """Join the leading `records` that add up to `amount`: one per sibling, or one per due."""
    confirmed_records = [record for record in records if record.open_claim_id is None]
    shares: list[Share] = []
    for record in confirmed_records:
        shares.extend(record.shares)
        if sum(share.amount for share in shares) == amount:
            return PaymentRecord(date=confirmed_records[0].date, shares=shares)
    return None


def find_differing_claim(
    records: Sequence[PaymentRecord], title: Title, identification: Identification
) -> PaymentRecord | None:
    """Return an open claim on the titled installments, whatever its amount."""
    for record in records:
        if (
            record.open_claim_id
            and record.children == identification.children
            and not record.installments.isdisjoint(title.installments)
        ):
            return record
    return None


def correct_shares(shares: Sequence[Share], amount: int) -> list[Share] | None:
    """Put the difference from `amount` on the last share, unless that leaves it nothing."""
    *other_shares, last_share = shares
    last_amount = amount - sum(share.amount for share in other_shares)
    return [*other_shares, replace(last_share, amount=last_amount)] if last_amount > 0 else None
