from skarbik.billing.models import Income, Payment
from skarbik.billing.services.corrections import void_payment
from tests.billing.factories import make_refund
from tests.client import create_client
from tests.factories import (
    make_claim,
    make_payment,
)
from tests.statements.factories import (
    build_row,
    get_inflow,
    import_income,
    import_rows,
    preview_bookings,
)


def post_undo(school, statement_id):
    url = f"{school.url}/statements/{statement_id}/undo"
    return create_client(school.treasurer).post(url, {"reason": "Wrong account"}, "json")


def test_undo_voids_payments_and_claims_and_offers_transfers_again(school, due):
    make_claim(school.parent, school.children[0], due, 120_00)
    rows = [build_row("D1 Antoni", "120"), build_row("D1 Zofia", "120")]

    post_undo(school, import_rows(school, *rows)["id"])

    assert list(Payment.objects.values_list("state", "reason")) == [("voided", "Wrong account")] * 2
    assert len(preview_bookings(school, *rows)) == 2


def test_undo_counts_all_transfers_of_a_child_against_their_refund(school, due):
    result = import_rows(school, build_row("D1 Zofia", "120"), build_row("D1 Zofia", "130"))
    make_refund(school, school.children[2], 30_00)

    assert post_undo(school, result["id"]).json()["code"] == "payment_refunded"


def test_undo_voids_income(school):
    post_undo(school, import_income(school, build_row("Kiermasz", "310,50")).json()["id"])

    assert Income.objects.get().voided


def test_undo_keeps_linked_payment(school, due):
    make_payment(school, school.children[0], due, 120_00)

    post_undo(school, import_rows(school, build_row("D1 Antoni", "120"))["id"])

    assert get_inflow(school) == 120_00


def test_undo_skips_payment_that_is_already_voided(school, due):
    result = import_rows(school, build_row("D1 Antoni", "120"))
    void_payment(membership=school.treasurer, payment_id=Payment.objects.get().id, reason="Error")

    assert post_undo(school, result["id"]).status_code == 204


def test_second_undo_is_refused(school, due):
    result = import_rows(school, build_row("D1 Antoni", "120"))
    post_undo(school, result["id"])

    assert post_undo(school, result["id"]).json()["code"] == "already_undone"


def test_undo_is_refused_whole_when_money_was_refunded(school, due):
    result = import_rows(school, build_row("D1 Antoni", "120"), build_row("D1 Zofia", "150"))
    make_refund(school, school.children[2], 30_00)

    response = post_undo(school, result["id"])

    assert (response.json()["code"], get_inflow(school)) == ("payment_refunded", 270_00)
