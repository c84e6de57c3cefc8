from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone

from skarbik.billing.models import Charge, Due, Installment, Payment, PaymentState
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


@dataclass(frozen=True, kw_only=True)
class ParticipantDetail(ChildLine):
    installments: list[InstallmentLine]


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
    due = get_or_not_found(filter_visible_dues(membership), id=due_id)
    installments = list(due.installments.all())
    today = timezone.localdate()

    participants, classmates = [], []
    for child, charges in group_charges_by_child(membership, due, installments).items():
        if membership.is_treasurer or child.id in membership.child_ids:
            lines = [
                InstallmentLine(charge=charge, status=get_status([charge], today=today))
                for charge in charges
            ]
            line = build_child_line(child, charges, today=today)
            participants.append(ParticipantDetail(**vars(line), installments=lines))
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
    payments = Payment.objects.filter(child_id__in=membership.child_ids, installments__due=due)
    return list(payments.exclude(state=PaymentState.WITHDRAWN).distinct().order_by("-created_at"))
