from io import BytesIO

import pytest
from openpyxl import load_workbook

from skarbik.billing.services.dues import close_due
from skarbik.expenses.services import void_expense
from tests.billing.factories import fetch_json, make_income, make_refund, send_request
from tests.client import create_client
from tests.expenses.factories import make_expense
from tests.factories import get_day, make_children, make_due, make_payment


def fetch_workbook(school):
    return load_workbook(BytesIO(send_request(school, "get", "reports/ledger").content))


def test_ledger_keeps_a_formula_as_text_and_a_negative_amount_as_a_number(school):
    make_expense(school, title="=2+2", amount=10_05)

    row = fetch_workbook(school)["Ledger"][3]

    assert (row[3].value, row[3].data_type) == ("=2+2", "s")
    assert (row[6].value, row[6].data_type) == (-10.05, "n")


def test_ledger_drops_control_characters(school):
    make_expense(school, note="a\x07b")

    assert fetch_workbook(school)["Ledger"]["F3"].value == "ab"


def test_running_balance_leaves_out_voided_records(school):
    make_payment(school, school.children[0], make_due(school), 130_00, date=get_day(-2))
    make_income(school, 20_00, date=get_day(-1))
    make_refund(school, school.children[0], 10_00)
    void_expense(membership=school.treasurer, expense_id=make_expense(school).id, reason="Typo")

    workbook = fetch_workbook(school)

    assert [cell.value for cell in workbook["Ledger"]["H"][1:]] == [500, 630, 650, 640]
    assert workbook["Voided records"]["H2"].value == "Typo"


def test_overview_has_a_cell_per_due_and_arrears_from_open_dues(school):
    child = school.children[0]
    make_payment(school, child, make_due(school, deadline=get_day(-1)), 100_00)
    make_payment(school, child, make_due(school), 10_00)
    make_due(school, children=school.children[1:])
    close_due(membership=school.treasurer, due_id=make_due(school).id)

    row = fetch_json(school, "reports/overview")["children"][0]

    assert (row["owedAmount"], row["overdueAmount"]) == (130_00, 20_00)
    assert row["cells"] == [
        {"status": "overdue", "remainingAmount": 20_00},
        {"status": "partial", "remainingAmount": 110_00},
        None,
        {"status": "open", "remainingAmount": 120_00},
    ]


def test_each_overview_page_has_its_own_cells_and_the_arrears_of_all_dues(school):
    for _ in range(41):
        make_due(school, amounts=[1_00])

    first_page = fetch_json(school, "reports/overview")
    last_page = fetch_json(school, f"reports/overview?cursor={first_page['nextCursor']}")

    rows = [page["children"][0] for page in (first_page, last_page)]
    assert [(len(row["cells"]), row["owedAmount"]) for row in rows] == [(40, 41_00), (1, 41_00)]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("record_count", [1, 5])
@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [
        ("reports/class-report", 7),
        ("reports/ledger", 7),
        ("reports/summary", 6),
        ("reports/overview", 6),
        ("children/{child_id}/statement", 8),
        ("children/{child_id}/payment-slip", 4),
        ("school-years", 4),
        ("school-years/next", 7),
        ("settlement", 5),
    ],
)
def test_query_count_is_constant(
    school, django_assert_num_queries, path, expected_query_count, record_count
):
    child = school.children[0]
    for _ in range(record_count):
        make_children(school.treasurer, ["Jan Kos"])
        make_payment(school, child, make_due(school), 70_00)
        make_refund(school, child, 1_00, kind="payout")
        make_expense(school)
    client = create_client(school.treasurer)

    with django_assert_num_queries(expected_query_count):
        assert client.get(f"{school.url}/{path.format(child_id=child.id)}").status_code == 200
