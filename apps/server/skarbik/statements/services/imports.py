from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from skarbik.billing.models import Income, Payment, PaymentState
from skarbik.billing.services.corrections import void_payments
from skarbik.billing.services.incomes import void_income
from skarbik.classes.audit import AuditAction, save_audit_entry
from skarbik.classes.locks import lock_class
from skarbik.classes.models import Membership
from skarbik.common.errors import ConflictError, InvalidInputError
from skarbik.common.records import check_ids_unused, get_or_not_found
from skarbik.realtime.publisher import ClassEvent, publish_class_event
from skarbik.statements.models import BookingKind, ImportedTransfer, StatementImport
from skarbik.statements.services.bookings import (
    Booking,
    book_claims,
    book_incomes,
    book_payments,
    check_links,
)


@transaction.atomic
def import_statement(
    *, membership: Membership, id: UUID, transfers: Sequence[Mapping[str, Any]]
) -> StatementImport:
    """Book `transfers`, which have the fields of `Booking`. Skip those already imported."""
    bookings = [Booking(index=index, **values) for index, values in enumerate(transfers)]
    class_id = lock_class(membership.school_class_id).id
    check_ids_unused(StatementImport, [id])
    bookings = exclude_imported(class_id, bookings)
    bookings_by_kind = {
        kind: [booking for booking in bookings if booking.kind == kind] for kind in BookingKind
    }

    check_links(membership, bookings_by_kind[BookingKind.LINK])
    # Claims go before payments, since an open claim blocks other payments on its installments.
    payment_ids = book_claims(membership, bookings_by_kind[BookingKind.CLAIM])
    book_payments(membership, bookings_by_kind[BookingKind.PAYMENT])
    income_ids = book_incomes(membership, bookings_by_kind[BookingKind.INCOME])
    for booking in bookings_by_kind[BookingKind.PAYMENT]:
        payment_ids[booking.index] = [payment["id"] for payment in booking.payments]
    for booking in bookings_by_kind[BookingKind.LINK]:
        payment_ids[booking.index] = list(set(booking.payment_ids))

    booked_amounts = [booking.amount for booking in bookings if booking.kind != BookingKind.LINK]
    statement_import = StatementImport.objects.create(
        id=id,
        school_class_id=class_id,
        first_date=min(booking.date for booking in bookings),
        last_date=max(booking.date for booking in bookings),
        booked_count=len(booked_amounts),
        booked_amount=sum(booked_amounts),
        linked_count=len(bookings_by_kind[BookingKind.LINK]),
        created_by_id=membership.user_id,
    )
    save_transfers(statement_import, bookings, payment_ids=payment_ids, income_ids=income_ids)
    audit_import(statement_import, actor=membership, action=AuditAction.STATEMENT_IMPORTED)
    publish_class_event(class_id, ClassEvent.PAYMENT_CHANGED)
    return statement_import


def exclude_imported(class_id: UUID, bookings: Sequence[Booking]) -> list[Booking]:
    fingerprints = {booking.fingerprint for booking in bookings}
    if len(fingerprints) < len(bookings):
        raise InvalidInputError(
            "repeated_transfer", _("List each transfer once."), field="transfers"
        )
    imported_transfers = ImportedTransfer.objects.filter(
        school_class_id=class_id, fingerprint__in=fingerprints
    )
    fingerprints -= set(imported_transfers.values_list("fingerprint", flat=True))
    if not fingerprints:
        raise ConflictError("already_imported", _("These transfers have already been imported."))
    return [booking for booking in bookings if booking.fingerprint in fingerprints]


def save_transfers(
    statement_import: StatementImport,
    bookings: Sequence[Booking],
    *,
    payment_ids: Mapping[int, Sequence[UUID]],
    income_ids: Mapping[int, UUID],
) -> None:
    transfers = ImportedTransfer.objects.bulk_create(
        ImportedTransfer(
            school_class_id=statement_import.school_class_id,
            statement_import=statement_import,
            fingerprint=booking.fingerprint,
            kind=booking.kind,
            # The name serves only to suggest a child, which other income does not have.
            sender_name="" if booking.kind == BookingKind.INCOME else booking.sender_name,
            income_id=income_ids.get(booking.index),
        )
        for booking in bookings
    )
    ImportedTransfer.payments.through.objects.bulk_create(
        ImportedTransfer.payments.through(importedtransfer_id=transfer.id, payment_id=payment_id)
        for booking, transfer in zip(bookings, transfers, strict=True)
        for payment_id in payment_ids.get(booking.index, [])
    )


@transaction.atomic
def undo_import(*, membership: Membership, statement_id: UUID, reason: str) -> None:
    """Void what the import booked and forget its transfers. Linked payments stay confirmed."""
    school_class = lock_class(membership.school_class_id)
    statement_import = get_or_not_found(school_class.statement_imports.all(), id=statement_id)
    if statement_import.undone:
        raise ConflictError("already_undone", _("This import has already been undone."))

    transfers = statement_import.transfers.exclude(kind=BookingKind.LINK)
    payments = Payment.objects.filter(
        imported_transfers__in=transfers, state=PaymentState.CONFIRMED
    )
    void_payments(list(payments), actor=membership, reason=reason)
    incomes = Income.objects.filter(id__in=transfers.values("income_id"), voided=False)
    for income_id in incomes.values_list("id", flat=True):
        void_income(membership=membership, income_id=income_id, reason=reason)

    statement_import.transfers.all().delete()
    statement_import.undone = True
    statement_import.undo_reason = reason
    statement_import.save(update_fields=["undone", "undo_reason"])
    audit_import(statement_import, actor=membership, action=AuditAction.STATEMENT_IMPORT_UNDONE)


def audit_import(
    statement_import: StatementImport, *, actor: Membership, action: AuditAction
) -> None:
    values = {
        "count": statement_import.booked_count,
        "amount": statement_import.booked_amount,
        "reason": statement_import.undo_reason,
    }
    save_audit_entry(actor=actor, action=action, record_id=statement_import.id, new_values=values)
