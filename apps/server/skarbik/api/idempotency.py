import hashlib
import json
from collections.abc import Callable
from functools import wraps
from typing import Any, Concatenate, ParamSpec, TypeVar
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _
from rest_framework.request import Request
from rest_framework.response import Response

from skarbik.api.models import IdempotencyRecord
from skarbik.api.views import ApiView
from skarbik.common.errors import ConflictError, InvalidInputError

IDEMPOTENCY_HEADER = "Idempotency-Key"

ViewT = TypeVar("ViewT", bound=ApiView)
PathParameters = ParamSpec("PathParameters")
Handler = Callable[Concatenate[ViewT, Request, PathParameters], Response]


def idempotent(handler: Handler[ViewT, PathParameters]) -> Handler[ViewT, PathParameters]:
    """Run a write in one transaction, and replay its response for a repeated Idempotency-Key.

    A refused write stores nothing, so its key can be used again with corrected input. A response
    is stored as it is, so it should hold ids rather than people's names.
    """

    @wraps(handler)
    @transaction.atomic
    def handle_once(view: ViewT, request: Request, /, *args: Any, **kwargs: Any) -> Response:
        if IDEMPOTENCY_HEADER not in request.headers:
            return handler(view, request, *args, **kwargs)

        request_hash = hash_request(request)
        # The unique index makes a concurrent duplicate wait here until the first one commits.
        record, is_created = IdempotencyRecord.objects.get_or_create(
            user=view.user, key=parse_key(request), defaults={"request_hash": request_hash}
        )
        if record.request_hash != request_hash:
            message = _("This was already sent with different details.")
            raise ConflictError("idempotency_key_reused", message)
        if not is_created:
            return Response(record.response_body, status=record.response_status)

        response = handler(view, request, *args, **kwargs)
        record.response_status = response.status_code
        record.response_body = response.data
        record.save(update_fields=["response_status", "response_body"])
        return response

    # Read by ApiSchema, which documents the header.
    handle_once.is_idempotent = True  # type: ignore[attr-defined]
    return handle_once


def parse_key(request: Request) -> UUID:
    try:
        return UUID(request.headers[IDEMPOTENCY_HEADER])
    except ValueError:
        raise InvalidInputError(
            "invalid_idempotency_key", f"The {IDEMPOTENCY_HEADER} header must be a UUID"
        ) from None


def hash_request(request: Request) -> str:
    content = json.dumps([request.method, request.path, request.data], sort_keys=True)
    return hashlib.sha256(content.encode()).hexdigest()
