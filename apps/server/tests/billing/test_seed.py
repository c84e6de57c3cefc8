import pytest

from dev.seed.dues import seed_dues
from dev.seed.people import seed_people
from skarbik.billing.selectors.claims import list_open_claims
from skarbik.billing.selectors.credit import list_credits
from skarbik.billing.selectors.unpaid import list_family_installments


@pytest.fixture
def people(db):
    people = seed_people()
    seed_dues(people)
    return people


def list_owed_amounts(guardian):
    installments = list_family_installments(membership=guardian)
    return [debt.remaining_amount for installment in installments for debt in installment.debts]


def test_test_logins_have_something_to_pay_and_confirm(people):
    assert list_owed_amounts(people.guardians["Zofia Kowalska"]) == [60_00, 35_00]
    assert list_owed_amounts(people.guardians["Maja Lis"]) == [60_00, 60_00, 35_00, 35_00]
    assert len(list_open_claims(membership=people.treasurer)) == 3


def test_seed_has_overpayment_and_money_to_refund(people):
    credits = list_credits(membership=people.treasurer)

    assert [(item.child.name, item.credit, item.to_refund) for item in credits] == [
        ("Filip Pawłowski", 20_00, True),
        ("Kacper Jabłoński", 10_00, False),
    ]
