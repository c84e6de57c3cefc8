import pytest

from tests.billing.factories import make_income, make_refund
from tests.client import create_client
from tests.factories import make_children, make_claim, make_due, make_member, make_payment


@pytest.mark.parametrize("due_count", [1, 8])
@pytest.mark.parametrize(
    ("role", "path", "expected_query_count"),
    [
        ("treasurer", "dues", 4),
        ("parent", "dues", 5),
        ("treasurer", "claims", 4),
        ("parent", "claims", 5),
        ("treasurer", "unpaid-installments", 4),
    ],
)
def test_list_has_constant_query_count(
    school, django_assert_num_queries, role, path, expected_query_count, due_count
):
    for _ in range(due_count):
        make_claim(school.parent, school.children[0], make_due(school), 60_00)
    client = create_client(getattr(school, role))

    with django_assert_num_queries(expected_query_count):
        assert client.get(f"{school.url}/{path}").status_code == 200


@pytest.mark.parametrize("record_count", [1, 6])
@pytest.mark.parametrize(
    ("role", "path", "expected_query_count"),
    [
        ("treasurer", "children", 4),
        ("treasurer", "credits", 3),
        ("parent", "credits", 4),
        ("treasurer", "refunds", 3),
        ("treasurer", "incomes", 3),
        ("treasurer", "balance", 3),
        ("treasurer", "history", 4),
        ("treasurer", "dues/{due_id}", 9),
        ("parent", "dues/{due_id}", 10),
        ("treasurer", "children/{child_id}/account", 8),
        ("parent", "children/{child_id}/account", 9),
        ("treasurer", "children/{child_id}/dues", 5),
        ("treasurer", "children/{child_id}/payments", 5),
    ],
)
def test_ledger_read_has_constant_query_count(
    school, django_assert_num_queries, role, path, expected_query_count, record_count
):
    school.update_settings(parents_see_all_payments=True)
    for classmate in make_children(school.treasurer, ["Jan Lis"] * record_count):
        make_member(school.load_class(), children=[classmate])
        due = make_due(school)
        make_income(school, 5_00)
        for child in [school.children[0], classmate]:
            make_payment(school, child, due, 130_00)
            make_refund(school, child, 5_00)
    client = create_client(getattr(school, role))
    url = f"{school.url}/{path.format(due_id=due.id, child_id=school.children[0].id)}"

    with django_assert_num_queries(expected_query_count):
        assert client.get(url).status_code == 200
