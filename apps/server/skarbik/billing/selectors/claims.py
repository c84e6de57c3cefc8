from dataclasses import dataclass
from uuid import UUID

from django.db.models import OuterRef, Prefetch, QuerySet

from skarbik.billing.models import Claim, Installment, Payment, PaymentState
from skarbik.classes.models import Membership


@dataclass(frozen=True, kw_only=True)
class ClaimedPayment:
    payment: Payment
    installments: list[Installment]


@dataclass(frozen=True, kw_only=True)
class OpenClaim:
    claim: Claim
    payments: list[ClaimedPayment]


def filter_claimed_payments(class_id: UUID | OuterRef) -> QuerySet[Payment]:
    return Payment.objects.filter(school_class_id=class_id, state=PaymentState.CLAIMED)


def list_open_claims(*, membership: Membership) -> list[OpenClaim]:
    """Return every open claim to a treasurer and their own to anyone else, oldest first."""
    payments = filter_claimed_payments(membership.school_class_id)
    if not membership.is_treasurer:
        payments = payments.filter(
            created_by_id=membership.user_id, child_id__in=membership.child_ids
        )

    claims: dict[UUID, OpenClaim] = {}
    payments = payments.select_related("child", "claim__created_by")
    installments = Installment.objects.select_related("due").order_by("due_date", "index")
    payments = payments.prefetch_related(
        Prefetch("installments", installments, to_attr="sorted_installments")
    )
    for payment in payments.order_by("claim__created_at", "child__name"):
        assert payment.claim is not None
        claim = claims.setdefault(payment.claim.id, OpenClaim(claim=payment.claim, payments=[]))
        claim.payments.append(
            ClaimedPayment(payment=payment, installments=payment.sorted_installments)
        )
    return list(claims.values())
