"""Sends input past each stated limit to an API process with capped memory. Linux only.

Run `python -m reliability.limits`.
"""

import resource
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from itertools import repeat
from typing import Any
from uuid import uuid4

from dev.sandbox import create_environment, get_free_port, run_api_process
from reliability.checks import Checks, run_checks
from reliability.client import Client, sign_in
from reliability.oversize_inputs import (
    build_csv,
    build_png,
    build_rotated_jpeg,
    build_sheet,
    build_xlsx,
)
from skarbik.common.body_limit import MEGABYTE

REFUSAL_MEMORY_CAP = 384 * MEGABYTE
PHOTO_MEMORY_CAP = 1024 * MEGABYTE
# Includes the time that the client takes to send the whole body.
MAX_REFUSAL_SECONDS = 5
SIMULTANEOUS_PHOTO_COUNT = 4


@dataclass(frozen=True)
class Refusal:
    name: str
    path: str
    request_options: dict[str, Any]
    # The part of the response that names the limit.
    expected_text: str


def build_upload(data: bytes, class_id: str) -> dict[str, Any]:
    return {"data": {"classId": class_id}, "files": {"file": ("upload", data)}}


def build_chunked_body() -> dict[str, Any]:
    return {"data": repeat(bytes(MEGABYTE), 512)}


def list_refusals(class_id: str) -> Iterator[Refusal]:
    class_path = f"/classes/{class_id}"
    statement_path = f"{class_path}/statements/preview"

    yield Refusal("257 kB of JSON", "/classes", {"json": {"label": "x" * 257 * 1024}}, "256 kB")
    yield Refusal("512 MB of chunked JSON", "/classes", build_chunked_body(), "256 kB")
    yield Refusal("512 MB chunked file", "/files", build_chunked_body(), "15 MB")
    yield Refusal("512 MB chunked statement", statement_path, build_chunked_body(), "5 MB")

    for name, data, expected_text in [
        ("file of 15 MB and a byte", bytes(15 * MEGABYTE + 1), "15 MB"),
        ("PNG of 56 megapixels", build_png(8_000, 7_000), "50 megapixels"),
        ("PNG of 400 megapixels", build_png(20_000, 20_000), "50 megapixels"),
        ("PNG of 1 x 50,000,000 pixels", build_png(1, 50_000_000), "30000 pixels"),
        ("JPEG of 56 megapixels", build_rotated_jpeg(8_000, 7_000), "50 megapixels"),
    ]:
        yield Refusal(name, "/files", build_upload(data, class_id), expected_text)

    for name, data, expected_text in [
        ("statement of 5 MB and a byte", bytes(5 * MEGABYTE + 1), "5 MB"),
        ("CSV of 20,001 rows", build_csv(row_count=20_001), "20000 rows"),
        ("CSV of 100,000 rows", build_csv(row_count=100_000), "20000 rows"),
        ("XLSX of 1 GB unpacked", build_xlsx(repeat(b" " * MEGABYTE, 1024)), "too much data"),
        (
            "XLSX of 200,000 rows",
            build_xlsx(build_sheet(b"<row><c><v>1</v></c></row>", row_count=200_000)),
            "20000 rows",
        ),
        (
            "XLSX of 5,000,000 cells",
            build_xlsx(build_sheet(b"<row>" + b"<c/>" * 1000 + b"</row>", row_count=5000)),
            "too much data",
        ),
    ]:
        yield Refusal(name, statement_path, build_upload(data, class_id), expected_text)

    children = [{"name": f"Child {index}"} for index in range(61)]
    yield Refusal("61 children", f"{class_path}/children", {"json": {"children": children}}, "60")
    due = {"installments": [{"amount": 1, "dueDate": "2099-01-01"}] * 11}
    yield Refusal("11 installments", f"{class_path}/dues", {"json": due}, "more than 10")
    post = {"title": "Trip", "body": "Forms", "fileKeys": [str(uuid4()) for _ in range(11)]}
    yield Refusal("11 attachments", f"{class_path}/announcements", {"json": post}, "10 files")


def check_refusal(checks: Checks, client: Client, refusal: Refusal) -> None:
    response = client.send("POST", refusal.path, **refusal.request_options)
    is_refused = response.status_code in (400, 413) and refusal.expected_text in response.text
    if is_refused:
        seconds = response.elapsed.total_seconds()
        checks.expect_below(f"{refusal.name} is refused, seconds", seconds, MAX_REFUSAL_SECONDS)
    else:
        checks.expect_equal(f"{refusal.name} is refused", response.text, refusal.expected_text)


def check_largest_photos(checks: Checks, client: Client, class_id: str) -> None:
    def upload_photo(data: bytes) -> int:
        return client.send("POST", "/files", **build_upload(data, class_id)).status_code

    photos = {"PNG": build_png(10_000, 5_000), "JPEG": build_rotated_jpeg(10_000, 5_000)}
    for name, data in photos.items():
        with ThreadPoolExecutor(SIMULTANEOUS_PHOTO_COUNT) as executor:
            statuses = set(executor.map(upload_photo, [data] * SIMULTANEOUS_PHOTO_COUNT))
        description = f"{SIMULTANEOUS_PHOTO_COUNT} simultaneous 50-megapixel {name}s are stored"
        checks.expect_equal(description, statuses, {201})


def cap_memory(process_id: int, size: int) -> None:
    print(f"Memory cap: {size // MEGABYTE} MB")
    resource.prlimit(process_id, resource.RLIMIT_DATA, (size, resource.RLIM_INFINITY))


def check_limits(checks: Checks) -> None:
    port = get_free_port()
    with create_environment() as environment, run_api_process(environment, port) as process:
        client = sign_in(f"http://127.0.0.1:{port}", "treasurer")
        class_id = client.fetch_class_id()
        cap_memory(process.pid, REFUSAL_MEMORY_CAP)
        for refusal in list_refusals(class_id):
            check_refusal(checks, client, refusal)
        cap_memory(process.pid, PHOTO_MEMORY_CAP)
        check_largest_photos(checks, client, class_id)


if __name__ == "__main__":
    run_checks(check_limits)
