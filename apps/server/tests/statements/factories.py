import io
from pathlib import Path

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

from skarbik.reports.balance import get_balance
from tests.client import create_client
from tests.factories import get_day

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"


def build_csv(*rows, header="Data operacji;Nadawca;Tytuł;Kwota"):
    return "\r\n".join([header, *rows]).encode()


def build_xlsx(*sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_row(title, amount, *, sender="TOMASZ BĄK", day_offset=0):
    return f"{get_day(day_offset)};{sender};{title};{amount}"


def build_upload(*rows):
    return {"file": SimpleUploadedFile("historia.csv", build_csv(*rows))}


def request_preview(school, *rows):
    client = create_client(school.treasurer)
    return client.post(f"{school.url}/statements/preview", build_upload(*rows), "multipart").json()


def build_booking(transfer, **overrides):
    """Accept a previewed transfer's proposal, as the app does."""
    proposal = transfer["proposal"]
    shares = proposal["shares"]
    booking = {key: transfer[key] for key in ["fingerprint", "date", "amount", "senderName"]}
    if "kind" in overrides:
        return booking | overrides
    booking["kind"] = proposal["kind"]
    if proposal["kind"] == "claim":
        booking["claimId"] = proposal["record"]["claimId"]
        booking["corrections"] = [
            {"paymentId": share["paymentId"], "amount": share["amount"]} for share in shares
        ]
    elif proposal["kind"] == "link":
        booking["paymentIds"] = [share["paymentId"] for share in shares]
    else:
        booking["payments"] = [
            {
                "childId": share["childId"],
                "installmentIds": [installment["id"] for installment in share["installments"]],
                "amount": share["amount"],
            }
            for share in shares
        ]
    return booking | overrides


def preview_bookings(school, *rows):
    transfers = request_preview(school, *rows)["transfers"]
    return [build_booking(transfer) for transfer in transfers if transfer["proposal"]["kind"]]


def post_bookings(school, bookings, **options):
    client = create_client(school.treasurer)
    return client.post(f"{school.url}/statements", {"transfers": bookings}, "json", **options)


def import_rows(school, *rows):
    response = post_bookings(school, preview_bookings(school, *rows))
    assert response.status_code == 201, response.json()
    return response.json()


def get_inflow(school):
    return get_balance(school.load_class()).inflow


def import_income(school, row):
    [transfer] = request_preview(school, row)["transfers"]
    return post_bookings(school, [build_booking(transfer, kind="income", incomeTitle="Fair")])
