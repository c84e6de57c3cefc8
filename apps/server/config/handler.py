"""Runs each HTTP request in one call on a reused thread.

Django's own ASGI handler starts a thread per request, and switches to it for each middleware hook,
the view and the renderer. That takes longer than a simple request's queries.
"""

from concurrent.futures import ThreadPoolExecutor
from typing import Any

from asgiref.sync import ThreadSensitiveContext, sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase

MAX_IDLE_THREAD_COUNT = 16


class ThreadedHandler(ASGIHandler):
    def __init__(self) -> None:
        # Replaces the inherited constructor, which builds an asynchronous middleware chain.
        self.load_middleware(is_async=False)
        self.idle_executors: list[ThreadPoolExecutor] = []

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Never waits for an idle thread, so that slow downloads cannot block other requests.
        executor = self.idle_executors.pop() if self.idle_executors else ThreadPoolExecutor(1)
        try:
            async with ThreadSensitiveContext(executor=executor):
                await super().__call__(scope, receive, send)
        finally:
            if len(self.idle_executors) < MAX_IDLE_THREAD_COUNT:
                self.idle_executors.append(executor)
            else:
                executor.shutdown(wait=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
