"""A file has its owner's permissions, and its owners belong to several domains."""

from uuid import UUID

from skarbik.accounts.models import User
from skarbik.classes.access import can_see_expenses
from skarbik.classes.models import Membership
from skarbik.classes.selectors import get_membership
from skarbik.common.errors import NotFoundError
from skarbik.common.records import get_or_not_found
from skarbik.files.models import OwnerType, StoredFile
from skarbik.handovers.selectors import filter_visible_handovers


def get_readable_file(*, user: User, file_key: UUID) -> StoredFile:
    """A file that `user` may not read answers like a missing one, so a key discloses nothing."""
    file = get_or_not_found(StoredFile.objects.exclude(school_class=None), id=file_key)
    assert file.school_class_id is not None
    if not can_read_file(get_membership(user=user, class_id=file.school_class_id), file):
        raise NotFoundError
    return file


def can_read_file(membership: Membership, file: StoredFile) -> bool:
    match file.owner_type:
        case OwnerType.EXPENSE:
            return can_see_expenses(membership)
        case OwnerType.EVENT | OwnerType.ANNOUNCEMENT:
            return True
        case OwnerType.HANDOVER:
            return filter_visible_handovers(membership).filter(receipt_file=file).exists()
        case _:
            return file.uploaded_by_id == membership.user_id
