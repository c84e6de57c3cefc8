from io import BytesIO

from pypdf import PdfReader

from tests.billing.factories import fetch_json, send_request


def fetch_pages(school, path, **options):
    """Return the text of each page of a PDF, with single ordinary spaces."""
    response = send_request(school, "get", path, **options)
    assert (response.status_code, response["Content-Type"]) == (200, "application/pdf")
    pages = PdfReader(BytesIO(response.content)).pages
    return [" ".join(page.extract_text().split()) for page in pages]


def start_next_year(school, **values):
    preview = fetch_json(school, "school-years/next")
    data = {"version": preview["version"], "label": preview["suggestedLabel"], **values}
    return send_request(school, "post", "school-years/next", data)
