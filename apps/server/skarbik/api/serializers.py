"""The base serializer, the serializers that several resources share, and input parsing."""

from copy import copy, deepcopy
from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers
from rest_framework.request import Request

from skarbik.api.fields import LineField
from skarbik.billing.models.payments import NOTE_MAX_LENGTH


class Serializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        """For output, copy the declared fields instead of constructing each one again."""
        if hasattr(self.root, "initial_data"):
            # An input field's constructor translates its error messages to the request's language.
            return super().get_fields()
        return {
            # A list's `child` is bound to the list, so copies of the list cannot share it.
            name: deepcopy(field) if hasattr(field, "child") else copy(field)
            for name, field in self._declared_fields.items()
        }


class CreatedSerializer(Serializer):
    id = serializers.UUIDField()


class ReasonSerializer(Serializer):
    reason = LineField(max_length=NOTE_MAX_LENGTH)


def parse_input(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def parse_query(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    return parse_input(serializer_class, underscoreize(request.query_params.dict()))
