import json
from uuid import uuid4

import pytest
from django.core import serializers

from skarbik.api.models import IdempotencyRecord
from skarbik.billing.models import Income, Payment
from skarbik.classes.models import AuditEntry
from skarbik.common.body_limit import JSON_BODY_LIMIT
from skarbik.statements.models import ImportedTransfer, StatementImport
from skarbik.statements.services.senders import anonymize_senders
from tests.client import run_concurrently
from tests.factories import (
    create_school,
    get_day,
    list_paid_amounts,
    make_claim,
    make_due,
    make_payment,
)
from tests.statements.factories import (
    build_booking,
    build_row,
    get_inflow,
    import_income,
    import_rows,
    post_bookings,
    preview_bookings,
    request_preview,
)


def test_import_books_payment_on_transfer_date(school, due):
    result = import_rows(school, build_row("D1 R2 Antoni", "60,00", day_offset=-3))

    assert (result["bookedCount"], result["bookedAmount"]) == (1, 60_00)
    assert list_paid_amounts(school.children[0], due) == [0, 60_00]
    assert Payment.objects.get().date == get_day(-3)


def test_transfer_dated_ahead_is_booked_today(school, due):
    import_rows(school, build_row("D1 Antoni", "120", day_offset=2))

    assert Payment.objects.get().date == get_day()


def test_two_identical_transfers_both_count(school, due):
    import_rows(school, *[build_row("Antoni Bąk", "50,00")] * 2)

    assert get_inflow(school) == 100_00
    assert list_paid_amounts(school.children[0], due) == [60_00, 40_00]


def test_repeated_statement_offers_nothing(school, due):
    rows = [build_row("Antoni Bąk", "50,00")] * 2
    import_rows(school, *rows)

    preview = request_preview(school, *rows)

    assert (preview["transfers"], preview["alreadyImportedCount"]) == ([], 2)


def test_overlapping_statement_adds_only_new_identical_transfer(school, due):
    row = build_row("Antoni Bąk", "50,00")
    import_rows(school, row)

    import_rows(school, row, row)

    assert get_inflow(school) == 100_00


def test_stale_review_skips_transfer_imported_meanwhile(school, due):
    rows = [build_row("D1 Antoni", "120"), build_row("D1 Zofia", "120")]
    bookings = preview_bookings(school, *rows)
    import_rows(school, rows[0])

    response = post_bookings(school, bookings)

    assert (response.json()["bookedCount"], get_inflow(school)) == (1, 240_00)


