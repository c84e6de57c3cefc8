"""The base serializer, the serializers that several resources share, and input parsing."""

from collections.abc import Callable
from copy import copy, deepcopy
from functools import cached_property
from operator import attrgetter
from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers
from rest_framework.request import Request

from skarbik.api.fields import LineField
from skarbik.billing.models.payments import NOTE_MAX_LENGTH

AnyField = serializers.Field[Any, Any, Any, Any]
ValueFunction = Callable[[Any], Any]


def build_value_getter(field: AnyField) -> ValueFunction:
    """A source that is the whole object, or that may cross a missing relation, is left to DRF."""
    source = str(field.source)
    if source == "*" or (field.allow_null and "." in source):
        return field.get_attribute
    return attrgetter(source)


class Serializer(serializers.Serializer[Any]):
    """Gives DRF's output in about half its time. A source must be an attribute, not a method."""

    def get_fields(self) -> dict[str, AnyField]:
        """For output, copy the declared fields instead of constructing each one again."""
        if hasattr(self.root, "initial_data"):
            # An input field's constructor translates its error messages to the request's language.
            return super().get_fields()
        return {
            # A list's `child` is bound to the list, so copies of the list cannot share it.
            name: deepcopy(field) if hasattr(field, "child") else copy(field)
            for name, field in self._declared_fields.items()
        }

    @cached_property
    def output_fields(self) -> list[tuple[str, ValueFunction, ValueFunction]]:
        return [
            (name, build_value_getter(field), field.to_representation)
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        if isinstance(instance, dict):
            return super().to_representation(instance)
        data = {}
        for name, get_value, convert_value in self.output_fields:
            value = get_value(instance)
            data[name] = None if value is None else convert_value(value)
        return data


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
