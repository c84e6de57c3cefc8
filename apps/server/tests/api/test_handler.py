import asyncio
import threading

import pytest
from asgiref.testing import ApplicationCommunicator
from django.http import JsonResponse
from django.urls import path

from config.handler import MAX_IDLE_THREAD_COUNT, ThreadedHandler

TIMEOUT_SECONDS = 30
CONCURRENT_REQUEST_COUNT = MAX_IDLE_THREAD_COUNT + 4

barrier = threading.Barrier(CONCURRENT_REQUEST_COUNT, timeout=TIMEOUT_SECONDS)


def get_thread_name(request):
    return JsonResponse({"name": threading.current_thread().name})


def wait_for_other_requests(request):
    barrier.wait()
    return get_thread_name(request)


urlpatterns = [path("thread", get_thread_name), path("barrier", wait_for_other_requests)]
pytestmark = pytest.mark.urls(__name__)


async def send_request(handler, request_path):
    scope = {"type": "http", "method": "GET", "path": request_path, "headers": []}
    communicator = ApplicationCommunicator(handler, scope)
    await communicator.send_input({"type": "http.request"})
    start = await communicator.receive_output(TIMEOUT_SECONDS)
    body = await communicator.receive_output(TIMEOUT_SECONDS)
    await communicator.wait(TIMEOUT_SECONDS)
    return start["status"], body["body"]


def test_consecutive_requests_share_a_thread():
    handler = ThreadedHandler()

    first, second = (asyncio.run(send_request(handler, "/thread")) for _ in range(2))

    assert first[0] == 200
    assert first == second


def test_blocked_requests_do_not_delay_others():
    async def send_requests(handler):
        requests = [send_request(handler, "/barrier") for _ in range(CONCURRENT_REQUEST_COUNT)]
        return await asyncio.gather(*requests)

    responses = asyncio.run(send_requests(ThreadedHandler()))

    assert {status for status, _body in responses} == {200}
