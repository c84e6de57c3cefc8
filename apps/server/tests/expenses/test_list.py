from datetime import date

import pytest

from skarbik.expenses.services import update_expense, void_expense
from tests.client import create_client
from tests.expenses.factories import make_event, make_expense
from tests.factories import get_day
from tests.files.factories import make_file


def get_page(school, **query):
    return create_client(school.treasurer).get(f"{school.url}/expenses", query).json()


def list_titles(school, **query):
    return [expense["title"] for expense in get_page(school, **query)["results"]]


@pytest.fixture
def autumn_expenses(school, time_machine):
    time_machine.move_to("2026-11-20")
    make_expense(school, title="Bus", category="trip", amount=200_00, date=date(2026, 10, 31))
    make_expense(school, title="Tickets", category="trip", amount=50_00, date=date(2026, 11, 1))
    make_expense(school, title="Flowers", category="gift", amount=30_00, date=date(2026, 10, 1))


@pytest.mark.usefixtures("autumn_expenses")
def test_list_is_newest_first(school):
    assert list_titles(school) == ["Tickets", "Bus", "Flowers"]


@pytest.mark.usefixtures("autumn_expenses")
def test_summary_has_balance_and_totals(school):
    assert get_page(school)["summary"] == {
        "balance": 220_00,
        "schoolYears": ["2026/27"],
        "spentAmount": 280_00,
        "categories": [
            {"category": "trip", "amount": 250_00},
            {"category": "gift", "amount": 30_00},
        ],
        "months": [
            {"month": "2026-11-01", "amount": 50_00},
            {"month": "2026-10-01", "amount": 230_00},
        ],
    }


@pytest.mark.usefixtures("autumn_expenses")
def test_category_filter_narrows_rows_and_months_but_not_the_chart(school):
    page = get_page(school, category="gift")

    assert [expense["title"] for expense in page["results"]] == ["Flowers"]
    assert page["summary"]["months"] == [{"month": "2026-10-01", "amount": 30_00}]
    assert page["summary"]["spentAmount"] == 280_00


def test_event_filter_lists_and_sums_the_events_expenses(school):
    event = make_event(school)
    make_expense(school, title="Bus", amount=200_00, event_id=event.id)
    make_expense(school)

    page = get_page(school, eventId=event.id)

    assert [expense["title"] for expense in page["results"]] == ["Bus"]
    assert page["summary"]["spentAmount"] == 200_00


def test_list_defaults_to_the_current_school_year_and_the_balance_continues(school):
    make_expense(school, title="Last year", amount=80_00)
    school.update_settings(school_year="2027/28")

    summary = get_page(school)["summary"]

    assert (summary["spentAmount"], summary["balance"]) == (0, 420_00)
    assert summary["schoolYears"] == ["2027/28", "2026/27"]


def test_school_year_parameter_lists_an_earlier_year(school):
    make_expense(school, title="Last year")
    school.update_settings(school_year="2027/28")
    make_expense(school, title="This year")

    assert list_titles(school, schoolYear="2026/27") == ["Last year"]


def test_voided_expense_is_listed_and_counts_nothing(school):
    void_expense(membership=school.treasurer, expense_id=make_expense(school).id, reason="Typo")

    page = get_page(school)

    assert [expense["voided"] for expense in page["results"]] == [True]
    assert page["summary"]["spentAmount"] == 0


@pytest.mark.parametrize("search", ["zolw", "ŻÓŁW", "żolw karma", "z\u0307ółw", "sklep"])
def test_search_ignores_case_diacritics_and_word_order(school, search):
    make_expense(school, title="Karma dla żółwia", note="Sklep zoologiczny")
    make_expense(school, title="Karma dla rybek")

    assert list_titles(school, search=search) == ["Karma dla żółwia"]


def test_search_treats_percent_sign_as_text(school):
    make_expense(school, title="Juice 100%")
    make_expense(school, title="Water")

    assert list_titles(school, search="%") == ["Juice 100%"]


def test_search_finds_the_edited_title(school):
    expense = make_expense(school)
    update_expense(membership=school.treasurer, expense_id=expense.id, version=1, title="Paints")

    assert list_titles(school, search="paint") == ["Paints"]


def test_pages_hold_each_expense_of_one_day_once(school):
    for index in range(45):
        make_expense(school, title=str(index), date=get_day())

    first_page = get_page(school)
    second_page = get_page(school, cursor=first_page["nextCursor"])

    titles = [expense["title"] for expense in first_page["results"] + second_page["results"]]
    assert titles == [str(index) for index in reversed(range(45))]
    assert (second_page["nextCursor"], second_page["summary"]) == (None, None)


def test_parent_sees_the_list_once_the_setting_is_on(school):
    make_expense(school)
    school.update_settings(parents_see_expenses=True)

    page = create_client(school.parent).get(f"{school.url}/expenses").json()

    assert [expense["title"] for expense in page["results"]] == ["Crayons"]


@pytest.mark.parametrize("expense_count", [1, 8])
def test_list_has_constant_query_count(school, django_assert_num_queries, expense_count):
    for _ in range(expense_count):
        file_keys = [make_file(school.treasurer).id]
        make_expense(school, event_id=make_event(school).id, file_keys=file_keys)
    client = create_client(school.treasurer)

    with django_assert_num_queries(7):
        assert client.get(f"{school.url}/expenses").status_code == 200
