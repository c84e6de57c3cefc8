"""Loads what matching needs to know about a class, in a fixed number of queries."""

from collections import defaultdict
from operator import attrgetter
from uuid import UUID

from django.db.models import F

from skarbik.billing.models import Installment, Payment, PaymentMethod, PaymentState
from skarbik.billing.selectors.unpaid import filter_unpaid_charges
from skarbik.classes.models import Child, ChildLink
from skarbik.statements.matching.types import (
    ChildEntry,
    Debt,
    InstallmentEntry,
    Ledger,
    PaymentRecord,
    Share,
)
from skarbik.statements.models import ImportedTransfer


def load_ledger(class_id: UUID) -> Ledger:
    children = load_children(class_id)
    installments = load_installments(class_id)
    charges = (
        filter_unpaid_charges(class_id)
        .filter(open_claim=None)
        .order_by("installment__due_date", "due__number", "installment__index")
        .values_list("child_id", "installment_id", F("amount") - F("paid_amount"))
    )
    return Ledger(
        children=list(children.values()),
        installments=list(installments.values()),
        debts=[
            Debt(child=children[child_id], installment=installments[installment_id], amount=amount)
            for child_id, installment_id, amount in charges
            if child_id in children and installment_id in installments
        ],
        records=load_records(class_id, children, installments),
    )


def load_children(class_id: UUID) -> dict[UUID, ChildEntry]:
    guardian_names: dict[UUID, dict[UUID, str]] = defaultdict(dict)
    links = ChildLink.objects.filter(child__school_class_id=class_id, approved=True)
    for child_id, user_id, name in links.values_list(
        "child_id", "membership__user_id", "membership__user__display_name"
    ):
        guardian_names[child_id][user_id] = name

    sender_names = defaultdict(list)
    transfers = ImportedTransfer.objects.exclude(sender_name="").filter(
        school_class_id=class_id, payments__state=PaymentState.CONFIRMED
    )
    for child_id, name in transfers.values_list("payments__child_id", "sender_name").distinct():
        sender_names[child_id].append(name)

    return {
        child.id: ChildEntry(
            id=child.id,
            name=child.name,
            transfer_label=child.transfer_label,
            active=child.active,
            guardian_names=guardian_names[child.id],
            sender_names=sender_names[child.id],
        )
        for child in Child.objects.filter(school_class_id=class_id)
    }


def load_installments(class_id: UUID) -> dict[UUID, InstallmentEntry]:
    rows = Installment.objects.filter(due__school_class_id=class_id).values(
        "id",
        "index",
        "due_date",
        "due_id",
        due_number=F("due__number"),
        due_title=F("due__title"),
        installment_count=F("due__installment_count"),
    )
    return {row["id"]: InstallmentEntry(**row) for row in rows}


def load_records(
    class_id: UUID, children: dict[UUID, ChildEntry], installments: dict[UUID, InstallmentEntry]
) -> list[PaymentRecord]:
    """Return a record for each claim and each directly recorded transfer that is not imported."""
    payments = Payment.objects.filter(
        school_class_id=class_id,
        method=PaymentMethod.TRANSFER,
        state__in=[PaymentState.CLAIMED, PaymentState.CONFIRMED],
        imported_transfers=None,
        child_id__in=children,
    )
    installments_by_payment = defaultdict(list)
    for payment_id, installment_id in payments.values_list("id", "installments"):
        if installment_id in installments:
            installments_by_payment[payment_id].append(installments[installment_id])

    records: dict[UUID, PaymentRecord] = {}
    # Tuples, because a class has thousands of such payments and models are slow to build.
    rows = payments.values_list("id", "child_id", "claim_id", "state", "date", "amount", named=True)
    for payment in rows.order_by("created_at", "id"):
        open_claim_id = payment.claim_id if payment.state == PaymentState.CLAIMED else None
        record = records.setdefault(
            payment.claim_id or payment.id,
            PaymentRecord(date=payment.date, shares=[], open_claim_id=open_claim_id),
        )
        record.shares.append(
            Share(
                child=children[payment.child_id],
                installments=sorted(
                    installments_by_payment[payment.id], key=attrgetter("due_date", "index")
                ),
                amount=payment.amount,
                payment_id=payment.id,
            )
        )
    return list(records.values())
