"""Books each kind of reviewed transfer. Callers hold the class lock."""

import datetime
import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.billing.models import Payment, PaymentMethod, PaymentState
from skarbik.billing.selectors.claims import filter_claimed_payments
from skarbik.billing.services.allocations import allocate_payments
from skarbik.billing.services.claims import Confirmation, CorrectionInput, confirm_claims
from skarbik.billing.services.incomes import record_income
from skarbik.billing.services.payments import (
    PaymentInput,
    audit_payments,
    check_unclaimed,
    resolve_charges,
    save_payments,
)
from skarbik.classes.audit import AuditAction
from skarbik.classes.models import Membership
from skarbik.classes.selectors import list_class_child_ids
from skarbik.common.errors import ConflictError, DomainError, InvalidInputError
from skarbik.common.money import format_amount


@dataclass(frozen=True, kw_only=True)
class Booking:
    """The treasurer's decision on one transfer. `kind` says which optional fields apply."""

    # The position in the request, for error paths.
    index: int
    fingerprint: str
    date: datetime.date
    amount: int
    kind: str
    sender_name: str = ""
    payments: Sequence[PaymentInput] = field(default_factory=list)
    claim_id: UUID | None = None
    corrections: Sequence[CorrectionInput] = field(default_factory=list)
    payment_ids: Sequence[UUID] = field(default_factory=list)
    income_title: str = ""

    @property
    def ledger_date(self) -> datetime.date:
        """Banks date a weekend transfer on the next working day, which may not have come yet."""
        return min(self.date, timezone.localdate())

    def get_path(self, field_name: str) -> str:
        return f"transfers.{self.index}.{field_name}"


def check_total(booking: Booking, total: int, *, field_name: str) -> None:
    if total != booking.amount:
        message = _("The parts add up to %(total)s, but the transfer is %(amount)s.") % {
            "total": format_amount(total),
            "amount": format_amount(booking.amount),
        }
        raise InvalidInputError("total_mismatch", message, field=booking.get_path(field_name))


@contextmanager
def report_errors_at(payment_paths: Sequence[str]) -> Iterator[None]:
    """Move an error at `payments.<n>` of a flat batch to `payment_paths[n]`."""
    try:
        yield
    except DomainError as error:
        error.fields = {
            re.sub(r"^payments\.(\d+)", lambda match: payment_paths[int(match[1])], path): message
            for path, message in error.fields.items()
        }
        raise


def book_payments(membership: Membership, bookings: Sequence[Booking]) -> None:
    """Record the payments of all `bookings` as one batch. `record_payments` takes one date."""
    payments_by_date: dict[datetime.date, list[PaymentInput]] = defaultdict(list)
    payments, payment_paths = [], []
    for booking in bookings:
        check_total(
            booking, sum(item["amount"] for item in booking.payments), field_name="payments"
        )
        for index, payment in enumerate(booking.payments):
            payments_by_date[booking.ledger_date].append(payment)
            payments.append(payment)
            payment_paths.append(booking.get_path(f"payments.{index}"))

    child_ids = list_class_child_ids(membership.school_class_id)
    with report_errors_at(payment_paths):
        resolved_charges = resolve_charges(payments, allowed_child_ids=child_ids)
        check_unclaimed(resolved_charges)

    saved_payments = {
        payment.id: payment
        for payment_date, dated_payments in payments_by_date.items()
        for payment in save_payments(
            dated_payments,
            membership=membership,
            state=PaymentState.CONFIRMED,
            date=payment_date,
            method=PaymentMethod.TRANSFER,
        )
    }
    allocations = [
        (saved_payments[payment["id"]], charges)
        for payment, charges in zip(payments, resolved_charges, strict=True)
    ]
    # Where two payments share an installment, the one with fewer alternatives fills it first.
    allocate_payments(sorted(allocations, key=lambda allocation: len(allocation[1])))
    audit_payments(
        list(saved_payments.values()), actor=membership, action=AuditAction.PAYMENT_RECORDED
    )


def book_claims(membership: Membership, bookings: Sequence[Booking]) -> dict[int, list[UUID]]:
    """Confirm each booking's claim, and return its payment ids by booking index."""
    if not bookings:
        return {}
    payments_by_claim = defaultdict(list)
    for payment in filter_claimed_payments(membership.school_class_id).select_related("claim"):
        payments_by_claim[payment.claim_id].append(payment)

    payment_ids, confirmations = {}, []
    for booking in bookings:
        payments = payments_by_claim.pop(booking.claim_id, None)
        if payments is None:
            message = _("This reported payment is no longer waiting. Load the statement again.")
            raise ConflictError("claim_not_open", message, field=booking.get_path("claim_id"))
        amounts = {payment.id: payment.amount for payment in payments}
        amounts.update({item["payment_id"]: item["amount"] for item in booking.corrections})
        check_total(booking, sum(amounts.values()), field_name="corrections")
        confirmations.append(
            Confirmation(
                payments=payments, date=booking.ledger_date, corrections=booking.corrections
            )
        )
        payment_ids[booking.index] = list(amounts)
    confirm_claims(membership, confirmations)
    return payment_ids


def check_links(membership: Membership, bookings: Sequence[Booking]) -> None:
    """Refuse a link to a payment that is not confirmed or that another transfer accounts for."""
    payments = Payment.objects.filter(
        id__in=[payment_id for booking in bookings for payment_id in booking.payment_ids],
        school_class_id=membership.school_class_id,
        state=PaymentState.CONFIRMED,
        imported_transfers=None,
    )
    unlinked_amounts = dict(payments.values_list("id", "amount"))
    for booking in bookings:
        payment_ids = set(booking.payment_ids)
        if not payment_ids <= unlinked_amounts.keys():
            message = _("This payment can no longer be linked. Load the statement again.")
            raise ConflictError(
                "payment_not_linkable", message, field=booking.get_path("payment_ids")
            )
        total = sum(unlinked_amounts.pop(payment_id) for payment_id in payment_ids)
        check_total(booking, total, field_name="payment_ids")


def book_incomes(membership: Membership, bookings: Sequence[Booking]) -> dict[int, UUID]:
    """Record each booking as other income, and return the income ids by booking index."""
    return {
        booking.index: record_income(
            membership=membership,
            id=uuid4(),
            title=booking.income_title,
            amount=booking.amount,
            date=booking.ledger_date,
        ).id
        for booking in bookings
    }
