from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

# Bounded, because the keys of field errors contain list indexes.
KEY_CACHE_SIZE = 2048
CONTAINER_TYPES = (dict, list, tuple)


@lru_cache(maxsize=KEY_CACHE_SIZE)
def camelize_key(key: str) -> str:
    [camel_key] = camelize({key: None})
    return str(camel_key)


def camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            camelize_key(key): camelize_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            for key, value in data.items()
        }
    return [camelize_keys(item) for item in data] if isinstance(data, CONTAINER_TYPES) else data


class CamelCaseRenderer(JSONRenderer):
    """Converts each distinct key once. The library's renderer runs a regex on every occurrence."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        content: bytes = super().render(camelize_keys(data), *args, **kwargs)
        return content
