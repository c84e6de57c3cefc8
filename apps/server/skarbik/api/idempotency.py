import hashlib
import json
from collections.abc import Callable
from functools import wraps
from typing import Any, Concatenate, ParamSpec, TypeVar
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils.translation import gettext as _
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.status import HTTP_204_NO_CONTENT

from skarbik.accounts.models import User
from skarbik.api.models import IdempotencyRecord
from skarbik.api.views import ApiView
from skarbik.common.errors import ConflictError, InvalidInputError

IDEMPOTENCY_HEADER = "Idempotency-Key"

ViewT = TypeVar("ViewT", bound=ApiView)
PathParameters = ParamSpec("PathParameters")
Handler = Callable[Concatenate[ViewT, Request, PathParameters], Response]


class KeyAlreadyStoredError(Exception):
    pass


def idempotent(handler: Handler[ViewT, PathParameters]) -> Handler[ViewT, PathParameters]:
    """Run a write in one transaction, and replay its response for a repeated Idempotency-Key.

    A refused write stores nothing, so its key can be used again with corrected input. A response
    is stored as it is, so it should hold ids rather than people's names.
    """

    @wraps(handler)
    def handle_once(view: ViewT, request: Request, /, *args: Any, **kwargs: Any) -> Response:
        if IDEMPOTENCY_HEADER not in request.headers:
            with transaction.atomic():
                return handler(view, request, *args, **kwargs)

        key, request_hash = parse_key(request), hash_request(request)
        try:
            with transaction.atomic():
                record = reserve_key(view.user, key, request_hash=request_hash)
                response = handler(view, request, *args, **kwargs)
                store_response(record, response)
                return response
        except KeyAlreadyStoredError:
            return replay_response(view.user, key, request_hash=request_hash)

    # Read by ApiSchema, which documents the header.
    handle_once.is_idempotent = True  # type: ignore[attr-defined]
    return handle_once


def reserve_key(user: User, key: UUID, *, request_hash: str) -> IdempotencyRecord:
    """The unique index makes a concurrent duplicate wait here until the first one commits."""
    try:
        # Most writes answer 204, and then the record needs no update.
        return IdempotencyRecord.objects.create(
            user=user, key=key, request_hash=request_hash, response_status=HTTP_204_NO_CONTENT
        )
    except IntegrityError:
        raise KeyAlreadyStoredError from None


def store_response(record: IdempotencyRecord, response: Response) -> None:
    if response.status_code != record.response_status:
        record.response_status = response.status_code
        record.response_body = response.data
        record.save(update_fields=["response_status", "response_body"])


def replay_response(user: User, key: UUID, *, request_hash: str) -> Response:
    record = IdempotencyRecord.objects.get(user=user, key=key)
    if record.request_hash != request_hash:
        message = _("This was already sent with different details.")
        raise ConflictError("idempotency_key_reused", message)
    return Response(record.response_body, status=record.response_status)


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
