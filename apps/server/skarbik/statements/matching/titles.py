"""Reads due codes and labels, as in "D12 R1, D14 Jan Ola", and dues named in words."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from skarbik.statements.matching.types import ChildEntry, InstallmentEntry, Ledger
from skarbik.statements.text import fold_text, split_words

# A longer remainder cannot be the labels of one family.
MAX_LABELS_LENGTH = 40
STEM_LENGTH = 5
MIN_DUE_WORD_LENGTH = 4

DUE_CODE = re.compile(r"d(\d{1,6})((?:r\d{1,2})*)")
SPACED_CODES = re.compile(r"\b(?:d ?\d{1,6}(?: ?r(?:ata)? ?\d{1,2})* ?)+")
# "5 maja" and "miesiąc maja" name the month, not a child.
MONTH_OF_MAY = re.compile(r"\b(?:\d\d?|miesiac[au]?) maja\b")


@dataclass(frozen=True, kw_only=True)
class DueCode:
    number: int
    # Empty when the whole due is meant.
    indexes: tuple[int, ...]

    def covers(self, installment: InstallmentEntry) -> bool:
        return installment.due_number == self.number and (
            not self.indexes or installment.index in self.indexes
        )


@dataclass(frozen=True, kw_only=True)
class Title:
    words: list[str]
    codes: list[DueCode]
    # What the codes or, without a known code, the words name.
    installments: set[InstallmentEntry]
    has_unknown_code: bool
    # Not empty only if the title is nothing but codes and labels that identify these children.
    labelled_children: list[ChildEntry]


def format_codes(installments: Sequence[InstallmentEntry]) -> str:
    """Return the codes that the app writes for `installments`."""
    installments_by_due = defaultdict(set)
    for installment in installments:
        installments_by_due[installment.due_number, installment.installment_count].add(installment)
    return ", ".join(
        f"D{number}" + "".join(f" R{item.index}" for item in items if len(items) < count)
        for (number, count), items in installments_by_due.items()
    )


def get_stems(words: Sequence[str]) -> set[str]:
    """Cut off case endings, so that "wycieczkę" equals "Wycieczka" and "kina" equals "Kino"."""
    return {
        word[:STEM_LENGTH].rstrip("aeiouy")
        for word in words
        if len(word) >= MIN_DUE_WORD_LENGTH and word.isalpha()
    }


class TitleParser:
    def __init__(self, ledger: Ledger) -> None:
        self.children_by_label = {child.transfer_label.lower(): child for child in ledger.children}
        names = {child: fold_text(child.name) for child in ledger.children}
        # Labels that begin the name of another child.
        self.prefix_labels = {
            label
            for label, owner in self.children_by_label.items()
            if any(name.startswith(label) and child is not owner for child, name in names.items())
        }
        first_names = {child: fold_text(child.name.split()[0]) for child in ledger.children}
        self.shared_labels = {
            first_name
            for child, first_name in first_names.items()
            if self.children_by_label.get(first_name, child) is not child
        }
        self.installments_by_due: dict[int, list[InstallmentEntry]] = defaultdict(list)
        self.due_numbers_by_stem: dict[str, set[int]] = defaultdict(set)
        for installment in ledger.installments:
            self.installments_by_due[installment.due_number].append(installment)
            for stem in get_stems(split_words(installment.due_title)):
                self.due_numbers_by_stem[stem].add(installment.due_number)

    def parse_title(self, text: str) -> Title:
        spaced_text = " ".join(split_words(text))
        code_text = "".join(SPACED_CODES.findall(spaced_text)).replace(" ", "").replace("ata", "")
        codes = [
            DueCode(number=int(number), indexes=tuple(map(int, indexes.split("r")[1:])))
            for number, indexes in DUE_CODE.findall(code_text)
        ]
        remainder = SPACED_CODES.sub(" ", spaced_text)
        words = MONTH_OF_MAY.sub(" ", remainder).split()
        installments_by_code = [self.list_coded_installments(code) for code in codes]
        return Title(
            words=words,
            codes=codes,
            installments=set().union(*installments_by_code) or self.list_named_installments(words),
            has_unknown_code=not all(installments_by_code),
            labelled_children=self.resolve_labels(remainder.split()) if codes else [],
        )

    def list_coded_installments(self, code: DueCode) -> list[InstallmentEntry]:
        return list(filter(code.covers, self.installments_by_due.get(code.number, [])))

    def list_named_installments(self, words: Sequence[str]) -> set[InstallmentEntry]:
        """Return the installments of the dues whose titles share the most words with `words`."""
        word_counts = Counter(
            number for stem in get_stems(words) for number in self.due_numbers_by_stem.get(stem, ())
        )
        best_count = max(word_counts.values(), default=0)
        return {
            installment
            for number, word_count in word_counts.items()
            if word_count == best_count
            for installment in self.installments_by_due[number]
        }

    def resolve_labels(self, words: Sequence[str]) -> list[ChildEntry]:
        """Return the children whose labels spell `words`, unless another reading exists."""
        text = "".join(words)
        if len(text) > MAX_LABELS_LENGTH:
            return []
        if all(word in self.children_by_label for word in words):
            readings = [list(words)]
        else:
            readings = list(islice(self.split_labels(text), 2))
        if len(readings) != 1 or any(self.is_ambiguous(label, words) for label in readings[0]):
            return []
        return [self.children_by_label[label] for label in dict.fromkeys(readings[0])]

    def split_labels(self, text: str) -> Iterator[list[str]]:
        if not text:
            yield []
        for length in range(1, len(text) + 1):
            if text[:length] in self.children_by_label:
                for labels in self.split_labels(text[length:]):
                    yield [text[:length], *labels]

    def is_ambiguous(self, label: str, words: Sequence[str]) -> bool:
        """Tell whether a parent could have typed `label` to mean another child."""
        if label in self.shared_labels:
            return True
        # "Jan K." is not the label JanK when another Jan's surname starts with K.
        return label in self.prefix_labels and not any(label in word for word in words)
