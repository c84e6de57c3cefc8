"""Callers pass the ids of owners that the member may see: a file has its owner's permissions."""

from collections.abc import Collection
from uuid import UUID

from skarbik.files.models import OwnerType, StoredFile


def get_attachments_by_owner(
    *, owner_type: OwnerType, owner_ids: Collection[UUID]
) -> dict[UUID, list[StoredFile]]:
    """Return the attachments of each of `owner_ids`, in their order, with one query."""
    attachments: dict[UUID, list[StoredFile]] = {owner_id: [] for owner_id in owner_ids}
    files = StoredFile.objects.filter(owner_type=owner_type, owner_id__in=owner_ids)
    for file in files.order_by("index"):
        assert file.owner_id is not None
        attachments[file.owner_id].append(file)
    return attachments


def list_attachments(*, owner_type: OwnerType, owner_id: UUID) -> list[StoredFile]:
    return get_attachments_by_owner(owner_type=owner_type, owner_ids=[owner_id])[owner_id]
