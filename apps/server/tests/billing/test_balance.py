from skarbik.reports.balance import get_balance, list_closing_balances
from tests.billing.factories import (
    fetch_json,
    get_total,
    make_expense,
    make_handover,
    make_income,
    make_refund,
)
from tests.factories import create_school, get_day, make_due, make_payment


def record_every_kind(school, *, date=None):
    child = school.children[0]
    make_payment(school, child, make_due(school), 150_00, date=date)
    make_income(school, 200_00, date=date)
    make_expense(school, 80_00, date=date)
    make_refund(school, child, 30_00, date=date)
    make_refund(school, child, 7_00, kind="payout", date=date)


def test_balance_has_every_term(school):
    record_every_kind(school)

    assert fetch_json(school, "balance") == {
        "total": 733_00,
        "startingBudget": 500_00,
        "inflow": 350_00,
        "outflow": 117_00,
        "payments": 150_00,
        "incomes": 200_00,
        "expenses": 80_00,
        "refunds": 30_00,
        "payouts": 7_00,
    }


def test_balance_can_be_negative(school):
    make_expense(school, 500_05)

    assert get_total(school) == -5


def test_balance_ignores_other_classes(school):
    record_every_kind(create_school())

    assert get_total(school) == 500_00


def test_scheduled_handover_counts_nothing(school):
    make_handover(school, school.children[0], make_due(school), 60_00, date=get_day(1))

    assert get_total(school) == 500_00


def test_until_includes_its_day_and_nothing_later(school):
    record_every_kind(school, date=get_day(-1))
    record_every_kind(school)

    assert list_closing_balances(school.load_class(), [get_day(-1)])[0].total == 733_00


def test_balance_takes_one_query(school, django_assert_num_queries):
    school_class = school.load_class()

    with django_assert_num_queries(1):
        get_balance(school_class)
