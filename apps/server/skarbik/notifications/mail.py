"""Requests for mail. Each is stored in the caller's transaction and sent by a job."""

from collections.abc import Collection
from uuid import UUID

from skarbik.classes.models import Membership
from skarbik.classes.selectors import filter_members, list_invitations
from skarbik.common.records import get_or_not_found
from skarbik.notifications.models import Delivery, DeliveryKind
from skarbik.notifications.tasks import enqueue_deliveries


def send_receipt_mail(
    *, user_ids: Collection[UUID], class_id: UUID, file_key: UUID, receipt_number: str
) -> None:
    """Mail the stored PDF to those of `user_ids` who are members and have an address."""
    memberships = filter_members(class_id).filter(user_id__in=user_ids).exclude(user__email="")
    parameters = {"file_key": file_key, "receipt_number": receipt_number}
    enqueue_deliveries(
        [
            Delivery(kind=DeliveryKind.RECEIPT_MAIL, membership=membership, parameters=parameters)
            for membership in memberships
        ]
    )


def send_invitation_mail(*, membership: Membership, invitation_id: UUID, address: str) -> None:
    invitation = get_or_not_found(list_invitations(membership=membership), id=invitation_id)
    parameters = {"invitation_id": invitation.id, "address": address}
    enqueue_deliveries(
        [Delivery(kind=DeliveryKind.INVITATION_MAIL, membership=membership, parameters=parameters)]
    )
