from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework.serializers import ListField

from skarbik.api.renderers import camelize_key

ERROR_RESPONSE = {
    "description": "An error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}

IDEMPOTENCY_PARAMETER = {
    "in": "header",
    "name": "Idempotency-Key",
    "schema": {"type": "string", "format": "uuid"},
}


class ApiSchema(AutoSchema):
    """Adds the error response to every operation and the idempotency header to every write."""

    def get_operation_id(self) -> str:
        return self.method.lower() + type(self.view).__name__.removesuffix("View")

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        operation["responses"]["default"] = ERROR_RESPONSE
        for parameter in operation.get("parameters", []):
            parameter["name"] = camelize_key(parameter["name"])
        if getattr(getattr(self.view, self.method.lower()), "is_idempotent", False):
            operation.setdefault("parameters", []).append(IDEMPOTENCY_PARAMETER)
        return operation

    def _map_serializer_field(self, field: Any, *args: Any, **kwargs: Any) -> Any:
        schema = super()._map_serializer_field(field, *args, **kwargs)  # type: ignore[no-untyped-call]
        # drf-spectacular drops `allow_null` of a list's child when the child is a serializer.
        if isinstance(field, ListField) and field.child.allow_null and "$ref" in schema["items"]:
            schema["items"] = {"allOf": [schema["items"]], "nullable": True}
        return schema
