import pytest

from skarbik.classes.models import SchoolClass
from tests.client import create_client
from tests.factories import BANK_ACCOUNT, UserFactory

CLASS_INPUT = {
    "school": "SP 12",
    "label": "3ą Żółwie",
    "schoolYear": "2026/27",
    "startingBudget": 500_00,
    "bankAccount": BANK_ACCOUNT,
    "accountHolder": "Anna Nowak",
}


@pytest.fixture
def client(db):
    return create_client(UserFactory())


def test_creator_is_the_treasurer_and_every_setting_is_off(client):
    client.post("/classes", CLASS_INPUT)

    [school_class] = client.get("/classes").json()

    assert school_class["role"] == "treasurer"
    assert school_class["settings"] == {
        "parentsSeeExpenses": False,
        "parentsSeeAllPayments": False,
        "teacherCanPost": False,
    }


@pytest.mark.parametrize(
    "bank_account",
    [
        "61 1090 1014 0000 0712 1981 2874",
        "PL61109010140000071219812874",
        " pl 61-1090-1014-0000-0712-1981-2874\n",
        "61\u00a01090\u00a01014\u00a00000\u00a00712\u00a01981\u00a02874",
    ],
)
def test_pasted_bank_account_is_stored_as_26_digits(client, bank_account):
    client.post("/classes", CLASS_INPUT | {"bankAccount": bank_account})

    assert SchoolClass.objects.get().bank_account == "61109010140000071219812874"


@pytest.mark.parametrize(
    ("bank_account", "expected_message"),
    [
        ("6110901014000007121981287", "An account number has 26 digits."),
        ("611090101400000712198128740", "An account number has 26 digits."),
        ("DE61109010140000071219812874", "An account number has 26 digits."),
        ("٦1109010140000071219812874", "An account number has 26 digits."),
        ("61109010140000071219812847", "This account number is not valid. Check it."),
        ("0" * 26, "This account number is not valid. Check it."),
    ],
)
def test_invalid_bank_account_names_the_cause(client, bank_account, expected_message):
    response = client.post("/classes", CLASS_INPUT | {"bankAccount": bank_account})

    assert response.json()["fields"] == {"bankAccount": expected_message}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("school", " "),
        ("label", "x" * 21),
        ("schoolYear", "2026/28"),
        ("startingBudget", -1),
        ("startingBudget", 100_000_000),
        ("startingBudget", 12.5),
        ("accountHolder", "x" * 71),
        ("children", [{"name": "Jan"}] * 21),
    ],
)
def test_invalid_value_is_a_field_error(client, field, value):
    response = client.post("/classes", CLASS_INPUT | {field: value})

    assert list(response.json()["fields"]) == [field]
    assert not SchoolClass.objects.exists()


def test_school_year_with_two_full_years_is_shortened(client):
    client.post("/classes", CLASS_INPUT | {"schoolYear": "2026/2027"})

    assert SchoolClass.objects.get().school_year == "2026/27"
