"""A child's transfer label is the short unique name that ends a transfer title."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import count

from anyascii import anyascii

from skarbik.classes.models import TRANSFER_LABEL_MAX_LENGTH, Child

# Replaces a first name of under two letters, which could be misread as a due code such as "D2".
FALLBACK_FIRST_NAME = "Dziecko"
MAX_SURNAME_LETTER_COUNT = 4


def split_name(name: str) -> tuple[str, str]:
    """Return the ASCII-folded first name and surname in `name`."""
    words = [re.sub("[^A-Za-z]", "", anyascii(word)).capitalize() for word in name.split()]
    first_name = words[0] if len(words[0]) >= 2 else FALLBACK_FIRST_NAME
    return first_name[:TRANSFER_LABEL_MAX_LENGTH], words[-1] if len(words) > 1 else ""


def generate_candidates(first_name: str, surname: str, *, has_namesake: bool) -> Iterator[str]:
    def append_suffix(suffix: str) -> str:
        return first_name[: TRANSFER_LABEL_MAX_LENGTH - len(suffix)] + suffix

    if not (has_namesake and surname):
        yield first_name
    for letter_count in range(1, min(len(surname), MAX_SURNAME_LETTER_COUNT) + 1):
        yield append_suffix(surname[:letter_count])
    for number in count(2):
        yield append_suffix(f"{surname[:1]}{number}")


def assign_transfer_labels(names: Sequence[str], *, classmates: Sequence[Child]) -> list[str]:
    """Return a label for each of `names`, unique among themselves and `classmates`."""
    used_labels = {child.transfer_label.lower() for child in classmates}
    all_names = [*names, *(child.name for child in classmates)]
    first_name_counts = Counter(split_name(name)[0] for name in all_names)

    labels = []
    for name in names:
        first_name, surname = split_name(name)
        candidates = generate_candidates(
            first_name, surname, has_namesake=first_name_counts[first_name] > 1
        )
        label = next(candidate for candidate in candidates if candidate.lower() not in used_labels)
        used_labels.add(label.lower())
        labels.append(label)
    return labels
