import pytest

from skarbik.accounts.models import User
from skarbik.accounts.name_matching import compile_mention_pattern, is_named, redact_mentions


@pytest.mark.parametrize(
    ("display_name", "full_name", "expected"),
    [
        ("Łucja Bąk", "BAK LUCJA", True),
        ("Łucja Bąk", "Łucja i Jan Bąk", True),
        ("Łucja Bąk", "Jan Bąk", False),
        ("Łucja", "łucja", True),
        ("Łucja", "Łucja Górska", False),
        ("", "Jan Bąk", False),
        ("", "", False),
    ],
)
def test_is_named(display_name, full_name, expected):
    assert is_named(User(display_name=display_name), full_name=full_name) is expected


@pytest.mark.parametrize(
    ("display_name", "text", "expected"),
    [
        ("Łucja Bąk", "Pozdrawiam, Łucja Bąk.", "Pozdrawiam, …."),
        ("Łucja Bąk", "od BAK  LUCJA", "od …"),
        ("Łucja Bąk", "zgoda_lucja_bak.pdf", "zgoda_….pdf"),
        ("Łucja Bąk", "Łucja Bąkowska", "Łucja Bąkowska"),
        ("Łucja", "Łucja, LB@example.com", "Łucja, …"),
        (".* (a", "any text", "any text"),
    ],
)
def test_redact_mentions_in_text(display_name, text, expected):
    pattern = compile_mention_pattern(User(display_name=display_name, email="lb@example.com"))

    assert redact_mentions(text, pattern) == expected


def test_redact_mentions_in_json_keeps_other_values():
    pattern = compile_mention_pattern(User(display_name="Jan Lis"))

    redacted = redact_mentions({"amount": 500, "notes": ["Jan Lis", None]}, pattern)

    assert redacted == {"amount": 500, "notes": ["…", None]}


def test_user_without_a_full_name_or_email_has_no_pattern():
    assert compile_mention_pattern(User(display_name="Jan")) is None
