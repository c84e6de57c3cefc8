"""Requests go through the ASGI application, since Django's test client skips its middleware."""

import json

import pytest
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE

pytestmark = pytest.mark.django_db(transaction=True)


@async_to_sync
async def post_chunks(path, chunks, *, is_complete=True, headers=None):
    headers = {"host": "testserver", "accept-language": "en"} | (headers or {})
    scope = {
        "type": "http",
        "method": "POST",
        "path": path,
        "headers": [(name.encode(), str(value).encode()) for name, value in headers.items()],
    }
    communicator = ApplicationCommunicator(application, scope)
    for chunk in chunks:
        await communicator.send_input({"type": "http.request", "body": chunk, "more_body": True})
    if is_complete:
        await communicator.send_input({"type": "http.request"})
    start = await communicator.receive_output(timeout=10)
    body = await communicator.receive_output(timeout=10)
    await communicator.wait(timeout=10)
    return start["status"], json.loads(body["body"])


def test_body_at_the_limit_reaches_the_view():
    size = 256 * KILOBYTE

    status, _ = post_chunks("/classes", [b" " * size], headers={"content-length": size})

    assert status == 401


def test_declared_size_over_the_limit_is_refused_before_any_body_arrives():
    headers = {"content-length": 256 * KILOBYTE + 1}

    status, body = post_chunks("/classes", [], is_complete=False, headers=headers)

    assert status == 413
    assert body == {
        "code": "body_too_large",
        "message": "This is too large to send. The limit is 256 kB.",
        "fields": {},
    }


def test_chunked_body_is_refused_once_it_passes_the_limit():
    chunks = [b" " * 128 * KILOBYTE, b" " * 128 * KILOBYTE, b" "]

    status, _ = post_chunks("/classes", chunks, is_complete=False)

    assert status == 413


def test_refusal_is_translated():
    _, body = post_chunks("/classes", [b" " * MEGABYTE], headers={"accept-language": "pl"})

    assert body["message"] == "To za dużo, by wysłać. Limit wynosi 256 kB."


@pytest.mark.parametrize(
    ("path", "expected_limit"), [("/files", "15 MB"), ("/classes/1/statements/preview", "5 MB")]
)
def test_upload_route_has_its_own_limit(path, expected_limit):
    _, body = post_chunks(path, [], headers={"content-length": 16 * MEGABYTE})

    assert body["message"] == f"This is too large to send. The limit is {expected_limit}."
