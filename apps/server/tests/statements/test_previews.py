import re
from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.client import create_client
from tests.statements.factories import (
    build_row,
    build_upload,
    request_preview,
)


def test_preview_names_child_and_installment(school, due):
    row = build_row("D1 R2 Antoni", "60,00", sender="TOMASZ BĄK UL. LIPOWA 4")

    preview = request_preview(school, row, build_row("Zakup", "-5,00"))

    [transfer] = preview["transfers"]
    [share] = transfer["proposal"]["shares"]
    assert (transfer["senderName"], transfer["proposal"]["confidence"]) == ("TOMASZ BĄK", "exact")
    assert (share["childName"], share["installments"][0]["index"]) == ("Antoni Bąk", 2)
    assert preview["outgoingCount"] == 1


def test_preview_stores_nothing(school, due):
    client = create_client(school.treasurer)
    upload = build_upload(build_row("D1 Antoni", "120"))

    with CaptureQueriesContext(connection) as queries:
        client.post(
            f"{school.url}/statements/preview",
            upload,
            "multipart",
            headers={"Idempotency-Key": str(uuid4())},
        )

    writes = [query["sql"] for query in queries if re.match(r"\s*(INSERT|UPDATE)", query["sql"])]
    assert [sql for sql in writes if "api_throttlecounter" not in sql] == []


def test_unreadable_file_is_a_field_error_in_users_language(school):
    client = create_client(school.treasurer, language="pl")

    response = client.post(
        f"{school.url}/statements/preview", build_upload(build_row("D1", "x")), "multipart"
    )

    assert response.status_code == 400
    assert response.json()["fields"]["file"].startswith("Nie można odczytać wiersza 2")
