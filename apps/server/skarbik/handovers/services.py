from collections.abc import Sequence
from datetime import date
from uuid import UUID

from django.db import transaction
from django.db.models import Max
from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.accounts.models import User
from skarbik.billing.models import PaymentMethod, PaymentState
from skarbik.billing.services.allocations import allocate_payments, list_chosen_charges
from skarbik.billing.services.payments import (
    PaymentInput,
    check_unclaimed,
    resolve_charges,
    save_payments,
)
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.classes.selectors import (
    filter_guardians,
    filter_members,
    filter_treasurers,
    list_class_child_ids,
)
from skarbik.common.errors import ConflictError, InvalidInputError
from skarbik.common.jobs import enqueue_on_commit
from skarbik.common.money import MAX_AMOUNT, format_amount
from skarbik.common.records import check_ids_unused, get_or_not_found
from skarbik.handovers.models import CashHandover, HandoverState
from skarbik.handovers.receipt_text import build_receipt_lines
from skarbik.handovers.tasks import generate_receipt
from skarbik.realtime.publisher import ClassEvent, publish_class_event


@transaction.atomic
def create_handover(
    *,
    membership: Membership,
    id: UUID,
    payments: Sequence[PaymentInput],
    date: date,
    giver_membership_id: UUID | None = None,
    giver_name: str = "",
    receiver_membership_id: UUID | None = None,
) -> CashHandover:
    """Schedule a handover for a future `date`, or else confirm it at once."""
    school_class = lock_class(membership.school_class_id)
    check_ids_unused(CashHandover, [id])
    if bool(giver_membership_id) == bool(giver_name):
        message = _("Choose who hands over the cash, or type their name.")
        raise InvalidInputError("invalid_giver", message, field="giver_name")
    giver = get_giver(school_class.id, giver_membership_id) if giver_membership_id else None
    receiver = get_receiver(school_class.id, receiver_membership_id or membership.id)
    child_ids = list_class_child_ids(school_class.id)
    check_unclaimed(resolve_charges(payments, allowed_child_ids=child_ids))
    check_single_family([payment["child_id"] for payment in payments])

    handover = CashHandover.objects.create(
        id=id,
        school_class=school_class,
        giver=giver,
        typed_giver_name=giver_name,
        receiver=receiver,
        amount=get_valid_total(payments),
        date=date,
        state=HandoverState.SCHEDULED,
        created_by_id=membership.user_id,
    )
    saved_payments = save_payments(
        payments,
        membership=membership,
        state=PaymentState.SCHEDULED,
        date=date,
        method=PaymentMethod.CASH,
    )
    handover.payments.add(*saved_payments)
    if date > timezone.localdate():
        audit_and_publish(handover, actor=membership, action=AuditAction.HANDOVER_SCHEDULED)
    else:
        book_handover(handover, actor=membership)
    return handover


@transaction.atomic
def confirm_handover(*, membership: Membership, handover_id: UUID) -> CashHandover:
    handover = lock_scheduled_handover(membership, handover_id)
    if handover.date > timezone.localdate():
        message = _("A handover can be confirmed on its date or later.")
        raise ConflictError("handover_not_due", message)
    book_handover(handover, actor=membership)
    return handover


def book_handover(handover: CashHandover, *, actor: Membership) -> None:
    """Confirm the payments of a scheduled `handover` and number its receipt, under the lock."""
    payments = list(handover.payments.select_related("child").order_by("child__name"))
    payments_with_charges = list_chosen_charges(payments)
    # The family may have claimed the same installments since the handover was scheduled.
    check_unclaimed([charges for _payment, charges in payments_with_charges])
    handover.payments.update(state=PaymentState.CONFIRMED)
    allocate_payments(payments_with_charges)

    today = timezone.localdate()
    handover.state = HandoverState.CONFIRMED
    handover.receipt_date = today
    handover.receipt_year = today.year
    handover.receipt_index = get_next_receipt_index(handover.school_class_id, year=today.year)
    handover.receipt_lines = [line for payment in payments for line in build_receipt_lines(payment)]
    handover.save()
    audit_and_publish(handover, actor=actor, action=AuditAction.HANDOVER_CONFIRMED)
    enqueue_on_commit(generate_receipt, handover.id)


@transaction.atomic
def cancel_handover(*, membership: Membership, handover_id: UUID) -> None:
    handover = lock_scheduled_handover(membership, handover_id)
    handover.state = HandoverState.CANCELLED
    handover.save(update_fields=["state"])
    audit_and_publish(handover, actor=membership, action=AuditAction.HANDOVER_CANCELLED)
    handover.payments.all().delete()


def get_giver(class_id: UUID, membership_id: UUID) -> User:
    member = filter_members(class_id).select_related("user").filter(id=membership_id).first()
    if member is None:
        message = _("This person is not in the class.")
        raise InvalidInputError("unknown_giver", message, field="giver_membership_id")
    return member.user


def get_receiver(class_id: UUID, membership_id: UUID) -> User:
    treasurer = filter_treasurers(class_id).select_related("user").filter(id=membership_id).first()
    if treasurer is None:
        message = _("Only a treasurer can receive the cash.")
        raise InvalidInputError("invalid_receiver", message, field="receiver_membership_id")
    return treasurer.user


def check_single_family(child_ids: Sequence[UUID]) -> None:
    """Each child's guardians read the whole receipt, so children who have any must share one."""
    if len(set(child_ids)) < len(child_ids):
        raise InvalidInputError("repeated_child", _("List each child once."), field="payments")
    if len(child_ids) == 1:
        return
    guardian_sets = [guardians for id in child_ids if (guardians := set(filter_guardians([id])))]
    if guardian_sets and not set.intersection(*guardian_sets):
        message = _("These children have no guardian in common. Record a handover for each family.")
        raise InvalidInputError("several_families", message, field="payments")


def get_valid_total(payments: Sequence[PaymentInput]) -> int:
    total = sum(payment["amount"] for payment in payments)
    if total > MAX_AMOUNT:
        message = _("One handover can be at most %(limit)s.") % {"limit": format_amount(MAX_AMOUNT)}
        raise InvalidInputError("total_too_large", message, field="payments")
    return total


def lock_scheduled_handover(membership: Membership, handover_id: UUID) -> CashHandover:
    handovers = lock_class(membership.school_class_id).handovers.all()
    handover = get_or_not_found(handovers, id=handover_id)
    if handover.state != HandoverState.SCHEDULED:
        message = _("This handover has already been confirmed or cancelled.")
        raise ConflictError("handover_not_scheduled", message)
    return handover


def get_next_receipt_index(class_id: UUID, *, year: int) -> int:
    """Needs the class lock. Unlike a database sequence, this leaves no gap after a rollback."""
    handovers = CashHandover.objects.filter(school_class_id=class_id, receipt_year=year)
    last_index: int = handovers.aggregate(index=Max("receipt_index", default=0))["index"]
    return last_index + 1


def audit_and_publish(handover: CashHandover, *, actor: Membership, action: AuditAction) -> None:
    values = {
        "child_ids": list(handover.payments.values_list("child_id", flat=True)),
        "amount": handover.amount,
        "date": handover.date,
        "receipt_number": handover.receipt_number,
    }
    save_audit_entry(actor=actor, action=action, record_id=handover.id, new_values=values)
    publish_class_event(handover.school_class_id, ClassEvent.PAYMENT_CHANGED)
