from dataclasses import dataclass

from django.db.models import QuerySet

from skarbik.classes.models import Membership
from skarbik.statements.fingerprints import compute_fingerprints
from skarbik.statements.ledger import load_ledger
from skarbik.statements.matching.matcher import match_transfers
from skarbik.statements.matching.types import Proposal
from skarbik.statements.models import SENDER_NAME_MAX_LENGTH, ImportedTransfer, StatementImport
from skarbik.statements.reader.statement import Statement, read_statement
from skarbik.statements.text import extract_sender_name
from skarbik.statements.transfer import Transfer


@dataclass(frozen=True, kw_only=True)
class ProposedTransfer:
    fingerprint: str
    transfer: Transfer
    proposal: Proposal

    @property
    def sender_name(self) -> str:
        sender = self.transfer.sender
        return (extract_sender_name(sender) or sender)[:SENDER_NAME_MAX_LENGTH]


@dataclass(frozen=True, kw_only=True)
class StatementPreview:
    statement: Statement
    transfers: list[ProposedTransfer]
    already_imported_count: int


def preview_statement(*, membership: Membership, data: bytes) -> StatementPreview:
    """Return a proposal for each transfer in `data` that is not imported yet, oldest first."""
    statement = read_statement(data)
    class_id = membership.school_class_id
    imported_transfers = ImportedTransfer.objects.filter(school_class_id=class_id)
    imported_fingerprints = set(imported_transfers.values_list("fingerprint", flat=True))
    transfers = sorted(statement.transfers, key=lambda transfer: transfer.date)
    new_transfers = {
        fingerprint: transfer
        for fingerprint, transfer in zip(compute_fingerprints(transfers), transfers, strict=True)
        if fingerprint not in imported_fingerprints
    }
    proposals = match_transfers(list(new_transfers.values()), load_ledger(class_id))
    return StatementPreview(
        statement=statement,
        transfers=[
            ProposedTransfer(fingerprint=fingerprint, transfer=transfer, proposal=proposal)
            for (fingerprint, transfer), proposal in zip(
                new_transfers.items(), proposals, strict=True
            )
        ],
        already_imported_count=len(transfers) - len(new_transfers),
    )


def filter_statement_imports(*, membership: Membership) -> QuerySet[StatementImport]:
    imports = StatementImport.objects.filter(school_class_id=membership.school_class_id)
    return imports.select_related("created_by")
