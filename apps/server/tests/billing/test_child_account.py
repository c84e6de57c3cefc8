import pytest

from tests.billing.factories import fetch_json
from tests.client import create_client
from tests.factories import make_due, make_payment


@pytest.fixture
def child(school):
    return school.children[0]


def make_paid_dues(school, child, due_count):
    for _ in range(due_count):
        make_payment(school, child, make_due(school, amounts=[10_00]), 10_00)


def test_account_lists_an_old_unpaid_due_beside_the_ten_newest_paid_ones(school, child):
    make_due(school, amounts=[25_00])
    make_paid_dues(school, child, 11)

    account = fetch_json(school, f"children/{child.id}/account")

    assert [due["number"] for due in account["dues"]] == [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 1]
    assert account["owedAmount"] == 25_00


@pytest.mark.parametrize(("due_count", "expected_has_more"), [(10, False), (11, True)])
def test_account_tells_whether_more_records_follow(school, child, due_count, expected_has_more):
    make_paid_dues(school, child, due_count)

    account = fetch_json(school, f"children/{child.id}/account")

    assert len(account["payments"]) == 10
    assert (account["hasMoreDues"], account["hasMorePayments"]) == (expected_has_more,) * 2


@pytest.mark.parametrize("resource", ["dues", "payments"])
def test_pages_hold_every_record_once(school, child, resource):
    make_paid_dues(school, child, 41)
    path = f"children/{child.id}/{resource}"

    first_page = fetch_json(school, path)
    last_page = fetch_json(school, f"{path}?cursor={first_page['nextCursor']}")

    assert [len(page["results"]) for page in (first_page, last_page)] == [40, 1]
    assert len({row["id"] for row in first_page["results"] + last_page["results"]}) == 41


@pytest.mark.parametrize("resource", ["dues", "payments"])
def test_parent_cannot_list_the_records_of_another_child(school, resource):
    url = f"{school.url}/children/{school.children[1].id}/{resource}"

    assert create_client(school.parent).get(url).status_code == 404
