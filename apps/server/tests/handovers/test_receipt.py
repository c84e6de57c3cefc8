from datetime import date

import pytest
from pypdf import PdfReader

from skarbik.billing.services.corrections import void_payment
from skarbik.files.models import StoredFile
from skarbik.handovers.receipt_text import spell_amount
from skarbik.handovers.tasks import enqueue_pending_receipts
from skarbik.workflows.delete_account import delete_account
from tests.client import create_client
from tests.factories import get_day, make_children, make_due
from tests.handovers.factories import issue_receipt, make_handover, make_receipt


def extract_text(file):
    pages = PdfReader(file.content.path).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())


@pytest.mark.parametrize(
    ("amount", "expected_words"),
    [
        (1, "zero złotych jeden grosz"),
        (1_00, "jeden złoty zero groszy"),
        (2_02, "dwa złote dwa grosze"),
        (5_05, "pięć złotych pięć groszy"),
        (12_14, "dwanaście złotych czternaście groszy"),
        (21_21, "dwadzieścia jeden złotych dwadzieścia jeden groszy"),
        (112_24, "sto dwanaście złotych dwadzieścia cztery grosze"),
        (1_000_00, "tysiąc złotych zero groszy"),
        (2_022_50, "dwa tysiące dwadzieścia dwa złote pięćdziesiąt groszy"),
    ],
)
def test_amount_is_spelled_with_the_right_forms(amount, expected_words):
    assert spell_amount(amount) == expected_words


def test_receipt_states_number_date_names_installments_and_amount(school, time_machine):
    time_machine.move_to("2026-10-05")

    text = extract_text(make_receipt(school, amount=80_50, date=date(2026, 10, 2)))

    assert "Nr K/2026/0001" in text
    assert "Data wpłaty 02.10.2026 Data wystawienia 05.10.2026" in text
    assert f"Od kogo Maria Bąk Gotówkę przyjmuje {school.treasurer.user.display_name}" in text
    assert "1. Trip, rata 1 z 2 Antoni Bąk 60,00 zł 2. Trip, rata 2 z 2 Antoni Bąk 20,50 zł" in text
    assert "osiemdziesiąt złotych pięćdziesiąt groszy Razem 80,50 zł" in text


def test_surplus_is_a_line_of_its_own(school):
    text = extract_text(make_receipt(school, amount=150_00))

    assert "Nadpłata do rozliczenia Antoni Bąk 30,00 zł" in text


@pytest.mark.parametrize("name", ["Łucja Żółć", "Софія Ґалаґан"])
def test_every_letter_of_a_name_is_extractable(school, name):
    [child] = make_children(school.treasurer, [name])

    text = extract_text(make_receipt(school, child=child, due=make_due(school, children=[child])))

    assert name in text


def test_every_font_is_embedded(school):
    [page] = PdfReader(make_receipt(school).content.path).pages

    fonts = page["/Resources"]["/Font"].values()
    assert {"/FontFile2" in font.get_object().get("/FontDescriptor", {}) for font in fonts} == {
        True
    }


def test_markup_in_user_text_stays_text(school):
    due = make_due(school, title="<b>Zoo</b> & more")

    text = extract_text(make_receipt(school, due=due, giver_name="<i>Maria"))

    assert "<b>Zoo</b> & more" in text
    assert "<i>Maria" in text


def test_receipt_shows_the_allocations_as_at_confirmation(school):
    handover = make_handover(school)
    void_payment(membership=school.treasurer, payment_id=handover.payments.get().id, reason="Typo")

    assert "Trip, rata 1 z 2" in extract_text(issue_receipt(handover))


def test_repeated_job_keeps_the_issued_receipt(school):
    handover = make_handover(school)
    first_receipt = issue_receipt(handover)

    issue_receipt(handover)

    assert list(StoredFile.objects.all()) == [first_receipt]


def test_confirmation_enqueues_the_receipt(
    school, time_machine, django_capture_on_commit_callbacks
):
    time_machine.move_to("2026-10-05")
    with django_capture_on_commit_callbacks(execute=True):
        handover = make_handover(school)

    detail = create_client(school.parent).get(f"{school.url}/handovers/{handover.id}").json()

    assert (detail["receiptState"], detail["receiptFile"]["name"]) == ("ready", "K-2026-0001.pdf")


def test_periodic_scan_generates_receipts_of_confirmed_handovers_only(school):
    confirmed_handover = make_handover(school)
    make_handover(school, date=get_day(1))

    enqueue_pending_receipts()

    assert [file.owner_id for file in StoredFile.objects.all()] == [confirmed_handover.id]


def test_giver_gets_the_receipt_by_mail(committed_school, mailoutbox):
    make_receipt(committed_school, giver=committed_school.parent)

    [mail] = [mail for mail in mailoutbox if mail.attachments]
    assert mail.to == [committed_school.parent.user.email]
    assert mail.attachments[0].content == StoredFile.objects.get().content.read()


def test_receipt_states_that_the_account_of_the_giver_was_deleted(school):
    handover = make_handover(school, giver=school.parent)
    delete_account(user=school.parent.user)

    assert "Od kogo Konto usunięte Gotówkę" in extract_text(issue_receipt(handover))
