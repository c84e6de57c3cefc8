from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db.models import OuterRef, Q, Subquery
from django.utils import timezone

from skarbik.billing.models import Allocation, Charge, Due, Installment, Payment, PaymentState
from skarbik.billing.selectors.credit import build_credit_expression, filter_visible_children
from skarbik.billing.selectors.dues import (
    ChildLine,
    DueProgress,
    build_child_line,
    filter_visible_dues,
    get_progress_by_due,
)
from skarbik.billing.status import ChargeStatus, get_public_status, get_status
from skarbik.classes.access import can_see_all_statuses
from skarbik.classes.models import Child, Membership
from skarbik.common.records import get_or_not_found


@dataclass(frozen=True, kw_only=True)
class InstallmentLine:
    charge: Charge
    status: ChargeStatus


class ParticipantExtras(TypedDict):
    private_amount: int | None
    last_payment_method: str | None
    credit: int


@dataclass(frozen=True, kw_only=True)
class ParticipantDetail(ChildLine):
    installments: list[InstallmentLine]
    private_amount: int | None
    last_payment_method: str | None
    credit: int


@dataclass(frozen=True, kw_only=True)
class ClassmateStatus:
    name: str
    status: ChargeStatus


@dataclass(frozen=True, kw_only=True)
class DueDetail:
    due: Due
    installments: list[Installment]
    progress: DueProgress | None
    participants: list[ParticipantDetail]
    classmates: list[ClassmateStatus]
    family_payments: list[Payment]


def get_due_detail(*, membership: Membership, due_id: UUID) -> DueDetail:
    due = get_or_not_found(filter_visible_dues(membership).select_related("event"), id=due_id)
    installments = list(due.installments.all())
    today = timezone.localdate()
    extras_by_child = get_participant_extras(membership, due)

    participants, classmates = [], []
    for child, charges in group_charges_by_child(membership, due, installments).items():
        if membership.is_treasurer or child.id in membership.child_ids:
            lines = build_installment_lines(charges, today=today)
            line = build_child_line(child, charges, today=today)
            extras = extras_by_child[child.id]
            participants.append(ParticipantDetail(**vars(line), **extras, installments=lines))
        else:
            status = get_public_status(charges, deadline=due.deadline, today=today)
            classmates.append(ClassmateStatus(name=child.name, status=status))

    return DueDetail(
        due=due,
        installments=installments,
        progress=get_progress_by_due([due])[due.id] if membership.is_treasurer else None,
        participants=participants,
        classmates=classmates,
        family_payments=[] if membership.is_treasurer else list_family_payments(membership, due),
    )


def build_installment_lines(charges: Sequence[Charge], *, today: date) -> list[InstallmentLine]:
    return [
        InstallmentLine(charge=charge, status=get_status([charge], today=today))
        for charge in charges
    ]


def get_participant_extras(membership: Membership, due: Due) -> dict[UUID, ParticipantExtras]:
    participants = due.participants.filter(child=OuterRef("pk"))
    allocations = Allocation.objects.filter(
        payment__child=OuterRef("pk"), installment__due=due
    ).order_by("-payment__date", "-payment__created_at")
    rows = filter_visible_children(membership).values_list(
        "id",
        Subquery(participants.values("private_amount")),
        Subquery(allocations.values("payment__method")[:1]),
        build_credit_expression(),
    )
    return {
        child_id: {"private_amount": amount, "last_payment_method": method, "credit": credit}
        for child_id, amount, method, credit in rows
    }


def group_charges_by_child(
    membership: Membership, due: Due, installments: list[Installment]
) -> dict[Child, list[Charge]]:
    charges = due.charges.select_related("child").order_by("child__name", "installment__index")
    if not can_see_all_statuses(membership):
        charges = charges.filter(child_id__in=membership.child_ids)
    installments_by_id = {installment.id: installment for installment in installments}
    charges_by_child = defaultdict(list)
    for charge in charges:
        charge.installment = installments_by_id[charge.installment_id]
        charges_by_child[charge.child].append(charge)
    return charges_by_child


def list_family_payments(membership: Membership, due: Due) -> list[Payment]:
    payments = Payment.objects.filter(
        Q(installments__due=due) | Q(allocations__installment__due=due),
        child_id__in=membership.child_ids,
    )
    return list(payments.exclude(state=PaymentState.WITHDRAWN).distinct().order_by("-created_at"))
