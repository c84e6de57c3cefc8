"""The transfer title and QR payload. The app builds the same strings for its own QR codes."""

import re
from collections import defaultdict
from collections.abc import Sequence

from skarbik.billing.models import Due, Installment
from skarbik.common.money import MAX_GENERATED_TITLE_LENGTH

MAX_RECIPIENT_LENGTH = 20
DISALLOWED_CHARACTERS = re.compile(r"[^A-Za-z0-9ĄĆĘŁŃÓŚŹŻąćęłńóśźż ,./-]")


def build_transfer_title(installments: Sequence[Installment], *, label: str) -> str:
    """Return a title like `D12 R1, D14 Jan`, dropping whole due codes from the end to fit."""
    indexes_by_due: dict[Due, list[int]] = defaultdict(list)
    for installment in sorted(installments, key=lambda item: (item.due.number, item.index)):
        indexes_by_due[installment.due].append(installment.index)
    codes = [build_due_code(due, indexes) for due, indexes in indexes_by_due.items()]
    while codes:
        title = f"{', '.join(codes)} {label}"
        if len(title) <= MAX_GENERATED_TITLE_LENGTH:
            return title
        codes.pop()
    return label


def build_due_code(due: Due, indexes: Sequence[int]) -> str:
    if len(indexes) == due.installment_count:
        return f"D{due.number}"
    return " ".join([f"D{due.number}", *(f"R{index}" for index in indexes)])


def build_qr_payload(*, account: str, amount: int, recipient: str, title: str) -> str:
    short_recipient = sanitize_text(recipient)[:MAX_RECIPIENT_LENGTH].rstrip()
    return f"|PL|{account}|{amount:06}|{short_recipient}|{sanitize_text(title)}|||"


def sanitize_text(text: str) -> str:
    return " ".join(DISALLOWED_CHARACTERS.sub("", text).split())
