from django.utils.translation import gettext as _

from skarbik.common.body_limit import MAX_STATEMENT_SIZE, MEGABYTE
from skarbik.statements.reader.errors import StatementError

MAX_ROW_COUNT = 20_000
# Non-empty rows that may precede the operations, the header included.
MAX_PREAMBLE_ROW_COUNT = 200
MAX_FILE_ROW_COUNT = MAX_ROW_COUNT + MAX_PREAMBLE_ROW_COUNT
# Counts empty lines too.
MAX_LINE_COUNT = 10 * MAX_ROW_COUNT
MAX_COLUMN_COUNT = 100


class FileTooLargeError(StatementError):
    def __init__(self) -> None:
        message = _("The file is larger than %(limit)d MB. Export a shorter period.")
        super().__init__("file_too_large", message % {"limit": MAX_STATEMENT_SIZE // MEGABYTE})


class TooManyRowsError(StatementError):
    def __init__(self) -> None:
        message = _("The file has more than %(limit)d rows. Export a shorter period.")
        super().__init__("too_many_rows", message % {"limit": MAX_ROW_COUNT})
