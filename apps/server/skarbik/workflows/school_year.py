from collections.abc import Sequence
from datetime import timedelta
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from skarbik.billing.models import Refund, RefundKind
from skarbik.billing.services.dues import close_due
from skarbik.billing.services.refunds import save_refunds
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class_as_treasurer
from skarbik.classes.models import Membership
from skarbik.common.errors import ConflictError
from skarbik.common.records import check_version
from skarbik.realtime.publisher import publish_class_change
from skarbik.reports.errors import SettlementChangedError, YearJustStartedError
from skarbik.reports.next_year import get_next_year_name
from skarbik.reports.school_years import get_school_year
from skarbik.reports.settlement import get_settlement
from skarbik.workflows.children import deactivate_child


class LeavingChildInput(TypedDict):
    child_id: UUID
    waived_installment_ids: Sequence[UUID]


@transaction.atomic
def start_school_year(
    *,
    membership: Membership,
    version: int,
    label: str,
    leaving_children: Sequence[LeavingChildInput] = (),
    closed_due_ids: Sequence[UUID] = (),
) -> None:
    """Open the next year from today. The ledger continues, so no money is copied."""
    school_class = lock_class_as_treasurer(membership)
    check_version(stored_version=school_class.version, edited_version=version)
    year = get_school_year(school_class)
    if year.start_date == year.end_date:
        raise YearJustStartedError

    for leaving_child in leaving_children:
        deactivate_child(membership=membership, **leaving_child)
    for due_id in closed_due_ids:
        close_due(membership=membership, due_id=due_id)

    school_class.past_years.create(
        name=year.name, label=year.label, end_date=year.end_date - timedelta(days=1)
    )
    school_class.school_year = get_next_year_name(year.name)
    school_class.label = label
    school_class.version += 1
    school_class.save(update_fields=["school_year", "label", "version"])
    # Today belongs to the new year, and so do the expenses already dated today.
    school_class.expenses.filter(date=year.end_date).update(school_year=school_class.school_year)
    save_audit_entry(
        actor=membership,
        action=AuditAction.SCHOOL_YEAR_STARTED,
        record_id=school_class.id,
        old_values={"school_year": year.name, "label": year.label},
        new_values={"school_year": school_class.school_year, "label": label},
    )
    publish_class_change(school_class.id)


@transaction.atomic
def book_settlement(*, membership: Membership, fingerprint: str, method: str) -> None:
    """Record the refunds and payouts of the preview with `fingerprint`, dated today."""
    settlement = get_settlement(lock_class_as_treasurer(membership))
    if settlement.fingerprint != fingerprint:
        raise SettlementChangedError
    if settlement.refusal_message:
        raise ConflictError("cannot_settle", settlement.refusal_message)

    refunds = [
        Refund(
            school_class_id=membership.school_class_id,
            child=line.child,
            kind=kind,
            amount=amount,
            date=timezone.localdate(),
            method=method,
            created_by_id=membership.user_id,
        )
        for line in settlement.lines
        for kind, amount in [
            (RefundKind.REFUND, line.refund_amount),
            (RefundKind.PAYOUT, line.payout_amount),
        ]
        if amount
    ]
    save_refunds(refunds, actor=membership)
