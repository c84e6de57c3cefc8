from django.utils.translation import gettext as _

from skarbik.common.errors import InvalidInputError

QUOTED_VALUE_MAX_LENGTH = 40


class StatementError(InvalidInputError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, field="file")


class CellError(Exception):
    """A cell is unreadable. The reader adds the row number to `message`, which users see."""

    def __init__(self, message: str, value: str) -> None:
        super().__init__(message % {"value": value[:QUOTED_VALUE_MAX_LENGTH]})


class RowError(StatementError):
    def __init__(self, row_number: int, cause: str) -> None:
        message = _("Row %(row)d cannot be read: %(cause)s") % {"row": row_number, "cause": cause}
        super().__init__("unreadable_row", message)
