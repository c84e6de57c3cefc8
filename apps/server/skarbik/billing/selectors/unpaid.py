from dataclasses import dataclass
from uuid import UUID

from django.db.models import OuterRef, QuerySet
from django.db.models.functions import Coalesce

from skarbik.billing.models import Charge, DueStatus, Installment
from skarbik.billing.selectors.dues import REMAINING_AMOUNT, UNPAID
from skarbik.classes.models import Membership
from skarbik.common.queries import build_sum_subquery


@dataclass(frozen=True, kw_only=True)
class Debt:
    child_id: UUID
    remaining_amount: int
    claim_id: UUID | None


@dataclass(frozen=True, kw_only=True)
class UnpaidInstallment:
    installment: Installment
    debts: list[Debt]


def filter_unpaid_charges(class_id: UUID | OuterRef) -> QuerySet[Charge]:
    return Charge.objects.filter(UNPAID, due__school_class_id=class_id)


def list_family_installments(*, membership: Membership) -> list[UnpaidInstallment]:
    """Return what the member's own children owe in open dues."""
    charges = filter_unpaid_charges(membership.school_class_id)
    return group_by_installment(
        charges.filter(child_id__in=membership.child_ids, due__status=DueStatus.OPEN)
    )


def list_unpaid_installments(*, membership: Membership) -> list[UnpaidInstallment]:
    """Return everything that a treasurer can record money against, closed dues included."""
    return group_by_installment(filter_unpaid_charges(membership.school_class_id))


def group_by_installment(charges: QuerySet[Charge]) -> list[UnpaidInstallment]:
    debts: dict[UUID, list[Debt]] = {}
    rows = charges.values_list("installment_id", "child_id", REMAINING_AMOUNT, "open_claim_id")
    for installment_id, child_id, remaining_amount, claim_id in rows:
        debt = Debt(child_id=child_id, remaining_amount=remaining_amount, claim_id=claim_id)
        debts.setdefault(installment_id, []).append(debt)
    installments = Installment.objects.filter(id__in=debts).select_related("due")
    return [
        UnpaidInstallment(installment=installment, debts=debts[installment.id])
        for installment in installments.order_by("due_date", "due__number", "index")
    ]


def build_outstanding_expression() -> Coalesce:
    """For a query on `SchoolClass`: what is still owed in its open dues."""
    charges = filter_unpaid_charges(OuterRef("pk")).filter(due__status=DueStatus.OPEN)
    return build_sum_subquery(charges, REMAINING_AMOUNT)