def test_concurrent_imports_book_once(committed_school):
    make_due(committed_school)
    bookings = preview_bookings(committed_school, build_row("D1 Antoni", "120"))

    responses = run_concurrently([lambda: post_bookings(committed_school, bookings)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert get_inflow(committed_school) == 120_00


def test_replayed_request_returns_first_response(school, due):
    bookings = preview_bookings(school, build_row("D1 Antoni", "120"))
    headers = {"Idempotency-Key": str(uuid4())}
    first_response = post_bookings(school, bookings, headers=headers)

    assert post_bookings(school, bookings, headers=headers).json() == first_response.json()


def test_only_booked_senders_name_is_stored(school, due):
    rows = [
        build_row("D1 Antoni prezent", "120", sender="TOMASZ BĄK UL. LIPOWA 4"),
        build_row("Wynagrodzenie", "5400", sender="PRACODAWCA"),
    ]

    post_bookings(
        school, preview_bookings(school, *rows), headers={"Idempotency-Key": str(uuid4())}
    )

    models = [ImportedTransfer, StatementImport, Payment, AuditEntry, IdempotencyRecord]
    stored_text = "".join(serializers.serialize("json", model.objects.all()) for model in models)
    words = ["TOMASZ", "LIPOWA", "prezent", "Wynagrodzenie", "PRACODAWCA"]
    assert [word for word in words if word in stored_text] == ["TOMASZ"]


def test_transfer_confirms_open_claim(school, due):
    claim = make_claim(school.parent, school.children[0], due, 120_00)

    import_rows(school, build_row("D1 Antoni", "120", day_offset=-1))

    payment = Payment.objects.get()
    assert (payment.claim_id, payment.state, payment.date) == (claim.id, "confirmed", get_day(-1))


def test_claim_takes_amount_that_bank_shows(school, due):
    make_claim(school.parent, school.children[0], due, 120_00)

    import_rows(school, build_row("D1 Antoni", "80"))

    assert list_paid_amounts(school.children[0], due) == [60_00, 20_00]


def test_one_claim_cannot_settle_two_transfers(school, due):
    make_claim(school.parent, school.children[0], due, 120_00)
    [booking] = preview_bookings(school, build_row("D1 Antoni", "120"))

    response = post_bookings(school, [booking, booking | {"fingerprint": "0" * 32}])

    assert (response.status_code, list(response.json()["fields"])) == (409, ["transfers.1.claimId"])
    assert get_inflow(school) == 0


def test_link_adds_no_money(school, due):
    make_payment(school, school.children[0], due, 120_00)

    result = import_rows(school, build_row("D1 Antoni", "120"))

    assert (result["linkedCount"], result["bookedCount"], get_inflow(school)) == (1, 0, 120_00)


def test_imported_payment_is_not_offered_as_link(school, due):
    import_rows(school, build_row("Antoni Bąk", "60", day_offset=-1))

    import_rows(school, build_row("Antoni Bąk", "60"))

    assert get_inflow(school) == 120_00


def test_payment_of_another_class_cannot_be_linked(school, due):
    other_school = create_school()
    payment = make_payment(other_school, other_school.children[0], make_due(other_school), 120_00)
    [transfer] = request_preview(school, build_row("D1 Antoni", "120"))["transfers"]

    response = post_bookings(
        school, [build_booking(transfer, kind="link", paymentIds=[payment.id])]
    )

    assert response.json()["code"] == "payment_not_linkable"


def test_transfer_is_split_between_siblings(school, due):
    import_rows(school, build_row("D1 R1 Antoni Zofia", "120"))

    assert [list_paid_amounts(child, due)[0] for child in school.children] == [60_00, 0, 60_00]


def test_transfer_is_booked_as_other_income(school):
    import_income(school, build_row("Kiermasz", "310,50"))

    assert list(Income.objects.values_list("title", "amount")) == [("Fair", 310_50)]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"amount": 100_00}, "transfers.1.payments"),
        ({"childId": uuid4()}, "transfers.1.payments.0.childId"),
        ({"installmentIds": [uuid4()]}, "transfers.1.payments.0.installmentIds"),
    ],
    ids=["amount", "child", "installment"],
)
def test_invalid_payment_books_nothing_and_names_its_field(school, due, overrides, expected_field):
    make_claim(school.parent, school.children[0], due, 120_00)
    bookings = preview_bookings(school, build_row("D1 Antoni", "120"), build_row("D1 Zofia", "120"))
    bookings[1]["payments"][0].update(overrides)

    response = post_bookings(school, bookings)

    assert (list(response.json()["fields"]), get_inflow(school)) == ([expected_field], 0)


def test_booking_without_its_details_is_refused(school, due):
    [transfer] = request_preview(school, build_row("D1 Antoni", "120"))["transfers"]

    response = post_bookings(school, [build_booking(transfer, kind="income")])

    assert list(response.json()["fields"]) == ["transfers.0.incomeTitle"]


def test_largest_import_fits_json_limit(school):
    make_due(school, amounts=(10_00, 10_00, 10_00))
    row = build_row("D1 Antoni", "30", sender="MAŁGORZATA WIŚNIEWSKA-DĄBROWSKA")
    [booking] = preview_bookings(school, row)
    booking["payments"][0]["id"] = str(uuid4())

    assert len(json.dumps({"transfers": [booking] * 500})) < JSON_BODY_LIMIT


def test_confirmed_sender_suggests_same_child(school, due):
    import_rows(school, build_row("D1 R1 Zofia", "60", sender="HALINA MAZUR"))

    preview = request_preview(school, build_row("Przelew", "60", sender="Mazur Halina ul. Polna 1"))

    proposal = preview["transfers"][0]["proposal"]
    assert (proposal["reason"], proposal["shares"][0]["childName"]) == (
        "knownSender",
        "Zofia Kowalska",
    )


def test_anonymizing_blanks_users_name_and_senders_for_their_child(school, due):
    school.parent.user.display_name = "Ewa Żak"
    import_rows(
        school,
        build_row("D1 Antoni", "120", sender="E. I T. BĄK"),
        build_row("D1 Lucja", "120", sender="ZAK EWA MARIA"),
        build_row("D1 Zofia", "120", sender="HALINA MAZUR"),
    )

    anonymize_senders(user=school.parent.user)

    names = ImportedTransfer.objects.values_list("sender_name", flat=True)
    assert sorted(names) == ["", "", "HALINA MAZUR"]
