import pytest

from skarbik.billing.models import Due, Installment
from skarbik.reports.transfer import build_qr_payload, build_transfer_title
from tests.billing.factories import send_request
from tests.factories import make_claim, make_due, make_payment
from tests.reports.factories import fetch_pages


def test_payload_equals_the_published_vector():
    payload = build_qr_payload(
        account="92124012340001567890123456",
        amount=12_00,
        recipient="Odbiorca 1",
        title="Przelew ekspress",
    )

    assert payload == "|PL|92124012340001567890123456|001200|Odbiorca 1|Przelew ekspress|||"


def test_payload_drops_separators_and_cuts_the_recipient():
    payload = build_qr_payload(
        account="1", amount=12_345_67, recipient="Żaneta | Brzęczyszczykiewicz", title="D1 Jan"
    )

    assert payload == "|PL|1|1234567|Żaneta Brzęczyszczyk|D1 Jan|||"


@pytest.mark.parametrize(
    ("selections", "expected_title"),
    [
        ([(14, 1, [1]), (12, 2, [1])], "D12 R1, D14 Jan"),
        ([(12, 2, [1, 2])], "D12 Jan"),
        ([(12, 3, [2, 1])], "D12 R1 R2 Jan"),
        ([(number, 2, [2]) for number in range(10, 15)], "D10 R2, D11 R2, D12 R2 Jan"),
        ([(12, 10, range(2, 11))], "Jan"),
    ],
)
def test_transfer_title(selections, expected_title):
    installments = []
    for number, installment_count, indexes in selections:
        due = Due(number=number, installment_count=installment_count)
        installments += [Installment(due=due, index=index) for index in indexes]

    assert build_transfer_title(installments, label="Jan") == expected_title


def test_slip_covers_what_is_unpaid_and_unclaimed(school):
    child = school.children[0]
    make_payment(school, child, make_due(school), 80_00)
    make_claim(school.parent, child, make_due(school), 120_00)

    [page] = fetch_pages(school, f"children/{child.id}/payment-slip")

    assert "61 1090 1014 0000 0712 1981 2874 Transfer title D1 R2 Antoni Amount 40.00 PLN" in page


def test_slip_can_cover_one_due(school):
    make_due(school)
    due = make_due(school, amounts=[25_00])

    [page] = fetch_pages(school, f"children/{school.children[0].id}/payment-slip?dueId={due.id}")

    assert "Transfer title D2 Antoni Amount 25.00 PLN" in page


def test_slip_with_nothing_to_pay_is_refused(school):
    response = send_request(school, "get", f"children/{school.children[0].id}/payment-slip")

    assert (response.status_code, response.json()["code"]) == (409, "nothing_to_pay")


def test_slip_above_the_transfer_limit_is_refused(school):
    make_due(school, amounts=[999_999_99])
    make_due(school, amounts=[1])

    response = send_request(school, "get", f"children/{school.children[0].id}/payment-slip")

    assert (response.status_code, response.json()["code"]) == (409, "amount_too_large")


def test_statement_has_confirmed_money_and_no_notes(school):
    child, due = school.children[0], make_due(school)
    make_payment(school, child, due, 50_00, note="Private note")
    make_claim(school.parent, child, due, 70_00)

    [page] = fetch_pages(school, f"children/{child.id}/statement", member=school.parent)

    assert "Paid in 50.00 PLN Refunded 0.00 PLN Credit 0.00 PLN To pay 70.00 PLN" in page
    assert "Private note" not in page


@pytest.mark.parametrize("document", ["statement", "payment-slip"])
def test_document_of_another_family_is_not_found(school, document):
    make_due(school)
    path = f"children/{school.children[1].id}/{document}"

    assert send_request(school, "get", path, member=school.parent).status_code == 404
