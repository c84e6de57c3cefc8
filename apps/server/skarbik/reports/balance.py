from dataclasses import dataclass

from django.db.models import Sum

from skarbik.billing.models import PaymentState
from skarbik.classes.models import SchoolClass


@dataclass(frozen=True, kw_only=True)
class Balance:
    starting_budget: int
    inflow: int
    outflow: int

    @property
    def total(self) -> int:
        return self.starting_budget + self.inflow - self.outflow


def get_balance(school_class: SchoolClass) -> Balance:
    """The only computation of the balance. Records that are not confirmed count nothing."""
    payments = school_class.payments.filter(state=PaymentState.CONFIRMED)
    return Balance(
        starting_budget=school_class.starting_budget,
        inflow=payments.aggregate(total=Sum("amount", default=0))["total"],
        outflow=0,
    )
