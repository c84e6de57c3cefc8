import pytest

from tests.client import create_client
from tests.factories import (
    list_paid_amounts,
    make_children,
    make_claim,
    make_due,
    make_member,
)
from tests.statements.factories import (
    build_row,
    import_rows,
    preview_bookings,
)


@pytest.mark.parametrize("import_count", [1, 4])
def test_list_has_constant_query_count(school, due, django_assert_num_queries, import_count):
    for index in range(import_count):
        import_rows(school, build_row("Antoni Bąk", "10", day_offset=-index))
    client = create_client(school.treasurer)

    with django_assert_num_queries(3):
        assert len(client.get(f"{school.url}/statements").json()["results"]) == import_count


@pytest.mark.parametrize("transfer_count", [1, 28])
def test_booking_has_constant_query_count(school, django_assert_num_queries, transfer_count):
    children = make_children(school.treasurer, ["Ola Lis"] * transfer_count)
    make_due(school)
    rows = [build_row(f"D1 {child.transfer_label}", "120") for child in children]
    body = {"transfers": preview_bookings(school, *rows)}
    client = create_client(school.treasurer)

    with django_assert_num_queries(21):
        response = client.post(f"{school.url}/statements", body, "json")

    assert response.json()["bookedCount"] == transfer_count


@pytest.mark.parametrize("claim_count", [1, 28])
def test_confirming_claims_has_constant_query_count(school, django_assert_num_queries, claim_count):
    children = make_children(school.treasurer, ["Ola Lis"] * claim_count)
    due = make_due(school)
    for child in children:
        make_claim(make_member(school.load_class(), children=[child]), child, due, 120_00)
    rows = [build_row(f"D1 {child.transfer_label}", "120") for child in children]
    body = {"transfers": preview_bookings(school, *rows)}
    client = create_client(school.treasurer)

    with django_assert_num_queries(25):
        response = client.post(f"{school.url}/statements", body, "json")

    assert response.json()["bookedAmount"] == claim_count * 120_00
    assert list_paid_amounts(children[-1], due) == [60_00, 60_00]


@pytest.mark.parametrize("transfer_count", [1, 28])
def test_undo_has_constant_query_count(school, django_assert_num_queries, transfer_count):
    children = make_children(school.treasurer, ["Ola Lis"] * transfer_count)
    due = make_due(school)
    rows = [build_row(f"D1 {child.transfer_label}", "120") for child in children]
    url = f"{school.url}/statements/{import_rows(school, *rows)['id']}/undo"
    client = create_client(school.treasurer)

    with django_assert_num_queries(22):
        client.post(url, {"reason": "Wrong account"}, "json")

    assert list_paid_amounts(children[-1], due) == [0, 0]
