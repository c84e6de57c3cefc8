from collections.abc import Callable, Mapping
from copy import copy, deepcopy
from typing import Any, ClassVar
from uuid import UUID

from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers, status
from rest_framework.exceptions import MethodNotAllowed
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from skarbik.accounts.models import User
from skarbik.classes.models import Membership
from skarbik.classes.selectors import get_membership
from skarbik.common.errors import ForbiddenError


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


class ApiView(APIView):
    @property
    def user(self) -> User:
        assert isinstance(self.request.user, User)
        return self.request.user


class ClassView(ApiView):
    """A view under /classes/{classId}. To a user outside the class, the class does not exist."""

    # Maps each HTTP method to a predicate from `classes.access`.
    access: ClassVar[Mapping[str, Callable[[Membership], bool]]]
    membership: Membership

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        method = str(request.method)
        if method not in self.access:
            raise MethodNotAllowed(method)
        self.membership = get_membership(user=self.user, class_id=kwargs["class_id"])
        if not self.access[method](self.membership):
            raise ForbiddenError


def parse_input(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def parse_query(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    return parse_input(serializer_class, underscoreize(request.query_params.dict()))


def respond_created(record_id: UUID) -> Response:
    return Response({"id": record_id}, status=status.HTTP_201_CREATED)


def respond_no_content() -> Response:
    return Response(status=status.HTTP_204_NO_CONTENT)
