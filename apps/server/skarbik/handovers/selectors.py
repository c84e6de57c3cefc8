from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet

from skarbik.billing.models import Installment, Payment
from skarbik.classes.models import Membership
from skarbik.common.records import get_or_not_found
from skarbik.handovers.models import CashHandover


def filter_visible_handovers(membership: Membership) -> QuerySet[CashHandover]:
    """Treasurers see every handover; other members those they gave and those for their children."""
    handovers = CashHandover.objects.filter(school_class_id=membership.school_class_id)
    if membership.is_treasurer:
        return handovers
    is_for_own_child = build_payment_condition(child_id__in=membership.child_ids)
    return handovers.filter(Q(giver_id=membership.user_id) | is_for_own_child)


def build_payment_condition(**payment_lookup: object) -> Exists:
    return Exists(Payment.objects.filter(handovers=OuterRef("id"), **payment_lookup))


def filter_handovers(
    *,
    membership: Membership,
    state: str | None = None,
    child_id: UUID | None = None,
    due_id: UUID | None = None,
) -> QuerySet[CashHandover]:
    """Return the visible handovers with `sorted_payments`, and those with `sorted_installments`."""
    handovers = filter_visible_handovers(membership)
    if state:
        handovers = handovers.filter(state=state)
    if child_id:
        handovers = handovers.filter(build_payment_condition(child_id=child_id))
    if due_id:
        handovers = handovers.filter(build_payment_condition(installments__due_id=due_id))

    payments = Payment.objects.select_related("child").order_by("child__name")
    installments = Installment.objects.select_related("due").order_by("due__number", "index")
    return handovers.select_related("giver", "receiver", "receipt_file").prefetch_related(
        Prefetch("payments", payments, to_attr="sorted_payments"),
        Prefetch("sorted_payments__installments", installments, to_attr="sorted_installments"),
    )


def get_handover(*, membership: Membership, handover_id: UUID) -> CashHandover:
    return get_or_not_found(filter_handovers(membership=membership), id=handover_id)
