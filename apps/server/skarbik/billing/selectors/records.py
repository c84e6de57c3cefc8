"""Lists of income and refunds, voided ones included."""

from django.db.models import QuerySet

from skarbik.billing.models import Income, Refund
from skarbik.billing.selectors.credit import filter_visible_children
from skarbik.classes.models import Membership


def filter_incomes(*, membership: Membership) -> QuerySet[Income]:
    incomes = Income.objects.filter(school_class_id=membership.school_class_id)
    return incomes if membership.is_treasurer else incomes.none()


def filter_refunds(*, membership: Membership) -> QuerySet[Refund]:
    refunds = Refund.objects.filter(child__in=filter_visible_children(membership))
    return refunds.select_related("child")
