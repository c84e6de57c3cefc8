from collections.abc import Callable, Mapping
from typing import Any, ClassVar
from uuid import UUID

from rest_framework import status
from rest_framework.exceptions import MethodNotAllowed
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from skarbik.accounts.models import User
from skarbik.classes.models import Membership
from skarbik.classes.selectors import get_membership
from skarbik.common.errors import ForbiddenError


class ApiView(APIView):
    @property
    def user(self) -> User:
        assert isinstance(self.request.user, User)
        return self.request.user


class DownloadView(ApiView):
    """Answers with a file. The JSON renderer serves errors only, so no `Accept` answers 406."""

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        return super().perform_content_negotiation(request, force=True)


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


def respond_created(record_id: UUID) -> Response:
    return Response({"id": record_id}, status=status.HTTP_201_CREATED)


def respond_no_content() -> Response:
    return Response(status=status.HTTP_204_NO_CONTENT)
