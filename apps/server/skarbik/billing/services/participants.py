from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet, Sum
from django.utils.translation import gettext as _

from skarbik.billing.models import AddedBy, Charge, Due, DueParticipant, DueStatus, Payment
from skarbik.billing.models.payments import PENDING_STATES
from skarbik.billing.services.charges import sync_charges
from skarbik.billing.services.dues import lock_due, notify_billed_families
from skarbik.billing.services.payments import get_unclaimed_charges
from skarbik.classes.audit import AuditAction, build_audit_entry, save_audit_entry
from skarbik.classes.models import AuditEntry, Membership
from skarbik.classes.selectors import get_active_children
from skarbik.common.errors import ConflictError, InvalidInputError, NotFoundError
from skarbik.common.money import format_amount
from skarbik.common.records import get_or_not_found, update_rows
from skarbik.realtime.publisher import ClassEvent, publish_class_event


class ParticipantHasPaymentsError(ConflictError):
    def __init__(self, *, amount: int) -> None:
        message = _(
            "Payments for this child total %(amount)s. If you remove the child, "
            "the confirmed money will be listed under “To refund”."
        )
        super().__init__("participant_has_payments", message % {"amount": format_amount(amount)})


@transaction.atomic
def add_participants(
    *,
    membership: Membership,
    due_id: UUID,
    child_ids: Collection[UUID],
    added_by: str = AddedBy.MANUAL,
) -> None:
    """Bill `child_ids` for the due. A child who already takes part stays as they are."""
    due = lock_due(membership, due_id)
    children = get_active_children(
        class_id=due.school_class_id, child_ids=child_ids, field="child_ids"
    )
    current_ids = set(due.participants.filter(removed=False).values_list("child_id", flat=True))
    new_ids = [child.id for child in children if child.id not in current_ids]
    if not new_ids:
        return

    due.participants.filter(child_id__in=new_ids).delete()
    participants = DueParticipant.objects.bulk_create(
        DueParticipant(due=due, child_id=child_id, added_by=added_by) for child_id in new_ids
    )
    sync_charges(due, participants, list(due.installments.all()))
    AuditEntry.objects.bulk_create(
        build_audit_entry(
            actor=membership,
            action=AuditAction.PARTICIPANT_ADDED,
            record_id=due.id,
            new_values=get_audit_values(due, participant),
        )
        for participant in participants
    )
    if due.status == DueStatus.OPEN:
        notify_billed_families(due, new_ids, actor=membership)
    publish_class_event(due.school_class_id, ClassEvent.DUE_CHANGED)


def add_children_to_dues(
    *, membership: Membership, child_ids: Collection[UUID], due_ids: Collection[UUID]
) -> None:
    dues = Due.objects.filter(school_class_id=membership.school_class_id, id__in=due_ids)
    if len(dues) != len(set(due_ids)):
        message = _("One of the chosen dues no longer exists.")
        raise InvalidInputError("unknown_due", message, field="due_ids")
    for due in dues:
        add_participants(membership=membership, due_id=due.id, child_ids=child_ids)


@transaction.atomic
def remove_participant(
    *, membership: Membership, due_id: UUID, child_id: UUID, confirmed: bool = False
) -> None:
    """Raise `ParticipantHasPaymentsError` if money is held or pending, unless `confirmed`."""
    due = lock_due(membership, due_id)
    participant = get_participant(due, child_id)
    pending_payments = list(filter_pending_payments(due).filter(child_id=child_id))
    charges = due.charges.filter(child_id=child_id)
    paid_amount = charges.aggregate(total=Sum("paid_amount", default=0))["total"]
    if (paid_amount or pending_payments) and not confirmed:
        pending_amount = sum(payment.amount for payment in pending_payments)
        raise ParticipantHasPaymentsError(amount=paid_amount + pending_amount)

    old_values = get_audit_values(due, participant)
    participant.removed = True
    participant.private_amount = None
    participant.save(update_fields=["removed", "private_amount"])
    released_payments = sync_charges(due, [participant], [])
    flag_for_refund([*released_payments, *pending_payments])
    save_audit_entry(
        actor=membership,
        action=AuditAction.PARTICIPANT_REMOVED,
        record_id=due.id,
        old_values=old_values,
        new_values={"released_amount": paid_amount},
    )
    publish_class_event(due.school_class_id, ClassEvent.DUE_CHANGED)


