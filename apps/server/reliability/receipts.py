import logging
from io import BytesIO
from typing import Any

from pypdf import PdfReader

from dev.services import wait_until
from reliability.client import Client

# Covers the periodic scan, which picks up lost jobs once a minute.
RECEIPT_TIMEOUT_SECONDS = 180

# pypdf suggests an optional package for each embedded font that it reads.
logging.getLogger("pypdf").setLevel(logging.ERROR)


def wait_for_receipts(client: Client, class_path: str) -> list[Any]:
    """Return the class's handovers once no receipt is being prepared."""
    path = f"{class_path}/handovers"

    def are_receipts_ready() -> bool:
        return all(row["receiptState"] != "preparing" for row in client.fetch_all_pages(path))

    wait_until(are_receipts_ready, timeout=RECEIPT_TIMEOUT_SECONDS)
    return client.fetch_all_pages(path)


def is_receipt_readable(client: Client, handover: dict[str, Any]) -> bool:
    """Return whether the handover's receipt downloads as a PDF that shows its number."""
    response = client.send("GET", f"/files/{handover['receiptFile']['fileKey']}")
    if not response.ok:
        return False
    return handover["receiptNumber"] in PdfReader(BytesIO(response.content)).pages[0].extract_text()
