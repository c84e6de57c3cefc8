"""Limits request bodies before Django spools them, which it does ahead of authentication."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.utils import translation
from django.utils.translation import gettext as _

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
JSON_BODY_LIMIT = 256 * KILOBYTE
MULTIPART_OVERHEAD = 16 * KILOBYTE
MAX_FILE_SIZE = 15 * MEGABYTE
MAX_STATEMENT_SIZE = 5 * MEGABYTE
UPLOAD_LIMITS_BY_PATH_SUFFIX = {"/files": MAX_FILE_SIZE, "/statements/preview": MAX_STATEMENT_SIZE}


class BodyTooLargeError(Exception):
    pass


def get_body_limit(path: str) -> tuple[int, str]:
    """Return the limit for `path` in bytes, and as the user reads it."""
    for suffix, file_limit in UPLOAD_LIMITS_BY_PATH_SUFFIX.items():
        if path.endswith(suffix):
            return file_limit + MULTIPART_OVERHEAD, f"{file_limit // MEGABYTE} MB"
    return JSON_BODY_LIMIT, f"{JSON_BODY_LIMIT // KILOBYTE} kB"


class BodyLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.application(scope, receive, send)

        headers = dict(scope["headers"])
        limit, limit_label = get_body_limit(scope["path"])
        declared_size = int(headers.get(b"content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            if declared_size > limit:
                raise BodyTooLargeError
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size > limit:
                raise BodyTooLargeError
            return message

        try:
            return await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            language = "en" if headers.get(b"accept-language", b"").startswith(b"en") else "pl"
            return await send_refusal(send, limit_label=limit_label, language=language)


async def send_refusal(send: Send, *, limit_label: str, language: str) -> None:
    with translation.override(language):
        message = _("This is too large to send. The limit is %(limit)s.") % {"limit": limit_label}
    body = json.dumps({"code": "body_too_large", "message": message, "fields": {}}).encode()
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
