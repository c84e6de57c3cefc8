"""Errors that services raise. The API renders each as `{code, message, fields}`."""

from django.utils.translation import gettext as _


class DomainError(Exception):
    """`message` is shown to the user. `field` is the dotted path of the input that caused it."""

    status_code = 400

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = {field: message} if field else {}


class InvalidInputError(DomainError):
    status_code = 400


class UnauthenticatedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403

    def __init__(self) -> None:
        super().__init__("forbidden", _("Your role in this class does not allow this."))


class NotFoundError(DomainError):
    """A record of another class raises this too, so that its existence is not disclosed."""

    status_code = 404

    def __init__(self) -> None:
        super().__init__("not_found", _("This item no longer exists."))


class ConflictError(DomainError):
    status_code = 409


class UnavailableError(DomainError):
    status_code = 503