@transaction.atomic
def set_private_amount(
    *, membership: Membership, due_id: UUID, child_id: UUID, amount: int | None
) -> None:
    due = lock_due(membership, due_id)
    set_private_amounts(due, {child_id: amount}, actor=membership)


def set_private_amounts(due: Due, amounts: Mapping[UUID, int | None], *, actor: Membership) -> None:
    """Lower what each child in `amounts` owes, and flag what that releases for refund.

    None restores the full amount. The caller holds the class lock.
    """
    participants = due.participants.filter(child_id__in=amounts, removed=False)
    if len(participants) < len(amounts):
        raise NotFoundError
    changes = {}
    for participant in participants:
        amount = amounts[participant.child_id]
        if amount is not None and amount > due.amount_per_child:
            message = _("The amount cannot be more than %(amount)s.") % {
                "amount": format_amount(due.amount_per_child)
            }
            raise InvalidInputError("private_amount_too_large", message, field="amount")
        private_amount = None if amount == due.amount_per_child else amount
        if private_amount != participant.private_amount:
            changes[participant] = private_amount

    if changes:
        save_private_amounts(due, changes, actor=actor)
        flag_for_refund(sync_charges(due, list(changes), list(due.installments.all())))


def waive_installments(
    *, membership: Membership, child_id: UUID, installment_ids: Sequence[UUID], field: str
) -> None:
    """Lower the child's charges to what was paid on them. The caller holds the class lock."""
    charges = get_unclaimed_charges(child_id, installment_ids, field=field)
    waived_amounts: dict[Due, int] = defaultdict(int)
    for charge in charges:
        if charge.remaining_amount:
            waived_amounts[charge.due] += charge.remaining_amount
            charge.amount = charge.paid_amount

    for due, waived_amount in waived_amounts.items():
        # Stored as a private amount, so that a later edit of the due does not bill it again.
        participant = get_participant(due, child_id)
        private_amount = get_owed_amount(due, participant) - waived_amount
        save_private_amounts(due, {participant: private_amount}, actor=membership)
    update_rows(Charge, charges, ["amount"])


def filter_pending_payments(due: Due) -> QuerySet[Payment]:
    return Payment.objects.filter(state__in=PENDING_STATES, installments__due=due).distinct()


def get_participant(due: Due, child_id: UUID) -> DueParticipant:
    return get_or_not_found(due.participants.all(), child_id=child_id, removed=False)


def get_owed_amount(due: Due, participant: DueParticipant) -> int:
    if participant.private_amount is None:
        return due.amount_per_child
    return min(participant.private_amount, due.amount_per_child)


def get_audit_values(due: Due, participant: DueParticipant) -> dict[str, object]:
    return {
        "title": due.title,
        "child_id": participant.child_id,
        "amount": get_owed_amount(due, participant),
    }


def save_private_amounts(
    due: Due, amounts: Mapping[DueParticipant, int | None], *, actor: Membership
) -> None:
    audit_entries = []
    for participant, private_amount in amounts.items():
        old_values = get_audit_values(due, participant)
        participant.private_amount = private_amount
        audit_entries.append(
            build_audit_entry(
                actor=actor,
                action=AuditAction.PARTICIPANT_AMOUNT_CHANGED,
                record_id=due.id,
                old_values=old_values,
                new_values=get_audit_values(due, participant),
            )
        )
    update_rows(DueParticipant, amounts, ["private_amount"])
    AuditEntry.objects.bulk_create(audit_entries)
    publish_class_event(due.school_class_id, ClassEvent.DUE_CHANGED)


def flag_for_refund(payments: Iterable[Payment]) -> None:
    payment_ids = [payment.id for payment in payments]
    Payment.objects.filter(id__in=payment_ids).update(flagged_for_refund=True)
