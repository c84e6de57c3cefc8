"""Gives every error one shape: `{code, message, fields}`."""

from collections.abc import Iterator
from typing import Any

from django.http import HttpRequest, JsonResponse
from django.utils.translation import gettext as _
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from skarbik.common.errors import DomainError, NotFoundError


def build_error(code: str, message: str, fields: dict[str, str] | None = None) -> dict[str, Any]:
    return {"code": code, "message": message, "fields": fields or {}}


def flatten_messages(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield each invalid field's dotted path, such as `installments.0.amount`, and message."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_parent_error = key == api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_messages(value, path if is_parent_error else (*path, str(key)))
    elif detail and isinstance(detail[0], str):
        yield ".".join(path), str(detail[0])
    else:
        yield from flatten_messages(dict(enumerate(detail)), path)


def describe_exception(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        fields = dict(flatten_messages(error.detail))
        message = fields.pop("", _("Check the highlighted fields."))
        return build_error("invalid_input", message, fields)
    if isinstance(error, exceptions.Throttled):
        return build_error("throttled", _("Too many attempts. Try again later."))
    if isinstance(error, exceptions.NotAuthenticated | exceptions.AuthenticationFailed):
        return build_error("unauthenticated", str(error.detail))
    return build_error(error.default_code, str(error.detail))


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, DomainError):
        body = build_error(error.code, error.message, error.fields)
        return Response(body, status=error.status_code)
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = describe_exception(error)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error("bad_request", _("The request is not valid.")), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = NotFoundError()
    return JsonResponse(build_error(error.code, error.message), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    message = _("Something went wrong on our side. Try again.")
    return JsonResponse(build_error("server_error", message), status=500)
