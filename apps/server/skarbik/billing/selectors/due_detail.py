from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from skarbik.billing.models import Charge, Due, Installment, Payment, PaymentState
from skarbik.billing.selectors.credit import list_child_totals
from skarbik.billing.selectors.dues import (
    ChildLine,
    DueProgress,
    build_child_line,
    filter_visible_dues,
    get_progress_by_due,
)
from skarbik.billing.status import ChargeStatus, get_public_status, get_status
from skarbik.classes.access import can_see_all_statuses
from skarbik.classes.models import Membership
from skarbik.common.records import get_or_not_found


@dataclass(frozen=True, kw_only=True)
class InstallmentLine:
    charge: Charge
    status: ChargeStatus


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
    charges_by_child = group_charges_by_child(membership, due, installments)
    private_amounts = get_private_amounts(due)
    payment_methods = get_last_payment_methods(due)

    participants, classmates = [], []
    for totals in list_child_totals(Q(id__in=list(charges_by_child))):
        child = totals.child
        charges = charges_by_child[child.id]
        if membership.is_treasurer or child.id in membership.child_ids:
            participant = ParticipantDetail(
                **vars(build_child_line(child, charges, today=today)),
                installments=build_installment_lines(charges, today=today),
                private_amount=private_amounts.get(child.id),
                last_payment_method=payment_methods.get(child.id),
                credit=totals.credit,
            )
            participants.append(participant)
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


def get_private_amounts(due: Due) -> dict[UUID, int | None]:
    participants = due.participants.filter(private_amount__isnull=False)
    return dict(participants.values_list("child_id", "private_amount"))


def get_last_payment_methods(due: Due) -> dict[UUID, str]:
    payments = Payment.objects.filter(allocations__installment__due=due)
    # A child's later row replaces the earlier one.
    return dict(payments.order_by("date", "created_at").values_list("child_id", "method"))


def group_charges_by_child(
    membership: Membership, due: Due, installments: list[Installment]
) -> dict[UUID, list[Charge]]:
    charges = due.charges.all()
    if not can_see_all_statuses(membership):
        charges = charges.filter(child_id__in=membership.child_ids)
    installments_by_id = {installment.id: installment for installment in installments}
    charges_by_child = defaultdict(list)
    for charge in sorted(charges, key=lambda item: installments_by_id[item.installment_id].index):
        charge.installment = installments_by_id[charge.installment_id]
        charges_by_child[charge.child_id].append(charge)
    return charges_by_child


def list_family_payments(membership: Membership, due: Due) -> list[Payment]:
    payments = Payment.objects.filter(
        Q(installments__due=due) | Q(allocations__installment__due=due),
        child_id__in=membership.child_ids,
    )
    return list(payments.exclude(state=PaymentState.WITHDRAWN).distinct().order_by("-created_at"))
