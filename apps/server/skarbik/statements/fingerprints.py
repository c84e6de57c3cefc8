"""Identifies a transfer across statements without storing its text."""

import hashlib
from collections import Counter
from collections.abc import Sequence

from skarbik.statements.text import fold_text, split_words
from skarbik.statements.transfer import Transfer

FINGERPRINT_LENGTH = 32
# Exports of one account differ in whether an address follows the name.
SENDER_WORD_COUNT = 2


def compute_fingerprints(transfers: Sequence[Transfer]) -> list[str]:
    """Return a distinct hash for each of `transfers`; identical rows are numbered in it."""
    occurrence_counts: Counter[str] = Counter()
    fingerprints = []
    for transfer in transfers:
        sender = "".join(split_words(transfer.sender)[:SENDER_WORD_COUNT])
        content = f"{transfer.date}|{transfer.amount}|{sender}|{fold_text(transfer.title)}"
        occurrence_counts[content] += 1
        digest = hashlib.sha256(f"{content}|{occurrence_counts[content]}".encode())
        fingerprints.append(digest.hexdigest()[:FINGERPRINT_LENGTH])
    return fingerprints
