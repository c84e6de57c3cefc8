from typing import Any

from django.utils.translation import gettext as _
from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError


class JsonObjectParser(CamelCaseJSONParser):  # type: ignore[misc]
    """Accepts only a JSON object, and refuses anything else with one translated message."""

    def parse(self, *args: Any, **kwargs: Any) -> dict[str, Any]:
        try:
            data = super().parse(*args, **kwargs)
        except (ParseError, RecursionError):
            data = None
        if not isinstance(data, dict):
            raise ParseError(_("The request is not valid."))
        return data
