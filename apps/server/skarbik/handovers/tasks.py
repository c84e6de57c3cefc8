from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet

from skarbik.files.models import MimeType, OwnerType, StoredFile
from skarbik.files.services import store_file
from skarbik.files.uploads import FileContent
from skarbik.handovers.models import CashHandover, HandoverState
from skarbik.handovers.receipt_pdf import render_receipt
from skarbik.notifications.mail import send_receipt_mail
from skarbik.realtime.publisher import ClassEvent, publish_class_event


def filter_pending_receipts() -> QuerySet[CashHandover]:
    return CashHandover.objects.filter(state=HandoverState.CONFIRMED, receipt_file=None)


@shared_task
@transaction.atomic
def generate_receipt(handover_id: UUID) -> None:
    """Store the handover's PDF, unless it has one: an issued receipt never changes."""
    handover = filter_pending_receipts().select_for_update().filter(id=handover_id).first()
    if handover is None:
        return
    assert handover.receipt_number is not None

    receipt_file = StoredFile(
        school_class_id=handover.school_class_id,
        owner_type=OwnerType.HANDOVER,
        owner_id=handover.id,
        name=f"{handover.receipt_number.replace('/', '-')}.pdf",
    )
    content = FileContent(mime=MimeType.PDF, data=render_receipt(handover))
    handover.receipt_file = store_file(receipt_file, content)
    handover.save(update_fields=["receipt_file"])
    if handover.giver_id:
        send_receipt_mail(
            user_ids=[handover.giver_id],
            class_id=handover.school_class_id,
            file_key=receipt_file.id,
            receipt_number=handover.receipt_number,
        )
    publish_class_event(handover.school_class_id, ClassEvent.PAYMENT_CHANGED)


@shared_task
def enqueue_pending_receipts() -> None:
    """Pick up the receipts whose job failed or never reached the broker."""
    for handover_id in filter_pending_receipts().values_list("id", flat=True):
        generate_receipt.delay(handover_id)
