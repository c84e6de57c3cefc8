"""Decides which children a title and a sender point to. Amounts play no part."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from functools import cache
from itertools import permutations

from skarbik.statements.matching.inflection import list_first_name_forms, list_name_forms
from skarbik.statements.matching.titles import Title
from skarbik.statements.matching.types import ChildEntry, Reason
from skarbik.statements.text import extract_sender_name, split_words

# Enough for the two holders of a joint account.
MAX_SENDER_WORD_COUNT = 6

WordIndex = dict[str, set[ChildEntry]]
PersonIndex = dict[tuple[str, str], set[ChildEntry]]


@dataclass(frozen=True)
class Identification:
    children: set[ChildEntry]
    reason: Reason

    @property
    def is_named(self) -> bool:
        """Whether the title names each child, as opposed to a family that they belong to."""
        return self.reason in (Reason.TRANSFER_TITLE, Reason.CHILD_NAME)


def look_up_words(index: WordIndex, words: Iterable[str]) -> set[ChildEntry]:
    return set().union(*(index[word] for word in words if word in index))


def look_up_person(index: PersonIndex, words: Iterable[str]) -> set[ChildEntry]:
    """Find a first name and a surname among `words`, in either order."""
    return set().union(*(index[key] for key in permutations(words, 2) if key in index))


def is_one_family(children: Collection[ChildEntry]) -> bool:
    if len(children) <= 1:
        return bool(children)
    return bool(set.intersection(*(set(child.guardian_names) for child in children)))


class NameIndex:
    def __init__(self, children: Iterable[ChildEntry]) -> None:
        self.first_names: WordIndex = defaultdict(set)
        self.surnames: WordIndex = defaultdict(set)
        self.guardians: PersonIndex = defaultdict(set)
        self.known_senders: WordIndex = defaultdict(set)
        for child in children:
            first_name, *surnames = split_words(child.name) or [""]
            for form in list_first_name_forms(first_name) | {child.transfer_label.lower()}:
                self.first_names[form].add(child)
            for surname in surnames:
                for form in list_name_forms(surname) if len(surname) > 1 else ():
                    self.surnames[form].add(child)
            for guardian_name in child.guardian_names.values():
                first_name, *surnames = split_words(guardian_name) or [""]
                for surname in surnames:
                    self.guardians[first_name, surname].add(child)
            for sender_name in child.sender_names:
                self.known_senders[build_sender_key(sender_name)].add(child)
        # A statement repeats each family's sender many times.
        self.get_family = cache(self.identify_family)

    def identify_children(self, title: Title, sender: str) -> Identification:
        by_first_name = look_up_words(self.first_names, title.words)
        by_surname = look_up_words(self.surnames, title.words)
        family = self.get_family(sender)
        labelled_children = set(title.labelled_children)
        # "D14 Ola" from the parent of an Aleksandra may be typed, and not mean the label Ola.
        named_family_members = by_first_name & family.children
        is_contested = named_family_members and labelled_children.isdisjoint(family.children)
        if labelled_children and not is_contested:
            return Identification(labelled_children, Reason.TRANSFER_TITLE)

        for children in (by_first_name & by_surname, named_family_members):
            if children:
                return self.resolve_namesakes(children, title, family)
        if family.reason != Reason.SURNAME:
            return family

        # A lone first name or surname counts only in a title that is about a due.
        is_about_due = bool(title.codes or title.installments)
        if is_about_due and by_first_name and not by_surname:
            return self.resolve_namesakes(by_first_name, title, family)
        if is_about_due and by_surname:
            return narrow_to_family(by_surname & family.children or by_surname)
        return narrow_to_family(family.children)

    def identify_family(self, sender: str) -> Identification:
        sender_name = extract_sender_name(sender)
        words = split_words(sender_name)[:MAX_SENDER_WORD_COUNT]
        if children := look_up_person(self.guardians, words):
            reason = Reason.GUARDIAN if is_one_family(children) else Reason.SEVERAL_CHILDREN
            return Identification(children, reason)
        if words and (children := self.known_senders.get(build_sender_key(sender_name), set())):
            reason = Reason.KNOWN_SENDER if is_one_family(children) else Reason.SEVERAL_CHILDREN
            return Identification(children, reason)
        return Identification(look_up_words(self.surnames, words), Reason.SURNAME)

    def resolve_namesakes(
        self, children: set[ChildEntry], title: Title, family: Identification
    ) -> Identification:
        """Accept `children` if each word of the title fits one, or one in the sender's family."""
        named_children: set[ChildEntry] = set()
        for word in title.words:
            namesakes = self.first_names.get(word, set()) & children
            namesakes = namesakes & family.children or namesakes
            if len(namesakes) > 1:
                return Identification(children, Reason.SEVERAL_CHILDREN)
            named_children |= namesakes
        return Identification(named_children, Reason.CHILD_NAME)


def build_sender_key(sender_name: str) -> str:
    return " ".join(sorted(split_words(sender_name)))


def narrow_to_family(children: set[ChildEntry]) -> Identification:
    if not children:
        return Identification(children, Reason.NO_MATCH)
    reason = Reason.SURNAME if is_one_family(children) else Reason.SEVERAL_CHILDREN
    return Identification(children, reason)
