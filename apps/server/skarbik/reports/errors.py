from django.utils.translation import gettext as _

from skarbik.common.errors import ConflictError, InvalidInputError


class InvalidPeriodError(InvalidInputError):
    def __init__(self) -> None:
        message = _("The period cannot end before it starts.")
        super().__init__("invalid_period", message, field="end_date")


class YearJustStartedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("year_just_started", _("This school year only started today."))


class SettlementChangedError(ConflictError):
    def __init__(self) -> None:
        message = _("The amounts changed in the meantime. Review them again.")
        super().__init__("settlement_changed", message)
