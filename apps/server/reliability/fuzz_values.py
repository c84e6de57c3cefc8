"""Puts the sandbox's own ids, dates and amounts into generated requests.

Random ids answer 404 and random dates 400, so without these no service would be reached.
"""

import re
from datetime import date, datetime, timedelta
from random import Random
from typing import Any
from uuid import UUID

from django.apps import apps
from django.db.models import QuerySet
from django.utils import timezone

# The share of values that are replaced. The rest stay as generated.
REPLACEMENT_RATE = 0.9

# The last words of an id's name, the model that it refers to and that model's path to its class.
MODELS_BY_NAME = {
    "class": ("classes.SchoolClass", "id"),
    "child": ("classes.Child", "school_class"),
    "link": ("classes.ChildLink", "child__school_class"),
    "membership": ("classes.Membership", "school_class"),
    "invitation": ("classes.Invitation", "school_class"),
    "due": ("billing.Due", "school_class"),
    "from": ("billing.Due", "school_class"),
    "installment": ("billing.Installment", "due__school_class"),
    "claim": ("billing.Claim", "school_class"),
    "payment": ("billing.Payment", "school_class"),
    "refund": ("billing.Refund", "school_class"),
    "income": ("billing.Income", "school_class"),
    "handover": ("handovers.CashHandover", "school_class"),
    "expense": ("expenses.Expense", "school_class"),
    "event": ("events.Event", "school_class"),
    "registration": ("events.Registration", "event__school_class"),
    "announcement": ("board.Announcement", "school_class"),
    "comment": ("board.Comment", "announcement__school_class"),
    "statement": ("statements.StatementImport", "school_class"),
    "notification": ("notifications.Notification", "school_class"),
    "file": ("files.StoredFile", "school_class"),
}


def split_words(name: str) -> list[str]:
    return re.findall(r"[a-z]+", re.sub(r"([A-Z])", r"_\1", name).lower())


class RealValues:
    def __init__(self, *, class_id: UUID, random: Random) -> None:
        self.class_id = class_id
        self.random = random

    def filter_records(self, name: str) -> QuerySet[Any]:
        label, class_path = MODELS_BY_NAME[name]
        records: QuerySet[Any] = apps.get_model(label)._default_manager.order_by("created_at")
        return records.filter(**{class_path: self.class_id})

    def choose_record(self, name: str) -> Any:
        return self.random.choice(list(self.filter_records(name)) or [None])

    def build_path_parameters(self, path: str) -> tuple[dict[str, str], Any]:
        """Return ids for `path` that belong together, and the record that it ends with."""
        parameters: dict[str, str] = {}
        record = None
        for parameter in reversed(re.findall(r"{(\w+)}", path)):
            name = split_words(parameter)[0]
            record_id = getattr(record, f"{name}_id", None)
            if record_id is None and (chosen_record := self.choose_record(name)):
                record = record or chosen_record
                record_id = chosen_record.id
            parameters[parameter] = str(record_id or self.generate_id())
        return parameters, record

    def generate_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def replace_values(self, value: Any, *, key: str = "", record: Any) -> Any:
        if isinstance(value, dict):
            return {k: self.replace_values(v, key=k, record=record) for k, v in value.items()}
        if isinstance(value, list):
            # A long list nearly always holds an item that is refused.
            items = value[: self.random.choice([1, 1, None])]
            return [self.replace_values(item, key=key, record=record) for item in items]
        if self.random.random() > REPLACEMENT_RATE:
            return value
        replacement = self.choose_value(key, record)
        # A value of another type is deliberately invalid input, and stays.
        return replacement if type(replacement) is type(value) else value

    def choose_value(self, key: str, record: Any) -> object:
        match split_words(key):
            case ["id"]:
                return str(self.generate_id())
            case [*_, name, "id" | "ids" | "key" | "keys"] if name in MODELS_BY_NAME:
                return str(getattr(self.choose_record(name), "id", self.generate_id()))
            case ["version"]:
                return getattr(record, "version", None)
            case ["code"]:
                return getattr(self.choose_record("invitation"), "code", None)
            case ["school", "year"]:
                return self.choose_record("class").school_year
            case ["bank", "account"]:
                return self.choose_record("class").bank_account
            case ["identity", "token"]:
                return "test-login:fuzzer:Fuzzer"
            case ["date"]:
                return self.choose_day(-10, 1).isoformat()
            case [*_, "date" | "deadline"]:
                return self.choose_day(10, 11).isoformat()
            case [*_, "at"]:
                return datetime.fromordinal(self.choose_day(10, 11).toordinal()).isoformat()
            case words if "amount" in words:
                return self.random.choice([1, 60_00, 60_00, 60_00, 999_999_99])
        return None

    def choose_day(self, min_offset: int, max_offset: int) -> date:
        return timezone.localdate() + timedelta(days=self.random.randint(min_offset, max_offset))
