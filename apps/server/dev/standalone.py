"""Serves the API from an in-memory SQLite database that is seeded at each start."""

import os
from typing import Any

import django
import uvicorn
from django.db.backends.signals import connection_created

from dev.prepare import migrate_and_seed

POLISH_ALPHABET = " aąbcćdeęfghijklłmnńoópqrsśtuvwxyzźż"


def compare_polish(left: str, right: str) -> int:
    left_key, right_key = (
        [POLISH_ALPHABET.find(letter) for letter in text.lower()] for text in (left, right)
    )
    return (left_key > right_key) - (left_key < right_key)


def register_polish_collation(connection: Any, **kwargs: Any) -> None:
    """SQLite lacks the PostgreSQL collation that the migrations name."""
    connection.connection.create_collation("pl-x-icu", compare_polish)


if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings_standalone"
    django.setup()
    connection_created.connect(register_polish_collation)
    # This thread's connection stays open, and keeps the in-memory database alive.
    migrate_and_seed()
    uvicorn.run(
        "config.asgi:application",
        host=os.environ.get("API_HOST", "0.0.0.0"),
        port=int(os.environ.get("API_PORT", "8000")),
        lifespan="off",
        log_level="warning",
    )
