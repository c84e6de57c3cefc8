"""Production logs: one JSON object a line, with none of the data that was being handled."""

import json
import logging
import time
import traceback
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any

from django.http import HttpRequest, HttpResponseBase

Handler = Callable[[HttpRequest], HttpResponseBase]

request_logger = logging.getLogger("skarbik.request")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            **getattr(record, "fields", {}),
        }
        # Libraries such as Celery copy the exception's message into their own.
        if error is None or record.name.startswith("skarbik."):
            entry["message"] = record.getMessage()
        if error is not None:
            entry |= describe_exception(error)
        return json.dumps(entry)


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Omit the message, which can quote input such as a row that broke a constraint."""
    return {
        "exception": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def log_requests(get_response: Handler) -> Handler:
    """Log each request by its route pattern, which has no id, query string or client address."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        start_time = time.perf_counter()
        response = get_response(request)
        fields = {
            "method": request.method,
            "route": request.resolver_match.route if request.resolver_match else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        request_logger.info("Request finished", extra={"fields": fields})
        return response

    return handle_request
